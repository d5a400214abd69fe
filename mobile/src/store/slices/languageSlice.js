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

/** Applies the user's stored choice, or else the system language. */
export function restoreLanguage() {
  return async (dispatch, _getState, { cacheStorage, deviceLocale }) => {
    const storedLanguage = await cacheStorage.getItem(LANGUAGE_STORAGE_KEY).catch(() => null);
    dispatch(applyLanguage(resolveLanguage(storedLanguage ?? deviceLocale.getLanguageCode())));
  };
}

export function changeLanguage(language) {
  return async (dispatch, _getState, { cacheStorage, crashReporter }) => {
    dispatch(applyLanguage(language));
    await cacheStorage.setItem(LANGUAGE_STORAGE_KEY, language).catch(crashReporter.captureError);
  };
}

export default languageSlice.reducer;
