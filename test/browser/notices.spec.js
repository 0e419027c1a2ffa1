import { expect, expectRows, expectTimesheet, test } from './support/fixtures.js';

const CHANGED_BY_OFFICE = 'Deze werkbon is gewijzigd door het kantoor.';

/** Enters 09:30–10:30 offline, while another phone records 09:00–10:00. */
async function causeRefusedEntry(scenario) {
  const phone = await scenario.signIn();
  await phone.setOffline(true);
  await phone.openTimeLog(scenario.orders[0]);
  await phone.tap('Tijd toevoegen');
  await phone.tap('Opslaan');
  await expect(phone.getTestId('segment-row')).toBeVisible();
  await phone.tap('Terug');
  await scenario.insertSegment(scenario.orders[0], 'work', '09:00', '10:00');
  await phone.setOffline(false);
  await expect(phone.getText('Tijd niet aanvaard')).toBeVisible();
  return phone;
}

test('a refused write shows its values and reason on its order and on Schedule', async ({
  scenario,
}) => {
  const phone = await causeRefusedEntry(scenario);
  const expectedText = /Residentie Leiezicht.*Werk · 09:30 – 10:30.*overlapt/;

  await expect(phone.page.getByRole('alert')).toHaveText(expectedText);
  await phone.restart();
  await expect(phone.page.getByRole('alert')).toHaveText(expectedText);
});

test('Correct resolves the notice and the review queue', async ({ scenario }) => {
  const phone = await causeRefusedEntry(scenario);

  await phone.tap('Verbeteren');
  await phone.tap('Begin om 10:00');
  await phone.tap('Opslaan');

  await expectTimesheet(scenario, ['work 09:00–10:00', 'work 10:00–10:30']);
  await expectRows(scenario, 'review_queue', scenario.orders[0], []);
  await expect(phone.getText('Tijd niet aanvaard')).toBeHidden();
});

test('Dismiss removes the notice and leaves the office its copy', async ({ scenario }) => {
  const phone = await causeRefusedEntry(scenario);

  await phone.tap('Melding sluiten');

  await expect(phone.getText('Tijd niet aanvaard')).toBeHidden();
  await expectRows(scenario, 'review_queue', scenario.orders[0], [{ reason: 'overlap' }]);
});

test('an open notice warns on Finish without blocking', async ({ scenario }) => {
  const phone = await causeRefusedEntry(scenario);

  await phone.tap('Afwerken');
  await expect(phone.getText('Er staat nog een melding open')).toBeVisible();
  await phone.tap('Naar kantoor sturen');

  await expectRows(scenario, 'finished_orders', scenario.orders[0], [{ needs_review: true }]);
});

test('after a 400 the notice says that the office has no copy, and can be sent again', async ({
  scenario,
}) => {
  const [order] = scenario.orders;
  const phone = await scenario.signIn();
  await phone.openOrder(order);
  phone.server.interceptApi((_request, response) =>
    response.status(400).json({ reason: 'malformed', message: 'Body is not JSON' }),
  );

  await phone.recordPayment('120');
  await expect(phone.getText('Het kantoor heeft hiervan geen kopie.')).toBeVisible();
  await phone.tap('Melding sluiten');
  await phone.tap('Annuleren');
  phone.server.interceptApi(null);
  await phone.tap('Opnieuw versturen');

  await expectRows(scenario, 'payments', order, [{ amount_cents: 12000 }]);
});

test("a finish refused for a colleague's timer keeps its remark, and says when that stopped", async ({
  scenario,
}) => {
  const [order] = scenario.orders;
  const timer = await scenario.insertSegment(order, 'work', '09:00', null, scenario.colleague);
  const phone = await scenario.signIn();
  await phone.setOffline(true);
  await phone.openOrder(order);
  await phone.tap('Afwerken');
  await expect(phone.getText('liep de timer van Technicus B nog')).toBeVisible();
  await phone.tap('Opvolging nodig');
  await phone.tap('Naar kantoor sturen');

  await phone.setOffline(false);
  await expect(phone.getText('De timer van Technicus B loopt nog')).toBeVisible();
  await expect(phone.getOrderCard(order)).toContainText('Bezig');
  await scenario.closeSegment(timer, '10:20');
  await scenario.advanceMinutes(1);
  await expect(phone.getText('is intussen gestopt')).toBeVisible();
  await phone.tap('Verbeteren');
  await phone.tap('Naar kantoor sturen');

  await expectRows(scenario, 'finished_orders', order, [
    { closing_remark: 'Opvolging nodig.', needs_review: false },
  ]);
});

test('a fetch reports a cancelled order by name, and it leaves the schedule', async ({
  scenario,
}) => {
  const [order] = scenario.orders;
  const phone = await scenario.signIn();

  await scenario.updateOrder(order, 'cancelled_at = now()');
  await phone.refreshSchedule();

  await expect(phone.page.getByRole('alert')).toContainText(CHANGED_BY_OFFICE + order.customerName);
  await expect(phone.getOrderCard(order)).toBeHidden();
});

test('a timer on a reassigned order stays in view with Stop', async ({ scenario }) => {
  const [order] = scenario.orders;
  const phone = await scenario.signIn();
  await phone.openOrder(order);
  await scenario.updateOrder(order, 'assignee_crew_id = $2', scenario.otherCrew.id);

  await phone.tap('Werk');
  await expect(phone.getText(CHANGED_BY_OFFICE)).toBeVisible();
  await phone.tap('Terug');
  await scenario.advanceMinutes(10);
  await phone.stopTimer();

  await expectTimesheet(scenario, ['work 10:30–10:40']);
});

test('an order that the office reopened is editable again', async ({ scenario }) => {
  const [order] = scenario.orders;
  await scenario.insertSegment(order, 'work', '09:00', '10:00');
  const phone = await scenario.signIn();
  await phone.openOrder(order);
  await phone.finishOrder();
  await expect(phone.getText('Ontvangen door het kantoor')).toBeVisible();

  await scenario.updateOrder(order, "status = 'in_progress'");
  await phone.refreshSchedule();
  await phone.openOrder(order);
  await phone.recordPayment('40');

  await expectRows(scenario, 'payments', order, [{ amount_cents: 4000, late: false }]);
});
