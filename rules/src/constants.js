export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

export const SEGMENT_TYPES = ['travel', 'work', 'break'];
export const SEGMENT_SOURCES = ['timer', 'manual'];
export const PAYMENT_METHODS = ['cash', 'card', 'transfer', 'other'];

export const MAX_SEGMENT_MS = 16 * HOUR_MS;
export const MAX_AMOUNT_CENTS = 10_000_000;
/** Maximum length of a payment note or a closing remark. */
export const MAX_TEXT_LENGTH = 2000;
/** Number of days that a started, unfinished order stays visible after its date. */
export const STILL_OPEN_DAYS = 7;

/** How far ahead of the server's clock an instant may be before it is `in_future`. */
export const SERVER_CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;
/** The phone corrects its clock only when the offset to the server exceeds this. */
export const CLOCK_CORRECTION_THRESHOLD_MS = MINUTE_MS;
