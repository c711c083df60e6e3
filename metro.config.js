const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// The extensions of the two pose model files.
config.resolver.assetExts.push("tflite", "data");

module.exports = config;
