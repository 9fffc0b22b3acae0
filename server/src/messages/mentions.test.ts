import { agentApi } from '@aiteam/contract/agents';
import { messageApi } from '@aiteam/contract/messages';
import { userApi } from '@aiteam/contract/users';
import { expect, it } from 'vitest';
import { at, makeTeam, say } from '../testing/factories';
import { useServer } from '../testing/server';

const server = useServer();

const rename = (user, displayName) => user.api(userApi.update, { body: { displayName } });

it('keeps a mention with its member when the name passes to someone else, also through an edit', async () => {
  const { admin, member, general } = await makeTeam(server);
  await rename(member, 'Robin');
  const message = await say(admin, general, '@Robin hello');
  await rename(member, 'Sam');
  await rename(admin, 'Robin');

  expect((await admin.api(messageApi.get, at(message))).mentions).toEqual([member.id]);
  const edited = await admin.api(messageApi.edit, { ...at(message), body: { text: '@Robin hello again' } });
  expect(edited.mentions).toEqual([member.id]);
});

it('tells namesakes apart by who was picked', async () => {
  const { admin, member, workspace, general } = await makeTeam(server);
  const agent = await admin.api(agentApi.create, {
    ...at(workspace),
    body: { name: 'Alex', templateId: 'researcher' },
  });
  await rename(member, 'Alex');
  for (const { id } of [agent, member])
    expect((await say(admin, general, '@Alex hello', { mentionHints: [id] })).mentions).toEqual([id]);
});
