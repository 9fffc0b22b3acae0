import { memberApi } from '@aiteam/contract/members';
import type { ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { refresh, useAction } from '@/api';
import { confirm } from '@/components/confirm';
import { IconButton } from '@/components/IconButton';
import { anchorOf, showMenu } from '@/components/menu';
import { useTranslation } from '@/i18n/translation';
import type { MemberProfile } from '@/state/members';
import { useMe } from '@/state/session';
import { size } from '@/theme';

/** An admin's menu for a person. An agent is managed on its own screen, so its row only keeps the room. */
export function ManageMemberButton({ member }: { member: MemberProfile }): ReactElement {
  const { t } = useTranslation();
  const { workspaceId: id, memberId, role, displayName: name } = member;
  const params = { id, memberId };
  const isMe = useMe().id === memberId;
  const onSuccess = () => refresh(memberApi.list, { id });
  const setRole = useAction(memberApi.setRole, { onSuccess });
  const remove = useAction(memberApi.remove, { onSuccess });
  if (member.memberType === 'agent') return <View style={styles.room} />;

  async function demote(): Promise<void> {
    const question = {
      title: t('members.makeMember'),
      message: t('members.stepDownHint'),
      action: t('common.remove'),
    };
    if (!isMe || (await confirm(question))) setRole.mutate({ params, body: { role: 'member' } });
  }

  async function askToRemove(): Promise<void> {
    const question = { title: t('members.removeTitle', { name }), message: t('members.removeHint') };
    if (await confirm({ ...question, action: t('common.remove'), destructive: true }))
      remove.mutate({ params });
  }

  function open(event: GestureResponderEvent): void {
    showMenu({
      title: name,
      anchor: anchorOf(event),
      items: [
        role === 'admin'
          ? { icon: 'shield-outline', label: t('members.makeMember'), onPress: demote }
          : {
              icon: 'shield-checkmark-outline',
              label: t('members.makeAdmin'),
              onPress: () => setRole.mutate({ params, body: { role: 'admin' } }),
            },
        !isMe && {
          icon: 'person-remove-outline',
          label: t('members.remove'),
          destructive: true,
          onPress: askToRemove,
        },
      ],
    });
  }

  return (
    <IconButton
      icon="ellipsis-horizontal"
      tone="secondary"
      label={t('members.manageNamed', { name })}
      onPress={open}
    />
  );
}

const styles = StyleSheet.create({ room: { width: size.touch } });
