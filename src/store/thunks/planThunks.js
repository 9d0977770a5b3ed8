import { commitChanges } from './commitChanges';
import { addTreatment, deleteTreatment } from './treatmentThunks';
import { toRecommendation } from '../../domain/plan/recommendationRecords';
import { isOpenDose } from '../../domain/plan/scheduleSteps';
import { toProductFields } from '../../domain/treatments/treatmentKinds';
import { toDoseQuantity } from '../../domain/units/quantities';
import { selectPlan } from '../selectors/poolSelectors';
import { selectPool } from '../selectors/recordSelectors';

// Each thunk looks its step up in the current state, so a repeated tap changes nothing.

function selectStep(state, { poolId, slot }, clock) {
  return selectPlan(state, poolId, clock.getNow())?.steps.find((step) => step.slot === slot);
}

function createStepChanges(step, recordChanges, createId) {
  const recommendations = [{ ...toRecommendation(step, createId), ...recordChanges }];
  return step.record ? { updated: { recommendations } } : { added: { recommendations } };
}

function updateOpenStep(stepKey, recordChanges) {
  return (dispatch, getState, { clock, createId }) => {
    const step = selectStep(getState(), stepKey, clock);
    if (step?.state === 'open')
      dispatch(commitChanges(createStepChanges(step, recordChanges, createId)));
  };
}

export const skipStep = (stepKey) => updateOpenStep(stepKey, { state: 'dismissed' });
export const acknowledgeStep = (stepKey) => updateOpenStep(stepKey, { state: 'done' });
export const chooseStepProduct = (stepKey, productId) => updateOpenStep(stepKey, { productId });

/**
 * Logs a dose step as poured: the amount that is shown, or `pouredQuantity` when given.
 * @param {{ poolId: string, slot: string }} stepKey
 * @returns {{ shortage }} `shortage` is set when the stock did not cover the dose.
 */
export function completeDoseStep(stepKey, pouredQuantity) {
  return (dispatch, getState, { clock, createId }) => {
    const step = selectStep(getState(), stepKey, clock);
    if (!step || !isOpenDose(step)) return { shortage: null };

    const pool = selectPool(getState(), stepKey.poolId);
    const recommendationId = step.record?.id ?? createId();
    const fields = {
      kind: step.action === 'shock' ? 'shock' : 'dose',
      at: clock.getNow(),
      ...toProductFields(step.product),
      ...(pouredQuantity ?? toDoseQuantity(step, pool.units)),
      recommendationId,
      testId: step.test.id,
    };
    const planChanges = createStepChanges(step, { state: 'done' }, () => recommendationId);
    return dispatch(addTreatment(pool.id, fields, planChanges));
  };
}

/** Undoes done or skipped. A dose that was logged by hand is changed in the history instead. */
export function reopenStep(stepKey) {
  return (dispatch, getState, { clock }) => {
    const step = selectStep(getState(), stepKey, clock);
    if (!step?.record) return;

    const dose = step.doses.find(({ recommendationId }) => recommendationId === step.record.id);
    if (dose) dispatch(deleteTreatment(dose.id));
    else
      dispatch(
        commitChanges({ updated: { recommendations: [{ ...step.record, state: 'open' }] } }),
      );
  };
}
