import { MemberType, type Member } from '@aiteam/contract/members';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoMatches } from '@/components/EmptyState';
import { GroupHeader } from '@/components/GroupHeader';
import { MemberRow } from '@/components/MemberRow';
import { List } from '@/components/PagedList';

type Row = { kind: 'group'; id: MemberType; count: number } | { kind: 'member'; id: string; member: Member };

const GROUP_TITLES = { person: 'members.people', agent: 'members.agents' } as const;

interface Props {
  members: Member[];
  header?: ReactElement;
  onPress: (member: Member) => void;
}

/** People, then agents, in groups that collapse. */
export function MemberList({ members, header, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const [collapsed, setCollapsed] = useState({ person: false, agent: false });

  const rows = MemberType.options.flatMap((type): Row[] => {
    const group = members.filter(({ memberType }) => memberType === type);
    if (group.length === 0) return [];
    const shown = collapsed[type] ? [] : group;
    return [
      { kind: 'group', id: type, count: group.length },
      ...shown.map((member): Row => ({ kind: 'member', id: member.memberId, member })),
    ];
  });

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
          <MemberRow memberId={item.id} onPress={() => onPress(item.member)} />
        ) : (
          <GroupHeader
            title={t(GROUP_TITLES[item.id])}
            count={item.count}
            collapsed={collapsed[item.id]}
            onToggle={() => setCollapsed({ ...collapsed, [item.id]: !collapsed[item.id] })}
          />
        )
      }
    />
  );
}
