import { MAX_TEXT_LENGTH } from '@sifon/rules';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { mixed } from 'yup';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const DATE_PATTERN = /^\d{4}-\d\d-\d\d$/;
const INSTANT_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)$/;

const isString = (value) => typeof value === 'string';
const isMatch = (pattern, value) => isString(value) && pattern.test(value);
// Unlike Date.parse, parseISO rejects a day that its month does not have.
const isIsoMatch = (pattern, value) => isMatch(pattern, value) && isValid(parseISO(value));

/** Returns `value` in PostgreSQL's lower case, or null if it is not a UUID. */
export const parseUuid = (value) => (isMatch(UUID_PATTERN, value) ? value.toLowerCase() : null);

// `mixed` never casts (yup's number reads "85 50" as 8550), and the message never echoes the value.
function defineField(expectation, isExpected) {
  const message = ({ path }) => `${path} must be ${expectation}.`;
  return mixed(isExpected).typeError(message).required(message);
}

export const defineEnumField = (values) =>
  defineField(`one of ${values.join(', ')}`, (value) => values.includes(value));

export const stringField = defineField('a string', isString);
export const booleanField = defineField('a boolean', (value) => typeof value === 'boolean');
export const integerField = defineField('an integer', Number.isInteger);
export const uuidField = defineField('a UUID', (value) => isMatch(UUID_PATTERN, value));

export const dateField = defineField('a date as YYYY-MM-DD', (value) =>
  isIsoMatch(DATE_PATTERN, value),
);

export const instantField = defineField(
  'an ISO 8601 instant with an offset, from 1970 on',
  (value) => isIsoMatch(INSTANT_PATTERN, value) && Date.parse(value) >= 0,
);

export const textField = defineField(
  `a string of at most ${MAX_TEXT_LENGTH} characters`,
  (value) => isString(value) && [...value].length <= MAX_TEXT_LENGTH,
);
