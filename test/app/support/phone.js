import { EventEmitter } from 'node:events';
import NetInfo from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import axios from 'axios';
import { useLocales } from 'expo-localization';
import * as SecureStore from 'expo-secure-store';
import { openDatabaseAsync } from 'expo-sqlite';
import { AppState, Linking, useColorScheme } from 'react-native';
import { create } from 'zustand';
import InMemoryApi from '../../support/InMemoryApi.js';
import { createSqliteConnection, createSqliteDatabase } from '../../support/sqliteConnection.js';
import { createSecureStore } from '../../support/testDevice.js';

/** Receives the config of every axios request. */
export const httpAdapter = jest.fn();
axios.defaults.adapter = httpAdapter;

function installApi() {
  const api = new InMemoryApi();
  httpAdapter.mockImplementation(async ({ method, url, headers, data }) => {
    const request = { method: method.toUpperCase(), path: url, headers };
    const { body, ...response } = await api.send({ ...request, body: data && JSON.parse(data) });
    return { ...response, data: body };
  });
  return api;
}

function installDatabase() {
  const database = createSqliteDatabase();
  openDatabaseAsync.mockImplementation(async () => createSqliteConnection(database));
  return database;
}

function installSecureStore() {
  const secureStore = createSecureStore();
  SecureStore.getItemAsync.mockImplementation(secureStore.getItem);
  SecureStore.setItemAsync.mockImplementation(secureStore.setItem);
  SecureStore.deleteItemAsync.mockImplementation(secureStore.deleteItem);
  return secureStore.items;
}

function installSystemEvents() {
  const events = new EventEmitter();
  function subscribe(eventName, listener) {
    events.on(eventName, listener);
    return { remove: () => events.off(eventName, listener) };
  }
  const emit = (eventName, value) => act(async () => events.emit(eventName, value));

  AppState.addEventListener.mockImplementation(subscribe);
  NetInfo.addEventListener.mockImplementation((listener) => subscribe('network', listener).remove);
  return {
    emitAppState: (state) => emit('change', state),
    emitConnectivity: (isConnected) => emit('network', { isConnected }),
    killProcess() {
      events.removeAllListeners();
      jest.clearAllTimers();
    },
  };
}

function installSettings() {
  const useSettings = create(() => ({ colorScheme: 'light', languageCode: 'nl' }));
  useColorScheme.mockImplementation(function useMockColorScheme() {
    return useSettings().colorScheme;
  });
  useLocales.mockImplementation(function useMockLocales() {
    return [useSettings()];
  });
  return { changeSettings: (settings) => act(async () => useSettings.setState(settings)) };
}

/** Puts a new phone behind the mocked native libraries, with an in-memory API as its server. */
export function installPhone() {
  Linking.openURL.mockResolvedValue(true);
  return {
    api: installApi(),
    database: installDatabase(),
    deleteDatabase: installDatabase,
    secureItems: installSecureStore(),
    ...installSystemEvents(),
    ...installSettings(),
  };
}
