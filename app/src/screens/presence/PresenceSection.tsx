import { presenceApi, type PresenceChoices } from '@aiteam/contract/presence';
import type { ReactElement } from 'react';
import { useApi } from '@/api';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { SectionCard } from '@/components/SectionCard';
import { SwitchRow } from '@/components/SwitchRow';
import { toast } from '@/components/toast';
import { useFormat } from '@/i18n/format';
import { useTranslation } from '@/i18n/translation';
import { choosePresence } from './choosePresence';
import { openStatusSheet } from './StatusSheet';

const choose = (choices: Partial<PresenceChoices>): void => void choosePresence(choices).catch(toast.failure);

export function PresenceSection(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const choices = useApi(presenceApi.mine);
  return (
    <QueryView query={choices} skeleton={null}>
      {({ appearAway, status }) => (
        <SectionCard title={t('presence.section')}>
          <ListRow
            icon="happy-outline"
            chevron={!status}
            title={
              status
                ? t('presence.statusLine', { emoji: status.emoji, text: status.text })
                : t('presence.setStatus')
            }
            subtitle={
              status?.expiresAt ? t('presence.until', { when: format.dateTime(status.expiresAt) }) : undefined
            }
            actions={
              status && (
                <IconButton
                  icon="close"
                  label={t('presence.clearStatus')}
                  onPress={() => choose({ status: null })}
                />
              )
            }
            onPress={() => openStatusSheet(status)}
          />
          <SwitchRow
            icon="moon-outline"
            title={t('presence.appearAway')}
            subtitle={t('presence.appearAwayHint')}
            value={appearAway}
            onChange={(value) => choose({ appearAway: value })}
          />
        </SectionCard>
      )}
    </QueryView>
  );
}
