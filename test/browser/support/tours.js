import { TOMORROW } from './Scenario.js';

// A tour walks through screens, dialogs and states in any language. It calls
// `visit(name, expectedText)` at each, and gets `{ scenario, phone, t, visit }`.

const startsWith = (text) => new RegExp(`^${text}`);

async function tourAccount({ scenario, phone, t, visit }) {
  await visit('sign-in', t('signIn.submit'));
  await phone.tap(t('signIn.submit'));
  await visit('sign-in-required', t('reasons.email_required'));
  await phone.submitSignIn({ ...scenario.worker, password: 'incorrect' });
  await visit('sign-in-refused', t('reasons.wrong_credentials'));
  await phone.signIn(scenario.worker);
  await visit('schedule-start', t('schedule.startTravel'));
  await phone.tap(t('schedule.tomorrow'), 'tab');
  await visit('schedule-empty', t('schedule.empty.title'));
  await phone.tap(t('schedule.today'), 'tab');
  await phone.setOffline(true);
  await phone.tap(t('schedule.startTravel'));
  await phone.tap(t('actions.back'));
  await visit('schedule-offline', t('sync.waiting'));
  await scenario.advanceTo('06:30', TOMORROW);
  await visit('schedule-still-open', t('schedule.stillOpen'));
  await phone.tap(t('schedule.tomorrow'), 'tab');
  await visit('schedule-not-fetched', t('schedule.notFetched.title'));
  await phone.tap(phone.getTestId('running-timer-bar'));
  await visit('order-forgotten', t('timer.forgotten'));
  await phone.tap(t('timer.stop'));
  await visit('timer-end', t('timerEnd.real_end_required.title'));
  await phone.pickValue(t('entry.end'), '17:00');
  await visit('timer-end-picked', '17:00');
  await phone.tap(t('timerEnd.discard'));
  await visit('timer-discard', t('timerEnd.discardTitle'));
  await phone.restart();
  await phone.tap(t('settings.title'));
  await visit('settings', t('settings.languages.device'));
  await phone.tap(t('signOut.action'));
  await visit('sign-out', t('signOut.title'));
  await phone.tap(t('signOut.confirm'));
  await visit('sign-in-unsent', t('signIn.unsentItems', { count: 1 }));
}

async function tourTimer({ scenario, phone, t, visit }) {
  const [firstOrder, order] = scenario.orders;
  await scenario.insertSegment(order, 'travel', '09:02', '09:26');
  await scenario.insertSegment(order, 'break', '09:33', '09:48');
  await scenario.insertSegment(order, 'work', '09:48', null);
  await scenario.insertSegment(order, 'travel', '08:30', '09:00', scenario.colleague);
  await scenario.insertSegment(order, 'work', '09:00', '10:00', scenario.colleague);
  await phone.signIn(scenario.worker);
  await phone.openOrder(firstOrder);
  await visit('order-other-timer', t('timer.idle'));
  await phone.tap(t('segmentTypes.work'));
  await visit('timer-switch', t('timer.switchOrder.title'));
  await phone.tap(t('actions.cancel'));
  await phone.tap(startsWith(t('timeLog.title')));
  await visit('time-log-empty', t('timeLog.empty'));
  await phone.tap(phone.getTestId('running-timer-bar'));
  await visit('order-running', t('timer.stop'));
  await phone.tap(phone.page.getByRole('timer'));
  await phone.tap(/^30 min/);
  await visit('start-time', t('startTime.title'));
  await phone.tap(t('actions.cancel'));
  await phone.tap(startsWith(t('timeLog.title')));
  await visit('time-log', t('timeLog.fillGap'));
  await phone.tap(t('copyTimes.open'));
  await visit('copy-times', t('copyTimes.message'));
  await phone.tap(t('actions.cancel'));
  await phone.tap(/09:33/);
  await phone.pickValue(t('entry.start'), '09:20');
  await phone.tap(t('actions.save'));
  await visit('entry-overlap', t('entry.notSaved'));
  await phone.tap(t('entry.delete'));
  await visit('entry-delete', t('entry.deleteTitle'));
  await phone.tap(t('actions.cancel'));
  await phone.tap(t('actions.back'));
  await visit('entry-discard', t('discardChanges.title'));
}

async function tourFinishing({ scenario, phone, t, visit }) {
  const [order, otherOrder] = scenario.orders;
  await scenario.office.query('UPDATE customers SET phone = $2 WHERE id = $1', [
    order.customerId,
    '0475 00 00 00, 09 000 00 00',
  ]);
  await scenario.insertSegment(order, 'travel', '08:30', '09:00', scenario.colleague);
  await scenario.insertSegment(order, 'work', '09:00', null);
  await phone.signIn(scenario.worker);
  await phone.setOffline(true);
  await phone.openOrder(order);
  await phone.tap(t('order.call'));
  await visit('call-choice', t('contact.choice.title'));
  await phone.tap(t('actions.close'));
  await phone.tap(startsWith(t('payment.title')));
  await phone.fillField(t('payment.amount'), '1.355');
  await phone.tap(t('payment.save.empty'));
  await visit('payment-errors', t('reasons.amount_ambiguous'));
  await phone.fillField(t('payment.amount'), '1355,90');
  await phone.tap(t('paymentMethods.transfer'), 'radio');
  await visit('payment', '355,90');
  await phone.tap(/355,90/);
  await phone.tap(t('finish.title'));
  await phone.tap(t('finish.phrases.cleared'));
  await phone.tap(t('finish.send'));
  await visit('finish-blocked', t('finish.notSent'));
  await phone.tap(t('finish.fixes.stopAndSend'));
  await phone.openOrder(order);
  await visit('order-finished', t('order.readOnly'));
  await phone.tap(t('actions.back'));
  await scenario.updateOrder(otherOrder, 'cancelled_at = now()');
  await scenario.insertPayment(order, 5000, scenario.colleague);
  await phone.setOffline(false);
  await phone.getText(t('notice.orderWithdrawn')).waitFor();
  await visit('schedule-notices', t('notice.titles.payment'));
}

export const TOURS = { account: tourAccount, timer: tourTimer, finishing: tourFinishing };
