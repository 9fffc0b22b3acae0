import { joinRequestApi } from '@aiteam/contract/invites';
import { memberApi } from '@aiteam/contract/members';
import { workspaceApi } from '@aiteam/contract/workspaces';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildMember, fakeApi, listOf, myMembership, renderScreen, workspace } from '@/testing';
import MembersScreen from './MembersScreen';

const show = () => renderScreen(<MembersScreen workspaceId={workspace.id} />);

test('a time-out offers Retry, and former members are left out', async () => {
  fakeApi.on(joinRequestApi.queue, listOf([]));
  fakeApi.fail(memberApi.list, 'timeout');
  await show();
  await screen.findByText('The server took too long to answer.');

  fakeApi.on(memberApi.list, listOf([myMembership, buildMember({ leftAt: '2027-01-02T09:00:00.000Z' })]));
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  await screen.findByText('Ada (you)');
  expect(screen.queryByText('Grace')).toBeNull();
});

test('a plain member never asks for the join requests', async () => {
  fakeApi.on(workspaceApi.list, listOf([{ ...workspace, role: 'member', can: { manage: false } }]));
  await show();
  await screen.findByText('Ada (you)');
  expect(fakeApi.callsTo(joinRequestApi.queue)).toEqual([]);
});

test('a failed approval says why and keeps the request', async () => {
  fakeApi.on(
    joinRequestApi.queue,
    listOf([{ id: 'r', workspaceId: workspace.id, displayName: 'Grace', createdAt: myMembership.joinedAt }]),
  );
  fakeApi.fail(joinRequestApi.decide, 'offline');
  await show();
  fireEvent.press(await screen.findByRole('button', { name: 'Approve Grace' }));
  await screen.findByText('The server can’t be reached. Check your connection.');
  expect(await screen.findByRole('button', { name: 'Approve Grace', disabled: false })).toBeOnTheScreen();
});
