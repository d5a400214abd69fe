import { Fragment } from 'react';
import { ACTION_APPEARANCE } from '../../config/appearance';
import useFormat from '../../hooks/useFormat';
import useSite from '../../hooks/useSite';
import { describePlanReason, describeSlotAction } from '../../utils/slotText';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import SectionHeader from '../common/SectionHeader';
import Typography from '../common/Typography';

function PlanSlotRow({ slot }) {
  const format = useFormat();
  const site = useSite();
  const subtitle = (
    <>
      <Typography variant="caption">{describeSlotAction(format, slot, site)}</Typography>
      <Typography variant="caption" color="muted">
        {describePlanReason(format, slot.planReason)}
      </Typography>
    </>
  );
  return (
    <ListRow
      accessible
      {...ACTION_APPEARANCE[slot.action]}
      title={format.formatTimeRange(slot.start, slot.end)}
      subtitle={subtitle}
    />
  );
}

/** The slots of a suggested plan by day, each with its reason. */
export default function PlanSlotList({ slots }) {
  const { t, formatDay } = useFormat();
  const days = [...new Set(slots.map(slot => formatDay(slot.start)))];
  return days.map(day => (
    <Fragment key={day}>
      <SectionHeader subtle title={t('schedule.plan.forDay', { day })} />
      <RowGroup>
        {slots
          .filter(slot => formatDay(slot.start) === day)
          .map(slot => (
            <PlanSlotRow key={slot.start} slot={slot} />
          ))}
      </RowGroup>
    </Fragment>
  ));
}
