import { fetchSourceText } from '../fetchSourceText.js';
import { parseDtekSchedule } from './dtekParser.js';
import {
  buildKharkivSchedule,
  getEarlierDayStartMs,
  parseKharkivSchedule,
} from './kharkivParser.js';
import { parseKharkivPosts } from './kharkivPosts.js';
import { parseLvivReplies, parseLvivSchedule } from './lvivParser.js';
import { parseMykolaivSchedule } from './mykolaivParser.js';
import { parseYasnoSchedule } from './yasnoParser.js';

const MAX_KHARKIV_PAGE_COUNT = 4;
const LVIV_DAY_PATHS = ['/menu_items/238', '/menu_items/256'];
const LVIV_ARCHIVE_PATH = '/menus?page=1&type=photo-grafic';
const MYKOLAIV_PATHS = ['/v2/schedule/active', '/outage-queue/by-type/3', '/schedule/time-series'];

function fetchPaths(baseUrl, paths) {
  return Promise.all(paths.map(path => fetchSourceText(`${baseUrl}${path}`)));
}

async function fetchYasnoSchedule(url, options) {
  return parseYasnoSchedule(await fetchSourceText(url), options);
}

async function fetchDtekSchedule(url, options) {
  return parseDtekSchedule(await fetchSourceText(url), options);
}

/** Pages back through the channel until it has all of yesterday, when today's schedule was posted. */
async function fetchKharkivSchedule(url, options) {
  const yesterdayStartMs = getEarlierDayStartMs(options.nowMs, 1);
  const posts = parseKharkivPosts(await fetchSourceText(url));
  let pageCount = 1;
  while (pageCount < MAX_KHARKIV_PAGE_COUNT && posts[0].postedAtMs > yesterdayStartMs) {
    posts.unshift(...parseKharkivPosts(await fetchSourceText(`${url}?before=${posts[0].id}`)));
    pageCount += 1;
  }
  return buildKharkivSchedule(posts, options);
}

/** Empty day items name no groups, so the first fetch takes the 2 MB list with the archive. */
async function fetchLvivSchedule(baseUrl, options) {
  const paths = options.knownGroups.length > 0 ? LVIV_DAY_PATHS : [LVIV_ARCHIVE_PATH];
  return parseLvivReplies(await fetchPaths(baseUrl, paths), options);
}

async function fetchMykolaivSchedule(baseUrl, options) {
  const [text, queuesText, timeSeriesText] = await fetchPaths(baseUrl, MYKOLAIV_PATHS);
  return parseMykolaivSchedule(text, { ...options, queuesText, timeSeriesText });
}

/**
 * The `options` of `fetchSchedule(url, options)` and `parseSchedule(text, options)` are `nowMs`, and
 * the `knownGroups` and `parserState` of the previous schedule.
 */
export const OUTAGE_SOURCES = {
  yasno: { fetchSchedule: fetchYasnoSchedule, parseSchedule: parseYasnoSchedule },
  dtek: { fetchSchedule: fetchDtekSchedule, parseSchedule: parseDtekSchedule },
  kharkiv: { fetchSchedule: fetchKharkivSchedule, parseSchedule: parseKharkivSchedule },
  lviv: { fetchSchedule: fetchLvivSchedule, parseSchedule: parseLvivSchedule },
  mykolaiv: { fetchSchedule: fetchMykolaivSchedule, parseSchedule: parseMykolaivSchedule },
};
