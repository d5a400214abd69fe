import useFormat from '../../hooks/useFormat';
import useSite from '../../hooks/useSite';
import { listTimeTicks } from '../../utils/timeTicks';
import ChartLabel from './ChartLabel';
import { TIME_AXIS_Y } from './timeSeriesLayout';

const END_LABEL_CLEARANCE = 54;

/** Labels round times of the period, and its end as "Now" while the data is current. */
export default function TimeAxis({ history, layout, isCurrent }) {
  const { t, formatDayMonth, formatTime } = useFormat();
  const { timezone } = useSite();
  const { scaleX, width } = layout;
  const ticks = listTimeTicks(history, { timezone, formatDayMonth, formatTime }).filter(
    tick => scaleX(tick.timeMs) <= width - END_LABEL_CLEARANCE,
  );
  return (
    <>
      {ticks.map(({ timeMs, label }) => (
        <ChartLabel key={timeMs} x={scaleX(timeMs)} y={TIME_AXIS_Y}>
          {label}
        </ChartLabel>
      ))}
      <ChartLabel x={width} y={TIME_AXIS_Y} anchor="end">
        {isCurrent ? t('history.now') : formatTime(history.endMs)}
      </ChartLabel>
    </>
  );
}
