// Hermes has no Intl.PluralRules, so Node's is removed before the app's i18n module loads.
delete Intl.PluralRules;
const { getTranslator } = require('../../src/i18n');

describe('plurals without a native Intl.PluralRules', () => {
  it.each([
    ['uk', 1, '1 сповіщення'],
    ['uk', 2, '2 сповіщення'],
    ['uk', 5, '5 сповіщень'],
    ['uk', 11, '11 сповіщень'],
    ['uk', 21, '21 сповіщення'],
    ['en', 1, '1 alert'],
    ['en', 5, '5 alerts'],
  ])('renders the %s count %s as "%s"', (language, count, expectedText) => {
    expect(getTranslator(language)('alerts.count', { count })).toBe(expectedText);
  });

  it.each([
    [21, '21 нове сповіщення'],
    [22, '22 нові сповіщення'],
    [25, '25 нових сповіщень'],
  ])('distinguishes the three Ukrainian forms at %s', (count, expectedText) => {
    expect(getTranslator('uk')('alerts.push.summary', { count })).toBe(expectedText);
  });
});
