import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { t } from 'i18next';
import { cloneElement } from 'react';
import { installPhone } from './phone.js';
import '../../../index.js';

const [[createRootElement]] = registerRootComponent.mock.calls;

// Longer than the time for which a new screen or dialog ignores taps.
export const TAP_INTERVAL_MS = 500;

export const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Returns the control that has `name` as its label or as one of its texts. */
export const getControl = (name, role = 'button') => screen.getByRole(role, { name });

export async function tapControl(name, role) {
  await advanceTime(TAP_INTERVAL_MS);
  fireEvent.press(getControl(name, role));
  await advanceTime(0);
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

export const queryHeading = (name) => screen.queryByRole('heading', { name });

/** Returns the app that index.js registered, with a copy of its device, as in a new process. */
function createApp() {
  const rootElement = createRootElement();
  return cloneElement(rootElement, { device: { ...rootElement.props.device } });
}

/** Creates a phone with the app on it, and a user with one order for today. */
export function createPhone(customer) {
  const phone = installPhone();
  const user = phone.api.addUser();
  const order = phone.api.addOrder({ assigneeUserId: user.id, customer });
  let app = createApp();

  async function mountApp() {
    render(app);
    await advanceTime(0);
  }

  async function restartApp() {
    screen.unmount();
    phone.killProcess();
    app = createApp();
    await mountApp();
  }

  async function signIn() {
    await typeText(t('signIn.email'), user.email);
    await typeText(t('signIn.password'), user.password);
    await tapControl(t('signIn.submit'));
  }

  return { ...phone, user, order, mountApp, restartApp, signIn };
}

export async function openSchedule(customer) {
  const phone = createPhone(customer);
  await phone.mountApp();
  await phone.signIn();
  return phone;
}

export async function openOrder(customer) {
  const phone = await openSchedule(customer);
  await tapControl(phone.order.customer.name);
  return phone;
}

/** Opens the editor on a new entry. */
export async function openEntryEditor() {
  const phone = await openOrder();
  await tapControl(t('timeLog.title'));
  await tapControl(t('timeLog.add'));
  return phone;
}

/** Opens Payment, and fills in 85,50 in cash without saving. */
export async function fillPayment() {
  const phone = await openOrder();
  await tapControl(t('payment.title'));
  await typeText(t('payment.amount'), '85,50');
  await tapControl(t('paymentMethods.cash'), 'radio');
  return phone;
}
