import { randomUUID } from 'node:crypto';
import { agentApi } from '@aiteam/contract/agents';
import { templateApi } from '@aiteam/contract/templates';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { currentRoute, fakeApi, listOf, renderScreen, workspace } from '@/testing';
import TemplatesScreen from './TemplatesScreen';

const template = (id, name, role, topic, skill) => ({
  id,
  name,
  role,
  topic,
  description: `A ${role}`,
  icon: 'search',
  skillSummaries: [{ name: id, title: skill, description: `Does a ${skill}` }],
});

async function openLibrary() {
  const agent = { id: randomUUID(), workspaceId: workspace.id };
  fakeApi.on(
    templateApi.list,
    listOf([
      template('researcher', 'Sage', 'Research Analyst', 'research', 'Fact check'),
      template('writer', 'Quill', 'Writer', 'writing', 'Copy edit'),
    ]),
  );
  fakeApi.on(agentApi.create, ({ body }) => ({ ...agent, ...body }));
  await renderScreen(<TemplatesScreen workspaceId={workspace.id} />);
  // Jest lays nothing out, and the grid waits to learn its width.
  fireEvent(await screen.findByTestId('templates'), 'layout', { nativeEvent: { layout: { width: 358 } } });
  return agent;
}

async function createAs(name) {
  fireEvent.changeText(await screen.findByLabelText('Name'), name);
  fireEvent.press(screen.getByRole('button', { name: 'Create agent' }));
}

const sentBodies = () => fakeApi.callsTo(agentApi.create).map(({ body }) => body);

test('an agent is added from a template that a filter and a search found', async () => {
  const agent = await openLibrary();
  fireEvent.press(screen.getByRole('checkbox', { name: 'Writing' }));
  expect(screen.queryByText('Research Analyst')).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'Clear' }));
  fireEvent.changeText(screen.getByLabelText('Search templates'), 'fact');
  expect(screen.getByText('1 template')).toBeOnTheScreen();

  fireEvent.press(screen.getByText('Research Analyst'));
  expect(await screen.findByText('Does a Fact check')).toBeOnTheScreen();
  await createAs('Scout');
  await waitFor(() => expect(currentRoute()).toMatchObject({ name: 'Agent', params: { agentId: agent.id } }));
  expect(sentBodies()).toEqual([{ name: 'Scout', templateId: 'researcher' }]);
});

test('a blank agent with a taken name is refused beside the field, and keeps what was typed', async () => {
  await openLibrary();
  fakeApi.fail(agentApi.create, 'name_taken');
  fireEvent.press(screen.getByRole('button', { name: 'Start blank' }));
  fireEvent.changeText(await screen.findByLabelText('Instructions'), 'Be brief.');
  await createAs('Ada');
  expect(await screen.findByText('That name is already taken.')).toBeOnTheScreen();

  await createAs('Bea');
  await waitFor(() =>
    expect(sentBodies()[1]).toEqual({ name: 'Bea', roleTitle: '', systemPrompt: 'Be brief.' }),
  );
});
