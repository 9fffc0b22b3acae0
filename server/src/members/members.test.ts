import { agentApi } from '@aiteam/contract/agents';
import { channelApi } from '@aiteam/contract/channels';
import { memberApi, type Role } from '@aiteam/contract/members';
import { messageApi } from '@aiteam/contract/messages';
import { runApi } from '@aiteam/contract/runs';
import { taskApi } from '@aiteam/contract/tasks';
import { workspaceApi } from '@aiteam/contract/workspaces';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { agents } from '../agents/tables';
import { seats } from '../channels/tables';
import { newId } from '../platform/ids';
import {
  admit,
  at,
  expectRefusal,
  makeAgent,
  makeChannel,
  makeTask,
  makeTeam,
  say,
} from '../testing/factories';
import type { TestUser } from '../testing/host';
import { useServer } from '../testing/server';
import { leaveAllWorkspaces } from './departure';

const server = useServer();

async function managedTeam() {
  const team = await makeTeam(server);
  const entry = ({ id }: { id: string }) => ({ id: team.workspace.id, memberId: id });
  return {
    ...team,
    setRole: (by: TestUser, whom: { id: string }, role: Role) =>
      by.api(memberApi.setRole, { params: entry(whom), body: { role } }),
    remove: (by: TestUser, whom: { id: string }) => by.api(memberApi.remove, { params: entry(whom) }),
    leave: (who: TestUser) => who.api(memberApi.leave, at(team.workspace)),
  };
}
type Team = Awaited<ReturnType<typeof managedTeam>>;

describe('the last admin', () => {
  it('cannot leave, be removed or be demoted, and an agent cannot stand in', async () => {
    const { admin, workspace, setRole, remove, leave } = await managedTeam();
    await expectRefusal(setRole(admin, await makeAgent(admin, workspace), 'admin'), 'forbidden');
    await expectRefusal(leave(admin), 'last_admin');
    await expectRefusal(remove(admin, admin), 'last_admin');
    await expectRefusal(setRole(admin, admin, 'member'), 'last_admin');
  });

  const moves: Record<string, (team: Team, self: TestUser, other: TestUser) => Promise<unknown>> = {
    leave: (team, self) => team.leave(self),
    'step down': (team, self) => team.setRole(self, self, 'member'),
    'demote each other': (team, self, other) => team.setRole(self, other, 'member'),
    'remove each other': (team, self, other) => team.remove(self, other),
  };

  it.each(Object.entries(moves))('remains when two admins %s at the same moment', async (_, move) => {
    for (let round = 0; round < 5; round++) {
      const team = await managedTeam();
      const { admin, member, outsider, workspace } = team;
      await admit(admin, workspace, outsider);
      await team.setRole(admin, member, 'admin');

      const outcomes = await Promise.allSettled([move(team, admin, member), move(team, member, admin)]);
      expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
      const { items } = await outsider.api(memberApi.list, at(workspace));
      expect(items.filter(({ role }) => role === 'admin')).toHaveLength(1);
    }
  });
});

it('changes a role at once, and tells the workspace', async () => {
  const { admin, member, workspace, setRole } = await managedTeam();
  const socket = await member.connect();
  await setRole(admin, member, 'admin');
  await expect
    .poll(() => socket.received('member.updated'))
    .toMatchObject([{ memberId: member.id, role: 'admin' }]);
  await setRole(member, admin, 'member');
  await expectRefusal(
    admin.api(workspaceApi.update, { ...at(workspace), body: { name: 'Mine' } }),
    'admin_only',
  );
});

