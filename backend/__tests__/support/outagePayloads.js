import { KYIV_TIME_ZONE, toWallClock } from '@komora/domain/time';
import { flattenSchedule } from '../../src/clients/outages/scheduleDays.js';

export const NOW_MS = Date.parse('2027-01-12T12:00:00+02:00');
export const FORMAT_ERROR = { name: 'SourceError', code: 'UNKNOWN_FORMAT' };
export const CHALLENGE_PAGE = '<html><script src="/_Incapsula_Resource?a=1"></script></html>';

/** Lists one group's merged windows as "DD HH:mm/DD HH:mm kind" in Kyiv time. */
export function describeWindows(schedule, group = '1.1') {
  const formatInstant = instant =>
    toWallClock(Date.parse(instant), KYIV_TIME_ZONE).format('DD HH:mm');
  return flattenSchedule(schedule)
    .windows.filter(window => window.group === group)
    .map(({ start, end, kind }) => `${formatInstant(start)}/${formatInstant(end)} ${kind}`);
}

export function getDayStatus(schedule, date = '2027-01-12', group = '1.1') {
  return schedule.days.find(day => day.date === date && day.group === group).status;
}

/** `slots` are `[start, end, type]`. */
export function buildYasnoDay(date, slots, status = 'ScheduleApplies') {
  return {
    date: `${date}T00:00:00+02:00`,
    status,
    slots: slots.map(([start, end, type = 'Definite']) => ({ start, end, type })),
  };
}

export function buildYasnoReply(today, tomorrow) {
  return JSON.stringify({ 1.1: { today, tomorrow, updatedOn: '2027-01-11T19:00:00+00:00' } });
}

/** `codesByMidnight` maps an ISO midnight to the hours of group 1.1 that are not `yes`. */
export function buildDtekFact(codesByMidnight) {
  const allOn = Object.fromEntries(Array.from({ length: 24 }, (_, hour) => [hour + 1, 'yes']));
  const days = Object.entries(codesByMidnight).map(([midnight, codeByHour]) => [
    Date.parse(midnight) / 1000,
    { 'GPV1.1': { ...allOn, ...codeByHour } },
  ]);
  return { data: days.length > 0 ? Object.fromEntries(days) : [], update: '07.01.2027 08:00' };
}

export function buildDtekPage(codesByMidnight, notice = '') {
  return `<html><script src="/_Incapsula_Resource?a=1"></script>
<div class="m-attention__text"><p>${notice}</p></div>
<script>DisconSchedule.preset = {"note":"a \\" and a } in a string","data":{"GPV1.1":{}}}
DisconSchedule.fact = ${JSON.stringify(buildDtekFact(codesByMidnight))}
DisconSchedule.showTableFact = true</script></html>`;
}

export function buildKharkivScheduleText(introduction, ...rows) {
  return [
    `${introduction} діятимуть графіки погодинних відключень (ГПВ).`,
    'Години відсутності електропостачання по чергам:',
    ...rows,
    'Для промисловості з 08:00 до 22:00 діятимуть графіки обмеження потужності (ГОП).',
  ].join('\n');
}

/** `posts` are `[Kyiv winter time, text]`. */
export function buildKharkivPage(posts) {
  return posts
    .map(
      ([postedAt, text], index) => `<div data-post="kharkivenergy/${index + 1}">
<div class="tgme_widget_message_text js-message_text">${text.replaceAll('\n', '<br/>')}</div>
<time datetime="${postedAt}:00+02:00"></time></div>`,
    )
    .join('');
}

export function buildLvivItem(revisionTime, ...rows) {
  const lines = [
    '<b>Графік погодинних відключень на 12.01.2027</b>',
    `<b>Інформація станом на ${revisionTime} 12.01.2027</b>`,
    ...rows,
  ];
  return { name: 'Today', description: '', rawHtml: lines.map(line => `<p>${line}</p>`).join('') };
}

export const MYKOLAIV_CATALOGUES = {
  queuesText: '[{"id":14,"name":"1.1"},{"id":15,"name":"1.2"}]',
  timeSeriesText: JSON.stringify([
    { id: 46, start: '22:30:00', end: '23:00:00' },
    { id: 47, start: '23:00:00', end: '23:30:00' },
    { id: 48, start: '23:30:00', end: '00:00:00' },
  ]),
};

/** `typeByPeriodId` holds the rows of group 1.1 on 12 January. */
export function buildMykolaivReply(typeByPeriodId) {
  const series = Object.entries(typeByPeriodId).map(([periodId, type]) => ({
    outage_queue_id: 14,
    time_series_id: Number(periodId),
    type,
  }));
  return JSON.stringify([{ from: '2027-01-11T22:00:00.000000Z', series }]);
}
