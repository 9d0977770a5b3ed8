import { STEP_TITLES } from './stepTitles';
import { MS_PER_HOUR, shiftTimestamp } from '../../../utils/dates';
import { joinDetails, lowerFirstLetter } from '../../../utils/text';
import { formatReading, PARAMETERS } from '../../chemistry/parameters';
import { getProductType, getTreatedParam } from '../../chemistry/productTypes';
import { affectsPh, ASSUMED_WATER } from '../../chemistry/projection';
import { getRanges } from '../../chemistry/ranges';
import { MAX_FC_AFTER_SHOCK_PPM } from '../getSwimVerdict';
import { DOSE_GAP_MINUTES } from '../scheduleSteps';
import { WAITS } from '../waits';

const LOWEST_STRIP_PH = 6.2;
const MAX_UNCONFIRMED_SHOCK_PPM = 10;

const INSTRUCTIONS = {
  liquid_chlorine:
    'With the pump on, pour slowly in front of a return jet. Wear gloves and eye protection, and keep it away from acid.',
  cal_hypo:
    'Stir into a clean bucket of pool water, never water into the granules, then pour in with the pump on. Wear gloves and eye protection. Keep it away from tablets and acid.',
  dichlor:
    'With the pump on, scatter over the deep end and brush away any that settles. Wear gloves and eye protection.',
  trichlor:
    'Put the tablets in a floater or feeder that has held no other product, never on the pool floor. They dissolve over days, so chlorine rises slowly.',
  muriatic_acid:
    'With the pump on, pour slowly in front of a return jet. Wear gloves and eye protection, stay upwind, and never add water to acid.',
  dry_acid:
    'Stir into a clean bucket of pool water, never water into the acid, then pour in front of a return jet with the pump on. Wear gloves and eye protection.',
  soda_ash:
    'Stir into a bucket of pool water, then pour slowly around the pool with the pump on. Wear gloves and eye protection.',
  baking_soda: 'With the pump on, scatter over the deep end and brush away any that settles.',
  calcium_chloride:
    'With the pump on, scatter a little at a time over the deep end and brush away any that settles. It gets hot in water: wear gloves and eye protection.',
  stabilizer:
    'Put it in a sock and hang it in front of a return jet, clear of the wall. Keep the pump on, and do not backwash for a week.',
  salt: 'Turn the salt cell off. With the pump on, pour over the shallow end and brush until dissolved. Turn the cell back on after 24 h.',
};

export function getDoseInstructions({ product }) {
  return INSTRUCTIONS[getProductType(product.kind, product.unit).id];
}

/** Says when an open dose may be poured, or returns null when it may be poured now. */
export function describeTiming(step, formatter) {
  if (step.isForTomorrow) {
    const conflict = step.chemicalKind === 'calcium' ? 'baking soda or soda ash' : 'calcium';
    return `Tomorrow: not on the same day as ${conflict}`;
  }
  if (step.previousDose) {
    return `Wait ${DOSE_GAP_MINUTES} min after the ${lowerFirstLetter(step.previousDose.product.name)}`;
  }
  if (!step.notBefore) return null;
  return `Wait until ${formatter.formatTime(step.notBefore)} to add this`;
}

export function describePrerequisite({ prerequisite }) {
  return `Finish or skip “${STEP_TITLES[prerequisite.action]}” first. This amount counts on it.`;
}

function describeRetest(slot) {
  if (slot === 'fc') return 'tomorrow';
  const { retestHours } = WAITS[slot];
  return retestHours > 24 ? `in ${retestHours / 24} days` : `in ${retestHours} h`;
}

export function describeWaits({ action, slot, isCapped }) {
  const { swimHours } = WAITS[slot];
  let swimText = swimHours ? `after ${swimHours} h` : 'once dissolved';
  if (action === 'shock') swimText = `once chlorine tests at ${MAX_FC_AFTER_SHOCK_PPM} ppm or less`;
  // A capped dose states its retest time with the cap.
  return joinDetails(`Swim ${swimText}`, !isCapped && `retest ${describeRetest(slot)}`);
}

export function describeCap(step, formatter) {
  if (!step.isCapped) return null;
  const showsTotal = step.param === 'ta' || step.param === 'cya';
  const totalText = showsTotal
    ? `, of ${formatter.formatDose({ amount: step.totalAmount, unit: step.unit })} in all`
    : '';
  return `Partial dose${totalText}: retest ${describeRetest(step.slot)}`;
}

