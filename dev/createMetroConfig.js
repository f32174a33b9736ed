const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

/** Each dev entry point is its own Expo project, and imports the app from the repository root. */
module.exports = function createMetroConfig(projectRoot) {
  return { ...getDefaultConfig(projectRoot), watchFolders: [path.resolve(__dirname, '..')] };
};
