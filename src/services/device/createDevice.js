import NetInfo from '@react-native-community/netinfo';
import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { getCalendars } from 'expo-localization';
import { openDatabaseAsync } from 'expo-sqlite';
import { AppState } from 'react-native';
import HttpClient from '../api/HttpClient.js';
import systemClock from './systemClock.js';

function subscribeToForeground(listener) {
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
}

/**
 * Collects everything that the app asks of the device. The entry point supplies the three
 * services that differ between a phone and a browser.
 * @param {object} options
 * @param {string} options.apiUrl
 * @param {{getItem: Function, setItem: Function, deleteItem: Function}} options.secureStore
 * @param {(url: string) => Promise<unknown>} options.openUrl Rejects if no app opened `url`.
 * @param {Function} options.DateTimePicker A component; see `NativeDateTimePicker`.
 */
export default function createDevice({ apiUrl, secureStore, openUrl, DateTimePicker }) {
  // NetInfo would probe a third party's host by default.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.status === 200,
  });
  return {
    secureStore,
    openUrl,
    DateTimePicker,
    systemClock,
    httpClient: new HttpClient(apiUrl),
    // On Android, a shared connection closes once an earlier attempt's handle is garbage collected.
    openDatabase: () => openDatabaseAsync('sifon.db', { useNewConnection: true }),
    createId: randomUUID,
    copyText: setStringAsync,
    getTimeZone: () => getCalendars()[0].timeZone,
    subscribeToConnectivity: NetInfo.addEventListener,
    subscribeToForeground,
  };
}
