import { MAX_AMOUNT_CENTS, REASON_STATUS } from '@sifon/rules';

const DEFAULT_MESSAGES = {
  malformed: 'The URL or the JSON body cannot be parsed.',
  wrong_credentials: 'The email or the password is wrong.',
  token_invalid: 'The token is missing, unknown or expired.',
  account_disabled: 'The user is inactive or the company is not subscribed.',
  not_found: 'No route matches this method and path.',
  overlap: 'The segment overlaps another segment of this user.',
  timer_already_running: 'This user already has an open segment.',
  timer_discarded: 'The segment was deleted, and a write with stop: true does not restore it.',
  payment_exists: 'The order already has a payment with another id.',
  not_author: 'The record belongs to another user.',
  timer_running: 'The order has an open segment.',
  order_finished: 'The order is finished.',
  order_changed: 'The order is unknown, cancelled, reassigned or moved past tomorrow.',
  too_large: 'The body exceeds 64 kB.',
  end_before_start: 'endAt must be after startAt.',
  too_long: 'endAt must be at most 16 hours after startAt.',
  in_future: 'startAt and endAt must not be in the future.',
  amount_out_of_range: `amountCents must be between 1 and ${MAX_AMOUNT_CENTS}.`,
  no_work_time: 'The order has no work segment.',
  not_due: 'The date of the order is after today.',
  date_out_of_range: 'date must be today or tomorrow.',
  too_many_attempts: 'Too many failed sign-ins; see the Retry-After header.',
  unavailable: 'The service is unavailable; retry the request.',
};

/** An error response. `details` become extra fields of its JSON body. */
export class ApiError extends Error {
  constructor(reason, { message = DEFAULT_MESSAGES[reason], ...details } = {}) {
    super(message);
    this.reason = reason;
    this.status = REASON_STATUS[reason];
    this.body = { reason, message, ...details };
  }
}

/** Throws the `{ reason }` that a function of `@sifon/rules` returned, if any. */
export function throwIfViolated(violation) {
  if (violation) {
    throw new ApiError(violation.reason);
  }
}
