import { createChemical, createDose, getTimestamp, NOW } from '../../../../dev/scenarios/factories';
import { estimateDaysLeft } from '../../../../src/domain/inventory/estimateDaysLeft';
import { reconcileStock } from '../../../../src/domain/inventory/stock';

const chemical = createChemical({ quantity: 2, unit: 'L' });
const emptyChemical = { ...chemical, quantity: 0 };
const dose = createDose({ chemicalId: chemical.id, quantity: 0.5, unit: 'L' });
const shortDose = { ...dose, deducted: { quantity: 0.3, unit: 'L' } };

describe('reconcileStock', () => {
  test('deducts across units', () => {
    const { changedChemicals } = reconcileStock({
      chemicals: [{ ...chemical, unit: 'gal' }],
      next: { ...dose, quantity: 32, unit: 'fl oz' },
    });

    expect(changedChemicals[0].quantity).toBe(1.75);
  });

  test('stops at 0 and reports the shortage', () => {
    expect(reconcileStock({ chemicals: [{ ...chemical, quantity: 0.3 }], next: dose })).toEqual({
      treatment: shortDose,
      changedChemicals: [emptyChemical],
      shortage: { amount: 0.2, unit: 'L' },
    });
  });

  test('a deletion returns only what was really deducted', () => {
    expect(
      reconcileStock({ chemicals: [emptyChemical], previous: shortDose }).changedChemicals[0]
        .quantity,
    ).toBe(0.3);
  });

  test('a smaller amount is corrected from what was really deducted', () => {
    const { changedChemicals } = reconcileStock({
      chemicals: [emptyChemical],
      previous: shortDose,
      next: { ...shortDose, quantity: 0.2 },
    });

    expect(changedChemicals[0].quantity).toBe(0.1);
  });

  test('an edit of the notes leaves a restocked chemical alone', () => {
    expect(
      reconcileStock({
        chemicals: [chemical],
        previous: shortDose,
        next: { ...shortDose, notes: 'Windy' },
      }).changedChemicals,
    ).toEqual([]);
  });

  test('a volume is not returned to a chemical that is now stocked by mass', () => {
    expect(
      reconcileStock({
        chemicals: [{ ...chemical, kind: 'cal_hypo', unit: 'kg' }],
        previous: shortDose,
      }).changedChemicals,
    ).toEqual([]);
  });
});

describe('estimateDaysLeft', () => {
  test('2 L lasts 28 days at 0.5 L a week', () => {
    const doses = [0, -7, -14].map((dayOffset) => ({
      ...dose,
      at: getTimestamp(dayOffset, '10:00'),
    }));

    expect(estimateDaysLeft(chemical, doses, NOW)).toBeCloseTo(28);
  });

  test('one dose gives no estimate', () => {
    expect(estimateDaysLeft(chemical, [{ ...dose, at: getTimestamp(-20) }], NOW)).toBeNull();
  });
});
