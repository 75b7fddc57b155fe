import type { ReactNode } from 'react';

export function ViolationEditorScreen(): ReactNode {
  return null;
}
