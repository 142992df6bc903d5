const tsx = require('tsx/cjs/api');

const { createMetroConfig } = require('./scripts/metroConfig');

const { readBuildSettings } = tsx.require('./src/adapters/device/buildSettings.ts', __filename);

// Xcode and Gradle bundle through this file, so missing settings fail a native build too.
readBuildSettings();

module.exports = createMetroConfig(__dirname);
