import { createSlice } from '@reduxjs/toolkit';

const EMPTY_ENTRY = {
  data: undefined,
  fetchedAtMs: null,
  isFromCache: false,
  error: null,
  requestId: null,
  requestedAtMs: null,
};

/** Server data by entry id. Only the latest request for an entry may write its result. */
const resourcesSlice = createSlice({
  name: 'resources',
  initialState: { isCacheRestored: false, entries: {} },
  reducers: {
    requestStarted({ entries }, { payload: { entryId, requestId, requestedAtMs } }) {
      entries[entryId] = { ...EMPTY_ENTRY, ...entries[entryId], requestId, requestedAtMs };
    },
    requestSucceeded({ entries }, { payload: { entryId, requestId, data, fetchedAtMs } }) {
      if (entries[entryId]?.requestId === requestId) {
        Object.assign(entries[entryId], {
          data,
          fetchedAtMs,
          isFromCache: false,
          error: null,
          requestId: null,
        });
      }
    },
    requestFailed({ entries }, { payload: { entryId, requestId, error } }) {
      if (entries[entryId]?.requestId === requestId) {
        Object.assign(entries[entryId], { error, requestId: null });
      }
    },
    dataReplaced({ entries }, { payload: { entryId, data, fetchedAtMs } }) {
      entries[entryId] = { ...EMPTY_ENTRY, data, fetchedAtMs };
    },
    cacheRestored(state, { payload: cachedEntries }) {
      state.isCacheRestored = true;
      for (const { entryId, data, fetchedAtMs } of cachedEntries) {
        const entry = state.entries[entryId] ?? EMPTY_ENTRY;
        if (entry.data === undefined) {
          state.entries[entryId] = { ...entry, data, fetchedAtMs, isFromCache: true };
        }
      }
    },
  },
});

export const selectResourceEntry = (state, entryId) =>
  state.resources.entries[entryId] ?? EMPTY_ENTRY;
export const selectIsCacheRestored = state => state.resources.isCacheRestored;

export const { requestStarted, requestSucceeded, requestFailed, dataReplaced, cacheRestored } =
  resourcesSlice.actions;
export default resourcesSlice.reducer;
