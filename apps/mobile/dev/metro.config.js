const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// This directory is not an npm workspace, so by default Metro would not watch the app's source and the packages.
module.exports = {
  ...getDefaultConfig(__dirname),
  watchFolders: [path.join(__dirname, '../src'), path.join(__dirname, '../../../packages')],
};
