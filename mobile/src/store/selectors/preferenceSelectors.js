import { resolvePrefs } from '@komora/domain/preferences';
import { createSelector } from '@reduxjs/toolkit';
import { prefsResource } from '../resources/alarmResources';
import { selectSites } from './siteSelectors';

const selectIsOperator = state => selectSites(state).some(site => site.role === 'operator');

/** Returns the preferences with unsaved edits applied; the defaults until they have loaded. */
export const selectPrefs = createSelector(
  [state => prefsResource.selectData(state), state => state.unsavedPrefs, selectIsOperator],
  (savedPrefs, unsavedPrefs, isOperator) =>
    resolvePrefs({ ...savedPrefs, ...unsavedPrefs }, { isOperator }),
);
