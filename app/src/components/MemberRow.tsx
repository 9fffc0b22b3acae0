import { isToday } from 'date-fns/isToday';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { useMember } from '@/state/members';
import { usePresenceIsLive } from '@/state/presence';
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
  const live = usePresenceIsLive();
  const format = useFormat();
  if (!member) return null;

  const { status, lastActiveAt } = member;
  const present = live && !member.leftAt;
  const notes = [
    member.roleTitle ?? t(`members.${member.role}`),
    present && status && t('presence.statusLine', { emoji: status.emoji, text: status.text }),
    present &&
      lastActiveAt &&
      t('presence.lastActive', {
        when: isToday(lastActiveAt) ? format.time(lastActiveAt) : format.day(lastActiveAt),
      }),
  ];
  return (
    <ListRow
      bold
      lines={1}
      leading={<MemberAvatar memberId={memberId} size={36} />}
      title={memberId === me.id ? t('members.you', { name: member.displayName }) : member.displayName}
      tag={member.memberType === 'agent' && <AgentTag />}
      subtitle={notes.filter(Boolean).join(' · ')}
      detail={present ? t(`presence.${member.presence}`) : undefined}
      {...row}
    />
  );
}
