import { addDays, getLocalDate, MINUTE_MS, toWallClock } from '@komora/domain/time';
import dayjs from 'dayjs';
import 'dayjs/locale/uk';

// Keeps a line from breaking after the dash of a range.
const WORD_JOINER = '\u2060';
const RELATIVE_DAYS = { yesterday: -1, today: 0, tomorrow: 1 };

export function padTwoDigits(number) {
  return String(number).padStart(2, '0');
}

export function formatMinuteOfDay(minuteOfDay) {
  return `${padTwoDigits(Math.floor(minuteOfDay / 60))}:${padTwoDigits(minuteOfDay % 60)}`;
}

function toEpochMs(instant) {
  return new Date(instant).getTime();
}

/** An `instant` is an ISO string or epoch milliseconds; it is shown in the site's `timezone`. */
export function createTimeFormat({ t, language, timezone, todayDate }) {
  function formatTime(instant) {
    return toWallClock(toEpochMs(instant), timezone).format('HH:mm');
  }

  function formatTimeRange(start, end) {
    const endTime = formatTime(end);
    return `${formatTime(start)}–${WORD_JOINER}${endTime === '00:00' ? '24:00' : endTime}`;
  }

  /** Formats a YYYY-MM-DD date as "8 Jan". */
  function formatDayMonth(date) {
    return dayjs(date).locale(language).format('D MMM');
  }

  /** Formats a YYYY-MM-DD date as "8 Jan", with the year unless it is the current one. */
  function formatDate(date) {
    const isCurrentYear = dayjs(date).isSame(todayDate, 'year');
    return isCurrentYear ? formatDayMonth(date) : `${formatDayMonth(date)} ${dayjs(date).year()}`;
  }

  /** Returns "today", "yesterday", "tomorrow" or "8 Jan". */
  function formatDay(instant) {
    const date = getLocalDate(toEpochMs(instant), timezone);
    const dayName = Object.keys(RELATIVE_DAYS).find(
      name => addDays(todayDate, RELATIVE_DAYS[name]) === date,
    );
    return dayName ? t(`common.${dayName}`).toLowerCase() : formatDate(date);
  }

  function formatDateTime(instant) {
    return `${formatDay(instant)}, ${formatTime(instant)}`;
  }

  /** Returns the time alone for today, otherwise "12:47, 8 Jan". */
  function formatTimestamp(instant) {
    const date = getLocalDate(toEpochMs(instant), timezone);
    return date === todayDate ? formatTime(instant) : `${formatTime(instant)}, ${formatDate(date)}`;
  }

  function formatDuration(durationMs) {
    const totalMinutes = Math.max(0, Math.round(durationMs / MINUTE_MS));
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) {
      return t('common.duration.minutes', { minutes });
    }
    return t(minutes === 0 ? 'common.duration.hours' : 'common.duration.hoursMinutes', {
      hours,
      minutes,
    });
  }

  return {
    formatTime,
    formatTimeRange,
    formatDayMonth,
    formatDate,
    formatDay,
    formatDateTime,
    formatTimestamp,
    formatDuration,
  };
}
