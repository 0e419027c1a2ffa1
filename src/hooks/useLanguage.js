import { useLocales } from 'expo-localization';
import { changeLanguage } from 'i18next';
import { useLayoutEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext.js';
import resolveLanguage from '../helpers/resolveLanguage.js';

/** Returns the choice made in Settings: `device`, `nl` or `fr`. */
export const useLanguageChoice = () => useStore(useServices().language.state).choice;

/** Keeps the app's language in line with Settings, the device and the account. */
export function useApplyLanguage(accountLanguage) {
  const choice = useLanguageChoice();
  const [{ languageCode: deviceLanguage }] = useLocales();
  const language = resolveLanguage({ choice, deviceLanguage, accountLanguage });

  useLayoutEffect(() => {
    changeLanguage(language);
  }, [language]);
}
