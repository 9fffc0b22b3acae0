import { callApi } from '@aiteam/contract/calls';
import { describe, expect, it } from 'vitest';
import { callIn, joinCall } from '../testing/calls';
import { at, makeChannel, makeTeam } from '../testing/factories';
import { ADAPTERS, useCluster } from '../testing/processes';

describe.each(ADAPTERS)('two processes with %s', (_, settings) => {
  const [first, second] = useCluster(settings);

  it('make one call of two starts, pass its signals, and end it on both', async () => {
    const { admin, member, general } = await makeTeam(first);
    const [ada, bo] = await Promise.all([joinCall(admin, general), joinCall(second.as(member), general)]);
    expect(ada.call.id).toBe(bo.call.id);

    await Promise.all([ada.signal(bo), bo.signal(ada)]);
    await expect.poll(() => bo.socket.received('call.signal')).toMatchObject([{ from: ada.peerId }]);
    await expect.poll(() => ada.socket.received('call.signal')).toMatchObject([{ from: bo.peerId }]);

    await (ada.call.startedBy === admin.id ? admin : member).api(callApi.end, at(ada.call));
    for (const peer of [ada, bo]) await expect.poll(peer.sees).toEqual([]);
  });
});

describe('when a process is killed', () => {
  const [first, second] = useCluster();

  it('its people leave their calls, and a call that held only them ends', async () => {
    const { admin, member, workspace, general } = await makeTeam(first);
    const lonely = await makeChannel(admin, workspace);
    const bo = await joinCall(second.as(member), general);
    await joinCall(admin, general);
    await joinCall(admin, lonely);
    await expect.poll(bo.sees).toEqual([member.id, admin.id]);

    await first.stop('SIGKILL');
    const patiently = { timeout: 90_000, interval: 500 };
    await expect.poll(bo.sees, patiently).toEqual([member.id]);
    await expect.poll(() => callIn(second.as(admin), lonely), patiently).toBeNull();
  }, 240_000);
});
