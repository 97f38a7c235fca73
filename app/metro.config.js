const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

const repositoryRoot = path.resolve(__dirname, '..');

const config = mergeConfig(getDefaultConfig(__dirname), { watchFolders: [repositoryRoot] });

module.exports = withNativeWind(config, {
  input: path.join(__dirname, 'global.css'),
  configPath: path.join(__dirname, 'tailwind.config.js'),
  // The default of 14 would render every rem-based size smaller than the design.
  inlineRem: 16,
  // tsconfig.json already names NativeWind's types.
  disableTypeScriptGeneration: true,
});
