import {
  applyDuesChange,
  duesChangeSchema,
  endpoints,
  formatCount,
  formatDate,
  formatPercentage,
  parseBasisPoints,
  type BillingSettings,
  type DuesChange,
} from '@hoa/contract';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useEndpointMutation } from '../../../api/hooks';
import { AmountField } from '../../../components/forms/AmountField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { ReviewStep } from '../../../components/forms/ReviewStep';
import { useReviewedForm } from '../../../components/forms/use-reviewed-form';
import { useCreateId } from '../../../components/forms/use-upsert';
import { PreviewGate } from '../../../components/ledger-preview/PreviewGate';
import { useLedgerPreview } from '../../../components/ledger-preview/use-ledger-preview';
import { ChoiceField, Footnote, NumberField, SkeletonRows, TitleBlock, type ChoiceOption } from '../../../ui';
import { BulkFormGate } from './BulkFormGate';
import { DuesComparison } from './DuesComparison';
import {
  countUnits,
  formatChosenUnits,
  getChoiceError,
  toUnitSelection,
  type UnitChoice,
} from './unit-choice';
import { UnitChoiceField } from './UnitChoiceField';

const TYPE_OPTIONS: ChoiceOption<DuesChange['type']>[] = [
  { value: 'amount', label: 'Set an amount' },
  { value: 'increase', label: 'Raise by %' },
];

interface DuesReviewProps {
  change: DuesChange;
  choice: UnitChoice;
  onConfirm: (change: DuesChange, previewHash: string | undefined) => Promise<string>;
  onEdit: () => void;
}

function DuesReview({ change, choice, onConfirm, onEdit }: DuesReviewProps): ReactNode {
  const state = useLedgerPreview(endpoints.previewBulkDuesChange, {
    change,
    selection: toUnitSelection(choice),
  });
  const { preview } = state;
  return (
    <ReviewStep
      confirmLabel={
        preview ? `Change dues for ${formatCount(countUnits(preview.duesGroups), 'unit')}` : 'Change dues'
      }
      isDisabled={state.status !== 'ready'}
      onConfirm={() => onConfirm(change, preview?.previewHash)}
      onEdit={onEdit}
    >
      <TitleBlock
        title={preview ? `New dues from ${formatDate(preview.nextDueDate, 'medium')}` : 'New dues'}
        subtitle={formatChosenUnits(choice)}
      />
      <PreviewGate state={state} skeleton={<SkeletonRows rowCount={3} />}>
        {({ duesGroups, billingPeriodMonths }) => (
          <DuesComparison
            groups={duesGroups}
            getNewDuesCents={(duesCents) => applyDuesChange(duesCents, change)}
            billingPeriodMonths={billingPeriodMonths}
          />
        )}
      </PreviewGate>
      <Footnote>
        Dues that are already posted stay as they are. Owners on autopay are told the new amount.
      </Footnote>
    </ReviewStep>
  );
}

function BulkDuesForm({ settings: { duesGroups } }: { settings: BillingSettings }): ReactNode {
  const createBulkDuesChange = useEndpointMutation(endpoints.createBulkDuesChange);
  const id = useCreateId();
  const [choice, setChoice] = useState<UnitChoice>({ type: 'all' });
  const { form, reviewedValues, resumeEditing } = useReviewedForm({
    schema: duesChangeSchema,
    defaultValues: { type: 'amount' },
  });
  const changeType = useWatch({ control: form.control, name: 'type' });

  async function changeDues(change: DuesChange, previewHash: string | undefined): Promise<string> {
    const selection = toUnitSelection(choice);
    const { unitCount } = await createBulkDuesChange({ id, change, selection, previewHash });
    return `Dues changed for ${formatCount(unitCount, 'unit')}.`;
  }

  if (reviewedValues !== undefined) {
    return (
      <DuesReview change={reviewedValues} choice={choice} onConfirm={changeDues} onEdit={resumeEditing} />
    );
  }
  return (
    <FormScreen
      form={form}
      submitLabel="Review the new dues"
      offlineReason={null}
      hasOtherChanges={choice.type !== 'all'}
      disabledReason={getChoiceError(choice)}
    >
      <ChoiceField
        control={form.control}
        name="type"
        label="How do the dues change?"
        options={TYPE_OPTIONS}
      />
      {changeType === 'amount' ? (
        <AmountField
          control={form.control}
          name="duesCents"
          label="New dues"
          hint="What each unit pays on every due date."
        />
      ) : (
        <NumberField
          control={form.control}
          name="basisPoints"
          label="Percent increase"
          placeholder="Such as 5%"
          hint="Each unit's dues are rounded to the nearest cent."
          inputMode="decimal"
          parseText={parseBasisPoints}
          formatValue={formatPercentage}
          selectTextOnFocus
        />
      )}
      <UnitChoiceField groups={duesGroups} choice={choice} onChange={setChoice} />
    </FormScreen>
  );
}

export function BulkDuesScreen(): ReactNode {
  return <BulkFormGate>{(settings) => <BulkDuesForm settings={settings} />}</BulkFormGate>;
}
