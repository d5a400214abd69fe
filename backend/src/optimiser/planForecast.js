import { forecastSoc } from '@komora/domain/socForecast';
import { toIsoString, toRange } from '@komora/domain/time';

/** Forecasts the site in Arbitrage mode until `endMs`, with its fixed slots and `plannedSlots`. */
function forecastPlan({ site, telemetry, outages, slots, nowMs }, plannedSlots, endMs) {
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

/** Returns the corners `{ts, socPct}` of the SOC's path over the horizon. */
export function forecastSocCurve(scenario, plannedSlots) {
  const toPoint = (instantMs, socPct) => ({
    ts: toIsoString(instantMs),
    socPct: Number(socPct.toFixed(1)),
  });
  const points = forecastPlan(scenario, plannedSlots, scenario.range.endMs).flatMap(
    ({ startMs, settledAtMs, endMs, endSocPct }) => {
      const settlesEarly = startMs < settledAtMs && settledAtMs < endMs;
      return (settlesEarly ? [settledAtMs, endMs] : [endMs]).map(ms => toPoint(ms, endSocPct));
    },
  );
  return [toPoint(scenario.nowMs, scenario.telemetry.socPct), ...points];
}
