import assert from 'node:assert/strict';
import { toInstant } from './support/apiClient.js';
import {
  assertError,
  assertFields,
  assertOk,
  assertRows,
  assertStoredLate,
} from './support/assertions.js';
import { completeOrder, setUpApiTests } from './support/fixture.js';

const test = setUpApiTests();

const OFFICE_CHANGES = {
  cancelled: ({ updateOrder }) => updateOrder('cancelled_at = now()'),
  reassigned: ({ updateOrder, otherCrew }) => updateOrder(`assignee_crew_id = '${otherCrew.id}'`),
  'moved past tomorrow': ({ updateOrder }) => updateOrder('date = date + 2'),
};

const markFinishedBy = (userKey) => (fixture) =>
  fixture.updateOrder(`status = 'finished', finished_by = '${fixture[userKey].id}'`);

// Each entry: state, function that causes it, reason of the 409.
const LATE_STATES = [
  ...Object.entries(OFFICE_CHANGES).map((entry) => [...entry, 'order_changed']),
  ['finished by a colleague', markFinishedBy('colleague'), 'order_finished'],
];
const CLOSED_STATES = [
  ['finished by the user', markFinishedBy('worker'), 'order_finished'],
  ['invoiced', ({ updateOrder }) => updateOrder("status = 'invoiced'"), 'order_finished'],
];
const NEW_RECORDS = {
  time_segments: (client) => client.putSegment(),
  payments: (client) => client.putPayment(),
};

for (const [tableName, putRecord] of Object.entries(NEW_RECORDS)) {
  for (const [state, changeOrder, reason] of LATE_STATES) {
    test(`order ${state}: a new row in ${tableName} is stored as late`, async (fixture) => {
      await fixture.worker.getSchedule();
      await changeOrder(fixture);
      assertStoredLate(await putRecord(fixture.worker), reason);
      assertRows(await fixture.selectRows(tableName), [{ late: true }]);
      assertRows(await fixture.selectRows('refused_writes'), []);
    });
  }

  for (const [state, changeOrder, reason] of CLOSED_STATES) {
    test(`order ${state}: a new row in ${tableName} is refused`, async (fixture) => {
      await changeOrder(fixture);
      assertError(await putRecord(fixture.worker), 409, reason);
      assertRows(await fixture.selectRows(tableName), []);
      assertRows(await fixture.selectRows('refused_writes'), [{ reason }]);
    });
  }
}

for (const [state, changeOrder, reason] of [...LATE_STATES, ...CLOSED_STATES]) {
  for (const [action, endTimer, expectedRow] of [
    [
      'stopped',
      (client, timer) => client.stopTimer(timer),
      { end_at: new Date(toInstant('11:30')) },
    ],
    ['discarded', (client, timer) => client.deleteSegment(timer.id), { deleted: true }],
  ]) {
    test(`order ${state}: a timer can be ${action}`, async (fixture) => {
      const timer = assertOk(await fixture.worker.startTimer());
      await changeOrder(fixture);
      assertStoredLate(await endTimer(fixture.worker, timer), reason);
      assertRows(await fixture.selectRows('time_segments'), [{ ...expectedRow, late: true }]);
    });
  }
}

for (const [state, changeOrder, reason] of CLOSED_STATES) {
  test(`order ${state}: a closed segment cannot be changed`, async (fixture) => {
    const { id } = assertOk(await fixture.worker.putSegment());
    await changeOrder(fixture);
    assertError(await fixture.worker.putSegment({ id, endAt: null }), 409, reason);
    assertError(await fixture.worker.deleteSegment(id), 409, reason);
  });

  test(`order ${state}: stop does not admit a new segment`, async (fixture) => {
    await changeOrder(fixture);
    assertError(await fixture.worker.putSegment({ stop: true }), 409, reason);
  });
}

for (const [state, changeOrder] of Object.entries(OFFICE_CHANGES)) {
  test(`order ${state}: a finish is refused`, async (fixture) => {
    await fixture.worker.putSegment();
    await changeOrder(fixture);
    assertError(await fixture.worker.finishOrder(), 409, 'order_changed');
  });
}

test('a stale stop after the finish adds no hours and no review item', async ({
  worker,
  selectRows,
}) => {
  const segment = assertOk(await worker.putSegment());
  await worker.finishOrder();
  assertStoredLate(await worker.stopTimer(segment), 'order_finished');
  assertRows(await selectRows('finished_orders'), [{ work_minutes: 60, needs_review: false }]);
});

test('a late segment leaves the order unchanged', async ({ worker, updateOrder, selectOrder }) => {
  await worker.getSchedule();
  await updateOrder('date = date + 7');
  const row = await selectOrder();
  assertStoredLate(await worker.putSegment(), 'order_changed');
  assert.deepEqual(await selectOrder(), row);
});

test('the time rules also apply to a late segment', async ({ worker, updateOrder }) => {
  await worker.putSegment();
  await updateOrder('cancelled_at = now()');
  assertError(await worker.putSegment(), 409, 'overlap');
});

test('an edit after reopening keeps the late flag', async ({
  worker,
  colleague,
  updateOrder,
  selectRows,
}) => {
  await completeOrder(colleague);
  const { record } = (await worker.putPayment()).body;
  await updateOrder("status = 'in_progress'");
  assertOk(await worker.putPayment({ id: record.id, amountCents: 100 }));
  assertRows(await selectRows('payments'), [{ amount_cents: 100, late: true }]);
});

test('an edited description and sequence refuse nothing and are kept', async ({
  worker,
  updateOrder,
  selectOrder,
}) => {
  await worker.getSchedule();
  await updateOrder("description = 'Toilet', sequence = 9");
  await completeOrder(worker);
  assertFields(await selectOrder(), { status: 'finished', description: 'Toilet', sequence: 9 });
});

test('work on a fetched order is accepted weeks later', async ({ clock, worker, selectRows }) => {
  await worker.getSchedule();
  clock.setTime(toInstant('07:00', '2027-07-05'));
  await worker.refreshSession();
  assertOk(await worker.putPayment());
  await completeOrder(worker, { changedAt: toInstant('10:05') });
  assertRows(await selectRows('finished_orders'), [
    { work_minutes: 60, amount_cents: 8550, needs_review: false },
  ]);
});

for (const assignments of ['date = date - 1', 'date = date + 2', 'cancelled_at = now()']) {
  test(`an order that was never fetched is refused after SET ${assignments}`, async ({
    worker,
    updateOrder,
  }) => {
    await updateOrder(assignments);
    assertError(await worker.putPayment(), 409, 'order_changed');
  });
}

test("fetching today does not count as fetching tomorrow's orders", async ({
  worker,
  updateOrder,
}) => {
  await updateOrder('date = date + 1');
  await worker.getSchedule();
  await updateOrder('assignee_crew_id = NULL');
  assertError(await worker.putPayment(), 409, 'order_changed');
});
