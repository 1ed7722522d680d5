const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The preview's project root is dev/, so the app's own files have to be watched explicitly.
config.watchFolders = ['src', 'assets', 'node_modules'].map((name) =>
  path.join(__dirname, '..', name),
);

module.exports = config;
