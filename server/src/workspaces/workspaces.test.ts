import { readdir } from 'node:fs/promises';
import { channelApi } from '@aiteam/contract/channels';
import { workspaceApi } from '@aiteam/contract/workspaces';
import { sql } from 'drizzle-orm';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { filesDir } from '../platform/storage';
import { makeEverything, makePicture } from '../testing/everything';
import { at, expectRefusal, makeAgent, makeTeam, say } from '../testing/factories';
import { useScriptedModel } from '../testing/model';
import { useServer } from '../testing/server';

const model = useScriptedModel();
const server = useServer(() => model.settings());

/** What belongs to people, and so outlives a workspace. */
const PERSONAL = ['users', 'identities', 'sessions', 'device_leases', 'presence_facts', 'computers'];

async function storedFiles() {
  const entries = await readdir(filesDir(server.ctx), { recursive: true, withFileTypes: true }).catch(
    () => [],
  );
  return entries
    .filter((entry) => entry.isFile())
    .map(({ name }) => name)
    .sort();
}

async function rowCounts() {
  const { db } = server.ctx;
  const tables = await db.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public'`,
  );
  const counts: Record<string, number> = {};
  for (const { name } of tables.rows.filter((table) => !PERSONAL.includes(table.name)))
    counts[name] = await db.$count(
      sql`${sql.identifier(name)}`,
      name === 'profiles' ? sql`type = 'agent'` : undefined,
    );
  return counts;
}

it('keeps one square icon, and nothing of what it refuses or replaces', async () => {
  const { admin, member, workspace } = await makeTeam(server);
  const before = await storedFiles();
  const setIcon = (file: File) => admin.api(workspaceApi.setIcon, { ...at(workspace), file });
  const picture = await makePicture();
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const content of ['', svg, picture.slice(0, 50)])
    await expectRefusal(setIcon(new File([content], 'icon.png')), 'not_a_picture');

  await setIcon(picture);
  await setIcon(picture);
  const { iconUrl } = await member.api(workspaceApi.get, at(workspace));
  const icon = await (await fetch(server.url + iconUrl!)).arrayBuffer();
  expect(await sharp(icon).metadata()).toMatchObject({ format: 'webp', width: 256, height: 256 });
  await expect.poll(storedFiles).toHaveLength(before.length + 1);

  expect(await admin.api(workspaceApi.removeIcon, at(workspace))).toMatchObject({ iconUrl: null });
  await expect.poll(storedFiles).toEqual(before);
});

it("deletes every row and file of a workspace, on its name, and none of another's", async () => {
  model.answerWith(() => ({}));
  await makeEverything(server);
  const [rows, files] = [await rowCounts(), await storedFiles()];
  const { admin, get } = await makeEverything(server);
  const workspace = await get('workspaces');
  await admin.api(workspaceApi.setIcon, { ...at(workspace), file: await makePicture() });

  await expectRefusal(
    admin.api(workspaceApi.delete, { ...at(workspace), query: { name: 'Desig' } }),
    'invalid_input',
  );
  await admin.api(workspaceApi.delete, { ...at(workspace), query: { name: 'Design' } });
  expect(await rowCounts()).toEqual(rows);
  await expect.poll(storedFiles).toEqual(files);
});

it('stops a run in mid-call, and takes sockets out of its rooms', async () => {
  const { admin, member, workspace, general } = await makeTeam(server);
  await makeAgent(admin, workspace);
  const socket = await member.connect();
  const requests = model.play();
  await say(admin, general, '@Scout think hard');
  await expect.poll(() => requests).toHaveLength(1);
  await expect.poll(() => model.openCalls).toBe(1);

  await admin.api(workspaceApi.delete, { ...at(workspace), query: { name: 'Design' } });
  await expect.poll(() => model.openCalls).toBe(0);
  await expect.poll(() => socket.received('stale')).toContain('/workspaces');
  await expectRefusal(member.api(channelApi.get, at(general)), 'not_found');
  const joined = [...server.ctx.io.sockets.sockets.get(socket.raw.id!)!.rooms];
  expect(joined.filter((room) => /^(workspace|channel):/.test(room))).toEqual([]);
});
