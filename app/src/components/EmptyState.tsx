import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/i18n/translation';
import { size, space } from '@/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
  /** For use inside a card or a sheet. */
  compact?: boolean;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, action, compact, children }: Props): ReactElement {
  return (
    <View style={[styles.state, compact && styles.compact]}>
      <Icon name={icon} size={compact ? 32 : 64} />
      <Text role="heading" aria-level={2} variant={compact ? 'label' : 'subheading'} center>
        {title}
      </Text>
      {message ? (
        <Text tone="secondary" center>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

/** For a list that a search or a filter has emptied. */
export function NoMatches(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      compact
      icon="search-outline"
      title={t('common.noMatches')}
      message={t('common.noMatchesHint')}
    />
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    width: '100%',
    maxWidth: size.dialog,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.xxxl,
  },
  compact: { paddingVertical: space.xl },
  action: { marginTop: space.md },
});
