import { formatFileSize, LIMITS } from '@hoa/contract';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useAction } from '../../../components/actions/use-action';
import type { SubmitForm } from '../../../components/forms/use-submit-form';
import { useServices } from '../../../services';
import { Field, PickerButton } from '../../../ui';
import { suggestTitle, type UploadFormInput, type UploadFormOutput } from './upload-form';

/** Picks the form's file, checks its size at once, and proposes a title unless the user has typed one. */
export function FileField({ form }: { form: SubmitForm<UploadFormInput, UploadFormOutput> }): ReactNode {
  const { documentPicker } = useServices();
  const { field, fieldState } = useController({ control: form.control, name: 'file' });
  const { ref, value: file } = field;
  const { run, isRunning } = useAction(async () => {
    const pickedFile = await documentPicker.pickDocument('document');
    if (pickedFile === null) {
      return;
    }
    if (['', file && suggestTitle(file.name)].includes(form.getValues('title'))) {
      form.setValue('title', suggestTitle(pickedFile.name), { shouldValidate: true });
    }
    form.setValue('file', pickedFile, { shouldDirty: true, shouldValidate: true });
  });

  return (
    <Field
      label="File"
      labelDetail={file ? formatFileSize(file.sizeBytes) : undefined}
      hint={`A PDF, image, Word, Excel or CSV file, up to ${formatFileSize(LIMITS.fileBytes)}.`}
      errorMessage={fieldState.error?.message}
      focusRef={ref}
    >
      <PickerButton
        label="File"
        valueText={file?.name}
        placeholder="Choose a file"
        icon={Paperclip}
        isOpen={isRunning}
        isInvalid={fieldState.invalid}
        onPress={run}
      />
    </Field>
  );
}
