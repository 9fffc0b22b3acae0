import { joinRequestApi, type JoinRequest } from '@aiteam/contract/invites';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { patchItems, useAction } from '@/api';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { SectionCard } from '@/components/SectionCard';
import { toast } from '@/components/toast';
import { useFormat } from '@/i18n/format';
import { useTranslation } from '@/i18n/translation';
import { space } from '@/theme';
import { useJoinRequests } from './useJoinRequests';

function RequestRow({
  request: { id, workspaceId, displayName: name, createdAt },
}: {
  request: JoinRequest;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const decide = useAction(joinRequestApi.decide, {
    onSuccess({ state }) {
      patchItems(joinRequestApi.queue, { id: workspaceId }, (items) =>
        items.filter((other) => other.id !== id),
      );
      toast.success(t(state === 'approved' ? 'members.approved' : 'members.rejected', { name }));
    },
  });
  const deciding = (state: 'approved' | 'rejected') => ({
    disabled: decide.isPending,
    style: styles.button,
    onPress: () => decide.mutate({ params: { id }, body: { state } }),
  });
  return (
    <View style={styles.request}>
      <ListRow
        bold
        title={name}
        subtitle={format.relative(createdAt)}
        leading={<Avatar name={name} size={36} />}
        style={styles.person}
      />
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          label={t('members.reject')}
          aria-label={t('members.rejectNamed', { name })}
          {...deciding('rejected')}
        />
        <Button
          label={t('members.approve')}
          aria-label={t('members.approveNamed', { name })}
          {...deciding('approved')}
        />
      </View>
    </View>
  );
}

export function JoinRequestQueue(): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryView query={useJoinRequests()} skeleton={null} empty={<></>}>
      {(requests) => (
        <SectionCard title={t('members.joinRequests')}>
          {requests.map((request) => (
            <RequestRow key={request.id} request={request} />
          ))}
        </SectionCard>
      )}
    </QueryView>
  );
}

// The buttons drop under the name where the row is too narrow for both.
const styles = StyleSheet.create({
  request: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', padding: space.md, gap: space.sm },
  person: { flexGrow: 100, flexShrink: 1, flexBasis: 240, paddingHorizontal: 0, paddingVertical: 0 },
  buttons: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', gap: space.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
