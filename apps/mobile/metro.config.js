const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The web build loads SQLite as WebAssembly, and its font compressed.
config.resolver.assetExts.push('wasm', 'woff2');

module.exports = config;
