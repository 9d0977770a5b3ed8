import { roundToStep } from '../../utils/numbers';

const FLUID_OUNCES_PER_CUP = 8;
const TABLESPOONS_PER_FLUID_OUNCE = 2;
const QUARTER_GLYPHS = ['', '¼', '½', '¾'];

function formatQuarters(value) {
  return `${Math.floor(value) || ''}${QUARTER_GLYPHS[(value % 1) * 4]}`;
}

/** Returns "about 2¾ cups" for fluid ounces, and null for any other unit. */
export function formatKitchenMeasure({ quantity: fluidOunces, unit }) {
  if (unit !== 'fl oz') return null;
  // Under one cup, rounding to quarter cups would change the dose by up to a third.
  if (fluidOunces < FLUID_OUNCES_PER_CUP) {
    const tablespoons = roundToStep(fluidOunces * TABLESPOONS_PER_FLUID_OUNCE, 0.25);
    return `about ${formatQuarters(tablespoons)} tbsp`;
  }
  const cups = roundToStep(fluidOunces / FLUID_OUNCES_PER_CUP, 0.25);
  return `about ${formatQuarters(cups)} ${cups === 1 ? 'cup' : 'cups'}`;
}
