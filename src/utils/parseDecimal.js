const MAX_INPUT_LENGTH = 32;
const PLAIN_NUMBER = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
// One separator before exactly three digits: "15,000" is 15000 in the US and 15 in Germany.
const LOCALE_DEPENDENT_NUMBER = /^[+-]?[1-9]\d{0,2}([.,])\d{3}$/;
// Inner groups may have two digits, as in India. The decimal separator differs from the group's.
const GROUPED_NUMBER = /^([+-]?[1-9]\d{0,2}([., '])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;

function normalizeNumberText(text) {
  return (
    text
      .normalize('NFKC')
      .replace(/[\u200B-\u200F\u061C\uFEFF]/g, '')
      // Both Arabic-Indic digit blocks start at a multiple of 16.
      .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => digit.charCodeAt(0) % 16)
      .replace(/\u066B/g, '.')
      .replace(/[\u066C\u2019]/g, "'")
      .replace(/[\u2212\u2013]/g, '-')
      .trim()
      .replace(/\s*([-+.,])\s*/g, '$1')
  );
}

function getSeparators(locale) {
  const sample = normalizeNumberText(new Intl.NumberFormat(locale).format(12345.6));
  return { group: sample[2], decimal: sample[sample.length - 2] };
}

/** Tells whether `text` can mean either a grouped integer or a number with three decimals. */
export function isLocaleDependentNumber(text) {
  return LOCALE_DEPENDENT_NUMBER.test(normalizeNumberText(text));
}

/**
 * Parses a number as people type it. Both "," and "." are accepted as the decimal separator;
 * `locale` decides only when the text can also be read as a grouped integer.
 * @returns {number | null} null when `text` is empty, malformed or ambiguous in `locale`.
 */
export function parseDecimal(text, locale) {
  const normalizedText = normalizeNumberText(text ?? '');
  if (normalizedText.length > MAX_INPUT_LENGTH) return null;

  const separator = normalizedText.match(LOCALE_DEPENDENT_NUMBER)?.[1];
  if (separator) {
    const { group, decimal } = getSeparators(locale);
    if (separator === group) return Number(normalizedText.replace(separator, ''));
    if (separator !== decimal) return null;
  }
  if (PLAIN_NUMBER.test(normalizedText)) {
    // Adding 0 turns -0 into 0.
    return Number(normalizedText.replace(',', '.')) + 0;
  }

  const groupedMatch = normalizedText.match(GROUPED_NUMBER);
  if (!groupedMatch) return null;
  const [, integerPart, groupSeparator, fractionPart = ''] = groupedMatch;
  return Number(`${integerPart.replaceAll(groupSeparator, '')}.${fractionPart}`);
}
