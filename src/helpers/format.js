import { format } from 'date-fns/format';
import { fr } from 'date-fns/locale/fr';
import { nlBE } from 'date-fns/locale/nl-BE';
import { parseISO } from 'date-fns/parseISO';

const DATE_LOCALES = { nl: nlBE, fr };

const padToTwoDigits = (number) => String(number).padStart(2, '0');

/** Formats minutes as `h:mm`. */
export const formatMinutes = (minutes) =>
  `${Math.floor(minutes / 60)}:${padToTwoDigits(minutes % 60)}`;

/** Formats seconds as `h:mm:ss`. */
export const formatSeconds = (seconds) =>
  `${formatMinutes(Math.floor(seconds / 60))}:${padToTwoDigits(seconds % 60)}`;

/** Formats a `YYYY-MM-DD` date as "Donderdag 7 januari". */
export function formatLongDate(date, language) {
  const text = format(parseISO(date), 'EEEE d MMMM', { locale: DATE_LOCALES[language] });
  return text[0].toUpperCase() + text.slice(1);
}

/** Formats the date of an instant as "7 jan.". */
export const formatShortDate = (instant, language) =>
  format(instant, 'd MMM', { locale: DATE_LOCALES[language] });

export const formatAmount = (amountCents, language) =>
  (amountCents / 100).toLocaleString(`${language}-BE`, { style: 'currency', currency: 'EUR' });

/** Formats an amount as it is typed: "85,50". */
export const formatAmountInput = (amountCents) =>
  `${Math.floor(amountCents / 100)},${padToTwoDigits(amountCents % 100)}`;

/** Joins the parts that are present with a middle dot. */
export const joinParts = (...parts) => parts.filter(Boolean).join(' · ');

export function formatAddress({ street, postalCode, city }) {
  const town = [postalCode, city].filter(Boolean).join(' ');
  return [street, town].filter(Boolean).join(', ');
}
