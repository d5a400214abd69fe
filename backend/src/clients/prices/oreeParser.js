import { HOUR_MS, KYIV_TIME_ZONE, getDayRange, toIsoString } from '@komora/domain/time';
import { array, object, string } from 'yup';
import { parseHtml } from '../html.js';
import { createFormatError, parseJson, validatePayload } from '../payloads.js';

const EMPTY_REPLIES = ['', '[]', '{}'];
const PRICE_PATTERN = /^-?\d{1,9}(\.\d+)?$/;
const PRICE_CELL_SELECTOR = 'tr.ranges-info > td:nth-child(3)';

const replySchema = object({ pricesData: array().nullable(), html: string().nullable() })
  .required()
  .test('hasPrices', 'the reply has neither pricesData nor html', reply =>
    ['pricesData', 'html'].some(key => key in reply),
  );

function listPriceValues({ pricesData, html }) {
  if (pricesData) {
    return pricesData;
  }
  const select = parseHtml(html ?? '');
  return select(PRICE_CELL_SELECTOR)
    .toArray()
    .map(cell => select(cell).text());
}

function parsePrice(value, index) {
  const text = typeof value === 'string' ? value.trim() : JSON.stringify(value);
  if (!PRICE_PATTERN.test(text)) {
    throw createFormatError(`the price of period ${index + 1} must be a number, received ${text}`);
  }
  return Number(text);
}

/**
 * Parses the Market Operator's reply for the delivery `date` (YYYY-MM-DD) into
 * `[{start, priceUahPerMWh}]`, which is empty for an unpublished day. Throws a SourceError.
 */
export function parseDayAheadPrices(text, date) {
  if (EMPTY_REPLIES.includes(text.trim())) {
    return [];
  }
  const prices = listPriceValues(validatePayload(replySchema, parseJson(text))).map(parsePrice);
  // A whole day at 0 is a placeholder; a single hour at 0 is a price.
  if (prices.every(price => price === 0)) {
    return [];
  }
  const { startMs, endMs } = getDayRange(date, KYIV_TIME_ZONE);
  const hourCount = (endMs - startMs) / HOUR_MS;
  if (prices.length !== hourCount) {
    throw createFormatError(`${date} must have ${hourCount} periods, received ${prices.length}`);
  }
  // Periods count elapsed hours from midnight, so they differ from the wall clock on DST days.
  return prices.map((priceUahPerMWh, index) => ({
    start: toIsoString(startMs + index * HOUR_MS),
    priceUahPerMWh,
  }));
}
