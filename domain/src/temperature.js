const LFP_THRESHOLDS = {
  chargeDerated: { trigger: 10, clear: 12 },
  lowWarning: { trigger: 5, clear: 7 },
  chargeBlockedLow: { trigger: 0, clear: 3 },
  dischargeBlockedLow: { trigger: -20, clear: -15 },
  highWarning: { trigger: 40, clear: 37 },
  chargeBlockedHigh: { trigger: 45, clear: 40 },
  dischargeBlockedHigh: { trigger: 55, clear: 50 },
  spreadWarning: { trigger: 8, clear: 6 },
  spreadCritical: { trigger: 15, clear: 12 },
  fastRise: { trigger: 1, clear: 0.5 },
};

/** Trigger and clear levels per chemistry and condition, in °C (`fastRise` in °C per minute). */
export const DEFAULT_TEMPERATURE_THRESHOLDS = {
  lfp: LFP_THRESHOLDS,
  nmc: { ...LFP_THRESHOLDS, dischargeBlockedHigh: { trigger: 45, clear: 40 } },
};

/** Returns the temperatures that low and high limits apply to; null without any sensor. */
export function getTemperatureExtremes({ tempC, cellTempMinC, cellTempMaxC }) {
  const readingsC = [tempC, cellTempMinC, cellTempMaxC].filter(Number.isFinite);
  return readingsC.length > 0
    ? { coldestC: Math.min(...readingsC), hottestC: Math.max(...readingsC) }
    : null;
}

/**
 * Checks that the temperature permits forcing `action`. `telemetry.temperatureConditions` lists the
 * conditions that hysteresis still holds active.
 */
export function validateActionTemperature(action, telemetry, thresholds) {
  if (action === 'idle') {
    return null;
  }
  const extremes = getTemperatureExtremes(telemetry);
  if (!extremes) {
    return action === 'charge' ? { code: 'TEMPERATURE_UNKNOWN', params: {} } : null;
  }
  const activeConditions = telemetry.temperatureConditions ?? [];
  const lowCondition = `${action}BlockedLow`;
  const low = thresholds[lowCondition];
  if (extremes.coldestC <= low.trigger || activeConditions.includes(lowCondition)) {
    return { code: 'TEMPERATURE_TOO_LOW', params: { tempC: extremes.coldestC, clearC: low.clear } };
  }
  const highCondition = `${action}BlockedHigh`;
  const high = thresholds[highCondition];
  if (extremes.hottestC >= high.trigger || activeConditions.includes(highCondition)) {
    return {
      code: 'TEMPERATURE_TOO_HIGH',
      params: { tempC: extremes.hottestC, clearC: high.clear },
    };
  }
  return null;
}
