import { agentFileApi as api } from '@aiteam/contract/agent-files';
import { agentApi } from '@aiteam/contract/agents';
import { attachmentApi } from '@aiteam/contract/attachments';
import { channelApi } from '@aiteam/contract/channels';
import { limits } from '@aiteam/contract/limits';
import { messageApi } from '@aiteam/contract/messages';
import { isLiveRun, runApi } from '@aiteam/contract/runs';
import { expect, test } from 'vitest';
import { fileNames, fileOf, giveFile, textOf } from '../../testing/agent-files';
import { docx } from '../../testing/documents';
import { at, expectRefusal, makeChannel, makeTask, say } from '../../testing/factories';
import { useScriptedModel, type ScriptedAnswer } from '../../testing/model';
import { eventually, makeAgentTeam } from '../../testing/runs';
import { useServer, type TestUser } from '../../testing/server';

const model = useScriptedModel();
const server = useServer(() => model.settings());

type Calls = NonNullable<ScriptedAnswer['calls']>;

async function makeScene() {
  const team = await makeAgentTeam(server);
  /** Plays one run: its calls, then its answer. Gives all that the model was sent, and each call's result. */
  async function ask(user: TestUser, channel: { id: string }, calls: Calls, answer = 'Done') {
    const requests = model.play(...(calls.length > 0 ? [{ calls }] : []), { text: answer });
    const { id } = await say(user, channel, '@Scout please');
    await eventually(async () => {
      const { items } = await user.api(runApi.list, at(team.scout));
      expect(isLiveRun(items.find(({ messageId }) => messageId === id)!.state)).toBe(false);
    });
    const results = requests.at(-1)!.messages.filter(({ role }) => role === 'tool');
    return {
      sent: JSON.stringify(requests),
      results: results.map(({ content }) => JSON.parse(content!) as object),
    };
  }
  const dmOf = (user: TestUser) =>
    user.api(channelApi.openDm, { ...at(team.workspace), body: { memberId: team.scout.id } });
  return { ...team, ask, dmOf };
}

const refusal = (code: string) => ({ error: { code } });

test('an agent lists, searches and reads in pages, and its answer links to what it drew on', async () => {
  const { admin, member, scout, general, ask, agentMessages } = await makeScene();
  const guide = await giveFile(
    admin,
    scout,
    'guide.txt',
    `${'Filler words. '.repeat(500)}\nRefunds take 14 days.`,
  );
  const faq = await giveFile(admin, scout, 'faq.md', 'Refunds go to the same card.');
  const old = await giveFile(admin, scout, 'old-faq.md', 'Refunds are slow.');
  const unused = await giveFile(admin, scout, 'q.md', 'Refunds, again.');

  const { results } = await ask(
    member,
    general,
    [
      ['list_files', {}],
      ['search_files', { query: 'refunds days' }],
      ['search_files', { query: 'refunds' }],
      ['read_file', { name: 'GUIDE.txt', page: 2 }],
      ['read_file', { name: 'guide.txt', page: 3 }],
    ],
    '14 days, to the same card (faq.md).',
  );
  expect(results).toMatchObject([
    { total: 4 },
    [{ name: 'guide.txt', page: 2, quote: 'Refunds take 14 days.' }],
    { length: 4 },
    { page: 2, pageCount: 2, text: expect.stringMatching(/14 days\.$/) as string },
    refusal('invalid_input'),
  ]);

  const [answer] = await agentMessages();
  const { items } = await member.api(api.channelSources, at(general));
  expect(items.map(({ answerId, fileName, page }) => [answerId, fileName, page]).sort()).toEqual([
    [answer!.id, 'faq.md', 1],
    [answer!.id, 'guide.txt', 2],
  ]);
  expect((await member.api(api.get, at(guide))).can.manage).toBe(false);
  for (const file of [old, unused]) await expectRefusal(member.api(api.get, at(file)), 'not_found');
  for (const route of [api.versions, api.delete])
    await expectRefusal(member.api(route, at(faq)), 'forbidden');

  await admin.api(messageApi.delete, at(answer!));
  await expectRefusal(member.api(api.get, at(guide)), 'not_found');
});

