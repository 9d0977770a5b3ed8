import { roundTo } from '../../utils/numbers';

function createScale(values, colors) {
  return values.map((value, index) => ({ value, color: colors[index] }));
}

/** Approximate colors of a common seven-way strip. The salt row and hardness 0 are estimates. */
export const SWATCH_SCALES = {
  fc: createScale([0, 1, 3, 5, 10], ['#FEFCC3', '#EBE3DA', '#B28BD3', '#A168C0', '#7A1C96']),
  tc: createScale([0, 1, 3, 5, 10], ['#FEFA9C', '#E8F195', '#B9DA86', '#87C270', '#4BA25C']),
  ph: createScale(
    [6.2, 6.8, 7.2, 7.6, 7.8, 8.4],
    ['#FEC707', '#FDA310', '#FC700D', '#F5541A', '#EE3A17', '#D9121F'],
  ),
  ta: createScale(
    [0, 40, 80, 120, 180, 240],
    ['#F3CB37', '#CEBF36', '#A2A634', '#6D8634', '#34592B', '#1F4D55'],
  ),
  ch: createScale(
    [0, 100, 250, 500, 1000],
    ['#12407F', '#001C96', '#3D2D9F', '#82339A', '#94218C'],
  ),
  cya: createScale([0, 40, 100, 150, 300], ['#F28324', '#EB6820', '#DD1E1E', '#C01D7B', '#791B8B']),
  salt: createScale(
    [0, 1000, 2000, 3000, 4000],
    ['#7A3B22', '#96552F', '#B57C4E', '#D2A878', '#EBD7B0'],
  ),
};

/** Lists the values halfway to each neighbor of a swatch; none when `value` is no swatch. */
export function listHalfwayValues(param, value) {
  const scale = SWATCH_SCALES[param];
  const index = scale.findIndex((swatch) => swatch.value === value);
  if (index === -1) return [];
  return [scale[index - 1], scale[index + 1]]
    .filter(Boolean)
    .map((neighbor) => roundTo((neighbor.value + value) / 2, 1));
}

/** Returns the index of the swatch just above a `value` that lies between two, or -1. */
export function findUpperSwatchIndex(param, value) {
  return SWATCH_SCALES[param].findIndex(
    (swatch, index, scale) => index > 0 && value > scale[index - 1].value && value < swatch.value,
  );
}
