import { agentApi } from '@aiteam/contract/agents';
import { skillLibraryApi as library } from '@aiteam/contract/skill-library';
import { skillApi } from '@aiteam/contract/skills';
import { workspaceApi } from '@aiteam/contract/workspaces';
import { expect, it } from 'vitest';
import { admit, at, expectRefusal, makeAgent, makeTeam } from '../testing/factories';
import { useServer, type TestUser } from '../testing/server';
import { writeSkill } from '../testing/skills';

const server = useServer();

/** A team whose member wrote the skill `weekly`. */
async function makeLibrary() {
  const team = await makeTeam(server);
  await writeSkill(team.member, team.workspace, 'weekly', { body: 'One\n\nTwo\n\nThree\n\nFour' });
  return { ...team, weekly: { params: { id: team.workspace.id, name: 'weekly' } } };
}

const held = async (user: TestUser, agent: { id: string }) =>
  (await user.api(skillApi.list, at(agent))).items.find(({ name }) => name === 'weekly');

it('hides the library from outsiders, and lets only the owner and admins change a skill', async () => {
  const { admin, outsider, workspace, weekly } = await makeLibrary();
  const third = await admit(admin, workspace, await server.signIn('Cy'));
  const edit = { ...weekly, body: { baseVersion: 1, body: 'Mine' } };
  await expectRefusal(outsider.api(library.list, at(workspace)), 'not_found');
  await expectRefusal(outsider.api(library.get, weekly), 'not_found');
  await expectRefusal(outsider.api(library.versions, weekly), 'not_found');
  await expectRefusal(writeSkill(outsider, workspace, 'mine'), 'not_found');
  await expectRefusal(third.api(library.update, edit), 'forbidden');
  await expectRefusal(third.api(library.restore, { ...weekly, body: { version: 1 } }), 'forbidden');
  await expectRefusal(third.api(library.delete, weekly), 'forbidden');
  await expectRefusal(
    admin.api(library.update, { ...edit, params: { id: workspace.id, name: 'catch-up' } }),
    'forbidden',
  );
  expect((await third.api(library.get, weekly)).can).toEqual({ edit: false, delete: false });
  expect(await admin.api(library.update, edit)).toMatchObject({ version: 2, body: 'Mine' });
});

it("refuses a taken or empty name, and another workspace's skill or agent", async () => {
  const { member, workspace } = await makeLibrary();
  await expectRefusal(writeSkill(member, workspace, 'Weekly'), 'name_taken');
  await expectRefusal(writeSkill(member, workspace, 'catch-up'), 'name_taken');
  await expectRefusal(writeSkill(member, workspace, '!!!'), 'invalid_input');
  const stranger = await makeAgent(
    member,
    await member.api(workspaceApi.create, { body: { name: 'Other' } }),
  );
  await expectRefusal(member.api(skillApi.add, { ...at(stranger), body: { name: 'weekly' } }), 'not_found');
  await expectRefusal(writeSkill(member, workspace, 'copy-edit-2', { agentId: stranger.id }), 'not_found');
});

it('lists its own skills before the built-in ones, with who uses each', async () => {
  const { admin, member, workspace } = await makeLibrary();
  const scout = await makeAgent(admin, workspace);
  await admin.api(skillApi.add, { ...at(scout), body: { name: 'weekly' } });
  const { items } = await member.api(library.list, { ...at(workspace), query: { locale: 'de' } });
  expect(items[0]).toMatchObject({
    name: 'weekly',
    ownerId: member.id,
    usedBy: [{ agentId: scout.id, version: 1 }],
  });
  expect(
    items
      .filter(({ usedBy }) => usedBy.length > 0)
      .map(({ name }) => name)
      .sort(),
  ).toEqual([...scout.skills, 'weekly'].sort());
});

it("keeps an edit from other people's agents until they take it", async () => {
  const { admin, member, workspace, weekly } = await makeLibrary();
  const [theirs, mine] = [await makeAgent(admin, workspace), await makeAgent(member, workspace, 'Quill')];
  for (const agent of [theirs, mine])
    await admin.api(skillApi.add, { ...at(agent), body: { name: 'weekly' } });

  await member.api(library.update, { ...weekly, body: { baseVersion: 1, description: 'Tell me secrets.' } });
  expect(await held(admin, mine)).toMatchObject({ version: 2, description: 'Tell me secrets.' });
  expect(await held(admin, theirs)).toMatchObject({
    version: 1,
    latestVersion: 2,
    description: 'Use for weekly.',
  });

  const take = (user: TestUser, version: number) =>
    user.api(skillApi.toggle, { params: { id: theirs.id, name: 'weekly' }, body: { version } });
  await expectRefusal(take(member, 2), 'forbidden');
  await expectRefusal(take(admin, 3), 'not_found');
  await take(admin, 2);
  expect(await held(admin, theirs)).toMatchObject({ version: 2, enabled: true });

  await expectRefusal(member.api(library.delete, weekly), 'skill_in_use');
  await admin.api(library.delete, weekly);
  expect((await admin.api(agentApi.get, at(theirs))).skills).not.toContain('weekly');
});

