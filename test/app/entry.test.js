import { screen } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';
import * as SecureStore from 'expo-secure-store';
import * as SplashScreen from 'expo-splash-screen';
import { openDatabaseAsync } from 'expo-sqlite';
import { t } from 'i18next';
import { createPhone, openSchedule, tapControl } from './support/app.js';
import { httpAdapter } from './support/phone.js';

const querySignIn = () => screen.queryByText(t('signIn.noAccount'));

describe("the phone's entry", () => {
  test('keeps the splash screen until the database is open', async () => {
    const phone = createPhone();
    openDatabaseAsync.mockReturnValueOnce(new Promise(() => {}));
    await phone.mountApp();
    expect(SplashScreen.hide).not.toHaveBeenCalled();
  });

  test('replaces the splash screen with Sign-in', async () => {
    await createPhone().mountApp();
    expect(SplashScreen.hide).toHaveBeenCalled();
    expect(querySignIn()).toBeOnTheScreen();
  });

  test('opens its own connection, in the directory that backups exclude', async () => {
    await createPhone().mountApp();
    expect(openDatabaseAsync.mock.calls).toEqual([['sifon.db', { useNewConnection: true }]]);
  });

  test("calls the configured server with a timeout and the device's time zone", async () => {
    await openSchedule();
    expect(httpAdapter.mock.lastCall[0]).toMatchObject({
      baseURL: 'https://sifon.example.com',
      timeout: 15_000,
      headers: { 'X-Time-Zone': getCalendars()[0].timeZone },
    });
  });

  test('supplies the plural rules that Hermes lacks: zero is singular in French', () => {
    const options = { lng: 'fr', count: 0, returnDetails: true };
    expect(t('schedule.progress', options).exactUsedKey).toBe('schedule.progress_one');
  });

  test('shows the version of the build', async () => {
    await openSchedule();
    await tapControl(t('settings.title'));
    expect(screen.getByText('Sifon 1.2.3')).toBeOnTheScreen();
  });
});

describe('the secure store', () => {
  test('holds the tokens, readable after the first unlock on this device only', async () => {
    const { api } = await openSchedule();
    const [refreshToken] = api.refreshTokens.keys();
    expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
      // The library rejects any other character in a key.
      expect.stringMatching(/^[\w.-]+$/),
      expect.stringContaining(refreshToken),
      { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY },
    );
  });

  test('keeps the user signed in across a restart', async () => {
    const phone = await openSchedule();
    phone.order.customer.name = 'Renamed customer';
    await phone.restartApp();
    expect(screen.getByRole('button', { name: 'Renamed customer' })).toBeOnTheScreen();
  });

  test('does not sign the user out when a read throws', async () => {
    const phone = await openSchedule();
    SecureStore.getItemAsync.mockRejectedValue(new Error('User interaction is not allowed'));
    await phone.restartApp();
    expect(screen.getByRole('button', { name: phone.order.customer.name })).toBeOnTheScreen();
    expect(phone.secureItems.size).toBe(1);
  });

  test('does not sign the user in with tokens that outlived a reinstall', async () => {
    const phone = await openSchedule();
    phone.deleteDatabase();
    await phone.restartApp();
    expect(querySignIn()).toBeOnTheScreen();
  });

  test('is empty after signing out', async () => {
    const { secureItems } = await openSchedule();
    await tapControl(t('settings.title'));
    await tapControl(t('signOut.action'));
    expect(secureItems.size).toBe(0);
  });
});
