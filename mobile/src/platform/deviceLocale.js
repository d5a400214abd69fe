import { getLocales } from 'react-native-localize';

export const deviceLocale = {
  getLanguageCode: () => getLocales()[0]?.languageCode,
};
