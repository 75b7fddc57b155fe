import type { ReactNode } from 'react';
import { DocumentList } from './DocumentList';

export function DocumentsScreen(): ReactNode {
  return <DocumentList />;
}
