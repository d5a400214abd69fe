import { getTranslator } from '../i18n';
import { createNumberFormat } from './numberFormat';
import { createTimeFormat } from './timeFormat';

/** Returns `t` with the number and time formatters of one language and time zone. */
export function createFormat({ language, timezone, todayDate }) {
  const t = getTranslator(language);
  return {
    t,
    ...createNumberFormat({ t, language }),
    ...createTimeFormat({ t, language, timezone, todayDate }),
  };
}
