import { calculateDose } from '../../../../src/domain/chemistry/calculateDose';
import { convertQuantity } from '../../../../src/domain/units/quantities';

test.each([
  [{ chemicalKind: 'liquid_chlorine', strengthPct: 12.5, deltaPpm: 1 }, 10.24, 'fl oz'],
  [{ chemicalKind: 'cal_hypo', deltaPpm: 1 }, 58.24, 'g'],
  [{ chemicalKind: 'trichlor', deltaPpm: 1 }, 42.06, 'g'],
  [{ chemicalKind: 'dichlor', deltaPpm: 1 }, 67.6, 'g'],
  [{ chemicalKind: 'alk_up', deltaPpm: 10 }, 1.4, 'lb'],
  [{ chemicalKind: 'calcium', strengthPct: 77, deltaPpm: 10 }, 1.17, 'lb'],
  [{ chemicalKind: 'stabilizer', deltaPpm: 10 }, 0.83, 'lb'],
  [{ chemicalKind: 'salt', deltaPpm: 10 }, 0.83, 'lb'],
  [{ chemicalKind: 'ph_down', deltaPpm: 10 }, 25.6, 'fl oz'],
  [{ chemicalKind: 'ph_down', strengthPct: 14.5, deltaPpm: 10 }, 60.2, 'fl oz'],
  [{ chemicalKind: 'ph_down', stockUnit: 'lb', deltaPpm: 10 }, 34.43, 'oz'],
])('%j in 10,000 gal is %d %s', (dose, expectedQuantity, expectedUnit) => {
  const { amount, unit } = calculateDose({ ...dose, volumeL: 37854 });

  expect(convertQuantity(amount, unit, expectedUnit)).toBeCloseTo(expectedQuantity, 2);
});

test('a kind without a formula is an error', () => {
  expect(() => calculateDose({ chemicalKind: 'algaecide', volumeL: 1000, deltaPpm: 1 })).toThrow(
    'chemicalKind=algaecide',
  );
});
