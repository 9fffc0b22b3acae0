import { permissionApi, type PermissionChange, type PermissionSetting } from '@aiteam/contract/permissions';
import type { ReactElement } from 'react';
import { usePagedApi } from '@/api';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { MemberAvatar } from '@/components/MemberAvatar';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { useFormat } from '@/i18n/format';
import { useTranslation } from '@/i18n/translation';
import type { RouteParams } from '@/navigation/types';
import { useChannelLabel } from '@/screens/messages/useChannelLabel';
import { useMember } from '@/state/members';

function useChangeText(setting: PermissionSetting): string {
  const { t } = useTranslation();
  const { number } = useFormat();
  const channel = useChannelLabel(setting.name === 'channel' ? setting.channelId : undefined) ?? '';
  if (setting.name === 'channel') return t(`permissions.history.channel.${setting.value}`, { channel });
  if (setting.name !== 'dailyCreditCap')
    return t(`permissions.history.${setting.name}.${setting.value ? 'on' : 'off'}`);
  return setting.value === null
    ? t('permissions.history.dailyCreditCap.off')
    : t('permissions.history.dailyCreditCap.on', { number: number(setting.value) });
}

function ChangeRow({ change: { actorId, setting, createdAt } }: { change: PermissionChange }): ReactElement {
  const { dateTime } = useFormat();
  const actor = useMember(actorId);
  return (
    <ListRow
      testID="permission-change"
      leading={<MemberAvatar memberId={actorId} />}
      title={useChangeText(setting)}
      subtitle={[actor?.displayName, dateTime(createdAt)].filter(Boolean).join(' · ')}
    />
  );
}

export default function PermissionHistoryScreen({ agentId }: RouteParams['PermissionHistory']): ReactElement {
  const { t } = useTranslation();
  const changes = usePagedApi(permissionApi.history, { params: { id: agentId } });
  return (
    <Screen title={t('permissions.history.title')} subtitle={useMember(agentId)?.displayName} width="column">
      <PagedList
        query={changes}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ChangeRow change={item} />}
        empty={
          <EmptyState
            icon="time-outline"
            title={t('permissions.history.emptyTitle')}
            message={t('permissions.history.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
