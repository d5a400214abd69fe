import { ONE_WAY_EFFICIENCY } from './energy.js';
import {
  getChargeDeratingFactor,
  getTemperatureExtremes,
  validateActionTemperature,
} from './temperature.js';
import { HOUR_MS, toWallClock } from './time.js';

// Planning assumption: a lithium battery delivers 1 % less energy per degree below 15 °C.
const FULL_CAPACITY_FROM_C = 15;
const CAPACITY_LOSS_PER_DEGREE = 0.01;
const MIN_CAPACITY_FACTOR = 0.3;

// Outside these SOCs a BMS limit reflects a full or empty battery, not the rate of the next cycle.
const CHARGE_TAPER_SOC_PCT = 90;
const DISCHARGE_TAPER_SOC_PCT = 20;

// The grid supplies more than the setpoint: conversion loses power, and an inverter that is
// controlled by current draws more as the battery voltage rises.
const USABLE_IMPORT_SHARE = 0.85;

/** Returns the energy in one SOC point, reduced for state of health and cold. */
function getKWhPerPct({ site, telemetry }) {
  const coldestC = getTemperatureExtremes(telemetry)?.coldestC ?? FULL_CAPACITY_FROM_C;
  const coldFactor = 1 - Math.max(0, FULL_CAPACITY_FROM_C - coldestC) * CAPACITY_LOSS_PER_DEGREE;
  const healthFactor = (telemetry.sohPct ?? 100) / 100;
  return (site.capacityKWh / 100) * Math.max(MIN_CAPACITY_FACTOR, coldFactor * healthFactor);
}

/** Returns the SOC points that supplying `energyKWh` to the load removes. */
export function toDischargedPct(energyKWh, battery) {
  return energyKWh / ONE_WAY_EFFICIENCY / getKWhPerPct(battery);
}

/** Returns the SOC points that drawing `energyKWh` from the grid adds. */
export function toChargedPct(energyKWh, battery) {
  return (energyKWh * ONE_WAY_EFFICIENCY) / getKWhPerPct(battery);
}

/** Returns the charging power that fits under the site's import limit beside `loadKW`. */
export function getImportHeadroomKW({ gridImportLimitKW }, loadKW) {
  return Math.max(0, (gridImportLimitKW ?? Infinity) - Math.max(0, loadKW)) * USABLE_IMPORT_SHARE;
}

/** Returns the grid charging power that temperature, BMS and import limit allow at `loadKW`. */
export function estimateChargePowerKW({ site, telemetry }, loadKW) {
  const deratingFactor = getChargeDeratingFactor(telemetry, site.temperatureThresholds);
  const bmsLimitKW = telemetry.socPct < CHARGE_TAPER_SOC_PCT ? telemetry.chargeLimitKW : null;
  const importHeadroomKW = getImportHeadroomKW(site, loadKW);
  return Math.min(site.maxPowerKW * deratingFactor, bmsLimitKW ?? Infinity, importHeadroomKW);
}

/** Returns the forced discharge power that temperature, BMS and export permission allow. */
export function estimateDischargePowerKW({ site, telemetry }, loadKW) {
  if (validateActionTemperature('discharge', telemetry, site.temperatureThresholds)) {
    return 0;
  }
  const bmsLimitKW = telemetry.socPct > DISCHARGE_TAPER_SOC_PCT ? telemetry.dischargeLimitKW : null;
  return Math.min(site.maxPowerKW, bmsLimitKW ?? Infinity, site.exportAllowed ? Infinity : loadKW);
}

/** Splits `{startMs, endMs}` at each full hour and adds that local hour's mean `loadKW`. */
export function listLoadIntervals({ startMs, endMs }, { loadProfileKW, timezone }) {
  const intervals = [];
  let intervalStartMs = startMs;
  while (intervalStartMs < endMs) {
    const intervalEndMs = Math.min(endMs, (Math.floor(intervalStartMs / HOUR_MS) + 1) * HOUR_MS);
    const loadKW = loadProfileKW[toWallClock(intervalStartMs, timezone).hour()];
    intervals.push({ startMs: intervalStartMs, endMs: intervalEndMs, loadKW });
    intervalStartMs = intervalEndMs;
  }
  return intervals;
}

/** Returns the energy of `powerKW` sustained over `{startMs, endMs}`. */
export function calculateEnergyKWh({ startMs, endMs }, powerKW) {
  return (powerKW * (endMs - startMs)) / HOUR_MS;
}
