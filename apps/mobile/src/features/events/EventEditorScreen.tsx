import type { ReactNode } from 'react';

export function EventEditorScreen(): ReactNode {
  return null;
}
