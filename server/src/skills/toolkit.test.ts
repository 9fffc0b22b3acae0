import { runApi } from '@aiteam/contract/runs';
import { skillLibraryApi } from '@aiteam/contract/skill-library';
import { skillApi } from '@aiteam/contract/skills';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { at, say } from '../testing/factories';
import { useScriptedModel, type ModelRequest, type ScriptedAnswer } from '../testing/model';
import { makeAgentTeam } from '../testing/runs';
import { useServer } from '../testing/server';
import { importSkills, skillText, writeSkill, zipOf } from '../testing/skills';
import { enabledSkillFiles } from './held';
import { listSkills } from './prompt';

const model = useScriptedModel();
const server = useServer(() => model.settings());

const resultsIn = ({ messages }: ModelRequest) =>
  messages.filter(({ role }) => role === 'tool').map(({ content }) => content!);

it('tells the model of enabled skills by name, loads them on demand, and logs which were used', async () => {
  const { admin, workspace, general, scout, endedRuns } = await makeAgentTeam(server);
  const long = `${'a'.repeat(20_000)} The end.`;
  const zip = await zipOf({
    'on/SKILL.md': skillText('weekly', 'Secret steps'),
    'on/long.txt': long,
    'off/SKILL.md': skillText('dormant'),
  });
  await importSkills(admin, workspace, zip, { agentId: scout.id });
  await admin.api(skillApi.toggle, { params: { id: scout.id, name: 'dormant' }, body: { enabled: false } });
  const load = (input: object): [string, object] => ['load_skill', { name: 'weekly', ...input }];
  const requests = model.play(
    { calls: [load({}), load({ file: 'long.txt' })] },
    {
      calls: [
        load({ file: './long.txt', offset: 15_900 }),
        load({ file: '../off/SKILL.md' }),
        load({ name: 'dormant' }),
      ],
    },
    { text: 'Done' },
  );
  await say(admin, general, '@Scout go');
  const [run] = await endedRuns();

  const prompt = JSON.stringify(requests[0]);
  expect(prompt).toContain('- weekly: Use for weekly.');
  expect(prompt).not.toMatch(/Secret steps|dormant/);
  const [body, firstPage, lastPage, escape, off] = resultsIn(requests[2]!);
  expect(body).toMatch(/^Secret steps.*- long\.txt$/s);
  expect(firstPage).toContain('offset 15900');
  expect(lastPage).toBe(long.slice(15_900));
  for (const refusal of [escape, off]) expect(refusal).toContain('not_found');

  const { steps } = await admin.api(runApi.get, at(run!));
  expect(
    steps
      .flatMap(({ refs }) => refs)
      .filter(({ kind }) => kind === 'skill')
      .map(({ id, detail }) => [id, detail]),
  ).toEqual([
    ['weekly', undefined],
    ['weekly', 'long.txt'],
    ['weekly', 'long.txt'],
  ]);
  expect((await enabledSkillFiles(server.ctx, scout.id, 'weekly')).map(({ path }) => path)).toEqual([
    'SKILL.md',
    'long.txt',
  ]);
  await expect(enabledSkillFiles(server.ctx, scout.id, 'dormant')).rejects.toMatchObject({
    code: 'not_found',
  });
});

it("gives the model the version that the agent's owner chose", async () => {
  const { admin, member, workspace, general, scout, endedRuns } = await makeAgentTeam(server);
  await writeSkill(member, workspace, 'weekly');
  await admin.api(skillApi.add, { ...at(scout), body: { name: 'weekly' } });
  await member.api(skillLibraryApi.update, {
    params: { id: workspace.id, name: 'weekly' },
    body: { baseVersion: 1, description: 'Unreviewed', body: 'Unreviewed' },
  });
  const requests = model.play({ calls: [['load_skill', { name: 'weekly' }]] }, { text: 'Done' });
  await say(admin, general, '@Scout go');
  await endedRuns();
  expect(resultsIn(requests[1]!)).toEqual(['Do it well.']);
  expect(JSON.stringify(requests)).not.toContain('Unreviewed');
});

it('keeps a loaded skill when older results must make way', async () => {
  const { admin, workspace, general, scout, endedRuns } = await makeAgentTeam(server);
  const steps = 'Count the bugs. '.repeat(500).trim();
  await writeSkill(admin, workspace, 'weekly', { body: steps, agentId: scout.id });
  for (let count = 0; count < 20; count++) await say(admin, general, 'Words. '.repeat(200));
  const read: ScriptedAnswer = { calls: [['read_history', { channelId: general.id }]] };
  const requests = model.play({ calls: [['load_skill', { name: 'weekly' }]] }, read, read, { text: 'Done' });
  await say(admin, general, '@Scout go');
  await endedRuns();

  const [skill, older, newer] = resultsIn(requests[3]!);
  expect(skill).toBe(steps);
  expect(older!.length).toBeLessThan(newer!.length);
});

it('stays within the budget with 200 skills, and still finds the one that fits', async () => {
  const { admin, workspace, general, scout, endedRuns } = await makeAgentTeam(server);
  const filler = (index: number) =>
    `---\nname: ${'procedure-'.repeat(5)}${index}\ndescription: ${'Words. '.repeat(140)}\n---\nGo`;
  const entries = Array.from(
    { length: 199 - scout.skills.length },
    (_, index) => [`skill-${index}/SKILL.md`, filler(index)] as const,
  );
  await importSkills(
    admin,
    workspace,
    await zipOf({ ...Object.fromEntries(entries), 'z/SKILL.md': skillText('zeppelin') }),
    { agentId: scout.id },
  );
  const requests = model.play({ calls: [['find_skills', { query: 'Zeppelin' }]] }, { text: 'Done' });
  await say(admin, general, '@Scout book a zeppelin');
  await endedRuns();

  const prompt = requests[0]!.messages.map(({ content }) => content).join('');
  expect(prompt.length).toBeLessThan(server.ctx.config.MODEL_CONTEXT_CHARACTERS);
  expect(prompt).toContain('- zeppelin: Use for zeppelin.');
  expect(resultsIn(requests[1]!)).toEqual(['- zeppelin: Use for zeppelin.']);
});

it('lists skills in any room, and leaves none out without pointing to the search', () => {
  const description = fc.string({ unit: 'grapheme', size: 'large', maxLength: 300 });
  fc.assert(
    fc.property(
      fc.array(description, { maxLength: 40, size: 'max' }),
      fc.integer({ min: 200, max: 6000 }),
      (descriptions, room) => {
        const skills = descriptions.map((modelDescription, index) => ({
          name: `skill-${index}`,
          title: '',
          description: '',
          modelDescription,
          enabled: true,
          version: 1,
          latestVersion: 1,
        }));
        const text = listSkills(skills, room);
        expect(text.length).toBeLessThanOrEqual(room);
        if (!text.includes('find_skills')) expect(text.split('\n')).toHaveLength(skills.length + 1);
      },
    ),
    { seed: 5, numRuns: 60 },
  );
});
