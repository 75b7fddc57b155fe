import { getDefaultVisibility, TENANT_DOCUMENT_CATEGORIES } from '@hoa/contract';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { FormScreen } from '../../../components/forms/FormScreen';
import { FORCED_GO_BACK } from '../../../components/forms/use-discard-confirmation';
import { useSubmitForm } from '../../../components/forms/use-submit-form';
import { useCreateId } from '../../../components/forms/use-upsert';
import type { ScreenProps } from '../../../navigation/stack';
import { useOutboxQueue } from '../../../outbox/use-outbox';
import { ChoiceField, TextField } from '../../../ui';
import { FileField } from './FileField';
import { CATEGORY_OPTIONS, listVisibilityOptions } from './options';
import { UPLOAD_OFFLINE_REASON, uploadFormSchema } from './upload-form';

export function UploadDocumentScreen({ navigation, route }: ScreenProps<'UploadDocument'>): ReactNode {
  const { category } = route.params;
  const { enqueueAttachments } = useOutboxQueue();
  const id = useCreateId();
  const [hasChosenVisibility, setHasChosenVisibility] = useState(false);
  const form = useSubmitForm({
    schema: uploadFormSchema,
    defaultValues: { file: null, title: '', category, visibility: getDefaultVisibility(category) },
    async onSubmit({ file, ...fields }) {
      await enqueueAttachments({
        endpointName: 'uploadDocument',
        fields: { ...fields, fileName: file.name },
        record: { id, title: fields.title },
        files: [{ id, uri: file.uri }],
      });
      navigation.dispatch(FORCED_GO_BACK);
    },
  });

  const chosenCategory = useWatch({ control: form.control, name: 'category' });
  const excludesTenants =
    chosenCategory !== undefined && !TENANT_DOCUMENT_CATEGORIES.includes(chosenCategory);

  /** A new category can narrow who sees the document. Only the user widens it. */
  function narrowVisibility(): void {
    const newCategory = form.getValues('category');
    const isBoardOnlyByDefault = !hasChosenVisibility && getDefaultVisibility(newCategory) === 'board';
    const wouldAddTenants = excludesTenants && TENANT_DOCUMENT_CATEGORIES.includes(newCategory);
    if (isBoardOnlyByDefault || wouldAddTenants) {
      form.setValue('visibility', 'board');
    }
  }

  return (
    <FormScreen form={form} submitLabel="Upload" offlineReason={UPLOAD_OFFLINE_REASON}>
      <FileField form={form} />
      <TextField control={form.control} name="title" label="Title" placeholder="Such as pool rules" />
      <ChoiceField
        control={form.control}
        name="category"
        label="Folder"
        options={CATEGORY_OPTIONS}
        onSelect={narrowVisibility}
      />
      <ChoiceField
        control={form.control}
        name="visibility"
        label="Who can see it?"
        hint="Financial documents start as board only."
        options={listVisibilityOptions(excludesTenants)}
        onSelect={() => setHasChosenVisibility(true)}
      />
    </FormScreen>
  );
}
