import en from '../../src/i18n/en';
import uk from '../../src/i18n/uk';
import { flattenCatalogue } from '../support/flattenCatalogue';

const PLURAL_SUFFIX = /_(one|few|many|other)$/;

function mapPlaceholdersByKey(catalogue) {
  return Object.fromEntries(
    flattenCatalogue(catalogue).map(([key, text]) => [
      key.replace(PLURAL_SUFFIX, ''),
      new Set(text.match(/{{.+?}}/g)),
    ]),
  );
}

function listMissingPluralKeys(catalogue, language) {
  const keys = flattenCatalogue(catalogue).map(([key]) => key);
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  return keys
    .filter(key => PLURAL_SUFFIX.test(key))
    .flatMap(key => pluralCategories.map(category => key.replace(PLURAL_SUFFIX, `_${category}`)))
    .filter(key => !keys.includes(key));
}

describe('translation catalogues', () => {
  it('have the same keys and placeholders', () => {
    expect(mapPlaceholdersByKey(uk)).toEqual(mapPlaceholdersByKey(en));
  });

  it.each(Object.entries({ en, uk }))('have every plural form of %s', (language, catalogue) => {
    expect(listMissingPluralKeys(catalogue, language)).toEqual([]);
  });

  it.each([
    ['показники', /показ(и|ів)(?![а-яі])/i],
    ['оберіть', /вибер|вибрати/i],
    ['Komora', /комор[аиіу]/i],
  ])('use only «%s» for its concept', (_term, synonymPattern) => {
    expect(flattenCatalogue(uk).filter(([, text]) => synonymPattern.test(text))).toEqual([]);
  });

  it('never use the Ukrainian word for an air-raid alert', () => {
    expect(flattenCatalogue(uk).filter(([, text]) => /тривог/i.test(text))).toEqual([]);
  });
});
