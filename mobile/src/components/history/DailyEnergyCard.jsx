import { listRecentDates } from '@komora/domain/history';
import { useState } from 'react';
import useFormat from '../../hooks/useFormat';
import useLanguage from '../../hooks/useLanguage';
import useLayoutWidth from '../../hooks/useLayoutWidth';
import useNow from '../../hooks/useNow';
import useSite from '../../hooks/useSite';
import { buildEnergyReadout, describeReadout } from '../../utils/historyText';
import { formatAxisDate } from '../../utils/timeTicks';
import ChartLegend from '../charts/ChartLegend';
import ChartReadout from '../charts/ChartReadout';
import ScrubArea from '../charts/ScrubArea';
import Card from '../common/Card';
import EnergyBars, { ENERGY_CHART } from './EnergyBars';

/** Energy in and out on each of the last `dayCount` days. `cachedAtMs` marks data that is stale. */
export default function DailyEnergyCard({ days: allDays, dayCount, cachedAtMs }) {
  const format = useFormat();
  const { t, formatTimestamp } = format;
  const { language } = useLanguage();
  const [width, handleLayout] = useLayoutWidth();
  const [selectedIndex, setSelectedIndex] = useState(null);
  const dates = listRecentDates(dayCount, useNow(), useSite().timezone);
  const days = allDays.filter(day => dates.includes(day.date));
  const selectedDate = dates[selectedIndex];

  const periodReadout = buildEnergyReadout(format, {
    period: t('history.energy.since', { date: formatAxisDate(dates[0], language) }),
    days,
  });
  const dayReadout =
    selectedDate &&
    buildEnergyReadout(format, {
      period: formatAxisDate(selectedDate, language),
      days: days.filter(day => day.date === selectedDate),
    });

  return (
    <Card
      title={t('history.energy.title')}
      caption={cachedAtMs && t('history.cachedAt', { time: formatTimestamp(cachedAtMs) })}
    >
      <ChartReadout
        {...(dayReadout ?? periodReadout)}
        onClear={dayReadout && (() => setSelectedIndex(null))}
      />
      <ScrubArea
        left={ENERGY_CHART.left}
        right={width}
        itemCount={dayCount}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
        label={`${t('history.energy.title')}. ${describeReadout(periodReadout)}`}
        valueText={dayReadout && describeReadout(dayReadout)}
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
