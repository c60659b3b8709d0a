// @ts-check
const { version } = require('../package.json');

/**
 * The part of the Expo config that the production app and the dev project share.
 * @satisfies {import('expo/config').ExpoConfig}
 */
const baseConfig = {
  name: 'Dogear',
  slug: 'dogear',
  version,
  scheme: 'dogear',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
};

module.exports = { baseConfig };
