import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createMemoryStorage } from '../../dev/fakes/createMemoryStorage';
import { seedStorage } from '../../dev/scenarios';
import { createData, POOL_ID } from '../../dev/scenarios/factories';
import { createAppStore } from '../../src/store/createAppStore';
import { createChunkedStorage } from '../../src/store/persistence/createChunkedStorage';

function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

/** Returns stand-ins whose storage holds `data`, completed by createData; or nothing when null. */
export async function createSeededServices(data, { permission = 'granted', ...overrides } = {}) {
  const services = createFakeServices(overrides);
  services.notifier.permission = permission;
  if (data) await seedStorage(services.storage, createData(data));
  return services;
}

/** Launches a store on `services`. Its `dispatch` also waits for writes and notifications. */
export async function launchStore(services) {
  const store = createAppStore(services);
  await flushPromises();
  return {
    ...services,
    services,
    store,
    getState: store.getState,
    selectForPool: (selector) => selector(store.getState(), POOL_ID, services.clock.getNow()),
    async dispatch(action) {
      const result = store.dispatch(action);
      await Promise.allSettled([result, flushPromises()]);
      await flushPromises();
      return result;
    },
  };
}

export async function createTestStore(data = {}, overrides) {
  return launchStore(await createSeededServices(data, overrides));
}

/** Returns what a new launch would read from `storage`. */
export async function readStoredData(storage) {
  const { _persist, ...data } = await createChunkedStorage(
    createMemoryStorage(storage.rows),
  ).readState();
  return data;
}
