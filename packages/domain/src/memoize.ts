const MAX_ENTRY_COUNT = 50_000;

/** Caches the results of a pure function. The cache is cleared when full, which bounds its memory. */
export function memoize<Key extends string | number, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return (key) => {
    const cachedValue = cache.get(key);
    if (cachedValue !== undefined) return cachedValue;

    if (cache.size >= MAX_ENTRY_COUNT) cache.clear();
    const value = compute(key);
    cache.set(key, value);
    return value;
  };
}
