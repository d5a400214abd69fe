// Hermes has no Intl.PluralRules; without the polyfill i18next applies English rules to Ukrainian.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import en from './en';
import uk from './uk';

export const LANGUAGE_NAMES = { uk: 'Українська', en: 'English' };
const DEFAULT_LANGUAGE = 'en';

export const i18n = createInstance();

i18n.init({
  lng: DEFAULT_LANGUAGE,
  resources: { en: { translation: en }, uk: { translation: uk } },
  initAsync: false,
  // React Native renders plain text, where HTML entities would be shown literally.
  interpolation: { escapeValue: false },
});

export function resolveLanguage(languageCode) {
  return Object.keys(LANGUAGE_NAMES).includes(languageCode) ? languageCode : DEFAULT_LANGUAGE;
}

export function getTranslator(language) {
  return i18n.getFixedT(language);
}
