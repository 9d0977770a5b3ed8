import { unparse } from 'papaparse';

import { sortByKey } from '../../utils/collections';
import { toDateKey, toTimeOfDay } from '../../utils/dates';
import { ALL_PARAMS, PARAMETERS } from '../chemistry/parameters';
import { TREATMENT_KINDS } from '../treatments/treatmentKinds';
import { TEMPERATURE_MEASURES } from '../units/measures';

// Excel needs this mark to read the file as UTF-8.
const BYTE_ORDER_MARK = '\uFEFF';
// Papa Parse's default pattern misses a cell that spans several lines.
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

function buildCsv({ pools, records, timeField, fields, toCells, formatter }) {
  const poolNames = new Map(pools.map(({ id, name }) => [id, name]));
  const data = sortByKey(records, timeField).map((record) => [
    poolNames.get(record.poolId),
    toDateKey(record[timeField]),
    toTimeOfDay(record[timeField]),
    ...toCells(record),
  ]);
  // Spreadsheets expect semicolons wherever the decimal separator is a comma.
  const delimiter = formatter.formatInput(0.5).includes(',') ? ';' : ',';
  const table = { fields: ['Pool', 'Date', 'Time', ...fields], data };
  return BYTE_ORDER_MARK + unparse(table, { delimiter, escapeFormulae: FORMULA_PREFIX });
}

export function buildTestsCsv({ pools, tests }, formatter) {
  const temperatureMeasure = TEMPERATURE_MEASURES[formatter.unitSystem];
  const readingFields = Object.values(PARAMETERS).map(({ shortLabel, unit }) =>
    unit ? `${shortLabel} (${unit})` : shortLabel,
  );
  return buildCsv({
    pools,
    formatter,
    records: tests,
    timeField: 'takenAt',
    fields: ['Method', ...readingFields, `Water temperature (${temperatureMeasure.symbol})`],
    toCells: (test) => [
      test.method,
      ...ALL_PARAMS.map((param) => formatter.formatInput(test[param])),
      formatter.formatInput(test.waterTempC, temperatureMeasure),
    ],
  });
}

export function buildTreatmentsCsv({ pools, treatments }, formatter) {
  return buildCsv({
    pools,
    formatter,
    records: treatments,
    timeField: 'at',
    fields: ['Type', 'Product', 'Strength (%)', 'Quantity', 'Unit', 'Notes'],
    toCells: (treatment) => [
      treatment.title ?? TREATMENT_KINDS[treatment.kind].label,
      treatment.productName,
      formatter.formatInput(treatment.strengthPct),
      formatter.formatInput(treatment.quantity),
      treatment.unit,
      treatment.notes,
    ],
  });
}
