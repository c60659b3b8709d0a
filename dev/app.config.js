// @ts-check
const { baseConfig } = require('../config/baseConfig');

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  ...baseConfig,
  icon: '../assets/icon.png',
  web: { favicon: require.resolve('../assets/icon.png') },
  extra: {
    apiPort: process.env.DEV_API_PORT || '8080',
    universityDomain: process.env.UNIVERSITY_DOMAIN || 'example.edu',
  },
};
