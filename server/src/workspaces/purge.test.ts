import { channelApi } from '@aiteam/contract/channels';
import { inviteApi } from '@aiteam/contract/invites';
import { messageApi } from '@aiteam/contract/messages';
import { workspaceApi } from '@aiteam/contract/workspaces';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { messages } from '../messages/tables';
import { MINUTE } from '../platform/clock';
import { at, expectRefusal, makeAgent, makeTeam, say } from '../testing/factories';
import { useServer } from '../testing/server';
import { PURGED_AT_ONCE } from './purge';
import { workspaces } from './tables';

const server = useServer();

it('closes a workspace with a long history at once, and purges it even after a restart', async () => {
  const [{ admin, member, outsider, workspace, general }, other] = [
    await makeTeam(server),
    await makeTeam(server),
  ];
  const kept = await say(other.admin, other.general, 'Stays');
  const { raw, emit } = await admin.connect();
  const drafts = Array.from({ length: PURGED_AT_ONCE * 2 }, (_, index) => ({
    channelId: general.id,
    clientId: `${index}`,
    text: 'Hi',
  }));
  await Promise.all(drafts.map((draft) => emit('message.send', draft)));
  const last = await say(admin, general, 'Last');
  raw.close();
  await makeAgent(admin, workspace);
  const invite = await admin.api(inviteApi.create, { ...at(workspace), body: { kind: 'link' } });
  const left = () => server.ctx.db.$count(messages, eq(messages.workspaceId, workspace.id));

  // Holds the purge back, by putting its next turn a minute away.
  server.clock.advance(-MINUTE);
  await admin.api(workspaceApi.delete, { ...at(workspace), query: { name: 'Design' } });
  expect(await left()).toBeGreaterThan(0);
  expect((await member.api(workspaceApi.list)).items).toEqual([]);
  expect((await member.api(channelApi.unread)).items).toEqual([]);
  await expectRefusal(admin.api(messageApi.get, at(last)), 'not_found');
  await expectRefusal(say(member, general, 'Anyone?'), 'not_found');
  await expect(outsider.api(inviteApi.accept, { params: invite })).rejects.toThrow();

  await server.restart();
  server.clock.advance(MINUTE);
  await expect.poll(() => server.ctx.db.$count(workspaces, eq(workspaces.id, workspace.id))).toBe(0);
  expect(await left()).toBe(0);
  expect(await other.admin.api(messageApi.get, at(kept))).toMatchObject({ text: 'Stays' });
});
