// The order changes while the user is working on it, and nothing typed may be lost.
import { expect, expectRows, expectTimesheet, test } from './support/fixtures.js';
import { TOMORROW } from './support/Scenario.js';

const finishAsColleague = (scenario, order) =>
  scenario.updateOrder(
    order,
    "status = 'finished', closing_remark = 'Klaar.', finished_by = $2",
    scenario.colleague.id,
  );

async function waitForNextFetch(scenario, phone) {
  const response = phone.page.waitForResponse(/schedule/);
  await scenario.advanceMinutes(1);
  await response;
}

test('an entry that is being typed is stored when the office reassigns the order', async ({
  scenario,
}) => {
  const [order] = scenario.orders;
  const phone = await scenario.signIn();
  await phone.openTimeLog(order);
  await phone.tap('Tijd toevoegen');

  await scenario.updateOrder(order, 'assignee_crew_id = $2', scenario.otherCrew.id);
  await scenario.advanceMinutes(1);
  await expect(phone.getText('Wat je nu opslaat, kijkt het kantoor na.')).toBeVisible();
  await phone.tap('Opslaan');

  await expectTimesheet(scenario, ['work 09:30–10:30']);
});

test('a payment that is being typed at midnight is stored', async ({ scenario }) => {
  const [order] = scenario.orders;
  await scenario.advanceTo('23:59');
  const phone = await scenario.signIn();
  await phone.openOrder(order);
  await phone.tap(/^Betaling/);
  await phone.fillField('Bedrag', '250');

  await waitForNextFetch(scenario, phone);
  await phone.tap('Contant', 'radio');
  await phone.tap(/opslaan$/);

  await expectRows(scenario, 'payments', order, [{ amount_cents: 25000 }]);
});

test("yesterday's order takes the real times after its only segment is deleted", async ({
  scenario,
}) => {
  const [order] = scenario.orders;
  await scenario.insertSegment(order, 'work', '09:00', null);
  await scenario.advanceTo('07:00', TOMORROW);
  const phone = await scenario.signIn();
  await phone.openTimeLog(order);
  await phone.tap(phone.getTestId('segment-row'));
  await phone.tap('Verwijderen');
  await phone.tap(phone.dialog.getByText('Verwijderen', { exact: true }));
  await expectTimesheet(scenario, []);

  await waitForNextFetch(scenario, phone);
  await phone.tap('Tijd toevoegen');
  await phone.tap('Opslaan');

  await expectTimesheet(scenario, ['work 07:30–08:30']);
});

test("finishing yesterday's order leaves a receipt on Schedule", async ({ scenario }) => {
  await scenario.insertSegment(scenario.orders[0], 'work', '23:30', null);
  await scenario.advanceTo('00:45', TOMORROW);
  const phone = await scenario.signIn();
  await phone.openOrder(scenario.orders[0]);

  await phone.finishOrder('Stoppen en versturen');
  await expect(phone.getTestId('still-open')).toBeHidden();
  await phone.refreshSchedule();

  await expect(phone.getText('Ontvangen door het kantoor op 8 jan. om 00:45')).toBeVisible();
});

test('a remark draft is offered on Schedule after a colleague finished the order', async ({
  scenario,
}) => {
  const [order] = scenario.orders;
  const phone = await scenario.signIn();
  await phone.openOrder(order);
  await phone.tap('Afwerken');
  await phone.tap('Opvolging nodig');
  await phone.tap('Terug');
  await phone.tap('Terug');

  await finishAsColleague(scenario, order);
  await phone.refreshSchedule();
  await phone.tap('Opmerking versturen');

  await expectRows(scenario, 'finished_orders', order, [
    { closing_remark: 'Klaar.\nOpvolging nodig.' },
  ]);
});

test.describe("after a colleague's timer refused the finish, and stopped", () => {
  let phone;

  test.beforeEach(async ({ scenario }) => {
    const timer = await scenario.insertSegment(
      scenario.orders[0],
      'work',
      '09:00',
      null,
      scenario.colleague,
    );
    phone = await scenario.signIn();
    await phone.setOffline(true);
    await expect(phone.getText('Offline')).toBeVisible();
    await phone.openOrder(scenario.orders[0]);
    await phone.finishOrder();
    await phone.setOffline(false);
    await expect(phone.getText('Afwerking niet aanvaard')).toBeVisible();
    await scenario.closeSegment(timer, '10:20');
  });

  test('Send again uses the remark as last edited', async ({ scenario }) => {
    await phone.tap('Verbeteren');
    await phone.tap('Opvolging nodig');
    await phone.tap('Terug');

    await phone.tap('Opnieuw versturen');

    await expectRows(scenario, 'finished_orders', scenario.orders[0], [
      { closing_remark: 'Opvolging nodig.' },
    ]);
  });

  test('the notice disappears when the colleague finishes', async ({ scenario }) => {
    await finishAsColleague(scenario, scenario.orders[0]);

    await phone.refreshSchedule();

    await expect(phone.page.getByRole('alert')).toHaveCount(0);
  });
});
