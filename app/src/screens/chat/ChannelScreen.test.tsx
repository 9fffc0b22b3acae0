import { randomUUID } from 'node:crypto';
import { attachmentApi } from '@aiteam/contract/attachments';
import { channelApi } from '@aiteam/contract/channels';
import { memberApi } from '@aiteam/contract/members';
import { messageApi } from '@aiteam/contract/messages';
import { savedApi } from '@aiteam/contract/saved';
import { taskApi } from '@aiteam/contract/tasks';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { Linking } from 'react-native';
import { dispatchCommand } from 'react-native/Libraries/ReactNative/RendererProxy';
import { MessageLayout } from '@/screens/messages/MessageLayout';
import { draftFiles, drafts } from '@/state/drafts';
import { outbox } from '@/state/outbox';
import { chooseTheme } from '@/state/preferences';
import { timelineSync } from '@/state/timelines';
import { buildMember, fakeApi, fakeSocket, listOf, me, renderScreen, workspace } from '@/testing';
import ChannelScreen from './ChannelScreen';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
}));
jest.mock('@/screens/messages/MessageLayout', () => ({
  MessageLayout: jest.fn(jest.requireActual('@/screens/messages/MessageLayout').MessageLayout),
}));

const channel = {
  id: randomUUID(),
  workspaceId: workspace.id,
  kind: 'channel',
  name: 'general',
  topic: '',
  memberCount: 2,
  joined: true,
  lastSeq: 3,
  lastReadSeq: 3,
  can: { post: true },
};

const buildMessage = (seq, fields = {}) => ({
  id: randomUUID(),
  workspaceId: workspace.id,
  channelId: channel.id,
  seq,
  revision: seq,
  clientId: randomUUID(),
  authorId: 'grace',
  authorType: 'person',
  authorName: 'Grace',
  text: `Note ${seq}`,
  notice: null,
  parentId: null,
  replyCount: 0,
  quotedId: null,
  mentions: [],
  mentionLabels: [],
  attachmentIds: [],
  attachments: [],
  reactions: [],
  taskIds: [],
  deleted: false,
  createdAt: new Date(Date.now() - 60_000 + seq).toISOString(),
  editedAt: null,
  ...fields,
});

const messages = [buildMessage(3), buildMessage(2, { text: 'Renew the **domain**' }), buildMessage(1)];

async function openChannel() {
  fakeApi.on(channelApi.get, channel);
  fakeApi.on(channelApi.list, listOf([channel]));
  fakeApi.on(savedApi.ids, listOf([]));
  fakeApi.on(messageApi.list, { ...listOf(messages), newerCursor: null, revision: 3 });
  fakeApi.on(messageApi.changes, { items: [], revision: 3, tooMany: false });
  fakeSocket.answer('read', ({ seq }) => ({ data: { lastReadSeq: seq, unreadCount: 0 } }));
  const view = await renderScreen(<ChannelScreen workspaceId={workspace.id} channelId={channel.id} />, {
    services: [timelineSync, outbox, drafts, draftFiles],
  });
  await screen.findByText('Note 3');
  await act(async () => {});
  return view;
}

const sent = () =>
  fakeSocket.sent.filter(({ event }) => event === 'message.send').map(({ payload }) => payload);
const press = async (role, name) =>
  fireEvent.press(await screen.findByRole(role, { name }), { nativeEvent: {} });

