/** Ways to work something out only once. */

/** Calls `make` on first use, and keeps what it gave. */
export function lazy<Value>(make: () => Value): () => Value {
  let made: { value: Value } | undefined;
  return () => (made ??= { value: make() }).value;
}

/** Calls `make` once for each key, and keeps what it gave for as long as the key lives. */
export function memoised<Key extends object, Value extends object>(
  make: (key: Key) => Value,
): (key: Key) => Value {
  const made = new WeakMap<Key, Value>();
  return (key) => {
    let value = made.get(key);
    if (!value) made.set(key, (value = make(key)));
    return value;
  };
}

/**
 * Works something out once for each immutable owner, such as a `MarketView`, so that it is dropped
 * when an import replaces the owner. A failure is not remembered.
 */
export function rememberFor<Owner extends object, Rest extends unknown[], Value>(
  load: (owner: Owner, ...rest: Rest) => Promise<Value>,
): (owner: Owner, ...rest: Rest) => Promise<Value> {
  const remembered = new WeakMap<Owner, Promise<Value>>();
  return (owner, ...rest) => {
    const known = remembered.get(owner);
    if (known) return known;
    const value = load(owner, ...rest);
    remembered.set(owner, value);
    value.catch(() => remembered.delete(owner));
    return value;
  };
}