/** Names the other readings that the dose moves, or returns null. */
export function describeSideEffects({ slot, waterBefore, waterAfter }, formatter) {
  const effects = Object.keys(waterAfter).flatMap((param) => {
    const change = waterAfter[param] - waterBefore[param];
    if (param === slot || Math.abs(change) < (param === 'ph' ? 0.05 : 0.5)) return [];
    const verb = change > 0 ? 'raises' : 'lowers';
    if (param === 'ph') return [`${verb} pH to about ${formatter.formatNumber(waterAfter.ph, 1)}`];
    const name = lowerFirstLetter(PARAMETERS[param].shortLabel);
    return [`${verb} ${name} by about ${formatter.formatNumber(Math.abs(change), 0)} ppm`];
  });
  return effects.length > 0 ? `Also ${effects.join(' and ')}` : null;
}

/** Lists the readings, other than its own, that a dose's amount depends on. */
export function listInputParams({ slot, chemicalKind }) {
  if (slot === 'fc') return ['cya'];
  const isProjected = slot !== 'ta' && affectsPh(chemicalKind);
  return isProjected ? ['ph', 'ta', 'cya'].filter((param) => param !== slot) : [];
}

function describeAssumptions(step, { plan, formatter }) {
  const assumptions = listInputParams(step)
    .filter((param) => !plan.testsByParam[param])
    .map(
      (param) =>
        `${lowerFirstLetter(PARAMETERS[param].shortLabel)} ${formatReading(param, ASSUMED_WATER[param], formatter)}`,
    );
  return (
    assumptions.length > 0 &&
    `With no recent reading, this amount assumes ${assumptions.join(' and ')}.`
  );
}

function describeEarlyRetest(step, { plan, formatter }) {
  const { swimHours, retestHours } = WAITS[step.slot];
  const mixingStart = shiftTimestamp(step.test.takenAt, -(swimHours ?? retestHours) * MS_PER_HOUR);
  const dose = plan.recentTreatments.find(
    (treatment) => treatment.at > mixingStart && getTreatedParam(treatment) === step.slot,
  );
  return (
    dose &&
    `Your ${formatter.formatTime(dose.at)} dose may not have mixed in before this test. Retest later before you add more.`
  );
}

/** Lists the cautions that apply to this dose in this pool. */
export function listDoseCautions(step, context) {
  const { pool, formatter } = context;
  const { action, test } = step;
  const isStripTest = test.method === 'strip';
  const needsAeration =
    step.reading <= LOWEST_STRIP_PH || step.waterBefore.ta > getRanges(pool).ta.max;
  return [
    step.offsetsBakingSoda &&
      `The baking soda lifts pH to about ${formatter.formatNumber(step.waterBefore.ph, 1)}. This acid brings it back.`,
    action === 'raise_ph' &&
      needsAeration &&
      'Also aerate: point the jets up or run a fountain. That raises pH without adding alkalinity.',
    action === 'shock' &&
      isStripTest &&
      step.target > MAX_UNCONFIRMED_SHOCK_PPM &&
      'Confirm with a second strip first: one swatch off changes this dose a lot.',
    action === 'top_up_chlorine' &&
      'Optional: chlorine is in range, but with stabilizer it works best from 2 ppm.',
    action === 'raise_chlorine' &&
      pool.sanitizer === 'salt' &&
      'Check that the salt cell is working, and turn it up.',
    action === 'raise_calcium' &&
      step.isOptional &&
      'Optional: a vinyl liner does not need calcium, though a heater may.',
    action === 'raise_salt' &&
      isStripTest &&
      `Salt strips are rough. Add half first (${formatter.formatDose({ amount: step.amount / 2, unit: step.unit })}), log it with “Change amount”, then check the reading on your generator.`,
    step.avoidedKinds.includes(step.chemicalKind) && describeAvoidedKind(step.chemicalKind),
    describeAssumptions(step, context),
    describeEarlyRetest(step, context),
  ].filter(Boolean);
}

export function describeAvoidedKind(chemicalKind) {
  return `Adds ${chemicalKind === 'cal_hypo' ? 'hardness' : 'stabilizer'}, which is already at its limit`;
}
