const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// The browser's SQLite is WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = withNativeWind(config, {
  input: path.join(__dirname, '../global.css'),
  configPath: path.join(__dirname, '../tailwind.config.js'),
  disableTypeScriptGeneration: true,
  inlineRem: 16,
});
