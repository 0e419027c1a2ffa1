import 'intl-pluralrules';
import { toTimeString } from '@sifon/rules';
import { getLocales } from 'expo-localization';
import i18n from 'i18next';
import { initReactI18next } from 'react-i18next';
import fr from './locales/fr.json';
import nl from './locales/nl.json';
import { formatAmount, formatShortDate } from './src/helpers/format.js';
import resolveLanguage from './src/helpers/resolveLanguage.js';

i18n.use(initReactI18next).init({
  resources: { nl: { translation: nl }, fr: { translation: fr } },
  lng: resolveLanguage({ deviceLanguage: getLocales()[0].languageCode }),
  fallbackLng: 'nl',
  initAsync: false,
  interpolation: { escapeValue: false },
  react: { useSuspense: false },
});

i18n.services.formatter.add('time', (instant) => toTimeString(instant));
i18n.services.formatter.add('shortDate', formatShortDate);
i18n.services.formatter.add('amount', formatAmount);
