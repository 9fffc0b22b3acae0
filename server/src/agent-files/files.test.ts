import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { agentFileApi as api } from '@aiteam/contract/agent-files';
import { agentApi } from '@aiteam/contract/agents';
import { limits } from '@aiteam/contract/limits';
import { workspaceApi } from '@aiteam/contract/workspaces';
import { eq, sql } from 'drizzle-orm';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { filePath, filesDir } from '../platform/storage';
import { fileNames, fileOf, giveFile, textOf } from '../testing/agent-files';
import { docx, pdf, pdfLine } from '../testing/documents';
import { at, expectRefusal } from '../testing/factories';
import { eventually, makeAgentTeam } from '../testing/runs';
import { useServer } from '../testing/server';
import { agentFiles } from './tables';

const server = useServer();

const isStored = ({ url }: { url: string }) =>
  existsSync(filePath(server.ctx, /files\/([\w-]+)/.exec(url)![1]!));
const download = ({ url }: { url: string }) => fetch(server.url + url);

test("only an agent's owner and admins see or change its files", async () => {
  const { admin, member, outsider, scout } = await makeAgentTeam(server);
  const file = await giveFile(admin, scout, 'salaries.md', 'Bo earns plenty');

  await expectRefusal(server.anonymous(api.list, at(scout)), 'unauthenticated');
  await expectRefusal(outsider.api(api.list, at(scout)), 'not_found');
  await expectRefusal(giveFile(member, scout, 'mine.md', 'x'), 'forbidden');
  await expectRefusal(member.api(api.remember, { ...at(scout), body: { text: 'x' } }), 'forbidden');
  expect(await member.api(api.list, at(scout))).toMatchObject({ items: [], total: 0 });
  expect((await member.api(api.search, { ...at(scout), query: { q: 'earns' } })).items).toEqual([]);
  for (const user of [member, outsider]) {
    for (const route of [api.get, api.page, api.source, api.versions, api.delete])
      await expectRefusal(user.api(route, at(file)), 'not_found');
    await expectRefusal(user.api(api.replace, { ...at(file), file: fileOf('x.md', 'x') }), 'not_found');
  }
});

test('a file is listed with its size and author, and downloads unchanged, never as a page', async () => {
  const { admin, scout } = await makeAgentTeam(server);
  const bytes = iconv.encode('<p>한글 문서</p>', 'utf16le', { addBOM: true });
  const file = await giveFile(admin, scout, '한글파일.html', bytes);

  expect((await admin.api(api.list, at(scout))).items).toMatchObject([
    {
      agentId: scout.id,
      fileName: '한글파일.html',
      sizeBytes: bytes.length,
      authorName: admin.name,
      version: 1,
    },
  ]);
  expect(await textOf(admin, file)).toBe('한글 문서');
  const response = await download(file);
  expect(Buffer.from(await response.arrayBuffer())).toEqual(bytes);
  expect(response.headers.get('content-disposition')).toMatch(/^attachment/);
});

test('a file with no readable text is kept, says so, and is found by name', async () => {
  const { admin, scout } = await makeAgentTeam(server);
  const file = await giveFile(
    admin,
    scout,
    'firmware.bin',
    Uint8Array.from({ length: 999 }, (_, index) => index ** 2 % 251),
  );
  expect(file).toMatchObject({ textState: 'none', pageCount: 0, can: { manage: true, editText: false } });
  await expectRefusal(
    admin.api(api.edit, { ...at(file), body: { text: 'x', baseVersion: 1 } }),
    'not_editable',
  );
  expect((await admin.api(api.search, { ...at(scout), query: { q: 'firm' } })).items).toHaveLength(1);
});

test('renaming refuses a taken name or a path', async () => {
  const { admin, scout } = await makeAgentTeam(server);
  await giveFile(admin, scout, 'a.md', 'a');
  const file = await giveFile(admin, scout, 'b.md', 'b');
  const rename = (fileName: string) => admin.api(api.rename, { ...at(file), body: { fileName } });

  await expectRefusal(rename('A.md'), 'file_name_taken');
  await expectRefusal(rename('../c.md'), 'invalid_input');
  await expectRefusal(
    admin.api(api.create, { ...at(scout), body: { fileName: 'B.MD', text: '' } }),
    'file_name_taken',
  );
  await rename('отчёт.md');
  expect(await fileNames(admin, scout)).toEqual(['отчёт.md', 'a.md']);
});

test('replacing and uploading the same name add versions, and any can be restored', async () => {
  const { admin, scout } = await makeAgentTeam(server);
  const file = await giveFile(admin, scout, 'Policy.docx', await docx('Refunds take 30 days'));
  await giveFile(admin, scout, 'Policy.docx', await docx('Refunds take 20 days'));
  const replaced = await admin.api(api.replace, {
    ...at(file),
    file: fileOf('new.pdf', pdf([pdfLine('No returns')])),
  });
  const search = async (q: string) => (await admin.api(api.search, { ...at(scout), query: { q } })).items;

  expect(replaced).toMatchObject({ id: file.id, fileName: 'Policy.pdf', version: 3 });
  expect(await search('refunds')).toEqual([]);
  expect((await admin.api(api.page, { ...at(file), query: { version: 2 } })).text).toBe(
    'Refunds take 20 days',
  );

  await expectRefusal(admin.api(api.restore, { ...at(file), body: { version: 9 } }), 'not_found');
  await admin.api(api.restore, { ...at(file), body: { version: 1 } });
  expect(await search('refunds')).toMatchObject([
    { file: { fileName: 'Policy.docx' }, snippet: 'Refunds take 30 days' },
  ]);
  const { items } = await admin.api(api.versions, at(file));
  expect(items.map(({ version, restoredFrom }) => [version, restoredFrom])).toEqual([
    [4, 1],
    [3, null],
    [2, null],
    [1, null],
  ]);
});

