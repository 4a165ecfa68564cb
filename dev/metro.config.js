const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// expo-sqlite loads its engine as a WebAssembly asset in the browser.
config.resolver.assetExts.push('wasm');

// An export inlines this variable, but Metro's cache key does not include it.
if (process.env.NODE_ENV === 'production') config.cacheVersion = `apiUrl=${process.env.EXPO_PUBLIC_API_URL}`;

module.exports = config;
