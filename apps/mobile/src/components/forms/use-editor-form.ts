import { useState } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import * as v from 'valibot';
import type { Confirmation } from '../../interfaces/dialogs';
import { useRecordMerge, type RecordMergeOptions } from './use-record-merge';
import { useSubmitForm, type SubmitForm } from './use-submit-form';

interface EditorFormOptions<Saved, Input extends FieldValues, Output> extends RecordMergeOptions<
  Saved,
  Input
> {
  schema: v.GenericSchema<Input, Output>;
  errorFields?: Record<string, Path<NoInfer<Input>>>;
  getConfirmation?: (values: Output) => Confirmation | undefined;
  /** Must pass `baseRevision` to the update. It is called again with the merged values after an edit conflict. */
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
  const { schema, record, getFormValues, errorFields, getConfirmation, onSubmit } = options;
  const [initialValues] = useState(() => getFormValues(record));
  const form = useSubmitForm({
    schema,
    values: initialValues,
    errorFields,
    getConfirmation,
    onSubmit: saveValues,
  });
  const recordMerge = useRecordMerge(form, options);

  async function saveValues(values: Output): Promise<void> {
    try {
      await onSubmit(values, recordMerge.getBase().revision);
    } catch (error) {
      const conflicts = await recordMerge.mergeLatestRecord(error);
      const mergedValues = v.safeParse(schema, form.getValues());
      if (conflicts.length > 0 || !mergedValues.success) {
        throw error;
      }
      await saveValues(mergedValues.output);
    }
  }

  return { ...form, recordMerge };
}
