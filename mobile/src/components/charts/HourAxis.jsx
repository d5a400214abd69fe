import { HOUR_MS, toWallClock } from '@komora/domain/time';
import { useMemo } from 'react';
import useSite from '../../hooks/useSite';
import { padTwoDigits } from '../../utils/timeFormat';
import ChartLabel from './ChartLabel';

function listTicks({ startMs, endMs }, timezone) {
  const stepHours = endMs - startMs > 12 * HOUR_MS ? 6 : 2;
  const ticks = [];
  for (let hourMs = Math.ceil(startMs / HOUR_MS) * HOUR_MS; hourMs <= endMs; hourMs += HOUR_MS) {
    const hour = toWallClock(hourMs, timezone).hour();
    if (hour % stepHours === 0) {
      ticks.push({ hourMs, label: hourMs === endMs && hour === 0 ? '24' : padTwoDigits(hour) });
    }
  }
  return ticks;
}

/** Labels `range` with the site's wall-clock hours, which are unevenly spaced on a DST day. */
export default function HourAxis({ range: { startMs, endMs }, scaleX, y }) {
  const { timezone } = useSite();
  const ticks = useMemo(() => listTicks({ startMs, endMs }, timezone), [startMs, endMs, timezone]);
  return ticks.map(({ hourMs, label }) => (
    <ChartLabel key={hourMs} x={scaleX(hourMs)} y={y}>
      {label}
    </ChartLabel>
  ));
}
