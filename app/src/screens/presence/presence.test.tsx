import { memberApi } from '@aiteam/contract/members';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Profiler, useEffect } from 'react';
import { MemberAvatar } from '@/components/MemberAvatar';
import { MemberRow } from '@/components/MemberRow';
import { useMember, useMembers } from '@/state/members';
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

test('after a drop, what was known shows again only once the snapshot has arrived', async () => {
  await showGrace();
  await act(async () => fakeSocket.drop());
  let answer;
  fakeApi.on(memberApi.list, () => new Promise((resolve) => (answer = resolve)));
  await act(async () => fakeSocket.connect());
  await waitFor(() => expect(answer).toBeDefined());
  expect(screen.queryByLabelText('Active')).toBeNull();

  await act(async () => answer(listOf([myMembership, { ...grace, presence: 'away' }])));
  await screen.findByLabelText('Away');
});

test('a change re-renders that member’s mark and nothing else', async () => {
  const rendered: string[] = [];
  function Byline({ memberId }) {
    const name = useMember(memberId)?.displayName;
    const everyone = useMembers().data;
    useEffect(() => void rendered.push(`${name}, one of ${everyone?.length}`));
    return (
      <Profiler id={`${name}’s avatar`} onRender={(id) => rendered.push(id)}>
        <MemberAvatar memberId={memberId} />
      </Profiler>
    );
  }
  fakeApi.on(memberApi.list, listOf([myMembership, grace]));
  await renderScreen(
    <>
      <Byline memberId={grace.memberId} />
      <Byline memberId={myMembership.memberId} />
    </>,
    { services: [presenceSync] },
  );
  await waitFor(() => expect(screen.getAllByLabelText('Active')).toHaveLength(2));

  rendered.length = 0;
  await act(async () => fakeSocket.receive('presence', [{ ...grace, presence: 'away' }]));
  await screen.findByLabelText('Away');
  expect(rendered).toEqual(['Grace’s avatar']);
});

test('an avatar inside a row opens the card without pressing the row, but not in a picker', async () => {
  const onPress = jest.fn();
  fakeApi.on(memberApi.list, listOf([myMembership, grace]));
  await renderScreen(
    <>
      <MemberRow memberId={grace.memberId} onPress={onPress} />
      <MemberRow memberId={myMembership.memberId} onPress={onPress} opensCard={false} />
    </>,
  );
  fireEvent.press(await screen.findByTestId('avatar'));
  await screen.findByRole('button', { name: 'Message' });
  expect(onPress).not.toHaveBeenCalled();
});

test('a change that arrives after a later one is dropped', async () => {
  await showGrace();
  await act(async () => {
    fakeSocket.receive('presence', [{ ...grace, presence: 'away', presenceVersion: 2 }]);
    fakeSocket.receive('presence', [{ ...grace, presence: 'active', presenceVersion: 1 }]);
    fakeSocket.receive('member.updated', [{ ...grace, displayName: 'Grace Hopper', presenceVersion: 1 }]);
  });
  fireEvent.press(screen.getByRole('button', { name: 'View profile' }));
  await screen.findByText('Grace Hopper');
  expect(screen.getByText('Away')).toBeOnTheScreen();
});
