import { useState } from 'react';

/** Counts how often the identity of `value` has changed since the first render. */
export function useChangeCount(value: unknown): number {
  const [state, setState] = useState({ value, changeCount: 0 });
  if (state.value !== value) {
    setState({ value, changeCount: state.changeCount + 1 });
  }
  return state.changeCount;
}
