import { refreshDayAheadPrices } from '@komora/backend/src/services/priceService.js';
import { startFakePriceSource } from '../fake-sources/startFakePriceSource.js';

// No slots are seeded: the sites start in Self-consumption, where a slot would only be skipped.
export const scheduleSeed = { startSources: startFakePriceSource, seedData: refreshDayAheadPrices };
