import type { ReactElement } from 'react';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { SectionCard } from '@/components/SectionCard';
import { useTranslation } from '@/i18n/translation';
import { AccountSection } from '@/screens/auth/AccountSection';
import { CreditsSection } from '@/screens/credits/CreditsSection';
import { PresenceSection } from '@/screens/presence/PresenceSection';
import { WorkspaceSection } from '@/screens/workspaces/WorkspaceSection';
import { signOut } from '@/state/account';
import { AppearanceSection } from './AppearanceSection';
import { ProfileSection } from './ProfileSection';

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen scroll title={t('nav.settings')}>
      <ProfileSection />
      <PresenceSection />
      <AppearanceSection />
      <CreditsSection />
      <WorkspaceSection />
      <AccountSection />
      <SectionCard>
        <ListRow icon="log-out-outline" tone="error" title={t('auth.signOut')} onPress={signOut} />
      </SectionCard>
    </Screen>
  );
}
