import { markup, renderFacts, renderTable } from './markup';
import { renderTrendCharts } from './renderTrendCharts';
import { findLatestTestsByParam } from '../chemistry/latestReadings';
import { ALL_PARAMS, formatReading, listPoolParams, PARAMETERS } from '../chemistry/parameters';
import { formatProductLabel } from '../chemistry/products';
import { getRanges } from '../chemistry/ranges';
import { describeTarget, getReadingStatus, STATUS_LABELS } from '../chemistry/readingStatus';
import { isLowStock } from '../inventory/stock';
import {
  EQUIPMENT_LABELS,
  INSTALL_LABELS,
  SANITIZER_LABELS,
  SURFACE_LABELS,
} from '../pool/poolLabels';
import { explainPumpHours, formatRuns, SEASON_LABELS, USAGE_LABELS } from '../pump/pumpText';
import { isPoolClosed } from '../tasks/taskState';
import { describeInterval, getTaskTitle, INACTIVE_STATE_LABELS } from '../tasks/taskText';
import { formatTreatmentTitle } from '../treatments/treatmentKinds';
import { FLOW_MEASURES, getFlowUnit } from '../units/measures';

const STATUS_MARKS = { low: '▼', high: '▲' };
const NO_VALUE = '–';

function markStatus(text, status) {
  return STATUS_MARKS[status] ? markup`<b>${text}&nbsp;${STATUS_MARKS[status]}</b>` : text;
}

function renderTimestamp(timestamp, formatter) {
  return markup`<time>${formatter.formatFullDate(timestamp)}, ${formatter.formatTime(timestamp)}</time>`;
}

function renderProfile({ pool, formatter }) {
  return renderFacts({
    Volume: formatter.formatVolume(pool.volumeL),
    Sanitizer: SANITIZER_LABELS[pool.sanitizer],
    Surface: SURFACE_LABELS[pool.surface],
    Type: INSTALL_LABELS[pool.install],
    'Pump flow': formatter.formatMeasure(pool.pumpFlowLpm, FLOW_MEASURES[getFlowUnit(pool)]),
    Equipment: EQUIPMENT_LABELS[pool.equipment],
  });
}

function renderLatestReadings({ pool, tests, formatter }) {
  const ranges = getRanges(pool);
  const rows = Object.entries(findLatestTestsByParam(tests, pool)).map(([param, test]) => {
    const status = getReadingStatus(param, test, ranges);
    return [
      PARAMETERS[param].label,
      formatReading(param, test[param], formatter),
      describeTarget(param, ranges, formatter),
      markStatus(STATUS_LABELS[status] ?? NO_VALUE, status),
      formatter.formatFullDate(test.takenAt),
    ];
  });
  const columns = ['Reading', 'Value', 'Target', 'Status', 'Tested'];
  return renderTable({ title: 'Latest readings', columns, rows, emptyText: 'No tests yet.' });
}

function renderPumpPlan({ pool, pumpDay, formatter }) {
  if (isPoolClosed(pool))
    return markup`<div class="block"><h3>Pump plan</h3><p>Closed for winter.</p></div>`;
  const facts = renderFacts({
    'Run time': `${formatter.formatNumber(pumpDay.hours)} h${pumpDay.overrideHours ? ' (set by owner)' : ''}`,
    Schedule: formatRuns(pumpDay.runs, formatter),
    Season: SEASON_LABELS[pumpDay.season],
    Use: USAGE_LABELS[pumpDay.usage],
    'Cost a day': pumpDay.cost && formatter.formatMoney(pumpDay.cost.dailyCost),
  });
  return markup`<div class="block"><h3>Pump plan</h3>${facts}<p class="muted">${explainPumpHours(pumpDay, pool, formatter)}</p></div>`;
}

function renderInventory({ chemicals, formatter }) {
  const rows = chemicals.map((chemical) => [
    formatProductLabel(chemical, formatter),
    markStatus(formatter.formatQuantity(chemical), isLowStock(chemical) ? 'low' : 'ok'),
    formatter.formatQuantity({ quantity: chemical.lowThreshold, unit: chemical.unit }),
  ]);
  const columns = ['Product', 'In stock', 'Low below'];
  return renderTable({ title: 'Inventory', columns, rows, emptyText: 'No chemicals listed.' });
}

function renderTasks({ taskItems, formatter }) {
  const rows = taskItems.map(({ task, state, dueAt }) => [
    getTaskTitle(task),
    describeInterval(task),
    task.lastDoneAt ? formatter.formatFullDate(task.lastDoneAt) : NO_VALUE,
    INACTIVE_STATE_LABELS[state] ?? renderTimestamp(dueAt, formatter),
  ]);
  const columns = ['Task', 'Repeats', 'Last done', 'Next due'];
  return renderTable({ title: 'Tasks', columns, rows, emptyText: 'No reminders set.' });
}

function renderTests({ pool, tests, formatter }) {
  const ranges = getRanges(pool);
  // A pool that was converted from salt keeps its old salt readings.
  const params = tests.some(({ salt }) => salt != null) ? ALL_PARAMS : listPoolParams(pool);
  const renderReading = (test, param) =>
    test[param] == null
      ? NO_VALUE
      : markStatus(formatter.formatNumber(test[param]), getReadingStatus(param, test, ranges));
  const rows = tests.map((test) => [
    renderTimestamp(test.takenAt, formatter),
    test.method === 'strip' ? 'Strip' : 'Typed',
    ...params.map((param) => renderReading(test, param)),
    test.waterTempC == null ? NO_VALUE : formatter.formatTemperature(test.waterTempC),
  ]);
  const columns = [
    'Date',
    'Method',
    ...params.map((param) => PARAMETERS[param].shortLabel),
    'Water',
  ];
  return renderTable({ title: 'Tests', columns, rows, emptyText: 'No tests yet.' });
}

function renderTreatments({ treatments, formatter }) {
  const rows = treatments.map((treatment) => [
    renderTimestamp(treatment.at, formatter),
    formatTreatmentTitle(treatment, formatter),
    treatment.notes && markup`<div class="notes">${treatment.notes}</div>`,
  ]);
  const columns = ['Date', 'What was done', 'Notes'];
  return renderTable({
    title: 'Treatments and cleanings',
    columns,
    rows,
    emptyText: 'Nothing logged yet.',
  });
}

const BLOCK_RENDERERS = [
  renderProfile,
  renderLatestReadings,
  renderTrendCharts,
  renderPumpPlan,
  renderInventory,
  renderTasks,
  renderTests,
  renderTreatments,
];

export function renderPoolSection(poolData) {
  const blocks = BLOCK_RENDERERS.map((renderBlock) => renderBlock(poolData));
  return markup`<section><h2>${poolData.pool.name}</h2>${blocks}</section>`;
}
