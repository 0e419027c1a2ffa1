import { expect, expectRows, expectTimesheet, test } from './support/fixtures.js';
import { TOMORROW } from './support/Scenario.js';

const SEND = 'Naar kantoor sturen';
const REMARK = 'Slotopmerking (optioneel)';

async function openFinish(scenario) {
  const phone = await scenario.signIn();
  await phone.openOrder(scenario.orders[0]);
  await phone.tap('Afwerken');
  return phone;
}

test('a job with a restart halfway arrives as two touching segments and a finished order', async ({
  scenario,
}) => {
  const [order] = scenario.orders;
  const phone = await scenario.signIn();

  await phone.openOrder(order);
  await phone.startTimer('Rit');
  await scenario.advanceMinutes(20);
  await phone.startTimer('Werk');
  await phone.restart();
  await scenario.advanceMinutes(45);
  await phone.tap(phone.getTestId('running-timer-bar'));
  await phone.stopTimer();
  await phone.finishOrder();

  await expectRows(scenario, 'finished_orders', order, [
    { travel_minutes: 20, work_minutes: 45, needs_review: false },
  ]);
  const [travel, work] = await scenario.readSegments();
  expect(work.start_at).toEqual(travel.end_at);
});

for (const [amountCents, expectedTapCount] of [
  [null, 4],
  [8500, 7],
]) {
  test(`a whole job ${amountCents ? 'with' : 'without'} a payment takes ${expectedTapCount} taps`, async ({
    scenario,
  }) => {
    const phone = await scenario.signIn();
    phone.tapCount = 0;

    await phone.tap('Rit starten');
    await phone.startTimer('Werk');
    if (amountCents) {
      await phone.tap(/^Betaling/);
      await expect(phone.getControl('Bedrag', 'textbox')).toBeFocused();
      await phone.page.keyboard.type('85');
      await phone.tap('Contant', 'radio');
      await phone.tap(/opslaan$/);
    }
    await phone.finishOrder('Stoppen en versturen');

    expect(phone.tapCount).toBe(expectedTapCount);
    await expectRows(scenario, 'finished_orders', scenario.orders[0], [
      { amount_cents: amountCents },
    ]);
    await expect(phone.getText('Bakkerij De Korenaar, Melle')).toBeVisible();
  });
}

test('Schedule starts a break on the next order with one tap', async ({ scenario }) => {
  const phone = await scenario.signIn();

  await phone.tap('Pauze');

  await expect(phone.getText('Pauze sinds 10:30')).toBeVisible();
  await expectRows(scenario, 'time_segments', scenario.orders[0], [{ type: 'break' }]);
});

test('without work time, sending is blocked until it is added', async ({ scenario }) => {
  const phone = await openFinish(scenario);

  await phone.tap(SEND);
  await expect(phone.getText('Niet verstuurd.')).toBeVisible();
  await phone.tap('Werktijd toevoegen');
  await phone.tap('Opslaan');
  await phone.tap(SEND);

  await expectRows(scenario, 'finished_orders', scenario.orders[0], [{ work_minutes: 60 }]);
});

test("tomorrow's order cannot be sent", async ({ scenario }) => {
  const order = await scenario.addOrder({ name: 'Ferme du Moulin' }, { date: TOMORROW });
  await scenario.insertSegment(order, 'work', '09:00', '10:00');
  const phone = await scenario.signIn();
  await phone.tap('Morgen', 'tab');
  await phone.openOrder(order);

  await phone.tap('Afwerken');
  await phone.tap(SEND);

  await expect(phone.getText('Deze werkbon is voor morgen.')).toBeVisible();
  await expect(phone.getText('Niet verstuurd.')).toBeVisible();
});

