import { parse } from 'papaparse';

import {
  createData,
  createPool,
  createTest,
  createTreatment,
} from '../../../../dev/scenarios/factories';
import { buildTestsCsv, buildTreatmentsCsv } from '../../../../src/domain/report/buildCsv';
import { germanFormatter, usFormatter } from '../../../utils/formatters';

function exportNote(notes) {
  const csv = buildTreatmentsCsv(
    createData({ treatments: [createTreatment({ notes })] }),
    usFormatter,
  );
  return parse(csv, { header: true }).data[0].Notes;
}

test.each(['=1+1', '+2 bags', '-5 ppm', '@home', '=A1\nsecond line'])(
  'the note %j stays text',
  (notes) => {
    expect(exportNote(notes)).toBe(`'${notes}`);
  },
);

test('a note with commas, quotes and line breaks survives', () => {
  expect(exportNote('Green, "very"\nafter rain')).toBe('Green, "very"\nafter rain');
});

test('a pool name that looks like a formula stays text', () => {
  const data = createData({
    pools: [createPool({ name: '=Pool' })],
    tests: [createTest({ ph: 7.4 })],
  });

  expect(buildTestsCsv(data, usFormatter)).toContain(`"'=Pool"`);
});

test.each([
  ['the US', usFormatter, 'Backyard,2027-07-14,08:12,strip,0,,7.4,,1000,,,77'],
  ['Germany', germanFormatter, 'Backyard;2027-07-14;08:12;strip;0;;7,4;;1000;;;25'],
])('a test row uses the separators of spreadsheets in %s', (regionName, formatter, expectedRow) => {
  const data = createData({ tests: [createTest({ fc: 0, ph: 7.4, ch: 1000, waterTempC: 25 })] });

  expect(buildTestsCsv(data, formatter).split('\r\n')[1]).toBe(expectedRow);
});
