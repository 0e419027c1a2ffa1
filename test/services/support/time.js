import { toTimeString } from '@sifon/rules';

// The services read dates in the process's zone, as they read the phone's.
process.env.TZ = 'Europe/Brussels';

/** A Monday. */
export const TODAY = '2027-06-14';
export const TOMORROW = '2027-06-15';

/** Parses a local time such as `09:30` (on `TODAY`) or `2027-06-15T00:30` to epoch milliseconds. */
export const parseTime = (text) => Date.parse(text.includes('T') ? text : `${TODAY}T${text}`);

export const parseInterval = (start, end) => ({ startAt: parseTime(start), endAt: parseTime(end) });

/** Formats a segment as `work 09:00-10:00`, or as `work 09:00-` while it is open. */
export function formatSegment({ type, startAt, endAt }) {
  const formatTime = (instant) => (instant ? toTimeString(new Date(instant)) : '');
  return `${type} ${formatTime(startAt)}-${formatTime(endAt)}`;
}
