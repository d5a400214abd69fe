import { getPowerDirection } from '@komora/domain/telemetry';
import { KYIV_TIME_ZONE, MINUTE_MS, toWallClock } from '@komora/domain/time';
import { reportFailure, reportOk, reportUnverified } from './checkResult.js';

const REQUIRED_FIELDS = ['socPct', 'voltageV', 'currentA', 'powerKW', 'gridOnline', 'loadPowerKW'];
// Below this power, sensor offsets and rounding outweigh the measurement.
const MIN_COMPARABLE_POWER_KW = 0.2;
const MAX_SCALE_ERROR = 0.25;
const MAX_TEMPERATURE_DIFFERENCE_C = 10;
const MAX_CLOCK_ERROR_MS = 5 * MINUTE_MS;

function checkIdentity({ identity, driverName }) {
  const { matchesFamily, deviceType, serialNumber } = identity;
  return matchesFamily
    ? reportOk(`${driverName}, serial number ${serialNumber}`)
    : reportFailure(`Device type ${deviceType} is not ${driverName}. Check --driver.`);
}

function checkReadings({ reading }) {
  const missingFields = REQUIRED_FIELDS.filter(field => reading[field] === null);
  if (missingFields.length > 0) {
    return reportFailure(`The device reports no ${missingFields.join(', ')}.`);
  }
  return reportOk(REQUIRED_FIELDS.map(field => `${field} ${reading[field]}`).join(', '));
}

function checkSign({ reading, diagnostics, trend }) {
  const isComparable = Math.abs(reading.powerKW) >= MIN_COMPARABLE_POWER_KW;
  if (isComparable && reading.currentA * reading.powerKW < 0) {
    return reportFailure(`powerKW ${reading.powerKW} and currentA ${reading.currentA} disagree.`);
  }
  if (trend.socChangePct !== 0 && getPowerDirection(trend.meanPowerKW) !== 'idle') {
    const evidence = `SOC changed by ${trend.socChangePct} % at ${trend.meanPowerKW.toFixed(2)} kW`;
    return trend.socChangePct * trend.meanPowerKW > 0
      ? reportOk(evidence)
      : reportFailure(`${evidence}, so this firmware has the opposite sign.`);
  }
  if (isComparable && diagnostics.bmsCurrentA) {
    const evidence = `inverter ${reading.currentA} A, BMS ${diagnostics.bmsCurrentA} A`;
    return diagnostics.bmsCurrentA * reading.powerKW > 0
      ? reportOk(evidence)
      : reportFailure(`The directions disagree: ${evidence}.`);
  }
  return reportUnverified('Charge or discharge the battery and repeat with --watch-seconds 600.');
}

function checkScale({ reading: { powerKW, voltageV, currentA } }) {
  const expectedPowerKW = Math.abs(voltageV * currentA) / 1000;
  const largerPowerKW = Math.max(Math.abs(powerKW), expectedPowerKW);
  if (currentA === null || largerPowerKW < MIN_COMPARABLE_POWER_KW) {
    return reportUnverified(`Repeat while at least ${MIN_COMPARABLE_POWER_KW} kW flows.`);
  }
  const evidence = `${powerKW} kW at ${voltageV} V and ${currentA} A`;
  return Math.abs(Math.abs(powerKW) - expectedPowerKW) <= MAX_SCALE_ERROR * largerPowerKW
    ? reportOk(evidence)
    : reportFailure(`Power is not voltage × current: ${evidence}.`);
}

function checkTemperature({ reading, diagnostics: { temperatureSensor } }) {
  const { configuredOffset, bmsTempC = null, candidates = [] } = temperatureSensor ?? {};
  const plausibleCandidates = candidates.filter(
    ({ tempC }) =>
      tempC !== null && Math.abs(tempC - (bmsTempC ?? tempC)) <= MAX_TEMPERATURE_DIFFERENCE_C,
  );
  const [suggestion] = plausibleCandidates;
  if (suggestion && !plausibleCandidates.some(({ offset }) => offset === configuredOffset)) {
    return reportFailure(
      `Set --temperature-offset ${suggestion.offset}, which gives ${suggestion.tempC} °C.`,
    );
  }
  return reading.tempC === null
    ? reportFailure(
        'No battery temperature, so forced charging is refused. Check the BMS cable or the ' +
          'sensor, and on Victron --battery-unit-id.',
      )
    : reportOk(`${reading.tempC} °C`);
}

function checkInverterClock({ diagnostics: { wallClockMs }, site, nowMs }) {
  if (wallClockMs === null) {
    return reportOk('not used by this driver');
  }
  const timezone = site?.timezone ?? KYIV_TIME_ZONE;
  const errorMs = wallClockMs - toWallClock(nowMs, timezone).valueOf();
  const errorMin = Math.round(Math.abs(errorMs) / MINUTE_MS);
  const direction = errorMs > 0 ? 'ahead of' : 'behind';
  return Math.abs(errorMs) <= MAX_CLOCK_ERROR_MS
    ? reportOk(`matches ${timezone}`)
    : reportFailure(`${errorMin} min ${direction} ${timezone}. Set the time on the inverter.`);
}

function checkControl({ diagnostics: { configurationErrors }, identity: { ratedPowerKW }, site }) {
  const problems = [...configurationErrors];
  if (site && ratedPowerKW !== null && site.maxPowerKW > ratedPowerKW) {
    problems.push(`The site's maxPowerKW ${site.maxPowerKW} exceeds the rated ${ratedPowerKW} kW.`);
  }
  return problems.length === 0
    ? reportOk('the inverter settings permit control')
    : reportFailure(problems.join(' '));
}

/** Returns `{name, status, message}` for each aspect of what was read from the device. */
export function evaluateDevice(observation) {
  const identityResult = { name: 'identity', ...checkIdentity(observation) };
  // The registers of another family mean other things, so no further check is meaningful.
  if (!observation.identity.matchesFamily) {
    return [identityResult];
  }
  return [
    identityResult,
    { name: 'readings', ...checkReadings(observation) },
    { name: 'sign', ...checkSign(observation) },
    { name: 'scale', ...checkScale(observation) },
    { name: 'temperature', ...checkTemperature(observation) },
    { name: 'inverter clock', ...checkInverterClock(observation) },
    { name: 'control', ...checkControl(observation) },
  ];
}
