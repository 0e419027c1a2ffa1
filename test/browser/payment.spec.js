import { expect, expectRows, test } from './support/fixtures.js';

async function openPayment(scenario) {
  const phone = await scenario.signIn();
  await phone.openOrder(scenario.orders[0]);
  await phone.tap(/^Betaling/);
  return phone;
}

test('the button repeats the amount as understood, and a double tap saves once', async ({
  scenario,
}) => {
  const phone = await openPayment(scenario);

  await phone.fillField('Bedrag', '1,355.90');
  await phone.tap('Betaalterminal', 'radio');
  await phone.fillField('Opmerking (optioneel)', "Ticket 'A' {{1}} $t(app.name)");
  await phone.getControl(/^€\s1\.355,90 via terminal opslaan$/).dblclick({ delay: 30 });

  await expect(phone.getControl(/^Betaling €\s1\.355,90$/)).toBeVisible();
  await expect(phone.page.getByRole('timer')).toBeHidden();
  await expectRows(scenario, 'payments', scenario.orders[0], [
    { amount_cents: 135590, method: 'card', note: "Ticket 'A' {{1}} $t(app.name)" },
  ]);
});

test('no method is chosen in advance', async ({ scenario }) => {
  const phone = await openPayment(scenario);

  await phone.fillField('Bedrag', '85');
  await phone.tap(/opslaan$/);

  await expect(phone.page.getByRole('radio', { checked: true })).toHaveCount(0);
  await expect(phone.getText('Kies hoe er betaald is.')).toBeVisible();
});

test('a refused amount gets its cause and stays as typed', async ({ scenario }) => {
  const phone = await openPayment(scenario);
  await phone.tap('Contant', 'radio');
  const messages = {
    1.355: 'Schrijf het als 1355,00',
    0: 'groter zijn dan 0',
    '1e3': 'alleen cijfers',
  };

  for (const [amount, expectedMessage] of Object.entries(messages)) {
    await phone.fillField('Bedrag', amount);
    await phone.tap('Betaling opslaan');
    await expect(phone.getText(expectedMessage)).toBeVisible();
    await expect(phone.getControl('Bedrag', 'textbox')).toHaveValue(amount);
  }
});

test('saving again updates the payment', async ({ scenario }) => {
  const phone = await scenario.signIn();
  await phone.openOrder(scenario.orders[0]);

  await phone.recordPayment('85,50');
  await phone.recordPayment('95', 'Overschrijving');

  await expectRows(scenario, 'payments', scenario.orders[0], [
    { amount_cents: 9500, method: 'transfer' },
  ]);
});

test("a colleague's payment is read-only and names them", async ({ scenario }) => {
  await scenario.insertPayment(scenario.orders[0], 5000, scenario.colleague);

  const phone = await openPayment(scenario);

  await expect(phone.getText('Geregistreerd door Technicus B')).toBeVisible();
  await expect(phone.getText('€ 50,00')).toBeVisible();
  await expect(phone.page.getByRole('textbox')).toHaveCount(0);
});

const INTERRUPTIONS = {
  'the office cancels the order': (scenario, order) =>
    scenario.updateOrder(order, 'cancelled_at = now()'),
  'a colleague finishes the order': (scenario, order) =>
    scenario.updateOrder(
      order,
      "status = 'finished', finished_at = now(), finished_by = $2",
      scenario.colleague.id,
    ),
  'a colleague records a payment': (scenario, order) =>
    scenario.insertPayment(order, 5000, scenario.colleague),
};

for (const [interruption, interrupt] of Object.entries(INTERRUPTIONS)) {
  test(`a payment that is being typed reaches the office when ${interruption}`, async ({
    scenario,
  }) => {
    const [order] = scenario.orders;
    const phone = await openPayment(scenario);
    await phone.fillField('Bedrag', '120');

    await interrupt(scenario, order);
    await scenario.advanceMinutes(1);
    await expect(phone.getText('Wat je nu opslaat, kijkt het kantoor na.')).toBeVisible();
    await phone.tap('Contant', 'radio');
    await phone.tap(/opslaan$/);

    await expectRows(scenario, 'review_queue', order, [{ entity: 'payment' }]);
  });
}
