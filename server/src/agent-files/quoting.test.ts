import { agentFileApi as api } from '@aiteam/contract/agent-files';
import { taskApi } from '@aiteam/contract/tasks';
import { expect, test } from 'vitest';
import { giveFile } from '../testing/agent-files';
import { pdf, pdfLine } from '../testing/documents';
import { at, expectRefusal, makeTask, say } from '../testing/factories';
import { makeAgentTeam } from '../testing/runs';
import { useServer } from '../testing/server';

const server = useServer();

test('without a model, an agent quotes its files as plain words and links to them', async () => {
  const { admin, member, outsider, scout, general, endedRuns, agentMessages } = await makeAgentTeam(server);
  const policy = await giveFile(
    admin,
    scout,
    'refund_policy.pdf',
    pdf([pdfLine(`Refunds: ask @${member.name} *first*`)]),
  );
  await giveFile(admin, scout, 'lunch.md', 'Noodles on Tuesday');
  await say(member, general, '@Scout how do refunds work?');
  await endedRuns();

  const [answer] = await agentMessages();
  expect(answer?.text).toMatch(/> Refunds: ask .* \\\*first\\\*\n\nFrom the file “refund\\_policy.pdf”/);
  expect(answer?.mentions).toEqual([]);
  expect((await member.api(api.channelSources, at(general))).items).toMatchObject([
    { answerId: answer?.id, fileId: policy.id },
  ]);
  await expectRefusal(outsider.api(api.channelSources, at(general)), 'not_found');
  await admin.api(api.delete, at(policy));
  expect((await member.api(api.channelSources, at(general))).items).toEqual([]);
});

test("a task's comment links to its sources too, in any script", async () => {
  const { admin, member, workspace, scout, endedRuns } = await makeAgentTeam(server);
  const budget = await giveFile(admin, scout, '计划.md', '明天讨论预算问题');
  const task = await makeTask(admin, workspace, { title: '整理预算', assigneeId: scout.id });
  await endedRuns();

  const comment = (await admin.api(taskApi.events, at(task))).items.find(({ kind }) => kind === 'comment');
  expect((await member.api(api.taskSources, at(task))).items).toMatchObject([
    { answerId: comment?.id, fileName: '计划.md' },
  ]);
  expect((await member.api(api.page, at(budget))).text).toBe('明天讨论预算问题');
});
