// A timer that the phone showed must reach the office whole, also if one of its writes is refused.
import assert from 'node:assert/strict';
import { setUpScenarios } from './support/scenario.js';
import { formatSegment, parseInterval, parseTime } from './support/time.js';

const test = setUpScenarios();

const formatRefusal = ({ payload, reason }) => `${formatSegment(payload)} ${reason}`;

async function assertRefusal({ phone, office }, expectedRefusal) {
  await phone.network.waitUntilIdle();
  assert.deepEqual(phone.notices.map(formatRefusal), [expectedRefusal]);
  const officeRefusals = (await office.listReviewQueue()).map(formatRefusal);
  assert.ok(officeRefusals.includes(expectedRefusal), `review_queue holds [${officeRefusals}]`);
}

/** Takes `phone` offline, and runs `action` on a second phone of the same user. */
async function actOnOtherPhone({ phone, worker, addPhone }, action) {
  await phone.disconnect();
  const otherPhone = await addPhone(worker);
  await action(otherPhone);
  await otherPhone.synchronize();
  return otherPhone;
}

/** At 11:00, a timer runs since 10:00 and its start is refused for an entry of 10:10-10:20. */
async function refuseStart(scenario) {
  const { phone, orders, advanceTo } = scenario;
  await phone.disconnect();
  await phone.startTimer(orders[0]);
  await advanceTo('11:00');
  await actOnOtherPhone(scenario, (other) =>
    other.saveEntry(orders[1], parseInterval('10:10', '10:20')),
  );
  await phone.reconnect();
}

/** Offline, moves the start of a stored timer from 10:00 to 09:00, over an entry of 09:10-09:20. */
async function queueOverlappingEdit(scenario) {
  const { phone, orders } = scenario;
  await phone.startTimer(orders[0]);
  const otherPhone = await actOnOtherPhone(scenario, (other) =>
    other.saveEntry(orders[1], parseInterval('09:10', '09:20')),
  );
  await phone.session.time.changeTimerStart(parseTime('09:00'));
  return otherPhone;
}

test('a timer on a deleted order runs on, and its stop reaches the office', async (scenario) => {
  const { phone, order, office, advanceTo } = scenario;
  await office.query('DELETE FROM work_orders WHERE id = $1', [order.id]);
  await phone.startTimer(order);
  await advanceTo('11:00');
  assert.deepEqual(
    phone.notices.map(({ entity }) => entity),
    ['order'],
  );
  await phone.session.notices.dismissNotice(order.id);
  await phone.stopTimer();

  await assertRefusal(scenario, 'work 10:00-11:00 order_changed');
});

test('a timer whose start is refused an hour later runs on, with a notice', async (scenario) => {
  await refuseStart(scenario);

  assert.equal(scenario.phone.view.running?.startAt, parseTime('10:00'));
  await assertRefusal(scenario, 'work 10:00- overlap');
});

test('dismissing the notice of a refused start does not discard the timer', async (scenario) => {
  const { phone, advanceTo } = scenario;
  await refuseStart(scenario);
  await phone.session.notices.dismissNotice(phone.notices[0].id);
  assert.deepEqual(phone.notices, []);
  await phone.startApp();
  await advanceTo('12:00');
  await phone.stopTimer();

  await assertRefusal(scenario, 'work 10:00-12:00 overlap');
});

test('a timer whose start was refused can be switched', async (scenario) => {
  const { phone, order, office } = scenario;
  await refuseStart(scenario);

  assert.deepEqual(await phone.startTimer(order, 'break'), {});

  await assertRefusal(scenario, 'work 10:00-11:00 overlap');
  assert.deepEqual(await office.listSegments(), ['work 10:10-10:20', 'break 11:00-']);
});

test('a refused start can be corrected while its timer runs', async (scenario) => {
  const { phone, office } = scenario;
  await refuseStart(scenario);
  await phone.session.time.changeTimerStart(parseTime('10:20'));
  await phone.synchronize();

  assert.deepEqual(await office.listSegments(), ['work 10:10-10:20', 'work 10:20-']);
  assert.deepEqual([phone.notices, await office.listReviewQueue()], [[], []]);
});

test("a start that is refused at once gives way to the other phone's timer", async (scenario) => {
  const { phone, order } = scenario;
  await actOnOtherPhone(scenario, (other) => other.startTimer(order, 'travel'));
  await scenario.advanceTo('10:30');
  await phone.startTimer(order);
  await phone.reconnect();

  assert.deepEqual(phone.view.ownSegments.map(formatSegment), ['travel 10:00-']);
  await assertRefusal(scenario, 'work 10:30- timer_already_running');
});

