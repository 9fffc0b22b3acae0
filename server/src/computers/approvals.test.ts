import { readdir } from 'node:fs/promises';
import type { Agent } from '@aiteam/contract/agents';
import { approvalApi } from '@aiteam/contract/approvals';
import { channelApi } from '@aiteam/contract/channels';
import { runApi } from '@aiteam/contract/runs';
import { describe, expect, test } from 'vitest';
import { MINUTE } from '../platform/clock';
import {
  decideNext,
  makeComputerTeam,
  nextApproval,
  refusedWith,
  toolResults,
  writeNote,
  type Call,
} from '../testing/computers';
import { at, expectRefusal, makeAgent, say } from '../testing/factories';
import type { TestUser } from '../testing/host';
import { useScriptedModel } from '../testing/model';
import { useServer } from '../testing/server';

const model = useScriptedModel();
const server = useServer(() => model.settings());
const script = (...calls: Call[]) => model.play({ calls }, {});
const setUp = () => makeComputerTeam(server);

async function sayInPrivate(user: TestUser, { id, workspaceId }: Agent) {
  const dm = await user.api(channelApi.openDm, { ...at({ id: workspaceId }), body: { memberId: id } });
  return say(user, dm, 'Go');
}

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
    const { admin, workspace, scout, folder, endedRuns } = await setUp();
    script(['computer_list', {}], writeNote);
    await sayInPrivate(admin, scout);
    expect((await decideNext(admin, workspace, 'approved')).action).toEqual({
      kind: 'write',
      ...(writeNote[1] as object),
    });
    await endedRuns();
    expect(await readdir(folder)).toEqual(['note.txt']);
  });

  test('tells the owner nothing of a private conversation but who asked, and for what', async () => {
    const { admin, member, workspace, scout } = await setUp();
    script(['computer_list', {}]);
    const { channelId } = await sayInPrivate(member, scout);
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

  test("is needed when another agent passes on the owner's request", async () => {
    const { admin, member, workspace, general, endedRuns } = await setUp();
    await makeAgent(member, workspace, 'Relay');
    model.answerWith(({ messages }) => {
      if (JSON.stringify(messages[0]).includes('You are Relay')) return { text: '@Scout look' };
      return messages.some(({ role }) => role === 'tool') ? {} : { calls: [['computer_list', {}]] };
    });
    await say(admin, general, '@Relay hello');
    await decideNext(admin, workspace, 'denied');
    await endedRuns();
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
