import assert from 'node:assert/strict';
import { STILL_OPEN_DAYS } from '@sifon/rules';
import { TODAY, toInstant, TOMORROW, toRange, YESTERDAY } from './support/apiClient.js';
import { assertFields, assertOk, assertRows, getIds } from './support/assertions.js';
import { completeOrder, setUpApiTests } from './support/fixture.js';

const test = setUpApiTests();

test('orders are sorted by sequence', async ({ worker, order, createOrder }) => {
  const tenth = await createOrder({ sequence: 10 });
  const second = await createOrder({ sequence: 2 });
  assert.deepEqual(getIds((await worker.getSchedule()).workOrders), getIds([order, second, tenth]));
});

test('each date lists only its own orders', async ({ worker, order, createOrder }) => {
  const nextOrder = await createOrder({ date: TOMORROW });
  assertRows((await worker.getSchedule(TODAY)).workOrders, [{ id: order.id }]);
  assertRows((await worker.getSchedule(TOMORROW)).workOrders, [{ id: nextOrder.id }]);
});

test('a user without a crew or orders gets empty lists', async ({ createWorker }) => {
  const worker = await createWorker({ crewId: null });
  assert.deepEqual(await worker.getSchedule(), {
    date: TODAY,
    crewName: null,
    workOrders: [],
    stillOpen: [],
    ownSegments: [],
  });
});

test('an order carries its fields and its customer', async (fixture) => {
  const { companyId, crew, customer, order, worker } = fixture;
  await fixture.updateOrder(`slot_start = '08:00', slot_end = '09:30', site_notes = '"Côté" cour'`);
  assert.deepEqual((await worker.getSchedule()).workOrders, [
    {
      id: order.id,
      companyId,
      customerId: customer.id,
      date: TODAY,
      sequence: 1,
      slotStart: '08:00',
      slotEnd: '09:30',
      assigneeUserId: null,
      assigneeCrewId: crew.id,
      description: order.description,
      siteNotes: '"Côté" cour',
      status: 'ready',
      finishedAt: null,
      finishedBy: null,
      finishReceivedAt: null,
      closingRemark: null,
      updatedAt: (await fixture.selectOrder()).updated_at.toISOString(),
      customer,
      timeSegments: [],
      payment: null,
    },
  ]);
});

test("an order carries the whole crew's segments", async ({ worker, colleague }) => {
  const timer = assertOk(await colleague.startTimer());
  const entry = assertOk(await worker.putSegment(toRange('09:00:00.123', '10:00:00.999')));
  assert.deepEqual((await worker.getSchedule()).workOrders[0].timeSegments, [
    { ...entry, userName: 'Worker', blocksFinish: false },
    { ...timer, userName: 'Colleague', blocksFinish: true },
  ]);
});

test('deleted segments are left out', async ({ worker }) => {
  await worker.deleteSegment(assertOk(await worker.putSegment()).id);
  const { workOrders, ownSegments } = await worker.getSchedule();
  assert.deepEqual([workOrders[0].timeSegments, ownSegments], [[], []]);
});

test("an order carries a colleague's payment", async ({ worker, colleague }) => {
  const payment = assertOk(await colleague.putPayment({ note: 'Bon 12' }));
  assert.deepEqual((await worker.getSchedule()).workOrders[0].payment, payment);
});

test('a finished order carries its finish', async ({ worker }) => {
  const finish = await completeOrder(worker, { changedAt: toInstant('10:00') });
  assertRows((await worker.getSchedule()).workOrders, [finish]);
});

test('an order assigned to a user is listed only for that user', async ({
  worker,
  colleague,
  order,
  updateOrder,
}) => {
  await updateOrder(`assignee_crew_id = NULL, assignee_user_id = '${worker.id}'`);
  assertRows((await worker.getSchedule()).workOrders, [{ id: order.id }]);
  assertRows((await colleague.getSchedule()).workOrders, []);
});

