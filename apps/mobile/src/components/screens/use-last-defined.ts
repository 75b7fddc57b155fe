import { useState } from 'react';

/** Returns `value`, or its previous value while it is undefined. It keeps counts stable while a filter loads. */
export function useLastDefined<Value extends object>(value: Value | undefined): Value | undefined {
  const [lastValue, setLastValue] = useState(value);
  if (value !== undefined && value !== lastValue) {
    setLastValue(value);
  }
  return value ?? lastValue;
}
