import { commitChanges, commitRecord } from './commitChanges';
import { addToStock } from '../../domain/inventory/stock';
import { convertQuantity } from '../../domain/units/quantities';
import { selectRecord } from '../selectors/recordSelectors';

export function saveChemical({ poolId, chemicalId, fields }) {
  return (dispatch, getState, { createId }) => {
    dispatch(
      commitRecord('chemicals', { id: chemicalId ?? createId(), poolId, ...fields }, !chemicalId),
    );
  };
}

export function restockChemical(chemicalId, { quantity, unit }) {
  return (dispatch, getState) => {
    const chemical = selectRecord(getState(), 'chemicals', chemicalId);
    const restockedChemical = addToStock(chemical, convertQuantity(quantity, unit, chemical.unit));
    dispatch(commitChanges({ updated: { chemicals: [restockedChemical] } }));
  };
}

/** Treatments keep the product's name and amount, and lose only their link to it. */
export function deleteChemical(chemicalId) {
  return (dispatch, getState) => {
    const treatments = getState()
      .treatments.filter((treatment) => treatment.chemicalId === chemicalId)
      .map((treatment) => ({ ...treatment, chemicalId: undefined }));
    dispatch(
      commitChanges({ updated: { treatments }, removed: { chemicals: [{ id: chemicalId }] } }),
    );
  };
}
