import fc from 'fast-check';
import { countOn, emptyTally, withArrival, withCorrection } from './unreadTally';

/** Plays a channel's life on a model server, noting its state and the event that it sends at each step. */
function play(steps) {
  let unread = [];
  let lastSeq = 0;
  let lastReadSeq = 0;
  const state = () => ({ lastSeq, lastReadSeq, unreadCount: Math.min(unread.length, 100) });
  const states = [state()];
  const events = [];
  for (const [kind, amount] of steps) {
    if (kind === 'mine') lastSeq++;
    if (kind === 'theirs') {
      for (let sent = 0; sent < amount; sent++) {
        const seq = ++lastSeq;
        unread.push(seq);
        events.push((tally) => withArrival(tally, seq));
      }
    }
    if (kind === 'read') lastReadSeq = Math.min(lastReadSeq + amount, lastSeq);
    unread = unread.filter((seq) => seq > lastReadSeq).slice(kind === 'delete' ? 1 : 0);
    const now = state();
    if (kind === 'read' || kind === 'delete') events.push((tally) => withCorrection(tally, now));
    states.push(now);
  }
  return { states, events };
}

test('a snapshot from any moment, with every event heard twice, gives the count that the server has', () => {
  const step = fc.tuple(fc.constantFrom('mine', 'theirs', 'read', 'delete'), fc.integer({ min: 1, max: 70 }));
  fc.assert(
    fc.property(fc.array(step), fc.nat(), (steps, moment) => {
      const { states, events } = play(steps);
      const tally = events.reduce((heard, event) => event(event(heard)), emptyTally);
      expect(countOn(states[moment % states.length], tally).unreadCount).toBe(states.at(-1).unreadCount);
    }),
    { seed: 12, numRuns: 300 },
  );
});
