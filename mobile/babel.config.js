const { version: babelRuntimeVersion } = require('@babel/runtime/package.json');

module.exports = {
  // Without the runtime's version, Babel copies its newer helpers into every module.
  presets: [['module:@react-native/babel-preset', { enableBabelRuntime: babelRuntimeVersion }]],
  // The worklets plugin must be last.
  plugins: [['module:react-native-dotenv', { quiet: true }], 'react-native-worklets/plugin'],
  env: {
    // Leaves the Paper components that the app does not import out of a release.
    production: { plugins: ['react-native-paper/babel'] },
  },
};
