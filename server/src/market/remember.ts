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
