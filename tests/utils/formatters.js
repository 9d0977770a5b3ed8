import { GERMAN_REGION, US_REGION } from '../../dev/fakes/regions';
import { createFormatter } from '../../src/domain/units/createFormatter';

export const usFormatter = createFormatter(US_REGION, 'imperial');
export const germanFormatter = createFormatter(GERMAN_REGION, 'metric');
