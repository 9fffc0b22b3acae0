import { runApi } from '@aiteam/contract/runs';
import { describe, expect, test } from 'vitest';
import { gate } from '../../../scripts/support/scripted-model';
import { at, say } from '../testing/factories';
import { useScriptedModel } from '../testing/model';
import { ADAPTERS, useCluster } from '../testing/processes';
import { eventually, makeAgentTeam } from '../testing/runs';

describe.each(ADAPTERS)('two processes on %s', (_, adapter) => {
  const model = useScriptedModel();
  const [first, second] = useCluster(async () => ({ ...adapter, ...(await model.settings()) }));

  test('each mention is answered once', async () => {
    const { admin, general, endedRuns, agentMessages } = await makeAgentTeam(first);
    model.answerWith(() => ({ text: 'Done' }));
    await Promise.all(
      Array.from({ length: 10 }, (_, n) => say(n % 2 ? admin : second.as(admin), general, '@Scout go')),
    );
    await endedRuns(10);
    expect(await agentMessages()).toHaveLength(10);
  });

  test('a reply streams to both, and a Stop on the other one ends it', async () => {
    const { admin, member, general, agentMessages, balance } = await makeAgentTeam(first);
    const sockets = [await admin.connect(), await second.as(member).connect()];
    const shown = () => sockets.map((socket) => socket.received('run.draft').at(-1)?.text);
    model.play({ text: ['Half', gate().opened] });
    await say(admin, general, '@Scout hello');
    await eventually(() => expect(shown()).toEqual(['Half', 'Half']));

    await second.as(member).api(runApi.stop, { params: { id: sockets[0]!.received('run.draft')[0]!.runId } });
    await eventually(async () => expect(await balance()).toBeLessThan(1000));
    await eventually(() => expect(shown()).toEqual([null, null]));
    expect((await admin.api(runApi.channelReceipts, at(general))).items).toMatchObject([
      { state: 'stopped' },
    ]);
    expect(await agentMessages()).toEqual([]);
  });
});
