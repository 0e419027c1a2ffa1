const LANGUAGES = ['nl', 'fr'];

/** Returns the first supported language of: the choice in Settings, the device's, the account's. */
export default function resolveLanguage({ choice, deviceLanguage, accountLanguage }) {
  const candidates = [choice, deviceLanguage, accountLanguage];
  return candidates.find((language) => LANGUAGES.includes(language)) ?? 'nl';
}
