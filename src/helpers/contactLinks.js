import { findPhoneNumbersInText } from 'libphonenumber-js/min';

// A geo: query reads text in parentheses as a label, and encodeURIComponent leaves them as they are.
const encodeQueryValue = (text) =>
  encodeURIComponent(text).replace(/['()]/g, (mark) => `%${mark.charCodeAt(0).toString(16)}`);

/** Returns the URL that hands `address` to the maps app of `platform`. */
export function getRouteUrl(address, platform) {
  const query = encodeQueryValue(address);
  return platform === 'ios' ? `maps://?daddr=${query}` : `geo:0,0?q=${query}`;
}

/**
 * Finds the numbers in a free-text phone field.
 * @returns {{text: string, url: string}[]} `text` is the number as the office typed it.
 */
export function findPhoneNumbers(phoneField) {
  // Split first: the library reads what follows a comma or semicolon as an extension.
  return (phoneField ?? '').split(/[,;]/).flatMap((part) =>
    findPhoneNumbersInText(part, { defaultCountry: 'BE', extended: true }).map((match) => ({
      text: part.slice(match.startsAt, match.endsAt),
      url: `tel:${match.number.number}`,
    })),
  );
}
