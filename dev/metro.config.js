const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// expo-sqlite loads its engine as a WebAssembly asset in the browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
