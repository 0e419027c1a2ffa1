import { randomUUID } from 'node:crypto';
import { toInstant, toRange } from './support/apiClient.js';
import { assertError, assertOk, assertRows } from './support/assertions.js';
import { completeOrder, setUpApiTests } from './support/fixture.js';

const test = setUpApiTests();

test('a payment on a deleted order is kept with its body', async ({
  office,
  worker,
  order,
  selectRows,
}) => {
  await worker.getSchedule();
  await office.query('DELETE FROM work_orders WHERE id = $1', [order.id]);
  const id = randomUUID();
  assertError(await worker.putPayment({ id }), 409, 'order_changed');
  assertRows(await selectRows('refused_writes'), [
    {
      user_id: worker.id,
      entity: 'payment',
      record_id: id,
      payload: { workOrderId: order.id, amountCents: 8550, method: 'cash' },
      reason: 'order_changed',
      received_at: new Date(toInstant('12:00')),
      resolved_at: null,
    },
  ]);
});

test('a refused finish is kept with its remark', async ({ worker, order, selectRows }) => {
  const payload = { closingRemark: 'Klaar' };
  await worker.finishOrder(payload);
  assertRows(await selectRows('refused_writes'), [
    { entity: 'finish', record_id: order.id, reason: 'no_work_time', payload },
  ]);
});

test("a refused DELETE is kept under its segment's order", async ({
  worker,
  colleague,
  selectRows,
}) => {
  const { id } = assertOk(await worker.putSegment());
  await colleague.deleteSegment(id);
  assertRows(await selectRows('refused_writes'), [
    { entity: 'time_segment', record_id: id, payload: { deleted: true } },
  ]);
});

test('a write with invalid ids is kept', async ({ office, worker }) => {
  assertError(await worker.putPayment({ id: 'one', workOrderId: 2 }), 422, 'invalid');
  const rows = await office.query('SELECT * FROM review_queue WHERE user_id = $1', [worker.id]);
  assertRows(rows, [{ record_id: null, work_order_id: null, reason: 'invalid' }]);
});

test('a body with text that jsonb rejects is kept', async ({ worker, selectRows }) => {
  await worker.finishOrder({ 'a\0': ['\udc00'] });
  assertRows(await selectRows('refused_writes'), [{ payload: { 'a\uFFFD': ['\uFFFD'] } }]);
});

test('an accepted write resolves the refusals of its record', async ({ worker, selectRows }) => {
  const id = randomUUID();
  await worker.putPayment({ id, amountCents: 0 });
  await worker.putPayment({ id });
  assertRows(await selectRows('refused_writes'), [{ resolved_at: new Date(toInstant('12:00')) }]);
});

test('a write that is stored as late also resolves them', async ({
  worker,
  colleague,
  selectRows,
}) => {
  const id = randomUUID();
  await worker.putSegment({ id, ...toRange('13:00') });
  await completeOrder(colleague);
  await worker.putSegment({ id });
  assertRows(await selectRows('review_queue'), [{ kind: 'late' }]);
});

test('an accepted write of another record resolves nothing', async ({ worker, selectRows }) => {
  await worker.putPayment({ amountCents: 0 });
  assertOk(await worker.putPayment());
  assertRows(await selectRows('refused_writes'), [{ resolved_at: null }]);
});

test("a colleague's finish does not resolve a refused remark", async ({
  worker,
  colleague,
  selectRows,
}) => {
  await worker.finishOrder({ closingRemark: 'Deksel stuk' });
  await completeOrder(colleague);
  assertRows(await selectRows('refused_writes'), [{ resolved_at: null }]);
});

test('a refused payment that is sent again is in the review queue once', async ({
  worker,
  colleague,
  selectRows,
}) => {
  assertOk(await colleague.putPayment());
  const id = randomUUID();
  await worker.putPayment({ id });
  await worker.putPayment({ id });
  assertRows(await selectRows('refused_writes'), [{ record_id: id }, { record_id: id }]);
  assertRows(await selectRows('review_queue'), [{ record_id: id }]);
});

for (const closingRemark of [null, 'Klaar']) {
  test(`after a colleague finishes, a refused finish with remark ${closingRemark} needs review only for its remark`, async ({
    worker,
    colleague,
    selectRows,
  }) => {
    const { id } = assertOk(await colleague.putSegment({ endAt: null }));
    assertError(await worker.finishOrder({ closingRemark }), 409, 'timer_running');
    assertOk(await colleague.putSegment({ id }));
    assertOk(await colleague.finishOrder());
    assertRows(await selectRows('finished_orders'), [{ needs_review: closingRemark !== null }]);
  });
}

test('a segment without endAt is refused, not reopened', async ({ worker }) => {
  const { id } = assertOk(await worker.putSegment());
  assertError(await worker.putSegment({ id, endAt: undefined }), 422, 'invalid');
});
