const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The project root is dev/, while src/ and node_modules/ are in the repository root.
config.watchFolders = [path.resolve(__dirname, '..')];
config.resolver.blockList = [config.resolver.blockList, /[\\/]server[\\/]\.\w+[\\/]/].flat();

module.exports = config;
