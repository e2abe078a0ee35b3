const { version } = require('../package.json');

const BRAND = '#6366f1';
const IDENTIFIER = process.env.APP_IDENTIFIER ?? 'org.sociallanguageexchange.app';

module.exports = {
  name: 'Social Language Exchange',
  slug: 'social-language-exchange',
  scheme: 'social-language-exchange',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: IDENTIFIER, supportsTablet: true },
  android: {
    package: IDENTIFIER,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: BRAND },
  },
  web: { favicon: './assets/icon.png', output: 'single' },
  experiments: { baseUrl: process.env.WEB_BASE_PATH },
  plugins: [
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-localization',
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: BRAND }],
  ],
};
