import assert from 'node:assert/strict';
import { MAX_AMOUNT_CENTS } from '@sifon/rules';
import { TODAY, toRange } from './support/apiClient.js';
import { assertFields, assertOk, SQLSTATE } from './support/assertions.js';
import { setUpApiTests } from './support/fixture.js';

const test = setUpApiTests();

const insertSegment = ({ office, order, worker }, fields) =>
  office.insertRow('time_segments', {
    workOrderId: order.id,
    userId: worker.id,
    type: 'work',
    ...toRange('09:00', '10:00'),
    ...fields,
  });

const insertPayment = ({ office, order, worker }, fields) =>
  office.insertRow('payments', {
    workOrderId: order.id,
    recordedBy: worker.id,
    amountCents: 100,
    method: 'cash',
    ...fields,
  });

const insertAssignment = ({ office, worker }, crew) =>
  office.insertRow('crew_assignments', { userId: worker.id, crewId: crew.id, date: TODAY });

const insertOrder = ({ createOrder }, fields) => createOrder(fields);

test('a company is subscribed and in Brussels by default', async ({ office }) => {
  assertFields(await office.createCompany(), { subscribed: true, timeZone: 'Europe/Brussels' });
});

test("a company's zone must be an IANA name", async ({ office }) => {
  await assert.rejects(office.createCompany({ timeZone: 'GMT+1' }), SQLSTATE.foreignKeyViolation);
});

test('an email is unique in any letter case', async ({ office, companyId, worker }) => {
  const email = worker.user.email.toUpperCase();
  await assert.rejects(office.createUser({ companyId, email }), SQLSTATE.uniqueViolation);
});

test('a user has at most one crew assignment per date', async (fixture) => {
  await insertAssignment(fixture, fixture.crew);
  await assert.rejects(insertAssignment(fixture, fixture.otherCrew), SQLSTATE.uniqueViolation);
});

for (const [name, insertReference] of Object.entries({
  "an order's customer": (own, other) => own.createOrder({ customerId: other.customer.id }),
  "an order's crew": (own, other) => own.createOrder({ assigneeCrewId: other.crew.id }),
  "an order's user": (own, other) => own.createOrder({ assigneeUserId: other.worker.id }),
  "a user's crew": (own, other) => own.createWorker({ crewId: other.crew.id }),
  "an assignment's crew": (own, other) => insertAssignment(own, other.crew),
})) {
  test(`${name} cannot belong to another company`, async (fixture) => {
    const otherTenant = await fixture.createTenant();
    await assert.rejects(insertReference(fixture, otherTenant), SQLSTATE.foreignKeyViolation);
  });
}

for (const [insertRow, fields] of [
  [insertSegment, toRange('09:00', '09:00')],
  [insertSegment, toRange('01:00', '17:00:01')],
  [insertSegment, { startAt: '-infinity', endAt: null }],
  [insertSegment, { type: 'lunch' }],
  [insertSegment, { source: 'import' }],
  [insertPayment, { amountCents: 0 }],
  [insertPayment, { amountCents: MAX_AMOUNT_CENTS + 1 }],
  [insertPayment, { method: 'cheque' }],
  [insertPayment, { currency: 'USD' }],
  [insertOrder, { status: 'cancelled' }],
]) {
  test(`${insertRow.name} fails with ${JSON.stringify(fields)}`, async (fixture) => {
    await assert.rejects(insertRow(fixture, fields), SQLSTATE.checkViolation);
  });
}

test("a user's segments cannot overlap", async (fixture) => {
  await insertSegment(fixture);
  await assert.rejects(
    insertSegment(fixture, toRange('09:30', '10:30')),
    SQLSTATE.exclusionViolation,
  );
});

test('a user has at most one open segment', async (fixture) => {
  await insertSegment(fixture, toRange('09:00'));
  await assert.rejects(insertSegment(fixture, toRange('11:00')), SQLSTATE.exclusionViolation);
});

test('an order has at most one payment', async (fixture) => {
  await insertPayment(fixture);
  await assert.rejects(insertPayment(fixture), SQLSTATE.uniqueViolation);
});

for (const insertRow of [insertSegment, insertPayment]) {
  test(`after ${insertRow.name} neither the order nor the user can be deleted`, async (fixture) => {
    const { office, order, worker } = fixture;
    await insertRow(fixture);
    for (const [tableName, id] of Object.entries({ work_orders: order.id, users: worker.id })) {
      const deletion = office.query(`DELETE FROM ${tableName} WHERE id = $1`, [id]);
      await assert.rejects(deletion, SQLSTATE.foreignKeyViolation);
    }
  });
}

test('updated_at increases on every change, whatever the statement sets', async ({
  order,
  updateOrder,
  selectOrder,
}) => {
  await updateOrder("sequence = 2, updated_at = '2000-01-01'");
  assert.ok((await selectOrder()).updated_at > order.updatedAt);
});

test("a phone can start where the office's microsecond instant ends", async (fixture) => {
  await insertSegment(fixture, { endAt: `${TODAY} 10:00:00.0004+02` });
  const [{ endAt }] = (await fixture.worker.getSchedule()).ownSegments;
  assertOk(await fixture.worker.startTimer({ startAt: endAt }));
});
