import { DURATION_RANGE_MIN, validateForcedAction } from '@komora/domain/commands';
import { MINUTE_MS } from '@komora/domain/time';
import { useState } from 'react';
import useCommands from '../../hooks/useCommands';
import useFormat from '../../hooks/useFormat';
import useSite from '../../hooks/useSite';
import useTelemetry from '../../hooks/useTelemetry';
import { describeReason, describeRequestedPower } from '../../utils/commandText';
import ActionSelector from '../common/ActionSelector';
import Banner from '../common/Banner';
import Button from '../common/Button';
import Card from '../common/Card';
import PowerSlider from '../common/PowerSlider';
import Slider from '../common/Slider';
import Typography from '../common/Typography';
import CommandConfirmationSheet from './CommandConfirmationSheet';

const DEFAULT_POWER_KW = 3;
const DEFAULT_DURATION_MIN = 30;
const DURATION_STEP_MIN = 15;

export default function ManualControlCard() {
  const format = useFormat();
  const { t, formatDuration } = format;
  const site = useSite();
  const { telemetry, isLive } = useTelemetry();
  const { canSend, sendCommand } = useCommands();
  const [type, setType] = useState('charge');
  const [powerKW, setPowerKW] = useState(Math.min(DEFAULT_POWER_KW, site.maxPowerKW));
  const [durationMin, setDurationMin] = useState(DEFAULT_DURATION_MIN);
  const [isConfirming, setIsConfirming] = useState(false);

  const request = type === 'idle' ? { type, durationMin } : { type, powerKW, durationMin };
  const violation = isLive ? validateForcedAction(type, { site, telemetry }) : null;
  const canSubmit = canSend && !violation;
  const duration = formatDuration(durationMin * MINUTE_MS);

  function handleConfirm() {
    setIsConfirming(false);
    sendCommand(request);
  }

  return (
    <Card title={t('control.manual.title')}>
      <ActionSelector value={type} onChange={setType} disabled={!isLive} />
      {type === 'idle' ? (
        <Typography variant="caption" color="muted">
          {t('control.manual.idleHint')}
        </Typography>
      ) : (
        <PowerSlider
          value={powerKW}
          valueText={describeRequestedPower(format, request, site)}
          maxPowerKW={site.maxPowerKW}
          onChange={setPowerKW}
          disabled={!isLive}
        />
      )}
      <Slider
        label={t('common.durationLabel')}
        value={durationMin}
        valueText={duration}
        {...DURATION_RANGE_MIN}
        step={DURATION_STEP_MIN}
        onChange={setDurationMin}
        disabled={!isLive}
      />
      {type === 'discharge' && !site.exportAllowed && (
        <Typography variant="caption" color="muted">
          {t('control.manual.noExport')}
        </Typography>
      )}
      {violation && <Banner icon="information" title={describeReason(format, violation)} />}
      <Button
        label={t(`control.manual.submit.${type}`, { duration })}
        disabled={!canSubmit}
        onPress={() => setIsConfirming(true)}
      />
      <CommandConfirmationSheet
        request={request}
        visible={isConfirming && canSubmit}
        onConfirm={handleConfirm}
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
}
