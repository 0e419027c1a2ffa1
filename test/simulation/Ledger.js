import assert from 'node:assert/strict';
import { parseInstants } from '../../src/services/api/instants.js';

const VALUE_FIELDS = {
  time_segment: ['workOrderId', 'type', 'startAt', 'endAt'],
  payment: ['workOrderId', 'amountCents', 'method', 'note'],
  finish: ['closingRemark'],
};

/** Returns the fields of `record` that a user enters, or undefined without a record. */
export const pickValues = (entity, record) =>
  record ? Object.fromEntries(VALUE_FIELDS[entity].map((name) => [name, record[name]])) : undefined;

function assertStored({ entity, userId, values, isStop }, previous, stored) {
  if (entity === 'finish') {
    const lines = [...(previous.closingRemark?.split('\n') ?? []), values.closingRemark];
    const finishedBy = previous.isFinished ? previous.finishedBy : userId;
    const closingRemark = [...new Set(lines)].join('\n');
    assert.deepEqual(stored, { ...previous, isFinished: true, finishedBy, closingRemark });
    return;
  }
  // A stop sets only the end, and of two stops the earlier one stands.
  const isEarlierEnd =
    values?.endAt > previous?.startAt && values.endAt < (previous.endAt ?? Infinity);
  const expected =
    isStop && previous ? { ...previous, endAt: (isEarlierEnd ? values : previous).endAt } : values;
  assert.deepEqual(pickValues(entity, stored), pickValues(entity, expected));
  assert.equal(stored?.userId, expected && userId);
}

function assertRefused({ entity, recordId, userId, values }, refusals) {
  const describeRefusal = ({ payload, ...refusal }) => [
    refusal.recordId,
    refusal.userId,
    payload.deleted ? undefined : pickValues(entity, parseInstants(payload)),
  ];
  assert.deepEqual(refusals.map(describeRefusal), [[recordId, userId, values]]);
}

/**
 * The test's own account of every saved write. It judges each delivery by how PostgreSQL changed,
 * and never by the response. `values` is undefined for a delete.
 */
export default class Ledger {
  writes = [];
  /** The refused writes whose notice may be gone. */
  settledIds = new Set();
  repeatCount = 0;

  /** Records the outbox `items` that one tap on `phone` added. */
  recordSave(phone, items) {
    for (const { id, entity, recordId, op, payload } of items) {
      const values = op === 'delete' ? undefined : pickValues(entity, payload);
      const isStop = Boolean(payload.stop);
      this.writes.push({ id, phone, userId: phone.user.id, entity, recordId, values, isStop });
    }
  }

  /** Checks the effect of `request`, given the server's state before and after it. */
  recordDelivery(phone, request, before, after) {
    const key = request.headers['Idempotency-Key'];
    const write =
      this.writes.find(({ id }) => id === key) ?? this.#recordResend(phone, key, request);
    if (write.outcome) {
      this.repeatCount += 1;
      assert.deepEqual(after, before, `A repeated ${write.entity} write took effect twice`);
      return;
    }
    const oldestWrite = this.writes.find(({ phone, outcome }) => phone === write.phone && !outcome);
    assert.ok(write.isResend || write === oldestWrite, 'A write overtook an undelivered one');

    const { entity, recordId } = write;
    const refusals = Object.values(after.refusals).filter(({ id }) => !before.refusals[id]);
    if (refusals.length > 0) {
      assertRefused(write, refusals);
      assert.deepEqual(after.records, before.records, 'A refused write changed a record');
      write.outcome = { refusal: refusals[0] };
      return;
    }
    const { [recordId]: previous, ...othersBefore } = before.records[entity];
    const { [recordId]: stored, ...othersAfter } = after.records[entity];
    assertStored(write, previous, stored);
    assert.deepEqual(
      { ...after.records, [entity]: othersAfter },
      { ...before.records, [entity]: othersBefore },
      'A write changed another record',
    );
    write.outcome = { stored };
  }

  /** Settles each finish that a timer blocked once its order is finished after all. */
  recordServerState({ records }) {
    this.writes
      .filter(({ outcome }) => outcome?.refusal?.reason === 'timer_running')
      .filter(({ recordId }) => records.finish[recordId].isFinished)
      .forEach(({ id }) => this.settledIds.add(id));
  }

  /** Groups the writes by record, each group in the order of saving. */
  groupByRecord(writes = this.writes) {
    const recordIds = new Set(writes.map(({ recordId }) => recordId));
    return [...recordIds].map((id) => writes.filter(({ recordId }) => recordId === id));
  }

  // The only write without a tap: a timer's refused write, with an end, once that timer is stopped.
  #recordResend(phone, key, { path, body }) {
    const [refused, stop] = this.writes
      .filter((write) => write.phone === phone && write.outcome && path.endsWith(write.recordId))
      .slice(-2);
    const isExpected = stop?.isStop && refused.outcome.refusal && refused.values?.endAt === null;
    assert.ok(isExpected, `${path} was sent with an Idempotency-Key that no tap saved`);
    const values = pickValues(stop.entity, parseInstants(body));
    assert.deepEqual({ ...values, endAt: null }, refused.values);
    assert.ok([stop.values.endAt, stop.outcome.stored.endAt].includes(values.endAt));
    const resend = { ...stop, id: key, values, isStop: false, isResend: true, outcome: undefined };
    this.writes.splice(this.writes.indexOf(stop) + 1, 0, resend);
    return resend;
  }
}
