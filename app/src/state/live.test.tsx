import { memberApi } from '@aiteam/contract/members';
import { workspaceApi } from '@aiteam/contract/workspaces';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Text } from '@/components/Text';
import { buildMember, fakeApi, fakeSocket, listOf, renderScreen, startServices, workspace } from '@/testing';
import { emit } from './connection';
import { useMember } from './members';
import { useWorkspace } from './workspace';

const WorkspaceName = () => <Text>{useWorkspace()?.name}</Text>;
const renamed = listOf([{ ...workspace, name: 'Sales' }]);

test('a burst of stale events fetches the route once', async () => {
  await renderScreen(<WorkspaceName />);
  await screen.findByText('Design');
  fakeApi.on(workspaceApi.list, renamed);
  for (let count = 0; count < 5; count++) fakeSocket.receive('stale', ['/workspaces']);
  await screen.findByText('Sales');
  expect(fakeApi.callsTo(workspaceApi.list)).toHaveLength(2);
});

test('a connect fetches again, even while an older answer is on its way', async () => {
  let answerFirstCall;
  fakeApi.on(workspaceApi.list, () => new Promise((resolve) => (answerFirstCall = resolve)));
  await renderScreen(<WorkspaceName />);
  fakeApi.on(workspaceApi.list, renamed);
  fakeSocket.drop();
  fakeSocket.connect();
  answerFirstCall(listOf([workspace]));
  expect(await screen.findByText('Sales')).toBeOnTheScreen();
});

test('among 5,000 members, a change re-renders only the one who changed', async () => {
  const members = Array.from({ length: 5000 }, (_, index) => buildMember({ displayName: `Member ${index}` }));
  const rendered = jest.fn();
  function Name({ id }) {
    rendered(id);
    return <Text>{useMember(id)?.displayName}</Text>;
  }
  fakeApi.on(memberApi.list, listOf(members));
  await renderScreen(
    <>
      {members.slice(0, 3).map(({ memberId }) => (
        <Name key={memberId} id={memberId} />
      ))}
    </>,
  );
  await screen.findByText('Member 2');

  rendered.mockClear();
  act(() => fakeSocket.receive('member.updated', [{ ...members[1], displayName: 'Grace' }]));
  await waitFor(() => screen.getByText('Grace'));
  expect(rendered.mock.calls).toEqual([[members[1].memberId]]);
});

test('emit tells a refusal, a lost answer and being offline apart', async () => {
  const markRead = () => emit('read', { channelId: workspace.id, seq: 1 });
  await startServices();
  fakeSocket.answer('read', () => ({ error: { code: 'not_found', message: '', details: {} } }));
  await expect(markRead()).rejects.toMatchObject({ code: 'not_found' });
  fakeSocket.answer('read', () => Promise.reject(new Error('operation has timed out')));
  await expect(markRead()).rejects.toMatchObject({ code: 'timeout' });
  fakeSocket.drop();
  await expect(markRead()).rejects.toMatchObject({ code: 'offline' });
  expect(fakeSocket.sent).toHaveLength(2);
});
