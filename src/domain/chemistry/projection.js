// Carbonate and cyanurate equilibrium. `water` is { ph, ta, cya, ch } in ppm; species are mmol/L:
//   alkalinity = carbon × carbonateCharge(pH) + cyanurate × cyanurateCharge(pH)

const ALKALINITY_PPM_PER_MMOL = 50.04;
const CYANURATE_PPM_PER_MMOL = 129.07;
const CARBONIC_ACID_PKA = 6.3;
const BICARBONATE_PKA = 10;
const CYANURIC_ACID_PKA = 6.83;
const BISECTION_STEP_COUNT = 36;

/**
 * Change per ppm of a dose, as calculateDose counts it. `ta`, `cya` and `ch` are ppm. `carbon` is
 * mmol per mmol of alkalinity; the pH effect of a kind without it is not modelled.
 */
export const DOSE_EFFECTS = {
  alk_up: { ta: 1, carbon: 1 },
  ph_up: { ta: 1, carbon: 0.5 },
  ph_down: { ta: -1, carbon: 0 },
  stabilizer: { cya: 1, carbon: 0 },
  calcium: { ch: 1 },
  cal_hypo: { ch: 0.71 },
  dichlor: { cya: 0.91 },
  trichlor: { cya: 0.61 },
};

/** Stands in for a reading that is missing. TA 50 keeps the doses that depend on it small. */
export const ASSUMED_WATER = { ph: 7.5, ta: 50, cya: 0, ch: 0 };

export function createWater({ ph, ta, cya, ch }) {
  return {
    ph: ph ?? ASSUMED_WATER.ph,
    ta: ta ?? ASSUMED_WATER.ta,
    cya: cya ?? ASSUMED_WATER.cya,
    ch: ch ?? ASSUMED_WATER.ch,
  };
}

function getCarbonateCharge(ph) {
  const bicarbonate = 10 ** (ph - CARBONIC_ACID_PKA);
  const carbonate = bicarbonate * 10 ** (ph - BICARBONATE_PKA);
  return (bicarbonate + 2 * carbonate) / (1 + bicarbonate + carbonate);
}

export function getCyanurateCharge(ph) {
  return 1 / (1 + 10 ** (CYANURIC_ACID_PKA - ph));
}

function getCarbon({ ph, ta, cya }) {
  const cyanurateAlkalinity = (cya / CYANURATE_PPM_PER_MMOL) * getCyanurateCharge(ph);
  return (ta / ALKALINITY_PPM_PER_MMOL - cyanurateAlkalinity) / getCarbonateCharge(ph);
}

/** Returns the alkalinity that the species leave unbalanced at `ph`. It falls as `ph` rises. */
function getChargeExcess({ ta, cya, carbon }, ph) {
  return (
    ta / ALKALINITY_PPM_PER_MMOL -
    carbon * getCarbonateCharge(ph) -
    (cya / CYANURATE_PPM_PER_MMOL) * getCyanurateCharge(ph)
  );
}

function solvePh(species) {
  let lowerPh = 2;
  let upperPh = 12;
  for (let step = 0; step < BISECTION_STEP_COUNT; step += 1) {
    const middlePh = (lowerPh + upperPh) / 2;
    if (getChargeExcess(species, middlePh) > 0) lowerPh = middlePh;
    else upperPh = middlePh;
  }
  return (lowerPh + upperPh) / 2;
}

function getSpeciesAfterDose(water, chemicalKind, deltaPpm) {
  const { ta = 0, cya = 0, ch = 0, carbon = 0 } = DOSE_EFFECTS[chemicalKind] ?? {};
  return {
    ta: water.ta + ta * deltaPpm,
    cya: water.cya + cya * deltaPpm,
    ch: water.ch + ch * deltaPpm,
    carbon: getCarbon(water) + (carbon * deltaPpm) / ALKALINITY_PPM_PER_MMOL,
  };
}

export function affectsPh(chemicalKind) {
  return DOSE_EFFECTS[chemicalKind]?.carbon !== undefined;
}

/** False when the readings imply no carbonate: TA 0, or very high CYA with low TA. */
export function isProjectable(water) {
  return getCarbon(water) > 0;
}

/** Returns the water after a dose. Water that is not projectable stays so until it is retested. */
export function projectDose(water, chemicalKind, deltaPpm) {
  const species = getSpeciesAfterDose(water, chemicalKind, deltaPpm);
  const { ta, cya, ch } = species;
  if (!affectsPh(chemicalKind)) return { ph: water.ph, ta, cya, ch };
  return isProjectable(water) ? { ph: solvePh(species), ta, cya, ch } : water;
}

/** Returns the dose in ppm that brings `water` to `targetPh`; negative when it is already past. */
export function calculatePpmToReachPh(water, chemicalKind, targetPh) {
  // At a fixed pH the charge excess is linear in the dose, so two points give its root.
  const [initialExcess, excessAfterOnePpm] = [0, 1].map((deltaPpm) =>
    getChargeExcess(getSpeciesAfterDose(water, chemicalKind, deltaPpm), targetPh),
  );
  return initialExcess / (initialExcess - excessAfterOnePpm);
}
