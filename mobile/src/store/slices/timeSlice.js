import { MINUTE_MS } from '@komora/domain/time';
import { createSlice } from '@reduxjs/toolkit';

/** Advances the server time of `sync` by the monotonic clock, which the user cannot set. */
function estimateServerTimeMs(sync, { wallMs, monotonicMs }) {
  return sync ? Math.round(sync.serverTimeMs + monotonicMs - sync.monotonicMs) : wallMs;
}

export function readClock(clock) {
  return { wallMs: clock.now(), monotonicMs: clock.monotonicNow() };
}

const timeSlice = createSlice({
  name: 'time',
  initialState: { nowMs: 0, sync: null },
  reducers: {
    clockTicked(state, { payload: reading }) {
      state.nowMs = estimateServerTimeMs(state.sync, reading);
    },
    serverTimeReceived: (_state, { payload: sync }) => ({ nowMs: sync.serverTimeMs, sync }),
  },
});

/** Returns the exact server time, for thunks. The phone's clock stands in until the first reply. */
export function getServerNowMs(state, clock) {
  return estimateServerTimeMs(state.time.sync, readClock(clock));
}

/** Returns the server time at the last tick or reply, for rendering. */
export const selectNowMs = state => state.time.nowMs;
export const selectMinuteStartMs = state => Math.floor(state.time.nowMs / MINUTE_MS) * MINUTE_MS;

export function tickClock() {
  return (dispatch, _getState, { clock }) =>
    dispatch(timeSlice.actions.clockTicked(readClock(clock)));
}

export const { serverTimeReceived } = timeSlice.actions;
export default timeSlice.reducer;
