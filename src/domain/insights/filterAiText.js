import { getFieldSchemas } from '../../schemas';
import { truncateText } from '../../utils/text';

const MAX_TEXT_LENGTH = getFieldSchemas('insights').text.maxLength;
const AMOUNT_PATTERN =
  /\d\s*(m?l|k?g|gal|oz|lbs?)\b|\b(gallon|quart|pint|cup|ounce|oz|pound|lit(er|re)|(kilo)?gram|scoop)s?\b/i;

/** Returns the text to show, or '' when it names an amount: doses come only from the plan. */
export function filterAiText(text) {
  return AMOUNT_PATTERN.test(text) ? '' : truncateText(text.trim(), MAX_TEXT_LENGTH);
}
