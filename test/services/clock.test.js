import assert from 'node:assert/strict';
import { getMinutes, HOUR_MS, MINUTE_MS } from '@sifon/rules';
import { setUpScenarios } from './support/scenario.js';
import { isFetch } from './support/TestNetwork.js';
import { formatSegment, parseInterval, parseTime } from './support/time.js';

const test = setUpScenarios();

for (const [name, skewMs] of Object.entries({
  '90 s fast': 90_000,
  '20 min fast': 20 * MINUTE_MS,
  '20 min slow': -20 * MINUTE_MS,
  'three days fast': 72 * HOUR_MS,
})) {
  test(`a one-minute timer on a clock that is ${name} has the true times`, async (scenario) => {
    const { worker, order, office, addPhone, advanceTime } = scenario;
    const phone = await addPhone(worker, { time: parseTime('10:00') + skewMs });
    await phone.startTimer(order);
    await advanceTime(MINUTE_MS);
    await phone.stopTimer();
    await phone.synchronize();

    assert.equal(getMinutes(phone.view.ownSegments[0]), 1);
    assert.deepEqual(await office.listSegments(), ['work 10:00-10:01']);
  });
}

test('an offset of under a minute is not corrected', async ({ worker, addPhone }) => {
  const phone = await addPhone(worker, { time: parseTime('10:00:50') });

  assert.equal(phone.services.clock.now(), parseTime('10:00:50'));
});

test('the offset survives an offline restart', async ({ worker, addPhone }) => {
  const phone = await addPhone(worker, { time: parseTime('10:20') });
  await phone.disconnect();
  await phone.startApp();

  assert.equal(phone.services.clock.now(), parseTime('10:00'));
});

test('the offset is dropped once the clock is right again', async ({ worker, addPhone }) => {
  const phone = await addPhone(worker, { time: parseTime('10:20') });
  phone.systemClock.setTime(parseTime('10:00:05'));
  await phone.synchronize();

  assert.equal(phone.services.clock.now(), parseTime('10:00:05'));
});

test('a fetch for a wrong date corrects the clock and is repeated', async ({ phone }) => {
  phone.systemClock.setTime(parseTime('2027-07-01T10:00'));
  await phone.synchronize();

  assert.equal(phone.syncStatus, 'online');
  assert.equal(phone.listOrderIds().length, 3);
});

for (const [name, delayMs] of Object.entries({
  'a slow response': 14_000,
  'a response that a suspended app reads late': 40 * MINUTE_MS,
})) {
  test(`${name} does not move a clock that is 50 s fast`, async (scenario) => {
    const phone = await scenario.addPhone(scenario.worker, { time: parseTime('10:00:50') });
    phone.device.emitForeground(false);
    const releaseResponses = phone.network.holdResponses(isFetch);
    const pendingSync = phone.synchronize();
    await scenario.advanceTime(delayMs);
    releaseResponses();
    await pendingSync;

    assert.equal(phone.services.clock.now(), parseTime('10:00:50') + delayMs);
  });
}

async function startAndSetClockBack({ phone, order }) {
  await phone.startTimer(order);
  await phone.disconnect();
  phone.systemClock.setTime(parseTime('09:55'));
}

test('after the clock is set back, a stop asks for the real times', async (scenario) => {
  const { phone } = scenario;
  await startAndSetClockBack(scenario);

  assert.deepEqual(await phone.stopTimer(), { question: 'real_times' });
  assert.equal(getMinutes(phone.view.running, phone.services.clock.now()), 0);
});

for (const [name, realEnd, expectedSegments] of [
  ['stopped with the real times', parseInterval('09:40', '09:55'), ['work 09:40-09:55']],
  ['discarded', { discard: true }, []],
]) {
  test(`after the clock is set back, the timer can be ${name}`, async (scenario) => {
    await startAndSetClockBack(scenario);
    await scenario.phone.stopTimer(realEnd);
    await scenario.phone.reconnect();

    assert.deepEqual(await scenario.office.listSegments(), expectedSegments);
  });
}

test('a clock that is set back costs no time once the server has answered', async (scenario) => {
  const { phone, advanceTo } = scenario;
  await startAndSetClockBack(scenario);
  await phone.reconnect();
  await advanceTo('10:03');
  await phone.stopTimer();

  assert.deepEqual(phone.view.ownSegments.map(formatSegment), ['work 10:00-10:03']);
});

test('time stamped by a clock that jumped ahead offline ends in a notice', async (scenario) => {
  const { phone, order, advanceTo } = scenario;
  await phone.disconnect();
  phone.systemClock.setTime(parseTime('12:00'));
  await phone.startTimer(order);
  await advanceTo('10:30');
  await phone.stopTimer();
  await phone.reconnect();

  assert.deepEqual(
    phone.notices.map(({ payload, reason }) => [formatSegment(payload), reason]),
    [['work 12:00-12:30', 'in_future']],
  );
});
