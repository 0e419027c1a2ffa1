import { expect, expectTimesheet, test } from './support/fixtures.js';
import { TOMORROW } from './support/Scenario.js';

test('a double tap and a tap on the running type give one segment', async ({ scenario }) => {
  const phone = await scenario.signIn();
  await phone.openOrder(scenario.orders[0]);

  await phone.getControl('Werk').dblclick();
  await scenario.advanceMinutes(5);
  await phone.tap('Werk');
  await phone.getControl('Stop').dblclick();

  await expectTimesheet(scenario, ['work 10:30–10:35']);
});

test('a double tap on "start travel" does not press the button that appears there', async ({
  scenario,
}) => {
  const phone = await scenario.signIn();

  await phone.getControl('Rit starten').dblclick({ delay: 30 });
  await scenario.advanceMinutes(5);
  await phone.stopTimer();

  await expectTimesheet(scenario, ['travel 10:30–10:35']);
});

test('a tap is saved while the network hangs', async ({ scenario }) => {
  const phone = await scenario.signIn();
  phone.server.interceptApi(() => {});

  await phone.openOrder(scenario.orders[0]);
  await phone.startTimer('Rit');
  await phone.startTimer('Werk');
  await phone.restart();

  await expect(phone.getTestId('running-timer-bar')).toContainText('Werk');
});

test('the running timer shows on every screen and leads to its order', async ({ scenario }) => {
  const [order, otherOrder] = scenario.orders;
  await scenario.insertSegment(order, 'work', '10:00', null);
  const phone = await scenario.signIn();
  const otherCard = phone.getOrderCard(otherOrder);
  const paths = [
    [],
    ['Instellingen'],
    [otherCard],
    [otherCard, /^Tijdregistratie/],
    [otherCard, /^Tijdregistratie/, 'Tijd toevoegen'],
    [otherCard, /^Betaling/],
    [otherCard, 'Afwerken'],
  ];

  for (const path of paths) {
    for (const target of path) {
      await phone.tap(target);
    }
    const timerBar = phone.getTestId('running-timer-bar');
    await expect(timerBar).toHaveText(/Werk.*Residentie Leiezicht0:3\d:\d\d/);
    await phone.tap(timerBar);
    await expect(phone.getControl(order.customerName, 'heading')).toBeVisible();
    await phone.restart();
  }
});

test('a second phone of the same user picks up the timer', async ({ scenario }) => {
  const firstPhone = await scenario.signIn();
  const secondPhone = await scenario.signIn();

  await firstPhone.tap('Rit starten');
  await expectTimesheet(scenario, ['travel 10:30–']);
  await scenario.advanceMinutes(1);

  await expect(secondPhone.getTestId('running-timer-bar')).toHaveText(/Rit.*Leiezicht/);
});

test('starting on another order asks first and names the running one', async ({ scenario }) => {
  await scenario.insertSegment(scenario.orders[0], 'work', '10:00', null);
  const phone = await scenario.signIn();
  await phone.openOrder(scenario.orders[1]);

  await phone.tap('Rit');
  await expect(phone.dialog).toContainText('Je werk bij Residentie Leiezicht loopt sinds 10:00.');
  await expectTimesheet(scenario, ['work 10:00–']);
  await phone.tap('Stoppen en hier starten');

  await expectTimesheet(scenario, ['work 10:00–10:30', 'travel 10:30–']);
});

test("starting on tomorrow's order asks first", async ({ scenario }) => {
  const order = await scenario.addOrder({ name: 'Ferme du Moulin' }, { date: TOMORROW });
  const phone = await scenario.signIn();
  await phone.tap('Morgen', 'tab');
  await phone.openOrder(order);

  await phone.tap('Werk');
  await expect(phone.dialog).toContainText('Deze werkbon is voor morgen');
  await phone.tap('Toch starten');

  await expectTimesheet(scenario, ['work 10:30–']);
});

