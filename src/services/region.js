import { getCalendars, getLocales } from 'expo-localization';

/**
 * @typedef {object} Region
 * @property {string} locale Decides number formats.
 * @property {'imperial' | 'metric'} unitSystem
 * @property {string | null} currencyCode
 * @property {boolean} uses24HourClock
 * @property {boolean} isMonthFirst
 * @property {number} firstWeekday 0 is Sunday.
 */

const MONTH_FIRST_REGION_CODES = ['US', 'CA', 'PH'];

/** @returns {Region} */
export function readRegion() {
  const [{ languageTag, languageCode, regionCode, measurementSystem, currencyCode }] = getLocales();
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  return {
    // On iOS the region is set apart from the language, and it decides the separators.
    locale: languageCode && regionCode ? `${languageCode}-${regionCode}` : languageTag,
    // The UK's gallon is not the US gallon, and its pool products are metric.
    unitSystem: (measurementSystem ?? regionCode?.toLowerCase()) === 'us' ? 'imperial' : 'metric',
    currencyCode,
    uses24HourClock: Boolean(uses24hourClock),
    isMonthFirst: MONTH_FIRST_REGION_CODES.includes(regionCode),
    firstWeekday: (firstWeekday ?? 2) - 1,
  };
}
