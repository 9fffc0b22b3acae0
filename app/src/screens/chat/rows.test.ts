import { rowsOf } from './rows';

const at = (day, minute) => new Date(2027, 2, day, 9, minute).toISOString();
const said = (id, authorId, createdAt, fields = {}) => ({
  id,
  clientId: id,
  authorId,
  createdAt,
  notice: null,
  ...fields,
});

test('an author group ends at another author, a pause, a notice, the "New" line or a new day', () => {
  const messages = [
    said('first', 'ada', at(1, 0)),
    said('soon after', 'ada', at(1, 4)),
    said('after a pause', 'ada', at(1, 9)),
    said('another author', 'ben', at(1, 9)),
    said('notice', 'ben', at(1, 9), { notice: {} }),
    said('after a notice', 'ben', at(1, 10)),
    said('unread', 'ben', at(1, 10)),
    said('next day', 'ben', at(2, 10)),
  ];
  const timeline = { root: null, messages, olderCursor: null, newerCursor: null };
  const rows = rowsOf(timeline, { unsent: [], myId: 'ada', firstUnreadId: 'unread' });
  const idsOf = (test) => rows.filter(test).map(({ message }) => message.id);

  expect(idsOf(({ grouped }) => grouped)).toEqual(['soon after']);
  expect(idsOf(({ divider }) => divider === 'day')).toEqual(['first', 'next day']);
  expect(idsOf(({ isFirstUnread }) => isFirstUnread)).toEqual(['unread']);
});
