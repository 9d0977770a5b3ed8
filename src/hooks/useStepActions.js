import { useDispatch } from 'react-redux';

import { useOpenScreen } from './useOpenScreen';
import { usePool } from '../context/PoolContext';
import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';
import { describeStockout } from '../domain/inventory/stock';
import { ROUTES } from '../navigation/routes';
import {
  acknowledgeStep,
  chooseStepProduct,
  completeDoseStep,
  reopenStep,
  skipStep,
} from '../store/thunks/planThunks';

/** Returns the handlers of a plan's steps. `onStateChange` runs after a step opens or closes. */
export function useStepActions(onStateChange) {
  const dispatch = useDispatch();
  const openScreen = useOpenScreen();
  const showToast = useToast();
  const { haptics } = useServices();
  const { pool, formatter } = usePool();
  const toStepKey = ({ slot }) => ({ poolId: pool.id, slot });

  function changeState(createThunk, step) {
    dispatch(createThunk(toStepKey(step)));
    onStateChange();
  }

  function handleComplete(step, pouredQuantity) {
    const { shortage } = dispatch(completeDoseStep(toStepKey(step), pouredQuantity));
    haptics.playSuccess();
    if (shortage) showToast(describeStockout(step.product.name, shortage, formatter));
    onStateChange();
  }

  return {
    handleComplete,
    handleSkip: (step) => changeState(skipStep, step),
    handleAcknowledge: (step) => changeState(acknowledgeStep, step),
    handleUndo: (step) => changeState(reopenStep, step),
    handleChooseProduct: (step, product) =>
      dispatch(chooseStepProduct(toStepKey(step), product.id)),
    handleAddProduct: ({ kind, unit, strengthPct }) =>
      openScreen(ROUTES.chemicalForm, { template: { kind, unit, strengthPct } }),
    handleEditDose: (dose) => openScreen(ROUTES.treatmentForm, { treatmentId: dose.id }),
  };
}
