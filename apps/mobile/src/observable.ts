/** A value that React reads through `useSyncExternalStore`. */
export interface Observable<Value> {
  getValue: () => Value;
  setValue: (value: Value) => void;
  subscribe: (onChange: () => void) => () => void;
}

export function createObservable<Value>(initialValue: Value): Observable<Value> {
  const listeners = new Set<() => void>();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    setValue(value) {
      if (value !== currentValue) {
        currentValue = value;
        listeners.forEach((listener) => listener());
      }
    },
    subscribe(onChange) {
      listeners.add(onChange);
      return () => listeners.delete(onChange);
    },
  };
}
