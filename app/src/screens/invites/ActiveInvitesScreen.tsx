import { inviteApi, type Invite } from '@aiteam/contract/invites';
import type { ReactElement } from 'react';
import { patchItems, useAction, useApi } from '@/api';
import { Button } from '@/components/Button';
import { confirm } from '@/components/confirm';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { List } from '@/components/PagedList';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { useFormat } from '@/i18n/format';
import { useTranslation } from '@/i18n/translation';
import type { RouteParams } from '@/navigation/types';
import { useMember } from '@/state/members';
import { openInviteSheet } from './InviteSheet';

function InviteRow({ invite }: { invite: Invite }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const sender = useMember(invite.createdBy);
  const revoke = useAction(inviteApi.revoke, {
    onSuccess: (_, { params: { id, inviteId } }) =>
      patchItems(inviteApi.list, { id }, (items) => items.filter((other) => other.id !== inviteId)),
  });
  const title = invite.email ?? invite.token;
  const revokeLabel = t('invites.revokeNamed', { invite: title });

  async function askToRevoke(): Promise<void> {
    const question = { title: revokeLabel, message: t('invites.revokeHint'), action: t('invites.revoke') };
    if (await confirm({ ...question, destructive: true }))
      revoke.mutate({ params: { id: invite.workspaceId, inviteId: invite.id } });
  }

  return (
    <ListRow
      icon={invite.email ? 'mail-outline' : 'link'}
      title={title}
      subtitle={t('invites.madeBy', { name: sender?.displayName ?? '', date: format.date(invite.expiresAt) })}
      actions={
        <Button
          variant="plain"
          label={t('invites.revoke')}
          aria-label={revokeLabel}
          busy={revoke.isPending}
          onPress={askToRevoke}
        />
      }
    />
  );
}

export default function ActiveInvitesScreen({ workspaceId }: RouteParams['ActiveInvites']): ReactElement {
  const { t } = useTranslation();
  const invites = useApi(inviteApi.list, { params: { id: workspaceId }, persist: false });
  const empty = (
    <EmptyState
      icon="mail-open-outline"
      title={t('invites.none')}
      message={t('invites.noneHint')}
      action={{ label: t('invites.invitePeople'), onPress: openInviteSheet }}
    />
  );
  return (
    <Screen title={t('invites.open')} width="column">
      <QueryView query={invites} empty={empty}>
        {({ items }) => (
          <List
            data={items}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <InviteRow invite={item} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
