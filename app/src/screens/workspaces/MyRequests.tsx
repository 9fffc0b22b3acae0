import { joinRequestApi } from '@aiteam/contract/invites';
import type { ReactElement } from 'react';
import { useApi } from '@/api';
import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { SectionCard } from '@/components/SectionCard';
import { useTranslation } from '@/i18n/translation';

/** The workspaces that you asked to join and are not in: as rows, or as a card with this title. */
export function MyRequests({ title }: { title?: string }): ReactElement | null {
  const { t } = useTranslation();
  const requests = useApi(joinRequestApi.mine).data?.items ?? [];
  if (requests.length === 0) return null;
  const rows = requests.map(({ id, workspaceName, state }) => (
    <ListRow
      key={id}
      bold
      title={workspaceName}
      subtitle={t(state === 'rejected' ? 'invites.rejected' : 'invites.pending')}
      leading={<Avatar square size={40} name={workspaceName} />}
      trailing={
        state === 'rejected' ? (
          <Icon name="close-circle-outline" tone="error" />
        ) : (
          <Icon name="time-outline" tone="warning" />
        )
      }
    />
  ));
  return title ? <SectionCard title={title}>{rows}</SectionCard> : <>{rows}</>;
}
