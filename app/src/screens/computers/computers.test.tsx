import { approvalApi } from '@aiteam/contract/approvals';
import { computerApi } from '@aiteam/contract/computers';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fakeApi, fakeSocket, listOf, renderScreen } from '@/testing';
import { ApprovalRequests } from './ApprovalRequests';
import ComputersScreen from './ComputersScreen';

const expiresAt = '2030-01-01T00:00:00.000Z';

test('a machine that is not ours is rejected, and a code that has gone can be replaced', async () => {
  let issued = 0;
  fakeApi.on(computerApi.list, listOf([]));
  fakeApi.on(computerApi.pairingCode, () => ({ id: `p${++issued}`, code: `00000${issued}`, expiresAt }));
  fakeApi.on(computerApi.pairing, ({ params }) => ({
    machine: params.id === 'p1' ? { name: 'Laptop', system: 'Linux', folder: '/x', check: 'AB12' } : null,
  }));
  fakeApi.on(computerApi.unlink, {});
  await renderScreen(<ComputersScreen />);
  fireEvent.press(await screen.findByRole('button', { name: 'Link computer' }));

  expect(await screen.findByText('AB12')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Not mine' }));
  expect(await screen.findByDisplayValue('000002')).toBeOnTheScreen();
  expect(fakeApi.callsTo(computerApi.unlink)).toMatchObject([{ params: { id: 'p1' } }]);

  fakeApi.fail(computerApi.pairing, 'not_found');
  act(() => fakeSocket.receive('stale', ['/computers/p2/pairing']));
  const replace = await screen.findByRole('button', { name: 'Get a new code' });
  fakeApi.on(computerApi.pairing, { machine: null });
  fireEvent.press(replace);
  expect(await screen.findByDisplayValue('000003')).toBeOnTheScreen();
});

test('a request from a private conversation shows what would be written, and leads nowhere', async () => {
  const action = { kind: 'write', path: 'txt\u202e.sh', content: 'echo hello' };
  const where = { computerName: 'Laptop', folder: '/x' };
  fakeApi.on(
    approvalApi.list,
    listOf([{ id: 'r1', agentId: 'a', askedBy: 'b', runId: null, ...where, action, expiresAt }]),
  );
  fakeApi.on(approvalApi.decide, {});
  await renderScreen(<ApprovalRequests />);

  expect(await screen.findByText('txt⟨U+202E⟩.sh')).toBeOnTheScreen();
  expect(screen.getByText('echo hello')).toBeOnTheScreen();
  expect(screen.getByText(/private conversation/)).toBeOnTheScreen();
  expect(screen.queryByText('View run')).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'Deny' }));
  await waitFor(() =>
    expect(fakeApi.callsTo(approvalApi.decide)).toMatchObject([{ body: { state: 'denied' } }]),
  );
});
