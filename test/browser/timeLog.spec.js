import { expect, expectTimesheet, test } from './support/fixtures.js';

test('segments show rounded-down durations that add up to the total', async ({ scenario }) => {
  const [order] = scenario.orders;
  for (const hour of ['07', '08', '09']) {
    await scenario.insertSegment(order, 'work', `${hour}:00`, `${hour}:10:40`);
  }
  const phone = await scenario.signIn();

  await phone.openTimeLog(order);
  await expect(phone.getTestId('segment-row')).toHaveText([
    /Werk07:00 – 07:100:10$/,
    /0:10$/,
    /0:10$/,
  ]);
  await expect(phone.getControl('Tijdlijn van 07:00 tot 09:10', 'img')).toBeVisible();
  await phone.expectTotals({ work: '0:30' });
  await phone.tap('Terug');
  await phone.tap('Afwerken');
  await phone.expectTotals({ work: '0:30' });
});

test('entered, edited and waiting segments are marked', async ({ scenario }) => {
  const [order] = scenario.orders;
  await scenario.insertSegment(order, 'travel', '08:00', '09:00');
  const phone = await scenario.signIn();
  await phone.setOffline(true);
  await phone.openTimeLog(order);

  await phone.tap(phone.getTestId('segment-row'));
  await phone.tap('Pauze', 'radio');
  await phone.tap('Opslaan');
  await phone.tap('Tijd toevoegen');
  await phone.tap('Opslaan');

  await expect(phone.getTestId('segment-row')).toHaveText([
    /aangepast.*Wacht op/,
    /ingevoerd.*Wacht op/,
  ]);
  await phone.setOffline(false);
  await expect(phone.getTestId('segment-row')).toHaveText([/aangepast1:00$/, /ingevoerd1:30$/]);
});

test('a gap opens the editor filled in', async ({ scenario }) => {
  const [order, otherOrder] = scenario.orders;
  await scenario.insertSegment(order, 'travel', '08:00', '08:26:30');
  await scenario.insertSegment(otherOrder, 'work', '08:33:45', '09:00');
  await scenario.insertSegment(order, 'break', '09:00', '09:15');
  const phone = await scenario.signIn();
  await phone.openTimeLog(order);

  await phone.tap('7 min niet geregistreerd Invullen');
  await phone.tap('Opslaan');

  await expect.poll(() => scenario.readSegments()).toHaveLength(4);
  const [before, filled, after] = await scenario.readSegments();
  expect([filled.start_at, filled.end_at]).toEqual([before.end_at, after.start_at]);
});

test("a colleague's time is listed by name, read-only", async ({ scenario }) => {
  const [order] = scenario.orders;
  await scenario.insertSegment(order, 'work', '08:00', '09:00', scenario.colleague);
  const phone = await scenario.signIn();

  await phone.openTimeLog(order);

  await expect(phone.getControl('Technicus B', 'heading')).toBeVisible();
  await expect(phone.getTestId('segment-row')).toContainText('08:00 – 09:00');
  await expect(phone.getControl(/08:00/)).toHaveCount(0);
});

test("a colleague's times are taken over, without those that overlap", async ({ scenario }) => {
  const [order, otherOrder] = scenario.orders;
  await scenario.insertSegment(order, 'travel', '08:00', '08:30', scenario.colleague);
  await scenario.insertSegment(order, 'work', '08:30', '10:00', scenario.colleague);
  await scenario.insertSegment(otherOrder, 'work', '07:00', '08:10');
  const phone = await scenario.signIn();
  await phone.openTimeLog(order);

  await phone.tap('Tijden overnemen');
  await expect(phone.dialog).toContainText(
    'Rit · 08:00 – 08:30Niet overgenomen. Overlapt met je werk van 07:00 tot 08:10 bij Bakkerij',
  );
  await phone.getControl('1 registratie overnemen').dblclick();

  await expectTimesheet(scenario, ['work 07:00–08:10', 'work 08:30–10:00']);
});

test('a long gap warns on Finish and leads to the time log', async ({ scenario }) => {
  const [order] = scenario.orders;
  await scenario.insertSegment(order, 'break', '07:00', '07:20');
  await scenario.insertSegment(order, 'work', '10:10', '10:20');
  const phone = await scenario.signIn();
  await phone.openOrder(order);

  await phone.tap('Afwerken');
  await expect(phone.getText('Vanaf 07:20 is 2:50 van je tijd niet geregistreerd.')).toBeVisible();
  await phone.tap('Tijden nakijken');

  await expect(phone.getControl('2:50 niet geregistreerd Invullen')).toBeVisible();
});
