const { getDefaultConfig } = require('expo/metro-config');

// Paper loads this 1.5 MB icon set as an optional dependency. The app draws Ionicons only.
const UNUSED_ICON_SET = /@expo[\\/]vector-icons[\\/]MaterialCommunityIcons\.js$/;

const config = getDefaultConfig(__dirname);
config.resolver.blockList = [...config.resolver.blockList, UNUSED_ICON_SET];
module.exports = config;
