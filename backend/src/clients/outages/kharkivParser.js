import { addDays, getLocalDate, HOUR_MS, KYIV_TIME_ZONE, toInstantMs } from '@komora/domain/time';
import { parseAnnouncement } from './kharkivAnnouncements.js';
import { updateOmittedDates } from './kharkivGroups.js';
import { parseKharkivPosts } from './kharkivPosts.js';
import { buildDay, buildSchedule } from './scheduleDays.js';

// The end of an emergency is rarely announced. It counts until midnight, and at least this long.
const MIN_EMERGENCY_DURATION_MS = 6 * HOUR_MS;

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
    if (type === 'schedule') {
      planByDate.set(date, { ...announcement, cancelledRanges: [] });
      emergency = date === post.postDate ? null : emergency;
    } else if (type === 'cancellation' && announcement.coversWholeDay) {
      planByDate.set(date, { rows: new Map(), cancelledRanges: [] });
    } else if (type === 'cancellation') {
      planByDate.get(date)?.cancelledRanges.push(announcement.range);
    } else if (type === 'emergencyStart') {
      emergency = { date: post.postDate, startMs: post.postedAtMs, notice: announcement.notice };
    } else if (type === 'emergencyEnd') {
      emergency = null;
    }
  }
  return { planByDate, emergency };
}

/** Lists the plans from yesterday on. An unreadable one fails the fetch until its day is over. */
function listRecentPlans(planByDate, today) {
  const plans = [...planByDate]
    .map(([date, plan]) => ({ ...plan, date }))
    .sort((first, second) => first.date.localeCompare(second.date));
  const unreadablePlan = plans.find(({ date, error }) => error && date >= today);
  if (unreadablePlan) {
    throw unreadablePlan.error;
  }
  return plans.filter(({ date, error }) => !error && date >= addDays(today, -1));
}

function buildPlanDays({ date, rows, cancelledRanges }, groups) {
  // A post from before a renumbering says nothing about the new groups.
  const isRenumbered = [...rows.keys()].some(group => !groups.includes(group));
  return groups.map(group =>
    isRenumbered && !rows.has(group)
      ? buildDay({ group, date, status: 'unpublished' })
      : buildDay({
          group,
          date,
          ranges: cancelledRanges.reduce(subtractRange, rows.get(group) ?? []),
        }),
  );
}

/** Builds the schedule from yesterday on, as the channel's `posts` stated it at `nowMs`. */
export function buildKharkivSchedule(posts, { parserState, nowMs }) {
  const today = getLocalDate(nowMs, KYIV_TIME_ZONE);
  const oldestPostMs = getEarlierDayStartMs(nowMs, 2);
  const { planByDate, emergency } = replayPosts(
    posts.filter(({ postedAtMs }) => oldestPostMs <= postedAtMs && postedAtMs <= nowMs),
  );
  const plans = listRecentPlans(planByDate, today);
  const omittedDatesByGroup = updateOmittedDates(parserState?.omittedDatesByGroup, plans);
  const groups = Object.keys(omittedDatesByGroup);
  const days = plans.flatMap(plan => buildPlanDays(plan, groups));
  const schedule = {
    ...buildSchedule(days, { fallbackGroups: groups, nowMs }),
    parserState: { omittedDatesByGroup },
  };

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
