import { commitChanges } from './commitChanges';
import { getTreatedParam } from '../../domain/chemistry/productTypes';
import { reconcileStock } from '../../domain/inventory/stock';
import {
  completeTasksByTreatment,
  recordTaskDates,
  restoreTaskDates,
} from '../../domain/tasks/taskCompletion';
import { findById } from '../../utils/collections';
import { selectPool, selectPoolTasks, selectRecord } from '../selectors/recordSelectors';

/**
 * Logs a treatment, deducts its stock and completes the tasks that it matches. `planChanges` are
 * committed in the same action. Returns `{ shortage, completedTasks }`.
 */
export function addTreatment(poolId, fields, planChanges = {}) {
  return (dispatch, getState, { clock, createId }) => {
    const state = getState();
    const { treatment, changedChemicals, shortage } = reconcileStock({
      chemicals: state.chemicals,
      next: { id: createId(), poolId, ...fields },
    });
    const tasks = selectPoolTasks(state, poolId);
    const completedTasks = completeTasksByTreatment({
      tasks,
      pool: selectPool(state, poolId),
      treatment,
      now: clock.getNow(),
    });
    dispatch(
      commitChanges({
        added: {
          ...planChanges.added,
          treatments: [
            recordTaskDates(
              treatment,
              tasks.filter(({ id }) => findById(completedTasks, id)),
            ),
          ],
        },
        updated: { ...planChanges.updated, chemicals: changedChemicals, tasks: completedTasks },
      }),
    );
    return { shortage, completedTasks };
  };
}

function listReopenedRecommendations(state, { recommendationId }) {
  const record = selectRecord(state, 'recommendations', recommendationId);
  return record ? [{ ...record, state: 'open' }] : [];
}

/** Returns `{ shortage }`. */
export function updateTreatment(treatmentId, fields) {
  return (dispatch, getState) => {
    const state = getState();
    const previous = selectRecord(state, 'treatments', treatmentId);
    const edited = { ...previous, ...fields };
    // An entry that now treats another reading no longer completes its plan step.
    const leavesPlan = getTreatedParam(edited) !== getTreatedParam(previous);
    const { treatment, changedChemicals, shortage } = reconcileStock({
      chemicals: state.chemicals,
      previous,
      next: leavesPlan ? { ...edited, testId: undefined, recommendationId: undefined } : edited,
    });
    const recommendations = leavesPlan ? listReopenedRecommendations(state, previous) : [];
    dispatch(
      commitChanges({
        updated: { treatments: [treatment], chemicals: changedChemicals, recommendations },
      }),
    );
    return { shortage };
  };
}

/** Returns to stock what was deducted, and reopens the plan step and tasks that it completed. */
export function deleteTreatment(treatmentId) {
  return (dispatch, getState) => {
    const state = getState();
    const previous = selectRecord(state, 'treatments', treatmentId);
    if (!previous) return;

    const { changedChemicals } = reconcileStock({ chemicals: state.chemicals, previous });
    dispatch(
      commitChanges({
        updated: {
          chemicals: changedChemicals,
          recommendations: listReopenedRecommendations(state, previous),
          tasks: restoreTaskDates(previous, state.tasks),
        },
        removed: { treatments: [previous] },
      }),
    );
  };
}
