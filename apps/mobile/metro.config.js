const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const path = require('node:path');

const workspaceRoot = path.resolve(__dirname, '../..');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.join(workspaceRoot, 'node_modules'), path.join(workspaceRoot, 'packages')],
  // Babel writes this address into index.js, so a cached copy is good for one address only.
  cacheVersion: process.env.RIGSEAT_SERVER_URL ?? 'no-server',
});
