import { addDays, KYIV_TIME_ZONE, SECOND_MS, toInstantMs, toIsoString } from '@komora/domain/time';

// Each renderer writes the days of fakeOutageSchedule.js in one operator's real format.

const YASNO_STATUSES = {
  scheduled: 'ScheduleApplies',
  noOutages: 'NoOutages',
  unpublished: 'WaitingForSchedule',
  emergency: 'EmergencyShutdowns',
};

// Keyed by the kinds of the hour's two halves.
const DTEK_HOUR_CODES = {
  'planned planned': 'no',
  'planned on': 'first',
  'on planned': 'second',
  'possible possible': 'maybe',
  'possible on': 'mfirst',
  'on possible': 'msecond',
};

const HALF_HOUR_STARTS = Array.from({ length: 48 }, (_, index) => index * 30);

const dayAndMonthFormat = new Intl.DateTimeFormat('uk', {
  day: 'numeric',
  month: 'long',
  timeZone: 'UTC',
});

export const CHALLENGE_PAGE =
  '<html><head><script src="/_Incapsula_Resource?SWJIYLWA=0"></script></head></html>';

function formatTime(minuteOfDay) {
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}

function formatRanges(ranges, formatRange) {
  return ranges.map(range =>
    formatRange(formatTime(range.startMinute), formatTime(range.endMinute)),
  );
}

function getKindAt(ranges, minute) {
  return (
    ranges.find(range => range.startMinute <= minute && minute < range.endMinute)?.kind ?? 'on'
  );
}

function listPublishedDays(days) {
  return days.filter(day => day.status === 'scheduled' || day.status === 'noOutages');
}

export function renderYasnoReply(days) {
  const renderDay = ({ date, status, rows }, rowIndex) => ({
    date: `${date}T00:00:00+02:00`,
    status: YASNO_STATUSES[status],
    slots: rows[rowIndex].ranges.map(({ startMinute, endMinute, kind }) => ({
      start: startMinute,
      end: endMinute,
      type: kind === 'planned' ? 'Definite' : 'Possible',
    })),
  });
  const entries = days[0].rows.map(({ group }, rowIndex) => [
    group,
    { today: renderDay(days[0], rowIndex), tomorrow: renderDay(days[1], rowIndex) },
  ]);
  return JSON.stringify(Object.fromEntries(entries));
}

function renderDtekHours(ranges) {
  const entries = Array.from({ length: 24 }, (_, hour) => {
    const halves = [0, 30].map(minute => getKindAt(ranges, hour * 60 + minute));
    return [hour + 1, DTEK_HOUR_CODES[halves.join(' ')] ?? 'yes'];
  });
  return Object.fromEntries(entries);
}

export function renderDtekPage(days) {
  const entries = listPublishedDays(days).map(({ date, rows }) => [
    toInstantMs(date, 0, KYIV_TIME_ZONE) / SECOND_MS,
    Object.fromEntries(rows.map(({ group, ranges }) => [`GPV${group}`, renderDtekHours(ranges)])),
  ]);
  const fact = { data: entries.length > 0 ? Object.fromEntries(entries) : [] };
  const notice = days[0].status === 'emergency' ? 'Введені екстрені відключення.' : '';
  return `<html><body><div class="m-attention__text"><p>${notice}</p></div>
<script>DisconSchedule.showTableFact = true
DisconSchedule.fact = ${JSON.stringify(fact)}</script></body></html>`;
}

function renderKharkivSchedule({ date, rows }) {
  const lines = rows.map(({ group, ranges }) => {
    const hours = formatRanges(ranges, (start, end) => `${start}-${end}`).join('; ');
    return `${group} ${hours || 'не вимикаються'}`;
  });
  return [
    `${dayAndMonthFormat.format(Date.parse(date))} діятимуть графіки погодинних відключень.`,
    'Години відсутності електропостачання:',
    ...lines,
  ].join('<br/>');
}

export function renderKharkivPage(days) {
  const [today] = days;
  const toPostedAtMs = (dayOffset, hour) =>
    toInstantMs(addDays(today.date, dayOffset), hour * 60, KYIV_TIME_ZONE);
  const posts = [
    { postedAtMs: toPostedAtMs(-2, 12), text: 'Передайте показання лічильника.' },
    ...listPublishedDays(days).map(day => ({
      postedAtMs: toPostedAtMs(-1, 20),
      text: renderKharkivSchedule(day),
    })),
  ];
  if (today.status === 'emergency') {
    posts.push({ postedAtMs: toPostedAtMs(0, 0), text: 'Застосовано аварійні відключення' });
  }
  return posts
    .map(
      ({ postedAtMs, text }, index) => `<div data-post="kharkivenergy/${index + 1}">
<div class="tgme_widget_message_text js-message_text">${text}</div>
<time datetime="${toIsoString(postedAtMs)}"></time></div>`,
    )
    .join('\n');
}

export function renderLvivItem(day, name) {
  const lines = listPublishedDays([day]).flatMap(({ date, rows }) => [
    `Графік погодинних відключень на ${date.split('-').reverse().join('.')}`,
    ...rows.map(({ group, ranges }) => {
      const hours = formatRanges(ranges, (start, end) => `з ${start} до ${end}`).join(', ');
      return `Група ${group}. ${hours ? `Електроенергії немає ${hours}` : 'Електроенергія є'}.`;
    }),
  ]);
  return JSON.stringify({ name, rawHtml: lines.map(line => `<p>${line}</p>`).join('') });
}

export function renderLvivMenus([today, tomorrow]) {
  const items = [renderLvivItem(today, 'Today'), renderLvivItem(tomorrow, 'Tomorrow')];
  return `{"hydra:member":[{"menuItems":[${items.join()}]}]}`;
}

export function renderMykolaivQueues([today]) {
  return JSON.stringify(today.rows.map(({ group }, id) => ({ id, name: group })));
}

export function renderMykolaivTimeSeries() {
  const periods = HALF_HOUR_STARTS.map((minute, id) => ({
    id,
    start: `${formatTime(minute)}:00`,
    end: `${formatTime((minute + 30) % 1440)}:00`,
  }));
  return JSON.stringify(periods);
}

export function renderMykolaivSchedule(days) {
  const types = { planned: 'OFF', possible: 'PROBABLY_OFF' };
  const schedules = listPublishedDays(days).map(({ date, rows }) => ({
    from: toIsoString(toInstantMs(date, 0, KYIV_TIME_ZONE)),
    series: rows
      .flatMap(({ ranges }, queueId) =>
        HALF_HOUR_STARTS.map((minute, periodId) => ({
          outage_queue_id: queueId,
          time_series_id: periodId,
          type: types[getKindAt(ranges, minute)],
        })),
      )
      .filter(row => row.type),
  }));
  return JSON.stringify(schedules);
}
