import { listScheduleDates, validateMarkedWindow } from '@komora/domain/outageWindows';
import { HOUR_MS, toInstantMs, toIsoString, toWallClock } from '@komora/domain/time';
import { useState } from 'react';
import useFormat from '../../hooks/useFormat';
import useNow from '../../hooks/useNow';
import useOutageSettings from '../../hooks/useOutageSettings';
import useSite from '../../hooks/useSite';
import Banner from '../common/Banner';
import Button from '../common/Button';
import IconLabel from '../common/IconLabel';
import SegmentedControl from '../common/SegmentedControl';
import TimeRangeField from '../common/TimeRangeField';

const MINUTES_PER_DAY = 1440;
const DEFAULT_DURATION_MIN = 180;

function buildInitialDraft(nowMs, timezone) {
  const nextHour = toWallClock(nowMs + HOUR_MS, timezone);
  const startMinute = nextHour.hour() * 60;
  const endMinute = (startMinute + DEFAULT_DURATION_MIN) % MINUTES_PER_DAY;
  return { date: nextHour.format('YYYY-MM-DD'), startMinute, endMinute };
}

/** An end before the start is on the next day. */
function toWindow({ date, startMinute, endMinute }, timezone) {
  const [start, end] = [
    startMinute,
    endMinute + (endMinute < startMinute ? MINUTES_PER_DAY : 0),
  ].map(minute => toIsoString(toInstantMs(date, minute, timezone)));
  return { start, end };
}

export default function MarkOutageForm({ markedWindows, onSaved }) {
  const { t, formatDateTime, formatDuration } = useFormat();
  const nowMs = useNow();
  const { timezone } = useSite();
  const { addWindow, failure, isConnected, isSaving } = useOutageSettings({
    showsToast: false,
  });
  const [draft, setDraft] = useState(() => buildInitialDraft(nowMs, timezone));
  // The list as it was on opening, so that the saved window does not overlap itself.
  const [otherWindows] = useState(markedWindows);

  const [today, tomorrow] = listScheduleDates(nowMs, timezone);
  const window = toWindow(draft, timezone);
  const violation = validateMarkedWindow(window, { markedWindows: otherWindows, timezone, nowMs });

  async function handleSave() {
    if (await addWindow(window)) {
      onSaved();
    }
  }

  return (
    <>
      <SegmentedControl
        label={t('outages.marking.day')}
        options={[
          { value: today, label: t('common.today') },
          { value: tomorrow, label: t('common.tomorrow') },
        ]}
        value={draft.date}
        onChange={date => setDraft({ ...draft, date })}
      />
      <TimeRangeField value={draft} invalid={violation !== null} onChange={setDraft} />
      {violation ? (
        <Banner tone="error" title={t(`outages.errors.${violation.code}`)} />
      ) : (
        <IconLabel
          icon="clock-outline"
          label={t('outages.marking.summary', {
            duration: formatDuration(Date.parse(window.end) - Date.parse(window.start)),
            end: formatDateTime(window.end),
          })}
        />
      )}
      {failure && <Banner tone="error" {...failure} />}
      <Button
        label={isConnected ? t('outages.marking.save') : t('common.connectToControl')}
        loading={isSaving}
        disabled={violation !== null || !isConnected}
        onPress={handleSave}
      />
    </>
  );
}
