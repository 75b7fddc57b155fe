import type { BankRecord } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import type { FieldValues } from 'react-hook-form';
import type * as v from 'valibot';
import { useFeedback } from '../actions/use-feedback';
import { useEditorForm } from '../forms/use-editor-form';
import type { RecordFields } from '../forms/use-record-merge';
import type { SubmitForm } from '../forms/use-submit-form';
import { useUpsert } from '../forms/use-upsert';

interface BankRecordFormOptions<Saved, Template, Input, Output> {
  /** The editor's route parameters. Without `record`, the form adds one that starts with the values of `template`. */
  params: { record?: Saved; template?: Template } | undefined;
  schema: v.GenericSchema<Input, Output>;
  getFormValues: (source: NoInfer<Saved | Template> | undefined) => NoInfer<Input>;
  fields: RecordFields<NoInfer<Input>>;
  fetchRecord: (id: string) => Promise<NoInfer<Saved>>;
  createRecord: (id: string, values: Output) => Promise<NoInfer<Saved>>;
  updateRecord: (id: string, changes: Output & { baseRevision: number }) => Promise<NoInfer<Saved>>;
  /** Completes the message `Saved …`. */
  describeRecord: (record: NoInfer<Saved>) => string;
}

/** The form of an expense, other income, a deposit or a transfer. It closes once the record is saved. */
export function useBankRecordForm<Saved extends BankRecord, Template, Input extends FieldValues, Output>({
  params,
  schema,
  getFormValues,
  fields,
  fetchRecord,
  createRecord,
  updateRecord,
  describeRecord,
}: BankRecordFormOptions<Saved, Template, Input, Output>): SubmitForm<Input, Output> {
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const { id, upsertRecord } = useUpsert(params?.record?.id);
  return useEditorForm<Saved | undefined, Input, Output>({
    schema,
    record: params?.record,
    fetchRecord: () => fetchRecord(id),
    getFormValues: (record) => getFormValues(record ?? params?.template),
    fields,
    async onSubmit(values, baseRevision) {
      const record = await upsertRecord({
        create: () => createRecord(id, values),
        update: () => updateRecord(id, { ...values, baseRevision }),
      });
      showSuccess(`Saved ${describeRecord(record)}.`);
      navigation.goBack();
    },
  });
}
