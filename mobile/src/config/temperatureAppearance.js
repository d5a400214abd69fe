/** Theme tokens for each temperature status. `opacity` separates the two cold zones. */
export const TEMPERATURE_APPEARANCE = {
  tooCold: { icon: 'snowflake', tone: 'cold', color: 'cold', opacity: 1 },
  cool: { icon: 'thermometer-low', tone: 'cold', color: 'cold', opacity: 0.45 },
  normal: { icon: 'thermometer', tone: 'success', color: 'chartCharge', opacity: 1 },
  warm: { icon: 'thermometer-high', tone: 'warning', color: 'chartDischarge', opacity: 1 },
  tooHot: { icon: 'thermometer-alert', tone: 'error', color: 'error', opacity: 1 },
};

const SENSOR_LOST_APPEARANCE = { icon: 'thermometer-off', tone: 'warning' };
const STALE_APPEARANCE = { icon: 'thermometer', tone: 'primary' };

/** A reading that is not live loses its status colour. */
export function getTemperatureAppearance({ status, isLive }) {
  return isLive ? (TEMPERATURE_APPEARANCE[status] ?? SENSOR_LOST_APPEARANCE) : STALE_APPEARANCE;
}