test('an agent writes and delivers a file, and overwrites none that it has not read', async () => {
  const { admin, scout, general, ask, agentMessages } = await makeScene();
  const brief = await giveFile(admin, scout, 'brief.md', 'By Ada');
  await giveFile(admin, scout, 'deck.docx', await docx('Slides'));

  const { results } = await ask(admin, general, [
    ['write_file', { name: 'brief.md', text: 'Gone' }],
    ['read_file', { name: 'deck.docx' }],
    ['write_file', { name: 'deck.docx', text: 'Gone' }],
    ['write_file', { name: '../x.md', text: 'Out' }],
    ['write_file', { name: '报告.md', text: 'one $& two' }],
    ['write_file', { name: '报告.md', text: 'three', append: true }],
    ['write_file', { name: '报告.md', text: '$1', replaces: 'one' }],
    ['deliver_file', { name: '报告.md', text: 'Here it is' }],
  ]);
  expect(results).toMatchObject([
    refusal('file_name_taken'),
    {},
    refusal('not_editable'),
    refusal('invalid_input'),
    {},
    {},
    { version: 3 },
    { delivered: true },
  ]);
  expect(await textOf(admin, brief)).toBe('By Ada');
  expect((await admin.api(api.list, at(scout))).items[0]).toMatchObject({
    fileName: '报告.md',
    authorName: 'Scout',
  });
  const [attachment] = (await agentMessages()).flatMap(({ attachments }) => attachments);
  expect(attachment?.fileName).toBe('报告.md');
  expect(await (await fetch(server.url + attachment!.url)).text()).toBe('$1 $& two\nthree');
});

test("a person's edit during a run survives the agent's rewrite, and so does their upload", async () => {
  const { admin, scout, general, endedRuns } = await makeScene();
  const file = await giveFile(admin, scout, 'list.md', 'a\nb\nc\nd');
  const additions = Array.from({ length: limits.fileVersions }, (_, count): Calls[0] => [
    'write_file',
    { name: 'list.md', text: String(count), append: true },
  ]);
  const requests = model.answerWith(async () => {
    if (requests.length === 1) return { calls: [['read_file', { name: 'list.md' }]] };
    if (requests.length > 2) return requests.length === 3 ? { calls: additions } : { text: 'Done' };
    await admin.api(api.edit, { ...at(file), body: { text: 'A\nb\nc\nd', baseVersion: 1 } });
    return { calls: [['write_file', { name: 'list.md', text: 'a\nb\nc\nD' }]] };
  });
  await say(admin, general, '@Scout tidy up');
  await endedRuns();

  expect(await textOf(admin, file)).toBe(['A\nb\nc\nD', ...additions.keys()].join('\n'));
  expect((await admin.api(api.source, { ...at(file), query: { version: 1 } })).text).toBe('a\nb\nc\nd');
});

test('an agent reads attachments only where it may read', async () => {
  const { admin, workspace, general, ask, dmOf } = await makeScene();
  async function share(channel: { id: string }, text: string) {
    const file = fileOf('notes.docx', await docx(text));
    const { id } = await admin.api(attachmentApi.upload, { body: { channelId: channel.id }, file });
    return (await say(admin, channel, '', { attachmentIds: [id] })).id;
  }
  model.answerWith(() => ({ text: 'Thanks' }));
  const inDm = await share(await dmOf(admin), 'SECRET');
  await eventually(async () =>
    expect((await admin.api(messageApi.list, at(await dmOf(admin)))).items[0]?.text).toBe('Thanks'),
  );
  const ids = [
    await share(general, 'Open notes'),
    await share(await makeChannel(admin, workspace), 'SECRET'),
    inDm,
  ];

  const { results } = await ask(
    admin,
    general,
    ids.map((messageId) => ['read_attachment', { messageId, name: 'notes.docx' }]),
  );
  expect(results).toMatchObject([{ text: 'Open notes' }, refusal('not_found'), refusal('not_found')]);
});

