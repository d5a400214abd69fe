import { useTranslation } from 'react-i18next';
import useSite from '../../hooks/useSite';
import { summarizeSeries, TEMPERATURE_FIELDS } from '../../utils/historySeries';
import { getTemperatureExtent } from '../../utils/temperatureScale';
import { BAND_OPACITY } from '../charts/SeriesPlot';
import TimeSeriesChart from '../charts/TimeSeriesChart';
import TemperaturePlot from './TemperaturePlot';

export default function TemperatureChart({ history, isCurrent }) {
  const { t } = useTranslation();
  const { temperatureThresholds } = useSite();
  const summary = summarizeSeries(history.points, TEMPERATURE_FIELDS);
  const series = {
    name: t('temperature.chartLabel'),
    fields: TEMPERATURE_FIELDS,
    unit: 'celsius',
    digitCount: 1,
    legendEntry: { label: t('temperature.band'), color: 'accent', opacity: BAND_OPACITY },
  };
  return (
    <TimeSeriesChart
      history={history}
      isCurrent={isCurrent}
      series={series}
      extent={getTemperatureExtent(summary, temperatureThresholds)}
      ValuePlot={TemperaturePlot}
    />
  );
}
