import { screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import * as SplashScreen from 'expo-splash-screen';
import { openDatabaseAsync } from 'expo-sqlite';
import { t } from 'i18next';
import {
  advanceTime,
  createPhone,
  fillPayment,
  openEntryEditor,
  openOrder,
  queryHeading,
  tapControl,
} from './support/app.js';

function expectLoggedError() {
  expect(console.error).toHaveBeenCalledTimes(1);
  console.error.mockClear();
}

describe('a crash in a screen', () => {
  async function crashWithUnsentTimer() {
    const { api } = await openOrder();
    api.failure = 'no_connection';
    await tapControl(t('segmentTypes.work'));
    await tapControl(t('actions.back'));
    const brokenConfig = jest.replaceProperty(Constants, 'expoConfig', null);
    await tapControl(t('settings.title'));
    brokenConfig.restore();
    expectLoggedError();
  }

  test('shows a message', async () => {
    await crashWithUnsentTimer();
    expect(queryHeading(t('failure.crash.title'))).toBeOnTheScreen();
  });

  test('leads back to the schedule, with the unsent timer still running', async () => {
    await crashWithUnsentTimer();
    await tapControl(t('actions.retry'));
    expect(screen.getByRole('timer')).toBeOnTheScreen();
    expect(screen.getByText(t('sync.pendingItems', { count: 1 }))).toBeOnTheScreen();
  });
});

describe('a database that does not open', () => {
  async function failFirstOpen() {
    const phone = createPhone();
    openDatabaseAsync.mockRejectedValueOnce(new Error('unable to open database file'));
    await phone.mountApp();
    expectLoggedError();
  }

  test('shows a message instead of the splash screen', async () => {
    await failFirstOpen();
    expect(queryHeading(t('failure.storage.title'))).toBeOnTheScreen();
    expect(SplashScreen.hide).toHaveBeenCalled();
  });

  test('opens on a retry', async () => {
    await failFirstOpen();
    await tapControl(t('actions.retry'));
    expect(screen.getByText(t('signIn.noAccount'))).toBeOnTheScreen();
  });
});

describe('a database that does not write', () => {
  /** Taps `name` while SQLite refuses writes, and expects to be told that nothing was saved. */
  async function tapWhileReadOnly({ database }, name) {
    database.exec('PRAGMA query_only = ON');
    await tapControl(name);
    database.exec('PRAGMA query_only = OFF');
    expect(screen.getByText(t('reasons.storage_error'))).toBeOnTheScreen();
    expectLoggedError();
  }

  test('leaves the timer idle after Work', async () => {
    const phone = await openOrder();
    await tapWhileReadOnly(phone, t('segmentTypes.work'));
    expect(screen.queryByRole('timer')).toBeNull();
    expect(phone.api.segments.size).toBe(0);
  });

  test('removes its message once a tap is saved', async () => {
    await tapWhileReadOnly(await openOrder(), t('segmentTypes.work'));
    await tapControl(t('segmentTypes.work'));
    expect(screen.queryByText(t('reasons.storage_error'))).toBeNull();
  });

  test('leaves the timer running after Stop', async () => {
    const phone = await openOrder();
    await tapControl(t('segmentTypes.work'));
    await advanceTime(30_000);
    await tapWhileReadOnly(phone, t('timer.stop'));
    expect(screen.getByRole('timer')).toBeOnTheScreen();
  });

  test('keeps the entry editor open after Save', async () => {
    await tapWhileReadOnly(await openEntryEditor(), t('actions.save'));
    expect(queryHeading(t('timeLog.add'))).toBeOnTheScreen();
  });

  test('keeps a typed payment, which a second tap saves once', async () => {
    const phone = await fillPayment();
    const saveLabel = t('payment.save.cash', { amountCents: 8550 });
    await tapWhileReadOnly(phone, saveLabel);
    await tapControl(saveLabel);
    expect([...phone.api.payments.values()]).toMatchObject([{ amountCents: 8550 }]);
  });

  test('leaves the order unfinished after Send', async () => {
    const phone = await openEntryEditor();
    await tapControl(t('actions.save'));
    await tapControl(t('actions.back'));
    await tapControl(t('finish.title'));
    await tapWhileReadOnly(phone, t('finish.send'));
    expect(screen.getByRole('button', { name: t('finish.send') })).toBeOnTheScreen();
    expect(phone.order.status).toBe('in_progress');
  });
});
