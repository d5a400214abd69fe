import { string } from 'yup';
import { readVariable } from './readVariable.js';

const urlSchema = string()
  .transform(url => url.replace(/\/$/, ''))
  .matches(/^https?:\/\/\S+$/, '${label} must be an http or https URL');

export function readOutageSettings(env) {
  const readUrl = (name, defaultUrl) => readVariable(env, name, urlSchema.default(defaultUrl));
  const yasnoUrl = readUrl(
    'YASNO_URL',
    'https://app.yasno.ua/api/blackout-service/public/shutdowns',
  );
  return {
    outageUrlByRegionId: {
      kyiv: `${yasnoUrl}/regions/25/dsos/902/planned-outages`,
      dnipro: `${yasnoUrl}/regions/3/dsos/301/planned-outages`,
      dniproCek: `${yasnoUrl}/regions/3/dsos/303/planned-outages`,
      kharkiv: readUrl('KHARKIV_CHANNEL_URL', 'https://t.me/s/kharkivenergy'),
      lviv: readUrl('LVIV_API_URL', 'https://api.loe.lviv.ua/api'),
      mykolaiv: readUrl('MYKOLAIV_API_URL', 'https://off.energy.mk.ua/api'),
      // DTEK restricts automated clients, so a deployment sets these only with its agreement.
      odesa: readUrl('DTEK_ODESA_URL'),
      kyivOblast: readUrl('DTEK_KYIV_OBLAST_URL'),
    },
  };
}
