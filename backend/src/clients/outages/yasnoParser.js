import { array, number, object, string } from 'yup';
import { createFormatError, instantSchema, parseJson, validatePayload } from '../payloads.js';
import {
  buildDay,
  buildRecordSchema,
  buildSchedule,
  getDateOfMidnight,
  MINUTES_PER_DAY,
} from './scheduleDays.js';

const KIND_BY_SLOT_TYPE = { Definite: 'planned', Possible: 'possible', NotPlanned: null };

// These statuses come with no slots, or with provisional ones that are not in force.
const DAY_STATUS_BY_SOURCE_STATUS = {
  WaitingForSchedule: 'unpublished',
  EmergencyShutdowns: 'emergency',
  NoOutages: 'noOutages',
};

const minuteSchema = number().integer().min(0).max(MINUTES_PER_DAY).required();
const slotSchema = object({
  start: minuteSchema,
  end: minuteSchema,
  type: string().oneOf(Object.keys(KIND_BY_SLOT_TYPE)).required(),
});
const daySchema = object({
  date: instantSchema,
  status: string()
    .oneOf(['ScheduleApplies', ...Object.keys(DAY_STATUS_BY_SOURCE_STATUS)])
    .required(),
  slots: array(slotSchema).required(),
});
const payloadSchema = buildRecordSchema(
  object({ today: daySchema.required(), tomorrow: daySchema }).typeError(
    'key "${path}" must hold a group with today and tomorrow',
  ),
);

function parseDay(group, { date: localMidnight, status, slots }) {
  // Shortly after midnight `today` can still be yesterday, so only `date` identifies the day.
  const date = getDateOfMidnight(localMidnight);
  if (status !== 'ScheduleApplies') {
    return buildDay({ group, date, status: DAY_STATUS_BY_SOURCE_STATUS[status] });
  }
  const ranges = slots
    .map(({ start, end, type }) => ({
      startMinute: start,
      endMinute: end,
      kind: KIND_BY_SLOT_TYPE[type],
    }))
    .filter(range => range.kind);
  return buildDay({ group, date, ranges });
}

/** Parses the reply of YASNO's planned-outages endpoint. */
export function parseYasnoSchedule(text, { nowMs }) {
  const groupEntries = Object.entries(validatePayload(payloadSchema, parseJson(text)));
  if (groupEntries.length === 0) {
    throw createFormatError('the payload has no groups');
  }
  const days = groupEntries.flatMap(([group, { today, tomorrow }]) =>
    [today, tomorrow].filter(Boolean).map(day => parseDay(group, day)),
  );
  return buildSchedule(days, { nowMs });
}
