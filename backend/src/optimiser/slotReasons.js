import { calculateMeanPrice } from '@komora/domain/prices';
import { toIsoString, toRange } from '@komora/domain/time';

function explainCharge(slot, { slots, forecast, scenario }) {
  const { startMs } = toRange(slot);
  const socPct = Math.round(forecast.find(step => step.startMs === startMs).startSocPct);
  const nextDischarge = slots.find(
    ({ action, start }) => action === 'discharge' && start > slot.start,
  );
  const heldUntilMs = nextDischarge ? Date.parse(nextDischarge.start) : Infinity;

  if (startMs < Date.parse(scenario.outages.emergencyUntil)) {
    return { code: 'EMERGENCY_RESERVE' };
  }
  const unmetReserve = scenario.reserves.find(
    reserve =>
      reserve.startMs > startMs && reserve.startMs < heldUntilMs && socPct < reserve.targetSocPct,
  );
  if (unmetReserve) {
    return { code: 'OUTAGE_RESERVE', outageStart: toIsoString(unmetReserve.startMs) };
  }
  if (socPct < scenario.telemetry.socMin) {
    return { code: 'BELOW_MINIMUM' };
  }
  return { code: nextDischarge ? 'LOW_PRICE' : 'RESTORE_CHARGE' };
}

/** Returns why `plan` holds `slot` as `{code, params}`, for the app to put into words. */
export function explainSlot(slot, plan) {
  const { code, ...params } =
    slot.action === 'charge' ? explainCharge(slot, plan) : { code: 'HIGH_PRICE' };
  const priceUahPerKWh = calculateMeanPrice(plan.scenario.prices, toRange(slot));
  return { code, params: { ...params, priceUahPerKWh } };
}
