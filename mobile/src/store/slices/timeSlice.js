import { MINUTE_MS } from '@komora/domain/time';
import { createSlice } from '@reduxjs/toolkit';

/**
 * Advances the server time of `sync` to the local clock `reading`. The wall clock can be set back
 * and the monotonic clock stops during sleep, so the larger elapsed time is used.
 */
function estimateServerTimeMs(sync, reading) {
  if (!sync) {
    return reading.wallMs;
  }
  const elapsedMs = Math.max(reading.wallMs - sync.wallMs, reading.monotonicMs - sync.monotonicMs);
  return Math.round(sync.serverTimeMs + elapsedMs);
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
