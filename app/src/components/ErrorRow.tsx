import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { errorText } from '@/i18n/errorText';
import { useTranslation } from '@/i18n/translation';
import { space } from '@/theme';
import { Notice } from './Notice';

export function ErrorRow({
  error,
  onRetry,
  busy,
}: {
  error: unknown;
  onRetry: () => unknown;
  busy?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Notice
        tone="error"
        text={errorText(error)}
        action={{ label: t('common.retry'), onPress: () => void onRetry(), busy }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { padding: space.md } });
