import { workspaceApi } from '@aiteam/contract/workspaces';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Linking } from 'react-native';
import { Screen } from '@/components/Screen';
import { Providers } from '@/Providers';
import { buildWorkspace, fakeApi, listOf, setWindowWidth, startServices, workspace } from '@/testing';
import { AppNavigation } from './AppNavigation';
import { linking } from './linking';
import { navigate, navigationRef } from './navigate';
import { routeTable } from './routes';

const workspaceId = workspace.id;
const heading = (name) => screen.findByRole('heading', { name });
const stack = () => navigationRef.getRootState().routes.map(({ name, params }) => [name, params.workspaceId]);

// Each screen shows only its name, so that these tests are about navigation alone.
function mockScreen(name) {
  return <Screen title={name} />;
}
for (const [name, route] of routeTable) route.load = async () => ({ default: () => mockScreen(name) });
jest.mock('@/screens/home/HomeScreen', () => () => mockScreen('Home'));

async function openApp(width) {
  setWindowWidth(width);
  await startServices();
  render(<AppNavigation />, { wrapper: Providers });
  await act(async () => {});
  await heading('Home');
}

test.each([...routeTable])('the URL of %s leads to it', (name, { path }) => {
  const { routes } = linking.getStateFromPath(`/app/${path.replace(/:\w+/g, 'x1')}`, linking.config);
  const top = routes.at(-1);
  expect((top.state?.routes[0] ?? top).name).toBe(name);
  if (path.startsWith('w/')) expect(routes[0]).toMatchObject({ name: 'Tabs', params: { workspaceId: 'x1' } });
});

test('a phone has tabs, and a thread covers its channel', async () => {
  await openApp(390);
  fireEvent.press(screen.getByRole('tab', { name: 'Tasks' }));
  await heading('Tasks');
  act(() => navigate('Channel', { workspaceId, channelId: 'c' }));
  act(() => navigate('Thread', { workspaceId, messageId: 'm' }));
  await heading('Thread');
  expect(screen.queryByRole('heading', { name: 'Channel' })).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  await heading('Channel');
});

test('a link opens its screen however slowly the app starts, and Back leads to its workspace', async () => {
  const backListeners = jest.spyOn(BackHandler, 'addEventListener');
  const link = `aiteam://app/w/${workspaceId}/channels/c`;
  Linking.getInitialURL.mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 1000, link)));
  await startServices();
  render(<AppNavigation />, { wrapper: Providers });
  await heading('Channel');
  act(() => void backListeners.mock.calls.findLast(([, onBack]) => onBack()));
  await heading('Home');
});

test('from 1200 px a thread opens beside its channel', async () => {
  await openApp(1280);
  act(() => navigate('Channel', { workspaceId, channelId: 'c' }));
  act(() => navigate('Thread', { workspaceId, messageId: 'm' }));
  await heading('Thread');
  await heading('Channel');
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(stack().map(([name]) => name)).toEqual(['Tabs', 'Channel']);
});

test('a screen of another workspace leaves nothing of this one under it', async () => {
  const sales = buildWorkspace({ name: 'Sales' });
  fakeApi.on(workspaceApi.list, listOf([workspace, sales]));
  await openApp(390);
  act(() => navigate('Members', { workspaceId }));
  act(() => navigate('Task', { workspaceId: sales.id, taskId: 't' }));
  await heading('Task');
  expect(stack()).toEqual([
    ['Tabs', sales.id],
    ['Task', sales.id],
  ]);
});
