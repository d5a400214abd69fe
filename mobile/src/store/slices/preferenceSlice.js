import { createSlice, original } from '@reduxjs/toolkit';

/** The edits that the server has not answered yet. They overlay the saved preferences. */
const preferenceSlice = createSlice({
  name: 'unsavedPrefs',
  initialState: {},
  reducers: {
    prefsEdited: (state, { payload: changes }) => ({ ...state, ...changes }),
    /** Keeps only the values that were edited again while `sentChanges` was in flight. */
    prefsSaveSettled: (state, { payload: sentChanges }) =>
      Object.fromEntries(
        Object.entries(original(state)).filter(([key, value]) => value !== sentChanges[key]),
      ),
  },
});

export const { prefsEdited, prefsSaveSettled } = preferenceSlice.actions;
export default preferenceSlice.reducer;
