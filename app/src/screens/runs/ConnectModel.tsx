import type { ReactElement } from 'react';
import { openSheet } from '@/components/layers';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useTranslation } from '@/i18n/translation';
import { makeStyles, radius, space } from '@/theme';
import { SmallLink } from './SmallLink';

const SETTINGS = 'MODEL_BASE_URL=https://…/v1\nMODEL_NAME=…\nMODEL_API_KEY=…';
const COMMAND = 'aiteam doctor';

function ConnectModelSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Sheet title={t('runs.connect.link')} onClose={onClose}>
      <Text>{t('runs.connect.settings')}</Text>
      <Text selectable style={styles.code}>
        {SETTINGS}
      </Text>
      <Text>{t('runs.connect.check')}</Text>
      <Text selectable style={styles.code}>
        {COMMAND}
      </Text>
    </Sheet>
  );
}

export function ConnectModelLink(): ReactElement {
  const { t } = useTranslation();
  return (
    <SmallLink
      icon="flash-outline"
      label={t('runs.connect.link')}
      onPress={() => openSheet((close) => <ConnectModelSheet onClose={close} />)}
    />
  );
}

const useStyles = makeStyles(({ colors, monoFace }) => ({
  code: { fontFamily: monoFace, padding: space.md, borderRadius: radius.md, backgroundColor: colors.inset },
}));
