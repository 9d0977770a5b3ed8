import * as fc from 'fast-check';

import {
  BALANCED_READINGS,
  createChemical,
  createPool,
  createTask,
  getTimestamp,
  NOW,
  POOL_ID,
} from '../../../dev/scenarios/factories';
import { findDataProblem } from '../../../src/domain/backup/findDataProblem';
import { listOpenSteps } from '../../../src/domain/plan/buildPlan';
import { selectPlan } from '../../../src/store/selectors/poolSelectors';
import { deleteChemical } from '../../../src/store/thunks/chemicalThunks';
import { completeDoseStep, reopenStep, skipStep } from '../../../src/store/thunks/planThunks';
import { updatePool } from '../../../src/store/thunks/poolThunks';
import { addTest, deleteTest, updateTest } from '../../../src/store/thunks/testThunks';
import { deleteTreatment } from '../../../src/store/thunks/treatmentThunks';
import { summarizeStep } from '../../utils/chemistry';
import { createTestStore } from '../../utils/store';

const ALKALINITY_STEP = { poolId: POOL_ID, slot: 'ta' };
const CHLORINE_STEP = { poolId: POOL_ID, slot: 'fc' };

async function createStoreWithTest(readings, data) {
  const store = await createTestStore(data);
  const test = await store.dispatch(
    addTest(POOL_ID, { method: 'strip', takenAt: NOW, ...BALANCED_READINGS, ...readings }),
  );
  return {
    ...store,
    test,
    summarizeOpenSteps: () => listOpenSteps(store.selectForPool(selectPlan)).map(summarizeStep),
  };
}

test('a test stores only the recommendations that are steps', async () => {
  const { getState } = await createStoreWithTest({ ph: 8.4 });

  expect(getState().recommendations).toMatchObject([
    { param: 'ph', status: 'high', chemicalKind: 'ph_down', state: 'open' },
  ]);
});

test('a newer test retires the stored steps for the readings it measured', async () => {
  const { dispatch, getState } = await createStoreWithTest({ ph: 8.4, ch: 100 });

  await dispatch(addTest(POOL_ID, { method: 'strip', takenAt: NOW, ph: 7.6 }));

  expect(getState().recommendations).toMatchObject([{ param: 'ch' }]);
});

test('a backdated test stores no steps', async () => {
  const { dispatch, getState } = await createStoreWithTest({ ch: undefined });

  await dispatch(addTest(POOL_ID, { method: 'strip', takenAt: getTimestamp(-1), ch: 100 }));

  expect(getState().recommendations).toEqual([]);
});

test('pouring less baking soda recomputes the acid', async () => {
  const { dispatch, summarizeOpenSteps } = await createStoreWithTest({ ph: 8.4, ta: 40 });

  await dispatch(completeDoseStep(ALKALINITY_STEP, { quantity: 1.4, unit: 'lb' }));

  expect(summarizeOpenSteps()).toEqual(['12 fl oz ph_down']);
});

test('correcting the volume corrects the open amounts', async () => {
  const { dispatch, summarizeOpenSteps } = await createStoreWithTest({ ph: 8.4 });

  await dispatch(updatePool(POOL_ID, { volumeL: 18927 }));

  expect(summarizeOpenSteps()).toEqual(['12 fl oz ph_down']);
});

test('the rounded amount that is shown is the one logged and deducted', async () => {
  const { dispatch, getState } = await createStoreWithTest(
    { fc: 1, tc: 1 },
    { pools: [createPool({ units: 'metric' })], chemicals: [createChemical()] },
  );

  await dispatch(completeDoseStep(CHLORINE_STEP));

  expect(getState()).toMatchObject({
    treatments: [{ quantity: 0.8, unit: 'L' }],
    chemicals: [{ quantity: 1.2 }],
  });
});

test('editing the latest test does not repeat a poured dose, even with a later time', async () => {
  const { dispatch, clock, test, summarizeOpenSteps } = await createStoreWithTest({ fc: 1, tc: 1 });
  await dispatch(completeDoseStep(CHLORINE_STEP));
  clock.advanceHours(1);

  await dispatch(updateTest(test.id, { fc: 0, tc: 0, ch: 100, takenAt: clock.getNow() }));

  expect(summarizeOpenSteps()).toEqual(['18 lb calcium']);
});

test('deleting a test does not reopen an older step that was poured since', async () => {
  const { dispatch, clock, summarizeOpenSteps } = await createStoreWithTest({ fc: 1, tc: 1 });
  clock.advanceHours(1);
  const newerTest = await dispatch(
    addTest(POOL_ID, { method: 'strip', takenAt: clock.getNow(), fc: 0 }),
  );
  await dispatch(completeDoseStep(CHLORINE_STEP));

  await dispatch(deleteTest(newerTest.id));

  expect(summarizeOpenSteps()).toEqual([]);
});

test('undoing a shock makes the shock reminder that it completed due again', async () => {
  const task = createTask({ kind: 'shock' });
  const { dispatch, getState } = await createStoreWithTest({ fc: 1, tc: 2 }, { tasks: [task] });
  await dispatch(completeDoseStep(CHLORINE_STEP));
  const completedDueAt = getState().tasks[0].nextDueAt;

  await dispatch(reopenStep(CHLORINE_STEP));

  expect([completedDueAt, getState().tasks[0].nextDueAt]).toEqual([
    getTimestamp(7, '09:00'),
    task.nextDueAt,
  ]);
});

test('any sequence of plan operations leaves data that a restore accepts', async () => {
  const readings = fc.record({
    ph: fc.constantFrom(6.8, 7.6, 8.4),
    fc: fc.constantFrom(0, 3, undefined),
    tc: fc.constantFrom(3, undefined),
    ta: fc.constantFrom(0, 40, 180, undefined),
  });
  const operations = fc.record({
    name: fc.constantFrom(
      'addTest',
      'updateTest',
      'deleteTest',
      'complete',
      'skip',
      'reopen',
      'deleteTreatment',
      'deleteChemical',
    ),
    slot: fc.constantFrom('ta', 'ph', 'fc'),
    dayOffset: fc.integer({ min: -4, max: 0 }),
    readings,
  });

  function createAction(state, operation) {
    const stepKey = { poolId: POOL_ID, slot: operation.slot };
    const fields = {
      method: 'strip',
      takenAt: getTimestamp(operation.dayOffset),
      ...operation.readings,
    };
    const [test, treatment, chemical] = [
      state.tests.at(-1),
      state.treatments[0],
      state.chemicals[0],
    ];
    return {
      addTest: addTest(POOL_ID, fields),
      updateTest: test && updateTest(test.id, fields),
      deleteTest: test && deleteTest(test.id),
      complete: completeDoseStep(stepKey),
      skip: skipStep(stepKey),
      reopen: reopenStep(stepKey),
      deleteTreatment: treatment && deleteTreatment(treatment.id),
      deleteChemical: chemical && deleteChemical(chemical.id),
    }[operation.name];
  }

  await fc.assert(
    fc.asyncProperty(fc.array(operations, { minLength: 15, maxLength: 30 }), async (sequence) => {
      const { store, getState } = await createTestStore({ chemicals: [createChemical()] });
      for (const operation of sequence) {
        const action = createAction(getState(), operation);
        if (action) store.dispatch(action);
        expect(findDataProblem(getState())).toBeNull();
      }
    }),
  );
});
