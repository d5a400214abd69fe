import { number, string } from 'yup';
import { readVariable } from './readVariable.js';

export function readScheduleSettings(env) {
  return {
    priceSourceUrl: readVariable(
      env,
      'PRICE_SOURCE_URL',
      string()
        .matches(/^https?:\/\/[^\s/]+\/?$/, '${label} must be an http or https origin')
        .default('https://www.oree.com.ua'),
    ),
    batteryWearCostUahPerKWh: readVariable(
      env,
      'BATTERY_WEAR_COST_UAH_PER_KWH',
      number().min(0).max(100).default(1),
    ),
  };
}
