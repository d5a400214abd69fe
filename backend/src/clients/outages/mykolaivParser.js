import { array, number, object, string } from 'yup';
import { createFormatError, instantSchema, parseJson, validatePayload } from '../payloads.js';
import { buildDay, buildSchedule, getDateOfMidnight, parseTimeRange } from './scheduleDays.js';

const KIND_BY_ROW_TYPE = {
  OFF: 'planned',
  SURE_OFF: 'planned',
  PROBABLY_OFF: 'possible',
  ENABLE: null,
};

const idSchema = number().integer().required();
const timeSchema = string()
  .matches(/^\d{2}:\d{2}(:\d{2})?$/)
  .required();
const rowSchema = object({
  outage_queue_id: idSchema,
  time_series_id: idSchema,
  type: string().oneOf(Object.keys(KIND_BY_ROW_TYPE)).required(),
});
const payloadSchema = object({
  schedules: array(object({ from: instantSchema, series: array(rowSchema).required() })).required(),
  queues: array(object({ id: idSchema, name: string().required() }))
    .min(1)
    .required(),
  timeSeries: array(object({ id: idSchema, start: timeSchema, end: timeSchema })).required(),
});

function findById(catalogue, id, fieldName) {
  const entry = catalogue.find(candidate => candidate.id === id);
  if (!entry) {
    throw createFormatError(`${fieldName} ${id} is not in its catalogue`);
  }
  return entry;
}

function parseDate({ from, series }, { queues, timeSeries }) {
  const date = getDateOfMidnight(from);
  const ranges = series.map(row => {
    const { start, end } = findById(timeSeries, row.time_series_id, 'time_series_id');
    return {
      group: findById(queues, row.outage_queue_id, 'outage_queue_id').name,
      kind: KIND_BY_ROW_TYPE[row.type],
      ...parseTimeRange(start, end),
    };
  });
  return queues.map(({ name: group }) =>
    buildDay({ group, date, ranges: ranges.filter(range => range.kind && range.group === group) }),
  );
}

/** Parses Mykolaivoblenergo's active schedule, whose ids the two catalogue replies resolve. */
export function parseMykolaivSchedule(text, { queuesText, timeSeriesText, nowMs }) {
  const payload = validatePayload(payloadSchema, {
    schedules: parseJson(text),
    queues: parseJson(queuesText),
    timeSeries: parseJson(timeSeriesText),
  });
  return buildSchedule(
    payload.schedules.flatMap(schedule => parseDate(schedule, payload)),
    { fallbackGroups: payload.queues.map(queue => queue.name), nowMs },
  );
}
