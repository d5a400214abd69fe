import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createInstance } from 'i18next';

/** Returns the app's `t` for `language`, so that one script drives both languages. */
export function loadTranslator(language) {
  const directory = new URL(`../../mobile/src/i18n/${language}/`, import.meta.url);
  const catalogues = readdirSync(directory)
    .filter(fileName => fileName.endsWith('.json'))
    .map(fileName => [
      path.parse(fileName).name,
      JSON.parse(readFileSync(new URL(fileName, directory), 'utf8')),
    ]);
  return createInstance().init({
    lng: language,
    resources: { [language]: { translation: Object.fromEntries(catalogues) } },
    interpolation: { escapeValue: false },
  });
}
