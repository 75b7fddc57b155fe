import {
  addCalendarDays,
  endpoints,
  formatCents,
  formatCount,
  formatDate,
  formatInstant,
  type BillingSettings,
  type BulkChargePreview,
} from '@hoa/contract';
import { useState, type ReactNode } from 'react';
import * as v from 'valibot';
import { useEndpointMutation } from '../../../api/hooks';
import { ChargeCategoryField } from '../../../components/accounting/CategoryField';
import { AmountField } from '../../../components/forms/AmountField';
import { DateField } from '../../../components/forms/DateField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { ReviewStep } from '../../../components/forms/ReviewStep';
import { useReviewedForm } from '../../../components/forms/use-reviewed-form';
import { useCreateId } from '../../../components/forms/use-upsert';
import { PreviewGate } from '../../../components/ledger-preview/PreviewGate';
import { useLedgerPreview } from '../../../components/ledger-preview/use-ledger-preview';
import { useMembership } from '../../../session/contexts';
import {
  Banner,
  ChoiceField,
  DetailRow,
  Footnote,
  getOptionLabel,
  RowGroup,
  SkeletonRows,
  TextField,
  TitleBlock,
  type ChoiceOption,
} from '../../../ui';
import { BulkFormGate } from '../../../components/billing/BulkFormGate';
import {
  formatChosenUnits,
  getChoiceError,
  toUnitSelection,
  type UnitChoice,
} from '../../../components/billing/unit-choice';
import { UnitChoiceField } from '../../../components/billing/UnitChoiceField';

const DEFAULT_NOTICE_DAYS = 30;

const TYPE_OPTIONS: ChoiceOption<Charge['type']>[] = [
  { value: 'special_assessment', label: 'Special assessment' },
  { value: 'other', label: 'Another charge' },
];

const chargeSchema = v.omit(endpoints.createBulkCharge.request, ['id', 'previewHash', 'selection']);
type Charge = v.InferOutput<typeof chargeSchema>;

function ChargeSummary({ charge, preview }: { charge: Charge; preview: BulkChargePreview }): ReactNode {
  const { timeZone } = useMembership();
  const { unitCount, totalCents, duplicate } = preview;
  return (
    <>
      {duplicate && (
        <Banner
          tone="warning"
          title="This may be posted already"
          message={`“${duplicate.title}”, posted ${formatInstant(duplicate.createdAt, timeZone, 'short')}, has the same total and due date.`}
        />
      )}
      <RowGroup>
        <DetailRow label="Type" value={getOptionLabel(TYPE_OPTIONS, charge.type)} />
        <DetailRow label="Goes to" value={formatCount(unitCount, 'unit')} />
        <DetailRow label="Each pays" value={formatCents(charge.amountCents)} />
        <DetailRow label="Due" value={formatDate(charge.dueDate, 'long')} />
        <DetailRow label="Total" value={formatCents(totalCents)} isTotal />
      </RowGroup>
      <Footnote>
        Owners are notified right away. If it turns out wrong, you can void it for all of them at once.
      </Footnote>
    </>
  );
}

interface ChargeReviewProps {
  charge: Charge;
  choice: UnitChoice;
  onConfirm: (charge: Charge, previewHash: string | undefined) => Promise<string>;
  onEdit: () => void;
}

function ChargeReview({ charge, choice, onConfirm, onEdit }: ChargeReviewProps): ReactNode {
  const state = useLedgerPreview(endpoints.previewBulkCharge, {
    ...charge,
    selection: toUnitSelection(choice),
  });
  return (
    <ReviewStep
      confirmLabel={state.preview ? `Charge ${formatCount(state.preview.unitCount, 'unit')}` : 'Charge units'}
      isDisabled={state.status !== 'ready'}
      onConfirm={() => onConfirm(charge, state.preview?.previewHash)}
      onEdit={onEdit}
    >
      <TitleBlock
        title={charge.memo}
        subtitle={formatChosenUnits(choice) ?? 'Check the total before you post it.'}
      />
      <PreviewGate state={state} skeleton={<SkeletonRows rowCount={4} />}>
        {(preview) => <ChargeSummary charge={charge} preview={preview} />}
      </PreviewGate>
    </ReviewStep>
  );
}

function BulkChargeForm({ settings }: { settings: BillingSettings }): ReactNode {
  const createBulkCharge = useEndpointMutation(endpoints.createBulkCharge);
  const { today } = useMembership();
  const id = useCreateId();
  const [choice, setChoice] = useState<UnitChoice>({ type: 'all' });
  const { form, reviewedValues, resumeEditing } = useReviewedForm({
    schema: chargeSchema,
    defaultValues: {
      type: 'special_assessment',
      memo: '',
      amountCents: undefined,
      dueDate: addCalendarDays(today, DEFAULT_NOTICE_DAYS),
    },
  });

  async function postCharge(charge: Charge, previewHash: string | undefined): Promise<string> {
    const result = await createBulkCharge({ ...charge, id, previewHash, selection: toUnitSelection(choice) });
    return `Charged ${formatCount(result.unitCount, 'unit')}: ${formatCents(charge.amountCents * result.unitCount)} in all.`;
  }

  if (reviewedValues !== undefined) {
    return (
      <ChargeReview charge={reviewedValues} choice={choice} onConfirm={postCharge} onEdit={resumeEditing} />
    );
  }
  return (
    <FormScreen
      form={form}
      submitLabel="Review the total"
      offlineReason={null}
      hasOtherChanges={choice.type !== 'all'}
      disabledReason={getChoiceError(choice)}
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
      <ChargeCategoryField control={form.control} name="glAccountId" />
      <UnitChoiceField groups={settings.duesGroups} choice={choice} onChange={setChoice} />
    </FormScreen>
  );
}

export function BulkChargeScreen(): ReactNode {
  return <BulkFormGate>{(settings) => <BulkChargeForm settings={settings} />}</BulkFormGate>;
}
