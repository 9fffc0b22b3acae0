import { agentApi } from '@aiteam/contract/agents';
import { skillApi } from '@aiteam/contract/skills';
import { expect, it } from 'vitest';
import { at, expectRefusal, makeAgent, makeChannel, makeTeam } from '../testing/factories';
import { useServer } from '../testing/server';
import { writeSkill } from '../testing/skills';

const server = useServer();

it('refuses those who cannot read its instructions, and a taken name', async () => {
  const { admin, member, outsider, workspace } = await makeTeam(server);
  const scout = await makeAgent(admin, workspace);
  await expectRefusal(
    outsider.api(agentApi.duplicate, { ...at(scout), body: { name: 'Twin' } }),
    'not_found',
  );
  await expectRefusal(member.api(agentApi.duplicate, { ...at(scout), body: { name: 'Twin' } }), 'forbidden');
  await expectRefusal(admin.api(agentApi.duplicate, { ...at(scout), body: { name: 'scout' } }), 'name_taken');
});

it('copies the profile and the skills, and only the access that the copier could grant', async () => {
  const { admin, member, workspace } = await makeTeam(server);
  const scout = await makeAgent(member, workspace);
  const [open, secret] = [
    await makeChannel(member, workspace),
    await makeChannel(member, workspace, { isPrivate: true }),
  ];
  const settings = {
    systemPrompt: 'Be brief.',
    replyLanguage: 'ja',
    canClaimTasks: false,
    onlyWhenAddressed: true,
    dailyCreditCap: 9,
  } as const;
  await member.api(agentApi.update, {
    ...at(scout),
    body: { ...settings, canUseComputer: true, canReadChannelIds: [open.id], canPostChannelIds: [secret.id] },
  });
  await writeSkill(member, workspace, 'weekly', { agentId: scout.id });
  await member.api(skillApi.toggle, {
    params: { id: scout.id, name: 'fact-check' },
    body: { enabled: false },
  });
  await member.api(skillApi.remove, { params: { id: scout.id, name: 'research-brief' } });

  const { id } = await admin.api(agentApi.duplicate, { ...at(scout), body: { name: 'Twin' } });
  expect(await admin.api(agentApi.get, at({ id }))).toMatchObject({
    ...settings,
    name: 'Twin',
    ownerId: admin.id,
    icon: scout.icon,
    roleTitle: scout.roleTitle,
    canUseComputer: false,
  });
  expect(await member.api(agentApi.get, at({ id }))).toMatchObject({
    canReadChannelIds: [open.id],
    canPostChannelIds: [],
  });
  expect(await admin.api(skillApi.list, at({ id }))).toEqual(await admin.api(skillApi.list, at(scout)));
});
