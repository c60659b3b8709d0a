// @ts-check
const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** @type {import('expo/config-plugins').ConfigPlugin<number>} */
module.exports = function withAndroidMinSdk(config, minSdkVersion) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'android.minSdkVersion',
      String(minSdkVersion),
    );
    return gradleConfig;
  });
};
