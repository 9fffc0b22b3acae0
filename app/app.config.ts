import type { ExpoConfig } from 'expo/config';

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
  version: '0.1.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.aiteam', supportsTablet: true },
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
    'expo-localization',
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-web-browser',
    [
      'expo-image-picker',
      {
        cameraPermission: 'The camera takes photos to share with your team, and scans QR codes.',
        photosPermission: 'The photos and videos that you choose are shared with your team.',
      },
    ],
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
