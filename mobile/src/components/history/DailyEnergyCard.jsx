import { listRecentDates } from '@komora/domain/history';
import { useState } from 'react';
import useFormat from '../../hooks/useFormat';
import useLayoutWidth from '../../hooks/useLayoutWidth';
import useNow from '../../hooks/useNow';
import useSite from '../../hooks/useSite';
import { buildEnergyReadout, describeReadout } from '../../utils/historyText';
import ChartLegend from '../charts/ChartLegend';
import ChartReadout from '../charts/ChartReadout';
import ScrubArea from '../charts/ScrubArea';
import Card from '../common/Card';
import EnergyBars, { ENERGY_CHART } from './EnergyBars';

/** Energy in and out on each of the last `dayCount` days. `cachedAtMs` marks data that is stale. */
export default function DailyEnergyCard({ days: allDays, dayCount, cachedAtMs }) {
  const format = useFormat();
  const { t, formatDayMonth, formatTimestamp } = format;
  const [width, handleLayout] = useLayoutWidth();
  const [selectedIndex, setSelectedIndex] = useState(null);
  const dates = listRecentDates(dayCount, useNow(), useSite().timezone);
  const days = allDays.filter(day => dates.includes(day.date));
  const selectedDate = dates[selectedIndex];

  const readout = buildEnergyReadout(format, {
    period: selectedDate
      ? formatDayMonth(selectedDate)
      : t('history.energy.since', { date: formatDayMonth(dates[0]) }),
    days: selectedDate ? days.filter(day => day.date === selectedDate) : days,
  });

  return (
    <Card
      title={t('history.energy.title')}
      caption={cachedAtMs && t('history.cachedAt', { time: formatTimestamp(cachedAtMs) })}
    >
      <ChartReadout {...readout} onClear={selectedDate && (() => setSelectedIndex(null))} />
      <ScrubArea
        left={ENERGY_CHART.left}
        right={width}
        itemCount={dayCount}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
        label={t('history.energy.title')}
        valueText={describeReadout(readout)}
        onLayout={handleLayout}
        style={{ height: ENERGY_CHART.height }}
      >
        {width > 0 && (
          <EnergyBars dates={dates} days={days} selectedDate={selectedDate} width={width} />
        )}
      </ScrubArea>
      <ChartLegend
        entries={[
          { label: t('history.energy.charged'), color: 'chartCharge' },
          { label: t('history.energy.discharged'), color: 'chartDischarge' },
        ]}
      />
    </Card>
  );
}
