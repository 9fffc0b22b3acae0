import { channelApi } from '@aiteam/contract/channels';
import { expect, it } from 'vitest';
import { isSeatOf } from '../channels/policy';
import { seats } from '../channels/tables';
import { transact } from '../platform/context';
import { at, expectRefusal, makeChannel, makeTeam, say } from '../testing/factories';
import { useServer } from '../testing/server';
import { lockChannels } from './locks';

const server = useServer();

const WAITING = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

it('refuses a sender who is removed while their message waits for the channel', async () => {
  const { admin, member, workspace } = await makeTeam(server);
  const secret = await makeChannel(admin, workspace, { isPrivate: true });
  await admin.api(channelApi.addMembers, { ...at(secret), body: { memberIds: [member.id] } });

  const { sending } = await transact(server.ctx, async (ctx) => {
    await lockChannels(ctx, [secret.id]);
    await ctx.db.delete(seats).where(isSeatOf(member.id, secret.id));
    const sending = say(member, secret, 'Still here?');
    await expect.poll(async () => (await ctx.pool.query(WAITING)).rowCount).toBe(1);
    return { sending };
  });
  await expectRefusal(sending, 'not_found');
});
