import { formatKitchenMeasure } from '../../../../src/domain/units/formatKitchenMeasure';
import { convertQuantity, toDoseQuantity } from '../../../../src/domain/units/quantities';

test.each([
  [0.757, 'L', 'metric', 0.8, 'L'],
  [0.4321, 'L', 'metric', 432, 'mL'],
  [0.0362, 'kg', 'metric', 36, 'g'],
  [0.0001, 'kg', 'metric', 1, 'g'],
  [0.3, 'kg', 'imperial', 10.6, 'oz'],
  [0.0001, 'L', 'imperial', 0.1, 'fl oz'],
  [3.7854, 'L', 'imperial', 1, 'gal'],
])(
  'a dose of %d %s is shown in %s units as %d %s',
  (amount, baseUnit, unitSystem, quantity, unit) => {
    expect(toDoseQuantity({ amount, unit: baseUnit }, unitSystem)).toEqual({ quantity, unit });
  },
);

test('a volume never converts to a mass', () => {
  expect(() => convertQuantity(1, 'L', 'kg')).toThrow('sourceUnit=L');
});

test.each([
  [21.6, 'fl oz', 'about 2¾ cups'],
  [8, 'fl oz', 'about 1 cup'],
  [1.3, 'fl oz', 'about 2½ tbsp'],
  [1.5, 'gal', null],
  [5, 'oz', null],
])('%d %s in kitchen measures is %s', (quantity, unit, expectedText) => {
  expect(formatKitchenMeasure({ quantity, unit })).toBe(expectedText);
});
