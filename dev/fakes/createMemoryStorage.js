const WRITE_METHOD_NAMES = ['setItem', 'multiSet', 'multiRemove'];

/** The part of AsyncStorage that the app uses. Set `failsReads` or `failsWrites` to inject errors. */
export function createMemoryStorage(initialRows = []) {
  const rows = new Map(initialRows);
  const methods = {
    getAllKeys: () => [...rows.keys()],
    getItem: (key) => rows.get(key) ?? null,
    multiGet: (keys) => keys.map((key) => [key, rows.get(key) ?? null]),
    setItem: (key, value) => void rows.set(key, value),
    multiSet: (pairs) => pairs.forEach(([key, value]) => rows.set(key, value)),
    multiRemove: (keys) => keys.forEach((key) => rows.delete(key)),
  };

  const storage = { rows, failsReads: false, failsWrites: false };
  for (const [name, method] of Object.entries(methods)) {
    storage[name] = async (...args) => {
      const fails = WRITE_METHOD_NAMES.includes(name) ? storage.failsWrites : storage.failsReads;
      if (fails) throw new Error(`Injected storage error in method=${name}`);
      return method(...args);
    };
  }
  return storage;
}