describe('removal', () => {
  it('cuts access at once, on an open socket too, and unassigns tasks', async () => {
    const { admin, member, workspace, general, remove } = await managedTeam();
    const task = await makeTask(admin, workspace, { assigneeId: member.id });
    const socket = await member.connect();
    await remove(admin, member);
    await socket.flush();
    expect(socket.received('stale')).toContain('/workspaces');

    socket.packets.length = 0;
    await say(admin, general, 'After');
    await makeTask(admin, workspace);
    const answer = await socket.emit('message.send', {
      channelId: general.id,
      clientId: newId(),
      text: 'Hi',
    });
    expect(answer).toMatchObject({ error: { code: 'not_found' } });
    expect(socket.packets).toEqual([]);
    await expectRefusal(member.api(messageApi.list, at(general)), 'not_found');
    expect(await admin.api(taskApi.get, at(task))).toMatchObject({ assigneeId: null });
  });

  it('misses nothing that the person takes at the same moment', async () => {
    for (let round = 0; round < 10; round++) {
      const { admin, member, workspace, remove } = await managedTeam();
      const channel = await makeChannel(admin, workspace);
      await Promise.allSettled([
        member.api(channelApi.join, at(channel)),
        makeAgent(member, workspace),
        makeTask(member, workspace, { assigneeId: member.id }),
        remove(admin, member),
      ]);
      expect(await server.ctx.db.$count(seats, eq(seats.memberId, member.id))).toBe(0);
      expect(await server.ctx.db.$count(agents, eq(agents.ownerId, member.id))).toBe(0);
      const { items } = await admin.api(taskApi.list, at(workspace));
      expect(items.filter(({ assigneeId }) => assigneeId)).toEqual([]);
    }
  });

  it('pauses their agent, takes its computer, and shows its new owner nothing private', async () => {
    const { admin, member, workspace, general, remove } = await managedTeam();
    const scout = await makeAgent(member, workspace);
    const secret = await makeChannel(member, workspace, { isPrivate: true });
    await member.api(agentApi.update, { ...at(scout), body: { canPostChannelIds: [general.id, secret.id] } });
    const dm = await member.api(channelApi.openDm, { ...at(workspace), body: { memberId: scout.id } });
    await say(member, dm, 'My salary');
    await server.ctx.db.update(agents).set({ canUseComputer: true }).where(eq(agents.id, scout.id));
    const [run] = (await member.api(runApi.list, at(scout))).items;

    await remove(admin, member);
    expect(await admin.api(agentApi.get, at(scout))).toMatchObject({
      ownerId: admin.id,
      paused: true,
      presence: 'offline',
      computerId: null,
      canUseComputer: false,
      canReadChannelIds: [general.id],
    });
    expect((await admin.api(runApi.list, at(scout))).items).toEqual([]);
    await expectRefusal(admin.api(runApi.get, at(run!)), 'not_found');
    for (const place of [dm, secret]) await expectRefusal(admin.api(messageApi.list, at(place)), 'not_found');
  });
});

it("passes a leaver's agent to the longest-standing admin", async () => {
  const { admin, member, outsider, workspace, setRole, leave } = await managedTeam();
  await admit(admin, workspace, outsider);
  for (const person of [outsider, member]) await setRole(admin, person, 'admin');
  const scout = await makeAgent(admin, workspace);
  await leave(admin);
  expect(await member.api(agentApi.get, at(scout))).toMatchObject({ ownerId: member.id, paused: true });
});

it('leaves every workspace or none, and takes along those with no other person', async () => {
  const { admin, member, setRole } = await managedTeam();
  const solo = await admin.api(workspaceApi.create, { body: { name: 'Solo' } });
  const scout = await makeAgent(admin, solo);
  const leaveAll = () => leaveAllWorkspaces(server.ctx, { type: 'person', id: admin.id });

  await expect(leaveAll()).rejects.toMatchObject({
    code: 'last_admin',
    details: { workspaceName: 'Design' },
  });
  expect((await admin.api(workspaceApi.list)).items).toHaveLength(2);
  await setRole(admin, member, 'admin');
  await leaveAll();
  expect((await admin.api(workspaceApi.list)).items).toEqual([]);
  expect(await server.ctx.db.$count(agents, eq(agents.id, scout.id))).toBe(0);
});
