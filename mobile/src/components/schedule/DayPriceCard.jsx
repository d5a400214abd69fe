import { calculateMeanPrice, findPriceAt, toUahPerKWh } from '@komora/domain/prices';
import { calculateSaving } from '@komora/domain/saving';
import { HOUR_MS } from '@komora/domain/time';
import { useState } from 'react';
import useFormat from '../../hooks/useFormat';
import useNow from '../../hooks/useNow';
import Card from '../common/Card';
import ChartFigures from './ChartFigures';
import PriceChart from './PriceChart';

/** Describes the selected hour, else the current hour, else the whole day. */
function describeCursor({ t, formatTimeRange }, { range, prices, selectedStartMs, nowMs }) {
  const isToday = range.startMs <= nowMs && nowMs < range.endMs;
  if (selectedStartMs === null && !isToday) {
    const priceUahPerKWh = calculateMeanPrice(prices, range);
    return { label: t('schedule.averagePrice'), priceUahPerKWh, cursorMs: null };
  }
  const currentStartMs = nowMs - (nowMs % HOUR_MS);
  const startMs = selectedStartMs ?? currentStartMs;
  const hours = formatTimeRange(startMs, startMs + HOUR_MS);
  const price = findPriceAt(prices, startMs);
  return {
    label: startMs === currentStartMs ? t('schedule.now', { range: hours }) : hours,
    priceUahPerKWh: price && toUahPerKWh(price),
    cursorMs: startMs + HOUR_MS / 2,
  };
}

/** The saving and the price chart of the day `range`; `prices` and `slots` are that day's. */
export default function DayPriceCard({ range, prices, slots }) {
  const format = useFormat();
  const nowMs = useNow();
  const [selectedIndex, setSelectedIndex] = useState(null);
  const selectedStartMs = selectedIndex === null ? null : range.startMs + selectedIndex * HOUR_MS;
  const { label, priceUahPerKWh, cursorMs } = describeCursor(format, {
    range,
    prices,
    selectedStartMs,
    nowMs,
  });
  const pricesUahPerKWh = prices.map(toUahPerKWh);

  return (
    <Card>
      <ChartFigures
        savingUah={calculateSaving(slots, prices, range)}
        label={label}
        value={format.formatNumber(priceUahPerKWh, 2)}
        unit={format.t('common.units.uahPerKWh')}
      />
      <PriceChart
        range={range}
        prices={prices}
        slots={slots}
        cursorMs={cursorMs}
        selectedStartMs={selectedStartMs}
        selectedIndex={cursorMs && Math.floor((cursorMs - range.startMs) / HOUR_MS)}
        onSelect={setSelectedIndex}
        label={format.t('schedule.priceChart', {
          min: format.formatPrice(Math.min(...pricesUahPerKWh)),
          max: format.formatPrice(Math.max(...pricesUahPerKWh)),
        })}
        valueText={`${label}: ${format.formatPrice(priceUahPerKWh)}`}
      />
    </Card>
  );
}
