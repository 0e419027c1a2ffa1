// One phone and no faults: whatever the time rules queue, the real server must accept.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { MINUTE_MS, resolveEntry, SEGMENT_TYPES, toEntryFields, toTimeString } from '@sifon/rules';
import fc from 'fast-check';
import { setUpScenarios } from '../services/support/scenario.js';
import { pickItem, TAPS } from './taps.js';

const test = setUpScenarios();

const ACTIONS = {
  startTimer: TAPS.startTimer,
  stopTimer: TAPS.stopTimer,
  stopAndUndo: TAPS.stopAndUndo,
  changeTimerStart: TAPS.changeTimerStart,
  addEntry: TAPS.addEntry,
  editEntry: TAPS.editEntry,
  splitSegment: TAPS.splitSegment,
  deleteEntry: TAPS.deleteEntry,
  finishOrder: TAPS.finishOrder,

  startAndUndo(phone, step) {
    const start = TAPS.startTimer(phone, step);
    return start && { result: start.result.then(() => phone.session.time.undoTimerAction()) };
  },

  editEndAndTrim(phone, { minutes, variant }) {
    const { ownSegments } = phone.view;
    const stored = pickItem(ownSegments, variant);
    if (!stored?.endAt) {
      return undefined;
    }
    const fields = {
      ...toEntryFields(stored),
      endTime: toTimeString(stored.endAt + minutes * MINUTE_MS),
    };
    const { segment } = resolveEntry(fields, stored, ownSegments);
    const trim = phone.session.time
      .validateEntry(segment)
      ?.fixes.find(({ kind }) => kind === 'trim');
    return { result: phone.session.time.saveEntry({ ...segment, ...trim }) };
  },

  copySegments(phone, { orderIndex, minutes }) {
    const order = pickItem(Object.values(phone.view.orders), orderIndex);
    const colleagueSegments = SEGMENT_TYPES.map((type, index) => {
      const endAt = phone.services.clock.now() - index * minutes * MINUTE_MS;
      return {
        id: randomUUID(),
        workOrderId: order?.id,
        type,
        startAt: endAt - minutes * MINUTE_MS,
        endAt,
      };
    });
    return { result: phone.session.time.copySegments(colleagueSegments) };
  },
};

const stepArbitrary = fc.record({
  action: fc.constantFrom('startTimer', 'startTimer', ...Object.keys(ACTIONS)),
  type: fc.constantFrom(...SEGMENT_TYPES),
  orderIndex: fc.nat(2),
  minutes: fc.integer({ min: 1, max: 90 }),
  variant: fc.nat(11),
  delaySeconds: fc.oneof(
    { weight: 20, arbitrary: fc.constantFrom(0, 1, 40, 400, 2000) },
    { weight: 1, arbitrary: fc.constantFrom(3 * 3600, 11 * 3600, 17 * 3600) },
  ),
});

function assertNoOverlap(segments) {
  segments.slice(1).forEach((segment, index) => {
    const { endAt } = segments[index];
    assert.notEqual(endAt, null, 'only the last segment may be open');
    assert.ok(endAt <= segment.startAt, 'segments overlap');
  });
}

test('random timer and editor actions never overlap and are never refused', async (scenario) => {
  const effectiveActions = new Set();

  async function runSteps(steps) {
    const user = await scenario.addUser({ crewId: null });
    const assignment = {
      date: scenario.phone.services.clock.getToday(),
      assigneeCrewId: null,
      assigneeUserId: user.id,
    };
    await Promise.all(
      [1, 2, 3].map((sequence) => scenario.addOrder({}, { ...assignment, sequence })),
    );
    const phone = await scenario.addPhone(user);
    await phone.disconnect();

    for (const step of steps) {
      await scenario.advanceTime(step.delaySeconds * 1000);
      const queuedCount = phone.outbox.length;
      await ACTIONS[step.action](phone, step)?.result;
      if (phone.outbox.length > queuedCount) {
        effectiveActions.add(step.action);
      }
      assertNoOverlap(phone.view.ownSegments);
    }

    const expectedRows = phone.view.ownSegments.map(({ id, type, startAt, endAt }) => ({
      id,
      type,
      start_at: new Date(startAt),
      end_at: endAt && new Date(endAt),
    }));
    await phone.reconnect();
    phone.device.kill();
    const query = (sql) => scenario.office.query(sql, [user.id]);
    assert.deepEqual(await query('SELECT reason FROM refused_writes WHERE user_id = $1'), []);
    assert.deepEqual(
      await query(`SELECT id, type, start_at, end_at FROM time_segments
                   WHERE user_id = $1 AND NOT deleted ORDER BY start_at`),
      expectedRows,
    );
  }

  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 10, maxLength: 30 });
  await fc.assert(fc.asyncProperty(stepsArbitrary, runSteps), { seed: 1, numRuns: 30 });
  assert.deepEqual(effectiveActions, new Set(Object.keys(ACTIONS)));
});
