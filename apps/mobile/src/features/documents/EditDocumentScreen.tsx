import { endpoints, type CommunityDocument } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useEndpointMutation, useEndpointQuery } from '../../api/hooks';
import { FormScreen } from '../../components/forms/FormScreen';
import { useSubmitForm } from '../../components/forms/use-submit-form';
import { QueryGate } from '../../components/screens/QueryScreen';
import { useFeedback } from '../../components/use-feedback';
import type { ScreenProps } from '../../navigation/stack';
import { ChoiceField, TextField } from '../../ui';
import { CATEGORY_OPTIONS, VISIBILITY_OPTIONS } from './options';

function EditDocumentForm({ document }: { document: CommunityDocument }): ReactNode {
  const { id: documentId, title, category, visibility } = document;
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const updateDocument = useEndpointMutation(endpoints.updateDocument);
  const form = useSubmitForm({
    schema: endpoints.updateDocument.request,
    values: { title, category, visibility },
    async onSubmit(values) {
      await updateDocument({ ...values, documentId });
      showSuccess('Changes saved.');
      navigation.goBack();
    },
  });
  return (
    <FormScreen form={form} submitLabel="Save changes">
      <TextField control={form.control} name="title" label="Title" />
      <ChoiceField control={form.control} name="category" label="Folder" options={CATEGORY_OPTIONS} />
      <ChoiceField
        control={form.control}
        name="visibility"
        label="Who can see it?"
        options={VISIBILITY_OPTIONS}
      />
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