test('two timers from two phones can both be stopped, and both reach the office', async (scenario) => {
  const { phone, order, office, advanceTo } = scenario;
  await actOnOtherPhone(scenario, (other) => other.startTimer(order, 'travel'));
  await advanceTo('10:30');
  await phone.startTimer(order);
  await advanceTo('11:30');
  await phone.reconnect();
  await phone.stopTimer();
  await phone.stopTimer();

  await assertRefusal(scenario, 'work 10:30-11:30 overlap');
  assert.deepEqual(await office.listSegments(), ['travel 10:00-11:30']);
});

test('the earlier of two timers is offered for correction up to the later one', async (scenario) => {
  const { phone, order, advanceTo } = scenario;
  await phone.disconnect();
  await phone.startTimer(order, 'travel');
  await advanceTo('10:30');
  await actOnOtherPhone(scenario, (other) => other.startTimer(order));
  await advanceTo('11:30');
  await phone.reconnect();

  const segment = phone.session.notices.getSegmentToCorrect(phone.notices[0]);
  assert.equal(formatSegment(segment), 'travel 10:00-10:30');
});

test('a refused edit is not hidden by the stop that waits behind it', async (scenario) => {
  const { phone, office, advanceTo } = scenario;
  await queueOverlappingEdit(scenario);
  await advanceTo('11:00');
  await phone.stopTimer();
  await phone.reconnect();

  await assertRefusal(scenario, 'work 09:00-11:00 overlap');
  assert.deepEqual(await office.listSegments(), ['work 09:10-09:20', 'work 10:00-11:00']);
});

test('a refused edit is not hidden by a later stop', async (scenario) => {
  const { phone, advanceTo } = scenario;
  await queueOverlappingEdit(scenario);
  await phone.reconnect();
  assert.equal(formatSegment(phone.view.running), 'work 10:00-');
  await advanceTo('11:00');
  await phone.stopTimer();

  await assertRefusal(scenario, 'work 09:00-11:00 overlap');
});

test('an edit of a timer on an invoiced order leaves a notice', async (scenario) => {
  const { phone, order, office } = scenario;
  await phone.startTimer(order);
  await phone.synchronize();
  await office.updateOrder(order, { status: 'invoiced' });
  await phone.session.time.changeTimerStart(parseTime('09:00'));

  await assertRefusal(scenario, 'work 09:00- order_finished');
});

test('resending a refused edit does not reopen a timer that was stopped', async (scenario) => {
  const { phone, office, advanceTo } = scenario;
  const otherPhone = await queueOverlappingEdit(scenario);
  await phone.reconnect();
  await advanceTo('11:00');
  await otherPhone.stopTimer();
  await otherPhone.session.time.deleteEntry(otherPhone.view.ownSegments[0].id);
  await advanceTo('12:00');
  await phone.session.notices.resendNotice(phone.notices[0].id);
  await phone.synchronize();

  assert.deepEqual(await office.listSegments(), ['work 09:00-11:00']);
});

test('the time after a refused undo of a stop reaches the office', async (scenario) => {
  const { phone, order, office, advanceTo } = scenario;
  await phone.startTimer(order);
  await phone.disconnect();
  await advanceTo('10:30');
  await phone.stopTimer();
  await phone.session.time.undoTimerAction();
  await office.updateOrder(order, { status: 'invoiced' });
  await advanceTo('12:00');
  await phone.stopTimer();
  await phone.reconnect();

  await assertRefusal(scenario, 'work 10:00-12:00 order_finished');
});

test('a refused undo is reported even if the timer ran for under a minute', async (scenario) => {
  const { phone, order, office, advanceTo } = scenario;
  await phone.startTimer(order);
  await advanceTo('10:00:10');
  await phone.stopTimer();
  await phone.disconnect();
  await office.updateOrder(order, { status: 'invoiced' });
  await phone.session.time.undoTimerAction();
  await advanceTo('10:00:50');
  await phone.stopTimer();
  await phone.reconnect();

  assert.equal(phone.notices[0]?.payload.endAt, parseTime('10:00:50'));
});

test("a stale phone's stop adds no time", async (scenario) => {
  const { phone, order, office, advanceTo } = scenario;
  await phone.startTimer(order);
  await advanceTo('10:30');
  await actOnOtherPhone(scenario, (other) => other.stopTimer());
  await advanceTo('12:00');
  await phone.stopTimer();
  await phone.reconnect();

  assert.deepEqual(await office.listSegments(), ['work 10:00-10:30']);
  assert.deepEqual(phone.view.ownSegments.map(formatSegment), ['work 10:00-10:30']);
});
