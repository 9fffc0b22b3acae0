import type { List } from '@aiteam/contract/fields';
import { memberApi, type Member } from '@aiteam/contract/members';
import { nameKey } from '@aiteam/contract/mentions';
import type { PresenceChange, PresenceState } from '@aiteam/contract/presence';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { shallow } from 'zustand/shallow';
import { patchItems, queryClient, refresh, useApi, type ApiError } from '@/api';
import { keyOf } from '@/api/cache';
import { useFormat, type Format } from '@/i18n/format';
import type { AccountService } from './account';
import { onServerEvent } from './connection';
import { useWorkspaceId } from './workspace';

/** A member without their presence, so that a change of it re-renders only what asks `usePresence`. */
export type MemberProfile = Omit<Member, keyof PresenceState>;

function profileOf({
  presence,
  lastActiveAt,
  status,
  pausedBy,
  obstacle,
  presenceVersion,
  ...profile
}: Member): MemberProfile {
  return profile;
}

const directoryOf = (workspaceId: string) => ({
  params: { id: workspaceId },
  query: { includeFormer: true },
});

const indexes = new WeakMap<Member[], Map<string, Member>>();

/** The index is built once per change, however many rows look a member up. */
export function findMember({ items: members }: List<Member>, id: string): Member | undefined {
  const index = indexes.get(members) ?? new Map(members.map((member) => [member.memberId, member]));
  indexes.set(members, index);
  return index.get(id);
}

export function useDirectory<Data>(
  select: (list: List<Member>) => Data,
  workspaceId?: string,
): UseQueryResult<Data, ApiError> {
  const openId = useWorkspaceId();
  return useApi(memberApi.list, { ...directoryOf(workspaceId ?? openId), staleTime: Infinity, select });
}

let roster:
  { members: Member[]; compareNames: Format['compareNames']; profiles: MemberProfile[] } | undefined;

function haveSameProfiles(members: Member[], others: Member[]): boolean {
  return (
    members.length === others.length &&
    members.every((member, index) => {
      const other = others[index];
      return member === other || shallow(profileOf(member), other && profileOf(other));
    })
  );
}

/** Sorted once for everyone who asks, and not again when only presence has changed. */
function rosterOf(members: Member[], compareNames: Format['compareNames']): MemberProfile[] {
  const profiles =
    roster?.compareNames === compareNames && haveSameProfiles(members, roster.members)
      ? roster.profiles
      : members
          .filter(({ leftAt }) => !leftAt)
          .map(profileOf)
          .sort((a, b) => compareNames(a.displayName, b.displayName));
  roster = { members, compareNames, profiles };
  return profiles;
}

/** The people and agents who are in the open workspace now, by name. */
export function useMembers(): UseQueryResult<MemberProfile[], ApiError> {
  const { compareNames } = useFormat();
  return useDirectory(
    useCallback(({ items }: List<Member>) => rosterOf(items, compareNames), [compareNames]),
  );
}

/** One member, former ones too. Re-renders only when that member changes. */
export function useMember(
  memberId: string | null | undefined,
  workspaceId?: string,
): MemberProfile | undefined {
  return useDirectory((list) => {
    const member = memberId ? findMember(list, memberId) : undefined;
    return member && profileOf(member);
  }, workspaceId).data;
}

function patchDirectories<Change extends { workspaceId: string }>(
  changes: Change[],
  apply: (members: Member[], changes: Change[]) => Member[],
): void {
  for (const id of new Set(changes.map(({ workspaceId }) => workspaceId))) {
    const here = changes.filter(({ workspaceId }) => workspaceId === id);
    patchItems(memberApi.list, { id }, (members) => apply(members, here));
    // A list that is on its way may predate this change, and would overwrite it.
    if (queryClient.isFetching({ queryKey: keyOf(memberApi.list, directoryOf(id)) }))
      void refresh(memberApi.list, { id });
  }
}

function applyMembers(changed: Member[]): void {
  patchDirectories(changed, (members, updates) => {
    const byId = new Map(members.map((member) => [member.memberId, member]));
    for (const update of updates) {
      const known = byId.get(update.memberId);
      const knowsBetter = known && known.presenceVersion > update.presenceVersion;
      byId.set(update.memberId, knowsBetter ? { ...known, ...profileOf(update) } : update);
    }
    return [...byId.values()];
  });
}

export function applyPresence(changed: PresenceChange[]): void {
  patchDirectories(changed, (members, updates) => {
    const byMember = new Map(updates.map((update) => [update.memberId, update]));
    return members.map((member) => {
      const update = byMember.get(member.memberId);
      const isOvertaken = !update || update.presenceVersion < member.presenceVersion;
      return isOvertaken ? member : { ...member, ...update };
    });
  });
}

export const memberDirectory: AccountService = {
  start: () => onServerEvent('member.updated', applyMembers),
};

const nameKeys = new WeakMap<MemberProfile, string>();

/** A member's name as it is matched, worked out once however many keys are pressed. */
export function nameKeyOf(member: MemberProfile): string {
  const key = nameKeys.get(member) ?? nameKey(member.displayName);
  nameKeys.set(member, key);
  return key;
}
