const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// For the image decoders of pdf.js.
config.resolver.assetExts.push('wasm');

// Every checkout on a machine shares Metro's cache, and a DOM component's entry there holds its full path.
config.cacheVersion = __dirname;

module.exports = config;
