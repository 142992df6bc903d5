const fs = require('node:fs');
const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

/**
 * These keep top-level requires. An inlined require runs on every call, which is too slow for code
 * that runs once per record, and a command's dependencies must load with it to be preloaded.
 */
const EAGER_DIRECTORIES = ['src/data', 'src/domain', 'src/services/commands'];

function createInlineBlockList() {
  const filePaths = EAGER_DIRECTORIES.flatMap((relativePath) => {
    const directory = path.join(__dirname, '..', relativePath);
    return fs.readdirSync(directory, { recursive: true }).map((name) => path.join(directory, name));
  });
  return Object.fromEntries(filePaths.map((filePath) => [filePath, true]));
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
