import { expect, test } from './support/fixtures.js';
import { TOMORROW } from './support/Scenario.js';

const EMPTY_DAY = 'Geen werkbonnen voor deze dag';

test('a row shows slot, status, customer, town and job', async ({ scenario }) => {
  const phone = await scenario.signIn();

  await expect(phone.getOrderCard(scenario.orders[0])).toHaveAccessibleName(
    '1 · 07:30 – 09:00 Gepland Residentie Leiezicht Gent Standleiding keuken verstopt',
  );
});

test('the first load is not shown as an empty day', async ({ scenario }) => {
  const phone = await scenario.installApp();
  phone.server.interceptApi((request, _response, next) => request.path === '/schedule' || next());

  await phone.submitSignIn(scenario.worker);

  await expect(phone.getText('Planning laden…')).toBeVisible();
  await expect(phone.getText(EMPTY_DAY)).toBeHidden();
});

test('offline, the app opens on both cached days with the last sync', async ({ scenario }) => {
  await scenario.addOrder({ name: 'Ferme du Moulin' }, { date: TOMORROW });
  const phone = await scenario.signIn();
  await phone.setOffline(true);
  await scenario.advanceTo('13:00');

  await phone.restart();

  await expect(phone.getText('Offline · laatste synchronisatie om 10:30')).toBeVisible();
  await expect(phone.getTestId('order-card')).toHaveCount(3);
  await phone.tap('Morgen', 'tab');
  await expect(phone.getTestId('order-card')).toHaveText([/Ferme du Moulin/]);
});

test('a day that was never fetched is not shown as empty', async ({ scenario }) => {
  const phone = await scenario.signIn();
  await phone.setOffline(true);
  await scenario.advanceTo('06:30', TOMORROW);
  await expect(phone.getText(EMPTY_DAY)).toBeVisible();

  await phone.tap('Morgen', 'tab');

  await expect(phone.getText('Deze dag is nog niet opgehaald')).toBeVisible();
});

test('a new order appears within a minute without a tap', async ({ scenario }) => {
  const phone = await scenario.signIn();
  const order = await scenario.addOrder({ name: 'Basisschool De Linde' }, { sequence: 4 });

  await scenario.advanceMinutes(1);

  await expect(phone.getOrderCard(order)).toContainText('Geen vast uur');
});

test('a second tab says that it cannot open the data, and opens it once the first is closed', async ({
  scenario,
}) => {
  const phone = await scenario.signIn();
  const secondTab = await phone.context.newPage();

  await secondTab.goto(phone.server.url);
  await expect(secondTab.getByText('in een ander venster openstaat')).toBeVisible();
  await phone.page.close();
  await secondTab.reload();

  await expect(secondTab.getByTestId('order-card')).toHaveCount(3);
});

test('a skipped order is not offered as the next one', async ({ scenario }) => {
  await scenario.insertSegment(scenario.orders[1], 'work', '09:00', '10:00');
  const phone = await scenario.signIn();

  await phone.openOrder(scenario.orders[1]);
  await phone.finishOrder();

  await expect(phone.getText('Garage Noord, Lochristi')).toBeVisible();
});
