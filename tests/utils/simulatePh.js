// An equilibrium model that shares no code with the app. It works from the mass poured, in mol/L.

const K1 = 10 ** -6.3;
const K2 = 10 ** -10;
const K_CYANURIC = 10 ** -6.83;

/** `molesPerUnit` is per kilogram, or per liter of 31.45% acid. */
const REAGENTS = {
  alk_up: { molesPerUnit: 1000 / 84.01, alkalinity: 1, carbon: 1, cyanurate: 0 },
  ph_up: { molesPerUnit: 1000 / 105.99, alkalinity: 2, carbon: 1, cyanurate: 0 },
  ph_down: { molesPerUnit: (1160 * 0.3145) / 36.46, alkalinity: -1, carbon: 0, cyanurate: 0 },
  stabilizer: { molesPerUnit: 1000 / 129.07, alkalinity: 0, carbon: 0, cyanurate: 1 },
};

function getCharges(ph) {
  const hydrogen = 10 ** -ph;
  return {
    carbon: (K1 * hydrogen + 2 * K1 * K2) / (hydrogen ** 2 + K1 * hydrogen + K1 * K2),
    cyanurate: K_CYANURIC / (K_CYANURIC + hydrogen),
  };
}

/** Returns the pH, to two decimals, after `steps` are poured with their default products. */
export function simulatePh({ ph, ta, cya }, steps, volumeL) {
  let alkalinity = ta / 50040;
  let cyanurate = cya / 129070;
  let carbon = (alkalinity - cyanurate * getCharges(ph).cyanurate) / getCharges(ph).carbon;
  const doses = steps.filter(({ chemicalKind }) => REAGENTS[chemicalKind]);
  if (doses.length === 0) return ph;
  if (carbon <= 0) return null;

  for (const { chemicalKind, amount } of doses) {
    const reagent = REAGENTS[chemicalKind];
    const molarity = (amount * reagent.molesPerUnit) / volumeL;
    alkalinity += reagent.alkalinity * molarity;
    carbon += reagent.carbon * molarity;
    cyanurate += reagent.cyanurate * molarity;
  }
  for (let hundredths = 300; hundredths < 1100; hundredths += 1) {
    const charges = getCharges((hundredths + 0.5) / 100);
    if (carbon * charges.carbon + cyanurate * charges.cyanurate >= alkalinity)
      return hundredths / 100;
  }
  throw new Error(`No equilibrium below pH 11 for ph=${ph}, ta=${ta}, cya=${cya}`);
}
