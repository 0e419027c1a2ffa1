import { listInstants, toDateString } from './calendar.js';
import { HOUR_MS, MINUTE_MS } from './constants.js';
import { findFreeIntervals } from './gaps.js';
import { sortByStart } from './segments.js';

const DEFAULT_ENTRY_MS = HOUR_MS;
const DEFAULT_START_TIME = '08:00';
const LOOKBACK_MS = 24 * HOUR_MS;
const MAX_WHOLE_INTERVAL_MS = 4 * HOUR_MS;

const floorToMinute = (instant) => instant - (instant % MINUTE_MS);
const isLong = ({ startAt, endAt }) => endAt - startAt > MAX_WHOLE_INTERVAL_MS;

function findIntervalBefore(limit, userSegments) {
  const lookback = { startAt: limit - LOOKBACK_MS, endAt: limit };
  const interval = findFreeIntervals(lookback, userSegments).at(-1) ?? lookback;
  const { endAt } = interval;
  return isLong(interval) ? { startAt: floorToMinute(endAt) - DEFAULT_ENTRY_MS, endAt } : interval;
}

function findIntervalFrom(startAt, limit, userSegments) {
  const [interval] = findFreeIntervals({ startAt, endAt: limit }, userSegments);
  if (interval?.startAt !== startAt) {
    return null;
  }
  return isLong(interval) ? { startAt, endAt: startAt + DEFAULT_ENTRY_MS } : interval;
}

/**
 * Suggests `{ type, startAt, endAt }` for a new entry on `order`. In order of preference: the free
 * time after the user's last segment on it, or from its slot if its date has passed; the second
 * half of that segment if the user has no work on it; the latest free time before.
 */
export function suggestEntry(order, userSegments, now) {
  const limit = floorToMinute(now);
  const orderSegments = sortByStart(
    userSegments.filter(({ workOrderId }) => workOrderId === order.id),
  );
  const hasType = (type) => orderSegments.some((segment) => segment.type === type);
  const last = orderSegments.at(-1);

  if (!last) {
    const [slotStart = limit] = listInstants(order.date, order.slotStart ?? DEFAULT_START_TIME);
    const slot =
      order.date < toDateString(now) ? findIntervalFrom(slotStart, limit, userSegments) : null;
    return { type: 'work', ...(slot ?? findIntervalBefore(limit, userSegments)) };
  }

  const lastEndAt = last.endAt ?? limit;
  const following = findIntervalFrom(lastEndAt, limit, userSegments);
  if (following) {
    return { type: 'work', ...following };
  }
  // The user forgot to switch. The overlap makes the editor ask how to divide the segment.
  const midpoint = floorToMinute((last.startAt + lastEndAt) / 2);
  if (!hasType('work') && midpoint > last.startAt) {
    return { type: 'work', startAt: midpoint, endAt: lastEndAt };
  }
  const type = hasType('work') && !hasType('travel') ? 'travel' : 'work';
  return { type, ...findIntervalBefore(last.startAt, userSegments) };
}
