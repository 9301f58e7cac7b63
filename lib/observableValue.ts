/** A value that changes too often for the Redux store. It fits `useSyncExternalStore`. */
export function createObservableValue<Value>(initialValue: Value) {
  const listeners = new Set<() => void>();
  let value = initialValue;
  return {
    get: (): Value => value,
    set(nextValue: Value): void {
      value = nextValue;
      for (const listener of listeners) listener();
    },
    subscribe(listener: () => void): () => void {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
