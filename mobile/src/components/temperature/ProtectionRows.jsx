import { validateActionTemperature } from '@komora/domain/temperature';
import { ACTION_APPEARANCE } from '../../config/appearance';
import useFormat from '../../hooks/useFormat';
import { formatLevel } from '../../utils/temperatureText';
import Footnote from '../common/Footnote';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import SectionHeader from '../common/SectionHeader';
import StatusChip from '../common/StatusChip';
import Typography from '../common/Typography';

const PERMISSION_APPEARANCE = {
  allowed: { icon: 'check', tone: 'success' },
  paused: { icon: 'pause', tone: 'error' },
};

function ActionWindowRow({ action, telemetry, thresholds, isLive }) {
  const format = useFormat();
  const { t } = format;
  const isRefused = validateActionTemperature(action, telemetry, thresholds) !== null;
  const permission = isRefused ? 'paused' : 'allowed';
  const label = t(`temperature.protection.${permission}`);
  return (
    <ListRow
      minTextWidth={80}
      icon={ACTION_APPEARANCE[action].icon}
      title={t(`common.actions.${action}`)}
      subtitle={t('temperature.protection.window', {
        min: formatLevel(format, thresholds[`${action}BlockedLow`].trigger),
        max: formatLevel(format, thresholds[`${action}BlockedHigh`].trigger),
      })}
      trailing={isLive && <StatusChip {...PERMISSION_APPEARANCE[permission]} label={label} />}
    />
  );
}

/** Shows the temperature window of each forced action and the charge power that the BMS allows. */
export default function ProtectionRows(props) {
  const { t, formatPower } = useFormat();
  const { chargeLimitKW } = props.telemetry;
  return (
    <>
      <SectionHeader title={t('temperature.protection.title')} />
      <RowGroup>
        <ActionWindowRow action="charge" {...props} />
        <ActionWindowRow action="discharge" {...props} />
        {Number.isFinite(chargeLimitKW) && (
          <ListRow
            icon="speedometer"
            title={t('temperature.protection.chargeLimit')}
            subtitle={t('temperature.protection.chargeLimitSource')}
            trailing={<Typography weight="semibold">{formatPower(chargeLimitKW)}</Typography>}
          />
        )}
      </RowGroup>
      <Footnote>{t('temperature.protection.note')}</Footnote>
    </>
  );
}
