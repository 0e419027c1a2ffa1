import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import realSystemClock from '../../src/services/device/systemClock.js';
import { createSqliteConnection, createSqliteDatabase } from './sqliteConnection.js';

/** Creates a `systemClock` that moves only through `advanceTime` and `setTime`. */
export function createManualClock(initialTime) {
  let time = initialTime;
  const timers = new Set();

  return {
    now: () => time,

    schedule(callback, delayMs) {
      const timer = { callback, remainingMs: delayMs };
      timers.add(timer);
      return () => timers.delete(timer);
    },

    /** Lets `durationMs` pass at once, and then fires the timers that are due. */
    advanceTime(durationMs) {
      time += durationMs;
      for (const timer of [...timers].sort((a, b) => a.remainingMs - b.remainingMs)) {
        timer.remainingMs -= durationMs;
        if (timer.remainingMs <= 0 && timers.delete(timer)) {
          timer.callback();
        }
      }
    },

    /** Changes the wall clock. Timers are monotonic, so none fires. */
    setTime(instant) {
      time = instant;
    },
  };
}

/** Creates an in-memory `secureStore`. */
export function createSecureStore() {
  const items = new Map();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    deleteItem: async (key) => void items.delete(key),
  };
}

// One run of the app's process. After `kill`, its calls have no effect and never settle.
function startProcess(hardware) {
  const { sqliteDatabase, secureStore, systemClock, httpClient, beforeStatement } = hardware;
  const events = new EventEmitter();
  let isKilled = false;

  const haltIfKilled = () => (isKilled ? new Promise(() => {}) : undefined);
  const bindToProcess =
    (target, methodName) =>
    (...parameters) =>
      haltIfKilled() ?? target[methodName](...parameters).finally(haltIfKilled);

  function subscribe(eventName, listener) {
    events.on(eventName, listener);
    return () => events.off(eventName, listener);
  }

  const timerCancellers = new Set();
  function schedule(callback, delayMs) {
    const cancelTimer = isKilled ? () => {} : systemClock.schedule(callback, delayMs);
    timerCancellers.add(cancelTimer);
    return cancelTimer;
  }

  function kill() {
    isKilled = true;
    events.removeAllListeners();
    timerCancellers.forEach((cancelTimer) => cancelTimer());
  }

  // Checked in the same tick as the statement, so that none runs after `kill`.
  const guardStatement = (methodName) => (sql, parameters) =>
    haltIfKilled() ?? sqliteDatabase[methodName](sql, parameters);
  const connection = createSqliteConnection(
    { exec: guardStatement('exec'), run: guardStatement('run'), all: guardStatement('all') },
    (sql) => haltIfKilled() ?? beforeStatement?.(sql),
  );

  return {
    openDatabase: async () => connection,
    ...hardware,
    httpClient: { send: bindToProcess(httpClient, 'send') },
    secureStore: {
      getItem: bindToProcess(secureStore, 'getItem'),
      setItem: bindToProcess(secureStore, 'setItem'),
      deleteItem: bindToProcess(secureStore, 'deleteItem'),
    },
    systemClock: { ...systemClock, schedule },
    subscribeToConnectivity: (listener) => subscribe('connectivity', listener),
    subscribeToForeground: (listener) => subscribe('foreground', listener),

    emitConnectivity: (isConnected) => events.emit('connectivity', { isConnected }),
    emitForeground: (isForeground) => events.emit('foreground', isForeground),
    kill,
    restart() {
      kill();
      // SQLite does this from its journal when the next process opens the file.
      if (sqliteDatabase.inTransaction) {
        sqliteDatabase.exec('ROLLBACK');
      }
      return startProcess(hardware);
    },
    dispose() {
      kill();
      sqliteDatabase.close();
    },
  };
}

/**
 * Creates a complete `device` (see `src/services/device/createDevice.js`) with these additions:
 * - `emitConnectivity(isConnected)` and `emitForeground(isForeground)` send the system's events.
 * - `kill()` ends the app's process. `restart()` also returns the device for the next process, with
 *   the same SQLite database and secure store. `dispose()` also frees the database.
 * - `sqliteDatabase`, `openedUrls` and `copiedTexts` are there for assertions.
 * @param {object} options `httpClient`, any other member of `device`, and `beforeStatement` (see
 *   `createSqliteConnection`).
 */
export function createTestDevice(options) {
  const openedUrls = [];
  const copiedTexts = [];
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  return startProcess({
    sqliteDatabase: createSqliteDatabase(),
    secureStore: createSecureStore(),
    systemClock: realSystemClock,
    createId: () => randomUUID(),
    getTimeZone: () => timeZone,
    openedUrls,
    openUrl: async (url) => void openedUrls.push(url),
    copiedTexts,
    copyText: async (text) => void copiedTexts.push(text),
    DateTimePicker: () => null,
    ...options,
  });
}
