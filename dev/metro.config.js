const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const { printServer } = require('./print-server');

const config = getDefaultConfig(__dirname);

// The app's source is outside this workspace, where edits would otherwise go unnoticed.
config.watchFolders = [path.join(__dirname, '..')];
config.resolver.blockList = [config.resolver.blockList, /test-results|docs[/\\]screenshots/].flat();

// The browser's SQLite is WebAssembly.
config.resolver.assetExts.push('wasm');

config.server.enhanceMiddleware = (metro) => (request, response, next) =>
  printServer(request, response, () => metro(request, response, next));

module.exports = withNativeWind(config, {
  input: path.join(__dirname, '../global.css'),
  configPath: path.join(__dirname, '../tailwind.config.js'),
  disableTypeScriptGeneration: true,
  inlineRem: 16,
});
