import { groupItems, sortByKey } from '../../utils/collections';
import { toDateKey } from '../../utils/dates';
import { TREATMENT_KINDS } from '../treatments/treatmentKinds';

export const TIMELINE_FILTER_LABELS = {
  all: 'All',
  tests: 'Tests',
  treatments: 'Treatments',
  cleanings: 'Cleanings',
};

function filterTreatments(treatments, filter) {
  if (filter === 'all') return treatments;
  return treatments.filter(({ kind }) => TREATMENT_KINDS[kind].group === filter);
}

/**
 * Returns the newest `limit` entries as sections by local day, so the cost follows what is shown
 * and not the size of the log. `tests` and `treatments` are newest first.
 */
export function buildTimeline({ tests, treatments, filter, limit }) {
  const shownTests = filter === 'all' || filter === 'tests' ? tests : [];
  const shownTreatments = filterTreatments(treatments, filter);
  const candidates = [
    ...shownTreatments
      .slice(0, limit)
      .map((treatment) => ({ key: treatment.id, at: treatment.at, treatment })),
    ...shownTests.slice(0, limit).map((test) => ({ key: test.id, at: test.takenAt, test })),
  ];
  const entries = sortByKey(candidates.reverse(), 'at').reverse().slice(0, limit);
  return {
    sections: [...groupItems(entries, ({ at }) => toDateKey(at))].map(([key, data]) => ({
      key,
      data,
    })),
    hasMore: shownTests.length + shownTreatments.length > limit,
  };
}
