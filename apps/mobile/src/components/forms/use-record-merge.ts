import { EDIT_CONFLICT_CODE } from '@hoa/contract';
import isEqual from 'fast-deep-equal';
import { useEffect, useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import * as v from 'valibot';
import { hasErrorCode } from '../../api/errors';
import type { FieldConflict } from './ConflictStep';
import type { SubmitForm } from './use-submit-form';

interface FieldDescription<Value> {
  label: string;
  /** Needed for a value that is not the text that the user typed. */
  formatValue?: (value: NonNullable<Value>) => string;
}

/** Describes each field that is stored in the record. The other fields keep what the user entered. */
export type RecordFields<Input> = { [Name in keyof Input]?: FieldDescription<Input[Name]> };

export interface RecordMergeOptions<Saved, Input extends FieldValues, Output> {
  schema: v.GenericSchema<Input, Output>;
  /** Undefined in a form for a new record. */
  record: Saved;
  /** Reads the record from the server after an update was refused. Undefined means that it has been deleted. */
  fetchRecord: () => Promise<NoInfer<Saved> | undefined>;
  getFormValues: (record: NoInfer<Saved>) => NoInfer<Input>;
  fields: RecordFields<NoInfer<Input>>;
}

type SaveValues<Output, Result> = (values: Output, baseRevision: number) => Promise<Result>;

interface RecordMerge<Input extends FieldValues, Output> {
  /** The form, with the conflicts that `FormScreen` asks about. */
  form: SubmitForm<Input, Output>;
  /** Calls `saveValues`, and again with merged values after an edit conflict. It throws if the user must decide. */
  saveRecord: <Result>(values: Output, saveValues: SaveValues<Output, Result>) => Promise<Result>;
}

function formatFieldValue<Value>({ formatValue = String }: FieldDescription<Value>, value: Value): string {
  return value === null || value === undefined || value === '' ? 'Left empty' : formatValue(value);
}

/** Keeps `form` from overwriting what others saved to `record`. A one-step editor uses it through `useEditorForm`. */
export function useRecordMerge<
  Saved extends { revision: number } | undefined,
  Input extends FieldValues,
  Output,
>(
  form: SubmitForm<Input, Output>,
  { schema, record, fetchRecord, getFormValues, fields }: RecordMergeOptions<Saved, Input, Output>,
): RecordMerge<Input, Output> {
  const baseRecord = useRef(record);
  const [conflicts, setConflicts] = useState<FieldConflict[]>([]);

  // Until the first edit, the form follows the cache. Afterwards only `mergeRecord` moves the base.
  useEffect(() => {
    const isNewer = (record?.revision ?? 0) > (baseRecord.current?.revision ?? 0);
    if (isNewer && isEqual(form.getValues(), getFormValues(baseRecord.current))) {
      baseRecord.current = record;
      form.reset(getFormValues(record));
    }
  }, [form, getFormValues, record]);

  function replaceValue(name: string, value: unknown): void {
    form.reset({ ...form.getValues(), [name]: value }, { keepDefaultValues: true, keepDirtyValues: false });
  }

  /** Copies into the form what only `latestRecord` changed, and returns the fields that the user changed too. */
  function mergeRecord(latestRecord: Saved): FieldConflict[] {
    const baseValues = getFormValues(baseRecord.current);
    const savedValues = getFormValues(latestRecord);
    const editedValues = form.getValues();
    baseRecord.current = latestRecord;
    const fieldConflicts: FieldConflict[] = [];
    for (const name in savedValues) {
      const field = fields[name];
      if (field === undefined || isEqual(savedValues[name], baseValues[name])) {
        continue;
      }
      const acceptSavedValue = (): void => replaceValue(name, savedValues[name]);
      if (isEqual(editedValues[name], baseValues[name])) {
        acceptSavedValue();
      } else if (!isEqual(editedValues[name], savedValues[name])) {
        fieldConflicts.push({
          label: field.label,
          savedText: formatFieldValue(field, savedValues[name]),
          editedText: formatFieldValue(field, editedValues[name]),
          acceptSavedValue,
        });
      }
    }
    return fieldConflicts;
  }

  async function saveRecord<Result>(values: Output, saveValues: SaveValues<Output, Result>): Promise<Result> {
    const baseRevision = baseRecord.current?.revision ?? 0;
    try {
      return await saveValues(values, baseRevision);
    } catch (error) {
      const latestRecord = hasErrorCode(error, EDIT_CONFLICT_CODE) ? await fetchRecord() : undefined;
      if (latestRecord === undefined || latestRecord.revision === baseRevision) {
        throw error;
      }
      const fieldConflicts = mergeRecord(latestRecord);
      const mergedValues = v.safeParse(schema, form.getValues());
      setConflicts(fieldConflicts);
      if (fieldConflicts.length > 0 || !mergedValues.success) {
        throw error;
      }
      return saveRecord(mergedValues.output, saveValues);
    }
  }

  function submitForm(): void {
    setConflicts([]);
    form.submit();
  }

  return { form: { ...form, conflicts, submit: submitForm }, saveRecord };
}
