import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { SubmitForm } from '../../components/forms/use-submit-form';
import { useDeletion } from '../../components/use-deletion';
import { useIsOnline } from '../../services';
import { Button } from '../../ui';

interface DeleteButtonProps<Input extends FieldValues, Output> {
  form: SubmitForm<Input, Output>;
  label: string;
  confirmation: { title: string; message: string };
  successMessage: string;
  onDelete: () => Promise<void>;
}

/** Deletes the record that `form` edits, and closes the form. */
export function DeleteButton<Input extends FieldValues, Output>({
  form,
  label,
  confirmation,
  successMessage,
  onDelete,
}: DeleteButtonProps<Input, Output>): ReactNode {
  const isOnline = useIsOnline();
  const { run, isRunning } = useDeletion({
    ...confirmation,
    successMessage,
    deleteRecord() {
      // A dirty form would ask whether to discard its edits to the deleted record.
      form.reset(form.getValues(), { keepDirtyValues: false });
      return onDelete();
    },
  });
  return <Button label={label} variant="danger" isDisabled={!isOnline} isLoading={isRunning} onPress={run} />;
}
