import {
  SOC_MAX_RANGE,
  SOC_MIN_RANGE,
  validateSocLimits,
  validateSocRanges,
} from '@komora/domain/limits';
import { useState } from 'react';
import useCommands from '../../hooks/useCommands';
import useFormat from '../../hooks/useFormat';
import useTelemetry from '../../hooks/useTelemetry';
import { describeReason } from '../../utils/commandText';
import Banner from '../common/Banner';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import Card from '../common/Card';
import Slider from '../common/Slider';
import Typography from '../common/Typography';

// Both sliders span the whole scale, and validation explains what is wrong.
const SLIDER_RANGE = { min: SOC_MIN_RANGE.min, max: SOC_MAX_RANGE.max };

function SocLimitsForm({ savedLimits }) {
  const format = useFormat();
  const { t, formatPercent } = format;
  const { canSend, sendCommand } = useCommands();
  const [limits, setLimits] = useState(savedLimits);
  const isChanged = limits.socMin !== savedLimits.socMin || limits.socMax !== savedLimits.socMax;
  const violation = validateSocLimits(limits);
  const furtherViolation = violation?.code === 'SOC_LIMIT_GAP' && validateSocRanges(limits);

  return (
    <>
      {['socMin', 'socMax'].map(name => (
        <Slider
          key={name}
          label={t(`control.limits.${name}`)}
          value={limits[name]}
          valueText={formatPercent(limits[name])}
          {...SLIDER_RANGE}
          onChange={value => setLimits({ ...limits, [name]: value })}
          disabled={!canSend}
        />
      ))}
      {violation && (
        <Banner
          tone="error"
          title={describeReason(format, violation)}
          message={furtherViolation && describeReason(format, furtherViolation)}
        />
      )}
      {isChanged && (
        <ButtonRow>
          <Button
            label={t('control.limits.reset')}
            variant="tonal"
            onPress={() => setLimits(savedLimits)}
          />
          <Button
            label={t('control.limits.save')}
            disabled={!canSend || violation !== null}
            onPress={() => sendCommand({ type: 'setLimits', ...limits })}
          />
        </ButtonRow>
      )}
    </>
  );
}

export default function SocLimitsCard() {
  const { t, formatPercent } = useFormat();
  const { socMin, socMax, cutoffSocPct } = useTelemetry([
    'socMin',
    'socMax',
    'cutoffSocPct',
  ]).telemetry;
  return (
    <Card title={t('control.limits.title')}>
      <SocLimitsForm key={`${socMin}-${socMax}`} savedLimits={{ socMin, socMax }} />
      <Typography variant="caption" color="muted">
        {cutoffSocPct == null
          ? t('control.limits.note')
          : t('control.limits.noteWithCutoff', { cutoff: formatPercent(cutoffSocPct) })}
      </Typography>
    </Card>
  );
}
