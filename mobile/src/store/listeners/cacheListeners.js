import { isAnyOf } from '@reduxjs/toolkit';
import { eraseCache, readCache, writeCacheEntry } from '../../services/cacheService';
import {
  cacheRestored,
  dataReplaced,
  requestSucceeded,
  selectResourceEntry,
} from '../slices/resourcesSlice';
import { signedIn, signedOut } from '../slices/sessionSlice';

/** Mirrors resource entries to the phone's storage, one storage key per entry. */
export function addCacheListeners(startListening, resources) {
  function isValidEntry({ entryId, data }) {
    return resources.some(
      resource => entryId.startsWith(`${resource.name}:`) && resource.isValid(data),
    );
  }

  startListening({
    actionCreator: signedIn,
    async effect({ payload: { userId } }, { dispatch, getState, extra }) {
      const entries = await readCache(extra.cacheStorage, { userId, isValidEntry }).catch(error => {
        extra.crashReporter.captureError(error);
        return [];
      });
      if (getState().session.userId === userId) {
        dispatch(cacheRestored(entries));
      }
    },
  });

  startListening({
    matcher: isAnyOf(requestSucceeded, dataReplaced),
    async effect({ payload: { entryId } }, { getState, getOriginalState, extra }) {
      const entry = selectResourceEntry(getState(), entryId);
      if (entry !== selectResourceEntry(getOriginalState(), entryId)) {
        await writeCacheEntry(extra.cacheStorage, {
          ...entry,
          entryId,
          userId: getState().session.userId,
        });
      }
    },
  });

  startListening({
    actionCreator: signedOut,
    effect: (_action, { extra }) => eraseCache(extra.cacheStorage),
  });
}
