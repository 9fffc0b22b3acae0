import { randomUUID } from 'node:crypto';
import { agentApi } from '@aiteam/contract/agents';
import { authApi } from '@aiteam/contract/auth';
import { memberApi } from '@aiteam/contract/members';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { apiClient } from '../../../scripts/support/api-client';
import { MINUTE, timestamp } from '../platform/clock';
import { agentActivityChanged } from '../runs/hooks';
import { runs } from '../runs/tables';
import { at, makeAgent, makeTeam } from '../testing/factories';
import { useServer } from '../testing/server';
import { openSocket, type TestSocket } from '../testing/socket';

const server = useServer();
const patiently = { timeout: 20_000 };

// The test clock also runs by itself, so steps stay well clear of the five-minute line.
const STEP_MINUTES = 3;

interface Device {
  token?: string;
  socket?: TestSocket;
  inForeground?: boolean;
  seenAt?: number;
}

/** A person with two devices and an agent, beside what the rules say of them. */
async function makeWorld() {
  const { admin, member, workspace } = await makeTeam(server);
  const agent = await makeAgent(admin, workspace);
  const devices: Device[] = [{}, {}];
  const model = { minute: 0, paused: false, working: false };

  const fetchDirectory = async () => (await admin.api(memberApi.list, at(workspace))).items;
  let watcher = await admin.connect();
  let snapshot = await fetchDirectory();

  function leave(device: Device) {
    if (device.inForeground) device.seenAt = model.minute;
    device.inForeground = false;
  }

  async function report(device: Device, foreground: boolean) {
    const body = { displayName: member.name };
    device.token ??= (await server.anonymous(authApi.signInLocally, { body })).token;
    device.socket ??= await openSocket(server.url, device.token);
    await device.socket.emit('presence.foreground', { foreground });
    leave(device);
    device.inForeground = foreground;
  }

  async function drop(device: Device) {
    const id = device.socket?.raw.id ?? '';
    device.socket?.raw.close();
    device.socket = undefined;
    leave(device);
    await expect.poll(() => server.ctx.io.sockets.sockets.has(id), patiently).toBe(false);
    // Reports are stored in order, so this answer comes after the drop is stored.
    await watcher.emit('presence.foreground', { foreground: true });
  }

  /** Stands for a run in another process, which stops renewing its lease if that process dies. */
  async function setWorking(working: boolean) {
    const { ctx, clock } = server;
    const ids = { agentId: agent.id, workspaceId: workspace.id };
    await ctx.db.delete(runs).where(eq(runs.agentId, agent.id));
    if (working) {
      await ctx.db.insert(runs).values({
        ...ids,
        id: randomUUID(),
        trigger: 'mention',
        triggerId: randomUUID(),
        triggeredBy: admin.id,
        chainId: randomUUID(),
        personId: admin.id,
        state: 'working',
        withoutModel: true,
        leaseUntil: timestamp(clock, 2 * MINUTE),
        createdAt: timestamp(clock),
      });
    }
    await agentActivityChanged.run(ctx, ids);
    model.working = working;
  }

  const actions = {
    foreground: (device: Device) => report(device, true),
    background: (device: Device) => report(device, false),
    drop,
    async signOut(device: Device) {
      if (device.token) await apiClient(server.url, device.token)(authApi.signOut);
      devices[devices.indexOf(device)] = {};
    },
    wait() {
      server.clock.advance(STEP_MINUTES * MINUTE);
      model.minute += STEP_MINUTES;
      model.working = false;
    },
    toggleRun: () => setWorking(!model.working && !model.paused),
    async togglePause() {
      model.paused = !model.paused;
      await admin.api(agentApi.update, { ...at(agent), body: { paused: model.paused } });
      await setWorking(false);
    },
    async restart() {
      await server.restart();
      for (const device of devices) {
        leave(device);
        device.socket = undefined;
      }
      watcher = await admin.connect();
      snapshot = await fetchDirectory();
    },
  };

  function expected() {
    const here = devices.some(
      ({ inForeground, seenAt = -Infinity }) => inForeground || model.minute - seenAt < 5,
    );
    const unpaused = model.working ? 'busy' : 'active';
    return [here ? 'active' : 'away', model.paused ? 'offline' : unpaused];
  }

  const statesIn = (entries: { memberId: string; presence: string }[]) =>
    [member, agent].map(({ id }) => entries.findLast(({ memberId }) => memberId === id)?.presence);

  return {
    act: (action: keyof typeof actions, device: number) => actions[action](devices[device]!),
    expected,
    listed: async () => statesIn(await fetchDirectory()),
    shown: () => statesIn([...snapshot, ...watcher.received('presence')]),
  };
}

const step = fc.tuple(
  fc.oneof(
    { weight: 6, arbitrary: fc.constant('wait') },
    { weight: 4, arbitrary: fc.constant('foreground') },
    { weight: 12, arbitrary: fc.constantFrom('background', 'drop', 'signOut', 'toggleRun', 'togglePause') },
    { weight: 1, arbitrary: fc.constant('restart') },
  ),
  fc.nat(1),
);

it('agrees with the rules after every step, in the directory and on a watching device', async () => {
  const world = await makeWorld();
  const statesMet = new Set<string>();
  for (const [index, [action, device]] of fc.sample(step, { seed: 7, numRuns: 70 }).entries()) {
    await world.act(action, device);
    const [expected, message] = [world.expected(), `step ${index}: ${action}`];
    await expect.poll(world.shown, { ...patiently, message }).toEqual(expected);
    await expect.poll(world.listed, { ...patiently, message }).toEqual(expected);
    for (const state of expected) statesMet.add(state);
  }
  expect([...statesMet].sort()).toEqual(['active', 'away', 'busy', 'offline']);
}, 240_000);
