import { expect, expectTimesheet, test } from './support/fixtures.js';

const YESTERDAY = '2027-01-06';

let phone;

async function enterTimes(start, end) {
  await phone.tap('Tijd toevoegen');
  await phone.pickValue('Begin', start);
  await phone.pickValue('Einde', end);
}

test.beforeEach(async ({ scenario }) => {
  await scenario.insertSegment(scenario.orders[0], 'work', '08:00:20', '10:00:40');
  phone = await scenario.signIn();
  await phone.openTimeLog(scenario.orders[0]);
});

test('a new entry runs from the last stop to now, and a double tap saves it once', async ({
  scenario,
}) => {
  await phone.tap('Tijd toevoegen');
  await expect(phone.getText('Duur 0:29')).toBeVisible();

  await phone.getControl('Opslaan').dblclick();

  await expect(phone.getTestId('segment-row')).toHaveCount(2);
  await expectTimesheet(scenario, ['work 08:00–10:00', 'work 10:00–10:30']);
});

test('an end before the start offers "ends the next day"', async ({ scenario }) => {
  await enterTimes('23:30', '00:45');
  await phone.pickValue('Datum', YESTERDAY);
  await expect(phone.getText('Het einde moet na het begin liggen.')).toBeVisible();

  await phone.tap('Eindigt de volgende dag');
  await expect(phone.getText('Duur 1:15')).toBeVisible();
  await phone.tap('Opslaan');

  await expectTimesheet(scenario, ['work 23:30–00:45', 'work 08:00–10:00']);
});

const RULE_CASES = [
  [YESTERDAY, '05:00', '21:01', 'Een registratie duurt hoogstens 16 uur.'],
  ['2027-01-07', '10:10', '10:33', 'Deze tijd ligt in de toekomst.'],
  ['2027-01-07', '09:30', '11:00', 'Overlapt met je werk van 08:00 tot 10:00 bij Residentie'],
  ['2026-03-29', '02:30', '04:00', '02:30 bestaat die nacht niet'],
];

for (const [date, start, end, expectedMessage] of RULE_CASES) {
  test(`${date} ${start}–${end} is refused with "${expectedMessage}"`, async ({ scenario }) => {
    await enterTimes(start, end);
    await phone.pickValue('Datum', date);

    await phone.tap('Opslaan');

    await expect(phone.getText(expectedMessage)).toBeVisible();
    await expectTimesheet(scenario, ['work 08:00–10:00']);
  });
}

test('an overlap is fixed by trimming the entry', async ({ scenario }) => {
  await enterTimes('09:30', '10:20');

  await phone.tap('Begin om 10:00');
  await phone.tap('Opslaan');

  await expectTimesheet(scenario, ['work 08:00–10:00', 'work 10:00–10:20']);
});

test('an overlap is fixed by moving the shared boundary', async ({ scenario }) => {
  await enterTimes('09:30', '10:20');

  await phone.tap('Laat de vorige om 09:30 eindigen en sla op');

  await expectTimesheet(scenario, ['work 08:00–09:30', 'work 09:30–10:20']);
});

test('a break inside work splits it', async ({ scenario }) => {
  await enterTimes('09:00', '09:15');
  await phone.tap('Pauze', 'radio');

  await phone.tap('Splits het werk hierrond en sla op');

  await expectTimesheet(scenario, ['work 08:00–09:00', 'break 09:00–09:15', 'work 09:15–10:00']);
});

test("a start in the minute of a neighbour's end snaps to it", async ({ scenario }) => {
  await enterTimes('10:00', '10:25');

  await phone.tap('Opslaan');

  await expectTimesheet(scenario, ['work 08:00–10:00', 'work 10:00–10:25']);
  const [timer, entry] = await scenario.readSegments();
  expect(entry.start_at).toEqual(timer.end_at);
});

test('an untouched field keeps its seconds', async ({ scenario }) => {
  await phone.tap(phone.getTestId('segment-row'));
  await phone.pickValue('Einde', '09:45');

  await phone.tap('Opslaan');

  await expectTimesheet(scenario, ['work 08:00–09:45']);
  const [segment] = await scenario.readSegments();
  expect(segment.start_at.getSeconds()).toBe(20);
});

test('delete asks first', async ({ scenario }) => {
  await phone.tap(phone.getTestId('segment-row'));

  await phone.tap('Verwijderen');
  await expect(phone.dialog).toContainText('Werk · 08:00 – 10:00');
  await phone.tap('Verwijderen');

  await expect(phone.getText('Je hebt geen tijd op deze werkbon.')).toBeVisible();
  await expectTimesheet(scenario, []);
});

test('leaving with unsaved changes asks first', async () => {
  await enterTimes('10:05', '10:20');

  await phone.tap('Terug');
  await phone.tap('Verder invullen');
  await expect(phone.getText('Duur 0:15')).toBeVisible();
  await phone.tap('Terug');
  await phone.tap('Niet opslaan');

  await expect(phone.getTestId('segment-row')).toHaveCount(1);
});
