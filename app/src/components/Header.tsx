import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '@/i18n/translation';
import { makeStyles, size, space } from '@/theme';
import { IconButton } from './IconButton';
import { useScreenFrame } from './screenFrame';
import { Text } from './Text';

export interface HeaderProps {
  /** Also the title of the browser's page. */
  title: string;
  subtitle?: string;
  /** Before the title, such as an avatar. */
  leading?: ReactNode;
  /** Drawn in place of the title and subtitle. */
  titleContent?: ReactNode;
  actions?: ReactNode;
}

export function Header({ title, subtitle, leading, titleContent, actions }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { onBack, onClose, setTitle } = useScreenFrame();

  useEffect(() => setTitle?.(title), [setTitle, title]);

  return (
    <View style={[styles.header, { paddingTop: top, minHeight: top + size.header }]}>
      {onBack && <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />}
      <View style={[styles.middle, !onBack && styles.indented]}>
        {leading}
        {titleContent ?? (
          <View style={styles.titles}>
            <Text role="heading" variant={subtitle ? 'label' : 'subheading'} numberOfLines={subtitle ? 1 : 2}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" tone="secondary" numberOfLines={1}>
                {subtitle}
              </Text>
            ) : null}
          </View>
        )}
      </View>
      {actions}
      {onClose && <IconButton icon="close" label={t('common.close')} onPress={onClose} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.xs,
    paddingRight: space.sm,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  middle: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingRight: space.xs },
  indented: { paddingLeft: space.md },
  titles: { flex: 1 },
}));
