import { authApi } from '@aiteam/contract/auth';
import { memberApi } from '@aiteam/contract/members';
import { presenceApi } from '@aiteam/contract/presence';
import { describe, expect, it } from 'vitest';
import { apiClient } from '../../../scripts/support/api-client';
import { DAY, HOUR, MINUTE, timestamp } from '../platform/clock';
import { at, expectRefusal, makeTeam } from '../testing/factories';
import { useServer } from '../testing/server';
import { openSocket, type TestSocket } from '../testing/socket';

const server = useServer();
const patiently = { timeout: 15_000 };
const report = (socket: TestSocket, foreground: boolean) =>
  socket.emit('presence.foreground', { foreground });

/** An admin who watches a member, whose one device is in the foreground. */
async function watchMember() {
  const team = await makeTeam(server);
  const watcher = await team.admin.connect();
  const device = await team.member.connect();
  await report(device, true);
  const changes = (id = team.member.id) =>
    watcher.received('presence').filter(({ memberId }) => memberId === id);
  return {
    ...team,
    watcher,
    device,
    changes,
    expectHeard: (states: string[], id?: string) =>
      expect.poll(() => changes(id).map(({ presence }) => presence), patiently).toEqual(states),
    listed: async (id = team.member.id) =>
      (await team.admin.api(memberApi.list, at(team.workspace))).items.find(
        ({ memberId }) => memberId === id,
      )!,
  };
}

describe('refusals', () => {
  it('tells nobody outside the workspace', async () => {
    const { outsider, member, expectHeard } = await watchMember();
    const stranger = await outsider.connect();
    await member.api(presenceApi.choose, { body: { appearAway: true } });
    await expectHeard(['active', 'away']);
    await stranger.flush();
    expect(stranger.received('presence')).toEqual([]);
  });

  it.each([
    { emoji: 'hi', text: 'Lunch' },
    { emoji: '🥪', text: ' ' },
    { emoji: '🥪', text: 'x'.repeat(101) },
  ])('refuses the status %j', async (status) => {
    const user = await server.signIn();
    const body = { status: { ...status, expiresAt: null } };
    await expectRefusal(user.api(presenceApi.choose, { body }), 'invalid_input');
  });
});

describe('a person', () => {
  it('is not made active by a device in the background', async () => {
    const { admin, watcher, listed } = await watchMember();
    await report(watcher, false);
    expect(await listed(admin.id)).toMatchObject({ presence: 'away', lastActiveAt: null });
  });

  it('is away five minutes after leaving, and shows when that was', async () => {
    const { device, listed, expectHeard } = await watchMember();
    const leaving = timestamp(server.clock);
    await report(device, false);
    const left = timestamp(server.clock);
    server.clock.advance(4.5 * MINUTE);
    expect(await listed()).toMatchObject({ presence: 'active', lastActiveAt: null });

    server.clock.advance(0.5 * MINUTE);
    await expectHeard(['active', 'away']);
    const { lastActiveAt } = await listed();
    expect([left, lastActiveAt, leaving].sort()).toEqual([leaving, lastActiveAt, left]);
  });

  it('does not flicker by switching apps, reloading or staying for days', async () => {
    const { member, device, watcher, listed, changes, expectHeard } = await watchMember();
    await report(device, false);
    await report(device, true);
    device.raw.close();
    await report(await member.connect(), true);
    await watcher.flush();
    await expectHeard(['active']);

    server.clock.advance(3 * DAY);
    await expect.poll(listed, patiently).toMatchObject({ presence: 'active' });
    await watcher.flush();
    expect(changes()).not.toContainEqual(expect.objectContaining({ presence: 'away' }));
  });

  it('stays active through a restart, and goes away if they never return', async () => {
    const { admin, member, listed } = await watchMember();
    await server.restart();
    const watcher = await admin.connect();
    expect(await listed()).toMatchObject({ presence: 'active' });
    server.clock.advance(5 * MINUTE);
    await expect
      .poll(() => watcher.received('presence'), patiently)
      .toMatchObject([{ memberId: member.id, presence: 'away' }]);
  });

  it('is away at once on signing out of the last device, and not before', async () => {
    const { member, listed, changes } = await watchMember();
    const { token } = await server.anonymous(authApi.signInLocally, { body: { displayName: member.name } });
    await report(await openSocket(server.url, token), true);

    await member.api(authApi.signOut);
    expect(await listed()).toMatchObject({ presence: 'active' });
    await apiClient(server.url, token)(authApi.signOut);
    expect(await listed()).toMatchObject({ presence: 'away', lastActiveAt: expect.any(String) });
    await expect.poll(() => changes().at(-1)?.presence, patiently).toBe('away');
  });

  it('can appear away without their last active time giving them away', async () => {
    const { member, device, listed, expectHeard } = await watchMember();
    await member.api(presenceApi.choose, { body: { appearAway: true } });
    await expectHeard(['active', 'away']);
    const { lastActiveAt } = await listed();
    server.clock.advance(HOUR);
    await report(device, true);
    expect(await listed()).toMatchObject({ presence: 'away', lastActiveAt });

    await member.api(presenceApi.choose, { body: { appearAway: false } });
    await expectHeard(['active', 'away', 'active']);
  });

  it('shows a status until it expires', async () => {
    const { member, changes } = await watchMember();
    const status = { emoji: '🥪', text: 'Lunch', expiresAt: timestamp(server.clock, HOUR) };
    await member.api(presenceApi.choose, { body: { status } });
    await expect.poll(() => changes().at(-1)?.status, patiently).toEqual(status);

    server.clock.advance(HOUR);
    expect(await member.api(presenceApi.mine)).toEqual({ appearAway: false, status: null });
    await expect.poll(() => changes().at(-1)?.status, patiently).toBeNull();
  });
});
