import { nanoid } from '@reduxjs/toolkit';
import isDeepEqual from 'fast-deep-equal';
import { serializeApiError } from '../api/ApiError';
import { SUSPENDED_REQUEST_AGE_MS } from '../api/createTransport';
import { selectIsSignedIn } from './selectors/sessionSelectors';
import {
  dataReplaced,
  requestFailed,
  requestStarted,
  requestSucceeded,
  selectResourceEntry,
} from './slices/resourcesSlice';
import { getServerNowMs } from './slices/timeSlice';

/**
 * Declares one kind of server data, cached per user. `request(api, argument)` loads the entry that
 * `getKey(argument)` names. The yup `schema` rejects malformed replies and cache entries. A resource
 * without `request` is a local value, written by `setData` alone.
 */
export function createResource({ name, schema, getKey = () => '', request }) {
  const getEntryId = argument => `${name}:${getKey(argument)}`;
  const selectEntry = (state, argument) => selectResourceEntry(state, getEntryId(argument));
  const selectData = (state, argument) => selectEntry(state, argument).data;
  const isValid = data => data !== undefined && schema.isValidSync(data, { strict: true });
  const isReply = action =>
    requestSucceeded.match(action) && action.payload.entryId.startsWith(`${name}:`);

  async function requestValidData(api, argument) {
    const data = await request(api, argument);
    if (!isValid(data)) {
      throw new Error(`Reply for resource "${name}" does not match its schema`);
    }
    return data;
  }

  /** Supersedes a request in flight. Never rejects: resolves to the entry, with its `error`. */
  function fetchData(argument) {
    return async (dispatch, getState, { api, clock, crashReporter }) => {
      if (!selectIsSignedIn(getState())) {
        return selectEntry(getState(), argument);
      }
      const identifiers = { entryId: getEntryId(argument), requestId: nanoid() };
      dispatch(
        requestStarted({ ...identifiers, requestedAtMs: getServerNowMs(getState(), clock) }),
      );
      try {
        const receivedData = await requestValidData(api, argument);
        // Keeping the reference of unchanged data spares its consumers a render.
        const currentData = selectData(getState(), argument);
        const data = isDeepEqual(receivedData, currentData) ? currentData : receivedData;
        dispatch(
          requestSucceeded({
            ...identifiers,
            data,
            fetchedAtMs: getServerNowMs(getState(), clock),
          }),
        );
      } catch (cause) {
        const error = serializeApiError(cause);
        if (error.kind === 'unexpected') {
          crashReporter.captureError(cause);
        }
        dispatch(requestFailed({ ...identifiers, error }));
      }
      return selectEntry(getState(), argument);
    };
  }

  /** Fetches unless a request is in flight or one reached the server within `maxAgeMs`. */
  function fetchIfOutdated(argument, maxAgeMs) {
    return async (dispatch, getState, { clock }) => {
      const entry = selectEntry(getState(), argument);
      const ageMs = Math.abs(getServerNowMs(getState(), clock) - entry.requestedAtMs);
      const isInFlight = entry.requestId !== null && ageMs < SUSPENDED_REQUEST_AGE_MS;
      const isCurrent = entry.error?.kind !== 'unreachable' && ageMs < maxAgeMs;
      return isInFlight || isCurrent ? entry : dispatch(fetchData(argument));
    };
  }

  /** Stores the result of a write, and discards the reply of any earlier request. */
  function setData(argument, data) {
    return (dispatch, getState, { clock }) => {
      if (selectIsSignedIn(getState())) {
        dispatch(
          dataReplaced({
            entryId: getEntryId(argument),
            data,
            fetchedAtMs: getServerNowMs(getState(), clock),
          }),
        );
      }
    };
  }

  return {
    name,
    isValid,
    isReply,
    getEntryId,
    selectEntry,
    selectData,
    fetchData,
    fetchIfOutdated,
    setData,
  };
}
