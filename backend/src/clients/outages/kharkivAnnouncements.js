import { addDays, KYIV_TIME_ZONE, toWallClock } from '@komora/domain/time';
import { splitLines } from '../html.js';
import { createFormatError } from '../payloads.js';
import { EMERGENCY_WORD_PATTERN, omitScheduleClauses, toNotice } from './noticeText.js';
import { MINUTES_PER_DAY, parseRowRanges, parseTimeRange } from './scheduleDays.js';

const MONTHS =
  'січня|лютого|березня|квітня|травня|червня|липня|серпня|вересня|жовтня|листопада|грудня';
const DAY_OF_MONTH_PATTERN = new RegExp(`(?<!\\d)(\\d{1,2}) (?:${MONTHS})`, 'i');
const WEEKDAY_PATTERN = /понеділок|вівторок|середу|четвер|п.ятницю|суботу|неділю/i;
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
const REPLACED_BY_EMERGENCY_PATTERN = /замінен\p{L} (на )?(графік\p{L}+ )?(аварійн|екстрен)/iu;
const REPLACED_PATTERN = /замінен/i;
const CANCELLED_PATTERN =
  /скасован|відмінен|припинен|не (застосову|планують|прогнозують|діятимуть|буд)/i;
const NOT_CANCELLED_PATTERN = /не (буд\p{L}+ )?(скасован|відмінен|припинен)/iu;
const UNTIL_PATTERN = /до ((?:[01]?\d|2[0-3]):[0-5]\d|24:00)/i;
const FROM_PATTERN = /з ((?:[01]?\d|2[0-3]):[0-5]\d)/i;
// A number or a word that limits a cancellation to some hours, groups or consumers.
const QUALIFIER_PATTERN = /\d|черг|частин|район|громад|промислов/i;
const GREETING_PATTERN = /^\P{L}*(шановні \p{L}+|увага)\P{L}*$/iu;

/** Returns the day of the month that `text` names, preferring one after a weekday, or undefined. */
function findDayOfMonth(text) {
  const fromWeekday = text.slice(Math.max(0, text.search(WEEKDAY_PATTERN)));
  return (DAY_OF_MONTH_PATTERN.exec(fromWeekday) ?? DAY_OF_MONTH_PATTERN.exec(text))?.[1];
}

/**
 * Resolves the date from the day of the month alone, because the month is sometimes wrong. Returns
 * undefined if that day is not near `postDate`.
 */
function resolveDate(text, { postDate, defaultDate }) {
  const dayOfMonth = findDayOfMonth(text);
  if (dayOfMonth) {
    return CANDIDATE_DAY_OFFSETS.map(dayOffset => addDays(postDate, dayOffset)).find(
      date => Number(date.slice(-2)) === Number(dayOfMonth),
    );
  }
  if (/завтра/i.test(text)) {
    return addDays(postDate, 1);
  }
  return /сьогодні/i.test(text) ? postDate : defaultDate;
}

function parseRow(line) {
  const [, groupList, description] = ROW_PATTERN.exec(line) ?? [];
  if (!groupList) {
    throw createFormatError(`a row must begin with a group such as 3.1, received "${line}"`);
  }
  const ranges = parseRowRanges(description, ROW_FORMAT);
  return groupList.match(/\d+\.\d/g).map(group => [group, ranges]);
}

/** Returns the ranges of each group that `lines` list. */
function parseRows(lines) {
  const rows = lines.filter(line => /^\d/.test(line) || ROW_PATTERN.test(line)).flatMap(parseRow);
  const rangesByGroup = new Map(rows);
  if (rows.length === 0) {
    throw createFormatError('a post announces outage hours but has no group rows');
  }
  // The second row is probably another group's, which would otherwise have no outages.
  if (rangesByGroup.size < rows.length) {
    throw createFormatError(
      `a group has two rows among ${rows.map(([group]) => group).join(', ')}`,
    );
  }
  return rangesByGroup;
}

/** Returns `error` in place of `rows` for an unreadable post, which a later one may replace. */
function parseScheduleAnnouncement(lines, { id, postedAtMs, postDate }) {
  const firstRowIndex = lines.findIndex(line => ROW_PATTERN.test(line));
  const introductionLength = firstRowIndex === -1 ? lines.length : firstRowIndex;
  const introduction = lines.slice(0, introductionLength).join(' ');
  const isEvening = toWallClock(postedAtMs, KYIV_TIME_ZONE).hour() >= EVENING_HOUR;
  const defaultDate = addDays(postDate, isEvening && !/оновлен/i.test(introduction) ? 1 : 0);
  const date = resolveDate(introduction, { postDate, defaultDate });
  if (!date) {
    const reason = `post ${id} of ${postDate} names day ${findDayOfMonth(introduction)} of the month`;
    return { type: 'schedule', date: defaultDate, error: createFormatError(reason) };
  }
  try {
    return { type: 'schedule', date, rows: parseRows(lines.slice(introductionLength)) };
  } catch (error) {
    return { type: 'schedule', date, error };
  }
}

/** Returns null unless the whole `headline` is understood, so that doubt keeps the schedule. */
function parseCancellation(headline, { postDate }) {
  const date = resolveDate(headline, { postDate, defaultDate: postDate });
  const unreadText = [DAY_OF_MONTH_PATTERN, FROM_PATTERN, UNTIL_PATTERN].reduce(
    (text, pattern) => text.replace(pattern, ''),
    headline,
  );
  if (!date || QUALIFIER_PATTERN.test(unreadText) || EMERGENCY_WORD_PATTERN.test(headline)) {
    return null;
  }
  const range = parseTimeRange(
    FROM_PATTERN.exec(headline)?.[1] ?? '0:00',
    UNTIL_PATTERN.exec(headline)?.[1] ?? '24:00',
  );
  const coversWholeDay = range.startMinute === 0 && range.endMinute === MINUTES_PER_DAY;
  return { type: 'cancellation', date, range, coversWholeDay };
}

function statesCancellation(text) {
  return CANCELLED_PATTERN.test(text) && !NOT_CANCELLED_PATTERN.test(text);
}

function parseEmergency(headline) {
  const emergencyStart = {
    type: 'emergencyStart',
    notice: toNotice(headline.replace(/^\P{L}+/u, '')),
  };
  if (REPLACED_BY_EMERGENCY_PATTERN.test(headline)) {
    return emergencyStart;
  }
  const text = omitScheduleClauses(headline);
  if (!EMERGENCY_PATTERN.test(text)) {
    return null;
  }
  if (statesCancellation(text) || REPLACED_PATTERN.test(text)) {
    return { type: 'emergencyEnd' };
  }
  return IN_FORCE_PATTERN.test(text) ? emergencyStart : null;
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
  const lines = splitLines(post.text.normalize());
  if (lines.some(isScheduleLine)) {
    return parseScheduleAnnouncement(lines, post);
  }

  // Explanatory articles use the same words, but in their body or in a headline that asks why.
  const headline = lines.find(line => !GREETING_PATTERN.test(line)) ?? '';
  if (/\?|чому|що таке/i.test(headline)) {
    return null;
  }
  const isCancellation = HOURLY_SCHEDULE_PATTERN.test(headline) && statesCancellation(headline);
  return parseEmergency(headline) ?? (isCancellation ? parseCancellation(headline, post) : null);
}
