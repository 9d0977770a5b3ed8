import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createMemoryStorage } from '../../../dev/fakes/createMemoryStorage';
import { createTask, createTest, POOL_ID } from '../../../dev/scenarios/factories';
import { generateLog } from '../../../dev/scenarios/generateLog';
import { poolDeleted } from '../../../src/store/actions';
import { completeDoseStep } from '../../../src/store/thunks/planThunks';
import { retryWrite, updateSettings } from '../../../src/store/thunks/settingsThunks';
import {
  createSeededServices,
  createTestStore,
  launchStore,
  readStoredData,
} from '../../utils/store';

const ROOT_KEY = 'dipwell:root';
const CHUNK_KEY = 'dipwell:chunk:1';
const MARK_DONE = completeDoseStep({ poolId: POOL_ID, slot: 'fc' });

const log = generateLog({ poolCount: 2, dayCount: 500 });
const data = { ...log, tests: [...log.tests, createTest({ fc: 1 })] };

function getData({ session, _persist, ...state }) {
  return state;
}

/**
 * Makes the next call of `methodName` apply only `appliedCount` of its rows. It then rejects, or
 * for 'kill' never settles, as when the process ends.
 */
function injectFault(storage, { methodName, appliedCount, outcome }) {
  const method = storage[methodName];
  return jest.spyOn(storage, methodName).mockImplementationOnce(async (rowsOrKey, value) => {
    if (Array.isArray(rowsOrKey)) await method(rowsOrKey.slice(0, appliedCount));
    else if (appliedCount > 0) await method(rowsOrKey, value);
    if (outcome === 'kill') await new Promise(() => {});
    throw new Error(`Injected fault in methodName=${methodName}`);
  });
}

test('one Mark as done writes three chunks, then the root, then removes the replaced chunks', async () => {
  const { storage, dispatch } = await createTestStore(data);
  const calls = [];
  for (const name of ['multiSet', 'setItem', 'multiRemove']) {
    jest
      .spyOn(storage, name)
      .mockImplementation(async (rowsOrKey) =>
        calls.push([name, Array.isArray(rowsOrKey) ? rowsOrKey.length : 1]),
      );
  }

  await dispatch(MARK_DONE);

  expect(calls).toEqual([
    ['multiSet', 3],
    ['setItem', 1],
    ['multiRemove', 3],
  ]);
});

describe.each([
  ['multiSet', 0, 'old'],
  ['multiSet', 1, 'old'],
  ['multiSet', 2, 'old'],
  ['multiSet', 3, 'old'],
  ['setItem', 0, 'old'],
  ['setItem', 1, 'new'],
  ['multiRemove', 0, 'new'],
  ['multiRemove', 1, 'new'],
  ['multiRemove', 2, 'new'],
  ['multiRemove', 3, 'new'],
])('Mark as done with a fault in %s after %d rows', (methodName, appliedCount, expectedState) => {
  test.each(['kill', 'error'])(
    `reloads the whole ${expectedState} state after a %s`,
    async (outcome) => {
      const { storage, dispatch, getState } = await createTestStore(data);
      const oldState = getState();
      injectFault(storage, { methodName, appliedCount, outcome });

      await dispatch(MARK_DONE);

      expect(await readStoredData(storage)).toEqual(
        getData(expectedState === 'old' ? oldState : getState()),
      );
    },
  );

  test('stores the new state on retry, and leaves no extra rows', async () => {
    const { storage, dispatch, getState } = await createTestStore(data);
    const rowCount = storage.rows.size;
    injectFault(storage, { methodName, appliedCount, outcome: 'error' });
    await dispatch(MARK_DONE);

    await dispatch(retryWrite());

    expect(await readStoredData(storage)).toEqual(getData(getState()));
    expect(storage.rows.size).toBe(rowCount);
  });
});

test.each([
  [
    'an error listing keys',
    (storage) => jest.spyOn(storage, 'getAllKeys').mockRejectedValueOnce(new Error('I/O error')),
    'unreadable',
  ],
  [
    'an error reading the root',
    (storage) => jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('I/O error')),
    'unreadable',
  ],
  [
    'an error reading chunks',
    (storage) => jest.spyOn(storage, 'multiGet').mockRejectedValueOnce(new Error('I/O error')),
    'unreadable',
  ],
  ['a corrupt root', ({ rows }) => rows.set(ROOT_KEY, '{"values"'), 'unreadable'],
  ['an empty root', ({ rows }) => rows.set(ROOT_KEY, ''), 'unreadable'],
  ['a missing root', ({ rows }) => rows.delete(ROOT_KEY), 'unreadable'],
  ['a corrupt chunk', ({ rows }) => rows.set(CHUNK_KEY, '[{'), 'unreadable'],
  ['a shortened chunk', ({ rows }) => rows.set(CHUNK_KEY, '[]'), 'unreadable'],
  ['a missing chunk', ({ rows }) => rows.delete(CHUNK_KEY), 'unreadable'],
  [
    'a newer version',
    ({ rows }) => rows.set(ROOT_KEY, rows.get(ROOT_KEY).replace('"version":1', '"version":2')),
    'newer_version',
  ],
])(
  '%s fails the load and leaves storage unchanged',
  async (title, damageStorage, expectedStatus) => {
    const services = await createSeededServices(data);
    damageStorage(services.storage);
    const expectedRows = new Map(services.storage.rows);

    const { dispatch, getState } = await launchStore(services);
    await dispatch(updateSettings({ appearance: 'dark' }));

    expect(getState().session.loadStatus).toBe(expectedStatus);
    expect(services.storage.rows).toEqual(expectedRows);
  },
);

test('a read that takes a minute still loads everything', async () => {
  const services = await createSeededServices(data);
  const { getItem } = services.storage;
  services.storage.getItem = (key) =>
    new Promise((resolve) => setTimeout(() => resolve(getItem(key)), 60000));

  const { getState } = await launchStore(services);
  await jest.advanceTimersByTimeAsync(60000);

  expect(getState().tests).toEqual(data.tests);
});

test('a failed load leaves the scheduled notifications alone', async () => {
  const { services, storage, notifier } = await createTestStore({
    tasks: [createTask({ dueInDays: 1 })],
  });
  storage.failsReads = true;

  await launchStore(services);

  expect(notifier.listPending()).toHaveLength(2);
});

test('the first launch commits a root row of at least 1,025 characters', async () => {
  const { storage } = await launchStore(createFakeServices({ storage: createMemoryStorage() }));

  expect(storage.rows.get(ROOT_KEY).length).toBeGreaterThanOrEqual(1025);
});

test('a change is stored without any timer firing', async () => {
  const { storage, store } = await createTestStore();
  const rootWrite = new Promise((resolve) =>
    jest.spyOn(storage, 'setItem').mockImplementation(async (key, text) => resolve(text)),
  );

  store.dispatch(updateSettings({ appearance: 'dark' }));

  expect(await rootWrite).toContain('"appearance":"dark"');
});

test('deleting a pool leaves none of its records in storage', async () => {
  const { storage, dispatch } = await createTestStore({
    ...data,
    settings: { currentPoolId: POOL_ID },
  });

  await dispatch(poolDeleted(POOL_ID));

  expect([...storage.rows.values()].filter((text) => text.includes(POOL_ID))).toHaveLength(0);
});

test('deleting a pool keeps the records of other pools', async () => {
  const { storage, dispatch } = await createTestStore(data);

  await dispatch(poolDeleted(POOL_ID));

  expect((await readStoredData(storage)).tests).toEqual(
    data.tests.filter(({ poolId }) => poolId !== POOL_ID),
  );
});
