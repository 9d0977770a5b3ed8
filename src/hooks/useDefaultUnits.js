import { useSelector } from 'react-redux';

import { useServices } from '../context/ServicesContext';
import { selectSettings } from '../store/selectors/recordSelectors';

/** Returns the unit system of new pools: the owner's choice, or that of the phone's region. */
export function useDefaultUnits() {
  const { region } = useServices();
  return useSelector(selectSettings).defaultUnits ?? region.unitSystem;
}
