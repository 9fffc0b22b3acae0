import type { Participant } from '@aiteam/contract/calls';
import { useFormat } from '@/i18n/format';
import { findMember, useDirectory } from '@/state/members';

/** "Ada, Bo and Cy" */
export function useNames(participants: Participant[]): string {
  const { list } = useFormat();
  const { data: names = [] } = useDirectory((members) =>
    participants.flatMap(({ memberId }) => findMember(members, memberId)?.displayName ?? []),
  );
  return list(names);
}
