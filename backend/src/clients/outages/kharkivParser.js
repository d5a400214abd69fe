import { addDays, getLocalDate, HOUR_MS, KYIV_TIME_ZONE, toInstantMs } from '@komora/domain/time';
import { parseAnnouncement } from './kharkivAnnouncements.js';
import { parseKharkivPosts } from './kharkivPosts.js';
import { buildDay, buildSchedule } from './scheduleDays.js';

// The end of an emergency is rarely announced. It counts until midnight, and at least this long.
const MIN_EMERGENCY_DURATION_MS = 6 * HOUR_MS;

// The channel has no list of groups, and a post may name only the affected ones. Groups that posts
// name are added to these.
const INITIAL_GROUPS = [1, 2, 3, 4, 5, 6].flatMap(queue => [`${queue}.1`, `${queue}.2`]);

/** Returns the start of the Kyiv day `dayCount` days before `nowMs`. */
export function getEarlierDayStartMs(nowMs, dayCount) {
  return toInstantMs(addDays(getLocalDate(nowMs, KYIV_TIME_ZONE), -dayCount), 0, KYIV_TIME_ZONE);
}

function subtractRange(ranges, cancelledRange) {
  return ranges
    .flatMap(({ startMinute, endMinute }) => [
      { startMinute, endMinute: Math.min(endMinute, cancelledRange.startMinute) },
      { startMinute: Math.max(startMinute, cancelledRange.endMinute), endMinute },
    ])
    .filter(({ startMinute, endMinute }) => startMinute < endMinute);
}

/** Applies `posts` in order: a schedule replaces all that was said about its date before. */
function replayPosts(posts) {
  const planByDate = new Map();
  let emergency = null;
  for (const post of posts) {
    const { type, date, ...announcement } = parseAnnouncement(post) ?? {};
    const postDate = getLocalDate(post.postedAtMs, KYIV_TIME_ZONE);
    if (type === 'schedule') {
      planByDate.set(date, { parseRows: announcement.parseRows, cancelledRanges: [] });
      emergency = date === postDate ? null : emergency;
    } else if (type === 'cancellation' && announcement.coversWholeDay) {
      planByDate.set(date, { parseRows: () => new Map(), cancelledRanges: [] });
    } else if (type === 'cancellation') {
      planByDate.get(date)?.cancelledRanges.push(announcement.range);
    } else if (type === 'emergencyStart') {
      emergency = { date: postDate, startMs: post.postedAtMs, notice: announcement.notice };
    } else if (type === 'emergencyEnd') {
      emergency = null;
    }
  }
  return { planByDate, emergency };
}

/** Builds the schedule from yesterday on, as the channel's `posts` stated it at `nowMs`. */
export function buildKharkivSchedule(posts, { knownGroups = [], nowMs }) {
  const today = getLocalDate(nowMs, KYIV_TIME_ZONE);
  const oldestPostMs = getEarlierDayStartMs(nowMs, 2);
  const { planByDate, emergency } = replayPosts(
    posts.filter(({ postedAtMs }) => oldestPostMs <= postedAtMs && postedAtMs <= nowMs),
  );
  const plans = [...planByDate]
    .filter(([date]) => date >= addDays(today, -1))
    .map(([date, { parseRows, cancelledRanges }]) => ({
      date,
      rows: parseRows(),
      cancelledRanges,
    }));
  const listedGroups = plans.flatMap(({ rows }) => [...rows.keys()]);
  const groups = [...new Set([...INITIAL_GROUPS, ...knownGroups, ...listedGroups])];
  const days = plans.flatMap(({ date, rows, cancelledRanges }) =>
    groups.map(group =>
      buildDay({
        group,
        date,
        ranges: cancelledRanges.reduce(subtractRange, rows.get(group) ?? []),
      }),
    ),
  );
  const schedule = buildSchedule(days, { fallbackGroups: groups, nowMs });

  const isEmergency =
    emergency &&
    (emergency.date === today || nowMs - emergency.startMs < MIN_EMERGENCY_DURATION_MS);
  if (!isEmergency) {
    return schedule;
  }
  // The windows stay, since the schedule resumes without an announcement.
  return {
    ...schedule,
    days: schedule.days.map(day => (day.date === today ? { ...day, status: 'emergency' } : day)),
    notice: emergency.notice,
  };
}

/** Parses the Kharkivoblenergo channel page, the markup of one post, or a JSON list of posts. */
export function parseKharkivSchedule(text, options) {
  return buildKharkivSchedule(parseKharkivPosts(text), options);
}
