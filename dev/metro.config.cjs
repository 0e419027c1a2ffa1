const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');
config.watchFolders = [path.dirname(__dirname)];
// Metro inlines the app config into a cached module, so each address needs its own cache.
config.cacheVersion = `api:${process.env.SIFON_API_URL}`;

module.exports = config;
