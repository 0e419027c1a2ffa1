import assert from 'node:assert/strict';
import { getStartOfDate, HOUR_MS, shiftDate } from '@sifon/rules';
import { selectDayOrders } from '../../src/services/work/selectors.js';
import { pickValues } from './Ledger.js';

const hasOnePhone = (writes) => writes.every(({ phone }) => phone === writes[0].phone);

/** At any moment, a phone shows its last save of a segment that nothing else has interfered with. */
export function assertSavesAreShown(ledger, now) {
  for (const writes of ledger.groupByRecord().filter(hasOnePhone)) {
    const { phone, entity, recordId, values } = writes.at(-1);
    const hasSchedule = phone.session && phone.state.records.syncedAt !== null;
    const isRecent = (values?.endAt ?? now) > now - 24 * HOUR_MS;
    const wasRefused = writes.some(({ outcome }) => outcome?.refusal);
    if (entity === 'time_segment' && hasSchedule && isRecent && !wasRefused) {
      const shown = phone.view.ownSegments.find(({ id }) => id === recordId);
      assert.deepEqual(pickValues(entity, shown), values, 'The phone undid a tap');
    }
  }
}

export function assertAllDelivered(ledger, phones) {
  phones.forEach((phone) => assert.deepEqual(phone.outbox, [], 'An outbox did not drain'));
  const lostWrites = ledger.writes.filter(({ outcome }) => !outcome);
  assert.deepEqual(
    lostWrites.map(({ values }) => values),
    [],
    'A saved write never arrived',
  );
}

/** The office has the last saved values of a record in full: stored, or in its review queue. */
export function assertOfficeHasLastValues(ledger, { records, refusals }) {
  for (const writes of ledger.groupByRecord().filter(hasOnePhone)) {
    const { entity, recordId, values, outcome } = writes.at(-1);
    if (outcome.refusal) {
      assert.equal(refusals[outcome.refusal.id].isResolved, false);
    } else if (entity !== 'finish') {
      const stored = pickValues(entity, records[entity][recordId]);
      assert.deepEqual(stored, values, 'The office lacks the last saved values');
    }
  }
}

/** A refusal stays on its phone until the user replaces the values or dismisses the notice. */
export function assertRefusalsHaveNotices(ledger, phone) {
  const noticeIds = phone.state.records.notices.map(({ id }) => id);
  for (const writes of ledger.groupByRecord(
    ledger.writes.filter((write) => write.phone === phone),
  )) {
    const [last, previous] = writes.toReversed();
    const isUnanswered = (write) => write?.outcome.refusal && !ledger.settledIds.has(write.id);
    if (isUnanswered(last)) {
      assert.ok(noticeIds.includes(last.id), 'A refused write has no notice');
    } else if (
      last.isStop &&
      last.outcome.stored &&
      isUnanswered(previous) &&
      previous.values?.endAt === null
    ) {
      assert.equal(last.outcome.stored.startAt, previous.values.startAt, 'A stop hid a refusal');
    }
  }
}

export function assertNoOverlaps({ records }) {
  const lastEndByUser = new Map();
  for (const segment of Object.values(records.time_segment).sort((a, b) => a.startAt - b.startAt)) {
    assert.ok(segment.startAt >= (lastEndByUser.get(segment.userId) ?? 0), 'Segments overlap');
    lastEndByUser.set(segment.userId, segment.endAt ?? Infinity);
  }
}

/** @param {object[]} orderRows The company's rows of `work_orders`, by sequence. */
export function assertPhoneShowsServerState(phone, { records }, orderRows, today) {
  const { user, state } = phone;
  // A timer whose start was refused exists only on the phone until it is stopped.
  const localTimers = state.records.notices.filter(({ isRunning }) => isRunning);
  const describeSegments = (segments) =>
    Object.fromEntries(
      segments
        .filter(({ id }) => !localTimers.some(({ recordId }) => recordId === id))
        .map((segment) => [segment.id, pickValues('time_segment', segment)]),
    );
  const hasLocalTimer = (order) => localTimers.some(({ workOrderId }) => workOrderId === order.id);
  const describeOrder = (order) => ({
    id: order.id,
    description: order.description,
    status: order.status === 'ready' && hasLocalTimer(order) ? 'in_progress' : order.status,
    closingRemark: order.closingRemark,
    amountCents: order.payment?.amountCents,
    segments: describeSegments(order.timeSegments),
  });

  const segments = Object.values(records.time_segment);
  for (const date of [today, shiftDate(today, 1)]) {
    const expectedOrders = orderRows
      .filter((row) => row.date === date && !row.cancelled_at)
      .filter((row) => row.assignee_crew_id === user.crewId || row.assignee_user_id === user.id)
      .map((row) => ({
        ...row,
        closingRemark: row.closing_remark,
        payment: Object.values(records.payment).find(({ workOrderId }) => workOrderId === row.id),
        timeSegments: segments.filter(({ workOrderId }) => workOrderId === row.id),
      }));
    assert.deepEqual(
      selectDayOrders(state, date).map(describeOrder),
      expectedOrders.map(describeOrder),
    );
  }

  const isOwnAndRecent = ({ userId, endAt }) =>
    userId === user.id && (endAt ?? Infinity) >= getStartOfDate(shiftDate(today, -1));
  assert.deepEqual(
    describeSegments(state.view.ownSegments.filter(isOwnAndRecent)),
    describeSegments(segments.filter(isOwnAndRecent)),
  );
}
