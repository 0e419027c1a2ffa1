import { expect, expectTimesheet, test } from './support/fixtures.js';
import { getInstant, TOMORROW } from './support/Scenario.js';

const NEXT_MONDAY = '2027-01-11';

/** Opens the order of a timer that has run since 10:00, with its slot ending at 11:00. */
async function openRunningTimer(scenario, type = 'work') {
  await scenario.insertSegment(scenario.orders[1], type, '10:00', null);
  const phone = await scenario.signIn();
  await phone.openOrder(scenario.orders[1]);
  return phone;
}

test("past 10 hours the bar warns, and Stop suggests a colleague's stop", async ({ scenario }) => {
  await scenario.insertSegment(scenario.orders[1], 'work', '09:30', '10:20', scenario.colleague);
  const phone = await openRunningTimer(scenario);
  await scenario.advanceTo('20:01');

  await expect(phone.getText('Vergeten te stoppen?')).toBeVisible();
  await phone.tap('Stop');
  await phone.tap('Om 10:20, zoals Technicus B');

  await expectTimesheet(scenario, ['work 10:00–10:20']);
});

test("past 2 hours of break, a switch suggests the slot's end", async ({ scenario }) => {
  const phone = await openRunningTimer(scenario, 'break');
  await scenario.advanceTo('12:01');

  await phone.tap('Werk');
  await phone.tap('Om 11:00, het geplande einde');

  await expectTimesheet(scenario, ['break 10:00–11:00', 'work 12:01–']);
});

test('a long timer that is right can end now', async ({ scenario }) => {
  const phone = await openRunningTimer(scenario);
  await scenario.advanceTo('21:00');

  await phone.tap('Stop');
  await phone.tap('Nu pas, de timer klopt');

  await expectTimesheet(scenario, ['work 10:00–21:00']);
});

test('days later a start requires the real end, and then runs', async ({ scenario }) => {
  const phone = await openRunningTimer(scenario);
  await scenario.advanceTo('07:00', NEXT_MONDAY);

  await phone.tap('Rit');
  await phone.pickValue('Einde', '03:00');
  await expect(
    phone.getText('Een registratie duurt hoogstens 16 uur.', { exact: true }),
  ).toBeVisible();
  await expect(phone.getControl(/Nu pas|opslaan/)).toHaveCount(0);
  await phone.pickValue('Einde', '17:00');
  await phone.tap(/opslaan \(7:00\)/);

  await expectTimesheet(scenario, ['work 10:00–17:00', 'travel 07:00–']);
});

test('a forgotten timer can be discarded', async ({ scenario }) => {
  const phone = await openRunningTimer(scenario);
  await scenario.advanceTo('07:00', NEXT_MONDAY);

  await phone.tap('Stop');
  await phone.tap('Timer verwijderen');
  await expect(phone.dialog).toContainText('Deze timer verwijderen?');
  await phone.tap('Timer verwijderen');

  await expectTimesheet(scenario, []);
});

test('after the clock is set back, Stop asks for the real times', async ({ scenario }) => {
  const phone = await openRunningTimer(scenario);
  await phone.setOffline(true);
  await phone.context.clock.setSystemTime(getInstant('09:55'));

  await expect(phone.page.getByRole('timer')).toHaveText('0:00:00');
  await phone.tap('Stop');
  await phone.pickValue('Begin', '09:20');
  await phone.pickValue('Einde', '09:50');
  await phone.tap(/opslaan \(0:30\)/);
  await phone.setOffline(false);

  await expectTimesheet(scenario, ['work 09:20–09:50']);
});

for (const isOffline of [false, true]) {
  test(`at midnight ${isOffline ? 'offline' : 'online'}, the day turns over and a started order stays open`, async ({
    scenario,
  }) => {
    await scenario.addOrder({ name: 'Ferme du Moulin' }, { date: TOMORROW });
    await scenario.advanceTo('23:30');
    const phone = await scenario.signIn();
    await phone.setOffline(isOffline);
    await phone.tap('Rit starten');
    await phone.tap('Terug');

    await scenario.advanceMinutes(31);

    await expect(phone.getControl('Vrijdag 8 januari', 'heading')).toBeVisible();
    await phone.refreshSchedule();
    await expect(phone.getTestId('order-card')).toHaveText([/Leiezicht/, /Ferme du Moulin/]);
    await expect(phone.getTestId('still-open')).toHaveText(/Nog open.*Leiezicht/);
    await expect(phone.getTestId('running-timer-bar')).toContainText('0:31:');
  });
}
