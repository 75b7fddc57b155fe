import {
  addCalendarMonths,
  calendarDateField,
  duesChangeSchema,
  endpoints,
  formatBillingPeriod,
  formatDate,
  formatDuesSchedule,
  formatPercentage,
  formatUnitName,
  getFirstChangeableDueDate,
  getFollowingDueDate,
  MAX_DUES_CHANGE_MONTHS,
  ownerNoteField,
  parseBasisPoints,
  type BillingSettings,
  type CalendarDate,
  type DuesChange,
} from '@hoa/contract';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { useEndpointQuery } from '../../../api/hooks';
import { BulkFormGate } from '../../../components/billing/BulkFormGate';
import { getChoiceError, type UnitChoice } from '../../../components/billing/unit-choice';
import { UnitChoiceField } from '../../../components/billing/UnitChoiceField';
import { AmountField } from '../../../components/forms/AmountField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { InlinePickerField, type PickerProps } from '../../../components/forms/InlinePickerField';
import { useReviewedForm } from '../../../components/forms/use-reviewed-form';
import { useCreateId } from '../../../components/forms/use-upsert';
import type { ScreenProps, StackRoutes } from '../../../navigation/stack';
import {
  ChoiceField,
  NumberField,
  RadioListField,
  TextField,
  TitleBlock,
  type ChoiceOption,
} from '../../../ui';
import { BulkDuesReview } from './BulkDuesReview';

const MAX_DATE_OPTION_COUNT = 15;

const TYPE_OPTIONS: ChoiceOption<DuesChange['type']>[] = [
  { value: 'amount', label: 'Set an amount' },
  { value: 'increase', label: 'Raise by %' },
];

const TIMING_OPTIONS = [
  { value: 'scheduled', title: 'From a due date', subtitle: 'Owners get a letter' },
  { value: 'correction', title: 'Now, to fix a mistake', subtitle: 'No letter goes out' },
];

const formSchema = v.intersect([
  duesChangeSchema,
  v.object({
    timing: v.picklist(['scheduled', 'correction']),
    effectiveDate: calendarDateField,
    note: ownerNoteField,
  }),
]);

function listDueDateOptions(settings: BillingSettings): ChoiceOption<CalendarDate>[] {
  const lastDate = addCalendarMonths(settings.today, MAX_DUES_CHANGE_MONTHS);
  const options = [];
  let dueDate = getFirstChangeableDueDate(settings, settings.today);
  while (dueDate <= lastDate && options.length < MAX_DATE_OPTION_COUNT) {
    options.push({
      value: dueDate,
      label: `${formatDate(dueDate, 'shortMonth')} ${formatDate(dueDate, 'year')}`,
    });
    dueDate = getFollowingDueDate(settings, dueDate);
  }
  return options;
}

function DueDatePicker({ value, onSelect }: PickerProps<CalendarDate>): ReactNode {
  const settings = useEndpointQuery(endpoints.getBillingSettings, {}).data;
  const { control, getValues } = useForm({ defaultValues: { dueDate: value } });
  return (
    <ChoiceField
      control={control}
      name="dueDate"
      label="Start with the dues of"
      options={settings ? listDueDateOptions(settings) : []}
      columnCount={3}
      onSelect={() => onSelect(getValues('dueDate'))}
    />
  );
}

interface BulkDuesFormProps extends NonNullable<StackRoutes['BulkDues']> {
  settings: BillingSettings;
}

function BulkDuesForm({
  settings,
  unit,
  isCorrection = !settings.hasPostedDues,
}: BulkDuesFormProps): ReactNode {
  const { billedPeriod, billingPeriodMonths } = settings;
  const id = useCreateId();
  const [choice, setChoice] = useState<UnitChoice>(unit ? { type: 'units', units: [unit] } : { type: 'all' });
  const { form, reviewedValues, resumeEditing } = useReviewedForm({
    schema: formSchema,
    defaultValues: {
      type: 'amount',
      timing: isCorrection ? 'correction' : 'scheduled',
      effectiveDate: getFirstChangeableDueDate(settings, settings.today),
      note: '',
    },
  });
  const { control } = form;
  const [changeType, timing] = useWatch({ control, name: ['type', 'timing'] });

  if (reviewedValues !== undefined) {
    const { timing: reviewedTiming, effectiveDate, note, ...change } = reviewedValues;
    const schedule = reviewedTiming === 'scheduled' ? { effectiveDate, note } : undefined;
    return (
      <BulkDuesReview id={id} change={change} schedule={schedule} choice={choice} onEdit={resumeEditing} />
    );
  }
  return (
    <FormScreen
      form={form}
      submitLabel="Review the new dues"
      offlineReason={null}
      hasOtherChanges={unit === undefined && choice.type !== 'all'}
      disabledReason={getChoiceError(choice)}
    >
      {unit && (
        <TitleBlock
          title={formatUnitName(unit.label)}
          subtitle={`Pays ${formatDuesSchedule({ ...unit, billingPeriodMonths })} now`}
        />
      )}
      <ChoiceField control={control} name="type" label="How do the dues change?" options={TYPE_OPTIONS} />
      {changeType === 'amount' ? (
        <AmountField
          control={control}
          name="duesCents"
          label="New dues"
          hint={unit ? undefined : 'What each unit pays on every due date.'}
        />
      ) : (
        <NumberField
          control={control}
          name="basisPoints"
          label="Percent increase"
          placeholder="Such as 5%"
          hint="Dues are rounded to the nearest cent."
          inputMode="decimal"
          parseText={parseBasisPoints}
          formatValue={formatPercentage}
          selectTextOnFocus
        />
      )}
      <RadioListField control={control} name="timing" label="When?" options={TIMING_OPTIONS} />
      {timing === 'scheduled' && (
        <InlinePickerField
          control={control}
          name="effectiveDate"
          label="First due date"
          hint={billedPeriod ? `The ${formatBillingPeriod(billedPeriod)} bills are already out.` : undefined}
          icon={CalendarIcon}
          formatValue={(date: CalendarDate) => formatDate(date, 'long')}
          Picker={DueDatePicker}
        />
      )}
      {unit === undefined && (
        <UnitChoiceField groups={settings.duesGroups} choice={choice} onChange={setChoice} />
      )}
      {timing === 'scheduled' && (
        <TextField
          control={control}
          name="note"
          label="Note for the letter"
          placeholder="Such as why the dues change"
          isOptional
          multiline
          minLineCount={3}
        />
      )}
    </FormScreen>
  );
}

export function BulkDuesScreen({ route }: ScreenProps<'BulkDues'>): ReactNode {
  return <BulkFormGate>{(settings) => <BulkDuesForm settings={settings} {...route.params} />}</BulkFormGate>;
}
