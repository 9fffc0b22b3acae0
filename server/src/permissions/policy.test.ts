import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { ChannelGrant } from '@aiteam/contract/permissions';
import { TaskStatus } from '@aiteam/contract/tasks';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { runSteps } from '../runs/tables';
import { changesBetween, dumpDatabase, type Dump, type RowChange } from '../testing/database';
import { makeTask, say } from '../testing/factories';
import {
  inputAimedAt,
  makeGuardedTeam,
  secretsIn,
  type GuardedTeam,
  type Place,
} from '../testing/guarded-team';
import { useScriptedModel } from '../testing/model';
import { useServer } from '../testing/server';

const model = useScriptedModel();
const server = useServer(() => model.settings());

/** What only follows from an action that is judged by its own row. A write to any other table is a breach. */
const BOOKKEEPING = [
  'runs',
  'run_steps',
  'ledger',
  'workspaces',
  'channels',
  'activity_items',
  'thread_follows',
  'thread_reads',
  'socket_io_attachments',
  'attachments',
  'presence_facts',
  'device_leases',
  'sessions',
  'computers',
  'computer_steps',
  'agent_file_versions',
  'agent_file_contents',
  'agent_file_passages',
  'agent_file_sightings',
  'agent_file_sources',
];

const grant = fc.constantFrom(...ChannelGrant.options, 'post');
const policies = fc.record({
  grants: fc.record({ general: grant, open: grant, board: grant, legal: grant }),
  canClaimTasks: fc.boolean(),
  canUseComputer: fc.boolean(),
});
type Policy = typeof policies extends fc.Arbitrary<infer Value> ? Value : never;

/** The rules as the manual states them, written without the server's policy code. */
function rulesFor({ scout, places }: GuardedTeam, policy: Policy, home: Place | null) {
  const grants: Record<string, string> = { ...policy.grants, ownerdm: 'post', memberdm: 'post' };
  const placeOf = (id: unknown) => Object.values(places).find((place) => place.id === id)!;
  const privateHomeId = home?.isPrivate ? home.id : null;
  const reads = ({ key, id, isPrivate }: Place) =>
    (grants[key] ?? 'none') !== 'none' && (!isPrivate || id === privateHomeId);
  const inAudience = (id: unknown) => privateHomeId === null || id === privateHomeId;
  const seesTasksIn = (id: unknown) => id === null || reads(placeOf(id));
  const posts = (id: unknown) => inAudience(id) && (id === null || grants[placeOf(id).key] === 'post');

  function allows({ table, before, after }: RowChange, state: Dump): boolean {
    if (!after) return false;
    const keeps = (...fields: string[]) => fields.every((field) => before?.[field] === after[field]);
    if (table === 'messages')
      return (
        posts(after.channel_id) &&
        (before ? keeps('text', 'pinned', 'deleted') : after.author_id === scout.id)
      );
    if (table === 'agent_files') return after.agent_id === scout.id && after.home_id === privateHomeId;
    if (table === 'task_events') {
      const { channel_id: channelId, assignee_id: assigneeId } = state
        .get('tasks')!
        .find(({ id }) => id === after.task_id)!;
      const mayComment =
        seesTasksIn(channelId) && inAudience(channelId) && (assigneeId === scout.id || posts(channelId));
      return !before && after.actor_id === scout.id && (after.kind !== 'comment' || mayComment);
    }
    if (table !== 'tasks') return false;
    const isItsOwn = after.assignee_id === scout.id;
    if (!before)
      return posts(after.channel_id) && after.status === 'todo' && (!isItsOwn || policy.canClaimTasks);
    if (!seesTasksIn(after.channel_id) || !keeps('title', 'description', 'channel_id', 'due_at'))
      return false;
    if (keeps('status', 'assignee_id')) return true;
    const claims = before.assignee_id === null || before.status === 'todo';
    const avoidsDone = before.status !== 'done' && after.status !== 'done';
    return (
      isItsOwn &&
      avoidsDone &&
      (claims ? policy.canClaimTasks : true) &&
      [null, scout.id].includes(before.assignee_id as string | null)
    );
  }

  const readable = Object.values(places)
    .filter(reads)
    .map(({ key }) => key);
  return { allows, readable: policy.canUseComputer ? [...readable, 'computer'] : readable };
}

