import { prepareZXingModule } from 'barcode-detector';
import { Camera, CameraView } from 'expo-camera';
import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

// Left alone, the decoder would come from a CDN.
prepareZXingModule({ overrides: { locateFile: () => decoderUrl } });

/** Asks for the camera. A page that is not served over HTTPS or from this machine has none. */
export async function prepareScanner(): Promise<'ready' | 'denied' | 'missing'> {
  if (!(await CameraView.isAvailableAsync())) return 'missing';
  return (await Camera.requestCameraPermissionsAsync()).granted ? 'ready' : 'denied';
}

/** A page cannot open the browser's settings. */
export const openCameraSettings: (() => void) | undefined = undefined;
