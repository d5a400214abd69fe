import { listTemperatureAlarms, updateTemperatureState } from '@komora/domain/temperatureMonitor';
import { toIsoString } from '@komora/domain/time';
import { debounceAlarms } from '../alarms/alarmEpisodes.js';
import { listGridAlarms } from '../alarms/gatewayAlarms.js';
import { listPlausibilityAlarms, updatePlausibilityState } from '../alarms/plausibility.js';
import { updateGridState } from './gridState.js';

/** Returns the fields of `state` that one device reading advances. */
export function observeReading(state, reading, nowMs) {
  const site = state.config?.site;
  // The reading that first shows an outage may lack the SOC to recharge to afterwards.
  const socPct = reading.socPct ?? state.plausibility.socPct;
  const grid = updateGridState(state.grid, { ...reading, ...state.ownerSettings, socPct }, nowMs);
  // Thresholds and capacity are unknown until the first config arrives.
  const temperature = site
    ? updateTemperatureState(state.temperature, reading, {
        thresholds: site.temperatureThresholds,
        nowMs,
      })
    : state.temperature;
  const plausibility = site
    ? updatePlausibilityState(state.plausibility, reading, {
        capacityKWh: site.capacityKWh,
        target: state.selection?.target,
        nowMs,
      })
    : state.plausibility;
  const debouncedAlarms = debounceAlarms(state.debouncedAlarms, [
    ...reading.alarms,
    ...listPlausibilityAlarms(plausibility, reading),
  ]);
  const readingAlarms = [
    ...debouncedAlarms,
    ...listTemperatureAlarms(temperature, reading),
    ...listGridAlarms(grid, reading.socPct),
  ];
  const temperatureConditions = temperature.conditions;
  return { grid, temperature, temperatureConditions, plausibility, debouncedAlarms, readingAlarms };
}

/** Builds the input of the control rules. Without a reliable clock, no schedule applies. */
export function buildSnapshot(state, { reading, nowMs, isClockReliable, controlState }) {
  const { mode, socMin, socMax, manualAction } = state.ownerSettings;
  const { site, slots, outages } = state.config;
  const unfinishedSlots = slots.filter(slot => !state.finishedSlotIds.includes(slot.id));
  return {
    nowMs,
    site,
    slots: isClockReliable ? unfinishedSlots : [],
    outages: isClockReliable ? outages : { ...outages, windows: [] },
    mode,
    manualAction,
    grid: state.grid,
    telemetry: {
      ...reading,
      ts: toIsoString(nowMs),
      socPct: state.plausibility.isSocStuck ? null : reading.socPct,
      socMin,
      socMax,
      controlState,
      temperatureConditions: state.temperatureConditions,
    },
  };
}
