import { useTranslation } from 'react-i18next';
import Slider from './Slider';

// Above this power, steps of 0.1 kW are too narrow for a finger.
const FINE_STEP_MAX_POWER_KW = 8;

export default function PowerSlider({ maxPowerKW, ...sliderProps }) {
  const { t } = useTranslation();
  const stepKW = maxPowerKW > FINE_STEP_MAX_POWER_KW ? 0.5 : 0.1;
  return (
    <Slider
      label={t('common.power')}
      min={stepKW}
      max={maxPowerKW}
      step={stepKW}
      {...sliderProps}
    />
  );
}
