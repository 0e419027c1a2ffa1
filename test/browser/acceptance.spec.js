import { expect, expectRows, expectTimesheet, test } from './support/fixtures.js';
import { TOMORROW } from './support/Scenario.js';

test('1. No sign-up', async ({ scenario }) => {
  const phone = await scenario.installApp();

  await expect(phone.getText('Vraag er een aan bij je kantoor.')).toBeVisible();
  await expect(phone.page.getByRole('link')).toHaveCount(0);
  await expect(phone.page.getByRole('button')).toHaveCount(2);
  await expect(phone.getControl('Wachtwoord tonen')).toBeVisible();
  await expect(phone.getControl('Aanmelden')).toBeVisible();
});

test('2. Day order and tomorrow toggle', async ({ scenario }) => {
  await scenario.addOrder({ name: 'Ferme du Moulin' }, { date: TOMORROW });
  const todayRows = [/^1 · .*Leiezicht/, /^2 · .*Korenaar/, /^3 · .*Garage Noord/];
  const phone = await scenario.signIn();

  await expect(phone.getTestId('order-card')).toHaveText(todayRows);
  await phone.tap('Morgen', 'tab');
  await expect(phone.getTestId('order-card')).toHaveText([/Ferme du Moulin/]);
  await phone.tap('Vandaag', 'tab');
  await expect(phone.getTestId('order-card')).toHaveText(todayRows);
});

test('3. Other crews hidden', async ({ scenario }) => {
  const { office, otherCrew, worker } = scenario;
  await scenario.addOrder({ name: 'Andere ploeg' }, { assigneeCrewId: otherCrew.id });
  // A direct query goes by the database's own clock, which `date: null` selects.
  await scenario.addOrder({}, { date: null, assigneeCrewId: otherCrew.id });
  const ownOrder = await scenario.addOrder({}, { date: null });
  const phone = await scenario.signIn();

  await office.query('BEGIN; SET LOCAL ROLE sifon_crew');
  await office.query("SELECT set_config('sifon.user_id', $1, true)", [worker.id]);
  const rows = await office.query('SELECT * FROM work_orders');
  await office.query('ROLLBACK');

  await expect(phone.getOrderCard(scenario.orders[0])).toBeVisible();
  await expect(phone.getText('Andere ploeg')).toBeHidden();
  expect(rows.map((row) => row.id)).toContain(ownOrder.id);
  expect(rows.map((row) => row.assignee_crew_id)).not.toContain(otherCrew.id);
});

test('4. Timer switching', async ({ scenario }) => {
  const [order] = scenario.orders;
  const phone = await scenario.signIn();

  await phone.openOrder(order);
  await phone.startTimer('Rit');
  await scenario.advanceMinutes(1);
  await phone.startTimer('Werk');
  await scenario.advanceMinutes(1);
  await phone.stopTimer();

  await expectTimesheet(scenario, ['travel 10:30–10:31', 'work 10:31–10:32']);
  const [travel, work] = await scenario.readSegments();
  expect(work.start_at).toEqual(travel.end_at);
  expect(await scenario.readOrder(order)).toMatchObject({ status: 'in_progress' });
});

test('5. Overlap rejected', async ({ scenario }) => {
  const [order] = scenario.orders;
  await scenario.insertSegment(order, 'work', '09:00', '10:00');
  const phone = await scenario.signIn();

  await phone.openTimeLog(order);
  await phone.tap('Tijd toevoegen');
  await phone.pickValue('Begin', '09:30');
  await phone.pickValue('Einde', '10:30');
  await phone.tap('Opslaan');

  await expect(
    phone.getText('Overlapt met je werk van 09:00 tot 10:00 bij Residentie Leiezicht.'),
  ).toBeVisible();
  await expect(phone.getText('Niet opgeslagen.')).toBeVisible();
  await phone.restart();
  await phone.expectTotals({ work: '1:00' });
  await expectTimesheet(scenario, ['work 09:00–10:00']);
  await expectRows(scenario, 'refused_writes', order, []);
});

test('6. Payment reaches the office', async ({ scenario }) => {
  const [order] = scenario.orders;
  const phone = await scenario.signIn();

  await phone.openOrder(order);
  await phone.recordPayment('85,50');

  await expectRows(scenario, 'payments', order, [{ amount_cents: 8550, method: 'cash' }]);
});

test('7. Offline sync', async ({ scenario }) => {
  const [order] = scenario.orders;
  const phone = await scenario.signIn();
  await phone.setOffline(true);

  await phone.openOrder(order);
  await phone.startTimer('Werk');
  await scenario.advanceMinutes(20);
  await phone.stopTimer();
  await phone.recordPayment('120');
  await expect(phone.getText('Wacht op synchronisatie')).toBeVisible();
  await expectTimesheet(scenario, []);
  await phone.setOffline(false);

  await phone.expectSynced();
  await expectTimesheet(scenario, ['work 10:30–10:50']);
  await expectRows(scenario, 'payments', order, [{ amount_cents: 12000 }]);
});

test('8. Finish guard', async ({ scenario }) => {
  const [order] = scenario.orders;
  const phone = await scenario.signIn();
  await phone.openOrder(order);
  await phone.startTimer('Werk');

  await phone.tap('Afwerken');
  await phone.tap('Naar kantoor sturen');
  await expect(phone.getText('Je timer loopt nog.')).toBeVisible();
  await expect(phone.getText('Niet verstuurd.')).toBeVisible();
  await expectRows(scenario, 'finished_orders', order, []);

  await phone.tap('Timer stoppen');
  await expect(phone.getText('Je timer loopt nog.')).toBeHidden();
  await phone.tap('Naar kantoor sturen');
  await expectRows(scenario, 'finished_orders', order, [{ status: 'finished' }]);
  await phone.openOrder(order);
  await expect(phone.getText('kan niet meer gewijzigd worden')).toBeVisible();
  await expect(phone.getControl(/^(Rit|Werk|Pauze|Afwerken|Betaling.*)$/)).toHaveCount(0);
});

test('9. Route and call', async ({ scenario }) => {
  const phone = await scenario.signIn();
  await phone.context.addInitScript(() => {
    Object.defineProperty(navigator, 'geolocation', {
      get: () => console.error('The app accessed navigator.geolocation'),
    });
  });
  await phone.restart();
  await phone.openOrder(scenario.orders[1]);

  await phone.tap('Route');
  await expect(phone.getTestId('opened-url')).toHaveText(
    'geo:0,0?q=Molenstraat%2014%2C%209090%20Melle',
  );
  await phone.tap('Bellen');
  await expect(phone.getTestId('opened-url').last()).toHaveText('tel:+3290000000');
});

test('10. Language and dark mode', async ({ scenario }) => {
  const phone = await scenario.signIn(scenario.worker, { locale: 'fr-BE', colorScheme: 'dark' });

  await expect(phone.getControl('Jeudi 7 janvier', 'heading')).toBeVisible();
  await expect(phone.getOrderCard(scenario.orders[0])).toHaveCSS(
    'background-color',
    'rgb(24, 36, 46)',
  );
  await phone.tap('Paramètres');
  await phone.tap('Nederlands', 'radio');
  await expect(phone.getControl('Instellingen', 'heading')).toBeVisible();
});

test('11. Restart keeps the timer', async ({ scenario }) => {
  const phone = await scenario.signIn();
  await phone.openOrder(scenario.orders[0]);
  await phone.startTimer('Werk');
  await scenario.advanceMinutes(42);

  await phone.restart();

  await expect(phone.getTestId('running-timer-bar')).toHaveText(/Werk.*Leiezicht.*0:42:\d\d/);
});
