import { getLocalDate, KYIV_TIME_ZONE, SECOND_MS } from '@komora/domain/time';
import { array, lazy, object, string } from 'yup';
import { extractText, parseHtml } from '../html.js';
import {
  createFormatError,
  createMissingDataError,
  parseJson,
  validatePayload,
} from '../payloads.js';
import { omitScheduleClauses, toNotice } from './noticeText.js';
import { buildDay, buildRecordSchema, buildSchedule } from './scheduleDays.js';

// Minutes of the hour that each code switches off.
const RANGE_BY_HOUR_CODE = {
  yes: null,
  no: { from: 0, to: 60, kind: 'planned' },
  first: { from: 0, to: 30, kind: 'planned' },
  second: { from: 30, to: 60, kind: 'planned' },
  maybe: { from: 0, to: 60, kind: 'possible' },
  mfirst: { from: 0, to: 30, kind: 'possible' },
  msecond: { from: 30, to: 60, kind: 'possible' },
};
const HOUR_KEYS = Array.from({ length: 24 }, (_, hour) => String(hour + 1));

const OUTAGE_NOTICE_PATTERN = /відключен|вимкнен/i;
// Announcements use the nominative «екстрені»; «щоб уникнути екстрених…» is ordinary advice.
const EMERGENCY_PATTERN = /(екстрен|аварійн)і (відключення|вимкнення)/i;
const NOT_IN_FORCE_PATTERN = /скасован|відмінен|припинен|завершен|можлив|можуть|не застосову/i;
const PARTIAL_AREA_PATTERN = /частин|район|громад|окрем/i;

const hourCodeSchema = string().oneOf(Object.keys(RANGE_BY_HOUR_CODE)).required();
const hoursSchema = object(Object.fromEntries(HOUR_KEYS.map(key => [key, hourCodeSchema])));
const payloadSchema = object({
  fact: object({
    // Without a schedule, `data` is an empty array instead of an object.
    data: lazy(data =>
      Array.isArray(data) ? array().length(0) : buildRecordSchema(buildRecordSchema(hoursSchema)),
    ),
  }).required(),
  preset: object().nullable(),
  notice: object({ text: string().nullable() }).nullable(),
}).required();

/** Returns the JSON object that a page script assigns to `name`, without running the script. */
function extractAssignedObject(html, name) {
  const assignment = new RegExp(`DisconSchedule\\.${name}\\s*=\\s*(?=\\{)`).exec(html);
  if (!assignment) {
    return null;
  }
  const source = html.slice(assignment.index + assignment[0].length);
  let depth = 0;
  // Strings are matched as whole tokens, so braces inside them are not counted.
  for (const token of source.matchAll(/"[^"\\]*(?:\\.[^"\\]*)*"?|[{}]/g)) {
    depth += { '{': 1, '}': -1 }[token[0]] ?? 0;
    if (depth === 0) {
      return parseJson(source.slice(0, token.index + 1));
    }
  }
  throw createFormatError(`DisconSchedule.${name} is truncated`);
}

function extractPagePayload(html) {
  const fact = extractAssignedObject(html, 'fact');
  if (!fact) {
    throw createMissingDataError(html, 'the page does not assign DisconSchedule.fact');
  }
  return {
    fact,
    preset: extractAssignedObject(html, 'preset'),
    notice: { text: extractText(parseHtml(html)('.m-attention__text').first()) },
  };
}

function announcesRegionalEmergency(notice) {
  return notice
    .split(/[.!\n]/)
    .filter(sentence => EMERGENCY_PATTERN.test(sentence))
    .filter(sentence => !PARTIAL_AREA_PATTERN.test(sentence))
    .some(sentence => !NOT_IN_FORCE_PATTERN.test(omitScheduleClauses(sentence)));
}

function toGroup(groupKey) {
  return groupKey.replace(/^GPV/, '');
}

function listRanges(codeByHourKey) {
  return HOUR_KEYS.flatMap((hourKey, hour) => {
    const range = RANGE_BY_HOUR_CODE[codeByHourKey[hourKey]];
    return range
      ? { startMinute: hour * 60 + range.from, endMinute: hour * 60 + range.to, kind: range.kind }
      : [];
  });
}

function parseDate([unixSeconds, hoursByGroupKey], today) {
  if (!/^\d{10}$/.test(unixSeconds)) {
    throw createFormatError(`a day key must be Unix seconds, received "${unixSeconds}"`);
  }
  const date = getLocalDate(Number(unixSeconds) * SECOND_MS, KYIV_TIME_ZONE);
  const days = Object.entries(hoursByGroupKey).map(([groupKey, codeByHourKey]) =>
    buildDay({ group: toGroup(groupKey), date, ranges: listRanges(codeByHourKey) }),
  );
  // DTEK fills tomorrow with `yes` for every group until it publishes the schedule.
  const isPlaceholder = date > today && days.every(day => day.status === 'noOutages');
  return isPlaceholder ? days.map(day => ({ ...day, status: 'unpublished' })) : days;
}

/** Parses a DTEK shutdowns page, or the JSON `{fact, preset, notice}` extracted from one. */
export function parseDtekSchedule(text, { knownGroups = [], nowMs }) {
  const isJson = text.trimStart().startsWith('{');
  const payload = validatePayload(
    payloadSchema,
    isJson ? parseJson(text) : extractPagePayload(text),
  );
  const today = getLocalDate(nowMs, KYIV_TIME_ZONE);
  const bannerText = toNotice(payload.notice?.text ?? '');
  // The banner also carries unrelated news, such as maintenance of the website.
  const notice = OUTAGE_NOTICE_PATTERN.test(bannerText) ? bannerText : null;

  // The weekly template can name unused groups, so it is the last resort.
  const templateGroups = Object.keys(payload.preset?.data ?? {}).map(toGroup);
  const schedule = buildSchedule(
    Object.entries(payload.fact.data).flatMap(entry => parseDate(entry, today)),
    { fallbackGroups: knownGroups.length > 0 ? knownGroups : templateGroups, notice, nowMs },
  );
  if (!notice || !announcesRegionalEmergency(notice)) {
    return schedule;
  }
  // `fact` keeps its hours during an emergency, although they are suspended.
  const days = schedule.days.map(day =>
    day.date === today ? { ...day, status: 'emergency', windows: [] } : day,
  );
  return { ...schedule, days };
}
