import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '@/state/connection';
import { useMember } from '@/state/members';
import { useMe } from '@/state/session';
import { ListRow, type ListRowProps } from './ListRow';
import { MemberAvatar } from './MemberAvatar';
import { AgentTag } from './Tag';

/** A person or agent with their role and presence. Any `ListRow` prop replaces its default. */
export function MemberRow({
  memberId,
  ...row
}: { memberId: string } & Partial<ListRowProps>): ReactElement | null {
  const { t } = useTranslation();
  const member = useMember(memberId);
  const me = useMe();
  const live = useConnection(({ state }) => state === 'connected');
  if (!member) return null;
  return (
    <ListRow
      bold
      lines={1}
      leading={<MemberAvatar memberId={memberId} size={36} />}
      title={memberId === me.id ? t('members.you', { name: member.displayName }) : member.displayName}
      tag={member.memberType === 'agent' && <AgentTag />}
      subtitle={member.roleTitle ?? t(`members.${member.role}`)}
      detail={live && !member.leftAt ? t(`presence.${member.presence}`) : undefined}
      {...row}
    />
  );
}
