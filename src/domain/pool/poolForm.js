import { calculateVolume } from './calculateVolume';
import { getFieldSchemas } from '../../schemas';
import { mapKeysToObject } from '../../utils/collections';
import { clampNumber, roundToStep } from '../../utils/numbers';
import { createFormReader } from '../forms/createFormReader';
import {
  DEFAULT_FLOW_UNITS,
  FLOW_MEASURES,
  getFlowUnit,
  LENGTH_MEASURES,
  VOLUME_MEASURES,
} from '../units/measures';

const POOL_FIELDS = getFieldSchemas('pools');
const DIMENSION_FIELDS = POOL_FIELDS.dimensions.properties;
const MEASURED_FIELD_NAMES = ['volume', 'length', 'width', 'depth', 'flow'];
const UNLIMITED = { maximum: Infinity };
// Residential pumps are commonly sized for one turnover in this time.
const TYPICAL_TURNOVER_HOURS = 6;
const TYPICAL_FLOW_LPM = { min: 30, max: 300, step: 10 };
const TYPICAL_VOLUMES_L = { inground: 60000, aboveground: 20000 };

export function getFieldMeasure(name, { units, flowUnit }) {
  if (name === 'flow') return FLOW_MEASURES[flowUnit];
  return name === 'volume' ? VOLUME_MEASURES[units] : LENGTH_MEASURES[units];
}

function formatMeasuredFields(storedValues, unitValues, formatter) {
  return mapKeysToObject(MEASURED_FIELD_NAMES, (name) =>
    formatter.formatInput(storedValues[name], getFieldMeasure(name, unitValues)),
  );
}

function readMeasuredField(reader, values, name, schema) {
  const measure = getFieldMeasure(name, values);
  return reader.readNumber(name, schema, { measure, storedValue: values.storedValues[name] });
}

/** Returns the form values of `pool`, or those of a new pool in the formatter's unit system. */
export function createPoolValues(pool, formatter) {
  const units = pool?.units ?? formatter.unitSystem;
  const flowUnit = pool ? getFlowUnit(pool) : DEFAULT_FLOW_UNITS[units];
  // The unrounded metric values behind the texts.
  const storedValues = {
    volume: pool?.volumeL,
    length: pool?.dimensions?.lengthM,
    width: pool?.dimensions?.widthM,
    depth: pool?.dimensions?.depthM,
    flow: pool?.pumpFlowLpm,
  };
  return {
    name: pool?.name ?? '',
    sanitizer: pool?.sanitizer ?? 'chlorine',
    install: pool?.install ?? 'inground',
    surface: pool?.surface ?? 'plaster',
    equipment: pool?.equipment ?? 'simple',
    sizeMode: pool?.dimensions ? 'dimensions' : 'volume',
    shape: pool?.dimensions?.shape ?? 'rectangle',
    lat: formatter.formatInput(pool?.lat),
    lon: formatter.formatInput(pool?.lon),
    units,
    flowUnit,
    storedValues,
    ...formatMeasuredFields(storedValues, { units, flowUnit }, formatter),
  };
}

/** Returns the values that change when `units` or `flowUnit` does. Malformed text is kept. */
export function convertPoolValues(values, unitChanges, formatter) {
  const reader = createFormReader(values, formatter);
  const storedValues = mapKeysToObject(MEASURED_FIELD_NAMES, (name) =>
    readMeasuredField(reader, values, name, UNLIMITED),
  );
  const texts = formatMeasuredFields(storedValues, { ...values, ...unitChanges }, formatter);
  return {
    ...unitChanges,
    storedValues,
    ...mapKeysToObject(MEASURED_FIELD_NAMES, (name) => texts[name] || values[name]),
  };
}

function readSize(reader, values, formatter) {
  if (values.sizeMode === 'volume') {
    const volumeL = readMeasuredField(reader, values, 'volume', POOL_FIELDS.volumeL);
    return { volumeL, dimensions: undefined };
  }

  const lengthM = readMeasuredField(reader, values, 'length', DIMENSION_FIELDS.lengthM);
  const widthM =
    values.shape === 'round'
      ? lengthM
      : readMeasuredField(reader, values, 'width', DIMENSION_FIELDS.widthM);
  const depthM = readMeasuredField(reader, values, 'depth', DIMENSION_FIELDS.depthM);
  if ([lengthM, widthM, depthM].includes(undefined)) return {};

  const dimensions = { shape: values.shape, lengthM, widthM, depthM };
  const volumeL = calculateVolume(dimensions);
  const { minimum, maximum } = POOL_FIELDS.volumeL;
  if (volumeL >= minimum && volumeL <= maximum) return { volumeL, dimensions };

  const [volumeText, minimumText, maximumText] = [volumeL, minimum, maximum].map((value) =>
    formatter.formatMeasure(value, VOLUME_MEASURES[values.units]),
  );
  reader.addError(
    'depth',
    `That makes ${volumeText}. A pool can hold ${minimumText} to ${maximumText}.`,
  );
  return {};
}

export function parsePoolValues(values, formatter) {
  const reader = createFormReader(values, formatter);
  const coordinateOptions = {
    isOptional: `${values.lat}${values.lon}`.trim() === '',
    isUngrouped: true,
  };
  const { sanitizer, install, surface, equipment, units, flowUnit } = values;
  const result = {
    name: reader.readText('name', POOL_FIELDS.name, 'Give your pool a name.'),
    sanitizer,
    install,
    surface,
    equipment,
    units,
    flowUnit,
    ...readSize(reader, values, formatter),
    pumpFlowLpm: readMeasuredField(reader, values, 'flow', POOL_FIELDS.pumpFlowLpm),
    lat: reader.readNumber('lat', POOL_FIELDS.lat, coordinateOptions),
    lon: reader.readNumber('lon', POOL_FIELDS.lon, coordinateOptions),
  };
  return { result, errors: reader.errors };
}

/** Returns a flow in L/min for owners who cannot find their pump's. */
export function estimateTypicalFlow({ install, volumeL = TYPICAL_VOLUMES_L[install] }) {
  const { min, max, step } = TYPICAL_FLOW_LPM;
  return clampNumber(roundToStep(volumeL / (TYPICAL_TURNOVER_HOURS * 60), step), min, max);
}
