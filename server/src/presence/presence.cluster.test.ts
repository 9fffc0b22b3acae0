import { agentApi } from '@aiteam/contract/agents';
import { authApi } from '@aiteam/contract/auth';
import { memberApi } from '@aiteam/contract/members';
import { presenceApi } from '@aiteam/contract/presence';
import pg from 'pg';
import { describe, expect, it } from 'vitest';
import { apiClient } from '../../../scripts/support/api-client';
import { at, makeAgent, makeTeam, say } from '../testing/factories';
import { useScriptedModel } from '../testing/model';
import { ADAPTERS, useCluster } from '../testing/processes';
import { openSocket, type TestSocket } from '../testing/socket';

const patiently = { timeout: 45_000 };
const toForeground = (socket: TestSocket) => socket.emit('presence.foreground', { foreground: true });

/** What a device was told of a member, in the order that the changes were made. */
const statesOf = (socket: TestSocket, { id }: { id: string }) =>
  socket
    .received('presence')
    .filter(({ memberId }) => memberId === id)
    .sort((a, b) => a.presenceVersion - b.presenceVersion)
    .map(({ presence }) => presence);

describe.each(ADAPTERS)('two processes with %s', (_, settings) => {
  const [first, second] = useCluster(settings);

  it('follows a person with a device on each, and tells each change once', async () => {
    const { admin, member } = await makeTeam(first);
    const watchers = [await admin.connect(), await second.as(admin).connect()];
    const { token } = await second.anonymous(authApi.signInLocally, { body: { displayName: member.name } });
    await Promise.all([
      member.connect().then(toForeground),
      openSocket(second.url, token).then(toForeground),
    ]);
    for (const watcher of watchers) await expect.poll(() => statesOf(watcher, member)).toEqual(['active']);

    await member.api(authApi.signOut);
    await expect.poll(() => statesOf(watchers[1]!, member)).toEqual(['active', 'active']);
    await apiClient(second.url, token)(authApi.signOut);
    for (const watcher of watchers)
      await expect.poll(() => statesOf(watcher, member)).toEqual(['active', 'active', 'away']);
  });

  it('ends on the true state when changes race on both', async () => {
    const { admin, member, workspace } = await makeTeam(first);
    const scout = await makeAgent(admin, workspace);
    const watchers = [await member.connect(), await second.as(member).connect()];
    for (let round = 0; round < 6; round++) {
      await Promise.all(
        [admin, second.as(admin)].map((owner, index) =>
          owner.api(agentApi.update, { ...at(scout), body: { paused: index === round % 2 } }),
        ),
      );
      const { presence } = await member.api(agentApi.get, at(scout));
      for (const watcher of watchers) await expect.poll(() => statesOf(watcher, scout).at(-1)).toBe(presence);
    }
  });
});

describe('when a process is killed', () => {
  const model = useScriptedModel();
  const [first, second] = useCluster(() => model.settings());

  it('its run stops showing as busy, and its people go away only if they do not come back', async () => {
    await second.stop();
    const { admin, member, workspace, general } = await makeTeam(first);
    const scout = await makeAgent(admin, workspace);
    for (const person of [admin, member]) await toForeground(await person.connect());
    model.play();
    await say(admin, general, '@Scout hello');
    await expect.poll(async () => (await admin.api(presenceApi.work, at(scout))).current).toHaveLength(1);
    await second.start();

    await first.stop('SIGKILL');
    const watcher = await second.as(admin).connect();
    await toForeground(watcher);
    const listed = async () =>
      (await second.as(admin).api(memberApi.list, at(workspace))).items.map(({ presence }) => presence);
    expect(await listed()).toEqual(['active', 'active', 'busy']);
    await expect.poll(() => statesOf(watcher, scout).at(-1), patiently).toBe('active');
    expect([...statesOf(watcher, admin), ...statesOf(watcher, member)]).toEqual([]);

    // These processes run on the real clock, so the lease is aged instead.
    const database = new pg.Client(second.settings.DATABASE_URL);
    await database.connect();
    await database.query(
      "update device_leases set seen_at = seen_at - interval '5 minutes' where user_id = $1",
      [member.id],
    );
    await database.end();
    await expect.poll(() => statesOf(watcher, member), patiently).toEqual(['away']);
    expect(await listed()).toEqual(['active', 'away', 'active']);
  }, 150_000);
});
