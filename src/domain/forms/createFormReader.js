import { roundTo } from '../../utils/numbers';
import { isLocaleDependentNumber, parseDecimal } from '../../utils/parseDecimal';
import { createMeasure, toDisplayedValue, toStoredValue } from '../units/measures';

function isWithinLimits(value, { minimum = -Infinity, exclusiveMinimum = -Infinity, maximum }) {
  return value >= minimum && value > exclusiveMinimum && value <= maximum;
}

/** States the limits in the owner's unit, rounded inward so that both stated values pass. */
function describeLimits({ minimum, exclusiveMinimum, maximum }, measure, { formatNumber }) {
  const scale = 10 ** measure.decimalCount;
  const toScaledValue = (limit) => roundTo(toDisplayedValue(limit, measure) * scale, 6);
  const lowerText = formatNumber(Math.ceil(toScaledValue(exclusiveMinimum ?? minimum)) / scale);
  const upperText = `${formatNumber(Math.floor(toScaledValue(maximum)) / scale)} ${measure.symbol}`;
  return exclusiveMinimum === undefined
    ? `Enter a value from ${lowerText} to ${upperText.trim()}.`
    : `Enter a value above ${lowerText}, up to ${upperText.trim()}.`;
}

/**
 * Reads typed form `values` against field schemas. A failed read returns undefined and puts a
 * message for the owner into `errors`, under the field's name.
 */
export function createFormReader(values, formatter) {
  const errors = {};

  function addError(name, message) {
    errors[name] ??= message;
    return undefined;
  }

  function checkLimits(name, value, schema, measure) {
    if (isWithinLimits(value, schema)) return value;
    return addError(name, describeLimits(schema, measure, formatter));
  }

  /**
   * Returns the field's number in stored units. While the text still shows `storedValue`, that
   * value is returned unchanged, so display rounding never alters a record. With
   * `isUngrouped`, a separator is a decimal separator in every region.
   */
  function readNumber(
    name,
    schema,
    { measure = createMeasure(), isOptional, isUngrouped, storedValue } = {},
  ) {
    const text = values[name].trim();
    if (text === '') return isOptional ? undefined : addError(name, 'Enter a number.');
    if (text === formatter.formatInput(storedValue, measure)) {
      return checkLimits(name, storedValue, schema, measure);
    }

    const number = isUngrouped
      ? parseDecimal(text.replace(',', '.'), 'en-US')
      : parseDecimal(text, formatter.locale);
    if (number === null && isLocaleDependentNumber(text)) {
      return addError(
        name,
        'This could be thousands or decimals. Leave the separator out of thousands.',
      );
    }
    if (number === null) return addError(name, 'This is not a number. Use digits only.');
    if (schema.type === 'integer' && !Number.isInteger(number)) {
      return addError(name, 'Enter a whole number.');
    }
    return checkLimits(name, toStoredValue(number, measure), schema, measure);
  }

  /** Returns the trimmed text. The field is optional unless `emptyMessage` is given. */
  function readText(name, { maxLength }, emptyMessage) {
    const text = values[name].trim();
    if (text === '') return emptyMessage && addError(name, emptyMessage);
    if (countCharacters(text) > maxLength) {
      return addError(name, `Use at most ${maxLength} characters.`);
    }
    return text;
  }

  /** Returns the picked ISO timestamp, or `now` when none was picked. */
  function readPastTimestamp(name, now) {
    const timestamp = values[name] ?? now;
    return timestamp > now ? addError(name, 'Choose a time that is not in the future.') : timestamp;
  }

  return { errors, addError, readNumber, readText, readPastTimestamp };
}

/** Counts code points, as JSON Schema's maxLength does. */
export function countCharacters(text) {
  return [...text].length;
}
