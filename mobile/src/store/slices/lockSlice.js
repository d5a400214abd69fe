import { createSlice } from '@reduxjs/toolkit';
import { DEFAULT_LOCK_SETTINGS } from '../../services/lockSettingsService';

const lockSlice = createSlice({
  name: 'lock',
  initialState: { settings: DEFAULT_LOCK_SETTINGS, isLocked: false },
  reducers: {
    lockSettingsChanged(state, { payload }) {
      state.settings = payload;
    },
    lockRequested(state) {
      state.isLocked = state.settings.isEnabled;
    },
  },
});

export const { lockSettingsChanged, lockRequested } = lockSlice.actions;
export default lockSlice.reducer;
