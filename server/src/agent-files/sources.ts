import { agentFileApi, type AnswerSource } from '@aiteam/contract/agent-files';
import type { QueryOf } from '@aiteam/contract/endpoint';
import type { List } from '@aiteam/contract/fields';
import type { Message } from '@aiteam/contract/messages';
import { and, desc, eq, lt, sql, type SQL } from 'drizzle-orm';
import { audienceOf } from '../channels/announce';
import { accessChannel } from '../channels/policy';
import { channels } from '../channels/tables';
import type { Posted } from '../messages/hooks';
import type { AgentActor, Person } from '../platform/actor';
import { DAY, timestamp } from '../platform/clock';
import type { Context } from '../platform/context';
import { when } from '../platform/database/columns';
import { newId } from '../platform/ids';
import { toPage } from '../platform/lists';
import { markStale, rooms, type Audience } from '../platform/realtime';
import { taskAudience, type ChangedTask } from '../tasks/history';
import { accessTask } from '../tasks/policy';
import { tasks } from '../tasks/tables';
import { nameKeyOf } from './names';
import { isInAudience } from './policy';
import { agentFiles, sightings, sources } from './tables';

type Place = Pick<typeof sources.$inferSelect, 'channelId' | 'taskId'>;
type PageQuery = QueryOf<typeof agentFileApi.channelSources>;

/** Longer than any run, with its waits for approval. */
const SIGHTING_LIFE_MS = 7 * DAY;

/** Notes what a run's tool showed it. A page that was read counts for more than one that a search found. */
export async function recordSightings(
  ctx: Context,
  { runId }: AgentActor,
  seen: { fileId: string; page: number }[],
  wasRead: boolean,
): Promise<void> {
  if (seen.length === 0) return;
  await ctx.db
    .insert(sightings)
    .values(seen.map((each) => ({ ...each, runId, wasRead, createdAt: timestamp(ctx.clock) })))
    .onConflictDoUpdate({
      target: [sightings.runId, sightings.fileId],
      set: { wasRead, page: sql`excluded.page` },
      setWhere: sql`excluded.was_read`,
    });
}

export async function dropOldSightings(ctx: Context): Promise<void> {
  await ctx.db.delete(sightings).where(lt(sightings.createdAt, timestamp(ctx.clock, -SIGHTING_LIFE_MS)));
}

function announceSources(ctx: Context, audience: Audience, { channelId, taskId }: Place): void {
  if (channelId) markStale(ctx, audience, agentFileApi.channelSources, { id: channelId });
  if (taskId) markStale(ctx, audience, agentFileApi.taskSources, { id: taskId });
}

/** For files that are renamed or about to go. */
export async function announceSourcesOf(
  ctx: Context,
  { workspaceId }: { workspaceId: string },
  files: SQL,
): Promise<void> {
  const places = await ctx.db
    .selectDistinct({ channelId: sources.channelId, taskId: sources.taskId, channel: channels })
    .from(sources)
    .innerJoin(agentFiles, eq(agentFiles.id, sources.fileId))
    .leftJoin(tasks, eq(tasks.id, sources.taskId))
    .leftJoin(channels, eq(channels.id, sql`coalesce(${sources.channelId}, ${tasks.channelId})`))
    .where(files);
  for (const { channel, ...place } of places)
    announceSources(ctx, channel ? audienceOf(channel) : rooms.workspace(workspaceId), place);
}

function isNamedIn(text: string, nameKey: string): boolean {
  // Markdown escapes, and the joiner that keeps a quoted @ from mentioning anyone, are not part of a name.
  const [first = '', ...others] = nameKeyOf(text)
    .replace(/[\\\u2060]/g, '')
    .split(nameKey);
  return others.some((after, index) => !/[\w-]$/.test(others[index - 1] ?? first) && !/^\w/.test(after));
}

/** An answer drew on the files that its run has read, and on those that a search found and it names. */
async function cite(
  ctx: Context,
  actor: AgentActor,
  answer: { id: string; text: string },
  place: Place,
  audience: Audience,
): Promise<void> {
  const seen = await ctx.db
    .select({
      fileId: sightings.fileId,
      page: sightings.page,
      wasRead: sightings.wasRead,
      name: agentFiles.nameKey,
    })
    .from(sightings)
    .innerJoin(agentFiles, eq(agentFiles.id, sightings.fileId))
    .where(eq(sightings.runId, actor.runId))
    .for('key share', { of: agentFiles });
  const drawnOn = seen.filter(({ wasRead, name }) => wasRead || isNamedIn(answer.text, name));
  if (drawnOn.length === 0) return;
  await ctx.db
    .insert(sources)
    .values(
      drawnOn.map(({ fileId, page }) => ({ id: newId(), answerId: answer.id, ...place, fileId, page })),
    );
  announceSources(ctx, audience, place);
}

export async function citeInMessages(ctx: Context, posted: Posted[]): Promise<void> {
  for (const { actor, message, channel } of posted) {
    if (actor.type === 'agent')
      await cite(ctx, actor, message, { channelId: channel.id, taskId: null }, audienceOf(channel));
  }
}

export async function citeInComments(
  ctx: Context,
  { actor, task, channel, events }: ChangedTask,
): Promise<void> {
  for (const event of events) {
    if (actor.type !== 'agent' || event.kind !== 'comment') continue;
    const comment = { id: event.id, text: event.payload.text };
    await cite(ctx, actor, comment, { channelId: null, taskId: task.id }, taskAudience(task, channel));
  }
}

export async function dropSourcesOf(ctx: Context, { id, authorType }: Message): Promise<void> {
  if (authorType === 'agent') await ctx.db.delete(sources).where(eq(sources.answerId, id));
}

async function listSources(
  ctx: Context,
  actor: Person,
  workspaceId: string,
  where: SQL,
  { cursor, limit }: PageQuery,
): Promise<List<AnswerSource>> {
  const { id, answerId, fileId, page } = sources;
  const rows = await ctx.db
    .select({ id, answerId, fileId, page, fileName: agentFiles.fileName })
    .from(sources)
    .innerJoin(agentFiles, eq(agentFiles.id, fileId))
    .where(
      and(
        where,
        isInAudience(actor, workspaceId),
        when(cursor, (last) => lt(id, last)),
      ),
    )
    .orderBy(desc(id))
    .limit(limit + 1);
  return toPage(rows, limit, (row) => row.id);
}

export async function sourcesInChannel(
  ctx: Context,
  actor: Person,
  id: string,
  query: PageQuery,
): Promise<List<AnswerSource>> {
  const { channel } = await accessChannel(ctx, actor, id);
  return listSources(ctx, actor, channel.workspaceId, eq(sources.channelId, id), query);
}

export async function sourcesInTask(
  ctx: Context,
  actor: Person,
  id: string,
  query: PageQuery,
): Promise<List<AnswerSource>> {
  const { task } = await accessTask(ctx, actor, id);
  return listSources(ctx, actor, task.workspaceId, eq(sources.taskId, id), query);
}
