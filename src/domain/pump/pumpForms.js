import { getFieldSchemas } from '../../schemas';
import { createFormReader } from '../forms/createFormReader';
import { createMeasure, TEMPERATURE_MEASURES } from '../units/measures';

const { energy, peakTariff, typedHigh } = getFieldSchemas('pools');
const HOURS_MEASURE = createMeasure({ symbol: 'h' });

export function parseOverrideValues(values, formatter) {
  const { readNumber, errors } = createFormReader(values, formatter);
  const schema = getFieldSchemas('pumpPlans').overrideHours;
  return { result: readNumber('hours', schema, { measure: HOURS_MEASURE }), errors };
}

export function parseTypedHighValues(values, formatter) {
  const { readNumber, errors } = createFormReader(values, formatter);
  const measure = TEMPERATURE_MEASURES[formatter.unitSystem];
  return { result: readNumber('high', typedHigh.properties.highC, { measure }), errors };
}

export function parseEnergyValues(values, formatter) {
  const { readNumber, errors } = createFormReader(values, formatter);
  const { pumpWatts, pricePerKwh, formerHours } = energy.properties;
  const result = {
    pumpWatts: readNumber('pumpWatts', pumpWatts, { measure: createMeasure({ symbol: 'W' }) }),
    pricePerKwh: readNumber('pricePerKwh', pricePerKwh),
    formerHours: readNumber('formerHours', formerHours, {
      measure: HOURS_MEASURE,
      isOptional: true,
    }),
  };
  return { result, errors };
}

export function parsePeakTariffValues(values, formatter) {
  const { readNumber, addError, errors } = createFormReader(values, formatter);
  const { startTime, endTime } = values;
  if (startTime === endTime) addError('endTime', 'Choose an end that differs from the start.');
  const pricePerKwh = readNumber('pricePerKwh', peakTariff.properties.pricePerKwh, {
    isOptional: true,
  });
  return { result: { startTime, endTime, pricePerKwh }, errors };
}
