const path = require('node:path');

const { createMetroConfig } = require('../scripts/metroConfig');

module.exports = { ...createMetroConfig(__dirname), watchFolders: [path.join(__dirname, '..')] };
