import { useState } from 'react';

/** Returns a list of ids, initially empty, and a function that adds or removes one. */
export function useToggledIds(): [string[], (id: string) => void] {
  const [ids, setIds] = useState<string[]>([]);
  return [ids, (id) => setIds(ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id])];
}
