import { isOpen, toDateString } from '@sifon/rules';
import { joinParts } from './format.js';

/** Returns the i18next context that adds the date to an instant that is not on `today`. */
export const getDateContext = (instant, today) =>
  toDateString(instant) === today ? undefined : 'dated';

export function describeSlot(t, { slotStart, slotEnd }) {
  if (slotStart && slotEnd) {
    return `${slotStart} – ${slotEnd}`;
  }
  if (slotStart) {
    return t('slot.from', { slotStart });
  }
  return slotEnd ? t('slot.until', { slotEnd }) : t('slot.none');
}

/** Returns "09:02 – 09:26", with the date if the interval starts on another day than `today`. */
export function describeInterval(t, segment, today) {
  const { startAt, endAt } = segment;
  const context = getDateContext(startAt, today);
  return t(isOpen(segment) ? 'interval.running' : 'interval.closed', { startAt, endAt, context });
}

export const describeSegment = (t, segment, today) =>
  joinParts(t(`segmentTypes.${segment.type}`), describeInterval(t, segment, today));
