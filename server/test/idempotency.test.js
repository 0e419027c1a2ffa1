import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { createKeyHeader, toInstant } from './support/apiClient.js';
import {
  assertError,
  assertFields,
  assertOk,
  assertRows,
  assertStoredLate,
} from './support/assertions.js';
import { completeOrder, setUpApiTests } from './support/fixture.js';

const test = setUpApiTests();

test('a delayed start gets its first response and does not reopen the timer', async ({
  worker,
  selectRows,
}) => {
  const keyHeader = createKeyHeader();
  const first = await worker.startTimer({}, keyHeader);
  await worker.stopTimer(first.body);
  assertFields(await worker.startTimer(first.body, keyHeader), { status: 200, text: first.text });
  assertRows(await selectRows('worker_hours'), [{ work_minutes: 30 }]);
});

test('a delayed DELETE does not delete a restored segment', async ({ worker, selectRows }) => {
  const keyHeader = createKeyHeader();
  const segment = assertOk(await worker.putSegment());
  await worker.deleteSegment(segment.id, keyHeader);
  await worker.putSegment(segment);
  assertOk(await worker.deleteSegment(segment.id, keyHeader));
  assertRows(await selectRows('time_segments'), [{ deleted: false }]);
});

test('a repeated finish does not close a reopened order', async ({
  worker,
  updateOrder,
  selectOrder,
}) => {
  const keyHeader = createKeyHeader();
  await worker.putSegment();
  await worker.finishOrder({}, keyHeader);
  await updateOrder("status = 'in_progress'");
  assertOk(await worker.finishOrder({}, keyHeader));
  assert.equal((await selectOrder()).status, 'in_progress');
});

test('a refusal is repeated after its cause is gone, and is kept once', async ({
  worker,
  selectRows,
}) => {
  const keyHeader = createKeyHeader();
  await worker.finishOrder({}, keyHeader);
  await worker.putSegment();
  assertError(await worker.finishOrder({}, keyHeader), 422, 'no_work_time');
  assertRows(await selectRows('refused_writes'), [{ reason: 'no_work_time' }]);
});

test('a repeated late write does not return to the review queue', async ({
  office,
  worker,
  colleague,
  selectRows,
}) => {
  const [id, keyHeader] = [randomUUID(), createKeyHeader()];
  await completeOrder(colleague);
  await worker.putPayment({ id }, keyHeader);
  await office.query('UPDATE payments SET late = false WHERE id = $1', [id]);
  assertStoredLate(await worker.putPayment({ id }, keyHeader), 'order_finished');
  assertRows(await selectRows('review_queue'), []);
});

test('keys are separate per user', async ({ worker, colleague }) => {
  const keyHeader = createKeyHeader();
  await worker.putSegment({}, keyHeader);
  assert.equal(assertOk(await colleague.putSegment({}, keyHeader)).userId, colleague.id);
});

test('a key outlives its session', async ({ worker }) => {
  const keyHeader = createKeyHeader();
  const payment = assertOk(await worker.putPayment({}, keyHeader));
  await worker.signOut();
  await worker.signIn();
  assert.deepEqual(assertOk(await worker.putPayment({}, keyHeader)), payment);
});

test('a key that exceeds the size of an index entry works', async ({ worker }) => {
  const keyHeader = { 'Idempotency-Key': randomBytes(6000).toString('base64') };
  const segment = assertOk(await worker.putSegment({}, keyHeader));
  assert.deepEqual(assertOk(await worker.putSegment({}, keyHeader)), segment);
});

test('an identical PUT without a key changes nothing', async ({ clock, worker }) => {
  const payment = assertOk(await worker.putPayment());
  clock.setTime(toInstant('12:30'));
  assert.deepEqual(assertOk(await worker.putPayment(payment)), payment);
});
