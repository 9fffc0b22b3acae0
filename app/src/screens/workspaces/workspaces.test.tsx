import { workspaceApi } from '@aiteam/contract/workspaces';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildWorkspace, currentRoute, fakeApi, renderScreen } from '@/testing';
import WorkspacesScreen from './WorkspacesScreen';

async function startCreating(name) {
  await renderScreen(<WorkspacesScreen />);
  fireEvent.press(await screen.findByRole('button', { name: 'Create a workspace' }));
  fireEvent.changeText(await screen.findByLabelText('Workspace name'), name);
}

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

test('a name over the limit is refused beside its field', async () => {
  await startCreating('x'.repeat(51));
  press('Create');
  expect(await screen.findByText('Use at most 50 characters.')).toBeOnTheScreen();
  expect(fakeApi.callsTo(workspaceApi.create)).toEqual([]);
});

test('a new workspace opens, and is made once however often Create is pressed', async () => {
  const created = buildWorkspace({ name: 'Sales' });
  fakeApi.on(workspaceApi.create, created);
  await startCreating('  Sales ');
  press('Create');
  press('Create');
  await waitFor(() => expect(currentRoute().params.workspaceId).toBe(created.id));
  expect(fakeApi.callsTo(workspaceApi.create).map(({ body }) => body)).toEqual([{ name: 'Sales' }]);
});
