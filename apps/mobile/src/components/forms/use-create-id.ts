import { useState } from 'react';
import { useServices } from '../../services';

/** Returns the `id` for a create request. It is stable while the form is open, so a retry creates nothing twice. */
export function useCreateId(): string {
  const { generateId } = useServices();
  const [id] = useState(generateId);
  return id;
}
