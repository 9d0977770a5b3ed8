import { MS_PER_MINUTE, shiftTimestamp, toDateKey } from '../../utils/dates';
import { affectsPh } from '../chemistry/projection';

export const DOSE_GAP_MINUTES = 30;

// Calcium and carbonate added on one day precipitate and cloud the water.
const SAME_DAY_CONFLICTS = {
  calcium: ['alk_up', 'ph_up'],
  alk_up: ['calcium'],
  ph_up: ['calcium'],
};

export function isOpenDose(step) {
  return step.state === 'open' && step.amount !== null;
}

/**
 * Adds to each open dose when it may be poured:
 * - `prerequisite`: an earlier open step that its amount depends on;
 * - `previousDose`: the open step that is poured just before it;
 * - `notBefore`: the end of the gap after the last logged dose;
 * - `isForTomorrow`: it conflicts with a product added today.
 */
export function scheduleSteps(steps, treatments, now) {
  const doses = treatments.filter(({ kind, chemicalKind }) => chemicalKind || kind === 'shock');
  const gapEnd = doses[0] && shiftTimestamp(doses[0].at, DOSE_GAP_MINUTES * MS_PER_MINUTE);
  const notBefore = gapEnd > now ? gapEnd : undefined;
  const todayKey = toDateKey(now);
  const dosesToday = doses.filter(({ at }) => toDateKey(at) === todayKey);

  function scheduleStep(step, earlierSteps) {
    const earlierDoses = earlierSteps.filter(
      (earlier) => isOpenDose(earlier) && !earlier.isForTomorrow,
    );
    const conflictingKinds = SAME_DAY_CONFLICTS[step.chemicalKind] ?? [];
    return {
      ...step,
      prerequisite: earlierSteps
        .filter(isOpenDose)
        .find(({ chemicalKind }) => affectsPh(chemicalKind) && affectsPh(step.chemicalKind)),
      previousDose: earlierDoses[earlierDoses.length - 1],
      notBefore,
      isForTomorrow: [...earlierDoses, ...dosesToday].some(({ chemicalKind }) =>
        conflictingKinds.includes(chemicalKind),
      ),
    };
  }

  return steps.reduce(
    (scheduled, step) => [...scheduled, isOpenDose(step) ? scheduleStep(step, scheduled) : step],
    [],
  );
}
