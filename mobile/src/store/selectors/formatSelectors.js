import { getLocalDate, KYIV_TIME_ZONE } from '@komora/domain/time';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { createFormat } from '../../utils/createFormat';
import { selectLanguage } from '../slices/languageSlice';
import { selectMinuteStartMs } from '../slices/timeSlice';
import { selectSite } from './siteSelectors';

const selectTimezone = state => selectSite(state)?.timezone ?? KYIV_TIME_ZONE;

/** Returns today's date at the selected site as YYYY-MM-DD. */
export const selectTodayDate = createSelector([selectMinuteStartMs, selectTimezone], getLocalDate, {
  // The default cache would keep one result for every minute that the app has run.
  memoize: lruMemoize,
});

export const selectFormat = createSelector(
  [selectLanguage, selectTimezone, selectTodayDate],
  (language, timezone, todayDate) => createFormat({ language, timezone, todayDate }),
);
