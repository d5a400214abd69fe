import { listScheduleDates, validateMarkedWindow } from '@komora/domain/outageWindows';
import { HOUR_MS, toWallClock } from '@komora/domain/time';
import { useState } from 'react';
import useFormat from '../../hooks/useFormat';
import useNow from '../../hooks/useNow';
import useOutageSettings from '../../hooks/useOutageSettings';
import useSite from '../../hooks/useSite';
import { buildPeriod, toInstants } from '../../utils/clockPeriod';
import Banner from '../common/Banner';
import Button from '../common/Button';
import ConnectionNotice from '../common/ConnectionNotice';
import IconLabel from '../common/IconLabel';
import SegmentedControl from '../common/SegmentedControl';
import TimeRangeField from '../common/TimeRangeField';

const DEFAULT_DURATION_MIN = 180;

function buildInitialDraft(nowMs, timezone) {
  const nextHour = toWallClock(nowMs + HOUR_MS, timezone);
  const period = buildPeriod(nextHour.hour() * 60, DEFAULT_DURATION_MIN);
  return { date: nextHour.format('YYYY-MM-DD'), period };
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
  const window = toInstants(draft.period, draft.date, timezone);
  const violation = validateMarkedWindow(window, { markedWindows: otherWindows, timezone, nowMs });

  async function handleSave() {
    if (await addWindow(window)) {
      onSaved();
    }
  }

  return (
    <>
      <SegmentedControl
        label={t('common.day')}
        options={[
          { value: today, label: t('common.today') },
          { value: tomorrow, label: t('common.tomorrow') },
        ]}
        value={draft.date}
        onChange={date => setDraft({ ...draft, date })}
      />
      <TimeRangeField
        value={draft.period}
        invalid={violation !== null}
        onChange={period => setDraft({ ...draft, period })}
      />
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
      <ConnectionNotice />
      <Button
        label={t('outages.marking.save')}
        loading={isSaving}
        disabled={violation !== null || !isConnected}
        onPress={handleSave}
      />
    </>
  );
}
