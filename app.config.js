const path = require('node:path');

const withMicrophoneService = require('./plugins/withMicrophoneService');

const APPLICATION_ID = 'com.rimsmith.app';
const BRAND_COLOR = '#F59E0B';
const BRAND_BACKGROUND_COLOR = '#061426';

const CAMERA_PERMISSION =
  'Rimsmith uses the camera for photos of wheels, QR codes and video calls.';
const MICROPHONE_PERMISSION = 'Rimsmith uses the microphone for voice messages and calls.';
const PHOTO_LIBRARY_PERMISSION = 'Rimsmith lets you add your photos to orders and chats.';

module.exports = ({ projectRoot }) => {
  // dev/ reuses this configuration, and Expo resolves assets against the project root.
  const getAssetPath = (fileName) =>
    path.relative(projectRoot, path.join(__dirname, 'assets', fileName));

  return {
    name: 'Rimsmith',
    slug: 'rimsmith',
    scheme: 'rimsmith',
    version: require('./package.json').version,
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: getAssetPath('icon.png'),
    ios: {
      bundleIdentifier: APPLICATION_ID,
      infoPlist: {
        NSCameraUsageDescription: CAMERA_PERMISSION,
        NSMicrophoneUsageDescription: MICROPHONE_PERMISSION,
        NSPhotoLibraryUsageDescription: PHOTO_LIBRARY_PERMISSION,
        // Keeps a call's audio running while the app is in the background.
        UIBackgroundModes: ['audio'],
      },
    },
    android: {
      package: APPLICATION_ID,
      // A restored backup would replay another phone's offline queue.
      allowBackup: false,
      // For calls. The WebRTC plugin adds the camera, microphone and audio permissions.
      permissions: [
        'android.permission.BLUETOOTH_CONNECT',
        'android.permission.FOREGROUND_SERVICE',
        'android.permission.FOREGROUND_SERVICE_MICROPHONE',
        'android.permission.VIBRATE',
      ],
      // Libraries declare these. The app draws no overlay, and the system picker needs no storage.
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
      adaptiveIcon: {
        foregroundImage: getAssetPath('adaptive-icon.png'),
        backgroundColor: BRAND_BACKGROUND_COLOR,
      },
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      'expo-status-bar',
      ['expo-secure-store', { faceIDPermission: false }],
      // These four keep the permission texts of ios.infoPlist.
      'expo-camera',
      'expo-image-picker',
      ['expo-audio', { enableBackgroundPlayback: false }],
      '@config-plugins/react-native-webrtc',
      withMicrophoneService,
      'expo-font',
      'expo-localization',
      [
        'expo-notifications',
        {
          icon: getAssetPath('notification-icon.png'),
          color: BRAND_COLOR,
          defaultChannel: 'default',
        },
      ],
      [
        'expo-splash-screen',
        {
          image: getAssetPath('splash-icon.png'),
          imageWidth: 160,
          backgroundColor: BRAND_BACKGROUND_COLOR,
        },
      ],
      // The plugin uploads source maps during the native build, which fails without a project.
      ...(process.env.SENTRY_PROJECT ? ['@sentry/react-native'] : []),
    ],
    experiments: { reactCompiler: true },
  };
};