test('a message shows before the server answers, and once after it', async () => {
  await openChannel();
  let answer;
  fakeSocket.answer('message.send', () => new Promise((resolve) => (answer = resolve)));
  fireEvent.changeText(screen.getByLabelText('Message'), 'Hello');
  await press('button', 'Send');
  expect(screen.getByText('Hello')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(sent()).toMatchObject([{ channelId: channel.id, text: 'Hello' }]);

  const delivered = buildMessage(4, { text: 'Hello', authorId: me.id, clientId: sent()[0].clientId });
  await act(async () => {
    fakeSocket.receive('message.new', [delivered]);
    answer({ data: delivered });
  });
  expect(screen.getAllByText('Hello')).toHaveLength(1);
  expect(screen.getAllByTestId('message')).toHaveLength(4);
});

test('a mention is written into the field each time, with the count of edits that a phone checks', async () => {
  fakeApi.on(memberApi.list, listOf([buildMember({ displayName: 'Scout' })]));
  await openChannel();
  const field = screen.getByLabelText('Message');
  for (const eventCount of [1, 2]) {
    fireEvent(field, 'change', { nativeEvent: { text: '@', eventCount } });
    fireEvent.changeText(field, '@');
    await press('button', /Scout/);
    const [, ...command] = dispatchCommand.mock.calls.at(-1);
    expect(command).toEqual(['setTextAndSelection', [eventCount, '@Scout ', 7, 7]]);
    fireEvent.changeText(field, '');
  }
});

test('what was typed is still there when the phone turns dark', async () => {
  await openChannel();
  fireEvent.changeText(screen.getByLabelText('Message'), 'Half a thought');
  expect(screen.getByLabelText('Message')).toHaveProp('defaultValue', '');
  act(() => chooseTheme('dark'));
  expect(screen.getByLabelText('Message')).toHaveProp('defaultValue', 'Half a thought');
});

test('a new message draws its own row, and no other', async () => {
  await openChannel();
  MessageLayout.mockClear();
  const arrival = buildMessage(4);
  await act(async () => fakeSocket.receive('message.new', [arrival]));
  await screen.findByText('Note 4');
  const drawn = new Set(MessageLayout.mock.calls.map(([{ createdAt }]) => createdAt));
  expect([...drawn]).toEqual([arrival.createdAt]);
});

test("a long press opens the menu, which copies another's message and cannot delete it", async () => {
  await openChannel();
  fireEvent(screen.getByText('Note 3'), 'longPress');
  await screen.findByRole('menuitem', { name: 'Quote' });
  expect(screen.queryByRole('menuitem', { name: 'Delete' })).toBeNull();
  await press('menuitem', 'Copy text');
  await waitFor(() => expect(setStringAsync).toHaveBeenCalledWith('Note 3'));
});

test('a long press makes a task of a message', async () => {
  await openChannel();
  fakeApi.on(taskApi.create, ({ body }) => ({ ...body, id: randomUUID(), workspaceId: workspace.id }));
  fireEvent(screen.getByText('domain'), 'longPress');
  await press('menuitem', 'Create task');
  await press('button', 'Create');
  await screen.findByText('Task created');
  expect(fakeApi.callsTo(taskApi.create)).toMatchObject([
    { body: { title: 'Renew the domain', channelId: channel.id, sourceMessageId: messages[1].id } },
  ]);
});

test('a denied camera is explained, with the way to Settings', async () => {
  await openChannel();
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await press('button', 'Attach files');
  await press('menuitem', 'Camera');
  await screen.findByText('Camera access is off');
  await press('button', 'Open Settings');
  await waitFor(() => expect(openSettings).toHaveBeenCalled());
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

test('a file that could not go up goes by itself after a restart', async () => {
  const first = await openChannel();
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'file:///cache/a.pdf', name: 'a.pdf', size: 5 }] });
  fakeApi.fail(attachmentApi.upload, 'offline');
  await press('button', 'Attach files');
  await press('menuitem', 'File');
  await screen.findByRole('button', { name: 'Upload a.pdf again' });
  first.unmount();

  const attachment = { id: randomUUID(), kind: 'file', sizeBytes: 5, createdAt: new Date().toISOString() };
  fakeApi.on(attachmentApi.upload, attachment);
  fakeSocket.answer('message.send', () => new Promise(() => {}));
  await openChannel();
  await waitFor(() => expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled());
  await press('button', 'Send');
  expect(sent()).toMatchObject([{ attachmentIds: [attachment.id] }]);
});
