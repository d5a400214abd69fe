import { SITE_OFFLINE_AFTER_MS } from '@komora/domain/telemetry';
import { DAY_MS, MINUTE_MS } from '@komora/domain/time';
import { findLatestSample, insertSamples } from '../repositories/sampleRepository.js';
import { sanitizeSample } from '../utils/sanitizeSample.js';
import { evaluateTelemetryAlarms } from './telemetryAlarmService.js';

const MAX_SAMPLE_AGE_MS = 30 * DAY_MS;
// A sample from the future would stay the latest reading until its time had passed.
const MAX_CLOCK_SKEW_MS = MINUTE_MS;
const EMPTY_SAMPLE = sanitizeSample({});

function hasPlausibleTimestamp(sample, nowMs) {
  const ageMs = nowMs - Date.parse(sample.ts);
  return ageMs >= -MAX_CLOCK_SKEW_MS && ageMs <= MAX_SAMPLE_AGE_MS;
}

/**
 * Stores an upload. An invalid field becomes null and a sample with an impossible `ts` is
 * discarded, because refusing the batch would block every sample queued behind it.
 */
export async function storeSamples(context, { siteId, samples }) {
  const nowMs = context.clock.now();
  const validSamples = samples
    .map(sanitizeSample)
    .filter(sample => hasPlausibleTimestamp(sample, nowMs))
    .sort((first, second) => Date.parse(first.ts) - Date.parse(second.ts));

  const discardedCount = samples.length - validSamples.length;
  if (discardedCount > 0) {
    context.logger.warn({ siteId, discardedCount }, 'Discarded samples with an impossible ts');
  }
  if (validSamples.length === 0) {
    return;
  }
  const alarmState = await insertSamples(context.pool, { siteId, samples: validSamples });
  await evaluateTelemetryAlarms(context, { siteId, sample: validSamples.at(-1), alarmState });
}

/** Returns the API's Telemetry; its fields are null for a site that has never reported. */
export async function getLatestTelemetry({ pool, clock }, { siteId }) {
  const sample = (await findLatestSample(pool, { siteId })) ?? EMPTY_SAMPLE;
  const online = clock.now() - Date.parse(sample.ts) <= SITE_OFFLINE_AFTER_MS;
  return { siteId, online, ...sample };
}
