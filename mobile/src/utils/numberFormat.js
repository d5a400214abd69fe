export const MISSING_VALUE = '—';

const MINUS_SIGN = '−';
const NO_BREAK_SPACE = '\u00A0';

// Constructing an Intl.NumberFormat crosses into platform code on Hermes, so instances are reused.
const intlFormats = new Map();

function getIntlFormat(language, digitCount) {
  const key = `${language}:${digitCount}`;
  if (!intlFormats.has(key)) {
    const options = { minimumFractionDigits: digitCount, maximumFractionDigits: digitCount };
    intlFormats.set(key, new Intl.NumberFormat(language, options));
  }
  return intlFormats.get(key);
}

/** Every function returns a dash for a missing value. */
export function createNumberFormat({ t, language }) {
  function formatWithSign(value, digitCount, positiveSign) {
    if (!Number.isFinite(value)) {
      return MISSING_VALUE;
    }
    const digits = getIntlFormat(language, digitCount).format(Math.abs(value));
    const roundsToZero = !/[1-9]/.test(digits);
    if (roundsToZero) {
      return digits;
    }
    return `${value < 0 ? MINUS_SIGN : positiveSign}${digits}`;
  }

  function formatNumber(value, digitCount = 0) {
    return formatWithSign(value, digitCount, '');
  }

  function formatQuantity(value, digitCount, unit) {
    return Number.isFinite(value)
      ? `${formatNumber(value, digitCount)}${NO_BREAK_SPACE}${t(`common.units.${unit}`)}`
      : MISSING_VALUE;
  }

  return {
    formatNumber,
    formatSignedNumber: (value, digitCount = 0) => formatWithSign(value, digitCount, '+'),
    formatPercent: valuePct => formatQuantity(valuePct, 0, 'percent'),
    formatPower: powerKW => formatQuantity(powerKW, 1, 'kW'),
    formatEnergy: energyKWh => formatQuantity(energyKWh, 1, 'kWh'),
    formatTemperature: (tempC, digitCount = 1) => formatQuantity(tempC, digitCount, 'celsius'),
    formatPrice: priceUahPerKWh => formatQuantity(priceUahPerKWh, 2, 'uahPerKWh'),
    formatMoney: amountUah => formatQuantity(amountUah, 2, 'uah'),
  };
}
