import { getDefaultVisibility } from '@hoa/contract';
import { useEffect, useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { FormScreen } from '../../components/forms/FormScreen';
import { useCreateId } from '../../components/forms/use-create-id';
import { useSubmitForm } from '../../components/forms/use-submit-form';
import type { ScreenProps } from '../../navigation/stack';
import { useMembership } from '../../session/contexts';
import { ChoiceField, TextField } from '../../ui';
import { FileField } from './FileField';
import { CATEGORY_OPTIONS, VISIBILITY_OPTIONS } from './options';
import { uploadFormSchema } from './upload-form';
import { UPLOAD_OFFLINE_REASON, useUploadActions } from './use-upload-actions';

export function UploadDocumentScreen({ navigation, route }: ScreenProps<'UploadDocument'>): ReactNode {
  const { category } = route.params;
  const { communityId } = useMembership();
  const { startUpload } = useUploadActions();
  const id = useCreateId();
  const [hasChosenVisibility, setHasChosenVisibility] = useState(false);
  const form = useSubmitForm({
    schema: uploadFormSchema,
    defaultValues: { file: null, title: '', category, visibility: getDefaultVisibility(category) },
    onSubmit: ({ file, ...fields }) => startUpload({ ...fields, id, communityId }, file.uri),
  });

  // Closing from `onSubmit` would precede the render that lifts the form's discard confirmation.
  const { isSubmitSuccessful } = useFormState({ control: form.control });
  useEffect(() => {
    if (isSubmitSuccessful) {
      navigation.goBack();
    }
  }, [isSubmitSuccessful, navigation]);

  function applyDefaultVisibility(): void {
    if (!hasChosenVisibility) {
      form.setValue('visibility', getDefaultVisibility(form.getValues('category')));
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
        onSelect={applyDefaultVisibility}
      />
      <ChoiceField
        control={form.control}
        name="visibility"
        label="Who can see it?"
        hint="Financial documents start as board only."
        options={VISIBILITY_OPTIONS}
        onSelect={() => setHasChosenVisibility(true)}
      />
    </FormScreen>
  );
}
