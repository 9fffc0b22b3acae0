import type { ReactElement } from 'react';
import { useTranslation } from '@/i18n/translation';
import { useMember } from '@/state/members';
import { useMe } from '@/state/session';
import { ListRow, type ListRowProps } from './ListRow';
import { MemberAvatar } from './MemberAvatar';
import { AgentTag } from './Tag';
import { usePresenceWords } from './usePresenceWords';

interface Props extends Partial<ListRowProps> {
  memberId: string;
  /** False in a picker, where any tap chooses. */
  opensCard?: boolean;
}

/** A person or agent with their role and presence. Any `ListRow` prop replaces its default. */
export function MemberRow({ memberId, opensCard, ...row }: Props): ReactElement | null {
  const { t } = useTranslation();
  const member = useMember(memberId);
  const me = useMe();
  const words = usePresenceWords(memberId);
  if (!member) return null;

  const notes = [member.roleTitle ?? t(`members.${member.role}`), words?.status, words?.reason];
  return (
    <ListRow
      bold
      lines={words?.reason ? 2 : 1}
      leading={<MemberAvatar memberId={memberId} size={36} opensCard={opensCard} />}
      title={memberId === me.id ? t('members.you', { name: member.displayName }) : member.displayName}
      tag={member.memberType === 'agent' && <AgentTag />}
      subtitle={notes.filter(Boolean).join(' · ')}
      detail={words?.state}
      {...row}
    />
  );
}
