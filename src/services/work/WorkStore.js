import { toDateString } from '@sifon/rules';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { readRecords, writeRecordChanges } from '../database/recordQueries.js';
import buildView from './buildView.js';

/** Holds one user's records in memory. A change is published only after SQLite committed it. */
export default class WorkStore {
  #options;
  #mutex = new Mutex();
  #isClosed = false;

  constructor(options, records) {
    this.#options = options;
    this.state = createStore(() => ({
      records,
      view: buildView(records, options.user),
      undo: null,
    }));
  }

  /** @param {object} options `{ database, user, clock, createId }`. */
  static async load(options) {
    const { database, user } = options;
    const records = await database.read((connection) => readRecords(connection, user.id));
    return new WorkStore(options, records);
  }

  /** Replaces the profile of the same user. The view shows it from the next change on. */
  setUser(user) {
    this.#options = { ...this.#options, user };
  }

  /** Returns `{ records, view, undo, user, now, today, createId }`. */
  getContext(now = this.#options.clock.now()) {
    const { user, createId } = this.#options;
    return { ...this.state.getState(), user, now, today: toDateString(now), createId };
  }

  /**
   * Runs one change as one transaction. Changes run one at a time, so the second tap of a double
   * tap sees the result of the first.
   * @param {(context: object) => object} change A pure function of `getContext()`. If its result has
   *   `records`, they are stored, and an `undo` beside them replaces the current one.
   * @returns {Promise<object>} The rest of the result. Rejects if nothing could be stored.
   */
  update(change) {
    const { database, user, clock } = this.#options;
    const tappedAt = clock.now();
    return this.#mutex.runExclusive(async () => {
      if (this.#isClosed) {
        throw new Error(`The store of userId ${user.id} is closed`);
      }
      const context = this.getContext(tappedAt);
      const { records, undo = context.undo, ...result } = change(context);
      if (records) {
        await database.write((connection) =>
          writeRecordChanges(connection, user.id, context.records, records),
        );
        this.state.setState({ records, undo, view: buildView(records, user, context.view) });
      }
      return result;
    });
  }

  /** Runs `lastTransaction` after the changes under way, and rejects all later ones. */
  close(lastTransaction) {
    return this.#mutex.runExclusive(async () => {
      const result = await this.#options.database.write(lastTransaction);
      this.#isClosed = true;
      return result;
    });
  }
}
