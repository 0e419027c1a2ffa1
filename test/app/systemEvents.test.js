import { MINUTE_MS } from '@sifon/rules';
import { fireEvent, screen } from '@testing-library/react-native';
import { t } from 'i18next';
import { RefreshControl, StatusBar } from 'react-native';
import { darkTheme, lightTheme } from '../../src/core/theme.js';
import { advanceTime, openOrder, openSchedule, queryHeading, tapControl } from './support/app.js';
import { httpAdapter } from './support/phone.js';

const queryNewOrder = () => screen.queryByRole('button', { name: 'New customer' });

function addNewOrder({ api, user }, fields) {
  const customer = { name: 'New customer' };
  api.addOrder({ assigneeUserId: user.id, sequence: 2, customer, ...fields });
}

/** Starts Work while the server is unreachable, and then makes it reachable without an event. */
async function queueTimerStart() {
  const phone = await openOrder();
  phone.api.failure = 'no_connection';
  await tapControl(t('segmentTypes.work'));
  expect(screen.getByText(t('sync.waiting'))).toBeOnTheScreen();
  phone.api.failure = null;
  return phone;
}

/** Sends the app to the background until `wakeTime`. As on a phone, no timer fires meanwhile. */
async function suspendUntil(phone, wakeTime) {
  await phone.emitAppState('background');
  jest.setSystemTime(wakeTime);
  await phone.emitAppState('active');
  await advanceTime(1000);
}

describe('connectivity', () => {
  test('a reconnect sends the outbox without waiting for the backoff', async () => {
    const phone = await queueTimerStart();
    await phone.emitConnectivity(true);
    expect(phone.api.segments.size).toBe(1);
    expect(screen.queryByText(t('sync.waiting'))).toBeNull();
  });

  test('a wrong report of no connection does not hold back a write', async () => {
    const phone = await openOrder();
    await phone.emitConnectivity(false);
    await tapControl(t('segmentTypes.work'));
    expect(phone.api.segments.size).toBe(1);
  });
});

describe('foreground and background', () => {
  test('the schedule is fetched every minute in the foreground', async () => {
    addNewOrder(await openSchedule());
    await advanceTime(MINUTE_MS);
    expect(queryNewOrder()).toBeOnTheScreen();
  });

  test.each(['background', 'inactive'])('nothing is fetched in the state %s', async (state) => {
    const phone = await openSchedule();
    await phone.emitAppState(state);
    httpAdapter.mockClear();
    await advanceTime(2 * MINUTE_MS);
    expect(httpAdapter).not.toHaveBeenCalled();
  });

  test('a return to the foreground fetches the schedule', async () => {
    const phone = await openSchedule();
    addNewOrder(phone);
    await suspendUntil(phone, Date.now());
    expect(queryNewOrder()).toBeOnTheScreen();
  });

  test('a return to the foreground sends the outbox', async () => {
    const phone = await queueTimerStart();
    await suspendUntil(phone, Date.now());
    expect(phone.api.segments.size).toBe(1);
  });

  test('the timer counts the time in the background', async () => {
    const phone = await openOrder();
    await tapControl(t('segmentTypes.work'));
    await suspendUntil(phone, Date.now() + 90 * MINUTE_MS);
    expect(screen.getByRole('timer')).toHaveTextContent('1:30:01');
  });

  test("waking offline the next morning shows the list that was tomorrow's", async () => {
    const phone = await openSchedule();
    addNewOrder(phone, { date: '2027-06-16' });
    await advanceTime(MINUTE_MS);
    phone.api.failure = 'no_connection';
    await suspendUntil(phone, new Date(2027, 5, 16, 6, 30));
    expect(queryHeading('Woensdag 16 juni')).toBeOnTheScreen();
    expect(queryNewOrder()).toBeOnTheScreen();
  });
});

// Android does this after a change of text size, or when it reclaims a background activity.
describe('a new React tree in the same process', () => {
  async function remountApp(phone) {
    screen.unmount();
    await phone.mountApp();
  }

  test('starts no second sync', async () => {
    await remountApp(await openSchedule());
    httpAdapter.mockClear();
    await advanceTime(MINUTE_MS);
    const paths = httpAdapter.mock.calls.map(([{ url }]) => url);
    expect(paths).toEqual(['/schedule?date=2027-06-15', '/schedule?date=2027-06-16']);
  });

  test('leaves no session behind that deletes the tokens of the next', async () => {
    const phone = await openSchedule();
    await remountApp(phone);
    await tapControl(t('settings.title'));
    await tapControl(t('signOut.action'));
    phone.api.accessTokens.clear();
    await phone.signIn();
    await advanceTime(MINUTE_MS);
    expect(phone.secureItems.size).toBe(1);
  });
});

describe('pull-to-refresh', () => {
  const getRefreshControl = () => screen.UNSAFE_getByType(RefreshControl);

  async function pullToRefresh() {
    fireEvent(getRefreshControl(), 'refresh');
    await advanceTime(0);
  }

  test('fetches the schedule', async () => {
    addNewOrder(await openSchedule());
    await pullToRefresh();
    expect(queryNewOrder()).toBeOnTheScreen();
  });

  test.each([null, 'unavailable'])('spins until the response, with failure %p', async (failure) => {
    const { api } = await openSchedule();
    Object.assign(api, { failure, delayMs: 2000 });
    await pullToRefresh();
    expect(getRefreshControl().props.refreshing).toBe(true);
    await advanceTime(2000);
    expect(getRefreshControl().props.refreshing).toBe(false);
  });
});

describe("the device's settings", () => {
  test('the theme follows dark mode while the app is open', async () => {
    const phone = await openOrder();
    const getDescription = () => screen.getByText(phone.order.description);
    expect(getDescription()).toHaveStyle({ color: lightTheme.colors.text });
    await phone.changeSettings({ colorScheme: 'dark' });
    expect(getDescription()).toHaveStyle({ color: darkTheme.colors.text });
  });

  test.each(['light', 'dark'])(
    'the status bar is light on the dark toolbar in %s mode',
    async (colorScheme) => {
      const phone = await openSchedule();
      await phone.changeSettings({ colorScheme });
      expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('light-content');
    },
  );

  test('the language follows the device while the app is open', async () => {
    const phone = await openSchedule();
    await phone.changeSettings({ languageCode: 'fr' });
    expect(queryHeading('Mardi 15 juin')).toBeOnTheScreen();
  });
});
