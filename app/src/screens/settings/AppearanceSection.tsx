import { languageNames } from '@aiteam/contract/languages';
import { ThemeChoice } from '@aiteam/contract/users';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '@/components/ListRow';
import { SectionCard } from '@/components/SectionCard';
import { Segmented } from '@/components/Segmented';
import { preloadLanguages } from '@/i18n';
import { useTranslation } from '@/i18n/translation';
import { chooseTheme, usePreferences } from '@/state/preferences';
import { space } from '@/theme';
import { pickLanguage } from './pickLanguage';

const THEME_ICONS = { light: 'sunny-outline', dark: 'moon-outline', system: 'contrast-outline' } as const;

export function AppearanceSection(): ReactElement {
  const { t } = useTranslation();
  const { theme, language } = usePreferences();
  useEffect(() => void preloadLanguages(), []);
  return (
    <SectionCard title={t('settings.appearance')}>
      <View style={styles.theme}>
        <Segmented
          label={t('settings.theme')}
          options={ThemeChoice.options.map((value) => ({
            value,
            label: t(`settings.${value}`),
            icon: THEME_ICONS[value],
          }))}
          value={theme}
          onChange={chooseTheme}
        />
      </View>
      <ListRow
        chevron
        testID="settings-language"
        icon="language"
        title={t('settings.language')}
        detail={languageNames[language]}
        onPress={pickLanguage}
      />
    </SectionCard>
  );
}

const styles = StyleSheet.create({ theme: { padding: space.md } });
