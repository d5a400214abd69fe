import { createSlice } from '@reduxjs/toolkit';

/** The latest command sent from this phone, by site id: `{request, status, reason, reasonParams}`. */
const commandSlice = createSlice({
  name: 'commands',
  initialState: {},
  reducers: {
    commandSent(state, { payload: { siteId, id, request } }) {
      state[siteId] = { id, request, status: 'pending', reason: null, reasonParams: null };
    },
    commandResolved(state, { payload: { siteId, id, status, reason, reasonParams } }) {
      if (state[siteId]?.id === id) {
        Object.assign(state[siteId], { status, reason, reasonParams });
      }
    },
    commandDismissed(state, { payload: { siteId, id } }) {
      if (state[siteId]?.id === id) {
        delete state[siteId];
      }
    },
  },
});

export const selectLatestCommand = (state, siteId) => state.commands[siteId] ?? null;

export const { commandSent, commandResolved, commandDismissed } = commandSlice.actions;
export default commandSlice.reducer;
