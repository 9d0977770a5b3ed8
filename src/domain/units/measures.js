import { LITERS_PER_GALLON } from './quantities';

// A measure maps a stored metric value to a displayed one: displayed = stored / factor + offset.

export function createMeasure({ symbol = '', factor = 1, offset = 0, decimalCount = 2 } = {}) {
  return { symbol, factor, offset, decimalCount };
}

export const VOLUME_MEASURES = {
  metric: createMeasure({ symbol: 'L', decimalCount: 0 }),
  imperial: createMeasure({ symbol: 'gal', factor: LITERS_PER_GALLON, decimalCount: 0 }),
};

export const LENGTH_MEASURES = {
  metric: createMeasure({ symbol: 'm' }),
  imperial: createMeasure({ symbol: 'ft', factor: 0.3048 }),
};

export const TEMPERATURE_MEASURES = {
  metric: createMeasure({ symbol: '°C', decimalCount: 1 }),
  imperial: createMeasure({ symbol: '°F', factor: 5 / 9, offset: 32, decimalCount: 0 }),
};

export const FLOW_MEASURES = {
  GPM: createMeasure({ symbol: 'GPM', factor: LITERS_PER_GALLON, decimalCount: 1 }),
  GPH: createMeasure({ symbol: 'GPH', factor: LITERS_PER_GALLON / 60, decimalCount: 0 }),
  'L/min': createMeasure({ symbol: 'L/min', decimalCount: 1 }),
  'm³/h': createMeasure({ symbol: 'm³/h', factor: 1000 / 60, decimalCount: 1 }),
};

export const DEFAULT_FLOW_UNITS = { metric: 'L/min', imperial: 'GPM' };

export function getFlowUnit(pool) {
  return pool.flowUnit ?? DEFAULT_FLOW_UNITS[pool.units];
}

// Twelve digits remove binary noise, so that 68 °F is exactly 20 °C.
function removeBinaryNoise(value) {
  return Number(value.toPrecision(12));
}

export function toDisplayedValue(storedValue, { factor, offset }) {
  return removeBinaryNoise(storedValue / factor + offset);
}

export function toStoredValue(displayedValue, { factor, offset }) {
  return removeBinaryNoise((displayedValue - offset) * factor);
}
