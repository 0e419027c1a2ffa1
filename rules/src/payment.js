import { MAX_AMOUNT_CENTS } from './constants.js';

const CURRENCY_AFFIX = /^(?:€|euros?|eur)\s*|\s*(?:€|euros?|eur)$/gi;
const EURO_SIGN_AS_SEPARATOR = /^(\d+) ?€ ?(\d{2})$/;
const NO_CENTS_SUFFIX = /[.,](?:[-–—=]{1,2})?$/;
const MAX_AMOUNT_TEXT_LENGTH = 32;

// Each pattern captures euros and cents. "1.355" matches none: it may mean 1355 or 1.36.
const AMOUNT_PATTERNS = [
  /^(\d*)(?:[.,](\d{1,2}))?$/,
  /^([1-9]\d{0,2}(?: \d{3})+)(?:[.,](\d{1,2}))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{1,2})$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)\.(\d{1,2})$/,
];

/** Returns `{ reason }` if `amountCents` is outside the allowed range, else null. */
export function validateAmount(amountCents) {
  return amountCents > 0 && amountCents <= MAX_AMOUNT_CENTS
    ? null
    : { reason: 'amount_out_of_range' };
}

/**
 * Parses a typed amount in euros, without floating-point arithmetic.
 * @returns {{amountCents: number} | {reason: string}}
 */
export function parseAmount(text) {
  if (text.trim().length > MAX_AMOUNT_TEXT_LENGTH) {
    return { reason: 'amount_not_numeric' };
  }
  const number = text.replace(/\s+/g, ' ').trim().replace(CURRENCY_AFFIX, '');
  if (number === '') {
    return { reason: 'amount_required' };
  }
  if (/^[-−–]/.test(number)) {
    return { reason: 'amount_out_of_range' };
  }
  const normalized = number
    .replace(EURO_SIGN_AS_SEPARATOR, '$1,$2')
    .replace(/ ?([.,]) ?/g, '$1')
    .replace(NO_CENTS_SUFFIX, (suffix) => `${suffix[0]}00`);
  if (/[^\d., ]/.test(normalized)) {
    return { reason: 'amount_not_numeric' };
  }
  const match = AMOUNT_PATTERNS.map((pattern) => pattern.exec(normalized)).find(Boolean);
  if (!match) {
    return { reason: 'amount_ambiguous' };
  }
  const [, euros, cents = ''] = match;
  const amountCents = Number(euros.replace(/\D/g, '') + cents.padEnd(2, '0'));
  return validateAmount(amountCents) ?? { amountCents };
}

/** True if `payment` exists and its author is not `userId`. */
export const isColleaguePayment = (payment, userId) =>
  Boolean(payment) && payment.recordedBy !== userId;
