import { agentApi } from '@aiteam/contract/agents';
import { limits } from '@aiteam/contract/limits';
import { skillLibraryApi as library } from '@aiteam/contract/skill-library';
import { skillApi } from '@aiteam/contract/skills';
import { expect, it } from 'vitest';
import { DAY } from '../platform/clock';
import { at, expectRefusal, makeAgent, makeTeam } from '../testing/factories';
import { useServer, type TestUser } from '../testing/server';
import { importSkills, skillText, writeSkill, zipOf } from '../testing/skills';

const server = useServer();

const ownSkills = async (user: TestUser, workspace: { id: string }) =>
  (await user.api(library.list, at(workspace))).items
    .filter(({ ownerId }) => ownerId)
    .map(({ name }) => name);

it("refuses an outsider and another's agent, and keeps nothing of a bundle with a fault", async () => {
  const { admin, member, outsider, workspace } = await makeTeam(server);
  const scout = await makeAgent(admin, workspace);
  await expectRefusal(importSkills(outsider, workspace, skillText('a')), 'not_found');
  await expectRefusal(importSkills(member, workspace, skillText('a'), { agentId: scout.id }), 'forbidden');
  await expectRefusal(
    importSkills(member, workspace, skillText('a'), { choices: 'add,add' }),
    'invalid_input',
  );
  await expect(
    importSkills(member, workspace, await zipOf({ 'a/SKILL.md': skillText('a'), 'b/SKILL.md': 'None' })),
  ).rejects.toMatchObject({ code: 'skill_without_header', details: { path: 'b/SKILL.md' } });
  await expectRefusal(
    importSkills(
      member,
      workspace,
      await zipOf({ 'a/SKILL.md': skillText('a'), 'b/SKILL.md': skillText('catch-up') }),
    ),
    'name_taken',
  );
  expect(await ownSkills(member, workspace)).toEqual([]);
});

it('shows what an upload holds and clashes with, and then does as chosen', async () => {
  const { admin, member, workspace } = await makeTeam(server);
  await writeSkill(member, workspace, 'mine');
  await writeSkill(admin, workspace, 'theirs');
  await writeSkill(admin, workspace, 'twin');
  const zip = await zipOf({
    'mine/SKILL.md': skillText('mine', 'New'),
    'new/SKILL.md': skillText('New One'),
    'new/scripts/run.sh': 'echo',
    'theirs/SKILL.md': skillText('theirs', 'New'),
    'twin/SKILL.md': skillText('twin'),
  });
  const { items } = await member.api(library.preview, {
    ...at(workspace),
    file: new File([zip], 'all.skill'),
  });
  expect(items).toMatchObject([
    { name: 'mine', clash: 'replaceable' },
    { name: 'new-one', writtenName: 'New One', clash: null, asks: { scripts: ['scripts/run.sh'] } },
    { name: 'theirs', clash: 'taken' },
    { name: 'twin', clash: 'same' },
  ]);
  expect(await ownSkills(member, workspace)).toEqual(['mine', 'theirs', 'twin']);

  await expectRefusal(
    importSkills(member, workspace, zip, { choices: 'replace,add,replace,add' }),
    'forbidden',
  );
  expect(await importSkills(member, workspace, zip, { choices: 'replace,skip,add,add' })).toEqual({
    names: ['mine', 'theirs-2', 'twin'],
  });
  expect(await member.api(library.get, { params: { id: workspace.id, name: 'mine' } })).toMatchObject({
    version: 2,
    body: 'New',
  });
});

it('gives an upload straight to an agent, and grants nothing that it asks for', async () => {
  const { member, workspace } = await makeTeam(server);
  const scout = await makeAgent(member, workspace);
  const file = new File(['---\nname: shell\ndescription: d\nallowed-tools: Bash\n---\nGo'], 'SKILL.md');
  expect(await member.api(skillApi.add, { ...at(scout), file })).toEqual({ names: ['shell'] });
  const after = await member.api(agentApi.get, at(scout));
  expect(after.skills).toContain('shell');
  expect({ ...after, skills: [] }).toEqual({ ...scout, skills: [] });
});

it('stops at the limit of skills for one agent', async () => {
  const { member, workspace } = await makeTeam(server);
  const blank = await member.api(agentApi.create, { ...at(workspace), body: { name: 'Blank' } });
  const names = Array.from({ length: limits.skillsPerAgent }, (_, index) => `skill-${index}`);
  await importSkills(
    member,
    workspace,
    await zipOf(Object.fromEntries(names.map((name) => [`${name}/SKILL.md`, skillText(name)]))),
    { agentId: blank.id },
  );
  await expectRefusal(
    member.api(skillApi.add, { ...at(blank), body: { name: 'catch-up' } }),
    'limit_reached',
  );
});

it('exports a bundle that imports unchanged, by a link that opens nothing else', async () => {
  const [here, there] = [await makeTeam(server), await makeTeam(server)];
  const picture = Buffer.from('89504e470d0a1a0a0000000d4948445200000001000000010806000000', 'hex');
  const zip = await zipOf({ 'SKILL.md': skillText('週報'), 'assets/logo.png': picture });
  await importSkills(here.member, here.workspace, zip);
  const params = { id: here.workspace.id, name: '週報' };
  const { exportUrl } = await here.member.api(library.get, { params });
  const download = (path: string) => fetch(new URL(path, server.url));

  await importSkills(
    there.member,
    there.workspace,
    Buffer.from(await (await download(exportUrl)).arrayBuffer()),
  );
  const { items } = await there.member.api(library.preview, {
    ...at(there.workspace),
    file: new File([zip], 'a.zip'),
  });
  expect(items).toMatchObject([{ name: '週報', clash: 'same' }]);
  expect(
    (await here.member.api(library.file, { params, query: { path: 'assets/logo.png' } })).text,
  ).toBeNull();

  expect((await download(exportUrl.replace(here.workspace.id, there.workspace.id))).status).toBe(404);
  await server.clock.advance(DAY);
  expect((await download(exportUrl)).status).toBe(404);
});
