import { addDays, getLocalDate, KYIV_TIME_ZONE, toWallClock } from '@komora/domain/time';
import { createFormatError } from '../payloads.js';
import { MINUTES_PER_DAY, parseRowRanges, parseTimeRange } from './scheduleDays.js';

const MONTHS =
  'січня|лютого|березня|квітня|травня|червня|липня|серпня|вересня|жовтня|листопада|грудня';
const DAY_OF_MONTH_PATTERN = new RegExp(`(?<!\\d)(\\d{1,2}) (?:${MONTHS})`, 'i');
const CANDIDATE_DAY_OFFSETS = [0, 1, 2, -1];

// Tomorrow's schedule is normally posted from 19:00.
const EVENING_HOUR = 19;

const ROW_HEADING_PATTERN = /години відсутності електропостачання/i;
const ROW_PATTERN = /^[^\p{L}\d]{0,4}((?:\d{1,2}\.\d(?!\d)[,.:]? ?)+)(.*)$/u;
const ROW_FORMAT = {
  // The separator is sometimes mistyped as a colon: 07:00:14:00.
  rangePattern: /(\d{1,2}[:.]\d{2}) ?[-–—−:] ?(\d{1,2}[:.]\d{2})/g,
  noOutagePattern: /не (вимика|відключа)/i,
};

const HOURLY_SCHEDULE_PATTERN = /погодинн|ГПВ/i;
const EMERGENCY_PATTERN = /(аварійн|екстрен)(і|их) (відключен|вимкнен|обмежен)/i;
const IN_FORCE_PATTERN = /застосов|запроваджен|введен|діють/i;
const CANCELLED_PATTERN =
  /скасован|відмінен|припинен|замінен|не (застосову|планують|прогнозують|діятимуть|буд)/i;
const UNTIL_PATTERN = /до (\d{1,2}:\d{2})/;
const FROM_PATTERN = /з (\d{1,2}:\d{2})/i;
const GREETING_PATTERN = /^\P{L}*(шановні \p{L}+|увага)\P{L}*$/iu;

/** Resolves the date from the day of the month alone, because the month is sometimes wrong. */
function resolveDate(text, post, defaultDayOffset) {
  const postDate = getLocalDate(post.postedAtMs, KYIV_TIME_ZONE);
  const dayOfMonth = DAY_OF_MONTH_PATTERN.exec(text)?.[1];
  if (!dayOfMonth) {
    const undatedOffset = /сьогодні/i.test(text) ? 0 : defaultDayOffset;
    return addDays(postDate, /завтра/i.test(text) ? 1 : undatedOffset);
  }
  const date = CANDIDATE_DAY_OFFSETS.map(dayOffset => addDays(postDate, dayOffset)).find(
    candidate => Number(candidate.slice(-2)) === Number(dayOfMonth),
  );
  if (!date) {
    throw createFormatError(`post ${post.id} of ${postDate} names day ${dayOfMonth} of the month`);
  }
  return date;
}

function parseRow(line) {
  const [, groupList, description] = ROW_PATTERN.exec(line) ?? [];
  if (!groupList) {
    throw createFormatError(`a row must begin with a group such as 3.1, received "${line}"`);
  }
  const ranges = parseRowRanges(description, ROW_FORMAT);
  return groupList.match(/\d+\.\d/g).map(group => [group, ranges]);
}

function parseScheduleAnnouncement(lines, post) {
  const firstRowIndex = lines.findIndex(line => ROW_PATTERN.test(line));
  if (firstRowIndex === -1) {
    throw createFormatError(`post ${post.id} announces outage hours but has no group rows`);
  }
  const introduction = lines.slice(0, firstRowIndex).join(' ');
  const isEvening = toWallClock(post.postedAtMs, KYIV_TIME_ZONE).hour() >= EVENING_HOUR;
  const rowLines = lines
    .slice(firstRowIndex)
    .filter(line => /^\d/.test(line) || ROW_PATTERN.test(line));
  return {
    type: 'schedule',
    date: resolveDate(introduction, post, isEvening && !/оновлен/i.test(introduction) ? 1 : 0),
    // Deferred, so that a typo in a post that was replaced or has expired blocks nothing.
    parseRows: () => new Map(rowLines.flatMap(parseRow)),
  };
}

function parseCancellation(headline, post) {
  const date = resolveDate(headline, post, 0);
  const range = parseTimeRange(
    FROM_PATTERN.exec(headline)?.[1] ?? '0:00',
    UNTIL_PATTERN.exec(headline)?.[1] ?? '24:00',
  );
  const coversWholeDay = range.startMinute === 0 && range.endMinute === MINUTES_PER_DAY;
  return { type: 'cancellation', date, range, coversWholeDay };
}

function isScheduleLine(line) {
  const description = ROW_PATTERN.exec(line)?.[2] ?? '';
  return ROW_HEADING_PATTERN.test(line) || description.search(ROW_FORMAT.rangePattern) !== -1;
}

/**
 * Classifies a post as `{type: schedule|cancellation|emergencyStart|emergencyEnd, ...}`, or null
 * for other news.
 */
export function parseAnnouncement(post) {
  const lines = post.text
    .normalize()
    .split('\n')
    .map(line => line.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
  if (lines.some(isScheduleLine)) {
    return parseScheduleAnnouncement(lines, post);
  }

  // Explanatory articles use the same words, but in their body or in a headline that asks why.
  const headline = lines.find(line => !GREETING_PATTERN.test(line)) ?? '';
  if (/\?|чому|що таке/i.test(headline)) {
    return null;
  }
  if (EMERGENCY_PATTERN.test(headline) && CANCELLED_PATTERN.test(headline)) {
    return { type: 'emergencyEnd' };
  }
  if (EMERGENCY_PATTERN.test(headline) && IN_FORCE_PATTERN.test(headline)) {
    return { type: 'emergencyStart', notice: headline.replace(/^\P{L}+/u, '') };
  }
  const isCancellation = HOURLY_SCHEDULE_PATTERN.test(headline) && CANCELLED_PATTERN.test(headline);
  // A cancellation for some groups must not clear the schedule of all.
  return isCancellation && !/черг/i.test(headline) ? parseCancellation(headline, post) : null;
}
