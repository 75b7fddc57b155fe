import { useReducer } from 'react';

export function toggleId(ids: string[], id: string): string[] {
  return ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id];
}

/** Returns a list of ids, and a stable function that adds or removes one. */
export function useToggledIds(initialIds: string[] = []): [string[], (id: string) => void] {
  return useReducer(toggleId, initialIds);
}
