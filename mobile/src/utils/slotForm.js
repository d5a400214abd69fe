import { ACTIONS } from '@komora/domain/commands';
import { validateSlot } from '@komora/domain/slots';
import { toWallClock } from '@komora/domain/time';
import { number, object, string } from 'yup';
import { buildPeriod, toInstants } from './clockPeriod';

// Form values are `{action, powerKW, period: {startMinute, endMinute}}` in the site's wall-clock
// time. `context` is `{slotId, date, site, slots, nowMs}`.

const DEFAULT_DURATION_MIN = 120;

export function toSlot({ action, powerKW, period }, { slotId, date, site }) {
  return { id: slotId, ...toInstants(period, date, site.timezone), action, powerKW };
}

function findViolation(values, context) {
  return validateSlot(toSlot(values, context), context);
}

/** The message of a `period` error is the domain's `{code, params}`, translated when shown. */
export const slotFormSchema = object({
  action: string().oneOf(ACTIONS).required(),
  powerKW: number().positive().required(),
  period: object({ startMinute: number().required(), endMinute: number().required() }).test(
    'slotRules',
    (_period, { parent, options, createError }) => {
      const violation = findViolation(parent, options.context);
      return !violation || createError({ message: () => violation });
    },
  ),
});

function getDefaultPowerKW({ maxPowerKW }) {
  return Math.floor(maxPowerKW / 2) || maxPowerKW;
}

export function toFormValues({ start, end, action, powerKW }, site) {
  const [startMinute, endMinute] = [start, end]
    .map(instant => toWallClock(Date.parse(instant), site.timezone))
    .map(wallClock => wallClock.hour() * 60 + wallClock.minute());
  return {
    action,
    powerKW: powerKW || getDefaultPowerKW(site),
    period: { startMinute, endMinute },
  };
}

/** Proposes a two-hour charge from the first full hour of the day at which one is allowed. */
export function getNewSlotValues(context) {
  const candidates = Array.from({ length: 24 }, (_, hour) => ({
    action: 'charge',
    powerKW: getDefaultPowerKW(context.site),
    period: buildPeriod(hour * 60, DEFAULT_DURATION_MIN),
  }));
  return candidates.find(values => !findViolation(values, context)) ?? candidates[23];
}