const UNDO_CASES = [
  {
    action: 'start',
    end: '10:15',
    button: 'Werk',
    changedTimesheet: ['travel 10:00–10:15', 'work 10:30–'],
  },
  {
    action: 'switch',
    end: null,
    button: 'Werk',
    changedTimesheet: ['travel 10:00–10:30', 'work 10:30–'],
  },
  { action: 'stop', end: null, button: 'Stop', changedTimesheet: ['travel 10:00–10:30'] },
];

for (const { action, end, button, changedTimesheet } of UNDO_CASES) {
  test(`undo of a ${action} restores the segments exactly`, async ({ scenario }) => {
    await scenario.insertSegment(scenario.orders[0], 'travel', '10:00:12.345', end);
    const originalRows = await scenario.readSegments();
    const phone = await scenario.signIn();
    await phone.openOrder(scenario.orders[0]);
    await phone.tap(button);
    await expectTimesheet(scenario, changedTimesheet);

    await phone.tap('Ongedaan maken');

    await expect.poll(() => scenario.readSegments()).toEqual(originalRows);
  });
}

test('undo is gone after ten seconds', async ({ scenario }) => {
  const phone = await scenario.signIn();
  await phone.tap('Rit starten');
  await expect(phone.getControl('Ongedaan maken')).toBeVisible();

  await scenario.advanceMinutes(10 / 60);

  await expect(phone.getControl('Ongedaan maken')).toBeHidden({ timeout: 3000 });
});

test.describe('started earlier', () => {
  let phone;

  test.beforeEach(async ({ scenario }) => {
    await scenario.insertSegment(scenario.orders[0], 'travel', '10:00', '10:25');
    await scenario.insertSegment(scenario.orders[0], 'work', '10:25', null);
    phone = await scenario.signIn();
    await phone.openOrder(scenario.orders[0]);
    await phone.tap(/^Werk sinds 10:25/);
  });

  test('moves the shared boundary with a second tap', async ({ scenario }) => {
    await phone.tap(/^15 min eerder/);

    await expectTimesheet(scenario, ['travel 10:00–10:10', 'work 10:10–']);
  });

  test('takes a picked time', async ({ scenario }) => {
    await phone.pickValue('Tijdstip kiezen', '10:07');

    await expectTimesheet(scenario, ['travel 10:00–10:07', 'work 10:07–']);
  });

  test('asks before it replaces the whole previous segment', async ({ scenario }) => {
    await phone.tap(/^30 min eerder/);
    await expect(phone.dialog).toContainText('Overlapt met je rit van 10:00 tot 10:25');
    await phone.tap('Vervang die tijd en begin om 09:55');

    await expectTimesheet(scenario, ['work 09:55–']);
  });
});

test("Schedule totals the user's own time on all of today's orders", async ({ scenario }) => {
  const [order, otherOrder] = scenario.orders;
  await scenario.insertSegment(order, 'work', '07:00', '08:15');
  await scenario.insertSegment(order, 'work', '07:00', '09:00', scenario.colleague);
  await scenario.insertSegment(otherOrder, 'travel', '08:15', '08:40');
  await scenario.insertSegment(otherOrder, 'work', '09:59:50', null);

  const phone = await scenario.signIn();

  await phone.expectTotals({ travel: '0:25', work: '1:45', break: '0:00' });
});

test('signing out with a running timer offers to stop it', async ({ scenario }) => {
  await scenario.insertSegment(scenario.orders[0], 'work', '10:00', null);
  const phone = await scenario.signIn();

  await phone.tap('Instellingen');
  await phone.tap('Afmelden');
  await phone.tap('Timer stoppen en afmelden');

  await expect(phone.getControl('Aanmelden')).toBeVisible();
  await expectTimesheet(scenario, ['work 10:00–10:30']);
});

test('undo does not appear where Stop was', async ({ scenario }) => {
  const phone = await scenario.signIn();
  await phone.tap('Rit starten');
  const stopBox = await phone.getControl('Stop').boundingBox();

  await phone.stopTimer();

  const undoBox = await phone.getControl('Ongedaan maken').boundingBox();
  expect(undoBox.y + undoBox.height).toBeLessThanOrEqual(stopBox.y);
});
