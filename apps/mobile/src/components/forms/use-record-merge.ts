import { EDIT_CONFLICT_CODE } from '@hoa/contract';
import isEqual from 'fast-deep-equal';
import { useEffect, useRef, useState } from 'react';
import { get, type FieldValues, type Path, type PathValue, type UseFormReturn } from 'react-hook-form';
import { hasErrorCode } from '../../api/errors';
import type { FieldConflict } from './ConflictStep';

interface FieldDescription<Value> {
  label: string;
  /** Needed for a value that is not the text that the user typed. For an id, it fetches the record's name. */
  formatValue?: (value: NonNullable<Value>) => string | Promise<string>;
}

/** Describes each field that is stored in the record, by its path. The other fields keep what the user entered. */
export type RecordFields<Input> = { [Name in Path<Input>]?: FieldDescription<PathValue<Input, Name>> };

export interface RecordMergeOptions<Saved, Input extends FieldValues> {
  /** Undefined in a form for a new record. */
  record: Saved;
  /** Reads the record from the server after an update was refused. Undefined means that it has been deleted. */
  fetchRecord: () => Promise<NoInfer<Saved> | undefined>;
  getFormValues: (record: NoInfer<Saved>) => NoInfer<Input>;
  /** A function, for a form whose fields depend on the record. */
  fields: RecordFields<NoInfer<Input>> | ((record: NoInfer<Saved>) => RecordFields<NoInfer<Input>>);
}

/** The saved state on which the user's edits are based. */
export interface EditBase<Input> {
  revision: number;
  values: Input;
}

export interface RecordMerge<Input> {
  /** `FormScreen` asks about them before the next submission. */
  conflicts: FieldConflict[];
  clearConflicts: () => void;
  getBase: () => EditBase<Input>;
  setBase: (base: EditBase<Input>) => void;
  /**
   * Copies into the form what only others have changed, and returns the fields that the user changed too.
   * It rethrows `saveError` unless that is an edit conflict.
   */
  mergeLatestRecord: (saveError: unknown) => Promise<FieldConflict[]>;
}

async function formatFieldValue<Value>(
  { formatValue = String }: FieldDescription<Value>,
  value: Value,
): Promise<string> {
  return value === null || value === undefined || value === '' ? 'Left empty' : await formatValue(value);
}

function listFieldNames<Input>(fields: RecordFields<Input>): Path<Input>[] {
  return Object.keys(fields).filter((name): name is Path<Input> => name in fields);
}

function isFieldEqual(firstValues: FieldValues, secondValues: FieldValues, name: string): boolean {
  return isEqual(get(firstValues, name), get(secondValues, name));
}

/** Keeps `form` from overwriting what others saved to `record`. A one-step editor uses it through `useEditorForm`. */
export function useRecordMerge<
  Saved extends { revision: number } | undefined,
  Input extends FieldValues,
  Output,
>(
  form: UseFormReturn<Input, unknown, Output>,
  { record, fetchRecord, getFormValues, fields }: RecordMergeOptions<Saved, Input>,
): RecordMerge<Input> {
  const base = useRef<EditBase<Input>>({ revision: record?.revision ?? 0, values: getFormValues(record) });
  const [conflicts, setConflicts] = useState<FieldConflict[]>([]);

  // Until the first edit, the form follows the cache.
  useEffect(() => {
    const revision = record?.revision ?? 0;
    if (revision > base.current.revision && isEqual(form.getValues(), base.current.values)) {
      base.current = { revision, values: getFormValues(record) };
      form.reset(base.current.values, { keepDirtyValues: false });
    }
  }, [form, getFormValues, record]);

  /** `form.reset` would end the submission in progress, so that closing the saved form would ask to discard it. */
  function copyValue(savedValues: Input, name: Path<Input>): void {
    form.setValue(name, get(savedValues, name), { shouldDirty: true });
  }

  async function listConflicts(
    recordFields: RecordFields<Input>,
    savedValues: Input,
    editedValues: Input,
  ): Promise<FieldConflict[]> {
    const fieldConflicts: FieldConflict[] = [];
    for (const name of listFieldNames(recordFields)) {
      const field = recordFields[name];
      const isChangedByBoth = [savedValues, editedValues].every(
        (values) => !isFieldEqual(values, base.current.values, name),
      );
      if (field !== undefined && isChangedByBoth && !isFieldEqual(editedValues, savedValues, name)) {
        fieldConflicts.push({
          label: field.label,
          savedText: await formatFieldValue(field, get(savedValues, name)),
          editedText: await formatFieldValue(field, get(editedValues, name)),
          acceptSavedValue: () => copyValue(savedValues, name),
        });
      }
    }
    return fieldConflicts;
  }

  async function mergeLatestRecord(saveError: unknown): Promise<FieldConflict[]> {
    const latestRecord = hasErrorCode(saveError, EDIT_CONFLICT_CODE) ? await fetchRecord() : undefined;
    if (latestRecord === undefined || latestRecord.revision === base.current.revision) {
      throw saveError;
    }
    const savedValues = getFormValues(latestRecord);
    const editedValues = form.getValues();
    const recordFields = typeof fields === 'function' ? fields(latestRecord) : fields;
    // This can fail, so it comes before the base moves: the next save would otherwise overwrite without asking.
    const fieldConflicts = await listConflicts(recordFields, savedValues, editedValues);
    listFieldNames<Input>(recordFields)
      .filter((name) => isFieldEqual(editedValues, base.current.values, name))
      .forEach((name) => copyValue(savedValues, name));
    base.current = { revision: latestRecord.revision, values: savedValues };
    setConflicts(fieldConflicts);
    return fieldConflicts;
  }

  return {
    conflicts,
    clearConflicts() {
      form.clearErrors('root');
      setConflicts([]);
    },
    getBase: () => base.current,
    setBase(newBase) {
      base.current = newBase;
    },
    mergeLatestRecord,
  };
}
