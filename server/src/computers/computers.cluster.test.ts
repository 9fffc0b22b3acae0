import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { computerApi } from '@aiteam/contract/computers';
import { describe, expect, test } from 'vitest';
import {
  decideNext,
  ENDLESS,
  endlessStarted,
  expectOnline,
  giveComputer,
  linkComputer,
  toolResults,
} from '../testing/computers';
import { at, makeAgent, makeTeam, say } from '../testing/factories';
import { useScriptedModel } from '../testing/model';
import { ADAPTERS, useCluster } from '../testing/processes';

describe.each(ADAPTERS)('with %s', (_, adapter) => {
  const model = useScriptedModel();
  const [first, second] = useCluster(async () => ({ ...adapter, ...(await model.settings()) }));

  test('a run on one process uses a computer on another, which goes offline when that one crashes', async () => {
    const { admin, workspace, general } = await makeTeam(first);
    const { computer, folder } = await linkComputer(second, admin);
    await giveComputer(admin, await makeAgent(admin, workspace), computer);
    const requests = model.play(
      {
        calls: [
          ['computer_run', { command: 'echo hello > note.txt' }],
          ['computer_run', { command: ENDLESS }],
        ],
      },
      {},
    );
    await say(admin, general, '@Scout go');
    await decideNext(second.as(admin), workspace, 'approved');
    await decideNext(admin, workspace, 'approved');
    const { expectStopped } = await endlessStarted(folder);
    expect(await readFile(join(folder, 'note.txt'), 'utf8')).toBe('hello\n');

    await second.stop('SIGKILL');
    await expectStopped();
    await expectOnline(admin, false);
    await expect
      .poll(() => toolResults(requests))
      .toMatchObject([{ exitCode: 0 }, { error: { code: 'computer_unavailable' } }]);
    await second.start();
  }, 120_000);

  test('unlinking on one process cuts off the connector on another', async () => {
    const ada = await first.signIn();
    const { computer, connector } = await linkComputer(second, ada);
    await ada.api(computerApi.unlink, at(computer));
    await expect.poll(connector.output).toContain('not linked any more');
  });
});
