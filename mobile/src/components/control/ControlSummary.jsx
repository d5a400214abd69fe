import useFormat from '../../hooks/useFormat';
import useTelemetry from '../../hooks/useTelemetry';
import RowGroup from '../common/RowGroup';
import ValueRow from '../common/ValueRow';

/** The current settings, for users who cannot change them. */
export default function ControlSummary() {
  const { t, formatPercent, formatPower } = useFormat();
  const { mode, socMin, socMax, powerKW } = useTelemetry([
    'mode',
    'socMin',
    'socMax',
    'powerKW',
  ]).telemetry;
  return (
    <RowGroup>
      <ValueRow label={t('common.mode')} value={t(`common.modes.${mode}`)} />
      <ValueRow label={t('common.power')} value={formatPower(powerKW)} />
      <ValueRow label={t('control.limits.title')} value={`${socMin}–${formatPercent(socMax)}`} />
    </RowGroup>
  );
}
