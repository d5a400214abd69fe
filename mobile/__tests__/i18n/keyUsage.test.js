import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import en from '../../src/i18n/en';
import { flattenCatalogue } from '../support/flattenCatalogue';

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');
// The suffix of a plural form or of an i18next context.
const VARIANT_SUFFIX = /_[a-z][a-zA-Z]*$/;

const catalogueKeys = flattenCatalogue(en).map(([key]) => key.replace(VARIANT_SUFFIX, ''));

/** Lists the string and template literals of the source that start with a catalogue's name. */
function listKeyLiterals() {
  const keyLiteral = new RegExp(`(['\`])((?:${Object.keys(en).join('|')})\\..+?)\\1`, 'g');
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter(fileName => /\.jsx?$/.test(fileName))
    .map(fileName => readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'))
    .flatMap(source => [...source.matchAll(keyLiteral)].map(match => match[2]));
}

/** A literal refers to its key and to the keys under it. An interpolation matches any text. */
function toKeyPattern(literal) {
  const fixedParts = literal.split(/\$\{.+?\}/).map(part => part.replaceAll('.', '\\.'));
  return new RegExp(`^${fixedParts.join('.+')}(\\.|$)`);
}

describe('translation keys', () => {
  const keyPatterns = listKeyLiterals().map(toKeyPattern);

  it('that the source refers to are in the catalogue', () => {
    expect(keyPatterns.filter(pattern => !catalogueKeys.some(key => pattern.test(key)))).toEqual(
      [],
    );
  });

  it('of the catalogue are all referred to', () => {
    expect(catalogueKeys.filter(key => !keyPatterns.some(pattern => pattern.test(key)))).toEqual(
      [],
    );
  });
});
