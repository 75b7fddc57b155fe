import {
  addCalendarDays,
  addCalendarMonths,
  endpoints,
  formatCents,
  formatDate,
  formatUnitName,
  getFirstDueDateAfter,
  getInstallmentAmountError,
  joinDetails,
  PLAN_LIMITS,
  planScheduleRequestSchema,
  type DebtCollection,
  type LetterPreview,
  type PlanSchedule,
} from '@hoa/contract';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { useEndpointMutation } from '../../../api/hooks';
import { DateField } from '../../../components/forms/DateField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useReviewedForm } from '../../../components/forms/use-reviewed-form';
import { useCreateId } from '../../../components/forms/use-upsert';
import { useLedgerPreview } from '../../../components/ledger-preview/use-ledger-preview';
import { describeLetterDelivery, LetterReviewStep } from '../../../components/letters/LetterReviewStep';
import { formatOwnerNames } from '../../../components/units/unit-text';
import type { ScreenProps } from '../../../navigation/stack';
import { DetailRow, Footnote, NumberField, RowGroup, TitleBlock } from '../../../ui';

const DEFAULT_INSTALLMENT_COUNT = 6;

type ScheduleValues = Omit<PlanSchedule, 'totalCents'>;

function createScheduleSchema(totalCents: number): v.GenericSchema<ScheduleValues> {
  const { installmentCount, firstDueDate } = planScheduleRequestSchema.entries;
  const isDivisible = v.check(
    (count: number) => getInstallmentAmountError(totalCents, count) === null,
    ({ input }) => getInstallmentAmountError(totalCents, input) ?? '',
  );
  return v.object({ installmentCount: v.pipe(installmentCount, isDivisible), firstDueDate });
}

function ScheduleSummary({ schedule }: { schedule: PlanSchedule }): ReactNode {
  const { totalCents, installmentCount, firstDueDate } = schedule;
  const lastDueDate = addCalendarMonths(firstDueDate, installmentCount - 1);
  return (
    <RowGroup>
      <DetailRow
        label="Each month, besides dues"
        value={formatCents(Math.ceil(totalCents / installmentCount))}
      />
      <DetailRow label="Last payment" value={formatDate(lastDueDate, 'medium')} />
      <DetailRow label="Total" value={formatCents(totalCents)} isTotal />
    </RowGroup>
  );
}

interface AgreementStepProps {
  collection: DebtCollection;
  values: ScheduleValues;
  onEdit: () => void;
}

function AgreementStep({
  collection: { unitId, ownershipId },
  values,
  onEdit,
}: AgreementStepProps): ReactNode {
  const request = { unitId, ownershipId, ...values };
  const state = useLedgerPreview(endpoints.getPaymentPlanPreview, request);
  const createPlan = useEndpointMutation(endpoints.createPaymentPlan);
  const id = useCreateId();

  async function startPlan(preview: LetterPreview): Promise<string> {
    await createPlan({ ...request, id, previewHash: preview.previewHash });
    return `The plan has started. Its agreement ${describeLetterDelivery(preview)}.`;
  }

  return <LetterReviewStep state={state} sendLabel="Start the plan" onSend={startPlan} onEdit={onEdit} />;
}

export function NewPaymentPlanScreen({ route }: ScreenProps<'NewPaymentPlan'>): ReactNode {
  const { collection } = route.params;
  const { unitLabel, overdueCents: totalCents, today } = collection;
  const { minInstallmentCount, maxInstallmentCount, maxLeadDays } = PLAN_LIMITS;
  const schema = createScheduleSchema(totalCents);
  const { form, reviewedValues, resumeEditing } = useReviewedForm({
    schema,
    defaultValues: {
      installmentCount: DEFAULT_INSTALLMENT_COUNT,
      firstDueDate: getFirstDueDateAfter(today, collection.dueDay),
    },
  });
  const typedValues = v.safeParse(schema, useWatch({ control: form.control }));
  if (reviewedValues !== undefined) {
    return <AgreementStep collection={collection} values={reviewedValues} onEdit={resumeEditing} />;
  }
  return (
    <FormScreen form={form} submitLabel="Review the agreement">
      <TitleBlock
        title={`Spread ${formatCents(totalCents)}`}
        subtitle={joinDetails([formatUnitName(unitLabel), formatOwnerNames(collection.ownerNames)])}
      />
      <NumberField
        control={form.control}
        name="installmentCount"
        label="Number of payments"
        hint={`One a month, for ${minInstallmentCount} to ${maxInstallmentCount} months.`}
        selectTextOnFocus
      />
      <DateField
        control={form.control}
        name="firstDueDate"
        label="First payment"
        minimumDate={today}
        maximumDate={addCalendarDays(today, maxLeadDays)}
      />
      {typedValues.success && <ScheduleSummary schedule={{ ...typedValues.output, totalCents }} />}
      <Footnote icon={ShieldCheck}>No late fees are added while the plan lasts.</Footnote>
    </FormScreen>
  );
}
