import { MINUTE_MS, shiftDate } from '@sifon/rules';
import { createStore } from 'zustand/vanilla';
import { isRequestError } from '../api/errors.js';
import ScheduleApi from '../api/ScheduleApi.js';
import WriteApi from '../api/WriteApi.js';
import applyFetch from './applyFetch.js';
import coalesceRuns from './coalesceRuns.js';
import OutboxSender from './OutboxSender.js';

const POLL_INTERVAL_MS = MINUTE_MS;

/** Decides when to send and fetch. Its methods never reject: failures show in `state`. */
export default class SyncService {
  /** `status` is `unknown`, `online`, `offline` or `storage_error`, after the last attempt. */
  state = createStore(() => ({ status: 'unknown' }));

  #options;
  #sender;
  #scheduleApi;
  #unsubscribers = [];
  #cancelPoll = null;
  #hasLastFetchFailed = false;

  /** @param {object} options `{ store, client, clock, device }`. */
  constructor(options) {
    this.#options = options;
    this.#scheduleApi = new ScheduleApi(options.client);
    this.#sender = new OutboxSender({
      store: options.store,
      clock: options.clock,
      writeApi: new WriteApi(options.client),
      onSuccess: () => this.state.setState({ status: 'online' }),
      onFailure: (error) => this.#reportFailure(error),
      onStaleSnapshot: () => this.fetchSchedule(),
    });
  }

  start() {
    const { store, device } = this.#options;
    this.#unsubscribers = [
      store.state.subscribe((state, previous) => {
        if (state.records.outbox.length > previous.records.outbox.length) {
          this.#sender.sendOutbox();
        }
      }),
      // The reported state can be wrong, so any change leads to an attempt and none blocks one.
      device.subscribeToConnectivity(() => this.synchronize()),
      device.subscribeToForeground((isForeground) => this.#handleForeground(isForeground)),
    ];
    this.#handleForeground(true);
  }

  stop() {
    this.#unsubscribers.forEach((unsubscribe) => unsubscribe());
    this.#cancelPoll?.();
    this.#sender.stop();
  }

  /** Sends the outbox and fetches both days. */
  async synchronize() {
    await Promise.all([this.#sender.sendOutbox(), this.fetchSchedule()]);
  }

  fetchSchedule = coalesceRuns(async () => {
    const { clock } = this.#options;
    const today = clock.getToday();
    try {
      await this.#fetchDays(today);
      this.state.setState({ status: 'online' });
      if (this.#hasLastFetchFailed) {
        this.#sender.sendOutbox();
      }
      this.#hasLastFetchFailed = false;
    } catch (error) {
      this.#hasLastFetchFailed = true;
      this.#reportFailure(error);
    }
    // Midnight passed, or the response corrected the clock.
    if (clock.getToday() !== today) {
      this.fetchSchedule();
    }
  });

  async #fetchDays(today) {
    const { store } = this.#options;
    const { snapshot, acknowledgements } = store.state.getState().records;
    const days = await Promise.all(
      [today, shiftDate(today, 1)].map((date) => {
        const cachedDay = snapshot.days.find((day) => day.date === date);
        return this.#scheduleApi.fetchDay(date, cachedDay);
      }),
    );
    await store.update((context) => ({
      records: applyFetch(context, days, new Set(acknowledgements)),
    }));
  }

  #reportFailure(error) {
    this.state.setState({ status: isRequestError(error) ? 'offline' : 'storage_error' });
  }

  #handleForeground(isForeground) {
    this.#cancelPoll?.();
    if (isForeground) {
      this.#schedulePoll();
      this.synchronize();
    }
  }

  #schedulePoll() {
    this.#cancelPoll = this.#options.clock.schedule(() => {
      this.#schedulePoll();
      this.fetchSchedule();
    }, POLL_INTERVAL_MS);
  }
}
