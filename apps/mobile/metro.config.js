const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The web build loads SQLite as WebAssembly, and its font compressed.
config.resolver.assetExts.push('wasm', 'woff2');

// A module runs when it is first used, so the start pays only for the first screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// The score ring takes one function from redash, whose index would bring in 70 KB more.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    name === 'react-native-redash' ? 'react-native-redash/lib/module/Animations' : name,
    platform,
  );

module.exports = config;
