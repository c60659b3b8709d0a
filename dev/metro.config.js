const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const { extra } = require('./app.config');

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.resolve(__dirname, '..')];
// The web build inlines the Expo config into a module whose cache key would otherwise ignore it.
config.cacheVersion = JSON.stringify(extra);

module.exports = config;