test.describe('with an hour of work', () => {
  test.beforeEach(({ scenario }) =>
    scenario.insertSegment(scenario.orders[0], 'work', '09:00', '10:00'),
  );

  test('the summary has totals per type and per worker', async ({ scenario }) => {
    await scenario.insertSegment(scenario.orders[0], 'work', '09:15', '10:00', scenario.colleague);

    const phone = await openFinish(scenario);

    await phone.expectTotals({ work: '1:45' });
    await expect(phone.getTestId('worker-totals')).toHaveText([
      /Technicus A.*Werk\s1:00/,
      /Technicus B.*Werk\s0:45/,
    ]);
  });

  test('"no payment recorded" links to Payment and back', async ({ scenario }) => {
    const phone = await openFinish(scenario);

    await phone.tap('Geen betaling geregistreerd');
    await phone.fillField('Bedrag', '85,5');
    await phone.tap('Contant', 'radio');
    await phone.tap(/opslaan$/);

    await expect(phone.getControl(/^€\s85,50 Contant/)).toBeVisible();
  });

  test("a colleague's timer blocks by name until it stops", async ({ scenario }) => {
    const [order] = scenario.orders;
    const timer = await scenario.insertSegment(order, 'work', '09:00', null, scenario.colleague);
    const phone = await openFinish(scenario);

    await phone.tap(SEND);
    await expect(phone.getText('De timer van Technicus B loopt nog')).toBeVisible();
    await scenario.closeSegment(timer, '10:20');
    await phone.tap('Opnieuw controleren');
    await expect(phone.getText('Versturen is definitief.')).toBeVisible();
    await phone.tap(SEND);

    await expectRows(scenario, 'finished_orders', order, [
      { work_minutes: 140, needs_review: false },
    ]);
  });

  test('an unusually long segment warns without blocking', async ({ scenario }) => {
    await scenario.insertSegment(scenario.orders[0], 'break', '06:00', '09:00');
    const phone = await openFinish(scenario);

    await expect(phone.getText('vanaf 06:00 duurt 3:00. Klopt dat?')).toBeVisible();
    await phone.tap(SEND);

    await expectRows(scenario, 'finished_orders', scenario.orders[0], [{ break_minutes: 180 }]);
  });

  test('the remark and its phrases survive a restart', async ({ scenario }) => {
    const [order] = scenario.orders;
    const phone = await openFinish(scenario);

    await phone.fillField(REMARK, 'Wortels in de buis.');
    await phone.tap('Opvolging nodig');
    await phone.tap('Terug');
    await phone.tap('Terug');
    await phone.restart();
    await phone.openOrder(order);
    await phone.finishOrder();

    await expectRows(scenario, 'finished_orders', order, [
      { closing_remark: 'Wortels in de buis. Opvolging nodig.' },
    ]);
  });

  test('a remark can still be sent when a colleague finishes first', async ({ scenario }) => {
    const [order] = scenario.orders;
    const phone = await openFinish(scenario);
    await phone.tap('Opvolging nodig');

    await scenario.updateOrder(order, "status = 'finished', closing_remark = 'Klaar.'");
    await scenario.advanceMinutes(1);
    await phone.tap('Opmerking versturen');

    await expectRows(scenario, 'finished_orders', order, [
      { closing_remark: 'Klaar.\nOpvolging nodig.' },
    ]);
  });

  test('an oversized remark is refused and kept', async ({ scenario }) => {
    const phone = await openFinish(scenario);
    const remark = 'x'.repeat(2001);

    await phone.fillField(REMARK, remark);
    await phone.tap(SEND);

    await expect(phone.getText('hoogstens 2000 tekens')).toBeVisible();
    await expect(phone.getControl(REMARK, 'textbox')).toHaveValue(remark);
  });

  test('a double tap on Send finishes once and starts nothing', async ({ scenario }) => {
    const phone = await openFinish(scenario);
    await phone.setOffline(true);

    await phone.getControl(SEND).dblclick({ delay: 30 });

    await expect(phone.getText('Nog 1 wijziging te versturen')).toBeVisible();
    await phone.setOffline(false);
    await phone.expectSynced();
    await expectTimesheet(scenario, ['work 09:00–10:00']);
  });

  test('an order sent offline is read-only at once and shows what was sent', async ({
    scenario,
  }) => {
    const phone = await openFinish(scenario);
    await phone.setOffline(true);

    await phone.tap('Verstopping verholpen');
    await phone.tap(SEND);
    await phone.openOrder(scenario.orders[0]);

    await phone.expectTotals({ work: '1:00' });
    await expect(phone.getText('Geen betaling geregistreerd')).toBeVisible();
    await expect(phone.getText('Verstopping verholpen.')).toBeVisible();
    await phone.tap(/^Tijdregistratie/);
    await expect(phone.getTestId('segment-row')).toBeVisible();
    await expect(phone.page.getByRole('button')).toHaveAccessibleName('Terug');
  });

  test('the row says "received" only once the server has the order', async ({ scenario }) => {
    const phone = await openFinish(scenario);
    const row = phone.getOrderCard(scenario.orders[0]);
    await phone.setOffline(true);

    await phone.tap(SEND);
    await expect(row).toHaveText(/Afgewerkt.*Wacht op synchronisatie$/);
    await scenario.advanceTo('14:32');
    await phone.setOffline(false);

    await expect(row).toHaveText(/Ontvangen door het kantoor om 14:32$/);
  });
});
