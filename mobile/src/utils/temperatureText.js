import { getTemperatureExtremes, isConditionActive } from '@komora/domain/temperature';

// Most severe first. Each has an advice text that names the level it refers to.
const ADVICE_LEVELS = {
  dischargeBlockedHigh: thresholds => thresholds.dischargeBlockedHigh.clear,
  dischargeBlockedLow: thresholds => thresholds.dischargeBlockedLow.clear,
  chargeBlockedHigh: thresholds => thresholds.chargeBlockedHigh.clear,
  chargeBlockedLow: thresholds => thresholds.chargeBlockedLow.clear,
  highWarning: thresholds => thresholds.chargeBlockedHigh.trigger,
  chargeDerated: thresholds => thresholds.chargeBlockedLow.trigger,
};

/** A threshold has a decimal only if an administrator gave it one. */
function getLevelDigitCount(levelC) {
  return Number.isInteger(levelC) ? 0 : 1;
}

export function formatLevel({ formatTemperature }, levelC) {
  return formatTemperature(levelC, getLevelDigitCount(levelC));
}

export function formatAxisLevel({ formatNumber }, levelC) {
  return `${formatNumber(levelC, getLevelDigitCount(levelC))}°`;
}

/** Returns what the battery's temperature means for its owner, and what to do about it. */
export function getTemperatureAdvice(format, telemetry, thresholds) {
  if (!getTemperatureExtremes(telemetry)) {
    return format.t('temperature.advice.sensorLost');
  }
  const condition = Object.keys(ADVICE_LEVELS).find(name =>
    isConditionActive(name, telemetry, thresholds),
  );
  if (!condition) {
    return format.t('temperature.advice.normal');
  }
  const level = formatLevel(format, ADVICE_LEVELS[condition](thresholds));
  return format.t(`temperature.advice.${condition}`, { level });
}
