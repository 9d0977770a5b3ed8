/** Returns a copy sorted by ascending `key`. Equal items keep their order on every engine. */
export function sortByKey(items, key) {
  // Logs are appended in time order, so the common case needs one pass and no sort.
  const isSorted = items.every((item, index) => index === 0 || items[index - 1][key] <= item[key]);
  if (isSorted) return items.slice();

  return items
    .map((item, index) => ({ item, index, value: item[key] }))
    .sort((left, right) => {
      if (left.value === right.value) return left.index - right.index;
      return left.value < right.value ? -1 : 1;
    })
    .map(({ item }) => item);
}

/** Returns the leading items that satisfy `predicate`, without visiting the rest. */
export function takeWhile(items, predicate) {
  const endIndex = items.findIndex((item) => !predicate(item));
  return endIndex === -1 ? items : items.slice(0, endIndex);
}

/** @returns {Map} items by key, in order of first occurrence. */
export function groupItems(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return groups;
}

export function findById(records, id) {
  // Recent records are at the end and are looked up most often.
  return records.findLast((record) => record.id === id);
}

export function mapKeysToObject(keys, getValue) {
  return Object.fromEntries(keys.map((key) => [key, getValue(key)]));
}

/** Returns a copy without the properties that are null or undefined. */
export function omitNullish(object) {
  return Object.fromEntries(Object.entries(object).filter(([, value]) => value != null));
}
