const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The phone's src/ is not a workspace, so Expo does not add it.
config.watchFolders.push(path.join(path.dirname(__dirname), 'src'));

module.exports = config;
