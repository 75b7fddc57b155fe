import { DOCUMENT_CATEGORY_LABELS, type DocumentCategory } from '@hoa/contract';
import { DocumentCategoryScreen } from '../../features/governance/documents/DocumentCategoryScreen';
import { DocumentScreen } from '../../features/governance/documents/DocumentScreen';
import { DocumentsScreen } from '../../features/governance/documents/DocumentsScreen';
import { EditDocumentScreen } from '../../features/governance/documents/EditDocumentScreen';
import { UploadDocumentScreen } from '../../features/governance/documents/UploadDocumentScreen';
import { getFormOptions } from '../form-options';
import { Stack } from '../stack';

export type DocumentRoutes = {
  Documents: undefined;
  DocumentCategory: { category: DocumentCategory };
  Document: { documentId: string };
  UploadDocument: { category?: DocumentCategory };
  EditDocument: { documentId: string };
};

export const documentScreens = (
  <>
    <Stack.Screen name="Documents" component={DocumentsScreen} options={{ title: 'Documents' }} />
    <Stack.Screen
      name="DocumentCategory"
      component={DocumentCategoryScreen}
      options={({ route }) => ({ title: DOCUMENT_CATEGORY_LABELS[route.params.category] })}
    />
    <Stack.Screen name="Document" component={DocumentScreen} options={{ title: 'Document' }} />
    <Stack.Screen
      name="UploadDocument"
      component={UploadDocumentScreen}
      options={getFormOptions('New document')}
    />
    <Stack.Screen
      name="EditDocument"
      component={EditDocumentScreen}
      options={getFormOptions('Edit document')}
    />
  </>
);
