import { searchApi } from '@aiteam/contract/search';
import { expect, it } from 'vitest';
import { at, expectRefusal, makeChannel, makeTeam, say } from '../testing/factories';
import { useServer } from '../testing/server';

const server = useServer();

it('refuses one character and an outsider, and looks only where the reader may', async () => {
  const { admin, member, outsider, workspace, general } = await makeTeam(server);
  const secret = await makeChannel(admin, workspace, { isPrivate: true });
  await say(admin, secret, 'budget cuts');
  await say(admin, general, 'budget review');
  const search = async (user: typeof admin, q: string, more = {}) =>
    (await user.api(searchApi.messages, { ...at(workspace), query: { q, ...more } })).items.map(
      ({ snippet }) => snippet,
    );

  await expectRefusal(search(admin, ' b '), 'invalid_input');
  await expectRefusal(search(outsider, 'budget'), 'not_found');
  expect(await search(member, 'budget')).toEqual(['budget review']);
  expect(await search(member, 'budget', { channelId: secret.id })).toEqual([]);
  expect(await search(admin, 'budget')).toEqual(['budget review', 'budget cuts']);
  expect(await search(admin, 'budget', { channelId: secret.id })).toEqual(['budget cuts']);
  expect(await search(admin, "') | !:* \\")).toEqual([]);
});

it.each([
  ['明天讨论预算问题', '预算', '预算'],
  ['Meet at the Café', 'cafe', 'Café'],
  ['Meet at the cafe', 'CAFÉ', 'cafe'],
  ['내일 예산을 논의합니다', '예산', '예산'],
  ['Große Straße', 'strasse', 'Straße'],
  ['ｂｕｄｇｅｔ review', 'bud', 'ｂｕｄ'],
  [`${'👩‍💻 filler '.repeat(100)}Отчёт готов`, 'отчет', 'Отчёт'],
])('finds a text and marks its original letters (case %#)', async (text, q, marked) => {
  const { admin, workspace, general } = await makeTeam(server);
  await say(admin, general, 'unrelated');
  await say(admin, general, text);
  const { items } = await admin.api(searchApi.messages, { ...at(workspace), query: { q } });
  expect(
    items.map(({ snippet, highlights }) => highlights.map(({ start, end }) => snippet.slice(start, end))),
  ).toEqual([[marked]]);
});

it('pages through results, newest first', async () => {
  const { admin, workspace, general } = await makeTeam(server);
  for (const text of ['plan 1', 'plan 2', 'plan 3']) await say(admin, general, text);
  const first = await admin.api(searchApi.messages, { ...at(workspace), query: { q: 'plan', limit: 2 } });
  const second = await admin.api(searchApi.messages, {
    ...at(workspace),
    query: { q: 'plan', limit: 2, cursor: first.nextCursor! },
  });
  expect([...first.items, ...second.items].map(({ snippet }) => snippet)).toEqual([
    'plan 3',
    'plan 2',
    'plan 1',
  ]);
  expect(second.nextCursor).toBeNull();
});

it('starts a snippet at a whole word', async () => {
  const { admin, workspace, general } = await makeTeam(server);
  await say(
    admin,
    general,
    'We launch in two weeks. Still open: pricing page, onboarding and the announcement.',
  );
  const { items } = await admin.api(searchApi.messages, { ...at(workspace), query: { q: 'pricing' } });
  expect(items[0]!.snippet).toMatch(/^…launch in/);
});
