import { limits } from '@aiteam/contract/limits';
import { expect, test } from 'vitest';
import { gate } from '../../../scripts/support/scripted-model';
import { HOUR, MINUTE } from '../platform/clock';
import { TestClock } from '../testing/clock';
import { RunControl } from './control';
import { RunEnded } from './models/model';

test('a wait for a person does not count toward the time limit, and the time before it does', async () => {
  const clock = new TestClock();
  const control = new RunControl(clock);
  clock.advance((limits.runMinutes - 2) * MINUTE);
  const approval = gate();
  const waiting = control.waitForPerson(approval.opened);
  clock.advance(HOUR);
  await control.sleep(1);
  approval.open('yes');
  expect(await waiting).toBe('yes');

  clock.advance(MINUTE);
  await control.sleep(1);
  clock.advance(MINUTE);
  await expect(control.sleep(HOUR)).rejects.toMatchObject({ failure: 'timed_out' });
});

test('Stop ends a wait for a person', async () => {
  const control = new RunControl(new TestClock());
  const waiting = control.waitForPerson(gate().opened);
  control.end(new RunEnded('stopped'));
  await expect(waiting).rejects.toMatchObject({ state: 'stopped' });
});
