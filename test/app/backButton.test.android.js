import { act, screen } from '@testing-library/react-native';
import { t } from 'i18next';
import { BackHandler, DeviceEventEmitter } from 'react-native';
import {
  fillPayment,
  openEntryEditor,
  openOrder,
  openSchedule,
  queryHeading,
  tapControl,
  typeText,
} from './support/app.js';

const exitApp = jest.spyOn(BackHandler, 'exitApp');

const pressBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

describe("Android's back button", () => {
  test('goes back one screen', async () => {
    const { order } = await openOrder();
    await tapControl(t('timeLog.title'));
    await pressBack();
    expect(queryHeading(order.customer.name)).toBeOnTheScreen();
    expect(exitApp).not.toHaveBeenCalled();
  });

  test('leaves the app from the schedule, instead of returning to Sign-in', async () => {
    await openSchedule();
    await pressBack();
    expect(exitApp).toHaveBeenCalledTimes(1);
  });

  test('closes a dialog and stays on its screen', async () => {
    const { order } = await openOrder({ phone: null });
    await tapControl(t('order.call'));
    await pressBack();
    expect(queryHeading(t('contact.none.title'))).toBeNull();
    expect(queryHeading(order.customer.name)).toBeOnTheScreen();
  });

  test('leaves an unchanged form without asking', async () => {
    await openEntryEditor();
    await pressBack();
    expect(queryHeading(t('timeLog.title'))).toBeOnTheScreen();
  });

  test('asks before leaving a changed time entry', async () => {
    await openEntryEditor();
    await tapControl(t('segmentTypes.break'), 'radio');
    await pressBack();
    expect(queryHeading(t('discardChanges.title'))).toBeOnTheScreen();
  });

  test('keeps a typed payment when pressed twice', async () => {
    await fillPayment();
    await pressBack();
    await pressBack();
    expect(screen.getByLabelText(t('payment.amount'))).toHaveDisplayValue('85,50');
  });

  test('discards a typed payment once the user confirms', async () => {
    const { api, order } = await fillPayment();
    await pressBack();
    await tapControl(t('discardChanges.confirm'));
    expect(queryHeading(order.customer.name)).toBeOnTheScreen();
    expect(api.payments.size).toBe(0);
  });

  test('keeps a typed closing remark for the next visit', async () => {
    await openOrder();
    await tapControl(t('finish.title'));
    await typeText(t('finish.remark'), 'Sifon vervangen');
    await pressBack();
    await tapControl(t('finish.title'));
    expect(screen.getByLabelText(t('finish.remark'))).toHaveDisplayValue('Sifon vervangen');
  });
});
