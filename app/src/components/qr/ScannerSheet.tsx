import { CameraView } from 'expo-camera';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/i18n/translation';
import { openCameraSettings, prepareScanner } from '@/platform/scanner';
import { radius } from '@/theme';
import { EmptyState } from '../EmptyState';
import { Notice } from '../Notice';
import { Sheet, type SheetHandle } from '../Sheet';
import { Text } from '../Text';

export interface ScanRequest<Result> {
  /** Says which code to point the camera at. */
  hint: string;
  /** Returns null for a code of another kind, and scanning goes on. */
  read: (text: string) => Result | null;
  /** Shown after a code of another kind. */
  wrongCode: string;
}

interface Props<Result> extends ScanRequest<Result> {
  onRead: (result: Result) => void;
  onClose: () => void;
}

export function ScannerSheet<Result>({
  hint,
  read,
  wrongCode,
  onRead,
  onClose,
}: Props<Result>): ReactElement {
  const { t } = useTranslation();
  const sheet = useRef<SheetHandle>(null);
  const [camera, setCamera] = useState<'asking' | 'ready' | 'denied' | 'missing'>('asking');
  const [sawWrongCode, setSawWrongCode] = useState(false);

  useEffect(() => {
    if (camera === 'asking') prepareScanner().then(setCamera, () => setCamera('missing'));
  }, [camera]);

  function onScanned({ data }: { data: string }): void {
    const result = read(data);
    setSawWrongCode(result === null);
    if (result !== null) sheet.current?.close(() => onRead(result));
  }

  const retry = { label: t('common.retry'), onPress: () => setCamera('asking') };
  const settings = openCameraSettings && {
    label: t('attachments.openSettings'),
    onPress: () => sheet.current?.close(openCameraSettings),
  };

  return (
    <Sheet ref={sheet} title={t('qr.scan')} onClose={onClose}>
      {camera === 'denied' || camera === 'missing' ? (
        <EmptyState
          compact
          icon="videocam-off-outline"
          title={t(camera === 'denied' ? 'attachments.cameraDenied' : 'qr.noCamera')}
          message={t(
            camera === 'missing' ? 'qr.noCameraHint' : settings ? 'qr.denied' : 'qr.deniedInBrowser',
          )}
          action={(camera === 'denied' && settings) || retry}
        />
      ) : (
        <>
          <View style={styles.viewfinder}>
            {camera === 'ready' && (
              <CameraView
                style={StyleSheet.absoluteFill}
                barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
                onBarcodeScanned={onScanned}
                onMountError={() => setCamera('missing')}
              />
            )}
          </View>
          <Text tone="secondary" center>
            {hint}
          </Text>
          {sawWrongCode && <Notice tone="error" text={wrongCode} />}
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  viewfinder: { width: 280, height: 280, alignSelf: 'center', overflow: 'hidden', borderRadius: radius.lg },
});
