// Pure functions only. Instants are epoch milliseconds; dates are `YYYY-MM-DD` strings.
export * from './calendar.js';
export * from './constants.js';
export * from './entries.js';
export * from './entrySuggestion.js';
export * from './entryTimes.js';
export * from './finish.js';
export * from './gaps.js';
export * from './payment.js';
export * from './reasons.js';
export * from './segments.js';
export * from './timer.js';
export * from './timerEnd.js';
export * from './totals.js';
export * from './writePlan.js';
