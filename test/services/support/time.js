export const TIME_ZONE = 'Europe/Brussels';
// The services read dates in the process's zone, as they read the phone's.
process.env.TZ = TIME_ZONE;

export const TODAY = '2027-06-14';
export const TOMORROW = '2027-06-15';

/** Parses a local time such as `09:30` (on `TODAY`) or `2027-06-15T00:30` to epoch milliseconds. */
export const parseTime = (text) => Date.parse(text.includes('T') ? text : `${TODAY}T${text}`);
