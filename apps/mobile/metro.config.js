const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const path = require('node:path');

const workspaceRoot = path.resolve(__dirname, '../..');

// Vite, Gradle and Xcode make and delete folders here, and one that vanishes crashes Metro's watcher.
const otherToolsOutput = [
  /[/\\]\.(vite|cxx|gradle)/,
  /[/\\](android|android[/\\]app|ios)[/\\](build|Pods)([/\\]|$)/,
];

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.join(workspaceRoot, 'node_modules'), path.join(workspaceRoot, 'packages')],
  resolver: { blockList: otherToolsOutput },
  // Babel writes this address into index.js, so a cached copy is good for one address only.
  cacheVersion: process.env.RIGSEAT_SERVER_URL ?? 'no-server',
});
