// @ts-check
const { baseConfig } = require('./config/baseConfig');
const { privacyManifest } = require('./config/privacyManifest');
const { readBuildEnvironment } = require('./config/readBuildEnvironment');

const BRAND_COLOR = '#2D4A35';
const DARK_BRAND_COLOR = '#162419';

const CAMERA_PERMISSION_TEXT =
  'Dogear uses the camera to photograph the books you sell and to scan their barcodes.';
const PHOTOS_PERMISSION_TEXT = 'Dogear uses the photos you choose to show the books you sell.';

/** Declared by the project template or by a library, and unused by the app. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
];

// Below Android 10 (API 29), expo-image-picker's camera needs WRITE_EXTERNAL_STORAGE.
const ANDROID_MIN_SDK_VERSION = 29;

const APP_LINK_PATHS = [{ path: '/activate' }, { path: '/reset-password' }, { pathPrefix: '/l/' }];

/** @returns {import('expo/config').ExpoConfig} */
module.exports = function createExpoConfig() {
  const { apiUrl, universityDomain, iosBundleId, androidPackage, googleServicesFile } =
    readBuildEnvironment(process.env);

  return {
    ...baseConfig,
    platforms: ['ios', 'android'],
    icon: './assets/icon.png',
    extra: { apiUrl: apiUrl.origin, universityDomain },
    ios: {
      bundleIdentifier: iosBundleId,
      associatedDomains: [`applinks:${apiUrl.host}`],
      config: { usesNonExemptEncryption: false },
      privacyManifests: privacyManifest,
    },
    android: {
      package: androidPackage,
      googleServicesFile,
      // The device cache holds private messages.
      allowBackup: false,
      adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: APP_LINK_PATHS.map((path) => ({ scheme: 'https', host: apiUrl.hostname, ...path })),
        },
      ],
    },
    plugins: [
      ['./config/withAndroidMinSdk', ANDROID_MIN_SDK_VERSION],
      [
        'expo-camera',
        {
          cameraPermission: CAMERA_PERMISSION_TEXT,
          microphonePermission: false,
          recordAudioAndroid: false,
        },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission: CAMERA_PERMISSION_TEXT,
          photosPermission: PHOTOS_PERMISSION_TEXT,
          microphonePermission: false,
        },
      ],
      [
        'expo-notifications',
        { icon: './assets/notification-icon.png', color: BRAND_COLOR, defaultChannel: 'messages' },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: './assets/splash-icon.png',
          imageWidth: 160,
          backgroundColor: BRAND_COLOR,
          dark: { backgroundColor: DARK_BRAND_COLOR },
        },
      ],
    ],
  };
};
