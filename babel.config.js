module.exports = {
  presets: [
    [
      'module:@react-native/babel-preset',
      // Hermes runs classes natively. `react-native bundle` would choose the profile that transforms them.
      { unstable_transformProfile: 'hermes-stable' },
    ],
  ],
  plugins: [
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
