import { createSlice } from '@reduxjs/toolkit';

const alertSlice = createSlice({
  name: 'alerts',
  initialState: {
    permission: null,
    // The data of a tapped notification that is waiting for the navigator.
    openRequest: null,
    // `{source, items, nextCursor}`: every page that the user has scrolled through. Not cached.
    scrolledList: null,
  },
  reducers: {
    permissionChanged(state, { payload }) {
      state.permission = payload;
    },
    openRequestChanged(state, { payload }) {
      state.openRequest = payload;
    },
    scrolledListChanged(state, { payload }) {
      state.scrolledList = payload;
    },
  },
});

export const { permissionChanged, openRequestChanged, scrolledListChanged } = alertSlice.actions;
export default alertSlice.reducer;
