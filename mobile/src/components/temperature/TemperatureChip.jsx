import { getTemperatureAppearance } from '../../config/temperatureAppearance';
import useFormat from '../../hooks/useFormat';
import StatusChip from '../common/StatusChip';

/** The status of a `useTemperature` result in words, or the time of a reading that is not live. */
export default function TemperatureChip({ temperature, showsIcon = false }) {
  const { t, formatTimestamp } = useFormat();
  const { status, isLive, staleAt } = temperature;
  if (!isLive) {
    return staleAt && <StatusChip label={t('common.atTime', { time: formatTimestamp(staleAt) })} />;
  }
  const { icon, tone } = getTemperatureAppearance(temperature);
  const label = t(`temperature.status.${status ?? 'sensorLost'}`);
  return <StatusChip icon={showsIcon ? icon : undefined} tone={tone} label={label} />;
}
