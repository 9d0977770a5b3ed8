import * as fc from 'fast-check';

import { parseDecimal } from '../../../src/utils/parseDecimal';

const LOCALES = ['en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'es-ES', 'sv-SE', 'ar-EG'];

describe.each(LOCALES)('in %s', (locale) => {
  test.each(['7,4', '7.4'])('%j is 7.4', (text) => {
    expect(parseDecimal(text, locale)).toBe(7.4);
  });

  test('every formatted number is read back', () => {
    const numberFormat = new Intl.NumberFormat(locale);
    fc.assert(
      fc.property(
        fc.integer({ min: -1e9, max: 1e9 }),
        fc.constantFrom(1, 10, 1000),
        (digits, divisor) => {
          expect(parseDecimal(numberFormat.format(digits / divisor), locale)).toBe(
            digits / divisor,
          );
        },
      ),
    );
  });
});

test.each([
  ['15,000', 'en-US', 15000],
  ['15.000', 'de-DE', 15000],
  ['1.250', 'en-US', 1.25],
  ['1,250', 'de-DE', 1.25],
  ['0,125', 'en-US', 0.125],
  ['15 000', 'en-US', 15000],
  ['1.234,5', 'en-US', 1234.5],
  ['\uFEFF 7. 4\u00A0', 'en-US', 7.4],
  ['.5', 'en-US', 0.5],
  ['7.', 'en-US', 7],
  ['−33,87', 'de-DE', -33.87],
  ['７．４', 'ja-JP', 7.4],
  ['0', 'en-US', 0],
])('%j in %s is %d', (text, locale, expectedValue) => {
  expect(parseDecimal(text, locale)).toBe(expectedValue);
});

test.each([
  '',
  '  ',
  '12x',
  '1e3',
  '0x10',
  'Infinity',
  '7..4',
  '1,2,3',
  '7 4',
  '-',
  '½',
  '9'.repeat(400),
])('%j is refused', (text) => {
  expect(parseDecimal(text, 'en-US')).toBeNull();
});

test('a separator that the region does not use is ambiguous before three digits', () => {
  expect(parseDecimal('15.000', 'fr-FR')).toBeNull();
});
