const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Metro reads files outside the project root on demand, but reloads only those that it watches.
config.watchFolders.push(
  ...['app', 'assets', 'src'].map((directory) => path.join(__dirname, '..', directory)),
);

// expo-sqlite runs on WebAssembly in the browser preview.
config.resolver.assetExts.push('wasm');

module.exports = config;