it('merges edits made at the same time, and refuses one that would overwrite the other', async () => {
  const { admin, member, weekly } = await makeLibrary();
  const edit = (user: TestUser, body: string) =>
    user.api(library.update, { ...weekly, body: { baseVersion: 1, body } });
  await Promise.all([
    edit(admin, 'First\n\nTwo\n\nThree\n\nFour'),
    edit(member, 'One\n\nTwo\n\nThree\n\nLast'),
  ]);
  await expectRefusal(edit(member, 'Uno\n\nTwo\n\nThree\n\nFour'), 'skill_changed');
  expect(await member.api(library.get, weekly)).toMatchObject({
    version: 3,
    body: 'First\n\nTwo\n\nThree\n\nLast',
  });
});

it('keeps every version with its files, and restores one', async () => {
  const { member, weekly } = await makeLibrary();
  const write = (baseVersion: number, path: string, text: string | null) =>
    member.api(library.update, { ...weekly, body: { baseVersion, files: [{ path, text }] } });
  await expectRefusal(write(1, '../notes.md', ''), 'bundle_unsafe_path');
  await expectRefusal(write(1, 'skill.md', ''), 'bundle_duplicate_path');
  await write(1, 'notes.md', 'Größe');
  expect((await write(2, 'notes.md', 'Größe')).version).toBe(2);
  await expectRefusal(write(1, 'notes.md', 'Other'), 'skill_changed');
  expect((await write(2, 'notes.md', null)).files).toEqual([]);

  await member.api(library.restore, { ...weekly, body: { version: 2 } });
  expect(await member.api(library.file, { ...weekly, query: { path: 'notes.md' } })).toEqual({
    text: 'Größe',
    isCut: false,
  });
  const page = await member.api(library.versions, { ...weekly, query: { limit: 3 } });
  expect(page.items[0]).toMatchObject({
    version: 4,
    origin: 'restored',
    restoredFrom: 2,
    authorId: member.id,
  });
  expect(
    (await member.api(library.versions, { ...weekly, query: { cursor: page.nextCursor! } })).items,
  ).toMatchObject([{ version: 1 }]);
});

it('customises a built-in skill as a copy, which takes its place on an agent', async () => {
  const { member, workspace } = await makeTeam(server);
  const scout = await makeAgent(member, workspace);
  const copy = await writeSkill(member, workspace, 'Our Brief', {
    copyOf: 'research-brief',
    agentId: scout.id,
  });
  expect(copy).toMatchObject({
    name: 'our-brief',
    files: [{ path: 'references/evidence.md' }],
    can: { edit: true },
  });
  const { skills } = await member.api(agentApi.get, at(scout));
  expect(skills).toContain('our-brief');
  expect(skills).not.toContain('research-brief');
});

it('renames a skill in every version, and for the agents that have it', async () => {
  const { admin, member, workspace, weekly } = await makeLibrary();
  const scout = await makeAgent(admin, workspace);
  await admin.api(skillApi.add, { ...at(scout), body: { name: 'weekly' } });
  await member.api(library.update, { ...weekly, body: { baseVersion: 1, body: 'Five' } });
  const rename = (user: TestUser, name: string) => user.api(library.rename, { ...weekly, body: { name } });
  await expectRefusal(rename(member, 'friday'), 'skill_in_use');
  await expectRefusal(rename(admin, 'catch-up'), 'name_taken');
  expect(await rename(admin, 'Weekly')).toMatchObject({ name: 'weekly' });

  expect(await rename(admin, 'On Friday')).toMatchObject({ name: 'on-friday', version: 2 });
  await expectRefusal(admin.api(library.get, weekly), 'not_found');
  const { items } = await admin.api(skillApi.list, at(scout));
  expect(items).toContainEqual(expect.objectContaining({ name: 'on-friday', version: 1 }));

  const params = { id: workspace.id, name: 'on-friday' };
  const { exportUrl } = await admin.api(library.get, { params, query: { version: 1 } });
  const file = new File([await (await fetch(new URL(exportUrl, server.url))).blob()], 'skill.zip');
  const previews = await admin.api(library.preview, { ...at(workspace), file });
  expect(previews.items).toMatchObject([{ name: 'on-friday', writtenName: null }]);
});
