import { expect, expectRows, expectTimesheet, test } from './support/fixtures.js';

const ACCOUNT_DISABLED = 'Je account is uitgeschakeld.';

const disableWorker = ({ office, worker }) =>
  office.query('UPDATE users SET active = false WHERE id = $1', [worker.id]);

test.describe('sign-in', () => {
  test('accepts an e-mail with capitals and a trailing space', async ({ scenario }) => {
    const { email, password } = scenario.worker;

    const phone = await scenario.signIn({ email: `${email.toUpperCase()} `, password });

    await expect(phone.getTestId('order-card')).toHaveCount(3);
  });

  test('reports wrong credentials, and too many attempts after ten', async ({ scenario }) => {
    const phone = await scenario.installApp();

    for (let attempt = 0; attempt < 10; attempt += 1) {
      const response = phone.page.waitForResponse(/auth\/login/);
      await phone.submitSignIn({ ...scenario.worker, password: 'incorrect' });
      await response;
      await expect(phone.getText('Verkeerd e-mailadres of wachtwoord.')).toBeVisible();
    }
    await phone.submitSignIn(scenario.worker);

    await expect(phone.getText('Te veel pogingen.')).toBeVisible();
  });

  test('reports a disabled account', async ({ scenario }) => {
    await disableWorker(scenario);
    const phone = await scenario.installApp();

    await phone.submitSignIn(scenario.worker);

    await expect(phone.getText(ACCOUNT_DISABLED)).toBeVisible();
  });

  test('reports no connection', async ({ scenario }) => {
    const phone = await scenario.installApp();
    await expect(phone.getControl('Aanmelden')).toBeVisible();
    await phone.setOffline(true);

    await phone.submitSignIn(scenario.worker);

    await expect(phone.getText('Geen verbinding.')).toBeVisible();
  });

  test('shows the password on request', async ({ scenario }) => {
    const phone = await scenario.installApp();
    const passwordInput = phone.page.getByLabel('Wachtwoord', { exact: true });
    await expect(passwordInput).toHaveJSProperty('type', 'password');

    await phone.tap('Wachtwoord tonen');

    await expect(passwordInput).toHaveJSProperty('type', 'text');
  });
});

test('an account that is disabled meanwhile is signed out and told', async ({ scenario }) => {
  const phone = await scenario.signIn();
  await phone.openOrder(scenario.orders[0]);
  await disableWorker(scenario);

  await phone.tap('Werk');

  await expect(phone.getText(ACCOUNT_DISABLED)).toBeVisible();
  await expect(phone.getText('Op deze telefoon wacht 1 wijziging.')).toBeVisible();
});

test('an expired session returns to Sign-in and keeps the outbox', async ({ scenario }) => {
  const [order] = scenario.orders;
  const phone = await scenario.signIn();
  await phone.setOffline(true);
  await phone.openOrder(order);
  await phone.recordPayment('60');

  await scenario.office.query('SELECT set_password($1, $2)', [
    scenario.worker.email,
    scenario.worker.password,
  ]);
  await phone.setOffline(false);
  await expect(phone.getText('Je aanmelding is verlopen.')).toBeVisible();
  await phone.signIn(scenario.worker);

  await expectRows(scenario, 'payments', order, [{ amount_cents: 6000 }]);
});

test('on a shared phone the next user neither sees nor sends the work of the last', async ({
  scenario,
}) => {
  const nextUser = await scenario.addUser({ crewId: scenario.otherCrew.id });
  const phone = await scenario.signIn();
  await phone.setOffline(true);
  await phone.tap('Rit starten');
  await phone.tap('Terug');
  await phone.tap('Instellingen');
  await phone.tap('Afmelden');
  await expect(phone.dialog).toContainText('1 wijziging is nog niet bij het kantoor.');
  await phone.tap('Toch afmelden');
  await expect(phone.getControl('Aanmelden')).toBeVisible();
  await phone.setOffline(false);

  await phone.signIn(nextUser);
  await expect(phone.getText('Geen werkbonnen voor deze dag')).toBeVisible();
  await expect(phone.page.getByText('Leiezicht')).toHaveCount(0);
  await expect(phone.page.getByRole('timer')).toHaveCount(0);
  await phone.tap('Instellingen');
  await phone.tap('Afmelden');
  await expectTimesheet(scenario, []);

  await phone.signIn(scenario.worker);
  await expectTimesheet(scenario, ['travel 10:30–']);
});

test('Settings shows the name, the crew, the sync state and the version', async ({ scenario }) => {
  const phone = await scenario.signIn();

  await phone.tap('Instellingen');

  for (const text of [
    'Technicus A',
    'Wagen 2',
    'Alles is gesynchroniseerd',
    /^Sifon \d+\.\d+\.\d+$/,
  ]) {
    await expect(phone.getText(text)).toBeVisible();
  }
});

const LANGUAGE_CASES = [
  { deviceLocale: 'nl-NL', accountLocale: 'fr', expectedDate: 'Donderdag 7 januari' },
  { deviceLocale: 'en-US', accountLocale: 'fr', expectedDate: 'Jeudi 7 janvier' },
  { deviceLocale: 'en-US', accountLocale: null, expectedDate: 'Donderdag 7 januari' },
];

for (const { deviceLocale, accountLocale, expectedDate } of LANGUAGE_CASES) {
  test(`device ${deviceLocale} and account ${accountLocale} show "${expectedDate}"`, async ({
    scenario,
  }) => {
    const user = await scenario.addUser({ locale: accountLocale });

    const phone = await scenario.signIn(user, { locale: deviceLocale });

    await expect(phone.getControl(expectedDate, 'heading')).toBeVisible();
  });
}

test('the language choice applies to dates and amounts, and is remembered', async ({
  scenario,
}) => {
  await scenario.insertPayment(scenario.orders[0], 8550, scenario.worker);
  const phone = await scenario.signIn();

  await phone.tap('Instellingen');
  await phone.tap('Français', 'radio');
  await phone.tap('Retour');
  await phone.openOrder(scenario.orders[0]);
  await expect(phone.getText('85,50 €')).toBeVisible();
  await phone.restart();

  await expect(phone.getControl('Jeudi 7 janvier', 'heading')).toBeVisible();
});

test('the theme follows the device live', async ({ scenario }) => {
  const phone = await scenario.signIn();
  const card = phone.getOrderCard(scenario.orders[0]);
  await expect(card).toHaveCSS('background-color', 'rgb(255, 255, 255)');

  await phone.page.emulateMedia({ colorScheme: 'dark' });

  await expect(card).toHaveCSS('background-color', 'rgb(24, 36, 46)');
});

test('signing out offline warns that signing in needs a connection', async ({ scenario }) => {
  const phone = await scenario.signIn();
  await phone.setOffline(true);
  await expect(phone.getText('Offline')).toBeVisible();

  await phone.tap('Instellingen');
  await phone.tap('Afmelden');

  await expect(phone.dialog).toContainText('Opnieuw aanmelden kan pas als je bereik hebt.');
});
