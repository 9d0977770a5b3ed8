import {
  createChemical,
  createData,
  createDose,
  createPool,
  createSequentialId,
  createTask,
  createTest,
  createTreatment,
  getTimestamp,
} from './factories';
import { toProductFields } from '../../src/domain/treatments/treatmentKinds';

const CHEMICALS = [
  {
    kind: 'ph_down',
    name: 'Muriatic acid',
    strengthPct: 31.45,
    quantity: 10,
    unit: 'fl oz',
    lowThreshold: 32,
  },
  {
    kind: 'liquid_chlorine',
    name: 'Liquid chlorine',
    strengthPct: 10,
    quantity: 2.5,
    unit: 'gal',
    lowThreshold: 1,
  },
  {
    kind: 'alk_up',
    name: 'Baking soda',
    strengthPct: 100,
    quantity: 12,
    unit: 'lb',
    lowThreshold: 4,
  },
  {
    kind: 'stabilizer',
    name: 'Stabilizer',
    strengthPct: 100,
    quantity: 4,
    unit: 'lb',
    lowThreshold: 1,
  },
  { kind: 'algaecide', name: 'Algaecide', quantity: 24, unit: 'fl oz', lowThreshold: 8 },
];

const TASKS = [
  { kind: 'brush', dueInDays: -2 },
  { kind: 'skim', intervalDays: 2 },
  { kind: 'vacuum', dueInDays: 3, timeOfDay: '10:00' },
  { kind: 'filter', dueInDays: 14, intervalDays: 30, timeOfDay: '10:00' },
  { kind: 'shock', intervalDays: 14, enabled: false },
];

const CORRECTIONS = [
  {
    isNeeded: ({ ph }) => ph > 7.8,
    step: {
      param: 'ph',
      status: 'high',
      action: 'lower_ph',
      chemicalKind: 'ph_down',
      amount: 0.7097647095,
    },
    fluidOunces: 24,
    timeOfDay: '08:20',
  },
  {
    isNeeded: ({ fc }) => fc < 2,
    step: {
      param: 'fc',
      status: 'low',
      action: 'raise_chlorine',
      chemicalKind: 'liquid_chlorine',
      amount: 0.7570823568,
    },
    fluidOunces: 25.6,
    timeOfDay: '08:55',
  },
];

/** Returns `pickOne(values)`, driven by the Park–Miller generator. */
function createPicker(seed) {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return (values) => {
    state = (state * 48271) % modulus;
    return values[Math.floor((state / modulus) * values.length)];
  };
}

function appendDay(data, { poolId, dayOffset, pickOne }) {
  const fc = pickOne([1, 2, 3, 3, 4]);
  const test = createTest({
    poolId,
    takenAt: getTimestamp(dayOffset, '08:12'),
    fc,
    tc: fc,
    ph: pickOne([7.2, 7.4, 7.4, 7.6, 7.6, 7.6, 7.7, 7.8, 8.1]),
    ta: pickOne([80, 100, 120]),
    ch: 250,
    cya: 40,
  });
  data.tests.push(test);

  for (const { step, fluidOunces, timeOfDay } of CORRECTIONS.filter(({ isNeeded }) =>
    isNeeded(test),
  )) {
    const links = { poolId, testId: test.id };
    const recommendation = {
      id: createSequentialId(),
      ...links,
      ...step,
      unit: 'L',
      state: 'done',
    };
    const chemical = data.chemicals.find(
      (candidate) => candidate.poolId === poolId && candidate.kind === step.chemicalKind,
    );
    const poured = { quantity: fluidOunces, unit: 'fl oz' };
    data.recommendations.push(recommendation);
    data.treatments.push(
      createDose({
        ...links,
        ...toProductFields(chemical),
        ...poured,
        deducted: poured,
        at: getTimestamp(dayOffset, timeOfDay),
        recommendationId: recommendation.id,
      }),
    );
  }
  data.treatments.push(
    createTreatment({
      poolId,
      at: getTimestamp(dayOffset, '17:30'),
      kind: pickOne(['skim', 'skim', 'brush', 'vacuum']),
    }),
  );
}

/** Generates a repeatable log that ends the day before TODAY. */
export function generateLog({ poolCount = 1, dayCount, testsPerWeek = 2, seed = 1 }) {
  const pools = Array.from({ length: poolCount }, (_, index) =>
    index === 0
      ? createPool()
      : createPool({ id: createSequentialId(), name: `Pool ${index + 1}` }),
  );
  const data = createData({
    pools,
    chemicals: pools.flatMap(({ id }) =>
      CHEMICALS.map((fields) => createChemical({ poolId: id, ...fields })),
    ),
    tasks: pools.flatMap(({ id }) => TASKS.map((fields) => createTask({ poolId: id, ...fields }))),
  });

  const pickOne = createPicker(seed);
  for (let index = Math.floor((dayCount * testsPerWeek) / 7) - 1; index >= 0; index -= 1) {
    const dayOffset = -1 - Math.floor((index * 7) / testsPerWeek);
    for (const pool of pools) appendDay(data, { poolId: pool.id, dayOffset, pickOne });
  }
  return data;
}