test('search finds every script, marks the original letters, and names the page', async () => {
  const { admin, scout } = await makeAgentTeam(server);
  await giveFile(
    admin,
    scout,
    'long.txt',
    `${'Nothing to see here. '.repeat(700)}\nMeet at the Café Noir. Bring notes.`,
  );
  await giveFile(admin, scout, 'zh.txt', iconv.encode('明天讨论预算问题，我们的计划是这样的', 'gbk'));
  await giveFile(admin, scout, 'ru.txt', 'Годовой ОТЧЁТ');
  await giveFile(admin, scout, 'ko.txt', '예산을 논의합니다');
  async function marked(q: string) {
    const { items } = await admin.api(api.search, { ...at(scout), query: { q } });
    return items.map(({ file, page, snippet, highlights }) => [
      file.fileName,
      page,
      ...highlights.map(({ start, end }) => snippet.slice(start, end)),
    ]);
  }

  expect(await marked('cafe noir')).toEqual([['long.txt', 3, 'Café', 'Noir']]);
  expect(await marked('预算')).toEqual([['zh.txt', 1, '预算']]);
  expect(await marked('отчет')).toEqual([['ru.txt', 1, 'ОТЧЁТ']]);
  expect(await marked('예산')).toEqual([['ko.txt', 1, '예산']]);
  expect(await marked("'&|!")).toEqual([]);
});

test('long files that hold a word on every page hide no other file', async () => {
  const { admin, scout } = await makeAgentTeam(server);
  await giveFile(admin, scout, 'invoice.md', 'Named');
  for (const name of ['one.log', 'two.log'])
    await giveFile(admin, scout, name, 'invoice paid\n'.repeat(62_000));
  await giveFile(admin, scout, 'other.md', 'Nothing');
  await giveFile(admin, scout, 'short.md', 'One invoice');
  const { items } = await admin.api(api.search, { ...at(scout), query: { q: 'invoice' } });
  expect(items.map(({ file }) => file.fileName)).toEqual(['invoice.md', 'short.md', 'two.log', 'one.log']);
});

test('the bytes go with their last version, their file or their agent', async () => {
  const { admin, scout } = await makeAgentTeam(server);
  const first = await giveFile(admin, scout, 'a.md', 'first');
  const second = await giveFile(admin, scout, 'a.md', 'second');
  const other = await giveFile(admin, scout, 'b.md', 'other');
  for (let count = 1; count < limits.fileVersions; count++)
    await admin.api(api.restore, { ...at(first), body: { version: 2 } });
  await eventually(() => expect([first, second].map(isStored)).toEqual([false, true]));

  await admin.api(api.delete, at(first));
  await eventually(() => expect([second, other].map(isStored)).toEqual([false, true]));
  await admin.api(agentApi.delete, at(scout));
  await eventually(() => expect(isStored(other)).toBe(false));
});

test('a duplicate has its own shared files and no memory, and the bytes go with the workspace', async () => {
  const { admin, workspace, scout } = await makeAgentTeam(server);
  const original = await giveFile(admin, scout, 'a.md', 'Kept');
  const memory = await admin.api(api.remember, { ...at(scout), body: { text: 'A fact' } });
  const twin = await admin.api(agentApi.duplicate, { ...at(scout), body: { name: 'Twin' } });
  await admin.api(agentApi.delete, at(scout));
  await eventually(() => expect(isStored(memory)).toBe(false));

  const [copy] = (await admin.api(api.search, { ...at(twin), query: { q: 'kept' } })).items;
  expect(await (await download(copy!.file)).text()).toBe('Kept');
  expect((await admin.api(api.memories, at(twin))).items).toEqual([]);
  await admin.api(workspaceApi.delete, { ...at(workspace), query: { name: workspace.name } });
  await eventually(() => expect(isStored(original)).toBe(false));
});

test('a full shelf refuses a new file before storing it, and still takes a new version', async () => {
  const { admin, scout } = await makeAgentTeam(server);
  const { id } = await giveFile(admin, scout, 'a.md', 'a');
  await server.ctx.db.execute(sql`insert into ${agentFiles}
    (id, agent_id, kind, file_name, name_key, name_tokens, version_id, content_key)
    select gen_random_uuid(), agent_id, kind, n::text, n::text, '', version_id, content_key
    from ${agentFiles}, generate_series(2, ${limits.filesPerAgent}) as n where ${eq(agentFiles.id, id)}`);
  const stored = async () =>
    (await readdir(filesDir(server.ctx), { recursive: true })).filter((path) => path.length > 2);
  const before = await stored();

  await expectRefusal(giveFile(admin, scout, 'b.md', 'b'), 'limit_reached');
  await expectRefusal(
    admin.api(api.create, { ...at(scout), body: { fileName: 'c.md', text: 'c' } }),
    'limit_reached',
  );
  await eventually(async () => expect(await stored()).toEqual(before));
  expect((await giveFile(admin, scout, 'a.md', 'again')).version).toBe(2);
});
