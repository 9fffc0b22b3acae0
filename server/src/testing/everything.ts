import { setTimeout as pause } from 'node:timers/promises';
import { agentFileApi } from '@aiteam/contract/agent-files';
import { attachmentApi } from '@aiteam/contract/attachments';
import { computerApi } from '@aiteam/contract/computers';
import { inviteApi, joinRequestApi } from '@aiteam/contract/invites';
import { isLiveRun, runApi, type RunState } from '@aiteam/contract/runs';
import { trialApi } from '@aiteam/contract/trials';
import { workspaceApi } from '@aiteam/contract/workspaces';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { computerSteps } from '../computers/tables';
import { HOUR, timestamp } from '../platform/clock';
import type { Context } from '../platform/context';
import { newId } from '../platform/ids';
import { runs } from '../runs/tables';
import { joinCall } from './calls';
import { admit, at, makeAgent, makeChannel, makeTask, say } from './factories';
import type { TestHost, TestUser } from './host';
import { importSkills, skillText, zipOf } from './skills';

export const makePicture = async () =>
  new File(
    [
      await sharp({ create: { width: 9, height: 4, channels: 3, background: 'teal' } })
        .png()
        .toBuffer(),
    ],
    'picture.png',
  );

export interface People {
  admin: TestUser;
  member: TestUser;
}

/** A workspace whose things are made when first asked for. The admin owns them all. */
export interface World extends People {
  server: TestHost;
  get(kind: string): Promise<{ id: string }>;
}

const inviteTo = async ({ admin, get }: World) =>
  admin.api(inviteApi.create, { ...at(await get('workspaces')), body: { kind: 'link' } });

// Vitest's own waiting would not work in the benchmarks, which make these things too.
async function ended<Run extends { state: RunState }>(read: () => Promise<Run | undefined>): Promise<Run> {
  const run = await read();
  return run && !isLiveRun(run.state) ? run : pause(20).then(() => ended(read));
}

/** How to make each kind of thing, under the path segment that comes before its id in routes. */
const MAKERS: Record<string, (world: World) => Promise<{ id: string }>> = {
  async workspaces({ admin, member }) {
    const workspace = await admin.api(workspaceApi.create, { body: { name: 'Design' } });
    await admit(admin, workspace, member);
    return workspace;
  },
  members: ({ member, get }) => get('workspaces').then(() => member),
  channels: async ({ admin, get }) => makeChannel(admin, await get('workspaces')),
  messages: async ({ admin, get }) => say(admin, await get('channels'), 'Hello'),
  tasks: async ({ admin, get }) => makeTask(admin, await get('workspaces')),
  calls: async ({ admin, get }) => (await joinCall(admin, await get('channels'))).call,
  invites: inviteTo,

  attachments: async ({ admin, get }) =>
    admin.api(attachmentApi.upload, {
      body: { channelId: (await get('channels')).id },
      file: await makePicture(),
    }),

  async 'join-requests'(world) {
    const newcomer = await world.server.signIn('Newcomer');
    await newcomer.api(inviteApi.accept, { params: await inviteTo(world) });
    return (await newcomer.api(joinRequestApi.mine)).items[0]!;
  },

  agents: async ({ admin, get }) => makeAgent(admin, await get('workspaces')),

  'agent-files': async ({ admin, get }) =>
    admin.api(agentFileApi.upload, { ...at(await get('agents')), file: new File(['Hello'], 'notes.txt') }),

  async skills({ admin, get }) {
    const bundle = await zipOf({ 'greet/SKILL.md': skillText('greet'), 'greet/notes.md': 'Hello' });
    await importSkills(admin, await get('workspaces'), bundle, { agentId: (await get('agents')).id });
    return { id: 'greet' };
  },

  /** One that has ended and can be retried, since the agent has no seat where it was mentioned. */
  async runs({ admin, get }) {
    const agent = await get('agents');
    await say(admin, await get('channels'), '@Scout hello');
    return ended(async () => (await admin.api(runApi.list, at(agent))).items[0]);
  },

  async trials({ admin, get }) {
    const trial = await admin.api(trialApi.start, { ...at(await get('agents')), body: { text: 'Hello' } });
    return ended(() => admin.api(trialApi.get, at(trial)));
  },

  /** A machine that has answered a pairing code, and waits to be confirmed. */
  async pairings({ server, admin }) {
    const { id, code } = await admin.api(computerApi.pairingCode);
    await server.anonymous(computerApi.pair, {
      body: { code, name: 'Laptop', system: 'Linux', folder: '/srv' },
    });
    return { id };
  },
  computers: async ({ admin, get }) => admin.api(computerApi.confirm, at(await get('pairings'))),

  /** Written to the database, since a real one needs a model and a connector. */
  async approvals({ server, get }) {
    const { ctx } = server as TestHost & { ctx: Context };
    const step = { id: newId(), runId: (await get('runs')).id, computerId: (await get('computers')).id };
    await ctx.db.update(runs).set({ state: 'working' }).where(eq(runs.id, step.runId));
    const asked = {
      state: 'asked',
      action: { kind: 'list', path: '.' },
      expiresAt: timestamp(ctx.clock, HOUR),
    } as const;
    await ctx.db.insert(computerSteps).values({ ...step, ...asked, skillFiles: [] });
    return step;
  },
};

export const KINDS = Object.keys(MAKERS);

/** `given` has things that exist already, by kind. */
export function newWorld(
  server: TestHost,
  people: People,
  given: Record<string, { id: string }> = {},
): World {
  const made = new Map(Object.entries(given).map(([kind, thing]) => [kind, Promise.resolve(thing)]));
  const world: World = {
    ...people,
    server,
    get(kind) {
      const make = MAKERS[kind];
      if (!make)
        throw new Error(
          `Add one line to MAKERS in server/src/testing/everything.ts:\n  '${kind}': async ({ admin, get }) => admin.api(/* the route that makes one */),`,
        );
      if (!made.has(kind)) made.set(kind, make(world));
      return made.get(kind)!;
    },
  };
  return world;
}

/** A workspace with one of everything. */
export async function makeEverything(server: TestHost) {
  const world = newWorld(server, { admin: await server.signIn('Ada'), member: await server.signIn('Bo') });
  for (const kind of KINDS) await world.get(kind);
  return world;
}
