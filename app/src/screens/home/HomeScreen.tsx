import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { useTranslation } from '@/i18n/translation';
import { Shortcuts } from '@/navigation/Shortcuts';
import { navigate } from '@/navigation/navigate';
import type { RouteParams } from '@/navigation/types';
import { NextSteps } from '@/screens/workspaces/NextSteps';
import { WorkspaceSwitcher } from '@/screens/workspaces/WorkspaceSwitcher';
import { space, useLayout } from '@/theme';
import { ConversationList } from './ConversationList';
import { Overview } from './Overview';
import { UnreadRow } from './UnreadRow';

export default function HomeScreen({ workspaceId }: RouteParams['Home']): ReactElement {
  const { t } = useTranslation();
  const phone = useLayout() === 'phone';
  if (!phone)
    return (
      <Screen scroll title={t('nav.home')}>
        <Overview />
      </Screen>
    );
  return (
    <Screen
      title={t('nav.home')}
      titleContent={<WorkspaceSwitcher />}
      actions={
        <IconButton
          icon="search"
          label={t('nav.search')}
          onPress={() => navigate('Search', { workspaceId })}
        />
      }
    >
      <ConversationList
        header={
          <View style={styles.shortcuts}>
            <UnreadRow />
            <Shortcuts />
            <NextSteps style={styles.steps} />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  shortcuts: { paddingVertical: space.sm },
  steps: { padding: space.lg, paddingBottom: 0 },
});
