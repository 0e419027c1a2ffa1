import assert from 'node:assert/strict';
import { toInstant, toRange } from './support/apiClient.js';
import { assertOk, assertRows } from './support/assertions.js';
import { completeOrder, setUpApiTests } from './support/fixture.js';

const test = setUpApiTests();

test('finished_orders has what an invoice needs', async ({
  worker,
  colleague,
  companyId,
  selectRows,
}) => {
  await worker.putSegment({ type: 'travel', ...toRange('08:35', '09:00') });
  await colleague.putSegment({ type: 'break', ...toRange('09:45', '10:00') });
  await colleague.putSegment(toRange('09:00', '09:45'));
  await colleague.putPayment();
  await completeOrder(worker, { closingRemark: 'Klaar' });
  assertRows(await selectRows('finished_orders'), [
    {
      company_id: companyId,
      status: 'finished',
      customer_name: 'Test customer',
      street: 'Teststraat 1',
      postal_code: '9000',
      city: 'Gent',
      finished_at: new Date(toInstant('12:00')),
      finished_by: worker.id,
      closing_remark: 'Klaar',
      travel_minutes: 25,
      work_minutes: 105,
      break_minutes: 15,
      amount_cents: 8550,
      method: 'cash',
      needs_review: false,
    },
  ]);
});

test('finished_orders leaves out an order in progress', async ({ worker, selectRows }) => {
  await worker.putSegment();
  assertRows(await selectRows('finished_orders'), []);
});

test('finished_orders lists an invoiced order without time or payment', async ({
  updateOrder,
  selectRows,
}) => {
  await updateOrder("status = 'invoiced'");
  assertRows(await selectRows('finished_orders'), [{ work_minutes: 0, amount_cents: null }]);
});

test('three segments of 10 min 40 s total 30 minutes in both views', async ({
  worker,
  selectRows,
}) => {
  for (const hour of ['08', '09', '10']) {
    await worker.putSegment(toRange(`${hour}:00`, `${hour}:10:40`));
  }
  await worker.finishOrder();
  assertRows(await selectRows('worker_hours'), [{ work_minutes: 30 }]);
  assertRows(await selectRows('finished_orders'), [{ work_minutes: 30 }]);
});

test('worker_hours has a row per worker', async ({ worker, colleague, selectRows }) => {
  await worker.putSegment({ type: 'travel' });
  await colleague.putSegment();
  assertRows(await selectRows('worker_hours', 'work_minutes'), [
    { user_id: worker.id, travel_minutes: 60, work_minutes: 0, break_minutes: 0 },
    { user_id: colleague.id, travel_minutes: 0, work_minutes: 60, break_minutes: 0 },
  ]);
});

test('open and deleted segments count no minutes', async ({ worker, selectRows }) => {
  await worker.deleteSegment(assertOk(await worker.putSegment()).id);
  await worker.startTimer();
  assertRows(await selectRows('worker_hours'), [{ work_minutes: 0 }]);
});

test('an open segment sets needs_review', async ({ worker, updateOrder, selectRows }) => {
  await worker.startTimer();
  await updateOrder("status = 'finished'");
  assertRows(await selectRows('finished_orders'), [{ needs_review: true }]);
});

for (const [kind, entity, sendWrite, resolution] of [
  ['late', 'time_segment', (client) => client.putSegment(), 'time_segments SET late = false'],
  ['late', 'payment', (client) => client.putPayment(), 'payments SET late = false'],
  [
    'refused',
    'payment',
    (client) => client.putPayment({ amountCents: 0 }),
    'refused_writes SET resolved_at = now()',
  ],
]) {
  test(`a ${kind} ${entity} needs review until the office resolves it`, async (fixture) => {
    const { office, order, colleague, selectRows } = fixture;
    await completeOrder(fixture.worker);
    await sendWrite(colleague);
    assertRows(await selectRows('review_queue'), [{ kind, entity, user_id: colleague.id }]);
    assertRows(await selectRows('finished_orders'), [{ needs_review: true }]);

    await office.query(`UPDATE ${resolution} WHERE work_order_id = $1`, [order.id]);
    assertRows(await selectRows('review_queue'), []);
    assertRows(await selectRows('finished_orders'), [{ needs_review: false }]);
  });
}

test('a segment deleted after the finish is in review_queue', async ({
  worker,
  colleague,
  selectRows,
}) => {
  const { id } = assertOk(await worker.putSegment());
  await colleague.finishOrder();
  await worker.deleteSegment(id);
  const [item] = await selectRows('review_queue');
  assert.deepEqual([item.record_id, item.payload.deleted], [id, true]);
});

test("a refusal counts under its author's company only", async ({
  worker,
  order,
  createTenant,
  selectRows,
}) => {
  await completeOrder(worker);
  const otherTenant = await createTenant();
  await otherTenant.worker.putPayment({ workOrderId: order.id });
  assertRows(await selectRows('review_queue'), [{ company_id: otherTenant.companyId }]);
  assertRows(await selectRows('finished_orders'), [{ needs_review: false }]);
});
