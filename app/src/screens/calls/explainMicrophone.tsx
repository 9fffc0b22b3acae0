import { Button } from '@/components/Button';
import { openSheet } from '@/components/layers';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { i18n } from '@/i18n';
import { openMicrophoneSettings } from '@/platform/webrtc';
import type { MicrophoneFault } from '@/platform/webrtcTypes';

export function explainMicrophone(fault: MicrophoneFault): void {
  const openSettings = fault === 'denied' ? openMicrophoneSettings : undefined;
  const hint =
    fault === 'denied' && !openSettings ? 'calls.deniedInBrowser' : (`calls.${fault}Hint` as const);
  openSheet((close) => (
    <Sheet
      title={i18n.t(`calls.${fault}`)}
      onClose={close}
      footer={openSettings && <Button label={i18n.t('attachments.openSettings')} onPress={openSettings} />}
    >
      <Text tone="secondary">{i18n.t(hint)}</Text>
    </Sheet>
  ));
}
