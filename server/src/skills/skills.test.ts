import { agentApi } from '@aiteam/contract/agents';
import { skillApi } from '@aiteam/contract/skills';
import { expect, it } from 'vitest';
import { at, expectRefusal, makeAgent, makeTeam } from '../testing/factories';
import { useServer } from '../testing/server';

const server = useServer();

it("refuses an outsider, another member's change and an unknown skill", async () => {
  const { admin, member, outsider, workspace } = await makeTeam(server);
  const scout = await makeAgent(admin, workspace);
  await expectRefusal(outsider.api(skillApi.list, at(scout)), 'not_found');
  await expectRefusal(
    member.api(skillApi.remove, { params: { id: scout.id, name: 'fact-check' } }),
    'forbidden',
  );
  await expectRefusal(admin.api(skillApi.add, { ...at(scout), body: { name: '../templates' } }), 'not_found');
  expect((await member.api(skillApi.list, at(scout))).items).toHaveLength(scout.skills.length);
});

it('adds, turns off and removes skills', async () => {
  const { admin, workspace } = await makeTeam(server);
  const blank = await admin.api(agentApi.create, { ...at(workspace), body: { name: 'Blank' } });
  for (const name of ['catch-up', 'copy-edit', 'fact-check'])
    await admin.api(skillApi.add, { ...at(blank), body: { name } });
  await admin.api(skillApi.toggle, { params: { id: blank.id, name: 'copy-edit' }, body: { enabled: false } });
  await admin.api(skillApi.remove, { params: { id: blank.id, name: 'fact-check' } });

  expect((await admin.api(skillApi.list, at(blank))).items).toMatchObject([
    { name: 'catch-up', enabled: true },
    { name: 'copy-edit', enabled: false },
  ]);
  expect((await admin.api(agentApi.get, at(blank))).skills).toEqual(['catch-up']);
});
