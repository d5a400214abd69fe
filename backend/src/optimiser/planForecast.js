import { ceilToQuarterHour, isSlotActive } from '@komora/domain/slots';
import { forecastSoc } from '@komora/domain/socForecast';
import { HOUR_MS, getOverlapMs, toIsoString, toRange } from '@komora/domain/time';

const UNSCHEDULED_OUTAGE_DURATION_MS = 4 * HOUR_MS;

export function canForecastSoc({ socPct, socMin, socMax }) {
  return ![socPct, socMin, socMax].includes(null);
}

/** Adds a window for a grid loss that no schedule announced, whose end is unknown. */
export function addUnscheduledOutage(outages, { telemetry, nowMs }) {
  const isScheduled = outages.windows
    .map(toRange)
    .some(({ startMs, endMs }) => startMs <= nowMs && nowMs < endMs);
  if (telemetry.gridOnline !== false || isScheduled) {
    return outages;
  }
  const end = toIsoString(ceilToQuarterHour(nowMs + UNSCHEDULED_OUTAGE_DURATION_MS));
  return { ...outages, windows: [{ start: toIsoString(nowMs), end }, ...outages.windows] };
}

/** Forecasts the site in Arbitrage mode until `endMs`, with its fixed slots and `plannedSlots`. */
export function forecastPlan({ site, telemetry, outages, slots, nowMs }, plannedSlots, endMs) {
  return forecastSoc(
    {
      site,
      telemetry: { ...telemetry, mode: 'arbitrage', ts: toIsoString(nowMs) },
      loadProfileKW: getExpectedLoadKW({ telemetry, outages }),
      outages: {
        ...outages,
        windows: outages.windows.map(window => ({ ...window, kind: 'planned' })),
      },
      actions: [...slots, ...plannedSlots.map(slot => ({ ...slot, origin: 'optimiser' }))],
    },
    { outageRanges: outages.windows.map(toRange), endMs },
  );
}

/** Returns the load by local hour. Until a profile is measured, the present load stands for it. */
export function getExpectedLoadKW({ telemetry, outages }) {
  const loadsKW = outages.loadProfileKW ?? Array(24).fill(telemetry.loadPowerKW ?? 0);
  return loadsKW.map(loadKW => Math.max(0, loadKW));
}

/** Returns the SOC that `plannedSlots` lead to at `instantMs`, which is after `scenario.nowMs`. */
export function forecastSocAt(scenario, plannedSlots, instantMs) {
  return forecastPlan(scenario, plannedSlots, instantMs).at(-1).endSocPct;
}

/** Returns the corners `{ts, socPct}` of the SOC's path through the steps of `forecast`. */
export function toSocCurve(forecast) {
  const toPoint = (instantMs, socPct) => ({
    ts: toIsoString(instantMs),
    socPct: Number(socPct.toFixed(1)),
  });
  const points = forecast.flatMap(({ startMs, settledAtMs, endMs, endSocPct }) => {
    const settlesEarly = startMs < settledAtMs && settledAtMs < endMs;
    return (settlesEarly ? [settledAtMs, endMs] : [endMs]).map(ms => toPoint(ms, endSocPct));
  });
  return [toPoint(forecast[0].startMs, forecast[0].startSocPct), ...points];
}

/** Lists the `{start, end, energyKWh}` that `slot` moves in `forecast`, none across a full hour. */
export function listExpectedFlows(forecast, slot) {
  const slotRange = toRange(slot);
  return forecast
    .filter(step => step.cause === 'action' && getOverlapMs(step, slotRange) > 0)
    .map(({ startMs, settledAtMs, energyKWh }) => ({
      start: toIsoString(startMs),
      end: toIsoString(settledAtMs),
      energyKWh: Number(energyKWh.toFixed(3)),
    }))
    .filter(flow => flow.energyKWh > 0);
}

/** Returns the slots of `inputs` that have not begun, each with its `expectedFlows`. */
export function forecastFutureSlots(inputs) {
  const slots = inputs.slots.filter(isSlotActive);
  const outages = addUnscheduledOutage(inputs.outages, inputs);
  const endMs = Math.max(inputs.nowMs, ...slots.map(({ end }) => Date.parse(end)));
  const forecast = forecastPlan({ ...inputs, slots, outages }, [], endMs);
  return slots
    .filter(({ start }) => Date.parse(start) > inputs.nowMs)
    .map(slot => ({ ...slot, expectedFlows: listExpectedFlows(forecast, slot) }));
}
