// Each file in `testing/releases` is a backup of a small team that was made through that release's own API.
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { agentFileApi } from '@aiteam/contract/agent-files';
import { agentApi } from '@aiteam/contract/agents';
import { channelApi } from '@aiteam/contract/channels';
import { creditApi } from '@aiteam/contract/credits';
import { runApi } from '@aiteam/contract/runs';
import { searchApi } from '@aiteam/contract/search';
import { skillApi } from '@aiteam/contract/skills';
import { taskApi } from '@aiteam/contract/tasks';
import { workspaceApi } from '@aiteam/contract/workspaces';
import { expect, it, onTestFinished } from 'vitest';
import { readConfig } from './platform/config';
import { databaseOn } from './platform/database/connection';
import { latestVersion, migrateTo } from './platform/database/migrations';
import { connectDatabase } from './platform/database/open';
import { only } from './platform/lists';
import { createLogger } from './platform/log';
import { dumpDatabase } from './testing/database';
import { at } from './testing/factories';
import { runCommand } from './testing/processes';
import { TestServer } from './testing/server';
import { createStorage } from './testing/storage';

const RELEASES = join(import.meta.dirname, 'testing/releases');

async function expectMigrationsToKeepEveryValue(settings: Record<string, string | undefined>) {
  const config = readConfig(settings);
  const { pool, close } = await connectDatabase(config, createLogger(config));
  const stored = await dumpDatabase({ db: databaseOn(pool) });
  await migrateTo(pool, latestVersion());
  const migrated = await dumpDatabase({ db: databaseOn(pool) }).finally(close);
  for (const [table, rows] of stored)
    expect(migrated.get(table), table).toEqual(
      expect.arrayContaining(rows.map((row) => expect.objectContaining(row))),
    );
}

it.each(readdirSync(RELEASES))('opens the data of %s, whole', { timeout: 180_000 }, async (file) => {
  const { settings, remove } = await createStorage({ blank: true });
  onTestFinished(remove);
  expect(await runCommand(settings, 'restore', join(RELEASES, file))).toMatchObject({ exitCode: 0 });
  await expectMigrationsToKeepEveryValue(settings);

  const server = new TestServer();
  await server.start(settings);
  onTestFinished(() => server.stop());
  const { api } = await server.signIn('Ada');
  const workspace = at(only((await api(workspaceApi.list)).items));
  expect((await api(channelApi.list, workspace)).items.map(({ name }) => name)).toEqual(['general', 'plans']);
  expect(await api(creditApi.get, workspace)).toMatchObject({ balance: 999 });
  expect((await api(taskApi.list, workspace)).items).toMatchObject([
    { status: 'in_progress', dueAt: '2027-03-01' },
  ]);

  const { message } = (await api(searchApi.messages, { ...workspace, query: { q: '预算' } })).items.at(-1)!;
  expect(message).toMatchObject({
    pinned: true,
    replyCount: 1,
    reactions: [{ emoji: '👍' }],
    attachments: [{ fileName: 'отчёт.png' }],
  });
  expect((await fetch(server.url + only(message.attachments).url)).status).toBe(200);

  const agent = at(only((await api(agentApi.list, workspace)).items));
  const skills = (await api(skillApi.list, agent)).items;
  expect(skills.filter(({ enabled }) => !enabled).map(({ name }) => name)).toEqual(['compare-options']);
  for (const { url, sizeBytes } of (await api(agentFileApi.list, agent)).items)
    expect((await (await fetch(server.url + url)).arrayBuffer()).byteLength).toBe(sizeBytes);
  const run = only((await api(runApi.list, agent)).items);
  expect((await api(runApi.get, at(run))).steps).toHaveLength(4);
});
