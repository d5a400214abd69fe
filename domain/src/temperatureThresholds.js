import { DEFAULT_TEMPERATURE_THRESHOLDS, LOW_CONDITIONS } from './temperature.js';

const TEMPERATURE_LEVEL_RANGE = { min: -40, max: 80 };
const SPREAD_LEVEL_RANGE = { min: 1, max: 40 };
const LEVEL_RANGE_BY_CONDITION = {
  spreadWarning: SPREAD_LEVEL_RANGE,
  spreadCritical: SPREAD_LEVEL_RANGE,
  fastRise: { min: 0.1, max: 10 },
};

// In each pair, the trigger of the first condition must not exceed that of the second.
const ORDERED_CONDITION_PAIRS = [
  ['dischargeBlockedLow', 'chargeBlockedLow'],
  ['chargeBlockedLow', 'lowWarning'],
  ['lowWarning', 'chargeDerated'],
  ['chargeDerated', 'highWarning'],
  ['highWarning', 'chargeBlockedHigh'],
  ['chargeBlockedHigh', 'dischargeBlockedHigh'],
  ['spreadWarning', 'spreadCritical'],
];

export const THRESHOLD_CONDITIONS = Object.keys(DEFAULT_TEMPERATURE_THRESHOLDS.lfp);

function validateLevels(condition, { trigger, clear }) {
  const range = LEVEL_RANGE_BY_CONDITION[condition] ?? TEMPERATURE_LEVEL_RANGE;
  const isInRange = level => Number.isFinite(level) && level >= range.min && level <= range.max;
  if (!isInRange(trigger) || !isInRange(clear)) {
    return { code: 'THRESHOLD_RANGE', params: { condition, ...range } };
  }
  const clearSide = LOW_CONDITIONS.includes(condition) ? 'above' : 'below';
  const hasHysteresis = clearSide === 'above' ? clear > trigger : clear < trigger;
  return hasHysteresis ? null : { code: 'THRESHOLD_HYSTERESIS', params: { condition, clearSide } };
}

/** Checks a site's complete set of thresholds; returns the first violation, or null. */
export function validateTemperatureThresholds(thresholds) {
  for (const condition of THRESHOLD_CONDITIONS) {
    const violation = validateLevels(condition, thresholds[condition]);
    if (violation) {
      return violation;
    }
  }
  for (const [lowerCondition, upperCondition] of ORDERED_CONDITION_PAIRS) {
    if (thresholds[lowerCondition].trigger > thresholds[upperCondition].trigger) {
      return { code: 'THRESHOLD_ORDER', params: { lowerCondition, upperCondition } };
    }
  }
  return null;
}
