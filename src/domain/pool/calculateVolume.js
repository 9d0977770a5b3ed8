const LITERS_PER_CUBIC_METER = 1000;
// Share of the bounding rectangle that the water covers. An oval is treated as an ellipse.
const AREA_FACTORS = { rectangle: 1, round: Math.PI / 4, oval: Math.PI / 4 };

/** Returns the volume in liters. */
export function calculateVolume({ shape, lengthM, widthM, depthM }) {
  return AREA_FACTORS[shape] * lengthM * widthM * depthM * LITERS_PER_CUBIC_METER;
}
