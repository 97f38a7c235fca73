module.exports = {
  // nativewind/babel includes the worklets plugin that Reanimated needs.
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  // Syntax that the React Native preset does not transform: zod uses the first, FormatJS the second.
  plugins: [
    '@babel/plugin-transform-export-namespace-from',
    '@babel/plugin-transform-class-static-block',
  ],
};
