const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Skia draws through CanvasKit in a browser, so its WebAssembly file is served as an asset.
config.resolver.assetExts.push('wasm');

module.exports = config;
