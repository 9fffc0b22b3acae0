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
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.aiteam', supportsTablet: true },
  android: { package: 'app.aiteam' },
  web: { bundler: 'metro', output: 'single' },
  experiments: { baseUrl: '/app' },
  plugins: [
    'expo-localization',
    'expo-secure-store',
    'expo-web-browser',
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
