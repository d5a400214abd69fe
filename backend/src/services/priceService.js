import { getScheduleRange } from '@komora/domain/slots';
import { DAY_AHEAD_ZONE, TARIFF_BANDS, buildTariffPrices } from '@komora/domain/tariffs';
import {
  KYIV_TIME_ZONE,
  addDays,
  getDayRange,
  getLocalDate,
  toWallClock,
} from '@komora/domain/time';
import { createFormatError } from '../clients/payloads.js';
import { fetchDayAheadPrices } from '../clients/prices/oreeClient.js';
import { withTransaction } from '../db/transaction.js';
import { createValidationError } from '../errors.js';
import * as priceRepository from '../repositories/priceRepository.js';
import { enqueueAutomaticReplans } from '../repositories/suggestedPlanRepository.js';
import { refreshSource } from './sourceStatusService.js';

// Tomorrow's results are due by 14:00 Kyiv time.
const FIRST_FETCH_HOUR = 12;

/** Returns the published PricePoints of today and tomorrow in Kyiv time. */
export async function listPrices({ pool, clock }, { zone }) {
  const range = getScheduleRange(clock.now(), KYIV_TIME_ZONE);
  if (zone === DAY_AHEAD_ZONE) {
    const prices = await priceRepository.listDayAheadPrices(pool, range);
    return prices.map(price => ({ zone, ...price }));
  }
  const ratesByZone = await priceRepository.getTariffRates(pool);
  return buildTariffPrices(zone, ratesByZone[zone], range);
}

/** Fetches and stores the prices of `date` unless they are stored. Returns whether they exist. */
async function ensureDayStored({ pool, config }, date) {
  const range = getDayRange(date, KYIV_TIME_ZONE);
  if ((await priceRepository.listDayAheadPrices(pool, range)).length > 0) {
    return true;
  }
  const prices = await fetchDayAheadPrices(config.priceSourceUrl, date);
  if (prices.length === 0) {
    return false;
  }
  await withTransaction(pool, async db => {
    await priceRepository.insertDayAheadPrices(db, prices);
    await enqueueAutomaticReplans(db, { priceZone: DAY_AHEAD_ZONE });
  });
  return true;
}

/** Fetches the missing days of the day-ahead market. Auction results are final once published. */
export function refreshDayAheadPrices(context) {
  const nowMs = context.clock.now();
  const today = getLocalDate(nowMs, KYIV_TIME_ZONE);
  const storeMissingDays = async () => {
    const hasTodayPrices = await ensureDayStored(context, today);
    if (toWallClock(nowMs, KYIV_TIME_ZONE).hour() >= FIRST_FETCH_HOUR) {
      await ensureDayStored(context, addDays(today, 1));
    }
    if (!hasTodayPrices) {
      throw createFormatError(`the reply for ${today} has no prices, although they are overdue`);
    }
  };
  return refreshSource(context, { sourceId: 'oree', refresh: storeMissingDays });
}

export function getTariffRates({ pool }) {
  return priceRepository.getTariffRates(pool);
}

export async function setTariffRate({ pool }, { zone, band, rateUahPerKWh }) {
  if (!TARIFF_BANDS[zone].includes(band)) {
    const bands = TARIFF_BANDS[zone].join(', ');
    throw createValidationError('band', `must be one of ${bands} for ${zone}, received ${band}`);
  }
  await withTransaction(pool, async db => {
    await priceRepository.updateTariffRate(db, { zone, band, rateUahPerKWh });
    await enqueueAutomaticReplans(db, { priceZone: zone });
  });
}
