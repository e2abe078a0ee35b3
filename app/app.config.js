const { version } = require('../package.json');

const BRAND = '#6366f1';
const IDENTIFIER = process.env.APP_IDENTIFIER ?? 'org.sociallanguageexchange.app';
const MICROPHONE_USE = 'The microphone is used when you speak in a voice room or practise pronunciation.';
const PHOTOS_USE = 'Your photos are used only to choose a profile picture.';

module.exports = {
  name: 'Social Language Exchange',
  slug: 'social-language-exchange',
  scheme: 'social-language-exchange',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: IDENTIFIER,
    supportsTablet: true,
    // A voice room goes on while the phone is locked.
    infoPlist: { UIBackgroundModes: ['audio'] },
  },
  android: {
    package: IDENTIFIER,
    allowBackup: false,
    // WebRTC watches for changes of network.
    permissions: ['android.permission.ACCESS_NETWORK_STATE'],
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: BRAND },
  },
  web: { favicon: './assets/icon.png', output: 'single' },
  experiments: { baseUrl: process.env.WEB_BASE_PATH },
  plugins: [
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-localization',
    // This also covers react-native-webrtc, whose own plugin would add camera and overlay permissions.
    ['expo-audio', { microphonePermission: MICROPHONE_USE, enableBackgroundPlayback: false }],
    [
      'expo-image-picker',
      { photosPermission: PHOTOS_USE, cameraPermission: false, microphonePermission: MICROPHONE_USE },
    ],
    ['expo-notifications', { icon: './assets/mark.png', color: BRAND, defaultChannel: 'messages' }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: BRAND }],
  ],
};
