import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { HOUR_MS } from './constants.js';

// Everything here uses the device's time zone. A `time` is an `HH:mm` string.

export const toDateString = (instant) => lightFormat(instant, 'yyyy-MM-dd');

export const toTimeString = (instant) => lightFormat(instant, 'HH:mm');

export const shiftDate = (date, dayCount) => toDateString(addDays(parseISO(date), dayCount));

export const getStartOfDate = (date) => parseISO(date).getTime();

/**
 * Lists the instants at which the clock shows `time` on `date`: none in the hour that daylight
 * saving time skips, two in the hour that it repeats.
 */
export function listInstants(date, time) {
  const firstInstant = parseISO(`${date}T${time}`).getTime();
  return [firstInstant, firstInstant + HOUR_MS].filter((instant) => toTimeString(instant) === time);
}

/** Lists the instants of `time` from the day before `instant` to the day after it, ascending. */
export function listInstantsAround(instant, time) {
  const date = toDateString(instant);
  return [-1, 0, 1].flatMap((dayCount) => listInstants(shiftDate(date, dayCount), time));
}

/** Returns the instant of `time` that is closest to `reference`. */
export function findNearestInstant(reference, time) {
  const getDistance = (instant) => Math.abs(instant - reference);
  return listInstantsAround(reference, time).sort((a, b) => getDistance(a) - getDistance(b))[0];
}
