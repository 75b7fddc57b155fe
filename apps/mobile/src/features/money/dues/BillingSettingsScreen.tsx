import {
  addCalendarMonths,
  countMonthsBetween,
  endpoints,
  formatCents,
  formatCount,
  formatDate,
  formatDueDay,
  formatDuesSchedule,
  getMonthStart,
  prorateDuesCents,
  type BillingSettings,
  type CalendarDate,
} from '@hoa/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { useEndpointCall, useEndpointMutation, useEndpointQuery } from '../../../api/hooks';
import { StateLimitNote } from '../../../components/details/StateLimitNote';
import { AmountField } from '../../../components/forms/AmountField';
import { DueDayField } from '../../../components/forms/DueDayField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { ReviewStep } from '../../../components/forms/ReviewStep';
import { useRecordMerge, type RecordFields } from '../../../components/forms/use-record-merge';
import { useReviewedForm } from '../../../components/forms/use-reviewed-form';
import { QueryGate } from '../../../components/screens/QueryScreen';
import { ChoiceField, getOptionLabel, NumberField, type ChoiceOption } from '../../../ui';
import { BillingSummary, type BillingChange } from './BillingSummary';

const PERIOD_OPTIONS: ChoiceOption<number>[] = [
  { value: 1, label: 'Monthly' },
  { value: 3, label: 'Quarterly' },
  { value: 6, label: 'Twice a year' },
  { value: 12, label: 'Yearly' },
];

const MIN_MONTH_OPTION_COUNT = 3;

/** Covers a whole period, so that any alignment of the periods can be chosen, and reaches `selectedMonth`. */
function listMonthOptions(
  { today, nextDueDate }: BillingSettings,
  periodMonths: number,
  dueDay: number,
  selectedMonth = nextDueDate,
): ChoiceOption<CalendarDate>[] {
  const scheduledOffset = countMonthsBetween(today, nextDueDate);
  const canStartThisMonth = scheduledOffset === 0 || dueDay > Number(formatDate(today, 'day'));
  const firstOffset = canStartThisMonth ? 0 : 1;
  const lastOffset = Math.max(scheduledOffset, countMonthsBetween(today, selectedMonth));
  const monthCount = Math.max(MIN_MONTH_OPTION_COUNT, periodMonths, lastOffset - firstOffset + 1);
  return Array.from({ length: monthCount }, (_, index) => {
    const value = addCalendarMonths(getMonthStart(today), firstOffset + index);
    return { value, label: `${formatDate(value, 'shortMonth')} ${formatDate(value, 'year')}` };
  });
}

/** Names each option by what it makes of `duesCents`. */
function listProrationOptions(
  duesCents: number,
  periodMonths: number,
  newPeriodMonths: number,
): ChoiceOption<boolean>[] {
  const proratedCents = prorateDuesCents(duesCents, periodMonths, newPeriodMonths);
  return [
    {
      value: true,
      label: formatDuesSchedule({ duesCents: proratedCents, billingPeriodMonths: newPeriodMonths }),
    },
    { value: false, label: formatDuesSchedule({ duesCents, billingPeriodMonths: newPeriodMonths }) },
  ];
}

type BillingFormValues = v.InferInput<typeof endpoints.updateBillingSettings.request>;

const RECORD_FIELDS: RecordFields<BillingFormValues> = {
  billingPeriodMonths: {
    label: 'How often',
    formatValue: (months) => getOptionLabel(PERIOD_OPTIONS, months),
  },
  firstDueMonth: {
    label: 'When does billing start?',
    formatValue: (month) => formatDate(month, 'monthYear'),
  },
  dueDay: { label: 'Due day', formatValue: formatDueDay },
  lateFeeCents: { label: 'Late fee', formatValue: formatCents },
  gracePeriodDays: { label: 'Grace period', formatValue: (dayCount) => formatCount(dayCount, 'day') },
};

