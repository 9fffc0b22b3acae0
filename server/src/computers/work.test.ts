import { readdir, readFile, symlink, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { agentApi } from '@aiteam/contract/agents';
import { approvalApi } from '@aiteam/contract/approvals';
import { channelApi } from '@aiteam/contract/channels';
import { computerApi } from '@aiteam/contract/computers';
import { runApi } from '@aiteam/contract/runs';
import { describe, expect, test } from 'vitest';
import { MINUTE } from '../platform/clock';
import {
  decideNext,
  ENDLESS,
  endlessStarted,
  expectOnline,
  giveComputer,
  linkComputer,
  nextApproval,
  toolResults,
} from '../testing/computers';
import { at, expectRefusal, say } from '../testing/factories';
import type { TestUser } from '../testing/host';
import { useScriptedModel, type ScriptedAnswer } from '../testing/model';
import { makeAgentTeam } from '../testing/runs';
import { useServer } from '../testing/server';

const model = useScriptedModel();
const server = useServer(() => model.settings());

type Call = NonNullable<ScriptedAnswer['calls']>[number];
const UNAVAILABLE = 'The computer is unavailable, so I can’t do that part now.';
const writeNote: Call = ['computer_write', { path: 'note.txt', content: 'hello' }];
const runEndless: Call = ['computer_run', { command: ENDLESS }];
const script = (...calls: Call[]) => model.play({ calls }, {});
const refusedWith = (code: string) => ({ error: expect.objectContaining({ code }) as unknown });

/** The admin owns Scout and the computer. */
async function setUp() {
  const team = await makeAgentTeam(server);
  const linked = await linkComputer(server, team.admin);
  await giveComputer(team.admin, team.scout, linked.computer);
  const sayInPrivate = async (user: TestUser) =>
    say(
      user,
      await user.api(channelApi.openDm, { ...at(team.workspace), body: { memberId: team.scout.id } }),
      'Go',
    );
  return { ...team, ...linked, sayInPrivate };
}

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

describe('approval', () => {
  test("is needed for each step of someone else's run, and a denied one never reaches the computer", async () => {
    const { admin, member, workspace, general, folder, connector, endedRuns } = await setUp();
    const requests = script(['computer_list', {}], writeNote);
    await say(member, general, '@Scout write it');
    expect(await decideNext(admin, workspace, 'approved')).toMatchObject({
      askedBy: member.id,
      action: { kind: 'list' },
    });
    await decideNext(admin, workspace, 'denied');
    await endedRuns();
    expect(toolResults(requests)).toMatchObject([{ entries: [] }, refusedWith('approval_denied')]);
    expect(await readdir(folder)).toEqual([]);
    expect(connector.output()).not.toContain('note.txt');
  });

  test("is needed for a write from the owner's own private conversation, but not for a read", async () => {
    const { admin, workspace, folder, sayInPrivate, endedRuns } = await setUp();
    script(['computer_list', {}], writeNote);
    await sayInPrivate(admin);
    expect((await decideNext(admin, workspace, 'approved')).action).toEqual({
      kind: 'write',
      ...(writeNote[1] as object),
    });
    await endedRuns();
    expect(await readdir(folder)).toEqual(['note.txt']);
  });

  test('tells the owner nothing of a private conversation but who asked, and for what', async () => {
    const { admin, member, workspace, sayInPrivate } = await setUp();
    script(['computer_list', {}]);
    const { channelId } = await sayInPrivate(member);
    const approval = await nextApproval(admin, workspace);
    expect(approval).toMatchObject({ askedBy: member.id, runId: null });
    expect(JSON.stringify(approval)).not.toContain(channelId);
    await decideNext(admin, workspace, 'denied');
    await expect
      .poll(async () => (await member.api(runApi.channelReceipts, at({ id: channelId }))).items[0]?.state)
      .toBe('passed');
  });

  test("goes when its run is stopped, and is needed again when the owner retries someone else's run", async () => {
    const { admin, member, workspace, general, endedRuns } = await setUp();
    script(['computer_list', {}]);
    await say(member, general, '@Scout look');
    const approval = await nextApproval(admin, workspace);
    await member.api(runApi.stop, at({ id: approval.runId! }));
    expect((await admin.api(approvalApi.list, at(workspace))).items).toEqual([]);
    await expectRefusal(
      admin.api(approvalApi.decide, { ...at(approval), body: { state: 'approved' } }),
      'not_found',
    );

    script(['computer_list', {}]);
    await admin.api(runApi.retry, at({ id: approval.runId! }));
    await decideNext(admin, workspace, 'denied');
    await endedRuns(2);
  });

  test("expires after 15 minutes, which do not count against the run's 10", async () => {
    const { admin, member, workspace, general, folder, endedRuns } = await setUp();
    const requests = script(writeNote);
    await say(member, general, '@Scout write it');
    const approval = await nextApproval(admin, workspace);
    server.clock.advance(15 * MINUTE + 1000);
    await expectRefusal(
      admin.api(approvalApi.decide, { ...at(approval), body: { state: 'approved' } }),
      'not_found',
    );
    await endedRuns();
    expect(toolResults(requests)).toEqual([refusedWith('approval_expired')]);
    expect(await readdir(folder)).toEqual([]);
  });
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
    await endedRuns();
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
