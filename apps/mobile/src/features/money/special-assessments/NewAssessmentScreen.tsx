import {
  addCalendarDays,
  endpoints,
  formatDate,
  getFirstDueDateAfter,
  INSTALLMENT_LEAD_DAYS,
  summarizeShares,
  type AllocationMethod,
  type BillingSettings,
  type CalendarDate,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type * as v from 'valibot';
import { useEndpointQuery } from '../../../api/hooks';
import { BulkFormGate } from '../../../components/billing/BulkFormGate';
import { getChoiceError, type UnitChoice } from '../../../components/billing/unit-choice';
import { UnitChoiceField } from '../../../components/billing/UnitChoiceField';
import { AmountField } from '../../../components/forms/AmountField';
import { DateField } from '../../../components/forms/DateField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useReviewedForm } from '../../../components/forms/use-reviewed-form';
import type { SubmitForm } from '../../../components/forms/use-submit-form';
import { useCreateId } from '../../../components/forms/use-upsert';
import { ShareWarning } from '../../../components/units/shares';
import { useMembership } from '../../../session/contexts';
import { Banner, ChoiceField, NumberField, SwitchField, TextField, type ChoiceOption } from '../../../ui';
import {
  assessmentFormSchema,
  CUSTOM_INTERVAL,
  listDueDates,
  listRegularDates,
  type AssessmentValues,
} from './assessment-form';
import { AssessmentReview } from './AssessmentReview';

const SPLIT_OPTIONS: ChoiceOption<AllocationMethod>[] = [
  { value: 'equal', label: 'Equally' },
  { value: 'share', label: 'By share' },
];

const INTERVAL_OPTIONS: ChoiceOption<number>[] = [
  { value: 1, label: 'Monthly' },
  { value: 3, label: 'Quarterly' },
  { value: 12, label: 'Yearly' },
  { value: CUSTOM_INTERVAL, label: 'Pick dates' },
];

type AssessmentForm = SubmitForm<v.InferInput<typeof assessmentFormSchema>, AssessmentValues>;

function ShareBanner(): ReactNode {
  const navigation = useNavigation();
  const units = useEndpointQuery(endpoints.getShares, {}).data?.units;
  const openShares = (): void => navigation.navigate('Shares');
  if (units === undefined) {
    return null;
  }
  const shares = summarizeShares(units.map((unit) => unit.assessmentShare));
  return shares.missingCount === shares.unitCount ? (
    <Banner
      tone="info"
      title="No unit has a share yet."
      action={{ label: 'Enter shares', onPress: openShares }}
    />
  ) : (
    <ShareWarning shares={shares} action={{ label: 'Edit shares', onPress: openShares }} />
  );
}

function ScheduleFields({ form }: { form: AssessmentForm }): ReactNode {
  const { control } = form;
  const { today } = useMembership();
  const [installmentCount, intervalMonths, pickedDates] = useWatch({
    control,
    name: ['installmentCount', 'intervalMonths', 'pickedDates'],
  });
  const laterDates = listDueDates({ installmentCount, intervalMonths, pickedDates }).slice(1);
  const [lastDate] = laterDates.slice(-1);
  const isCustom = intervalMonths === CUSTOM_INTERVAL;

  /** The dates that the user may go on to pick then start from `firstDate`. */
  function moveLaterDates(firstDate: CalendarDate): void {
    form.setValue('pickedDates', listRegularDates(firstDate, 1));
  }

  return (
    <>
      <NumberField control={control} name="installmentCount" label="Number of payments" selectTextOnFocus />
      <DateField
        control={control}
        name="pickedDates.0"
        label={lastDate ? 'First due date' : 'Due date'}
        minimumDate={today}
        onPick={isCustom ? undefined : moveLaterDates}
      />
      {lastDate !== undefined && (
        <ChoiceField
          control={control}
          name="intervalMonths"
          label="How often?"
          hint={isCustom ? undefined : `The last one is due ${formatDate(lastDate, 'long')}.`}
          options={INTERVAL_OPTIONS}
        />
      )}
      {isCustom &&
        laterDates.map((_, index) => (
          <DateField
            key={index}
            control={control}
            name={`pickedDates.${index + 1}`}
            label={`Payment ${index + 2}`}
            minimumDate={today}
          />
        ))}
    </>
  );
}

function NewAssessmentForm({ settings }: { settings: BillingSettings }): ReactNode {
  const id = useCreateId();
  const [choice, setChoice] = useState<UnitChoice>({ type: 'all' });
  const firstDueDate = getFirstDueDateAfter(
    addCalendarDays(settings.today, INSTALLMENT_LEAD_DAYS),
    settings.dueDay,
  );
  const { form, reviewedValues, resumeEditing } = useReviewedForm({
    schema: assessmentFormSchema,
    defaultValues: {
      memo: '',
      installmentCount: 1,
      intervalMonths: 1,
      pickedDates: listRegularDates(firstDueDate, 1),
      isForReserves: false,
      note: '',
    },
  });
  const { control } = form;
  const allocationMethod = useWatch({ control, name: 'allocationMethod' });

  if (reviewedValues !== undefined) {
    return <AssessmentReview id={id} values={reviewedValues} choice={choice} onEdit={resumeEditing} />;
  }
  return (
    <FormScreen
      form={form}
      submitLabel="Review each unit's part"
      offlineReason={null}
      hasOtherChanges={choice.type !== 'all'}
      disabledReason={getChoiceError(choice)}
    >
      <TextField
        control={control}
        name="memo"
        label="What is it for?"
        placeholder="Such as a new roof"
        onNext={() => form.setFocus('totalCents')}
      />
      <AmountField control={control} name="totalCents" label="Total to collect" />
      <ChoiceField
        control={control}
        name="allocationMethod"
        label="How is it split?"
        options={SPLIT_OPTIONS}
      />
      {allocationMethod === 'share' && <ShareBanner />}
      <ScheduleFields form={form} />
      <UnitChoiceField groups={settings.duesGroups} choice={choice} onChange={setChoice} />
      <SwitchField
        control={control}
        name="isForReserves"
        title="It is for reserves"
        subtitle="Shown apart from the budget"
      />
      <TextField
        control={control}
        name="note"
        label="Note for the letter"
        placeholder="Such as why it is needed"
        isOptional
        multiline
        minLineCount={3}
      />
    </FormScreen>
  );
}

export function NewAssessmentScreen(): ReactNode {
  return <BulkFormGate>{(settings) => <NewAssessmentForm settings={settings} />}</BulkFormGate>;
}
