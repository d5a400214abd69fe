/** Theme tokens for each temperature status. */
export const TEMPERATURE_APPEARANCE = {
  tooCold: { icon: 'snowflake', tone: 'cold', color: 'cold' },
  cool: { icon: 'thermometer-low', tone: 'cold', color: 'chartCool' },
  normal: { icon: 'thermometer', tone: 'success', color: 'chartCharge' },
  warm: { icon: 'thermometer-high', tone: 'warning', color: 'chartDischarge' },
  tooHot: { icon: 'thermometer-alert', tone: 'error', color: 'error' },
};

const SENSOR_LOST_APPEARANCE = { icon: 'thermometer-off', tone: 'warning' };
const STALE_APPEARANCE = { icon: 'thermometer', tone: 'primary' };

/** A reading that is not live loses its status colour. */
export function getTemperatureAppearance({ status, isLive }) {
  return isLive ? (TEMPERATURE_APPEARANCE[status] ?? SENSOR_LOST_APPEARANCE) : STALE_APPEARANCE;
}
