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
  type PlanSchedule,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { useEndpointMutation, useEndpointQuery } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { DateField } from '../../../components/forms/DateField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { FORCED_GO_BACK, useDiscardConfirmation } from '../../../components/forms/use-discard-confirmation';
import { useReviewedForm } from '../../../components/forms/use-reviewed-form';
import { useCreateId } from '../../../components/forms/use-upsert';
import { LetterPreviewScreen } from '../../../components/letters/LetterPreviewScreen';
import { useAndroidBack } from '../../../components/screens/use-android-back';
import { formatOwnerNames } from '../../../components/units/unit-text';
import type { ScreenProps } from '../../../navigation/stack';
import {
  DetailRow,
  Footnote,
  HeaderButton,
  HeaderRight,
  NumberField,
  RowGroup,
  TitleBlock,
} from '../../../ui';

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
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const query = useEndpointQuery(endpoints.getPaymentPlanPreview, request);
  const createPlan = useEndpointMutation(endpoints.createPaymentPlan);
  const id = useCreateId();
  useDiscardConfirmation(true);
  useAndroidBack(onEdit);

  async function startPlan(previewHash: string | undefined): Promise<void> {
    await createPlan({ ...request, id, previewHash });
    const delivery = query.data?.paperReason ? 'ready to mail' : 'on its way';
    showSuccess(`The plan has started. Its agreement is ${delivery}.`);
    if (navigation.isFocused()) {
      navigation.dispatch(FORCED_GO_BACK);
    }
  }

  return (
    <>
      <HeaderRight>
        <HeaderButton label="Edit" onPress={onEdit} />
      </HeaderRight>
      <LetterPreviewScreen query={query} sendLabel="Start the plan" onSend={startPlan} />
    </>
  );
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
        label="Monthly payments"
        hint={`From ${minInstallmentCount} to ${maxInstallmentCount}.`}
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
