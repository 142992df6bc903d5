const { getDefaultConfig } = require('expo/metro-config');

/**
 * Returns Expo's defaults with inline requires, so that a module loads on first use. Otherwise the
 * Firebase SDK, the charts and the phone-number metadata all load before the first frame.
 */
function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
