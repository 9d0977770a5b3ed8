import {
  calculateSaturationIndex,
  classifySaturationIndex,
} from '../../../../src/domain/chemistry/saturationIndex';

const WATER = { ph: 7.5, ta: 100, ch: 300, cya: 40 };

test('typical water at 25 °C has an index of 0.01', () => {
  expect(calculateSaturationIndex(WATER)).toBeCloseTo(0.01, 2);
});

test.each([
  [{}, 'balanced'],
  [{ ph: 7, ch: 100 }, 'corrosive'],
  [{ ph: 7.8, ch: 1000 }, 'scaling'],
  [{ waterTempC: 2 }, 'corrosive'],
])('typical water with %j is %s', (changes, expectedCategory) => {
  expect(classifySaturationIndex(calculateSaturationIndex({ ...WATER, ...changes }))).toBe(
    expectedCategory,
  );
});

test.each([{ ph: undefined }, { ch: 0 }, { ta: 40, cya: 300 }])(
  'there is no index with %j',
  (changes) => {
    expect(calculateSaturationIndex({ ...WATER, ...changes })).toBeNull();
  },
);
