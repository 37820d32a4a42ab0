const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

// Anchored, because libraries have folders of these names too.
const ownFolder = name =>
  new RegExp(`^${path.join(__dirname, name, '/').replace(/\W/g, '\\$&')}`);

const config = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: ['server', '.dev-data'].map(ownFolder) },
});

module.exports = withNativeWind(config, {
  input: './global.css',
  inlineRem: 16,
  // Left on, it rewrites tsconfig.json.
  disableTypeScriptGeneration: true,
});
