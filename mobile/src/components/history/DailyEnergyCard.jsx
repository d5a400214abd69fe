import { listRecentDates } from '@komora/domain/history';
import { HOUR_MS, SECOND_MS } from '@komora/domain/time';
import { useState } from 'react';
import useFormat from '../../hooks/useFormat';
import useLayoutWidth from '../../hooks/useLayoutWidth';
import useNow from '../../hooks/useNow';
import useSite from '../../hooks/useSite';
import { sumField } from '../../utils/historySeries';
import { describeReadout } from '../../utils/historyText';
import { joinParts } from '../../utils/text';
import ChartLegend from '../charts/ChartLegend';
import ChartReadout from '../charts/ChartReadout';
import ScrubArea from '../charts/ScrubArea';
import Card from '../common/Card';
import EnergyBars, { ENERGY_CHART } from './EnergyBars';

function buildReadout({ t, formatNumber }, { caption, days }) {
  const formatSum = (field, factor = 1) =>
    formatNumber(days.length > 0 ? sumField(days, field) * factor : null, 1);
  const energyUnit = t('common.units.kWh');
  return {
    caption,
    statistics: [
      { label: t('history.energy.charged'), value: formatSum('chargedKWh'), unit: energyUnit },
      {
        label: t('history.energy.discharged'),
        value: formatSum('dischargedKWh'),
        unit: energyUnit,
      },
      {
        label: t('history.energy.withoutGrid'),
        value: formatSum('outageSeconds', SECOND_MS / HOUR_MS),
        unit: t('history.energy.hourUnit'),
      },
    ],
  };
}

/** Energy in and out on each of the last `dayCount` days. `cachedAtMs` marks data that is stale. */
export default function DailyEnergyCard({ days: allDays, dayCount, cachedAtMs }) {
  const format = useFormat();
  const { t, formatDate, formatTimestamp } = format;
  const [width, handleLayout] = useLayoutWidth();
  const [selectedIndex, setSelectedIndex] = useState(null);
  const dates = listRecentDates(dayCount, useNow(), useSite().timezone);
  const days = allDays.filter(day => dates.includes(day.date));
  const selectedDate = dates[selectedIndex];

  const periodReadout = buildReadout(format, {
    caption: joinParts(
      t('history.energy.since', { date: formatDate(dates[0]) }),
      cachedAtMs && t('history.cachedAt', { time: formatTimestamp(cachedAtMs) }),
    ),
    days,
  });
  const dayReadout =
    selectedDate &&
    buildReadout(format, {
      caption: formatDate(selectedDate),
      days: days.filter(day => day.date === selectedDate),
    });

  return (
    <Card title={t('history.energy.title')}>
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
