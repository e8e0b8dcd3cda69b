// The app's identity, permission texts and config plugins. docs/phone-app.md lists the settings read here.
import type { ExpoConfig } from 'expo/config';

const identifier = process.env.APP_IDENTIFIER ?? 'app.teaminbox.mobile';
const BRAND = '#0C775D';
const splashImage = './assets/splash.png';

const config: ExpoConfig = {
  name: 'Team Inbox',
  slug: 'team-inbox',
  version: '0.2.0',
  scheme: 'teaminbox',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: identifier, supportsTablet: true },
  android: {
    package: identifier,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // The cache holds customers' messages, which do not belong in a cloud backup.
    allowBackup: false,
    blockedPermissions: ['android.permission.WRITE_CONTACTS', 'android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND,
    },
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    'expo-asset',
    'expo-font',
    'expo-image',
    'expo-sqlite',
    'expo-video',
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false }],
    // The channel that the app creates. Without it Android files a gateway's pushes under "Miscellaneous".
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: BRAND,
        defaultChannel: 'default',
        sounds: ['./assets/chime.wav'],
      },
    ],
    [
      'expo-splash-screen',
      {
        image: splashImage,
        imageWidth: 112,
        backgroundColor: '#FFFFFF',
        dark: { image: splashImage, backgroundColor: '#1A1A1A' },
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose photos and videos to send to a customer.',
        cameraPermission: 'Take a photo or video to send to a customer.',
        microphonePermission: 'Record a voice message, or the sound of a video, for a customer.',
      },
    ],
    [
      'expo-audio',
      {
        microphonePermission: 'Record a voice message, or the sound of a video, for a customer.',
        enableBackgroundPlayback: false,
      },
    ],
    ['expo-contacts', { contactsPermission: 'Pick one person to add as a contact or to send as a card.' }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Send your current location to a customer.',
        motionUsagePermission: false,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
  ],
  extra: { sentryDsn: process.env.SENTRY_DSN },
};

export default config;
