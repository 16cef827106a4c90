// Babel, for Metro and Jest.

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // For zod.
    '@babel/plugin-transform-export-namespace-from',
    // Must come last.
    'react-native-worklets/plugin',
  ],
};
