import { getBatteryTemperatureC, getTemperatureStatus } from '@komora/domain/temperature';
import useSite from './useSite';
import useTelemetry from './useTelemetry';

const SENSOR_FIELDS = ['tempC', 'cellTempMinC', 'cellTempMaxC', 'temperatureConditions'];

/**
 * Returns the battery's `tempC` and `status`, both null without a reading. `staleAt` is the time of
 * a sample that is not live; a live one is left out so that an unchanged reading causes no render.
 */
export default function useTemperature() {
  const { temperatureThresholds } = useSite();
  const { telemetry = {}, isLive } = useTelemetry(SENSOR_FIELDS);
  const { telemetry: staleTelemetry } = useTelemetry(isLive ? [] : ['ts']);
  return {
    tempC: getBatteryTemperatureC(telemetry),
    status: getTemperatureStatus(telemetry, temperatureThresholds),
    isLive,
    staleAt: staleTelemetry?.ts ?? null,
  };
}
