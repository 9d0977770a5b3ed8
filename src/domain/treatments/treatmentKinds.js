import { lowerFirstLetter } from '../../utils/text';

/** `label` names the kind in a form, `taskTitle` as a reminder, and `logTitle` in the history. */
export const TREATMENT_KINDS = {
  dose: {
    label: 'Chemical',
    taskTitle: 'Add chemicals',
    logTitle: 'Added chemicals',
    group: 'treatments',
  },
  shock: { label: 'Shock', taskTitle: 'Shock', logTitle: 'Shocked the pool', group: 'treatments' },
  vacuum: { label: 'Vacuum', taskTitle: 'Vacuum', logTitle: 'Vacuumed', group: 'cleanings' },
  brush: {
    label: 'Brush',
    taskTitle: 'Brush walls',
    logTitle: 'Brushed walls',
    group: 'cleanings',
  },
  skim: {
    label: 'Skim',
    taskTitle: 'Skim the surface',
    logTitle: 'Skimmed the surface',
    group: 'cleanings',
  },
  filter: {
    label: 'Clean filter',
    taskTitle: 'Clean the filter',
    logTitle: 'Cleaned the filter',
    group: 'cleanings',
  },
  backwash: {
    label: 'Backwash',
    taskTitle: 'Backwash',
    logTitle: 'Backwashed',
    group: 'cleanings',
  },
  other: {
    label: 'Other',
    taskTitle: 'Other upkeep',
    logTitle: 'Other upkeep',
    group: 'cleanings',
  },
};

/** Returns "7 lb baking soda". */
export function formatTreatmentDose(treatment, formatter) {
  return `${formatter.formatQuantity(treatment)} ${lowerFirstLetter(treatment.productName)}`;
}

export function formatTreatmentTitle(treatment, formatter) {
  if (!treatment.chemicalKind) return treatment.title ?? TREATMENT_KINDS[treatment.kind].logTitle;
  const verb = treatment.kind === 'shock' ? 'Shocked with' : 'Added';
  return `${verb} ${formatTreatmentDose(treatment, formatter)}`;
}

/** Returns the fields by which a Treatment stays readable after its product is deleted. */
export function toProductFields(product) {
  return {
    chemicalId: product?.isCatalogEntry ? undefined : product?.id,
    chemicalKind: product?.kind,
    productName: product?.name,
    strengthPct: product?.strengthPct,
  };
}
