import { findMentions, possibleMentionKeys } from '@aiteam/contract/markdown';
import type { MentionLabel } from '@aiteam/contract/messages';
import { eq, sql } from 'drizzle-orm';
import { isSeatOf } from '../channels/policy';
import { seats } from '../channels/tables';
import { isCurrentMember } from '../members/policy';
import { memberships } from '../members/tables';
import type { Context } from '../platform/context';
import { prepared } from '../platform/database/connection';
import { groupBy } from '../platform/lists';
import { profiles } from '../users/tables';

const membersNamed = prepared((db) =>
  db
    .select({ id: profiles.id, key: profiles.nameKey, isSeated: sql<boolean>`${seats.memberId} is not null` })
    .from(profiles)
    .innerJoin(memberships, isCurrentMember(profiles.id, sql.placeholder('workspaceId')))
    .leftJoin(seats, isSeatOf(profiles.id, sql.placeholder('channelId')))
    .where(eq(profiles.nameKey, sql`any(${sql.placeholder('keys')})`))
    .prepare('members_named'),
);

interface Candidate {
  id: string;
  isSeated: boolean;
}

/** Of namesakes, the one picked in the composer, else the only one in the channel. Nobody is guessed. */
function pick(namesakes: Candidate[], hints: string[]): Candidate | undefined {
  const hinted = namesakes.filter(({ id }) => hints.includes(id));
  const seated = namesakes.filter(({ isSeated }) => isSeated);
  return [hinted, seated, namesakes].find((group) => group.length === 1)?.[0];
}

/** `settled` holds mentions that an edit must keep pointing at the same members, whatever they are called now. */
export async function resolveMentions(
  ctx: Context,
  place: { workspaceId: string; channelId: string | null },
  draft: { text: string; mentionHints: string[] },
  settled: ReadonlyMap<string, string> = new Map(),
): Promise<MentionLabel[]> {
  const keys = possibleMentionKeys(draft.text);
  if (keys.length === 0) return [];

  const memberIdByKey = new Map(settled);
  const candidates = await membersNamed(ctx.db).execute({ ...place, keys });
  for (const [key, namesakes] of groupBy(candidates, (candidate) => candidate.key)) {
    const member = pick(namesakes, draft.mentionHints);
    if (member && !settled.has(key)) memberIdByKey.set(key, member.id);
  }
  return findMentions(draft.text, memberIdByKey);
}
