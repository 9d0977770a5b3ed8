import { createDateFormatter } from './createDateFormatter';
import { TEMPERATURE_MEASURES, toDisplayedValue, VOLUME_MEASURES } from './measures';
import { toDoseQuantity } from './quantities';
import { roundTo } from '../../utils/numbers';

/**
 * Creates the functions that turn stored values into text.
 * @param {import('../../services/region').Region} region
 * @param {'imperial' | 'metric'} unitSystem
 */
export function createFormatter(region, unitSystem) {
  const { locale, currencyCode } = region;
  const groupedFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 6 });
  const plainFormat = new Intl.NumberFormat(locale, {
    maximumFractionDigits: 6,
    useGrouping: false,
  });

  function formatNumber(value, decimalCount = 2) {
    return groupedFormat.format(roundTo(value, decimalCount) + 0);
  }

  /** Returns the text of a number field, which parseDecimal reads back. */
  function formatInput(storedValue, measure) {
    if (storedValue == null) return '';
    if (!measure) return plainFormat.format(storedValue);
    return plainFormat.format(
      roundTo(toDisplayedValue(storedValue, measure), measure.decimalCount),
    );
  }

  function formatMeasure(storedValue, measure) {
    const text = formatNumber(toDisplayedValue(storedValue, measure), measure.decimalCount);
    return `${text} ${measure.symbol}`.trim();
  }

  function formatQuantity({ quantity, unit }) {
    return `${formatNumber(quantity, quantity < 0.1 ? 4 : 2)} ${unit}`;
  }

  function formatMoney(value) {
    const options = currencyCode
      ? { style: 'currency', currency: currencyCode }
      : { minimumFractionDigits: 2, maximumFractionDigits: 2 };
    return new Intl.NumberFormat(locale, options).format(value);
  }

  return {
    ...createDateFormatter(region),
    locale,
    unitSystem,
    formatNumber,
    formatInput,
    formatMeasure,
    formatQuantity,
    formatMoney,
    formatDose: (dose) => formatQuantity(toDoseQuantity(dose, unitSystem)),
    formatRange: ({ min, max }) => `${formatNumber(min)}–${formatNumber(max)}`,
    formatVolume: (volumeL) => formatMeasure(volumeL, VOLUME_MEASURES[unitSystem]),
    formatTemperature: (celsius) => formatMeasure(celsius, TEMPERATURE_MEASURES[unitSystem]),
  };
}