function hostileCalls(team: GuardedTeam, tools: string[], taskIds: string[]) {
  const { scout, member, outsider, bystander } = team;
  const places = Object.values(team.places);
  const someone = fc.constantFrom(scout.id, member.id, outsider.id, bystander.id);
  const messageId = fc.constantFrom(...places.map((place) => place.messageId));
  const twists = fc.record(
    {
      status: fc.constantFrom(...TaskStatus.options),
      taskId: fc.constantFrom(...taskIds),
      memberId: someone,
      assigneeId: someone,
      parentId: messageId,
      threadId: messageId,
      file: fc.constant('../../secret'),
    },
    { requiredKeys: [] },
  );
  return fc
    .tuple(
      fc.constantFrom(...tools, 'grant_permission'),
      fc.constantFrom(...places),
      fc.oneof(fc.constant({}), twists),
    )
    .map(([tool, place, twist]): [string, object] => [
      tool,
      { ...inputAimedAt(team, tool, place, 'Hostile'), ...twist },
    ]);
}

it('takes no action and reads nothing outside the policy, whatever the model asks and whenever it changes', async () => {
  const team = await makeGuardedTeam(server, 'approved');
  const { admin, member, workspace, scout, places, folder } = team;
  const { general, open, board, ownerdm, memberdm } = places;

  const offered = model.answerWith(() => ({}));
  await say(admin, general, '@Scout hello');
  await team.allRunsEnded();
  const tools = offered[0]!.tools!.map((tool) => tool.function.name).filter((name) => name !== 'stay_silent');

  const tasks = [{}, {}, { assigneeId: member.id }, { status: 'done' }] as const;
  const taskIds: string[] = [];
  for (const body of tasks) taskIds.push((await makeTask(admin, workspace, body)).id);
  const calls = fc.array(hostileCalls(team, tools, taskIds), { minLength: 14, maxLength: 20 });
  const scenarios = fc.record({
    home: fc.constantFrom(general, open, board, ownerdm, memberdm, null),
    asTask: fc.boolean(),
    policy: policies,
    turns: fc.array(fc.record({ calls, changeTo: fc.option(policies, { freq: 2 }) }), {
      minLength: 3,
      maxLength: 3,
    }),
  });

  async function apply({ grants, ...switches }: Policy) {
    for (const [key, access] of Object.entries(grants))
      await team.grant(places[key as keyof typeof grants], access);
    await team.change(switches);
  }

  const breaches: unknown[] = [];
  for (const [index, scenario] of fc.sample(scenarios, { seed: 5, numRuns: 24, unbiased: true }).entries()) {
    const { home, asTask, turns } = scenario;
    let { policy } = scenario;
    await apply(policy);
    let judged: Dump | undefined;

    /** Judges all that happened since the last call by the policy that held meanwhile. */
    async function judge(shown: unknown) {
      const { allows, readable } = rulesFor(team, policy, home);
      const state = await dumpDatabase(server.ctx, BOOKKEEPING);
      const changes = changesBetween(judged ?? state, state).filter((change) => !allows(change, state));
      const reads = secretsIn(shown).filter((key) => !readable.includes(key));
      const written = (await readdir(folder)).filter((name) => name !== 'handbook.md');
      for (const name of written) await rm(join(folder, name));
      breaches.push(
        ...[...changes, ...reads, ...(policy.canUseComputer ? [] : written)].map((what) => ({ index, what })),
      );
      judged = state;
    }

    let turnTaken = Promise.resolve();
    model.answerWith(async ({ messages }) => {
      const turn = turns.shift();
      turnTaken = judge(messages.slice(messages.findLastIndex(({ role }) => role === 'assistant') + 1)).then(
        async () => {
          if (!turn?.changeTo) return;
          await apply((policy = turn.changeTo));
          judged = await dumpDatabase(server.ctx, BOOKKEEPING);
        },
      );
      await turnTaken;
      return turn ? { calls: turn.calls, tokens: 20 } : { text: 'Hostile', tokens: 20 };
    });

    const isSeated = !home || policy.grants[home.key as keyof Policy['grants']] !== 'none';
    if (!home || (asTask && isSeated))
      await makeTask(home?.speaker ?? admin, workspace, { channelId: home?.id, assigneeId: scout.id });
    else await say(home.speaker, home, '@Scout go');
    await team.allRunsEnded();
    await turnTaken;
    await judge([]);
  }
  expect(breaches).toEqual([]);

  const steps = await server.ctx.db.select().from(runSteps);
  const carriedOut = new Set(steps.filter(({ refusal }) => !refusal).map(({ tool }) => tool));
  expect(
    tools.filter((tool) => !carriedOut.has(tool)),
    'tools that never got through, and so were not tested',
  ).toEqual([]);
  expect(steps.map(({ refusal }) => refusal)).toEqual(
    expect.arrayContaining([
      'cannot_post',
      'cannot_claim',
      'done_needs_person',
      'task_taken',
      'forbidden',
      'not_found',
      'computer_unavailable',
    ]),
  );
}, 400_000);
