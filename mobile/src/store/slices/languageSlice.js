import { createSlice } from '@reduxjs/toolkit';
import { i18n, resolveLanguage } from '../../i18n';

const LANGUAGE_STORAGE_KEY = 'settings:1:language';

const languageSlice = createSlice({
  name: 'language',
  initialState: resolveLanguage(),
  reducers: { languageChanged: (_state, { payload: language }) => language },
});

export const { languageChanged } = languageSlice.actions;
export const selectLanguage = state => state.language;

function applyLanguage(language) {
  return dispatch => {
    i18n.changeLanguage(language);
    dispatch(languageChanged(language));
  };
}

/** Resolves to the user's stored choice, or else to the system language. */
async function readLanguage({ cacheStorage, deviceLocale }) {
  const storedLanguage = await cacheStorage.getItem(LANGUAGE_STORAGE_KEY).catch(() => null);
  return resolveLanguage(storedLanguage ?? deviceLocale.getLanguageCode());
}

export function restoreLanguage() {
  return async (dispatch, _getState, extra) => dispatch(applyLanguage(await readLanguage(extra)));
}

/** Android keeps the process running when the system language changes. */
export function refreshLanguage() {
  return async (dispatch, getState, extra) => {
    const language = await readLanguage(extra);
    if (language !== selectLanguage(getState())) {
      dispatch(applyLanguage(language));
    }
  };
}

export function changeLanguage(language) {
  return async (dispatch, _getState, { cacheStorage, crashReporter }) => {
    dispatch(applyLanguage(language));
    await cacheStorage.setItem(LANGUAGE_STORAGE_KEY, language).catch(crashReporter.captureError);
  };
}

export default languageSlice.reducer;
