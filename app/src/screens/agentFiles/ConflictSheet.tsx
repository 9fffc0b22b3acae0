import { useRef, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Sheet, type SheetHandle } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { TextDiff } from '@/components/TextDiff';
import { useTranslation } from '@/i18n/translation';

interface Props {
  theirs: string;
  mine: string;
  onKeepMine: () => void;
  onClose: () => void;
}

export function ConflictSheet({ theirs, mine, onKeepMine, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const sheet = useRef<SheetHandle>(null);
  return (
    <Sheet
      ref={sheet}
      title={t('agentFiles.conflictTitle')}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="secondary"
            label={t('common.keepEditing')}
            onPress={() => sheet.current?.close()}
          />
          <Button label={t('agentFiles.keepMine')} onPress={() => sheet.current?.close(onKeepMine)} />
        </>
      }
    >
      <Text tone="secondary">{t('agentFiles.conflictMessage')}</Text>
      <TextDiff before={theirs} after={mine} />
    </Sheet>
  );
}
