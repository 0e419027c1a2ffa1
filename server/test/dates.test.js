import assert from 'node:assert/strict';
import { TODAY, toInstant, TOMORROW, toRange, YESTERDAY } from './support/apiClient.js';
import { assertError, assertOk, assertRows } from './support/assertions.js';
import { setUpApiTests } from './support/fixture.js';

const test = setUpApiTests();

async function assertDateWindow(client, [yesterday, today, tomorrow, dayAfter], headers) {
  assertError(await client.requestSchedule(yesterday, headers), 422, 'date_out_of_range');
  assert.equal((await client.getSchedule(today, headers)).date, today);
  assert.equal((await client.getSchedule(tomorrow, headers)).date, tomorrow);
  assertError(await client.requestSchedule(dayAfter, headers), 422, 'date_out_of_range');
}

const JUNE_15_WINDOW = [YESTERDAY, TODAY, TOMORROW, '2027-06-17'];
const JUNE_16_WINDOW = [TODAY, TOMORROW, '2027-06-17', '2027-06-18'];

for (const [instant, dates] of [
  ['2027-03-27T23:30+01:00', ['2027-03-26', '2027-03-27', '2027-03-28', '2027-03-29']],
  ['2027-10-31T00:30+02:00', ['2027-10-30', '2027-10-31', '2027-11-01', '2027-11-02']],
  ['2027-06-15T00:30+02:00', JUNE_15_WINDOW],
]) {
  test(`at ${instant} tomorrow is ${dates[2]}`, async ({ clock, worker }) => {
    clock.setTime(instant);
    await worker.signIn();
    await assertDateWindow(worker, dates);
  });
}

test('X-Time-Zone decides the date', async ({ worker }) => {
  await assertDateWindow(worker, JUNE_16_WINDOW, { 'X-Time-Zone': 'Pacific/Kiritimati' });
});

test('X-Time-Zone also decides which rows the policies show', async ({ worker, createOrder }) => {
  const { id, date } = await createOrder({ date: '2027-06-17' });
  const schedule = await worker.getSchedule(date, { 'X-Time-Zone': 'pacific/kiritimati' });
  assertRows(schedule.workOrders, [{ id }]);
});

test("without X-Time-Zone the company's zone decides the date", async ({ createTenant }) => {
  const { worker } = await createTenant({ timeZone: 'Pacific/Kiritimati' });
  await assertDateWindow(worker, JUNE_16_WINDOW);
});

for (const zone of ['Mars/Olympus', '+02:00', 'GMT+2', "'; --", '']) {
  test(`the zone "${zone}" falls back to the company's, not to UTC`, async ({ clock, worker }) => {
    clock.setTime(toInstant('00:30'));
    await assertDateWindow(worker, JUNE_15_WINDOW, { 'X-Time-Zone': zone });
  });
}

for (const date of ['', '2027-02-30', '15/06/2027', `${TODAY}&date=${TODAY}`]) {
  test(`the date "${date}" is invalid`, async ({ worker }) => {
    assertError(await worker.requestSchedule(date), 422, 'invalid');
  });
}

test('an order can be finished at 00:30 on its date', async ({ clock, worker }) => {
  clock.setTime(toInstant('00:30'));
  await worker.putSegment(toRange('00:05', '00:25'));
  assertOk(await worker.finishOrder());
});

for (const [startAt, endAt, expectedMinutes] of [
  ['2027-03-28T01:49+01:00', '2027-03-28T03:15+02:00', 26],
  ['2027-10-31T01:30+02:00', '2027-10-31T03:30+01:00', 180],
  ['2027-10-31T02:45+02:00', '2027-10-31T02:15+01:00', 30],
  ['2027-06-15T23:30+02:00', '2027-06-16T00:45+02:00', 75],
]) {
  test(`${startAt} to ${endAt} counts ${expectedMinutes} minutes`, async ({
    clock,
    worker,
    selectRows,
  }) => {
    await worker.getSchedule();
    clock.setTime('2027-11-01T08:00+01:00');
    await worker.signIn();
    assertOk(await worker.putSegment({ startAt, endAt }));
    assertRows(await selectRows('worker_hours'), [{ work_minutes: expectedMinutes }]);
  });
}
