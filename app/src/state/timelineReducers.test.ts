import fc from 'fast-check';
import { caughtUp, fromPage, hasGap, trimmed, withChanges, withPage } from './timelineReducers';

const message = (seq, revision, fields = {}) => ({
  id: `m${seq}`,
  channelId: 'general',
  parentId: null,
  seq,
  revision,
  text: '',
  reactions: [],
  deleted: false,
  replyCount: 0,
  ...fields,
});
const page = (items, revision, cursors = {}) => ({
  items,
  revision,
  nextCursor: null,
  newerCursor: null,
  ...cursors,
});
const open = (...args) => fromPage('general', null, page(...args));
const seqs = ({ messages }) => messages.map(({ seq }) => seq);

test('a skipped revision is a gap until it has been fetched', () => {
  const skipped = withChanges(open([message(1, 1)], 1), [message(3, 3)]);
  expect(hasGap(skipped)).toBe(true);
  const mended = caughtUp(skipped, { items: [message(2, 2), message(3, 3)], revision: 3 });
  expect([hasGap(mended), seqs(mended)]).toEqual([false, [1, 2, 3]]);
});

test('replies and other channels stay out, and untouched messages keep their identity', () => {
  const before = open([message(1, 1)], 1);
  const after = withChanges(before, [
    message(2, 2, { parentId: 'm1' }),
    message(9, 3, { channelId: 'other' }),
  ]);
  expect(after).toMatchObject({ revision: 2, lastSeq: 2, messages: [{ seq: 1 }] });
  expect(after.messages[0]).toBe(before.messages[0]);
});

test('a deleted message stays only while it has replies', () => {
  const deletions = [message(1, 3, { deleted: true, replyCount: 1 }), message(2, 4, { deleted: true })];
  expect(seqs(withChanges(open([message(2, 2), message(1, 1)], 2), deletions))).toEqual([1]);
});

test('a stretch in the past takes nothing from outside it', () => {
  const past = open([message(5, 5)], 9, { nextCursor: '5', newerCursor: '5' });
  expect(seqs(withChanges(past, [message(10, 10), message(2, 11)]))).toEqual([5]);
});

test('a page that was overtaken by an event is caught up', () => {
  const edited = withChanges(open([message(2, 2)], 2, { nextCursor: '2' }), [
    message(1, 3, { text: 'edited' }),
  ]);
  const paged = withPage(edited, 'older', page([message(1, 1)], 2));
  expect([seqs(paged), paged.revision, hasGap(paged)]).toEqual([[1, 2], 2, true]);
});

test('trimming leaves a cursor to what it dropped', () => {
  const recent = trimmed(open([message(3, 3), message(2, 2), message(1, 1)], 3), 2);
  expect([seqs(recent), recent.olderCursor]).toEqual([[2, 3], '2']);
});

test('a snapshot, any of the events in any order, and a catch-up equal a fresh snapshot', () => {
  const steps = fc.array(fc.tuple(fc.constantFrom('post', 'edit', 'react', 'delete'), fc.nat()), {
    minLength: 1,
    maxLength: 30,
  });
  const property = fc.property(
    steps,
    fc.nat(),
    fc.array(fc.nat(), { maxLength: 40 }),
    (history, at, heard) => {
      const stored = [];
      const live = () => stored.filter(({ deleted }) => !deleted);
      const snapshots = [];
      const events = history.map(([action, pick], index) => {
        const revision = index + 1;
        const target = action === 'post' ? undefined : live()[pick % live().length];
        const reactions = [{ emoji: '👍', memberIds: [`p${revision}`] }];
        const fields = { edit: { text: `v${revision}` }, react: { reactions }, delete: { deleted: true } }[
          action
        ];
        const changed = target ? { ...target, ...fields, revision } : message(stored.length + 1, revision);
        stored[changed.seq - 1] = changed;
        snapshots.push(open(live().reverse(), revision));
        return target && action === 'react'
          ? { id: target.id, channelId: 'general', revision, reactions }
          : changed;
      });

      const timeline = withChanges(
        snapshots[at % snapshots.length],
        heard.map((pick) => events[pick % events.length]),
      );
      const items = stored
        .filter(({ revision }) => revision > timeline.revision)
        .sort((a, b) => a.revision - b.revision);
      const mended = caughtUp(timeline, { items, revision: events.length });
      expect([mended.messages, hasGap(mended)]).toEqual([live(), false]);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 300 });
});
