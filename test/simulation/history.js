import { HOUR_MS, MINUTE_MS, SEGMENT_TYPES } from '@sifon/rules';
import fc from 'fast-check';
import { FAULT_NAMES } from './FaultyNetwork.js';

const ACTION_WEIGHTS = {
  // taps.js
  startTimer: 22,
  stopTimer: 10,
  stopAndUndo: 4,
  changeTimerStart: 6,
  addEntry: 8,
  editEntry: 4,
  splitSegment: 4,
  deleteEntry: 3,
  savePayment: 8,
  finishOrder: 10,
  resendNotice: 3,
  correctNotice: 2,
  dismissNotice: 1,
  // events.js
  editOrder: 1,
  moveOrder: 1,
  reassignOrder: 1,
  cancelOrder: 1,
  deleteOrder: 1,
  reopenOrders: 2,
  invoiceOrder: 1,
  expireAccessTokens: 1,
  endSessions: 1,
  disableAccount: 1,
  changeLink: 8,
  changeForeground: 2,
  pullToRefresh: 8,
  restartApp: 2,
  scheduleCrash: 3,
  signOut: 1,
  setClock: 2,
};

const chooseWeighted = (entries) =>
  fc.oneof(...entries.map(([value, weight]) => ({ arbitrary: fc.constant(value), weight })));

// Every step has all parameters; an action reads those that it needs.
const step = fc.record({
  action: chooseWeighted(Object.entries(ACTION_WEIGHTS)),
  delayMs: chooseWeighted([
    [0, 4],
    [4321, 28],
    [3 * MINUTE_MS, 5],
    [25 * MINUTE_MS, 10],
    [2 * HOUR_MS, 2],
    [17 * HOUR_MS, 1],
  ]),
  phoneIndex: fc.nat(2),
  orderIndex: fc.nat(3),
  type: fc.constantFrom('work', ...SEGMENT_TYPES),
  minutes: fc.integer({ min: 1, max: 90 }),
  variant: fc.nat(59),
});

const fault = fc.record({
  name: fc.constantFrom(...FAULT_NAMES),
  delayStepCount: fc.integer({ min: 1, max: 6 }),
});
const faults = fc.array(fc.oneof({ arbitrary: fc.constant(null), weight: 3 }, fault), {
  minLength: 1,
  maxLength: 30,
  size: 'max',
});

/** One history. The lists of faults repeat, with one element for each request; null is no fault. */
export default fc.record({
  startTime: fc.constantFrom('08:00', '23:15'),
  steps: fc.array(step, { maxLength: 56, size: 'max' }),
  writeFaults: faults,
  otherFaults: faults,
});
