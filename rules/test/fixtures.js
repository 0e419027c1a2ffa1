import { applyWrite, sortByStart } from '@sifon/rules';
import { lightFormat } from 'date-fns/lightFormat';

process.env.TZ = 'Europe/Brussels';

export const TODAY = '2027-01-07';
export const ORDER = { id: 'order-1', date: TODAY };
export const OTHER_ORDER = { id: 'order-2', date: TODAY };
export const FINISHED_ORDER = { id: 'order-finished', date: TODAY };

/** Parses a time of `TODAY`, or a whole ISO date and time. */
export const parseTime = (text) =>
  new Date(text.includes('T') ? text : `${TODAY}T${text}`).getTime();

let lastId = 0;
const createId = () => `id-${(lastId += 1)}`;

export function createSegment(type, start, end, overrides) {
  return {
    id: createId(),
    workOrderId: ORDER.id,
    userId: 'worker',
    type,
    startAt: parseTime(start),
    endAt: end ? parseTime(end) : null,
    source: 'timer',
    editedAt: null,
    ...overrides,
  };
}

export function createTimesheet(now, segments = []) {
  const editableOrderIds = new Set([ORDER.id, OTHER_ORDER.id]);
  return { segments, editableOrderIds, now: parseTime(now), createId };
}

/** Returns the timesheet's segments after `plan`, earliest first. */
export function applyPlan({ segments, now }, { writes }) {
  return sortByStart(writes.reduce((result, write) => applyWrite(result, write, now), segments));
}

const formatTime = (instant) =>
  instant ? lightFormat(instant, 'HH:mm:ss').replace(/:00$/, '') : '';

export const formatInterval = ({ startAt, endAt }) => `${formatTime(startAt)}–${formatTime(endAt)}`;

/** Returns the result of `plan` as lines such as "work 09:00–10:00:40". */
export const formatPlan = (timesheet, plan) =>
  applyPlan(timesheet, plan).map((segment) => `${segment.type} ${formatInterval(segment)}`);
