import applyAcknowledgement from './applyAcknowledgement.js';
import coalesceRuns from './coalesceRuns.js';

const RETRY_DELAYS_MS = [5_000, 30_000, 120_000, 600_000];

function countAttempt(records, itemId) {
  const outbox = records.outbox.map((item) =>
    item.id === itemId ? { ...item, attempts: item.attempts + 1 } : item,
  );
  return { ...records, outbox };
}

/** Sends the outbox in order, one item at a time, and retries with backoff without a limit. */
export default class OutboxSender {
  #options;
  #cancelRetry = null;
  #isStopped = false;

  /** @param {object} options `{ store, writeApi, clock, onSuccess, onFailure, onStaleSnapshot }`. */
  constructor(options) {
    this.#options = options;
  }

  /** Sends now, whatever the backoff. Resolves when the outbox is empty or an attempt failed. */
  sendOutbox = coalesceRuns(async () => {
    this.#cancelRetry?.();
    let isSnapshotStale = false;
    try {
      for (let item = this.#getNextItem(); item; item = this.#getNextItem()) {
        const { reason } = await this.#sendItem(item);
        // A reason reveals a change on the server, and a retry may get an old answer replayed.
        isSnapshotStale ||= Boolean(reason) || item.attempts > 0;
      }
    } catch (error) {
      this.#options.onFailure(error);
      await this.#scheduleRetry().catch(this.#options.onFailure);
    }
    if (isSnapshotStale) {
      this.#options.onStaleSnapshot();
    }
  });

  stop() {
    this.#isStopped = true;
    this.#cancelRetry?.();
  }

  #getNextItem() {
    return this.#isStopped ? undefined : this.#options.store.state.getState().records.outbox[0];
  }

  async #sendItem(item) {
    const { store, writeApi, onSuccess } = this.#options;
    const result = await writeApi.sendItem(item);
    await store.update((context) => ({ records: applyAcknowledgement(context, item, result) }));
    onSuccess();
    return result;
  }

  async #scheduleRetry() {
    const { store, clock } = this.#options;
    const item = this.#getNextItem();
    if (item) {
      const delayMs = RETRY_DELAYS_MS[item.attempts] ?? RETRY_DELAYS_MS.at(-1);
      this.#cancelRetry = clock.schedule(this.sendOutbox, delayMs);
      await store.update(({ records }) => ({ records: countAttempt(records, item.id) }));
    }
  }
}
