import {
  applyDuesChange,
  duesChangeSchema,
  endpoints,
  formatCount,
  formatDate,
  formatPercentage,
  NO_UNITS_SELECTED_MESSAGE,
  parseBasisPoints,
  type BillingSettings,
  type DuesChange,
} from '@hoa/contract';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useEndpointMutation } from '../../api/hooks';
import { AmountField } from '../../components/forms/AmountField';
import { FormScreen } from '../../components/forms/FormScreen';
import { useCreateId } from '../../components/forms/use-create-id';
import { ChoiceField, Footnote, NumberField, TitleBlock, type ChoiceOption } from '../../ui';
import { BulkFormGate } from './BulkFormGate';
import { DuesComparison } from './DuesComparison';
import { ReviewStep } from '../../components/forms/ReviewStep';
import {
  countUnits,
  formatChosenUnits,
  listChosenGroups,
  toUnitSelection,
  type UnitChoice,
} from './unit-choice';
import { UnitChoiceField } from './UnitChoiceField';
import { useReviewedForm } from '../../components/forms/use-reviewed-form';

const TYPE_OPTIONS: ChoiceOption<DuesChange['type']>[] = [
  { value: 'amount', label: 'Set an amount' },
  { value: 'increase', label: 'Raise by %' },
];

function BulkDuesForm({ settings }: { settings: BillingSettings }): ReactNode {
  const { billingPeriodMonths, duesGroups, nextDueDate } = settings;
  const createBulkDuesChange = useEndpointMutation(endpoints.createBulkDuesChange);
  const id = useCreateId();
  const [choice, setChoice] = useState<UnitChoice>({ type: 'all' });
  const groups = listChosenGroups(choice, duesGroups);
  const { form, reviewedValues, resumeEditing } = useReviewedForm({
    schema: duesChangeSchema,
    defaultValues: { type: 'amount' },
  });
  const changeType = useWatch({ control: form.control, name: 'type' });

  async function changeDues(change: DuesChange): Promise<string> {
    const { unitCount } = await createBulkDuesChange({ id, change, selection: toUnitSelection(choice) });
    return `Dues changed for ${formatCount(unitCount, 'unit')}.`;
  }

  if (reviewedValues !== undefined) {
    return (
      <ReviewStep
        confirmLabel={`Change dues for ${formatCount(countUnits(groups), 'unit')}`}
        onConfirm={() => changeDues(reviewedValues)}
        onEdit={resumeEditing}
      >
        <TitleBlock
          title={`New dues from ${formatDate(nextDueDate, 'medium')}`}
          subtitle={formatChosenUnits(choice)}
        />
        <DuesComparison
          groups={groups}
          getNewDuesCents={(duesCents) => applyDuesChange(duesCents, reviewedValues)}
          billingPeriodMonths={billingPeriodMonths}
        />
        <Footnote>
          Dues that are already posted stay as they are. Owners on autopay are told the new amount.
        </Footnote>
      </ReviewStep>
    );
  }
  return (
    <FormScreen
      form={form}
      submitLabel="Review the new dues"
      offlineReason={null}
      hasOtherChanges={choice.type !== 'all'}
      disabledReason={groups.length === 0 ? NO_UNITS_SELECTED_MESSAGE : undefined}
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
