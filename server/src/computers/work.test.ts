import { readdir, readFile, symlink, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { agentApi } from '@aiteam/contract/agents';
import { approvalApi } from '@aiteam/contract/approvals';
import { computerApi } from '@aiteam/contract/computers';
import { runApi } from '@aiteam/contract/runs';
import { skillApi } from '@aiteam/contract/skills';
import { describe, expect, test } from 'vitest';
import {
  decideNext,
  ENDLESS,
  endlessStarted,
  expectOnline,
  makeComputerTeam,
  nextApproval,
  refusedWith,
  toolResults,
  writeNote,
  type Call,
} from '../testing/computers';
import { at, expectRefusal, say } from '../testing/factories';
import { useScriptedModel } from '../testing/model';
import { useServer } from '../testing/server';
import { skillText, zipOf } from '../testing/skills';

const model = useScriptedModel();
const server = useServer(() => model.settings());
const script = (...calls: Call[]) => model.play({ calls }, {});
const setUp = () => makeComputerTeam(server);

const UNAVAILABLE = 'The computer is unavailable, so I can’t do that part now.';
const runEndless: Call = ['computer_run', { command: ENDLESS }];

test('for its owner, an agent writes and reads unasked, and runs a command once it is approved', async () => {
  const { admin, member, workspace, general, scout, folder, connector, endedRuns } = await setUp();
  const command = 'tr a-z A-Z < note.txt | tee loud.txt # \u001b[2J';
  const requests = script(
    writeNote,
    ['computer_run', { command }],
    ['computer_list', {}],
    ['computer_read', { path: 'loud.txt' }],
  );
  await say(admin, general, '@Scout shout');

  const approval = await nextApproval(admin, workspace);
  expect(approval).toMatchObject({ agentId: scout.id, askedBy: admin.id, action: { kind: 'run', command } });
  expect(await readdir(folder)).toEqual(['note.txt']);
  const approve = { ...at(approval), body: { state: 'approved' } } as const;
  expect((await member.api(approvalApi.list, at(workspace))).items).toEqual([]);
  await expectRefusal(member.api(approvalApi.decide, approve), 'not_found');
  await admin.api(approvalApi.decide, approve);
  await expectRefusal(admin.api(approvalApi.decide, approve), 'not_found');

  expect(await endedRuns()).toMatchObject([{ state: 'answered', id: approval.runId }]);
  expect(await readFile(join(folder, 'loud.txt'), 'utf8')).toBe('HELLO');
  expect(toolResults(requests)).toMatchObject([
    { bytes: 5 },
    { exitCode: 0, output: 'HELLO' },
    { entries: ['loud.txt', 'note.txt'] },
    { content: 'HELLO' },
  ]);
  expect(connector.output()).toMatch(/Scout writes note\.txt\n.*Scout runs: tr .* # ⟨U\+001B⟩\[2J\n/);
});

test.each([
  ['the connector', 60_000, 1],
  ['the room for one result', 20_000, 1],
  ['other results of the same turn', 12_000, 3],
])('a file that was cut short by %s is not replaced', async (_, length, reads) => {
  const { admin, general, folder, endedRuns } = await setUp();
  await writeFile(join(folder, 'book.md'), 'x'.repeat(length));
  const requests = model.play(
    { calls: Array.from({ length: reads }, (): Call => ['computer_read', { path: 'book.md' }]) },
    { calls: [['computer_write', { path: './book.md', content: 'The start' }], writeNote] },
    {},
  );
  await say(admin, general, '@Scout fix the typo');

  await endedRuns();
  expect((await readFile(join(folder, 'book.md'))).length).toBe(length);
  expect(requests.at(-1)!.messages.at(-2)!.content).toContain('computer_refused');
  expect(await readdir(folder)).toContain('note.txt');
});

test('the connector refuses paths that escape the folder', async () => {
  const { admin, general, home, folder, endedRuns } = await setUp();
  await writeFile(join(home, 'diary'), 'secret');
  await symlink(home, join(folder, 'up'));
  const requests = script(
    ['computer_read', { path: '../diary' }],
    ['computer_read', { path: 'up/.aiteam/connector.json' }],
    ['computer_write', { path: join(home, 'diary'), content: '' }],
    ['computer_list', { path: 'up' }],
  );
  await say(admin, general, '@Scout look around');
  await endedRuns();
  expect(toolResults(requests)).toEqual(Array(4).fill(refusedWith('computer_refused')));
  expect(await readFile(join(home, 'diary'), 'utf8')).toBe('secret');
});

test("a skill's script runs in the folder, and leaves none of the skill's files behind", async () => {
  const { admin, workspace, general, scout, folder, endedRuns } = await setUp();
  const zip = await zipOf({
    'greet/SKILL.md': skillText('greet'),
    'greet/scripts/greet.sh': 'echo hello > greeting; printf %s "$SKILL_DIR"',
  });
  await admin.api(skillApi.add, { ...at(scout), file: new File([zip], 'greet.zip') });
  const command = 'sh "$SKILL_DIR/scripts/greet.sh"';
  const requests = script(
    ['computer_run', { command, skill: 'unknown' }],
    ['computer_run', { command, skill: 'greet' }],
  );
  await say(admin, general, '@Scout greet');
  expect((await decideNext(admin, workspace, 'approved')).action).toEqual({
    kind: 'run',
    command,
    skill: 'greet',
  });
  await endedRuns();

  const results = toolResults(requests);
  expect(results).toMatchObject([
    refusedWith('not_found'),
    { exitCode: 0, output: expect.stringContaining('aiteam-skill-') as unknown },
  ]);
  expect(await readdir(folder)).toEqual(['greeting']);
  await expect(readdir((results[1] as { output: string }).output)).rejects.toThrow('ENOENT');
});

describe('the agent replies that the computer is unavailable', () => {
  test('without the permission', async () => {
    const { admin, general, scout, folder, endedRuns, agentMessages } = await setUp();
    await admin.api(agentApi.update, { ...at(scout), body: { canUseComputer: false } });
    script(writeNote);
    await say(admin, general, '@Scout write it');
    await endedRuns();
    expect(await agentMessages()).toMatchObject([{ text: UNAVAILABLE }]);
    expect(await readdir(folder)).toEqual([]);
  });

  test('once, when it is offline', async () => {
    const { admin, general, connector, endedRuns, agentMessages } = await setUp();
    await connector.stop();
    await expectOnline(admin, false);
    const requests = script(writeNote, runEndless);
    await say(admin, general, '@Scout write it');
    expect(await endedRuns()).toMatchObject([{ state: 'answered' }]);
    expect(await agentMessages()).toMatchObject([{ text: UNAVAILABLE }]);
    expect(toolResults(requests)).toEqual(Array(2).fill(refusedWith('computer_unavailable')));
  });

  type Team = Awaited<ReturnType<typeof setUp>>;
  test.each<[string, (team: Team) => Promise<unknown>]>([
    ['the connector quits', ({ connector }) => connector.stop()],
    ['it is unlinked', ({ admin, computer }) => admin.api(computerApi.unlink, at(computer))],
    [
      'the permission is taken',
      ({ admin, scout }) => admin.api(agentApi.update, { ...at(scout), body: { canUseComputer: false } }),
    ],
  ])('when %s mid-command, which stops', async (_, interrupt) => {
    const team = await setUp();
    script(runEndless);
    await say(team.admin, team.general, '@Scout go');
    await decideNext(team.admin, team.workspace, 'approved');
    const { expectStopped } = await endlessStarted(team.folder);
    await interrupt(team);
    await expectStopped();
    await team.endedRuns();
    expect(await team.agentMessages()).toMatchObject([{ text: UNAVAILABLE }]);
  });
});

test('a command and its children stop with their run', async () => {
  const { admin, workspace, general, folder } = await setUp();
  script(runEndless);
  await say(admin, general, '@Scout go');
  const { runId } = await decideNext(admin, workspace, 'approved');
  const { expectStopped } = await endlessStarted(folder);
  await admin.api(runApi.stop, at({ id: runId! }));
  await expectStopped();
});
