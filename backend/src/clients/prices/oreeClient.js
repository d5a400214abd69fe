import { fetchSourceText } from '../fetchSourceText.js';
import { parseDayAheadPrices } from './oreeParser.js';

/** Fetches the prices for the delivery `date` (YYYY-MM-DD); empty while they are unpublished. */
export async function fetchDayAheadPrices(origin, date) {
  const sourceDate = date.split('-').reverse().join('.');
  // DAM is the day-ahead market, and zone 2 is the national grid.
  const url = new URL(`/index.php/PXS/get_pxs_hdata/${sourceDate}/DAM/2`, origin);
  return parseDayAheadPrices(await fetchSourceText(url.href), date);
}
