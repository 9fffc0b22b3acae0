import { languageNames } from '@aiteam/contract/languages';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { useScreenFrame } from '@/components/screenFrame';
import { Text } from '@/components/Text';
import { useTranslation } from '@/i18n/translation';
import { pickLanguage } from '@/screens/settings/pickLanguage';
import { usePreferences } from '@/state/preferences';
import { makeStyles, radius, size, space, useLayout } from '@/theme';

interface Props {
  emblem: ReactNode;
  title: string;
  message?: string;
  children: ReactNode;
}

/** The page that greets someone from outside: sign-in, and an invite. */
export function Doorway({ emblem, title, message, children }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const wide = useLayout() !== 'phone';
  const language = languageNames[usePreferences((preferences) => preferences.language)];
  const { setTitle } = useScreenFrame();

  useEffect(() => setTitle?.(title), [setTitle, title]);

  return (
    <SafeAreaView style={styles.page}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <View style={styles.middle}>
          <View style={[styles.box, wide && styles.card]}>
            <View style={styles.greeting}>
              <View style={styles.emblem}>{emblem}</View>
              <Text role="heading" variant="title" center>
                {title}
              </Text>
              {message ? (
                <Text variant="message" tone="secondary" center>
                  {message}
                </Text>
              ) : null}
            </View>
            {children}
          </View>
        </View>
        <Button
          variant="plain"
          icon="language"
          label={language}
          aria-label={`${t('settings.language')}: ${language}`}
          onPress={() => void pickLanguage()}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, alignItems: 'center', padding: space.xl, gap: space.xl },
  middle: { flexGrow: 1, width: '100%', maxWidth: size.dialog, justifyContent: 'center' },
  box: { gap: space.xxl },
  card: {
    padding: space.xxl,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  greeting: { gap: space.sm },
  emblem: { alignItems: 'center', marginBottom: space.md },
}));
