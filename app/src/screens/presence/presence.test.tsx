import { memberApi } from '@aiteam/contract/members';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { MemberAvatar } from '@/components/MemberAvatar';
import { presenceSync } from '@/state/presence';
import { buildMember, fakeApi, fakeSocket, listOf, myMembership, renderScreen } from '@/testing';


const grace = buildMember();

async function showGrace() {
  fakeApi.on(memberApi.list, listOf([myMembership, grace]));
  await renderScreen(<MemberAvatar memberId={grace.memberId} />, { services: [presenceSync] });
  await screen.findByLabelText('Active');
}

test('each connect reports the foreground, and no state shows while disconnected', async () => {
  await showGrace();
  await act(async () => fakeSocket.drop());
  expect(screen.queryByLabelText('Active')).toBeNull();

  await act(async () => fakeSocket.connect());
  await screen.findByLabelText('Active');
  const report = { event: 'presence.foreground', payload: { foreground: true } };
  expect(fakeSocket.sent).toEqual([report, report]);
});

test('the card follows a change live', async () => {
  await showGrace();
  fireEvent.press(screen.getByRole('button', { name: 'View profile' }));
  await screen.findByRole('button', { name: 'Message' });

  const status = { emoji: '🌴', text: 'On leave', expiresAt: null };
  await act(async () => fakeSocket.receive('presence', [{ ...grace, presence: 'away', status }]));
  await screen.findByText('Away');
  expect(screen.getByText('🌴 On leave')).toBeOnTheScreen();
});