test('a crew assignment replaces the usual crew on its date only', async ({
  office,
  worker,
  otherCrew,
  createOrder,
}) => {
  await office.insertRow('crew_assignments', {
    userId: worker.id,
    crewId: otherCrew.id,
    date: TOMORROW,
  });
  await createOrder({ date: TOMORROW });
  const otherOrder = await createOrder({ date: TOMORROW, assigneeCrewId: otherCrew.id });
  const { crewName, workOrders } = await worker.getSchedule(TOMORROW);
  assert.deepEqual([crewName, getIds(workOrders)], ['Ploeg 2', [otherOrder.id]]);
  assert.equal((await worker.getSchedule(TODAY)).crewName, 'Ploeg 1');
});

test('a cancelled order is not listed', async ({ worker, updateOrder }) => {
  await updateOrder('cancelled_at = now()');
  assertRows((await worker.getSchedule()).workOrders, []);
});

test('a started order moves to stillOpen at midnight, for both dates', async ({
  clock,
  worker,
  order,
}) => {
  const timer = assertOk(await worker.startTimer());
  clock.setTime(toInstant('00:10', TOMORROW));
  await worker.refreshSession();
  for (const date of [TOMORROW, '2027-06-17']) {
    const { workOrders, stillOpen } = await worker.getSchedule(date);
    assert.deepEqual([workOrders, getIds(stillOpen)], [[], [order.id]]);
    assertRows(stillOpen[0].timeSegments, [timer]);
  }
});

for (const [assignments, expectedCount] of [
  [`date = date - ${STILL_OPEN_DAYS}`, 1],
  [`date = date - ${STILL_OPEN_DAYS + 1}`, 0],
  ["date = date - 1, status = 'finished'", 0],
  ['date = date - 1, cancelled_at = now()', 0],
  ['date = date - 1, assignee_crew_id = NULL', 0],
]) {
  test(`stillOpen has ${expectedCount} order(s) after SET ${assignments}`, async ({
    worker,
    updateOrder,
  }) => {
    await worker.putSegment();
    await updateOrder(assignments);
    assert.equal((await worker.getSchedule()).stillOpen.length, expectedCount);
  });
}

test("a colleague's time does not keep an order open", async ({
  worker,
  colleague,
  updateOrder,
}) => {
  await colleague.putSegment();
  await updateOrder('date = date - 1');
  assertRows((await worker.getSchedule()).stillOpen, []);
});

test("ownSegments start at yesterday's local midnight, for both dates", async ({ worker }) => {
  assertOk(await worker.putSegment(toRange('23:00', '23:59', '2027-06-13')));
  const segment = assertOk(await worker.putSegment(toRange('00:00', '00:30', YESTERDAY)));
  for (const date of [TODAY, TOMORROW]) {
    assertRows((await worker.getSchedule(date)).ownSegments, [segment]);
  }
});

test('ownSegments include an old timer on an invisible order', async ({ worker, updateOrder }) => {
  const timer = assertOk(await worker.startTimer(toRange('15:00', null, '2027-06-01')));
  await updateOrder('cancelled_at = now()');
  assertRows((await worker.getSchedule()).ownSegments, [timer]);
});

test('an unchanged schedule is 304, even with Cache-Control: no-cache', async ({ worker }) => {
  const etag = (await worker.requestSchedule()).get('ETag');
  for (const validator of [etag, `W/${etag}`]) {
    const headers = { 'If-None-Match': validator, 'Cache-Control': 'no-cache' };
    assertFields(await worker.requestSchedule(TODAY, headers), { status: 304, text: '' });
  }
});

test('an edited customer changes the ETag', async ({ office, worker, customer }) => {
  const etag = (await worker.requestSchedule()).get('ETag');
  await office.query("UPDATE customers SET city = 'Melle' WHERE id = $1", [customer.id]);
  assertOk(await worker.requestSchedule(TODAY, { 'If-None-Match': etag }));
});

test('the body is stable when rows with equal sequences move on disk', async ({
  worker,
  createOrder,
  updateOrder,
}) => {
  await createOrder();
  const { text } = await worker.requestSchedule();
  await updateOrder('sequence = sequence');
  assert.equal((await worker.requestSchedule()).text, text);
});
