import { expect, expectRows, test } from './support/fixtures.js';

// In every test the worker taps 40 minutes and 120,00, and the colleague 50 minutes.

let order;
let workerPhone;
let colleaguePhone;

async function setOffline(isOffline) {
  await workerPhone.setOffline(isOffline);
  await colleaguePhone.setOffline(isOffline);
}

async function reconnect(phone) {
  await phone.setOffline(false);
  await phone.expectSynced();
}

async function recordWork(scenario) {
  await Promise.all([workerPhone.startTimer('Werk'), colleaguePhone.startTimer('Werk')]);
  await scenario.advanceMinutes(40);
  await workerPhone.stopTimer();
  await workerPhone.recordPayment('120');
  await scenario.advanceMinutes(10);
  await colleaguePhone.stopTimer();
}

/** Sums what the office holds of `order`: as records, and as the last refused write per record. */
async function readOfficeTotals({ office }) {
  const [totals] = await office.query(
    `WITH refused AS (
       SELECT DISTINCT ON (record_id) payload FROM refused_writes
       WHERE work_order_id = $1 AND resolved_at IS NULL ORDER BY record_id, received_at DESC)
     SELECT
       (SELECT sum(work_minutes) FROM worker_hours WHERE work_order_id = $1)::int AS minutes,
       (SELECT sum(amount_cents) FROM payments WHERE work_order_id = $1)::int AS cents,
       sum(floor(extract(epoch FROM (payload->>'endAt')::timestamptz
         - (payload->>'startAt')::timestamptz) / 60))::int AS "refusedMinutes",
       sum((payload->>'amountCents')::int)::int AS "refusedCents"
     FROM refused`,
    [order.id],
  );
  return Object.fromEntries(Object.entries(totals).filter(([, total]) => total !== null));
}

const expectOfficeTotals = (scenario, totals) =>
  expect.poll(() => readOfficeTotals(scenario)).toEqual(totals);

test.beforeEach(async ({ scenario }) => {
  [order] = scenario.orders;
  workerPhone = await scenario.signIn(scenario.worker);
  colleaguePhone = await scenario.signIn(scenario.colleague);
  await Promise.all([workerPhone.openOrder(order), colleaguePhone.openOrder(order)]);
});

test('both workers online', async ({ scenario }) => {
  await recordWork(scenario);
  await colleaguePhone.expectSynced();

  await workerPhone.tap('Afwerken');
  await expect(workerPhone.page.getByRole('alert')).toHaveCount(0);
  await workerPhone.tap('Naar kantoor sturen');

  await expectRows(scenario, 'finished_orders', order, [
    { work_minutes: 90, amount_cents: 12000, needs_review: false },
  ]);
});

test('one worker offline while the other finishes', async ({ scenario }) => {
  await workerPhone.setOffline(true);
  await recordWork(scenario);
  await colleaguePhone.finishOrder();
  await expectRows(scenario, 'finished_orders', order, [{ work_minutes: 50 }]);

  await reconnect(workerPhone);

  await expect(workerPhone.getText('kan niet meer gewijzigd worden')).toBeVisible();
  await expectRows(scenario, 'finished_orders', order, [
    { work_minutes: 90, amount_cents: 12000, needs_review: true },
  ]);
});

test('both record a payment offline', async ({ scenario }) => {
  await setOffline(true);
  await recordWork(scenario);
  await colleaguePhone.recordPayment('35,50');

  await reconnect(workerPhone);
  await reconnect(colleaguePhone);

  await expect(colleaguePhone.page.getByRole('alert')).toHaveText(
    /€\s35,50 · Contant.*al een andere betaling/,
  );
  await expectOfficeTotals(scenario, { minutes: 90, cents: 12000, refusedCents: 3550 });
  await expectRows(scenario, 'review_queue', order, [{ reason: 'payment_exists' }]);
});

test("Friday's work is sent on Monday", async ({ scenario }) => {
  await scenario.updateOrder(order, "date = '2027-01-08', description = 'Op vrijdag'");
  await scenario.advanceTo('15:00', '2027-01-08');
  await expect(workerPhone.getText('Op vrijdag')).toBeVisible();
  await expect(colleaguePhone.getText('Op vrijdag')).toBeVisible();
  await setOffline(true);
  await recordWork(scenario);
  await workerPhone.finishOrder();

  await scenario.advanceTo('07:00', '2027-01-11');
  await reconnect(colleaguePhone);
  await reconnect(workerPhone);

  await expectRows(scenario, 'finished_orders', order, [
    { work_minutes: 90, amount_cents: 12000, needs_review: false },
  ]);
  const { finished_at: finishedAt } = await scenario.readOrder(order);
  expect(finishedAt.toISOString()).toMatch(/^2027-01-08T14:50/);
});

test.describe('while the crew is offline, the office', () => {
  const CHANGED_BY_OFFICE = /gewijzigd door het kantoor\.Residentie Leiezicht/;

  async function finishAndReconnect(scenario) {
    await recordWork(scenario);
    await workerPhone.finishOrder();
    await reconnect(colleaguePhone);
    await reconnect(workerPhone);
  }

  async function expectOrderWithdrawn(scenario) {
    await expect(
      workerPhone.page.getByRole('alert').filter({ hasText: CHANGED_BY_OFFICE }),
    ).toHaveCount(1);
    await expect(workerPhone.getOrderCard(order)).toBeHidden();
    const readReviewEntities = async () =>
      new Set((await scenario.readRows('review_queue', order)).map((row) => row.entity));
    await expect.poll(readReviewEntities).toEqual(new Set(['time_segment', 'payment', 'finish']));
  }

  test.beforeEach(() => setOffline(true));

  test('fixes a typo', async ({ scenario }) => {
    await scenario.updateOrder(order, "description = 'Standleiding badkamer'");

    await finishAndReconnect(scenario);

    await expect(workerPhone.getOrderCard(order)).toHaveText(/Standleiding badkamer.*Ontvangen/);
    await expectRows(scenario, 'finished_orders', order, [
      { work_minutes: 90, amount_cents: 12000, needs_review: false },
    ]);
  });

  test('reassigns the order', async ({ scenario }) => {
    await scenario.updateOrder(order, 'assignee_crew_id = $2', scenario.otherCrew.id);

    await finishAndReconnect(scenario);

    await expectOfficeTotals(scenario, { minutes: 90, cents: 12000 });
    await expectOrderWithdrawn(scenario);
  });

  test('cancels the order', async ({ scenario }) => {
    await scenario.updateOrder(order, 'cancelled_at = now()');

    await finishAndReconnect(scenario);

    await expectOfficeTotals(scenario, { minutes: 90, cents: 12000 });
    await expectOrderWithdrawn(scenario);
  });

  test('deletes the order', async ({ scenario }) => {
    await scenario.office.query('DELETE FROM work_orders WHERE id = $1', [order.id]);

    await finishAndReconnect(scenario);

    await expectOfficeTotals(scenario, { refusedMinutes: 90, refusedCents: 12000 });
    await expectOrderWithdrawn(scenario);
  });
});
