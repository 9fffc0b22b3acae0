import { Keyboard } from 'react-native';
import { openSheet } from '../layers';
import type { ScanRequest } from './ScannerSheet';

/** Opens the camera, whose code loads only now. Resolves once its sheet has gone, with nothing if it was closed. */
export async function scanQr<Result>(request: ScanRequest<Result>): Promise<Result | undefined> {
  Keyboard.dismiss();
  const { ScannerSheet } = await import('./ScannerSheet');
  return new Promise((resolve) =>
    openSheet((close) => (
      <ScannerSheet
        {...request}
        onRead={resolve}
        onClose={() => {
          close();
          resolve(undefined);
        }}
      />
    )),
  );
}
