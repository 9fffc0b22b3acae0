import { readdirSync, readFileSync } from 'node:fs';
import type { ExpoConfig } from 'expo/config';
import type english from './src/i18n/locales/en.json';

const LOCALES = `${__dirname}/src/i18n/locales`;
const languages = readdirSync(LOCALES).map((file) => file.replace('.json', ''));

/** Why iOS asks for each permission. Android words its prompts itself. */
function promptsIn(language: string): Record<string, string> {
  const { prompts } = JSON.parse(readFileSync(`${LOCALES}/${language}.json`, 'utf8')) as typeof english;
  return {
    NSCameraUsageDescription: prompts.camera,
    NSLocalNetworkUsageDescription: prompts.localNetwork,
    NSMicrophoneUsageDescription: prompts.microphone,
    NSPhotoLibraryUsageDescription: prompts.photos,
  };
}

const interFiles = Object.entries({ 400: '400Regular', 600: '600SemiBold', 700: '700Bold' }).map(
  ([weight, name]) => ({
    weight: Number(weight),
    path: require.resolve(`@expo-google-fonts/inter/${name}/Inter_${name}.ttf`),
  }),
);

const config: ExpoConfig = {
  name: 'AI Team',
  slug: 'aiteam',
  scheme: 'aiteam',
  version: '0.2.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: Object.fromEntries(languages.map((language) => [language, { ios: promptsIn(language) }])),
  ios: {
    bundleIdentifier: 'app.aiteam',
    supportsTablet: true,
    // Background audio is for calls, which must outlast a locked screen.
    infoPlist: { ...promptsIn('en'), UIBackgroundModes: ['audio'] },
  },
  android: {
    package: 'app.aiteam',
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW', 'android.permission.VIBRATE'],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#0064D2',
    },
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/logo.png' },
  experiments: { baseUrl: '/app' },
  plugins: [
    ['expo-localization', { supportedLocales: { ios: languages } }],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-web-browser',
    '@config-plugins/react-native-webrtc',
    'expo-image-picker',
    [
      'expo-splash-screen',
      {
        image: './assets/logo.png',
        imageWidth: 96,
        backgroundColor: '#F2F2F7',
        dark: { backgroundColor: '#1A1A22' },
      },
    ],
    [
      'expo-font',
      {
        ios: { fonts: interFiles.map(({ path }) => path) },
        android: { fonts: [{ fontFamily: 'Inter', fontDefinitions: interFiles }] },
      },
    ],
  ],
};

export default config;
