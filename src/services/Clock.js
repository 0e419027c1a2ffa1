import { CLOCK_CORRECTION_THRESHOLD_MS, toDateString } from '@sifon/rules';
import { REQUEST_TIMEOUT_MS } from './api/HttpClient.js';

const DATE_HEADER_RESOLUTION_MS = 1000;

/** The one clock that the app asks: the phone's time, corrected by its offset to the server. */
export default class Clock {
  #systemClock;
  #offsetMs;
  #saveOffset;

  /**
   * @param {object} options
   * @param {{now: Function, schedule: Function}} options.systemClock
   * @param {number} [options.offsetMs] The offset that was last saved.
   * @param {(offsetMs: number) => Promise<void>} options.saveOffset
   */
  constructor({ systemClock, offsetMs = 0, saveOffset }) {
    this.#systemClock = systemClock;
    this.#offsetMs = offsetMs;
    this.#saveOffset = saveOffset;
  }

  now() {
    return this.#systemClock.now() + this.#offsetMs;
  }

  getSystemTime() {
    return this.#systemClock.now();
  }

  getToday() {
    return toDateString(this.now());
  }

  /** Calls `callback` once after `delayMs`, and returns a function that cancels that. */
  schedule(callback, delayMs) {
    return this.#systemClock.schedule(callback, delayMs);
  }

  /**
   * Updates the offset from a response that arrived just now.
   * @param {number} serverTime The response's `Date` header.
   * @param {number} sentAt The system time at which the request was sent.
   */
  async observeServerTime(serverTime, sentAt) {
    const receivedAt = this.getSystemTime();
    // The app was suspended with the request in flight, so `serverTime` has an unknown age.
    if (receivedAt - sentAt > REQUEST_TIMEOUT_MS) {
      return;
    }
    const minOffsetMs = serverTime - receivedAt;
    const maxOffsetMs = serverTime + DATE_HEADER_RESOLUTION_MS - sentAt;
    // Keep an offset that is still plausible, or latency would leak into a running timer.
    const isOutdated =
      this.#offsetMs < minOffsetMs - DATE_HEADER_RESOLUTION_MS ||
      this.#offsetMs > maxOffsetMs + DATE_HEADER_RESOLUTION_MS;
    const isOverThreshold = Math.max(minOffsetMs, -maxOffsetMs) > CLOCK_CORRECTION_THRESHOLD_MS;
    const offsetMs = isOverThreshold ? minOffsetMs : 0;
    if (isOutdated && offsetMs !== this.#offsetMs) {
      await this.#saveOffset(offsetMs);
      this.#offsetMs = offsetMs;
    }
  }
}
