/** @typedef {{now: () => number}} Clock `now` returns epoch milliseconds. */

/** @type {Clock} */
export const systemClock = { now: () => Date.now() };

/** Formats epoch milliseconds as ISO 8601 in UTC; null stays null. */
export const formatInstant = (instant) =>
  instant === null ? null : new Date(instant).toISOString();
