import assert from 'node:assert/strict';
import { toInstant } from './support/apiClient.js';
import { assertError, assertFields, assertOk, assertRows } from './support/assertions.js';
import { completeOrder, setUpApiTests } from './support/fixture.js';

const test = setUpApiTests();

test('a finish records the tap, the arrival, the user and the remark', async ({
  worker,
  order,
}) => {
  const finish = await completeOrder(worker, {
    closingRemark: ' Klaar ',
    changedAt: toInstant('10:05'),
  });
  assert.deepEqual(finish, {
    id: order.id,
    status: 'finished',
    finishedAt: toInstant('10:05'),
    finishedBy: worker.id,
    finishReceivedAt: toInstant('12:00'),
    closingRemark: 'Klaar',
  });
});

test('a finish needs no body', async ({ worker, order }) => {
  await worker.putSegment();
  assertOk(await worker.sendRequest('post', `/work-orders/${order.id}/finish`));
});

test('travel and deleted work are no work time', async ({ worker }) => {
  await worker.deleteSegment(assertOk(await worker.putSegment()).id);
  assertOk(await worker.putSegment({ type: 'travel' }));
  assertError(await worker.finishOrder(), 422, 'no_work_time');
});

test("a colleague's work segment counts as work time", async ({ worker, colleague }) => {
  await colleague.putSegment();
  assertOk(await worker.finishOrder());
});

test("tomorrow's order is not due", async ({ worker, updateOrder }) => {
  await updateOrder('date = date + 1');
  assertOk(await worker.putSegment());
  assertError(await worker.finishOrder(), 422, 'not_due');
});

for (const timerOwner of ['worker', 'colleague']) {
  test(`the ${timerOwner}'s timer blocks the finish`, async (fixture) => {
    await fixture.worker.putSegment();
    await fixture[timerOwner].startTimer({ type: 'break' });
    assertError(await fixture.worker.finishOrder(), 409, 'timer_running');
    assert.equal((await fixture.selectOrder()).status, 'in_progress');
  });
}

for (const assignments of ['active = false', 'crew_id = NULL']) {
  test(`the timer of a colleague with ${assignments} does not block`, async ({
    worker,
    colleague,
    updateUser,
  }) => {
    await colleague.startTimer();
    await updateUser(colleague, assignments);
    assertRows((await worker.getSchedule()).workOrders[0].timeSegments, [{ blocksFinish: false }]);
    assert.equal((await completeOrder(worker)).status, 'finished');
  });
}

test('a timer on another order does not block', async ({ worker, createOrder }) => {
  assertOk(await worker.startTimer({ workOrderId: (await createOrder()).id }));
  assert.equal((await completeOrder(worker)).status, 'finished');
});

test('a second finish keeps the first and appends its remark', async ({ worker, colleague }) => {
  const first = await completeOrder(worker, {
    closingRemark: 'Klaar',
    changedAt: toInstant('10:05'),
  });
  const second = assertOk(await colleague.finishOrder({ closingRemark: 'Deksel stuk' }));
  assert.deepEqual(second, { ...first, closingRemark: 'Klaar\nDeksel stuk' });
});

test('a repeated finish leaves the row unchanged', async ({ worker, selectOrder }) => {
  await completeOrder(worker, { closingRemark: 'Klaar' });
  const row = await selectOrder();
  assertOk(await worker.finishOrder({ closingRemark: 'Klaar' }));
  assert.deepEqual(await selectOrder(), row);
});

test('a finish leaves an invoiced order invoiced', async ({
  worker,
  colleague,
  updateOrder,
  selectOrder,
}) => {
  await completeOrder(worker);
  await updateOrder("status = 'invoiced'");
  assertOk(await colleague.finishOrder());
  assertFields(await selectOrder(), { status: 'invoiced', finished_by: worker.id });
});

test('reopening clears the finish and keeps the remark', async ({
  worker,
  updateOrder,
  selectOrder,
}) => {
  await completeOrder(worker, { closingRemark: 'Klaar' });
  await updateOrder("status = 'in_progress'");
  assertFields(await selectOrder(), {
    finished_at: null,
    finished_by: null,
    finish_received_at: null,
    closing_remark: 'Klaar',
  });
});

test('a reopened order accepts writes again', async ({ worker, updateOrder }) => {
  await completeOrder(worker);
  await updateOrder("status = 'in_progress'");
  assertOk(await worker.putPayment());
});

test('finishing a reopened order sets a new finish and merges the remarks', async ({
  worker,
  colleague,
  updateOrder,
}) => {
  await completeOrder(worker, { closingRemark: 'Klaar', changedAt: toInstant('10:05') });
  await updateOrder("status = 'in_progress'");
  assertFields(assertOk(await colleague.finishOrder({ closingRemark: 'Nagespoeld' })), {
    finishedAt: toInstant('12:00'),
    finishedBy: colleague.id,
    closingRemark: 'Klaar\nNagespoeld',
  });
});
