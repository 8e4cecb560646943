const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// For the image decoders of pdf.js.
config.resolver.assetExts.push('wasm');

module.exports = config;
