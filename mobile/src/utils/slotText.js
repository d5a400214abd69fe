import { describeRequestedPower } from './commandText';
import { getRequestFailure } from './requestFailure';
import { joinParts } from './text';

export function describeSlotPower(format, { action, powerKW }, site) {
  return action === 'idle' ? null : describeRequestedPower(format, { type: action, powerKW }, site);
}

/** Returns "Charge 2.0 kW", "Discharge up to 2.0 kW" or "Idle". */
export function describeSlotAction(format, slot, site) {
  const parts = [format.t(`common.actions.${slot.action}`), describeSlotPower(format, slot, site)];
  return parts.filter(Boolean).join(' ');
}

/** Returns the sentence that explains a slot's result, or null if it simply ran. */
export function describeSlotResult({ t }, { message }) {
  return message ? t([`schedule.slotReasons.${message}`, 'schedule.slotReasons.UNKNOWN']) : null;
}

/** Returns a list row's text: the action with its measured energy, or its power and why it did not run. */
export function summarizeSlot(format, slot, site) {
  const { t, formatEnergy } = format;
  if (slot.status === 'done' && slot.energyKWh > 0) {
    return joinParts(t(`common.actions.${slot.action}`), formatEnergy(slot.energyKWh));
  }
  const origin = slot.origin === 'user' && t('schedule.custom');
  const lines = [
    joinParts(describeSlotAction(format, slot, site), origin),
    describeSlotResult(format, slot),
  ];
  return lines.filter(Boolean).join('\n');
}

export function describePlanReason(format, { code, params }) {
  return format.t([`schedule.planReasons.${code}`, 'schedule.planReasons.UNKNOWN'], {
    price: format.formatPrice(params.priceUahPerKWh),
    time: params.outageStart && format.formatTime(params.outageStart),
  });
}

/** Returns `{title, message}` for a slot rule's `{code, params}`. */
export function describeSlotViolation({ t, formatTime, formatTimeRange }, { code, params }) {
  const options =
    code === 'SLOT_OVERLAP'
      ? {
          context: params.action,
          range: formatTimeRange(params.start, params.end),
          time: formatTime(params.end),
        }
      : { replace: params };
  return {
    title: t([`schedule.errors.${code}.title`, 'schedule.errors.UNKNOWN.title'], options),
    message: t([`schedule.errors.${code}.message`, 'common.statusAdvice.failed'], options),
  };
}

/** Returns `{title, message}` for a serialised ApiError. */
export function describeScheduleError(format, error) {
  if (error.kind === 'http') {
    return describeSlotViolation(format, { code: error.code, params: error.details });
  }
  return {
    title: format.t('schedule.errors.UNKNOWN.title'),
    message: format.t(`common.statusAdvice.${getRequestFailure(error)}`),
  };
}
