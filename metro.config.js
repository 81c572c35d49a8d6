const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  resolver: {
    // The local stack writes logs, clips and a copy of the functions package while Metro watches.
    blockList: [defaultConfig.resolver.blockList, /[/\\]\.stack[/\\].*/].flat(),
  },
};

module.exports = mergeConfig(defaultConfig, config);
