import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { Confirmation } from '../../interfaces/dialogs';
import { useRecordMerge, type RecordMergeOptions } from './use-record-merge';
import { useSubmitForm, type SubmitForm } from './use-submit-form';

interface EditorFormOptions<Saved, Input extends FieldValues, Output> extends RecordMergeOptions<
  Saved,
  Input,
  Output
> {
  getConfirmation?: (values: Output) => Confirmation;
  /** Must pass `baseRevision` to the update. */
  onSubmit: (values: Output, baseRevision: number) => Promise<void>;
}

/**
 * Like `useSubmitForm`, for a record that others can edit too. If they have saved in the meantime, their changes to
 * other fields are merged in, and `FormScreen` asks about each field that both have changed.
 */
export function useEditorForm<
  Saved extends { revision: number } | undefined,
  Input extends FieldValues,
  Output,
>(options: EditorFormOptions<Saved, Input, Output>): SubmitForm<Input, Output> {
  const { schema, record, getFormValues, getConfirmation, onSubmit } = options;
  const [initialValues] = useState(() => getFormValues(record));
  const unmergedForm = useSubmitForm({
    schema,
    values: initialValues,
    getConfirmation,
    onSubmit: saveValues,
  });
  const { form, saveRecord } = useRecordMerge(unmergedForm, options);

  function saveValues(values: Output): Promise<void> {
    return saveRecord(values, onSubmit);
  }

  return form;
}
