import { HOUR_MS, MINUTE_MS, SECOND_MS, toIsoString } from '@komora/domain/time';

const COMMAND_LATENCY_MS = SECOND_MS;
// Not a divisor of the 10 s poll interval, so consecutive polls read different values.
const RIPPLE_PERIOD_MS = 47 * SECOND_MS;

/** Returns the requested power and the SOC at which it stops. */
function getPowerTarget(battery) {
  const { gridOnline, runningAction, mode, loadPowerKW, socMin, socMax, cutoffSocPct } = battery;
  if (!gridOnline) {
    return { powerKW: -loadPowerKW, stopSocPct: cutoffSocPct };
  }
  if (runningAction?.type === 'charge') {
    return { powerKW: runningAction.powerKW, stopSocPct: socMax };
  }
  if (runningAction?.type === 'discharge') {
    return { powerKW: -runningAction.powerKW, stopSocPct: socMin };
  }
  return { powerKW: mode === 'selfConsumption' ? -loadPowerKW : 0, stopSocPct: socMin };
}

function getPowerKW(battery) {
  const { powerKW, stopSocPct } = getPowerTarget(battery);
  return Math.sign(stopSocPct - battery.socPct) === Math.sign(powerKW) ? powerKW : 0;
}

function integrateSoc(battery, site, untilMs) {
  const elapsedHours = Math.max(0, untilMs - battery.updatedAtMs) / HOUR_MS;
  const changePct = (100 * getPowerKW(battery) * elapsedHours) / site.capacityKWh;
  const { stopSocPct } = getPowerTarget(battery);
  const reachesStop = Math.abs(changePct) > Math.abs(stopSocPct - battery.socPct);
  battery.socPct = reachesStop ? stopSocPct : battery.socPct + changePct;
  battery.updatedAtMs = untilMs;
}

function advanceBattery(battery, site, nowMs) {
  const endsAtMs = Date.parse(battery.runningAction?.endsAt);
  if (endsAtMs <= nowMs) {
    integrateSoc(battery, site, endsAtMs);
    battery.mode = battery.runningAction.priorMode ?? battery.mode;
    battery.runningAction = null;
  }
  integrateSoc(battery, site, nowMs);
}

function applyCommand(battery, command, nowMs) {
  if (command.type === 'setLimits') {
    Object.assign(battery, { socMin: command.socMin, socMax: command.socMax });
  } else if (command.type === 'setMode') {
    Object.assign(battery, { mode: command.mode, runningAction: null });
  } else {
    battery.runningAction = {
      type: command.type,
      origin: 'manual',
      powerKW: command.powerKW,
      startedAt: toIsoString(nowMs),
      endsAt: toIsoString(nowMs + command.durationMin * MINUTE_MS),
      priorMode: battery.runningAction?.priorMode ?? battery.mode,
      suspendedReason: null,
    };
    battery.mode = 'manual';
  }
}

function resolveCommand(state, site, command, nowMs) {
  const status = state.commandOutcome;
  const resolvedAtMs =
    status === 'timedOut'
      ? Date.parse(command.expiresAt)
      : Date.parse(command.createdAt) + COMMAND_LATENCY_MS;
  if (nowMs < resolvedAtMs) {
    return;
  }
  const reason = status === 'rejected' ? 'DEVICE_WRITE_FAILED' : null;
  Object.assign(command, { status, reason, resolvedAt: toIsoString(resolvedAtMs) });
  if (status === 'confirmed') {
    advanceBattery(state.batteries[site.id], site, resolvedAtMs);
    applyCommand(state.batteries[site.id], command, resolvedAtMs);
  }
}

export function findPendingCommand(state, siteId) {
  return state.commands.find(command => command.siteId === siteId && command.status === 'pending');
}

/** Resolves due commands and moves every online battery forward to `clock.now()`. */
export function advanceSites({ state, clock }) {
  for (const site of state.sites) {
    const pendingCommand = findPendingCommand(state, site.id);
    if (pendingCommand) {
      resolveCommand(state, site, pendingCommand, clock.now());
    }
    if (state.batteries[site.id].online) {
      advanceBattery(state.batteries[site.id], site, clock.now());
    }
  }
}

function roundTo(value, digitCount) {
  return Number(value.toFixed(digitCount));
}

export function getTelemetry(state, site) {
  const battery = state.batteries[site.id];
  const { updatedAtMs, telemetryOverrides, runningAction, ...fields } = battery;
  const ripple = Math.sin((2 * Math.PI * updatedAtMs) / RIPPLE_PERIOD_MS);
  const powerKW = getPowerKW(battery) * (1 + 0.015 * ripple);
  const voltageV = 50.2 + 0.036 * battery.socPct + 0.2 * powerKW + 0.2 * ripple;
  const tempC = battery.tempC + 0.1 * ripple;
  return {
    ...fields,
    siteId: site.id,
    ts: toIsoString(updatedAtMs),
    socPct: roundTo(battery.socPct, 1),
    voltageV: roundTo(voltageV, 1),
    currentA: roundTo((1000 * powerKW) / voltageV, 1),
    powerKW: roundTo(powerKW, 2),
    tempC: roundTo(tempC, 1),
    cellTempMinC: roundTo(tempC - 1.8, 1),
    cellTempMaxC: roundTo(tempC + 1.2, 1),
    inverterTempC: roundTo(tempC + 8.7, 1),
    sohPct: 98,
    chargeLimitKW: site.maxPowerKW,
    dischargeLimitKW: site.maxPowerKW,
    temperatureConditions: [],
    runningAction: runningAction && {
      ...runningAction,
      suspendedReason: battery.gridOnline ? runningAction.suspendedReason : 'GRID_OFFLINE',
    },
    ...telemetryOverrides,
  };
}
