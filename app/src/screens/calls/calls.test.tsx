import { randomUUID } from 'node:crypto';
import { callApi } from '@aiteam/contract/calls';
import { memberApi } from '@aiteam/contract/members';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, NativeModules } from 'react-native';
import { Screen } from '@/components/Screen';
import {
  buildMember,
  fakeApi,
  fakeSocket,
  listOf,
  me,
  myMembership,
  renderScreen,
  stopServices,
  workspace,
} from '@/testing';
import { fakeWebrtc } from '@/testing/fakeWebrtc';
import { CallBanner } from './CallBanner';
import { CallButton } from './CallButton';

jest.mock('react-native-webrtc', () => jest.requireActual('@/testing/fakeWebrtc').library);

const grace = buildMember();
const channel = { id: randomUUID(), workspaceId: workspace.id, joined: true, archived: false };
const mine = { peerId: 'm', memberId: me.id, muted: false };
const hers = (peerId) => ({ peerId, memberId: grace.memberId, muted: false });
const stateOf = (version, participants) => ({
  id: 'call',
  channelId: channel.id,
  startedBy: grace.memberId,
  version,
  participants,
});
const candidate = { type: 'candidate', candidate: 'candidate:1', sdpMid: '0', sdpMLineIndex: 0 };

const sent = (name) => fakeSocket.sent.filter(({ event }) => event === name).map(({ payload }) => payload);
const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));
const receive = (event, ...items) => act(async () => fakeSocket.receive(event, items));

async function openChannel(call = null) {
  fakeApi.on(memberApi.list, listOf([myMembership, grace]));
  fakeApi.on(callApi.current, { call });
  await renderScreen(
    <Screen title="general" actions={<CallButton channel={channel} />}>
      <CallBanner channel={channel} />
    </Screen>,
  );
}

async function startWith(...others) {
  const call = stateOf(2, [mine, ...others]);
  fakeSocket.answer('call.join', () => ({ data: { call, peerId: mine.peerId, iceServers: [] } }));
  await openChannel();
  await press('Call');
  await waitFor(() => expect(fakeWebrtc.connections).toHaveLength(others.length));
}

beforeEach(() => {
  NativeModules.WebRTCModule = {};
  fakeWebrtc.reset();
});
afterEach(() => act(async () => stopServices()));

it('explains a build without WebRTC', async () => {
  NativeModules.WebRTCModule = null;
  await openChannel();
  await press('Call');
  expect(await screen.findByText('Calls don’t work here')).toBeOnTheScreen();
  expect(sent('call.join')).toEqual([]);
});

it('explains a denied microphone, and leads to Settings', async () => {
  fakeWebrtc.permission = Promise.resolve(false);
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openChannel();
  await press('Call');
  expect(await screen.findByText('The microphone is blocked')).toBeOnTheScreen();
  await press('Open Settings');
  expect(openSettings).toHaveBeenCalled();
  expect(sent('call.join')).toEqual([]);
});

it('dims Call while one runs, and gives the microphone back when that one is full', async () => {
  fakeSocket.answer('call.join', () => ({ error: { code: 'call_full', details: { limit: 8 } } }));
  await openChannel(stateOf(1, [hers('a')]));
  expect(await screen.findByText('Grace')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Call' })).toBeDisabled();
  await press('Join call');
  expect(await screen.findByText('This call is full. It holds up to 8 people.')).toBeOnTheScreen();
  expect(sent('call.join')).toEqual([{ channelId: channel.id, callId: 'call' }]);
  expect(fakeWebrtc.streams).toMatchObject([{ released: true }]);
});

it('joins nothing when the user leaves while the phone is still asking', async () => {
  let allow;
  fakeWebrtc.permission = new Promise((resolve) => (allow = resolve));
  await openChannel();
  await press('Call');
  await press('Leave call');
  await act(async () => allow(true));
  expect(fakeWebrtc.streams).toMatchObject([{ released: true }]);
  expect(sent('call.join')).toEqual([]);
});

it('offers, mutes, says when the connection fails, and leaves', async () => {
  await startWith(hers('z'));
  const [connection] = fakeWebrtc.connections;
  expect(sent('call.signal')).toEqual([
    { from: 'm', to: 'z', signal: { type: 'offer', sdp: 'local offer' } },
  ]);
  act(() => connection.become('connected'));
  expect(screen.getByText('2 people in the call')).toBeOnTheScreen();

  await press('Mute');
  expect(connection.tracks).toEqual([{ enabled: false }]);
  expect(sent('call.mute')).toEqual([{ peerId: 'm', muted: true }]);

  act(() => connection.become('failed'));
  expect(await screen.findByText(/Audio couldn’t connect with Grace/)).toBeOnTheScreen();

  await press('Leave call');
  expect(sent('call.leave')).toEqual([{ peerId: 'm' }]);
  expect(connection.connectionState).toBe('closed');
  expect(fakeWebrtc.streams).toMatchObject([{ released: true }]);
});

it('answers when signals and states arrive out of order, and hangs up on someone who is gone', async () => {
  await startWith();
  await receive('call.signal', { from: 'a', to: 'm', signal: candidate });
  await receive('call.signal', { from: 'a', to: 'm', signal: { type: 'offer', sdp: 'remote' } });
  expect(fakeWebrtc.connections).toEqual([]);

  await receive('call.state', stateOf(3, [mine, hers('a')]), stateOf(1, []));
  expect(sent('call.signal')).toMatchObject([{ to: 'a', signal: { type: 'answer', sdp: 'local answer' } }]);
  expect(fakeWebrtc.connections).toMatchObject([{ candidates: [candidate] }]);

  await receive('call.state', stateOf(4, [mine]));
  expect(fakeWebrtc.connections).toMatchObject([{ connectionState: 'closed' }]);
  expect(screen.getByText('Waiting for others')).toBeOnTheScreen();
});

it.each([
  ['The call has ended', () => receive('call.state', stateOf(3, []))],
  ['You’re no longer in the call', () => receive('call.state', stateOf(3, [hers('z')]))],
  [
    'You joined this call on another device',
    () => receive('call.state', stateOf(3, [{ ...mine, peerId: 'n' }])),
  ],
  ['The connection was lost, so you left the call', () => act(async () => fakeSocket.drop())],
])('stops sending audio and says "%s"', async (text, happen) => {
  await startWith(hers('z'));
  await happen();
  expect(await screen.findByText(text)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Leave call' })).toBeNull();
  expect(fakeWebrtc.connections).toMatchObject([{ connectionState: 'closed' }]);
  expect(fakeWebrtc.streams).toMatchObject([{ released: true }]);
});
