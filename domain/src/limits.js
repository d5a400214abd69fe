export const SOC_MIN_RANGE = { min: 5, max: 50 };
export const SOC_MAX_RANGE = { min: 50, max: 100 };
const SOC_LIMIT_GAP_PCT = 10;

export function isIntegerInRange(value, { min, max }) {
  return Number.isInteger(value) && value >= min && value <= max;
}

export function validateSocRanges({ socMin, socMax }) {
  if (!isIntegerInRange(socMin, SOC_MIN_RANGE)) {
    return { code: 'SOC_MIN_RANGE', params: SOC_MIN_RANGE };
  }
  if (!isIntegerInRange(socMax, SOC_MAX_RANGE)) {
    return { code: 'SOC_MAX_RANGE', params: SOC_MAX_RANGE };
  }
  return null;
}

/** Returns the first violation as `{code, params}`, or null. The gap rule is checked first. */
export function validateSocLimits({ socMin, socMax }) {
  if (socMax - socMin < SOC_LIMIT_GAP_PCT) {
    return { code: 'SOC_LIMIT_GAP', params: { gapPct: SOC_LIMIT_GAP_PCT } };
  }
  return validateSocRanges({ socMin, socMax });
}
