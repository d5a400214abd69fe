import { createSlice } from '@reduxjs/toolkit';

const sessionSlice = createSlice({
  name: 'session',
  initialState: { status: 'restoring', userId: null, signOutReason: null },
  reducers: {
    signedIn: (_state, { payload }) => ({
      status: 'signedIn',
      userId: payload.userId,
      signOutReason: null,
    }),
    signedOut: (_state, { payload }) => ({
      status: 'signedOut',
      userId: null,
      signOutReason: payload?.reason ?? null,
    }),
  },
});

export const { signedIn, signedOut } = sessionSlice.actions;
export default sessionSlice.reducer;
