import { createPool } from '../../../../dev/scenarios/factories';
import {
  convertPoolValues,
  createPoolValues,
  parsePoolValues,
} from '../../../../src/domain/pool/poolForm';
import { germanFormatter, usFormatter } from '../../../utils/formatters';

function parseTypedValues(typedValues, formatter = usFormatter) {
  const values = {
    ...createPoolValues(undefined, formatter),
    name: 'Backyard',
    volume: '10000',
    flow: '45',
  };
  return parsePoolValues({ ...values, ...typedValues }, formatter);
}

test.each([
  [{ shape: 'round', length: '24', depth: '4' }, '13,536 gal'],
  [{ shape: 'oval', length: '30', width: '15', depth: '4' }, '10,575 gal'],
  [{ shape: 'rectangle', length: '24', width: '24', depth: '4' }, '17,235 gal'],
])('%j in feet holds %s', (dimensions, expectedVolume) => {
  const { result } = parseTypedValues({ sizeMode: 'dimensions', ...dimensions });

  expect(usFormatter.formatVolume(result.volumeL)).toBe(expectedVolume);
});

test.each([
  ['40', 'GPM', 151.4],
  ['2,400', 'GPH', 151.4],
  ['250', 'L/min', 250],
  ['15', 'm³/h', 250],
])('a flow of %s %s is %d L/min', (flow, flowUnit, expectedLpm) => {
  expect(parseTypedValues({ flow, flowUnit }).result.pumpFlowLpm).toBeCloseTo(expectedLpm, 1);
});

test.each([
  [{ volume: '200' }, { volume: 'Enter a value from 265 to 132,086 gal.' }],
  [{ flow: '300' }, { flow: 'Enter a value from 5.3 to 264.1 GPM.' }],
  [{ volume: '' }, { volume: 'Enter a number.' }],
  [{ volume: '12x' }, { volume: 'This is not a number. Use digits only.' }],
  [{ name: '  ' }, { name: 'Give your pool a name.' }],
  [{ name: 'x'.repeat(41) }, { name: 'Use at most 40 characters.' }],
  [{ lat: '-33.9' }, { lon: 'Enter a number.' }],
  [{ lat: '91', lon: '0' }, { lat: 'Enter a value from -90 to 90.' }],
  [
    { sizeMode: 'dimensions', length: '2', width: '2', depth: '2' },
    { depth: expect.stringContaining('That makes 60 gal') },
  ],
])('%j is blocked with %j', (typedValues, expectedErrors) => {
  expect(parseTypedValues(typedValues).errors).toEqual(expectedErrors);
});

test('coordinates copied with three decimals are read as decimals in Germany', () => {
  expect(parseTypedValues({ lat: '48.137', lon: '11.575' }, germanFormatter).result).toMatchObject({
    lat: 48.137,
    lon: 11.575,
  });
});

test('the smallest pool can still be saved after switching to US units', () => {
  const values = createPoolValues(
    createPool({ units: 'metric', volumeL: 1000, pumpFlowLpm: 20 }),
    usFormatter,
  );

  const convertedValues = {
    ...values,
    ...convertPoolValues(values, { units: 'imperial', flowUnit: 'GPM' }, usFormatter),
  };

  expect(parsePoolValues(convertedValues, usFormatter).result).toMatchObject({
    volumeL: 1000,
    pumpFlowLpm: 20,
  });
});
