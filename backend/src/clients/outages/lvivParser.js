import { addDays, getLocalDate, KYIV_TIME_ZONE, toWallClock } from '@komora/domain/time';
import { array, object, string } from 'yup';
import { extractText, parseHtml } from '../html.js';
import { createFormatError, parseJson, validatePayload } from '../payloads.js';
import { buildDay, buildSchedule, parseRowRanges } from './scheduleDays.js';

const TITLE_PATTERN = /Графік погодинних відключень на (\d{2}\.\d{2}\.\d{4})/i;
const CANCELLATION_PATTERN = /відміну застосування ГПВ на (\d{2}\.\d{2}\.\d{4})/i;
const REVISION_PATTERN = /станом на (\d{2}:\d{2}) (\d{2}\.\d{2}\.\d{4})/i;
const ROW_PATTERN = /^Група (\d+(?:\.\d+)?)\.? (.*)$/gim;
const ROW_FORMAT = {
  rangePattern: /з (\d{1,2}:\d{2}) до (\d{1,2}:\d{2})/gi,
  noOutagePattern: /Електроенергія є/i,
};

const revisionSchema = object({ rawHtml: string().nullable(), description: string().nullable() });
const itemSchema = revisionSchema
  .shape({ name: string().required(), children: array(revisionSchema) })
  .required();
const menuListSchema = array(object({ menuItems: array(itemSchema).required() }))
  .min(1, 'the payload has no menus')
  .required();

function listItems(payload) {
  const menus = Array.isArray(payload) ? payload : payload?.['hydra:member'];
  return menus
    ? validatePayload(menuListSchema, menus).flatMap(menu => menu.menuItems)
    : [validatePayload(itemSchema, payload)];
}

function toIsoDate(dottedDate) {
  return dottedDate.split('.').reverse().join('-');
}

/** Reads an item's text and, where stated, its date and `revisedAt` as "YYYY-MM-DD HH:mm". */
function readRevision({ rawHtml, description }) {
  const text = extractText(parseHtml(`${description ?? ''}\n${rawHtml ?? ''}`).root()).normalize();
  const dottedDate = (CANCELLATION_PATTERN.exec(text) ?? TITLE_PATTERN.exec(text))?.[1];
  const [, revisionTime, revisionDate] = REVISION_PATTERN.exec(text) ?? [];
  return {
    text,
    date: dottedDate && toIsoDate(dottedDate),
    revisedAt: revisionDate ? `${toIsoDate(revisionDate)} ${revisionTime}` : '',
    rows: [...text.matchAll(ROW_PATTERN)],
  };
}

function parseRevision({ text, date, rows }, groups) {
  if (CANCELLATION_PATTERN.test(text)) {
    return groups.map(group => buildDay({ group, date }));
  }
  if (!date || rows.length === 0) {
    throw createFormatError(`an item has no date or no group rows: "${text}"`);
  }
  return rows.map(([, group, description]) =>
    buildDay({ group, date, ranges: parseRowRanges(description, ROW_FORMAT) }),
  );
}

function listRevisions(items) {
  return items
    .map(readRevision)
    .filter(revision => revision.text)
    .sort((first, second) => first.revisedAt.localeCompare(second.revisedAt));
}

/**
 * Parses replies of Lvivoblenergo's API, each one menu item or the menu list. Of the list's archive,
 * the revisions that were in force at `nowMs` count.
 */
export function parseLvivReplies(texts, { knownGroups = [], nowMs }) {
  const items = texts.flatMap(text => listItems(parseJson(text)));
  const now = toWallClock(nowMs, KYIV_TIME_ZONE).format('YYYY-MM-DD HH:mm');
  const yesterday = addDays(getLocalDate(nowMs, KYIV_TIME_ZONE), -1);

  const currentRevisions = listRevisions(items);
  const archivedRevisions = listRevisions(items.flatMap(item => item.children ?? []));
  const revisionsInForce = [
    ...archivedRevisions.filter(({ date, revisedAt }) => date >= yesterday && revisedAt <= now),
    ...currentRevisions,
  ];
  const latestRevisionByDate = new Map(revisionsInForce.map(revision => [revision.date, revision]));

  // A cancellation and an empty item name no groups.
  const groups =
    [...archivedRevisions, ...currentRevisions]
      .findLast(revision => revision.rows.length > 0)
      ?.rows.map(([, group]) => group) ?? knownGroups;
  const days = [...latestRevisionByDate.values()].flatMap(revision =>
    parseRevision(revision, groups),
  );
  return buildSchedule(days, { fallbackGroups: groups, nowMs });
}

export function parseLvivSchedule(text, options) {
  return parseLvivReplies([text], options);
}
