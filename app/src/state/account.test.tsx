import { authApi } from '@aiteam/contract/auth';
import { searchApi } from '@aiteam/contract/search';
import { workspaceApi } from '@aiteam/contract/workspaces';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { queryClient, readCache, writeCache } from '@/api';
import { fakeApi, listOf, renderScreen, startServices, workspace } from '@/testing';
import { signOut } from './account';
import { offlineCache } from './offlineCache';
import { useSession } from './session';

function outbox(warning?) {
  const stop = jest.fn();
  const start = ({ storageKey }) => {
    void AsyncStorage.setItem(storageKey('outbox'), 'hello');
    return stop;
  };
  return { start, stop, signOutWarning: () => warning };
}

const storedOutboxes = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.endsWith('outbox'));

test('signing out works offline, stops services and deletes what they stored', async () => {
  const service = outbox();
  fakeApi.fail(authApi.signOut, 'offline');
  await startServices([service]);
  expect(await signOut()).toBe(true);
  expect(service.stop).toHaveBeenCalledTimes(1);
  expect(await storedOutboxes()).toEqual([]);
});

test('a session that expires keeps what was stored', async () => {
  await startServices([outbox()]);
  useSession.setState({ session: null });
  expect(await storedOutboxes()).toHaveLength(1);
});

test('signing out asks first when something would be lost', async () => {
  await renderScreen(<></>, { services: [outbox('One message is unsent.')] });
  let signedOut;
  act(() => void signOut().then((answer) => (signedOut = answer)));
  await screen.findByText('One message is unsent.');
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  await waitFor(() => expect(signedOut).toBe(false));
  expect(useSession.getState().session).not.toBeNull();
});

test('answers come back from the device, except for searches', async () => {
  const account = { token: 'test-token', storageKey: (name) => name };
  const search = { params: { id: workspace.id }, query: { q: 'budget' } };
  await startServices();
  const stop = offlineCache.start(account);
  writeCache(workspaceApi.list, {}, listOf([workspace]));
  writeCache(searchApi.messages, search, listOf([]));
  await waitFor(async () => expect(await AsyncStorage.getItem('queries')).not.toBeNull());

  queryClient.clear();
  await offlineCache.restore(account);
  expect(readCache(workspaceApi.list).items).toEqual([workspace]);
  expect(readCache(searchApi.messages, search)).toBeUndefined();
  stop();
});