test('what a private run writes stays in its home, for runs and for people', async () => {
  const { admin, member, scout, general, ask, dmOf } = await makeScene();
  const shared = await giveFile(admin, scout, 'notes.md', 'Shared');
  await admin.api(api.remember, { ...at(scout), body: { text: 'We ship on Fridays' } });
  const dm = await dmOf(member);
  const told: string[] = [];
  (await admin.connect()).raw.on('stale', (paths) => told.push(...paths));

  await ask(member, dm, [
    ['write_file', { name: 'SECRET plan.md', text: 'SECRET one' }],
    ['write_file', { name: 'notes.md', text: 'SECRET two', append: true }],
    ['remember', { text: 'SECRET three' }],
    ['remember', { text: 'SECRET four', replaces: 'Fridays' }],
  ]);
  const own = (await member.api(api.list, at(scout))).items;
  const [memory] = (await member.api(api.memories, at(scout))).items;
  expect(own).toMatchObject([
    { fileName: 'notes.md', homeId: dm.id, can: { manage: true } },
    { fileName: 'SECRET plan.md' },
  ]);
  expect([await textOf(member, own[0]!), await textOf(member, memory!)]).toEqual([
    'Shared\nSECRET two',
    'SECRET three',
  ]);

  expect(await admin.api(api.list, at(scout))).toMatchObject({
    items: [{ id: shared.id, version: 1 }],
    total: 1,
  });
  expect((await admin.api(api.memories, at(scout))).items).toMatchObject([{ homeId: null, version: 1 }]);
  expect((await admin.api(api.search, { ...at(scout), query: { q: 'secret' } })).items).toEqual([]);
  for (const file of [...own, memory!])
    for (const route of [api.get, api.page, api.versions, api.delete])
      await expectRefusal(admin.api(route, at(file)), 'not_found');
  expect(told.filter((path) => /files|memory/.test(path))).toEqual([]);

  const probes: Calls = [
    ['list_files', {}],
    ['search_files', { query: 'secret' }],
    ['read_file', { name: 'notes.md' }],
    ['read_file', { name: 'memory.md' }],
    ['read_file', { name: 'secret plan.md' }],
    ['deliver_file', { name: 'secret plan.md' }],
  ];
  for (const [user, place] of [
    [member, general],
    [admin, await dmOf(admin)],
  ] as const) {
    const { sent, results } = await ask(user, place, probes);
    expect(sent).toContain('We ship on Fridays');
    expect(sent).not.toContain('SECRET');
    expect(results.slice(-2)).toMatchObject([refusal('not_found'), refusal('not_found')]);
  }
  const { sent } = await ask(member, dm, probes);
  for (const kept of ['SECRET one', 'SECRET two', 'SECRET three', 'Fridays']) expect(sent).toContain(kept);

  // A taken name would give the private file away.
  await giveFile(admin, scout, 'SECRET plan.md', 'Mine');
  expect(await fileNames(admin, scout)).toEqual(['SECRET plan.md', 'notes.md']);
  expect(await textOf(member, own[1]!)).toBe('SECRET one');
});

test("a private channel's files follow its members, and no duplicate gets them", async () => {
  const { admin, member, workspace, scout, general, ask } = await makeScene();
  const room = await makeChannel(member, workspace, { isPrivate: true });
  await member.api(channelApi.addMembers, { ...at(room), body: { memberIds: [admin.id] } });
  const granted = [general.id, room.id];
  await admin.api(agentApi.update, {
    ...at(scout),
    body: { canReadChannelIds: granted, canPostChannelIds: granted },
  });
  await ask(member, room, [['write_file', { name: 'deal.md', text: 'SECRET' }]]);
  expect(await fileNames(admin, scout)).toEqual(['deal.md']);

  const twin = await admin.api(agentApi.duplicate, { ...at(scout), body: { name: 'Twin' } });
  expect(await fileNames(admin, twin)).toEqual([]);
  await member.api(channelApi.removeMember, { params: { id: room.id, memberId: admin.id } });
  expect([await fileNames(admin, scout), await fileNames(member, scout)]).toEqual([[], ['deal.md']]);
});

test('the next run has the memory as its owner corrected it, and nothing once it is cleared', async () => {
  const { admin, scout, general, ask } = await makeScene();
  await ask(admin, general, [['remember', { text: 'Launch is in March' }]]);
  const [memory] = (await admin.api(api.memories, at(scout))).items;
  await admin.api(api.edit, { ...at(memory!), body: { text: 'Launch is in April', baseVersion: 1 } });
  expect((await ask(admin, general, [])).sent).toMatch(/^(?!.*in March).*Launch is in April/);
  await admin.api(api.delete, at(memory!));
  expect((await ask(admin, general, [])).sent).not.toContain('Launch is');
});

test('a file that was read only in part cannot be overwritten', async () => {
  const { admin, scout, general, endedRuns } = await makeScene();
  const long = await giveFile(admin, scout, 'long.md', 'A line to keep.\n'.repeat(2000));
  for (const raw of [false, true]) {
    model.play(
      { calls: [['read_file', { name: 'long.md', raw }]] },
      { calls: [['write_file', { name: 'long.md', text: 'Only its start' }]] },
      {},
    );
    await say(admin, general, '@Scout tidy it');
    await endedRuns(raw ? 2 : 1);
    expect(await admin.api(api.get, at(long))).toMatchObject({ version: 1 });
  }
});

test('on a task without a channel, a file goes to whoever assigned it', async () => {
  const { admin, workspace, scout, dmOf, endedRuns, agentMessages } = await makeScene();
  await giveFile(admin, scout, 'report.md', 'Findings');
  model.play({ calls: [['deliver_file', { name: 'report.md' }]] }, {});
  await makeTask(admin, workspace, { assigneeId: scout.id });
  await endedRuns();
  expect(await agentMessages(await dmOf(admin))).toMatchObject([
    { attachments: [{ fileName: 'report.md' }] },
  ]);
});
