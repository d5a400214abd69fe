import { getDayRange } from '@komora/domain/time';
import { Controller } from 'react-hook-form';
import useFormat from '../../hooks/useFormat';
import useScheduleAccess from '../../hooks/useScheduleAccess';
import useSite from '../../hooks/useSite';
import useSlotForm from '../../hooks/useSlotForm';
import { describeSlotPower, describeSlotViolation } from '../../utils/slotText';
import ActionSelector from '../common/ActionSelector';
import Banner from '../common/Banner';
import Button from '../common/Button';
import ConnectionNotice from '../common/ConnectionNotice';
import PowerSlider from '../common/PowerSlider';
import Sheet from '../common/Sheet';
import TimeRangeField from '../common/TimeRangeField';
import Typography from '../common/Typography';
import SlotOutageWarning from './SlotOutageWarning';

function SlotForm({ slot, date, onSaved }) {
  const format = useFormat();
  const site = useSite();
  const { isConnected } = useScheduleAccess();
  const { control, draft, violation, overridesPlan, failure, isSaving, submitForm } = useSlotForm({
    slot,
    date,
    onSaved,
  });
  const error = violation ? describeSlotViolation(format, violation) : failure;

  return (
    <>
      <Controller
        control={control}
        name="action"
        render={({ field }) => <ActionSelector value={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={control}
        name="period"
        render={({ field }) => (
          <TimeRangeField
            value={field.value}
            invalid={Boolean(violation)}
            onChange={field.onChange}
          />
        )}
      />
      {error && <Banner tone="error" {...error} />}
      {draft.action !== 'idle' && (
        <Controller
          control={control}
          name="powerKW"
          render={({ field }) => (
            <PowerSlider
              value={field.value}
              valueText={describeSlotPower(format, draft, site)}
              maxPowerKW={site.maxPowerKW}
              onChange={field.onChange}
            />
          )}
        />
      )}
      {!violation && <SlotOutageWarning slot={draft} />}
      {!violation && overridesPlan && (
        <Typography variant="caption" color="muted">
          {format.t('schedule.sheet.overridesPlan')}
        </Typography>
      )}
      <ConnectionNotice />
      <Button
        label={format.t('schedule.sheet.save')}
        loading={isSaving}
        disabled={Boolean(violation) || !isConnected}
        onPress={() => submitForm()}
      />
    </>
  );
}

/** Edits `slot`, or adds a slot without it. `date` (YYYY-MM-DD) is the day on which it starts. */
export default function SlotSheet({ visible, slot, date, onClose }) {
  const { t, formatDay } = useFormat();
  const day = formatDay(getDayRange(date, useSite().timezone).startMs);
  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t(slot ? 'schedule.sheet.editTitle' : 'schedule.sheet.addTitle', { day })}
    >
      <SlotForm slot={slot} date={date} onSaved={onClose} />
    </Sheet>
  );
}
