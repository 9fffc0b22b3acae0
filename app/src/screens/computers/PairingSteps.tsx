import { PAIRING_CODE_LENGTH } from '@aiteam/contract/computers';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';
import { serverAddress } from '@/api/server';
import { Button } from '@/components/Button';
import { copyText } from '@/components/copyText';
import { Text } from '@/components/Text';
import { useTranslation } from '@/i18n/translation';
import { makeStyles, radius, space } from '@/theme';
import { ExactText } from './ExactText';

const asClock = (seconds: number): string =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

export function PairingSteps({ code, secondsLeft }: { code: string; secondsLeft: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const command = `aiteam connect --server ${serverAddress()}`;
  return (
    <>
      <Text>{t('computers.runCommand')}</Text>
      <ExactText text={command} />
      <Button
        variant="secondary"
        icon="copy-outline"
        label={t('computers.copyCommand')}
        onPress={() => copyText(command)}
      />
      <Text>{t('computers.enterCode')}</Text>
      <CodeField
        readOnly
        value={code}
        cellCount={PAIRING_CODE_LENGTH}
        aria-label={t('computers.code')}
        rootStyle={styles.cells}
        textInputStyle={styles.unseen}
        renderCell={({ index, symbol }) => (
          <View key={index} aria-hidden style={styles.cell}>
            <Text variant="title">{symbol}</Text>
          </View>
        )}
      />
      <Text role="timer" tone="secondary" center>
        {t('computers.expiresIn', { time: asClock(secondsLeft) })}
      </Text>
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  unseen: { opacity: 0 },
  cells: { gap: space.sm },
  cell: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: space.md,
    backgroundColor: colors.inset,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
  },
}));
