const fs = require('node:fs');
const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const DOMAIN_DIRECTORY = path.join(__dirname, '../src/domain');

/** An inlined require runs on every call, which is too slow for code that runs once per record. */
function createInlineBlockList() {
  const fileNames = fs.readdirSync(DOMAIN_DIRECTORY, { recursive: true });
  return Object.fromEntries(fileNames.map((name) => [path.join(DOMAIN_DIRECTORY, name), true]));
}

/**
 * Returns Expo's defaults with inline requires, so that a module loads on first use. Otherwise the
 * Firebase SDK, the charts and the phone-number metadata all load before the first frame.
 */
function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  config.transformer.getTransformOptions = async () => ({
    transform: {
      experimentalImportSupport: true,
      inlineRequires: { blockList: createInlineBlockList() },
    },
  });
  return config;
}

module.exports = { createMetroConfig };
