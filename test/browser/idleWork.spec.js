import installActivityProbe from './support/activityProbe.js';
import { expect, test } from './support/fixtures.js';

const readActivity = (phone) => phone.page.evaluate(() => window.activity);

const resetActivity = (phone) =>
  phone.page.evaluate(() => Object.assign(window.activity, { sqlCount: 0, renderedTexts: [] }));

async function waitForTicks(phone, tickCount) {
  const timer = phone.page.getByRole('timer');
  for (let tick = 0; tick < tickCount; tick += 1) {
    await expect(timer).not.toHaveText(await timer.textContent());
  }
}

async function openProbedPhone(scenario) {
  await scenario.insertSegment(scenario.orders[0], 'work', '09:59:58', null);
  const phone = await scenario.signIn();
  await phone.context.addInitScript(installActivityProbe);
  await phone.restart();
  await phone.refreshSchedule();
  return phone;
}

test('a second of the running timer renders only the elapsed time, and runs no SQL', async ({
  scenario,
}) => {
  const phone = await openProbedPhone(scenario);
  await phone.openOrder(scenario.orders[0]);
  await waitForTicks(phone, 2);
  await resetActivity(phone);

  await waitForTicks(phone, 2);

  const { sqlCount, renderedTexts } = await readActivity(phone);
  expect(sqlCount).toBe(0);
  expect(renderedTexts.join(' ')).toMatch(/^(0:30:\d\d ?)+$/);
});

test('a fetch that brings nothing new is a 304 and renders no row', async ({ scenario }) => {
  const phone = await openProbedPhone(scenario);
  await waitForTicks(phone, 2);
  const statuses = [];
  phone.page.on(
    'response',
    (response) => response.url().includes('/schedule') && statuses.push(response.status()),
  );
  await resetActivity(phone);

  await scenario.advanceMinutes(1);
  await expect.poll(() => statuses).toEqual([304, 304]);
  await waitForTicks(phone, 2);

  const { sqlCount, renderedTexts } = await readActivity(phone);
  expect(sqlCount, 'the time of the sync is stored').toBeGreaterThan(0);
  expect(renderedTexts.filter((text) => text.includes('Garage Noord'))).toEqual([]);
});
