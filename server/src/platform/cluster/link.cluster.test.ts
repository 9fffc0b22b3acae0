import { authApi } from '@aiteam/contract/auth';
import { channelApi } from '@aiteam/contract/channels';
import { healthApi } from '@aiteam/contract/health';
import pg from 'pg';
import { describe, expect, it } from 'vitest';
import { runCrashTrial } from '../../../../scripts/support/crash-trial';
import { startRedis } from '../../../../scripts/support/redis';
import { at, expectRefusal, makeChannel, makeTeam, say } from '../../testing/factories';
import { ADAPTERS, useCluster } from '../../testing/processes';
import type { TestSocket } from '../../testing/socket';

const heard = (socket: TestSocket) => socket.received('message.new').map(({ text }) => text);

describe.each(ADAPTERS)('two processes with %s', (_, settings) => {
  const [first, second] = useCluster(settings);

  it('stops sending a private channel to someone removed on the other process', async () => {
    const { admin, member, workspace, general } = await makeTeam(first);
    const socket = await second.as(member).connect();
    const channel = await makeChannel(admin, workspace, { isPrivate: true });
    await admin.api(channelApi.addMembers, { ...at(channel), body: { memberIds: [member.id] } });
    await say(admin, channel, 'Before');
    await admin.api(channelApi.removeMember, { params: { id: channel.id, memberId: member.id } });
    await say(admin, channel, 'Secret');
    await say(admin, general, 'After');

    await expect.poll(() => heard(socket)).toContain('After');
    expect(heard(socket)).toContain('Before');
    expect(heard(socket)).not.toContain('Secret');
  });

  it('closes a socket whose session ended on the other process', async () => {
    const { member } = await makeTeam(first);
    const socket = await second.as(member).connect();
    await member.api(authApi.signOut);
    await expect.poll(() => socket.raw.connected).toBe(false);
  });

  it('numbers messages from both processes once each, and delivers all, long ones too', async () => {
    const { admin, member, general } = await makeTeam(first);
    const sockets = [await admin.connect(), await second.as(member).connect()];
    const sent = await Promise.all(
      Array.from({ length: 60 }, (_, n) =>
        say(n % 2 ? admin : second.as(member), general, `${n}`.padEnd(n % 10 ? 1 : 15_000, '語')),
      ),
    );

    expect(new Set(sent.map(({ seq }) => seq)).size).toBe(60);
    for (const socket of sockets)
      await expect.poll(() => heard(socket).sort()).toEqual(sent.map(({ text }) => text).sort());
    expect((await member.api(channelApi.get, at(general))).lastSeq).toBe(
      Math.max(...sent.map(({ seq }) => seq)),
    );
  });

  it('loses and repeats no message when each is killed under load', { timeout: 180_000 }, async () => {
    const { admin, member, general } = await makeTeam(first);
    const outcome = await runCrashTrial({
      apis: [admin.api, second.as(admin).api],
      channelId: general.id,
      crashes: 2,
      async crash(round) {
        const victim = round === 0 ? first : second;
        await victim.stop('SIGKILL');
        await victim.start();
      },
    });
    expect(outcome).toMatchObject({ lost: 0, duplicated: 0 });

    const socket = await second.as(member).connect();
    await say(admin, general, 'Together again');
    await expect.poll(() => heard(socket)).toContain('Together again');
  });
});

describe('when the database drops every connection', () => {
  const [first, second] = useCluster();

  it('closes the sockets, which then hear the other process again', async () => {
    const { admin, member, general } = await makeTeam(first);
    for (const text of ['Once', 'Twice']) {
      const stale = await second.as(member).connect();
      const client = new pg.Client(first.settings.DATABASE_URL);
      await client.connect();
      await client.query(
        'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()',
      );
      await client.end();
      await expect.poll(() => stale.raw.connected).toBe(false);

      for (const server of [first, second])
        await expect.poll(() => server.anonymous(healthApi.ready)).toBeTruthy();
      const fresh = await second.as(member).connect();
      await say(admin, general, text);
      await expect.poll(() => heard(fresh)).toEqual([text]);
    }
  });
});

describe('when Redis stops', () => {
  const redis = startRedis();
  const [first] = useCluster(async () => ({ REDIS_URL: (await redis).url }));

  it('serves no socket and is not ready, but still stores messages', async () => {
    const { admin, general } = await makeTeam(first);
    const socket = await admin.connect();
    await (await redis).stop();

    await expect.poll(() => socket.raw.connected).toBe(false);
    await expect(admin.connect()).rejects.toThrow('unavailable');
    await expectRefusal(first.anonymous(healthApi.ready), 'unavailable');
    expect(await say(admin, general, 'Kept')).toMatchObject({ text: 'Kept' });
  });
});
