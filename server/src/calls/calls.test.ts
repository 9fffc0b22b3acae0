import { authApi } from '@aiteam/contract/auth';
import { callApi } from '@aiteam/contract/calls';
import { channelApi } from '@aiteam/contract/channels';
import { limits } from '@aiteam/contract/limits';
import { memberApi } from '@aiteam/contract/members';
import { messageApi } from '@aiteam/contract/messages';
import { workspaceApi } from '@aiteam/contract/workspaces';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { MINUTE } from '../platform/clock';
import { readConfig } from '../platform/config';
import { callIn, joinCall, OFFER } from '../testing/calls';
import { admit, at, expectRefusal, makeChannel, makeTeam } from '../testing/factories';
import { useServer } from '../testing/server';
import { callPeers } from './tables';

const server = useServer();
const refusal = (code: string) => ({ error: { code } });

/** The admin and the member, in a call that the admin started in a private channel. */
async function makeCall() {
  const team = await makeTeam(server);
  const channel = await makeChannel(team.admin, team.workspace, { isPrivate: true });
  await team.admin.api(channelApi.addMembers, { ...at(channel), body: { memberIds: [team.member.id] } });
  const ada = await joinCall(team.admin, channel);
  const bo = await joinCall(team.member, channel);
  return { ...team, channel, ada, bo };
}

describe('joining', () => {
  it('is only for members of a channel that is not archived', async () => {
    const { admin, member, outsider, workspace } = await makeTeam(server);
    const open = await makeChannel(admin, workspace);
    const secret = await makeChannel(admin, workspace, { isPrivate: true });
    for (const attempt of [joinCall, callIn]) {
      await expectRefusal(attempt(outsider, open), 'not_found');
      await expectRefusal(attempt(member, secret), 'not_found');
      await expectRefusal(attempt(member, open), 'forbidden');
    }
    await admin.api(channelApi.update, { ...at(open), body: { archived: true } });
    await expectRefusal(joinCall(admin, open), 'channel_archived');
    expect(await callIn(admin, open)).toBeNull();
  });

  it('gives two people who start at once one call, one notice and no ICE server', async () => {
    const { admin, member, general } = await makeTeam(server);
    const [ada, bo] = await Promise.all([joinCall(admin, general), joinCall(member, general)]);
    expect(ada.call.id).toBe(bo.call.id);
    expect(ada.iceServers).toEqual([]);
    expect((await callIn(admin, general))?.participants).toHaveLength(2);
    const { items } = await admin.api(messageApi.list, at(general));
    expect(items.filter(({ notice }) => notice?.code === 'call_started')).toHaveLength(1);
  });

  it('lets in eight of nine who come at once, and lets one of them change device', async () => {
    const { admin, workspace, general } = await makeTeam(server);
    const people = [admin];
    while (people.length < 9) people.push(await admit(admin, workspace, await server.signIn('Guest')));
    const results = await Promise.allSettled(people.map((person) => joinCall(person, general)));
    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { code: 'call_full', details: { limit: 8 } } },
    ]);
    const inside = people[results.findIndex(({ status }) => status === 'fulfilled')]!;
    expect((await joinCall(inside, general)).call.participants).toHaveLength(8);
  });

  it('moves a person to their newest device', async () => {
    const { admin, member, channel, ada, bo } = await makeCall();
    const phone = await joinCall(admin, channel);
    expect(await ada.signal(bo)).toMatchObject(refusal('not_found'));
    await ada.socket.emit('call.leave', { peerId: ada.peerId });
    expect((await callIn(member, channel))?.participants).toMatchObject([
      { peerId: bo.peerId },
      { peerId: phone.peerId },
    ]);
  });

  it('starts nothing when the call that was asked for has ended', async () => {
    const { admin, channel, ada, bo } = await makeCall();
    await admin.api(callApi.end, at(ada.call));
    const late = await bo.socket.emit('call.join', { channelId: channel.id, callId: ada.call.id });
    expect(late).toMatchObject(refusal('not_found'));
    expect(await callIn(admin, channel)).toBeNull();
  });
});

