import { commitChanges } from './commitChanges';
import { reconcileRecommendations } from '../../domain/plan/recommendationRecords';
import { completeTasksByTest } from '../../domain/tasks/taskCompletion';
import { selectPlanInputs } from '../selectors/poolSelectors';
import { selectPoolTasks, selectRecord } from '../selectors/recordSelectors';

function markIfBackdated(test, tests) {
  const latestOtherTest = tests.find(({ id }) => id !== test.id);
  return { ...test, isBackdated: latestOtherTest?.takenAt > test.takenAt || undefined };
}

/** Returns the saved test. */
export function addTest(poolId, fields) {
  return (dispatch, getState, { clock, createId }) => {
    const planInputs = selectPlanInputs(getState(), poolId, clock.getNow());
    const { pool, tests } = planInputs;
    const test = markIfBackdated({ id: createId(), poolId, ...fields }, tests);
    const { added, removed } = reconcileRecommendations({ planInputs, test, createId });
    const fulfillsRetest = pool.retestAt !== undefined && !test.isBackdated;
    dispatch(
      commitChanges({
        added: { tests: [test], recommendations: added },
        updated: {
          tasks: completeTasksByTest(selectPoolTasks(getState(), poolId), test),
          pools: fulfillsRetest ? [{ ...pool, retestAt: undefined }] : [],
        },
        removed: { recommendations: removed },
      }),
    );
    return test;
  };
}

export function updateTest(testId, fields) {
  return (dispatch, getState, { clock, createId }) => {
    const previousTest = selectRecord(getState(), 'tests', testId);
    const planInputs = selectPlanInputs(getState(), previousTest.poolId, clock.getNow());
    const editedTest = { ...previousTest, ...fields };
    const test =
      editedTest.takenAt === previousTest.takenAt
        ? editedTest
        : markIfBackdated(editedTest, planInputs.tests);
    const { added, updated, removed } = reconcileRecommendations({
      planInputs,
      test,
      previousTest,
      createId,
    });
    dispatch(
      commitChanges({
        added: { recommendations: added },
        updated: { tests: [test], recommendations: updated },
        removed: { recommendations: removed },
      }),
    );
  };
}

/** Doses that were poured for the test stay in the log. */
export function deleteTest(testId) {
  return (dispatch, getState) => {
    const state = getState();
    const belongsToTest = (record) => record.testId === testId;
    const treatments = state.treatments
      .filter(belongsToTest)
      .map((treatment) => ({ ...treatment, testId: undefined, recommendationId: undefined }));
    dispatch(
      commitChanges({
        updated: { treatments },
        removed: {
          tests: [{ id: testId }],
          recommendations: state.recommendations.filter(belongsToTest),
        },
      }),
    );
  };
}
