import { MemberType } from '@aiteam/contract/members';
import { Presence } from '@aiteam/contract/presence';
import { useState, type ReactElement } from 'react';
import { NoMatches } from '@/components/EmptyState';
import { GroupHeader } from '@/components/GroupHeader';
import { MemberRow } from '@/components/MemberRow';
import { List } from '@/components/PagedList';
import { useTranslation } from '@/i18n/translation';
import type { MemberProfile } from '@/state/members';
import { usePresences } from '@/state/presence';
import { useWorkspace } from '@/state/workspace';
import { ManageMemberButton } from './ManageMemberButton';

type Row =
  | { kind: 'group'; id: string; title: string; count: number }
  | { kind: 'member'; id: string; member: MemberProfile };

const GROUP_TITLES = { person: 'members.people', agent: 'members.agents' } as const;

interface Props {
  members: MemberProfile[];
  header?: ReactElement;
  /** Offers admins the actions that reach across the workspace, which a channel's list must not. */
  manageable?: boolean;
  onPress: (member: MemberProfile) => void;
}

/** People, then agents, each by state while that is known, in groups that collapse. */
export function MemberList({ members, header, manageable, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const [collapsed, setCollapsed] = useState<Record<string, boolean>>({});
  const isAdmin = useWorkspace()?.can.manage;
  const presences = usePresences();

  function rowsOf(type: MemberType, state: Presence | undefined): Row[] {
    const group = members.filter(
      ({ memberType, memberId }) => memberType === type && presences?.[memberId] === state,
    );
    if (group.length === 0) return [];
    const id = `${type}.${state}`;
    const kind = t(GROUP_TITLES[type]);
    const title = state ? t('presence.group', { kind, state: t(`presence.${state}`) }) : kind;
    const shown = collapsed[id] ? [] : group;
    return [
      { kind: 'group', id, title, count: group.length },
      ...shown.map((member): Row => ({ kind: 'member', id: member.memberId, member })),
    ];
  }

  const rows = MemberType.options.flatMap((type) =>
    [...Presence.options, undefined].flatMap((state) => rowsOf(type, state)),
  );

  return (
    <List
      testID="member-list"
      data={rows}
      keyExtractor={({ id }) => id}
      getItemType={({ kind }) => kind}
      ListHeaderComponent={header}
      ListEmptyComponent={NoMatches}
      renderItem={({ item }) =>
        item.kind === 'member' ? (
          <MemberRow
            memberId={item.id}
            onPress={() => onPress(item.member)}
            actions={manageable && isAdmin && <ManageMemberButton member={item.member} />}
          />
        ) : (
          <GroupHeader
            title={item.title}
            count={item.count}
            collapsed={collapsed[item.id]}
            onToggle={() => setCollapsed({ ...collapsed, [item.id]: !collapsed[item.id] })}
          />
        )
      }
    />
  );
}
