import { findCurrentWindow, listPlannedWindows, listRemainingWindows } from './outageWindows.js';
import { forecastSoc } from './socForecast.js';
import { getPowerDirection } from './telemetry.js';
import { DAY_MS, getOverlapMs, MINUTE_MS, toRange } from './time.js';

// Each function takes `inputs`: {site, telemetry, loadProfileKW, outages, slots, proposedAction}.

export const FORECAST_HORIZON_MS = 2 * DAY_MS;

// Coverage is tight when the charge left at the end is under this share of the charge used.
const TIGHT_SPARE_SHARE = 0.2;
const SOC_TOLERANCE_PCT = 0.01;

function canForecast({ telemetry, loadProfileKW }) {
  return telemetry?.socPct != null && telemetry.socMin != null && loadProfileKW != null;
}

/** Lists the manual action and the slots that will run, in order of precedence. */
function listActions({ telemetry, slots = [], proposedAction }) {
  const { runningAction, ts } = telemetry;
  const manualAction = runningAction?.origin === 'manual' && {
    start: ts,
    end: runningAction.endsAt,
    action: runningAction.type,
    powerKW: runningAction.powerKW,
  };
  const pendingSlots = slots.filter(({ status }) => ['planned', 'running'].includes(status));
  const runsSlots = getBaseMode(telemetry) === 'arbitrage';
  return [proposedAction, manualAction, ...(runsSlots ? pendingSlots : [])].filter(Boolean);
}

/** Without control the inverter follows its own settings, which only its present power hints at. */
function getBaseMode({ controlState, mode, runningAction, gridOnline, powerKW }) {
  if (controlState === 'enabled') {
    return runningAction?.priorMode ?? mode;
  }
  return gridOnline && getPowerDirection(powerKW) === 'discharge' ? 'selfConsumption' : 'manual';
}

/**
 * Returns an outage from `telemetry.ts` to `endMs`. If it has really begun, a load above the profile
 * is assumed to continue, so that the estimate is too short rather than too long.
 */
function buildImmediateOutage({ ts, gridOnline, loadPowerKW, powerKW }, endMs) {
  const presentLoadKW = loadPowerKW ?? -(powerKW ?? 0);
  return { startMs: Date.parse(ts), endMs, minLoadKW: gridOnline === false ? presentLoadKW : 0 };
}

/** Forecasts with the grid off during `windows`. A grid loss outside the schedule never ends. */
function forecastWithWindows(inputs, windows) {
  const { site, telemetry, outages } = inputs;
  const chargeBeforeOutages = site.chargeBeforeOutages && telemetry.controlState === 'enabled';
  const startMs = Date.parse(telemetry.ts);
  const outageRanges = windows.map(toRange);
  if (telemetry.gridOnline === false) {
    const currentWindow = findCurrentWindow(outages.windows, startMs);
    const outageEndMs = currentWindow ? Date.parse(currentWindow.end) : Infinity;
    outageRanges.unshift(buildImmediateOutage(telemetry, outageEndMs));
  }
  const endMs = Math.max(startMs + DAY_MS, ...windows.map(window => Date.parse(window.end)));
  return forecastSoc(
    {
      ...inputs,
      site: { ...site, chargeBeforeOutages },
      telemetry: { ...telemetry, mode: getBaseMode(telemetry) },
      actions: listActions(inputs),
    },
    { outageRanges, endMs },
  );
}

function assessWindow(window, steps, { cutoffSocPct, socMin }) {
  const windowSteps = steps.filter(step => getOverlapMs(step, toRange(window)) > 0);
  const shortfallMs = windowSteps.reduce((sumMs, step) => sumMs + step.endMs - step.settledAtMs, 0);
  if (shortfallMs >= MINUTE_MS) {
    return { window, status: 'short', shortfallMs };
  }
  const { endSocPct } = windowSteps[windowSteps.length - 1];
  const usedPct = windowSteps[0].startSocPct - endSocPct;
  const isTight = endSocPct - (cutoffSocPct ?? socMin) < usedPct * TIGHT_SPARE_SHARE;
  return { window, status: isTight ? 'tight' : 'covered', shortfallMs: 0 };
}

/**
 * Returns how long the battery supplies the load if the grid is off from `telemetry.ts`, at most
 * FORECAST_HORIZON_MS; null with too little data.
 */
export function estimateBackupTimeMs(inputs) {
  if (!canForecast(inputs)) {
    return null;
  }
  const startMs = Date.parse(inputs.telemetry.ts);
  const endMs = startMs + FORECAST_HORIZON_MS;
  const outageRanges = [buildImmediateOutage(inputs.telemetry, endMs)];
  const steps = forecastSoc(inputs, { outageRanges, endMs });
  return (steps.find(step => step.settledAtMs < step.endMs)?.settledAtMs ?? endMs) - startMs;
}

/**
 * Lists `{window, status: covered|tight|short, shortfallMs}` for each window that has not ended.
 * The list is empty with too little data, and during a grid loss whose end is unknown.
 */
export function assessOutageCoverage(inputs) {
  if (!canForecast(inputs)) {
    return [];
  }
  const { telemetry, outages } = inputs;
  const startMs = Date.parse(telemetry.ts);
  const windows = listRemainingWindows(outages.windows, startMs);
  const isUnscheduled = telemetry.gridOnline === false && !findCurrentWindow(windows, startMs);
  if (windows.length === 0 || isUnscheduled) {
    return [];
  }
  // A possible window may not happen, so it does not count against the planned ones after it.
  const stepsByKind = {
    planned: forecastWithWindows(inputs, listPlannedWindows(windows)),
    possible: forecastWithWindows(inputs, windows),
  };
  return windows.map(window => assessWindow(window, stepsByKind[window.kind], telemetry));
}

/**
 * Returns the coverage of the first planned window that `proposedAction` (`{start, end, action,
 * powerKW}`) leaves short, or shorter than it was; null if there is none.
 */
export function findOutageUncoveredBy(proposedAction, inputs) {
  const baseline = assessOutageCoverage(inputs);
  const coverage = assessOutageCoverage({ ...inputs, proposedAction }).find(
    ({ window, shortfallMs }, index) =>
      window.kind === 'planned' && shortfallMs >= baseline[index].shortfallMs + MINUTE_MS,
  );
  return coverage ?? null;
}

/** Returns when the SOC is next expected to fall below `thresholdPct`, or null. */
export function predictLowSocMs(thresholdPct, inputs) {
  if (!canForecast(inputs)) {
    return null;
  }
  const lowSocPct = thresholdPct - SOC_TOLERANCE_PCT;
  const step = forecastWithWindows(inputs, listPlannedWindows(inputs.outages.windows)).find(
    ({ startSocPct, endSocPct }) => startSocPct >= lowSocPct && endSocPct < lowSocPct,
  );
  if (!step) {
    return null;
  }
  const elapsedShare = (step.startSocPct - thresholdPct) / (step.startSocPct - step.endSocPct);
  return Math.round(step.startMs + (step.settledAtMs - step.startMs) * elapsedShare);
}
