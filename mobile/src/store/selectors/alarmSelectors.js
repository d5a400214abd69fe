import { ALARM_SOURCES } from '@komora/domain/alarmCodes';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { createFormat } from '../../utils/createFormat';
import { alarmPageResource, alarmSummaryResource } from '../resources/alarmResources';
import { selectIsForeground } from '../slices/connectionSlice';
import { selectLanguage } from '../slices/languageSlice';
import { selectIsCovered } from '../slices/lockSlice';
import { selectTodayDate } from './formatSelectors';

/** Every argument of `alarmPageResource`. */
export const ALARM_PAGE_SOURCES = [undefined, ...ALARM_SOURCES];

function selectScrolledList({ alerts: { scrolledList } }, source) {
  return scrolledList?.source === source ? scrolledList : null;
}

/** Until the page of `source` has loaded, the matches in the unfiltered page stand in for it. */
const selectNewestPage = createSelector(
  [
    alarmPageResource.selectData,
    state => alarmPageResource.selectData(state),
    (_state, source) => source,
  ],
  (page, unfilteredPage, source) =>
    page ?? {
      items: unfilteredPage?.items.filter(alarm => alarm.source === source) ?? [],
      nextCursor: null,
    },
);

/** The age of the alarms that stand in for data that has not loaded. */
export const selectUnfilteredFetchedAtMs = state =>
  alarmPageResource.selectEntry(state).fetchedAtMs;

/** Returns the newest page, continued by the scrolled pages if they join it without a gap. */
export const selectAlarmList = createSelector(
  [selectNewestPage, selectScrolledList],
  ({ items, nextCursor }, scrolledList) => {
    const joinIndex = scrolledList?.items.findIndex(alarm => alarm.id === items.at(-1)?.id) ?? -1;
    if (joinIndex === -1) {
      return { items, nextCursor };
    }
    return {
      items: [...items, ...scrolledList.items.slice(joinIndex + 1)],
      nextCursor: scrolledList.nextCursor,
    };
  },
);

/** Finds an alarm in any list that is loaded or cached. */
export function selectListedAlarm(state, alarmId) {
  return [
    ...(alarmSummaryResource.selectData(state)?.criticalAlarms ?? []),
    ...ALARM_PAGE_SOURCES.flatMap(source => selectAlarmList(state, source).items),
  ].find(alarm => alarm.id === alarmId);
}

/** Withholds a tapped notification until the lock is decided: locking discards the navigator. */
export function selectReadyOpenRequest(state) {
  return selectIsForeground(state) && !selectIsCovered(state) ? state.alerts.openRequest : null;
}

/** Returns `timezone => format`. An alarm is shown in its own site's time zone. */
export const selectFormatByTimezone = createSelector(
  [selectLanguage, selectTodayDate],
  (language, todayDate) =>
    weakMapMemoize(timezone => createFormat({ language, timezone, todayDate })),
);
