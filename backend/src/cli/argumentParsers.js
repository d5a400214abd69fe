import { KYIV_TIME_ZONE } from '@komora/domain/time';
import { InvalidArgumentError } from 'commander';
import { boolean, number, string } from 'yup';

/** Turns a yup schema into a commander parser. Commander adds the argument's name to the error. */
function createParser(schema, expectation) {
  return text => {
    if (!schema.required().isValidSync(text)) {
      throw new InvalidArgumentError(`Expected ${expectation}.`);
    }
    return schema.cast(text);
  };
}

const decimalSchema = number().transform((_value, text) =>
  Number(text.trim().replace(',', '.') || NaN),
);

export const parseId = createParser(string().trim().lowercase().uuid(), 'a UUID');
export const parseEmail = createParser(string().trim().email().max(254), 'an email address');
export const parseName = createParser(string().trim().max(100), '1 to 100 characters');
export const parseBoolean = createParser(boolean(), 'true or false');
export const parseLogin = createParser(
  string()
    .trim()
    .matches(/^[^\s@]{1,64}$/),
  '1 to 64 characters without spaces or "@"',
);

/** Accepts a decimal point or a decimal comma. */
export function createDecimalParser({ min, max }) {
  return createParser(decimalSchema.min(min).max(max), `a number from ${min} to ${max}`);
}

export function parseTimeZone(text) {
  try {
    const { timeZone } = new Intl.DateTimeFormat('en', { timeZone: text.trim() }).resolvedOptions();
    // ICU resolves Kyiv to its former spelling.
    return timeZone === 'Europe/Kiev' ? KYIV_TIME_ZONE : timeZone;
  } catch {
    throw new InvalidArgumentError(`Expected an IANA time zone such as ${KYIV_TIME_ZONE}.`);
  }
}
