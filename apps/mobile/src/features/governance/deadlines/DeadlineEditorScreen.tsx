import {
  deadlineFields,
  deadlineReferenceSchema,
  DEFAULT_LEAD_DAYS,
  endpoints,
  formatDate,
  formatRecurrence,
  type Deadline,
  type DeadlineReference,
} from '@hoa/contract';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { useEndpointCall, useEndpointMutation } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { DateField } from '../../../components/forms/DateField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { InlinePickerField } from '../../../components/forms/InlinePickerField';
import { useEditorForm } from '../../../components/forms/use-editor-form';
import type { RecordFields } from '../../../components/forms/use-record-merge';
import { useUpsert } from '../../../components/forms/use-upsert';
import type { ScreenProps } from '../../../navigation/stack';
import { useMembership } from '../../../session/contexts';
import { NumberField, TextField } from '../../../ui';
import { AssigneePicker, DocumentLinkPicker, RecurrencePicker, VendorPicker } from './pickers';

const formSchema = v.object({
  ...deadlineFields,
  assignee: deadlineReferenceSchema,
  vendor: deadlineReferenceSchema,
  document: deadlineReferenceSchema,
});
type FormValues = v.InferInput<typeof formSchema>;

const FIELDS = {
  title: { label: 'What has to be done?' },
  dueOn: { label: 'Due', formatValue: (date) => formatDate(date, 'long') },
  recurrenceMonths: { label: 'Repeats', formatValue: formatRecurrence },
  leadDays: { label: 'Days of notice' },
  assignee: { label: 'Assigned to', formatValue: ({ name }) => name },
  vendor: { label: 'Vendor', formatValue: ({ name }) => name },
  document: { label: 'Document', formatValue: ({ name }) => name },
  note: { label: 'Note' },
} satisfies RecordFields<FormValues>;

const REFERENCE_PICKERS = { assignee: AssigneePicker, vendor: VendorPicker, document: DocumentLinkPicker };

function getFormValues(deadline: Deadline | undefined): FormValues {
  return {
    title: deadline?.title ?? '',
    dueOn: deadline?.dueOn ?? '',
    recurrenceMonths: deadline?.recurrenceMonths ?? 0,
    leadDays: deadline?.leadDays ?? DEFAULT_LEAD_DAYS,
    assignee: deadline?.assignee ?? null,
    vendor: deadline?.vendor ?? null,
    document: deadline?.document ?? null,
    note: deadline?.note ?? '',
  };
}

export function DeadlineEditorScreen({ navigation, route }: ScreenProps<'DeadlineEditor'>): ReactNode {
  const deadline = route.params?.deadline;
  const { hasAccounting } = useMembership();
  const { showSuccess } = useFeedback();
  const createDeadline = useEndpointMutation(endpoints.createDeadline);
  const updateDeadline = useEndpointMutation(endpoints.updateDeadline);
  const getDeadline = useEndpointCall(endpoints.getDeadline);
  const { id, upsertRecord } = useUpsert(deadline?.id);
  const form = useEditorForm({
    schema: formSchema,
    record: deadline,
    fetchRecord: () => getDeadline({ deadlineId: id }),
    getFormValues,
    fields: FIELDS,
    async onSubmit({ assignee, vendor, document, ...values }, baseRevision) {
      const fields = {
        ...values,
        assigneeMembershipId: assignee?.id ?? null,
        vendorId: vendor?.id ?? null,
        documentId: document?.id ?? null,
      };
      await upsertRecord({
        create: () => createDeadline({ ...fields, id }),
        update: () => updateDeadline({ ...fields, deadlineId: id, baseRevision }),
      });
      showSuccess('Deadline saved.');
      navigation.goBack();
    },
  });
  const { control } = form;

  function renderReferenceField(name: keyof typeof REFERENCE_PICKERS): ReactNode {
    return (
      <InlinePickerField<FormValues, DeadlineReference>
        control={control}
        name={name}
        label={FIELDS[name].label}
        icon={ChevronDown}
        formatValue={(reference) => reference?.name}
        Picker={REFERENCE_PICKERS[name]}
        isOptional
      />
    );
  }

  return (
    <FormScreen form={form} submitLabel="Save deadline">
      <TextField
        control={control}
        name="title"
        label={FIELDS.title.label}
        placeholder="Such as renewing the pool permit"
      />
      <DateField control={control} name="dueOn" label={FIELDS.dueOn.label} />
      <InlinePickerField<FormValues, number>
        control={control}
        name="recurrenceMonths"
        label={FIELDS.recurrenceMonths.label}
        icon={ChevronDown}
        formatValue={formatRecurrence}
        Picker={RecurrencePicker}
      />
      <NumberField
        control={control}
        name="leadDays"
        label={FIELDS.leadDays.label}
        hint="How early it shows on Today and on agendas."
      />
      {renderReferenceField('assignee')}
      {hasAccounting && renderReferenceField('vendor')}
      {renderReferenceField('document')}
      <TextField
        control={control}
        name="note"
        label={FIELDS.note.label}
        placeholder="What the next board should know"
        multiline
        minLineCount={3}
        isOptional
      />
    </FormScreen>
  );
}
