import 'intl-pluralrules';

import { createInstance } from 'i18next';

import { getDeviceLanguage } from '../utils/locale';
import * as areas from './areas';

export const LANGUAGE_OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'es', label: 'Español' },
];

/** Returns a language's text by area, so that `sales.title` is `title` in `sales.js`. */
export function getTranslations(language) {
  return Object.fromEntries(
    Object.entries(areas).map(([name, area]) => [name, area[language]]),
  );
}

export function createI18n() {
  const i18n = createInstance();
  i18n.init({
    lng: getDeviceLanguage(),
    fallbackLng: 'en',
    initAsync: false,
    resources: {
      en: { translation: getTranslations('en') },
      es: { translation: getTranslations('es') },
    },
    // React Native renders text, never markup.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
