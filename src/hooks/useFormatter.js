import { useMemo } from 'react';

import { useServices } from '../context/ServicesContext';
import { createFormatter } from '../domain/units/createFormatter';

export function useFormatter(unitSystem) {
  const { region } = useServices();
  return useMemo(() => createFormatter(region, unitSystem), [region, unitSystem]);
}
