import { getCellSpreadC, getCellSpreadStatus } from '@komora/domain/temperature';
import useFormat from '../../hooks/useFormat';
import RowGroup from '../common/RowGroup';
import StatusChip from '../common/StatusChip';
import ValueRow from '../common/ValueRow';

const SPREAD_APPEARANCE = {
  even: { icon: 'check', tone: 'success' },
  uneven: { icon: 'alert', tone: 'warning' },
  critical: { icon: 'alert-octagon', tone: 'error' },
};

/** Lists the cell and inverter temperatures that the hardware reports. */
export default function SensorRows({ telemetry, thresholds, isLive }) {
  const { t, formatTemperature } = useFormat();
  const spreadStatus = getCellSpreadStatus(telemetry, thresholds);
  const spreadBadge = isLive && spreadStatus && (
    <StatusChip
      {...SPREAD_APPEARANCE[spreadStatus]}
      label={t(`temperature.spread.${spreadStatus}`)}
    />
  );
  const rows = [
    { name: 'warmestCell', tempC: telemetry.cellTempMaxC },
    { name: 'coolestCell', tempC: telemetry.cellTempMinC },
    { name: 'difference', tempC: getCellSpreadC(telemetry), badge: spreadBadge },
    { name: 'inverter', tempC: telemetry.inverterTempC },
  ].filter(row => Number.isFinite(row.tempC));

  if (rows.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      {rows.map(({ name, tempC, badge }) => (
        <ValueRow
          key={name}
          label={t(`temperature.sensors.${name}`)}
          value={formatTemperature(tempC)}
          badge={badge}
        />
      ))}
    </RowGroup>
  );
}
