// The channel has no list of groups, and a post may name only the affected ones. So the list is
// kept between fetches, as the dates of the schedules that have omitted each group since its last row.

const INITIAL_GROUPS = [1, 2, 3, 4, 5, 6].flatMap(queue => [`${queue}.1`, `${queue}.2`]);

// Outages rotate through all groups within a few days.
const MAX_OMITTED_DAY_COUNT = 6;

function applySchedule(omittedDatesByGroup, { date, rows }, knownGroupCount) {
  // With as many rows as there are groups, the post is a complete list and replaces them.
  const earlierEntries = rows.size >= knownGroupCount ? [] : Object.entries(omittedDatesByGroup);
  return Object.fromEntries([
    ...earlierEntries.map(([group, dates]) => [group, [...new Set([...dates, date])]]),
    ...[...rows.keys()].map(group => [group, []]),
  ]);
}

/**
 * Applies `schedules` (`{date, rows}`, in order of date) to the stored `omittedDatesByGroup`, which
 * is absent at first. The keys of the result are the groups in use.
 */
export function updateOmittedDates(omittedDatesByGroup, schedules) {
  const stored =
    omittedDatesByGroup ?? Object.fromEntries(INITIAL_GROUPS.map(group => [group, []]));
  // The lower bound keeps a short post from counting as complete after groups have expired.
  const knownGroupCount = Math.max(Object.keys(stored).length, INITIAL_GROUPS.length);
  const updated = schedules
    .filter(({ rows }) => rows.size > 0)
    .reduce((result, schedule) => applySchedule(result, schedule, knownGroupCount), stored);
  return Object.fromEntries(
    Object.entries(updated).filter(([, dates]) => dates.length <= MAX_OMITTED_DAY_COUNT),
  );
}
