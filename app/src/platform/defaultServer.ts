import Constants from 'expo-constants';

// In development, the machine that serves the bundle is most likely the one that runs the server.
const bundlerHost = Constants.expoConfig?.hostUri?.split(':')[0];

export const defaultServer: string =
  process.env.EXPO_PUBLIC_SERVER_URL ?? (bundlerHost ? `http://${bundlerHost}:3000` : '');

export const canChooseServer: boolean = true;
