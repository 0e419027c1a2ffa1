import { setImmediate as flushMicrotasks } from 'node:timers/promises';
import { createErrorResponse, isWrite, LOGIN_PAGE } from '../services/support/TestNetwork.js';

// `forward` asks the server, `respond` and `fail` settle the phone's call, and `defer` runs a
// callback some steps later.
const FAULTS = {
  lostRequest: ({ fail }) => fail(),
  lostResponse: ({ forward, fail }) => forward().then(fail),
  loginPage: ({ respond }) => respond(LOGIN_PAGE),
  errorBeforeCommit: ({ respond }) => respond(createErrorResponse(503, 'unavailable')),
  errorAfterCommit: ({ forward, respond }) =>
    forward().then(() => respond({ status: 504, headers: {}, body: 'Gateway Timeout' })),
  slowResponse: ({ forward, respond, defer }) =>
    forward().then((response) => defer(() => respond(response))),
  requestAfterTimeout({ forward, fail, defer }) {
    fail();
    defer(forward);
  },
  async delayedDuplicate({ forward, respond, defer }) {
    respond(await forward());
    defer(forward);
  },
};

export const FAULT_NAMES = Object.keys(FAULTS);

/** Carries the requests of all phones one at a time, so that a seed always gives the same run. */
export default class FaultyNetwork {
  /** By phone index: the name of a fault that hits every request of that phone. */
  linkFaults = new Map();
  faultCount = 0;

  #forwardRequest;
  #queue = [];
  #deferredTasks = new Set();
  #faults = null;

  /** @param {(phoneIndex: number, request: object) => Promise<object>} forwardRequest */
  constructor(forwardRequest) {
    this.#forwardRequest = forwardRequest;
  }

  createHttpClient(phoneIndex) {
    const send = (request) =>
      new Promise((resolve, reject) => this.#queue.push({ phoneIndex, request, resolve, reject }));
    return { send };
  }

  startFaults({ writeFaults, otherFaults }) {
    this.#faults = { write: [...writeFaults], other: [...otherFaults] };
  }

  async endFaults() {
    this.#faults = null;
    this.linkFaults.clear();
    await this.advanceSteps(Infinity);
  }

  /** Runs the deferred deliveries that are due after `stepCount` more steps. */
  async advanceSteps(stepCount) {
    for (const task of [...this.#deferredTasks]) {
      task.remainingStepCount -= stepCount;
      if (task.remainingStepCount <= 0) {
        this.#deferredTasks.delete(task);
        await task.callback();
        await this.runUntilIdle();
      }
    }
  }

  /** Between requests and timers, the app runs on microtasks alone, so this wait is exact. */
  async runUntilIdle() {
    await flushMicrotasks();
    while (this.#queue.length > 0) {
      await this.#handleRequest(this.#queue.shift());
      await flushMicrotasks();
    }
  }

  #takeFault(phoneIndex, request) {
    const linkFault = this.linkFaults.get(phoneIndex);
    if (linkFault) {
      return { name: linkFault };
    }
    const faults = this.#faults?.[isWrite(request) ? 'write' : 'other'];
    faults?.push(faults.shift());
    return faults?.at(-1);
  }

  async #handleRequest({ phoneIndex, request, resolve, reject }) {
    const forward = () => this.#forwardRequest(phoneIndex, request);
    const fault = this.#takeFault(phoneIndex, request);
    if (!fault) {
      resolve(await forward());
      return;
    }
    this.faultCount += 1;
    await FAULTS[fault.name]({
      forward,
      respond: resolve,
      fail: () => reject(new Error('Network Error')),
      defer: (callback) =>
        this.#deferredTasks.add({ callback, remainingStepCount: fault.delayStepCount }),
    });
  }
}
