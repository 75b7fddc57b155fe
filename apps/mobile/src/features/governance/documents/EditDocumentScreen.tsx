import {
  DOCUMENT_CATEGORY_LABELS,
  endpoints,
  isHiddenFromTenants,
  TENANT_DOCUMENT_CATEGORIES,
  type CommunityDocument,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useEndpointCall, useEndpointMutation, useEndpointQuery } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useEditorForm } from '../../../components/forms/use-editor-form';
import { QueryGate } from '../../../components/screens/QueryScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { ChoiceField, RowGroup, SwitchRow, TextField } from '../../../ui';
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
  const { category = document.category, visibility } = useWatch({ control: form.control });
  const { value: isOwnersOnly = false, onChange: setIsOwnersOnly } = useController({
    control: form.control,
    name: 'isOwnersOnly',
  }).field;
  return (
    <FormScreen form={form} submitLabel="Save changes">
      <TextField control={form.control} name="title" label="Title" />
      <ChoiceField control={form.control} name="category" label="Folder" options={CATEGORY_OPTIONS} />
      <ChoiceField
        control={form.control}
        name="visibility"
        label="Who can see it?"
        options={listVisibilityOptions(isHiddenFromTenants({ category, isOwnersOnly }))}
      />
      {visibility === 'all' && TENANT_DOCUMENT_CATEGORIES.includes(category) && (
        <RowGroup>
          <SwitchRow
            title="Hide from tenants"
            subtitle={isOwnersOnly ? 'Only owners can see it' : 'Tenants can see it too'}
            value={isOwnersOnly}
            onChange={setIsOwnersOnly}
          />
        </RowGroup>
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
