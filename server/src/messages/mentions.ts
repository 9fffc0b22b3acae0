import { findMentions, possibleMentionKeys } from '@aiteam/contract/markdown';
import type { MentionLabel } from '@aiteam/contract/messages';
import { and, eq, sql } from 'drizzle-orm';
import { isSeatOf } from '../channels/policy';
import { seats } from '../channels/tables';
import { isCurrentMember } from '../members/policy';
import { memberships } from '../members/tables';
import type { Context } from '../platform/context';
import { prepared } from '../platform/database/connection';
import { groupBy } from '../platform/lists';
import { profiles } from '../users/tables';

// `offset 0` keeps the plan from starting at the workspace's members, who may be thousands.
const membersNamed = prepared((db) => {
  const isMember = isCurrentMember(profiles.id, sql.placeholder('workspaceId'));
  const isSeated = isSeatOf(profiles.id, sql.placeholder('channelId'));
  return db
    .select({
      id: profiles.id,
      key: profiles.nameKey,
      isSeated: sql<boolean>`${sql`exists (select from ${seats} where ${isSeated})`}`,
    })
    .from(profiles)
    .where(
      and(
        eq(profiles.nameKey, sql`any(${sql.placeholder('keys')})`),
        sql`exists (select from ${memberships} where ${isMember} offset 0)`,
      ),
    )
    .prepare('members_named');
});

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
