const path = require('node:path');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'module-resolver',
      { alias: { '@': path.join(__dirname, 'src') }, extensions: ['.ts', '.tsx'] },
    ],
    // zod's modules use `export * as`.
    '@babel/plugin-transform-export-namespace-from',
    ['transform-inline-environment-variables', { include: ['RIGSEAT_SERVER_URL'] }],
    'react-native-worklets/plugin',
  ],
  env: {
    production: { plugins: ['react-native-paper/babel'] },
  },
};
