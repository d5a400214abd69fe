/** Share of energy that survives one conversion between the grid side and the battery. */
export const ONE_WAY_EFFICIENCY = 0.95;

/**
 * Estimates the result of a manual charge or discharge that starts now: the final SOC and the
 * grid-side energy. The action stops at the SOC limit, and without export permission discharge
 * covers only the load.
 */
export function estimateActionResult({ type, powerKW, durationMin }, { site, telemetry }) {
  const { socPct, socMin, socMax, loadPowerKW, chargeLimitKW, dischargeLimitKW } = telemetry;
  const durationHours = durationMin / 60;
  const kWhPerPct = site.capacityKWh / 100;

  if (type === 'charge') {
    const effectivePowerKW = Math.min(powerKW, chargeLimitKW ?? Infinity);
    const headroomKWh = (Math.max(0, socMax - socPct) * kWhPerPct) / ONE_WAY_EFFICIENCY;
    const energyKWh = Math.min(effectivePowerKW * durationHours, headroomKWh);
    const finalSocPct = socPct + (energyKWh * ONE_WAY_EFFICIENCY) / kWhPerPct;
    return { effectivePowerKW, energyKWh, finalSocPct };
  }

  const demandKW = site.exportAllowed ? Infinity : (loadPowerKW ?? Infinity);
  const effectivePowerKW = Math.min(powerKW, dischargeLimitKW ?? Infinity, demandKW);
  const availableKWh = Math.max(0, socPct - socMin) * kWhPerPct * ONE_WAY_EFFICIENCY;
  const energyKWh = Math.min(effectivePowerKW * durationHours, availableKWh);
  const finalSocPct = socPct - energyKWh / ONE_WAY_EFFICIENCY / kWhPerPct;
  return { effectivePowerKW, energyKWh, finalSocPct };
}
