interface Cache<Key, Value> {
  get(key: Key): Value | undefined;
  set(key: Key, value: Value): unknown;
}

/** Returns the value of `key`, first storing `createValue()` if there is none. */
export function getOrCreate<Key, Value>(
  cache: Cache<Key, Value>,
  key: Key,
  createValue: () => NoInfer<Value>,
): Value {
  let value = cache.get(key);
  if (value === undefined) {
    value = createValue();
    cache.set(key, value);
  }
  return value;
}

/** Caches results for as long as `owner`, which must be immutable, is reachable. */
export function memoizeByIdentity<Owner extends object, Key, Result>(
  computeResult: (owner: Owner, key: Key) => Result,
): (owner: Owner, key: Key) => Result {
  const caches = new WeakMap<Owner, Map<Key, Result>>();
  const computeAndStore = (owner: Owner, key: Key): Result => {
    const result = computeResult(owner, key);
    getOrCreate(caches, owner, () => new Map()).set(key, result);
    return result;
  };
  return (owner, key) =>
    caches.get(owner)?.get(key) ?? computeAndStore(owner, key);
}
