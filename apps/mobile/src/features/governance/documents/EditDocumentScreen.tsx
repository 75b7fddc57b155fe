import {
  DOCUMENT_CATEGORY_LABELS,
  endpoints,
  isHiddenFromTenants,
  TENANT_DOCUMENT_CATEGORIES,
  type CommunityDocument,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useEndpointCall, useEndpointMutation, useEndpointQuery } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useEditorForm } from '../../../components/forms/use-editor-form';
import { QueryGate } from '../../../components/screens/QueryScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { ChoiceField, SwitchField, TextField } from '../../../ui';
import { CATEGORY_OPTIONS, listVisibilityOptions, VISIBILITY_LABELS } from './options';

function EditDocumentForm({ document }: { document: CommunityDocument }): ReactNode {
  const documentId = document.id;
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const updateDocument = useEndpointMutation(endpoints.updateDocument);
  const getDocument = useEndpointCall(endpoints.getDocument);
  const form = useEditorForm({
    schema: endpoints.updateDocument.request,
    record: document,
    fetchRecord: () => getDocument({ documentId }),
    getFormValues: (record) => ({
      title: record.title,
      category: record.category,
      visibility: record.visibility,
      isOwnersOnly: isHiddenFromTenants(record),
    }),
    fields: {
      title: { label: 'Title' },
      category: { label: 'Folder', formatValue: (category) => DOCUMENT_CATEGORY_LABELS[category] },
      visibility: { label: 'Who can see it?', formatValue: (visibility) => VISIBILITY_LABELS[visibility] },
      isOwnersOnly: {
        label: 'Hide from tenants',
        formatValue: (isOwnersOnly) => (isOwnersOnly ? 'Yes' : 'No'),
      },
    },
    async onSubmit(values, baseRevision) {
      await updateDocument({ ...values, documentId, baseRevision });
      showSuccess('Changes saved.');
      navigation.goBack();
    },
  });
  const { control } = form;
  const { category = document.category, visibility, isOwnersOnly = false } = useWatch({ control });
  return (
    <FormScreen form={form} submitLabel="Save changes">
      <TextField control={control} name="title" label="Title" />
      <ChoiceField control={control} name="category" label="Folder" options={CATEGORY_OPTIONS} />
      <ChoiceField
        control={control}
        name="visibility"
        label="Who can see it?"
        options={listVisibilityOptions(isHiddenFromTenants({ category, isOwnersOnly }))}
      />
      {visibility === 'all' && TENANT_DOCUMENT_CATEGORIES.includes(category) && (
        <SwitchField
          control={control}
          name="isOwnersOnly"
          title="Hide from tenants"
          subtitle={isOwnersOnly ? 'Only owners can see it' : 'Tenants can see it too'}
        />
      )}
    </FormScreen>
  );
}

export function EditDocumentScreen({ route }: ScreenProps<'EditDocument'>): ReactNode {
  const query = useEndpointQuery(endpoints.getDocument, { documentId: route.params.documentId });
  return (
    <QueryGate query={query} subject="this document">
      {(document) => <EditDocumentForm document={document} />}
    </QueryGate>
  );
}
