import { DEFAULT_TEMPERATURE_THRESHOLDS } from '@komora/domain/temperature';
import { createFormat } from '../../src/utils/createFormat';
import { getTemperatureAdvice } from '../../src/utils/temperatureText';

const format = createFormat({ language: 'en', timezone: 'Europe/Kyiv', todayDate: '2027-01-12' });
const thresholds = DEFAULT_TEMPERATURE_THRESHOLDS.lfp;

describe('getTemperatureAdvice', () => {
  it.each([
    [-22, /do not count on backup/],
    [-3, /may not recharge.*resumes at 3\s°C/],
    [7, /charges slowly.*stops at 0\s°C/],
    [25, /charges and discharges best/],
    [42, /stops at 45\s°C/],
    [48, /cools to 40\s°C/],
    [57, /call 101/],
    [null, /check the sensor/],
  ])('advises for tempC %s', (tempC, expectedAdvice) => {
    expect(getTemperatureAdvice(format, { tempC }, thresholds)).toMatch(expectedAdvice);
  });

  it("names the site's own threshold", () => {
    const customThresholds = { ...thresholds, chargeBlockedHigh: { trigger: 47.5, clear: 43 } };
    expect(getTemperatureAdvice(format, { tempC: 42 }, customThresholds)).toMatch(/47\.5\s°C/);
  });
});