describe('in a call', () => {
  it('passes a signal to the one socket that it is for, and tells only the channel of the call', async () => {
    const { admin, member, workspace, channel, ada, bo } = await makeCall();
    const otherDevice = await member.connect();
    const colleague = await (await admit(admin, workspace, await server.signIn('Cy'))).connect();
    await ada.signal(bo);
    await bo.socket.emit('call.mute', { peerId: bo.peerId, muted: true });
    await Promise.all([otherDevice.flush(), colleague.flush()]);

    expect(bo.socket.received('call.signal')).toEqual([{ from: ada.peerId, to: bo.peerId, signal: OFFER }]);
    expect(otherDevice.received('call.signal')).toEqual([]);
    expect(otherDevice.received('call.state')).toMatchObject([
      { participants: [{ muted: false }, { memberId: member.id, muted: true }] },
    ]);
    expect(JSON.stringify(colleague.packets)).not.toContain(channel.id);
  });

  it("refuses to act for someone else's peer, or to signal into another call", async () => {
    const { admin, member, general, channel, ada, bo } = await makeCall();
    const elsewhere = await joinCall(member, general);
    const asAda = { from: ada.peerId, to: bo.peerId, signal: OFFER };
    expect(await bo.socket.emit('call.signal', asAda)).toMatchObject(refusal('not_found'));
    expect(await elsewhere.signal(ada)).toMatchObject(refusal('not_found'));
    expect(await bo.socket.emit('call.mute', { peerId: ada.peerId, muted: true })).toMatchObject(
      refusal('not_found'),
    );
    await bo.socket.emit('call.leave', { peerId: ada.peerId });
    expect(await callIn(admin, channel)).toEqual(bo.call);
  });

  it('refuses an oversized signal', async () => {
    const { ada, bo } = await makeCall();
    const signal = { type: 'offer', sdp: 'a'.repeat(limits.callSignal + 1) } as const;
    expect(await ada.socket.emit('call.signal', { from: ada.peerId, to: bo.peerId, signal })).toMatchObject(
      refusal('invalid_input'),
    );
  });
});

type Setting = Awaited<ReturnType<typeof makeCall>>;

describe('leaving', () => {
  it.each<[string, (setting: Setting) => unknown]>([
    ['leaves', ({ bo }) => bo.socket.emit('call.leave', { peerId: bo.peerId })],
    [
      'is removed from the channel',
      ({ admin, member, channel }) =>
        admin.api(channelApi.removeMember, { params: { id: channel.id, memberId: member.id } }),
    ],
    [
      'is removed from the workspace',
      ({ admin, member, workspace }) =>
        admin.api(memberApi.remove, { params: { id: workspace.id, memberId: member.id } }),
    ],
  ])('tells everyone, and stops their signals, when someone %s', async (_, happen) => {
    const setting = await makeCall();
    const { admin, ada, bo } = setting;
    await happen(setting);
    for (const peer of [ada, bo]) await expect.poll(peer.sees).toEqual([admin.id]);
    expect(await bo.signal(ada)).toMatchObject(refusal('not_found'));
    expect(await ada.signal(bo)).toMatchObject(refusal('not_found'));
  });

  it('goes on after the caller signs out, and ends when the last person drops', async () => {
    const { admin, member, channel, bo } = await makeCall();
    await admin.api(authApi.signOut);
    await expect.poll(bo.sees).toEqual([member.id]);
    bo.socket.raw.close();
    await expect.poll(() => callIn(member, channel)).toBeNull();
  });

  it('drops a peer that no process vouches for, and keeps one whose socket lives', async () => {
    const { admin, ada, bo } = await makeCall();
    await server.ctx.db.update(callPeers).set({ socketId: 'gone' }).where(eq(callPeers.id, bo.peerId));
    await expect.poll(() => (server.clock.advance(MINUTE), ada.sees())).toEqual([admin.id]);
  });
});

describe('ending', () => {
  it('is refused to anyone but the caller', async () => {
    const { member, outsider, ada } = await makeCall();
    await expectRefusal(outsider.api(callApi.end, at(ada.call)), 'not_found');
    await expectRefusal(member.api(callApi.end, at(ada.call)), 'forbidden');
  });

  it.each<[string, (setting: Setting) => unknown]>([
    ['the caller ends it', ({ admin, ada }) => admin.api(callApi.end, at(ada.call))],
    [
      'the channel is archived',
      ({ admin, channel }) => admin.api(channelApi.update, { ...at(channel), body: { archived: true } }),
    ],
    [
      'the workspace is deleted',
      ({ admin, workspace }) =>
        admin.api(workspaceApi.delete, { ...at(workspace), query: { name: 'Design' } }),
    ],
  ])('reaches everyone when %s', async (_, happen) => {
    const setting = await makeCall();
    await happen(setting);
    for (const peer of [setting.ada, setting.bo]) await expect.poll(peer.sees).toEqual([]);
  });

  it('comes with a restart', async () => {
    const { admin, channel } = await makeCall();
    await server.restart();
    expect(await callIn(admin, channel)).toBeNull();
  });
});

describe('ICE_SERVERS', () => {
  it.each([
    ['stun:localhost', 'must be a JSON list'],
    ['{"urls":"stun:localhost"}', 'must be a JSON list'],
    ['[{"urls":"stun://localhost"}]', 'must be like stun:host:3478'],
    ['[{"urls":["turn:localhost"]}]', 'needs a username and a credential'],
  ])('refuses %s', (ICE_SERVERS, fault) => {
    expect(() => readConfig({ ICE_SERVERS })).toThrow(fault);
  });

  it('is given to those who join', async () => {
    const relay = { urls: ['turn:localhost:3478?transport=tcp'], username: 'team', credential: 'secret' };
    await server.restart({ ICE_SERVERS: JSON.stringify([{ urls: 'stun:localhost' }, relay]) });
    const { ada } = await makeCall();
    expect(ada.iceServers).toEqual([{ urls: ['stun:localhost'] }, relay]);
  });
});
