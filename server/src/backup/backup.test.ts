import { rmSync } from 'node:fs';
import { mkdir, readFile, readdir, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { attachmentApi } from '@aiteam/contract/attachments';
import { searchApi } from '@aiteam/contract/search';
import { workspaceApi } from '@aiteam/contract/workspaces';
import { beforeAll, expect, it } from 'vitest';
import { removeFolder, makeScratchFolder } from '../../../scripts/support/service';
import { readConfig } from '../platform/config';
import { connectDatabase } from '../platform/database/open';
import { createLogger } from '../platform/log';
import { dumpDatabase, type Dump } from '../testing/database';
import { makeEverything, makePicture, type World } from '../testing/everything';
import { at, say } from '../testing/factories';
import { runCommand } from '../testing/processes';
import { TestServer } from '../testing/server';
import { createStorage } from '../testing/storage';
import { Archive } from './archive';
import { backUp } from './backup';

const AWKWARD = 'Budget "final", (a\\b) {1,NULL}\r\n\t语言\u2028👩‍💻 \\N';
/** What a running server rewrites by itself. */
const TRANSIENT = ['socket_io_attachments', 'presence_facts', 'device_leases', 'runs', 'calls', 'call_peers'];

const sorted = (dump: Dump) =>
  new Map([...dump].map(([table, rows]) => [table, rows.map((row) => JSON.stringify(row)).sort()]));

let folder: string;
let backup: string;
let source: { DATA_DIR: string };
let world: World;
let before: Dump;

// The team starts on the embedded database, so on PostgreSQL these tests move it there.
beforeAll(async () => {
  folder = await makeScratchFolder('backups');
  backup = join(folder, 'team.zip');
  const storage = await createStorage({ embedded: true });
  source = storage.settings;
  const server = new TestServer();
  await server.start(source);
  world = await makeEverything(server);
  await say(world.admin, await world.get('channels'), AWKWARD, {
    attachmentIds: [(await world.get('attachments')).id],
  });
  before = await dumpDatabase(server.ctx, TRANSIENT);
  await server.stop();

  const { stdout, exitCode } = await runCommand(source, 'backup', backup);
  expect({ exitCode, stdout }).toMatchObject({
    exitCode: 0,
    stdout: expect.stringMatching(/^messages: \d+$[^]*^files: \d+$/m),
  });
  return () => Promise.all([storage.remove(), removeFolder(folder)]);
});

async function blankStorage(onFinished: (remove: () => Promise<void>) => void) {
  const { settings, remove } = await createStorage({ blank: true });
  onFinished(remove);
  return settings;
}

const refusal = (text: string) => ({ exitCode: 1, stderr: expect.stringContaining(text) });

it('never writes over a backup, or over a team', async () => {
  expect(await runCommand(source, 'backup', backup)).toMatchObject(refusal('exists already'));
  expect(await runCommand(source, 'restore', backup)).toMatchObject(refusal('already in use'));
});

it('names a missing folder, a missing file and a file that is no backup', async () => {
  const nowhere = { DATA_DIR: join(folder, 'mistyped') };
  expect(await runCommand(nowhere, 'backup', join(folder, 'other.zip'))).toMatchObject(
    refusal('no data folder'),
  );
  expect(await runCommand(nowhere, 'restore', join(folder, 'absent.zip'))).toMatchObject(
    refusal('no such file'),
  );
  await writeFile(join(folder, 'cut.zip'), (await readFile(backup)).subarray(0, -100));
  expect(await runCommand(nowhere, 'restore', join(folder, 'cut.zip'))).toMatchObject(
    refusal('not a whole backup'),
  );
  expect(await readdir(folder)).not.toContain('mistyped');
});

it('refuses a folder that the server never used, and leaves nothing in it', async () => {
  const DATA_DIR = join(folder, 'unrelated');
  await mkdir(DATA_DIR);
  expect(await runCommand({ DATA_DIR }, 'backup', join(folder, 'other.zip'))).toMatchObject(
    refusal('no data folder'),
  );
  expect(await runCommand({ DATA_DIR }, 'restore', DATA_DIR)).toMatchObject(refusal('not a whole backup'));
  expect(await readdir(DATA_DIR)).toEqual([]);
});

it('refuses a damaged backup, and then restores every row and file of a whole one', async ({
  onTestFinished,
}) => {
  const target = await blankStorage(onTestFinished);
  const damaged = await readFile(backup);
  damaged[damaged.lastIndexOf('IHDR')] = 0;
  await writeFile(join(folder, 'damaged.zip'), damaged);
  expect(await runCommand(target, 'restore', join(folder, 'damaged.zip'))).toMatchObject(
    refusal('is damaged at files/'),
  );
  expect(await runCommand(target, 'restore', backup)).toMatchObject({ exitCode: 0 });

  const server = new TestServer();
  await server.start(target);
  try {
    expect(sorted(await dumpDatabase(server.ctx, TRANSIENT))).toEqual(sorted(before));
    const admin = server.as(world.admin);
    const found = await admin.api(searchApi.messages, {
      ...at(await world.get('workspaces')),
      query: { q: 'budget' },
    });
    expect(found.items.map(({ message }) => message.text)).toEqual([AWKWARD]);
    const { url } = await admin.api(attachmentApi.get, at(await world.get('attachments')));
    expect(await (await fetch(server.url + url)).arrayBuffer()).toEqual(
      await (await makePicture()).arrayBuffer(),
    );
    await say(admin, await world.get('channels'), 'Carrying on');
    expect((await admin.api(workspaceApi.list)).items).toHaveLength(1);
  } finally {
    await server.stop();
  }
}, 180_000);

it('leaves out a file that is deleted while the backup runs', async () => {
  const config = readConfig(source);
  const { pool, close } = await connectDatabase(config, createLogger(config));
  const [whole, partial] = [await Archive.open(backup), join(folder, 'partial.zip')];
  const [deleted, ...kept] = whole.files;
  const deleteOne = () => rmSync(join(source.DATA_DIR, deleted!), { force: true });
  await backUp(pool, config, partial, (part) => part === 'files' && deleteOne()).finally(close);

  const archive = await Archive.open(partial);
  expect(archive.files).toEqual(kept);
  for (const opened of [whole, archive]) opened.close();
});

it.runIf(process.platform !== 'win32')('keeps the backup from other users of the machine', async () => {
  expect((await stat(backup)).mode & 0o077).toBe(0);
});
