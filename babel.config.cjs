module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod ships `export * as`, which React Native's preset leaves alone. The worklets plugin goes last.
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
};
