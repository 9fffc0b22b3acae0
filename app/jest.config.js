const UNTRANSPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'sonner-native',
  'markdown-it-cjk-friendly',
  'get-east-asian-width',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/src/**/*.test.ts?(x)'],
  resolver: 'react-native-worklets/jest/resolver',
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@aiteam/contract/(.*)$': '<rootDir>/../contract/src/$1',
  },
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/src/testing/hermes.ts',
    '<rootDir>/src/testing/nativeModules.ts',
  ],
  setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join('|')})`, '/@react-native/babel-preset/'],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
