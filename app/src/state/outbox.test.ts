import { fakeSocket, me, startServices, stopServices } from '@/testing';
import { discardUnsent, hasFailed, inOrder, outbox, retryUnsent, sendMessage, useOutbox } from './outbox';

const send = (text, fields = {}) =>
  sendMessage({ channelId: 'general', parentId: null, text, attachmentIds: [], mentionHints: [], ...fields });
const attempts = () => fakeSocket.sent.map(({ payload }) => payload.text);
const unsent = () => inOrder(useOutbox.getState());
const accept = (draft) => ({ data: draft });
const refuse = (code, details = {}) => ({ error: { code, details, message: code } });
const pass = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);

async function start() {
  await startServices([outbox]);
  jest.useFakeTimers();
}

async function failFirst() {
  await start();
  fakeSocket.answer('message.send', (draft) => (draft.text === '1' ? refuse('internal') : accept(draft)));
  send('1');
  send('2');
  await pass(60);
}

afterEach(() => jest.useRealTimers());

test('messages written offline outlast a restart, and go once and in order', async () => {
  await startServices([outbox]);
  fakeSocket.drop();
  for (const text of ['1', '2', '3']) send(text);
  expect(outbox.signOutWarning()).toBe('3 messages have not been sent, and will be lost.');
  stopServices();
  expect(unsent()).toEqual([]);

  fakeSocket.answer('message.send', accept);
  await start();
  await pass(60);
  expect([attempts(), unsent()]).toEqual([['1', '2', '3'], []]);
});

test('three failures hold the later messages until Retry, which reuses the clientId', async () => {
  await failFirst();
  expect([attempts(), unsent().map(hasFailed)]).toEqual([
    ['1', '1', '1'],
    [true, false],
  ]);

  fakeSocket.answer('message.send', accept);
  retryUnsent(unsent()[0]);
  await pass(1);
  expect(attempts().slice(3)).toEqual(['1', '2']);
  expect(new Set(fakeSocket.sent.map(({ payload }) => payload.clientId)).size).toBe(2);
});

test('a failure holds no other conversation, and Discard lets its own go on', async () => {
  await failFirst();
  send('reply', { parentId: 'root' });
  await pass(1);
  discardUnsent(unsent()[0]);
  await pass(1);
  expect([attempts().slice(3), unsent()]).toEqual([['reply', '2'], []]);
});

test('a message that arrived without its acknowledgement leaves the outbox', async () => {
  await failFirst();
  const { clientId } = unsent()[0].draft;
  fakeSocket.receive('message.new', [{ clientId, authorId: 'someone else' }]);
  expect(unsent()).toHaveLength(2);
  fakeSocket.receive('message.new', [{ clientId, authorId: me.id }]);
  await pass(1);
  expect(unsent()).toEqual([]);
});

test('being told to slow down, or losing the link, is not a failure', async () => {
  await start();
  fakeSocket.answer('message.send', () => refuse('rate_limited', { retryAfterMs: 10_000 }));
  send('1');
  await pass(45);
  expect(attempts()).toHaveLength(5);

  fakeSocket.answer('message.send', () => {
    fakeSocket.drop();
    throw new Error('No acknowledgement');
  });
  await pass(60);
  expect(unsent()).toMatchObject([{ failures: 0 }]);
});
