import {
  BALANCED_READINGS,
  createChemical,
  createData,
  createDose,
  createPool,
  createTask,
  createTest,
  getTimestamp,
} from './factories';
import { generateLog } from './generateLog';
import { createPersistence } from '../../src/store/persistence/createPersistence';
import { createFakeServices } from '../fakes/createFakeServices';
import { GERMAN_REGION } from '../fakes/regions';

const UNBALANCED_READINGS = { fc: 1, tc: 1, ph: 8.4, ta: 40, ch: 250, cya: 40 };

function createSeason({ readings = UNBALANCED_READINGS, pool, ...overrides } = {}) {
  const log = generateLog({ dayCount: 120, seed: 7 });
  const energy = { pumpWatts: 1100, pricePerKwh: 0.17, formerHours: 12 };
  return createData({
    ...log,
    pools: [createPool({ lat: 33.45, lon: -112.07, energy, ...pool })],
    tests: [...log.tests, createTest(readings)],
    ...overrides,
  });
}

function createSaltPoolData() {
  const pool = createPool({
    name: 'Garden pool',
    sanitizer: 'salt',
    surface: 'fiberglass',
    units: 'metric',
    volumeL: 75000,
    pumpFlowLpm: 250,
    equipment: 'smart',
    energy: { pumpWatts: 1500, pricePerKwh: 0.12 },
    peakTariff: { startTime: '15:00', endTime: '18:00', pricePerKwh: 0.4 },
  });
  const tests = [
    createTest({ takenAt: getTimestamp(-6), ...BALANCED_READINGS, cya: 70, salt: 3000 }),
    createTest({ fc: 5, tc: 5, ph: 7.6, ta: 180, cya: 40, salt: 2000, waterTempC: 27 }),
  ];
  return createData({ pools: [pool], tests });
}

function createLongNamesData() {
  const productName = 'Professional strength chlorinating fluid';
  return createData({
    pools: [
      createPool({ name: 'The big swimming pool behind the cottage', volumeL: 500000 }),
      createPool({ id: 'pool-2', name: '<b>A & B</b>', units: 'metric' }),
    ],
    tests: [createTest({ fc: 1, tc: 3, ph: 7.6, ch: 1000, cya: 150 })],
    treatments: [
      createDose({
        at: getTimestamp(-1),
        productName,
        notes: 'Cloudy after the storm. '.repeat(20),
      }),
    ],
    chemicals: [
      createChemical({
        name: productName,
        strengthPct: 12.5,
        quantity: 1250.5,
        unit: 'fl oz',
        lowThreshold: 2000,
      }),
    ],
    tasks: [
      createTask({
        kind: 'other',
        title: 'Empty the skimmer and pump basket filter',
        dueInDays: -12,
      }),
    ],
  });
}

function createSmallPoolData() {
  const pool = createPool({
    name: 'Splash pool',
    install: 'aboveground',
    surface: 'vinyl',
    units: 'metric',
    volumeL: 2000,
    pumpFlowLpm: 21,
  });
  return createData({
    pools: [pool],
    tests: [createTest({ fc: 0, tc: 0, ph: 6.8, ta: 40, ch: 100, cya: 0 })],
  });
}

function denyPermissions({ notifier, location, appLifecycle }) {
  location.result = { failure: 'denied' };
  notifier.permission = 'denied';
  // Acts as if the owner allowed notifications in the system settings and came back.
  notifier.openSettings = async () => {
    notifier.permission = 'granted';
    appLifecycle.emitForeground();
  };
}

function suspendResponses({ location, files, weatherSource }) {
  location.readPosition = () => new Promise(() => {});
  files.sharePdf = () => new Promise(() => {});
  weatherSource.behavior = 'hang';
}

/** `getData` seeds the storage, `services` replaces stand-ins, and `configure` adjusts them. */
const SCENARIOS = {
  empty: {},
  'new-pool': { getData: createData, services: { weatherSource: null, insightSource: null } },
  season: { getData: createSeason },
  balanced: {
    getData: () =>
      createSeason({ readings: BALANCED_READINGS, settings: { aiInsightsEnabled: true } }),
  },
  misread: { getData: () => createSeason({ readings: { ...BALANCED_READINGS, tc: 1 } }) },
  expired: {
    getData: () =>
      createData({ tests: [createTest({ takenAt: getTimestamp(-12), ...UNBALANCED_READINGS })] }),
  },
  'salt-metric': { getData: createSaltPoolData, services: { region: GERMAN_REGION } },
  'small-pool': { getData: createSmallPoolData },
  'long-names': { getData: createLongNamesData },
  'daily-tests': { getData: () => generateLog({ dayCount: 3650, testsPerWeek: 7 }) },
  winter: { getData: () => createSeason({ pool: { pause: { reason: 'winter' } } }) },
  denied: { getData: createSeason, configure: denyPermissions },
  slow: { getData: createSeason, configure: suspendResponses },
  offline: {
    getData: createSeason,
    configure: ({ weatherSource }) => Object.assign(weatherSource, { behavior: 'fail' }),
  },
  'schedule-error': {
    getData: createSeason,
    configure: ({ notifier }) => Object.assign(notifier, { failsScheduling: true }),
  },
  'write-error': {
    getData: createSeason,
    configure: ({ storage }) => Object.assign(storage, { failsWrites: true }),
  },
  'read-error': {
    getData: createSeason,
    configure: ({ storage }) => storage.rows.set('dipwell:root', '{'),
  },
  'render-error': { getData: () => createData({ tasks: [createTask({ kind: 'unknown' })] }) },
  loading: {
    configure: ({ storage }) => Object.assign(storage, { getItem: () => new Promise(() => {}) }),
  },
};

export function seedStorage(storage, data) {
  return createPersistence(storage).replaceStoredData(data);
}

/** A scenario lives in memory on a fixed clock, and leaves the browser's stored data alone. */
export async function createScenarioServices(scenarioName, files) {
  const scenario = SCENARIOS[scenarioName];
  if (!scenario) {
    throw new Error(
      `Unknown scenarioName=${scenarioName}; expected one of ${Object.keys(SCENARIOS).join(', ')}`,
    );
  }
  const services = createFakeServices({ files, ...scenario.services });
  services.notifier.permission = 'granted';
  if (scenario.getData) await seedStorage(services.storage, scenario.getData());
  scenario.configure?.(services);
  return services;
}
