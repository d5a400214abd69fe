import { getCellSpreadStatus, isConditionActive } from '@komora/domain/temperature';
import { useTranslation } from 'react-i18next';
import Banner from '../common/Banner';

const WARNING_APPEARANCE = {
  fastRise: { icon: 'thermometer-chevron-up', tone: 'warning' },
  uneven: { icon: 'alert', tone: 'warning' },
  critical: { icon: 'alert-octagon', tone: 'error' },
};

/** Warns of a fast rise and of uneven cells, which can occur at any temperature. */
export default function TemperatureWarnings({ telemetry, thresholds }) {
  const { t } = useTranslation();
  const warningNames = [
    isConditionActive('fastRise', telemetry, thresholds) && 'fastRise',
    getCellSpreadStatus(telemetry, thresholds),
  ].filter(name => name in WARNING_APPEARANCE);

  return warningNames.map(name => (
    <Banner
      key={name}
      {...WARNING_APPEARANCE[name]}
      title={t(`temperature.warnings.${name}.title`)}
      message={t(`temperature.warnings.${name}.message`)}
    />
  ));
}
