// @ts-check
const path = require('node:path');

const { version } = require('./package.json');

const APPLICATION_ID = 'com.soma.vendor';

/**
 * Returns an absolute path, because the Expo roots in dev/ reuse this configuration.
 *
 * @param {string} relativePath
 */
function resolvePath(relativePath) {
  return path.resolve(__dirname, relativePath);
}

/** @type {NonNullable<import('expo/config').ExpoConfig['plugins']>} */
const PERMISSION_PLUGINS = [
  [
    'expo-location',
    {
      locationWhenInUsePermission:
        'Soma uses your location to centre the map when you place a pickup or delivery pin.',
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      motionUsagePermission: false,
    },
  ],
  [
    'expo-image-picker',
    {
      photosPermission:
        'Soma uses the photo you choose to show heroes your shopfront, so they can find the pickup.',
      cameraPermission: false,
      microphonePermission: false,
    },
  ],
  ['expo-secure-store', { faceIDPermission: false }],
];

/**
 * These fail prebuild without Firebase's configuration files. On iOS, Firebase comes from CocoaPods:
 * its Swift package needs dynamic frameworks, which react-native-maps does not support.
 *
 * @type {NonNullable<import('expo/config').ExpoConfig['plugins']>}
 */
const FIREBASE_PLUGINS = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  [
    'expo-build-properties',
    { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
  ],
];

/** @returns {import('expo/config').ExpoConfig} */
module.exports = function createAppConfig() {
  // Release is the default, so that a forgotten variable cannot skip the release checks.
  const isRelease = process.env.APP_VARIANT !== 'development';
  const androidFirebaseFile = process.env.GOOGLE_SERVICES_JSON;
  const iosFirebaseFile = process.env.GOOGLE_SERVICE_INFO_PLIST;
  const isCrashReportingEnabled = Boolean(androidFirebaseFile || iosFirebaseFile);

  return {
    name: 'Soma',
    slug: 'soma',
    scheme: 'soma',
    version,
    platforms: ['android', 'ios'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: resolvePath('assets/icon.png'),
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: resolvePath('assets/adaptive-icon.png'),
        monochromeImage: resolvePath('assets/adaptive-icon.png'),
        backgroundColor: '#F4B63F',
      },
      googleServicesFile: androidFirebaseFile,
      // Drafts hold recipients' names, phone numbers and addresses.
      allowBackup: false,
      // Libraries declare these. The system's photo and document pickers need neither storage one.
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      googleServicesFile: iosFirebaseFile,
      config: { usesNonExemptEncryption: false },
    },
    plugins: [
      'expo-router',
      [
        'expo-splash-screen',
        {
          image: resolvePath('assets/splash-icon.png'),
          imageWidth: 96,
          backgroundColor: '#0B4A3A',
          dark: { image: resolvePath('assets/splash-icon.png'), backgroundColor: '#0A1411' },
        },
      ],
      ...PERMISSION_PLUGINS,
      ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY }],
      [resolvePath('plugins/withAsyncStorageSize.js'), { megabytes: 100 }],
      ...(isCrashReportingEnabled ? FIREBASE_PLUGINS : []),
      ...(isRelease ? [resolvePath('plugins/withReleaseChecks.js')] : []),
    ],
    extra: {
      isCrashReportingEnabled,
      privacyPolicyUrl: process.env.PRIVACY_POLICY_URL,
      supportEmail: process.env.SUPPORT_EMAIL,
      supportPhone: process.env.SUPPORT_PHONE,
      eas: { projectId: process.env.EAS_PROJECT_ID },
    },
  };
};
