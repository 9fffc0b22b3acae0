import { Camera } from 'expo-camera';
import { Linking } from 'react-native';

/** Asks for the camera. */
export async function prepareScanner(): Promise<'ready' | 'denied' | 'missing'> {
  return (await Camera.requestCameraPermissionsAsync()).granted ? 'ready' : 'denied';
}

export const openCameraSettings: (() => void) | undefined = () => void Linking.openSettings();
