import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../navigation/stack';
import { DocumentList } from './DocumentList';

export function DocumentCategoryScreen({ route }: ScreenProps<'DocumentCategory'>): ReactNode {
  return <DocumentList category={route.params.category} />;
}
