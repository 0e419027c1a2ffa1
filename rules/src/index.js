// Pure functions only. Instants are epoch milliseconds; dates are `YYYY-MM-DD` strings.
export * from './constants.js';
export * from './finish.js';
export * from './payment.js';
export * from './reasons.js';
export * from './segments.js';
