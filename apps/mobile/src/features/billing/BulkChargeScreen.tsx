import {
  addCalendarDays,
  endpoints,
  formatCents,
  formatCount,
  formatDate,
  NO_UNITS_SELECTED_MESSAGE,
  type BillingSettings,
} from '@hoa/contract';
import { useState, type ReactNode } from 'react';
import * as v from 'valibot';
import { useEndpointMutation } from '../../api/hooks';
import { AmountField } from '../../components/forms/AmountField';
import { DateField } from '../../components/forms/DateField';
import { FormScreen } from '../../components/forms/FormScreen';
import { ReviewStep } from '../../components/forms/ReviewStep';
import { useCreateId } from '../../components/forms/use-create-id';
import { useReviewedForm } from '../../components/forms/use-reviewed-form';
import { useMembership } from '../../session/contexts';
import {
  ChoiceField,
  DetailRow,
  Footnote,
  getOptionLabel,
  RowGroup,
  TextField,
  TitleBlock,
  type ChoiceOption,
} from '../../ui';
import { BulkFormGate } from './BulkFormGate';
import {
  countUnits,
  formatChosenUnits,
  listChosenGroups,
  toUnitSelection,
  type UnitChoice,
} from './unit-choice';
import { UnitChoiceField } from './UnitChoiceField';

const DEFAULT_NOTICE_DAYS = 30;

const TYPE_OPTIONS: ChoiceOption<Charge['type']>[] = [
  { value: 'special_assessment', label: 'Special assessment' },
  { value: 'other', label: 'Another charge' },
];

const chargeSchema = v.omit(endpoints.createBulkCharge.request, ['id', 'selection']);
type Charge = v.InferOutput<typeof chargeSchema>;

function ChargeSummary({ charge, unitCount }: { charge: Charge; unitCount: number }): ReactNode {
  return (
    <>
      <RowGroup>
        <DetailRow label="Type" value={getOptionLabel(TYPE_OPTIONS, charge.type)} />
        <DetailRow label="Goes to" value={formatCount(unitCount, 'unit')} />
        <DetailRow label="Each pays" value={formatCents(charge.amountCents)} />
        <DetailRow label="Due" value={formatDate(charge.dueDate, 'long')} />
        <DetailRow label="Total" value={formatCents(charge.amountCents * unitCount)} isTotal />
      </RowGroup>
      <Footnote>Owners are notified right away. To take it back, you would void it on each ledger.</Footnote>
    </>
  );
}

function BulkChargeForm({ settings }: { settings: BillingSettings }): ReactNode {
  const createBulkCharge = useEndpointMutation(endpoints.createBulkCharge);
  const { today } = useMembership();
  const id = useCreateId();
  const [choice, setChoice] = useState<UnitChoice>({ type: 'all' });
  const unitCount = countUnits(listChosenGroups(choice, settings.duesGroups));
  const { form, reviewedValues, resumeEditing } = useReviewedForm({
    schema: chargeSchema,
    defaultValues: {
      type: 'special_assessment',
      memo: '',
      amountCents: undefined,
      dueDate: addCalendarDays(today, DEFAULT_NOTICE_DAYS),
    },
  });

  async function postCharge(charge: Charge): Promise<string> {
    const result = await createBulkCharge({ ...charge, id, selection: toUnitSelection(choice) });
    return `Charged ${formatCount(result.unitCount, 'unit')}: ${formatCents(charge.amountCents * result.unitCount)} in all.`;
  }

  if (reviewedValues !== undefined) {
    return (
      <ReviewStep
        confirmLabel={`Charge ${formatCount(unitCount, 'unit')}`}
        onConfirm={() => postCharge(reviewedValues)}
        onEdit={resumeEditing}
      >
        <TitleBlock
          title={reviewedValues.memo}
          subtitle={formatChosenUnits(choice) ?? 'Check the total before you post it.'}
        />
        <ChargeSummary charge={reviewedValues} unitCount={unitCount} />
      </ReviewStep>
    );
  }
  return (
    <FormScreen
      form={form}
      submitLabel="Review the total"
      offlineReason={null}
      hasOtherChanges={choice.type !== 'all'}
      disabledReason={unitCount === 0 ? NO_UNITS_SELECTED_MESSAGE : undefined}
    >
      <TextField
        control={form.control}
        name="memo"
        label="What is it for?"
        placeholder="Such as roof assessment"
        onNext={() => form.setFocus('amountCents')}
      />
      <AmountField control={form.control} name="amountCents" label="Amount for each unit" />
      <DateField control={form.control} name="dueDate" label="Due date" />
      <ChoiceField control={form.control} name="type" label="Type" options={TYPE_OPTIONS} columnCount={1} />
      <UnitChoiceField groups={settings.duesGroups} choice={choice} onChange={setChoice} />
    </FormScreen>
  );
}

export function BulkChargeScreen(): ReactNode {
  return <BulkFormGate>{(settings) => <BulkChargeForm settings={settings} />}</BulkFormGate>;
}
