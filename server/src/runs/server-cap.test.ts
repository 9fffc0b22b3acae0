import { workspaceApi } from '@aiteam/contract/workspaces';
import { expect, test } from 'vitest';
import { DAY, HOUR } from '../platform/clock';
import { readConfig } from '../platform/config';
import { at, say } from '../testing/factories';
import { useScriptedModel } from '../testing/model';
import { makeAgentTeam } from '../testing/runs';
import { useServer } from '../testing/server';
import { serverCapOf } from './server-cap';

const model = useScriptedModel();
const server = useServer(async () => ({ ...(await model.settings()), DAILY_CREDIT_CAP: '5' }));

test('only a public server has a cap by default', () => {
  expect(serverCapOf(readConfig({}))).toBeUndefined();
  expect(serverCapOf(readConfig({ PUBLIC_URL: 'https://team.example' }))).toBe(10_000);
});

test('the cap holds over all workspaces, deleted ones too, until a day has passed', async () => {
  const [one, other] = [await makeAgentTeam(server), await makeAgentTeam(server)];
  const requests = model.answerWith(() => ({ text: 'Done', tokens: 2000 }));
  await Promise.all(
    [one, other, one, other, one, other].map(({ admin, general }) => say(admin, general, '@Scout go')),
  );
  const runs = [...(await one.endedRuns(3)), ...(await other.endedRuns(3))];
  expect(runs.filter(({ failure }) => failure === 'server_cap')).toHaveLength(3);
  expect(requests).toHaveLength(3);

  for (const { admin, workspace } of [one, other])
    await admin.api(workspaceApi.delete, { ...at(workspace), query: { name: workspace.name } });
  const { admin, general, endedRuns } = await makeAgentTeam(server);
  await say(admin, general, '@Scout go');
  expect(await endedRuns()).toMatchObject([{ failure: 'server_cap', credits: 0 }]);
  server.clock.advance(DAY + HOUR);
  await say(admin, general, '@Scout go');
  expect((await endedRuns(2))[0]?.state).toBe('answered');
});
