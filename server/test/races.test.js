import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { buildInsert } from '../../dev/insertStatement.js';
import { createKeyHeader, toRange } from './support/apiClient.js';
import {
  assertError,
  assertFields,
  assertOk,
  assertRows,
  assertStoredLate,
  getSortedStatuses,
} from './support/assertions.js';
import { blockCommits, holdTransaction, waitUntilBlocked } from './support/connections.js';
import { setUpApiTests } from './support/fixture.js';

const test = setUpApiTests();

/** Holds `sendFirst` just before its commit until `sendSecond` waits for one of its locks. */
async function runRace({ database, office }, context, sendFirst, sendSecond) {
  const releaseCommits = await blockCommits(context, database.url);
  const first = sendFirst(createKeyHeader());
  await waitUntilBlocked(office, 1);
  const second = sendSecond();
  await waitUntilBlocked(office, 2);
  await releaseCommits();
  assertOk(await first);
  return second;
}

/** Commits the office's `sql` once the request of `sendRequest` waits for it. */
async function runRaceWithOffice({ database, office }, context, sql, sendRequest) {
  const commit = await holdTransaction(context, database.url, sql);
  const response = sendRequest();
  await waitUntilBlocked(office);
  await commit();
  return response;
}

async function sendToTwoInstances({ worker, startInstance }, sendRequest) {
  const clients = [worker, worker.copyForServer((await startInstance()).url)];
  return Promise.all([...clients, ...clients, ...clients].map(sendRequest));
}

for (const [name, headers] of [
  ['with', createKeyHeader()],
  ['without', {}],
]) {
  test(`copies of a write ${name} a key on two instances store one row`, async (fixture) => {
    const id = randomUUID();
    const responses = await sendToTwoInstances(fixture, (client) =>
      client.putSegment({ id }, headers),
    );
    responses.forEach(assertOk);
    assertRows(await fixture.selectRows('time_segments'), [{ id }]);
  });
}

test('copies of a refused write on two instances store one refusal', async (fixture) => {
  const keyHeader = createKeyHeader();
  await sendToTwoInstances(fixture, (client) => client.finishOrder({}, keyHeader));
  assertRows(await fixture.selectRows('refused_writes'), [{ reason: 'no_work_time' }]);
});

test('of parallel timer starts on two instances one is accepted', async (fixture) => {
  const responses = await sendToTwoInstances(fixture, (client) => client.startTimer());
  assert.deepEqual(getSortedStatuses(responses), [200, 409, 409, 409, 409, 409]);
});

test("a finish that waits for a colleague's start is blocked", async (fixture, context) => {
  const { worker, colleague } = fixture;
  await worker.putSegment();
  const sendStart = (headers) => colleague.startTimer({}, headers);
  const response = await runRace(fixture, context, sendStart, () => worker.finishOrder());
  assertError(response, 409, 'timer_running');
});

test("a start that waits for a colleague's finish is late", async (fixture, context) => {
  const { worker, colleague } = fixture;
  await worker.putSegment();
  const sendFinish = (headers) => colleague.finishOrder({}, headers);
  const response = await runRace(fixture, context, sendFinish, () => worker.startTimer());
  assertStoredLate(response, 'order_finished');
});

test('racing finishes keep the first user and both remarks', async (fixture, context) => {
  const { worker, colleague } = fixture;
  await worker.putSegment();
  await runRace(
    fixture,
    context,
    (headers) => worker.finishOrder({ closingRemark: 'Een' }, headers),
    () => colleague.finishOrder({ closingRemark: 'Twee' }),
  );
  assertFields(await fixture.selectOrder(), {
    finished_by: worker.id,
    closing_remark: 'Een\nTwee',
  });
});

test('of racing payments the second is refused', async (fixture, context) => {
  const sendFirst = (headers) => fixture.worker.putPayment({}, headers);
  const response = await runRace(fixture, context, sendFirst, () => fixture.colleague.putPayment());
  assertError(response, 409, 'payment_exists');
});

test('of two users racing for one id the second is not the author', async (fixture, context) => {
  const id = randomUUID();
  const { id: workOrderId } = await fixture.createOrder();
  const sendFirst = (headers) => fixture.worker.putPayment({ id }, headers);
  const sendSecond = () => fixture.colleague.putPayment({ id, workOrderId });
  assertError(await runRace(fixture, context, sendFirst, sendSecond), 409, 'not_author');
});

test('a payment that waits for a reassignment is late', async (fixture, context) => {
  await fixture.worker.getSchedule();
  const sql = `UPDATE work_orders SET assignee_crew_id = NULL WHERE id = '${fixture.order.id}'`;
  const response = await runRaceWithOffice(fixture, context, sql, () =>
    fixture.worker.putPayment(),
  );
  assertStoredLate(response, 'order_changed');
});

test('a payment that waits for the deletion of its order is refused', async (fixture, context) => {
  const sql = `DELETE FROM work_orders WHERE id = '${fixture.order.id}'`;
  const response = await runRaceWithOffice(fixture, context, sql, () =>
    fixture.worker.putPayment(),
  );
  assertError(response, 409, 'order_changed');
});

test("a segment that races the office's insert is refused as overlap", async (fixture, context) => {
  const { order, worker } = fixture;
  const fields = { workOrderId: (await fixture.createOrder()).id, userId: worker.id, type: 'work' };
  const insert = buildInsert('time_segments', { ...fields, ...toRange('09:30', '10:30') }, '');
  const sendSegment = () => worker.putSegment({ workOrderId: order.id });
  assertError(await runRaceWithOffice(fixture, context, insert, sendSegment), 409, 'overlap');
});

test("a stop that races the office's earlier end adds no time", async (fixture, context) => {
  const timer = assertOk(await fixture.worker.startTimer());
  const sql = `UPDATE time_segments SET end_at = start_at + '10 minutes' WHERE id = '${timer.id}'`;
  assertOk(await runRaceWithOffice(fixture, context, sql, () => fixture.worker.stopTimer(timer)));
  assertRows(await fixture.selectRows('worker_hours'), [{ work_minutes: 10 }]);
});

test('a fetch does not wait for an open office transaction', async ({
  database,
  order,
  worker,
}, context) => {
  await holdTransaction(context, database.url, 'DELETE FROM work_orders WHERE id = $1', [order.id]);
  assertRows((await worker.getSchedule()).workOrders, [{ id: order.id }]);
});