function getFormValues(settings: BillingSettings): BillingFormValues {
  const { dueDay, billingPeriodMonths, lateFeeCents, gracePeriodDays } = settings;
  const firstDueMonth = settings.hasPostedDues ? undefined : getMonthStart(settings.nextDueDate);
  return {
    dueDay,
    billingPeriodMonths,
    lateFeeCents,
    gracePeriodDays,
    firstDueMonth,
    shouldProrateDues: true,
  };
}

function BillingSettingsForm({ settings }: { settings: BillingSettings }): ReactNode {
  const updateBillingSettings = useEndpointMutation(endpoints.updateBillingSettings);
  const getBillingSettings = useEndpointCall(endpoints.getBillingSettings);
  const { form, reviewedValues, resumeEditing } = useReviewedForm({
    schema: endpoints.updateBillingSettings.request,
    defaultValues: getFormValues(settings),
  });
  const recordMerge = useRecordMerge(form, {
    record: settings,
    fetchRecord: () => getBillingSettings({}),
    getFormValues,
    fields: RECORD_FIELDS,
  });
  const { billingPeriodMonths } = settings;
  const commonDuesCents = settings.duesGroups.find((group) => group.duesCents > 0)?.duesCents;
  const { control } = form;
  const [newPeriodMonths, newDueDay, selectedMonth] = useWatch({
    control,
    name: ['billingPeriodMonths', 'dueDay', 'firstDueMonth'],
  });

  async function saveSettings(change: BillingChange): Promise<string | null> {
    try {
      const baseRevision = recordMerge.getBase().revision;
      const { nextDueDate } = await updateBillingSettings({ ...change, baseRevision });
      return `Saved. The next dues are due ${formatDate(nextDueDate, 'long')}.`;
    } catch (error) {
      // Merged settings give other dates or amounts than the reviewed ones, so they are reviewed again.
      const conflicts = await recordMerge.mergeLatestRecord(error);
      resumeEditing();
      if (conflicts.length > 0) {
        return null;
      }
      throw error;
    }
  }

  if (reviewedValues !== undefined) {
    return (
      <ReviewStep
        confirmLabel="Save changes"
        onConfirm={() => saveSettings(reviewedValues)}
        onEdit={resumeEditing}
      >
        <BillingSummary settings={settings} change={reviewedValues} />
      </ReviewStep>
    );
  }
  return (
    <FormScreen form={{ ...form, recordMerge }} submitLabel="Review changes" offlineReason={null}>
      <ChoiceField
        control={control}
        name="billingPeriodMonths"
        label="How often are dues billed?"
        options={PERIOD_OPTIONS}
      />
      {newPeriodMonths !== billingPeriodMonths && commonDuesCents !== undefined && (
        <ChoiceField
          control={control}
          name="shouldProrateDues"
          label={`Dues of ${formatDuesSchedule({ duesCents: commonDuesCents, billingPeriodMonths })} become`}
          hint={settings.duesGroups.length > 1 ? 'Other amounts change the same way.' : undefined}
          options={listProrationOptions(commonDuesCents, billingPeriodMonths, newPeriodMonths)}
          columnCount={1}
        />
      )}
      <DueDayField control={control} name="dueDay" label="Due day" />
      {!settings.hasPostedDues && (
        <ChoiceField
          control={control}
          name="firstDueMonth"
          label="When does billing start?"
          options={listMonthOptions(settings, newPeriodMonths, newDueDay, selectedMonth)}
          columnCount={3}
        />
      )}
      <AmountField
        control={control}
        name="lateFeeCents"
        label="Late fee"
        hint="Added once to late dues. Enter 0 for no fee."
        onNext={() => form.setFocus('gracePeriodDays')}
      />
      <NumberField
        control={control}
        name="gracePeriodDays"
        label="Grace period in days"
        hint="How long after the due date a payment still counts as on time."
      />
      <StateLimitNote settings={settings} kinds={['late_fee', 'grace_period']} />
    </FormScreen>
  );
}

export function BillingSettingsScreen(): ReactNode {
  const query = useEndpointQuery(endpoints.getBillingSettings, {});
  return (
    <QueryGate query={query} subject="the billing settings">
      {(settings) => <BillingSettingsForm settings={settings} />}
    </QueryGate>
  );
}
