import {
  BALANCED_READINGS,
  createDose,
  createTest,
  createTreatment,
  getTimestamp,
} from '../../../../dev/scenarios/factories';
import { getSwimVerdict } from '../../../../src/domain/plan/getSwimVerdict';
import { ACID, createPlanContext, STABILIZER } from '../../../utils/plan';

function getVerdict(testFields, treatments) {
  return getSwimVerdict(
    createPlanContext({ tests: [createTest({ ...BALANCED_READINGS, ...testFields })], treatments }),
  );
}

test.each([
  [{}, 'ok'],
  [{ ph: 7 }, 'ok'],
  [{ ph: 6.9 }, 'hold'],
  [{ ph: 7.9 }, 'hold'],
  [{ fc: 1, tc: 1 }, 'hold'],
  [{ fc: 1, tc: 1, cya: 0 }, 'ok'],
  [{ fc: 0.5, tc: 0.5, cya: 0 }, 'hold'],
  [{ fc: 10, tc: 10 }, 'hold'],
  [{ tc: 5 }, 'hold'],
  [{ ph: null }, 'test'],
  [{ fc: null }, 'test'],
  [{ fc: null, ph: 8.4 }, 'hold'],
  [{ takenAt: getTimestamp(-4) }, 'test'],
])('a test with %j gives "%s"', (testFields, expectedLevel) => {
  expect(getVerdict(testFields).level).toBe(expectedLevel);
});

test('acid holds swimming for an hour', () => {
  const verdict = getVerdict({ ph: 8.4 }, [createDose({ ...ACID, at: getTimestamp(0, '09:30') })]);

  expect(verdict).toMatchObject({ level: 'hold', until: getTimestamp(0, '10:30') });
});

test('the wait that ends last is reported', () => {
  const doses = [
    createDose({ at: getTimestamp(0, '09:00') }),
    createDose({ ...ACID, at: getTimestamp(0, '09:30') }),
  ];

  expect(getVerdict({}, doses).until).toBe(getTimestamp(0, '13:00'));
});

test('after the wait, a reading that was outside the limits needs a test', () => {
  expect(
    getVerdict({ ph: 8.4 }, [createDose({ ...ACID, at: getTimestamp(0, '08:30') })]).level,
  ).toBe('test');
});

test.each([
  [7.5, 'hold'],
  [5, 'ok'],
])('after a shock, a new test with FC %d gives "%s"', (fc, expectedLevel) => {
  expect(
    getVerdict({ fc, tc: fc }, [createTreatment({ kind: 'shock', at: getTimestamp(-1) })]).level,
  ).toBe(expectedLevel);
});

test('stabilizer holds swimming until it has dissolved', () => {
  expect(getVerdict({}, [createDose(STABILIZER)]).reason).toBe(
    'Wait until the stabilizer has dissolved',
  );
});
