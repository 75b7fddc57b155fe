import { COLLECTION_STEP_NAMES, endpoints, formatUnitName, reasonField } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { useEndpointMutation } from '../../../api/hooks';
import { useFeedback } from '../../../components/actions/use-feedback';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useSubmitForm } from '../../../components/forms/use-submit-form';
import type { ScreenProps } from '../../../navigation/stack';
import { Footnote, TextField, TitleBlock } from '../../../ui';

const OWNER_HINT = 'The owner sees this in a short letter.';

const reasonFormSchema = v.object({ reason: reasonField });

interface ReasonFormProps {
  /** Such as "Cancel the plan". */
  actionLabel: string;
  unitLabel: string;
  hint: string;
  explanation: string;
  successMessage: string;
  onSubmit: (reason: string) => Promise<void>;
}

function ReasonForm({
  actionLabel,
  unitLabel,
  hint,
  explanation,
  successMessage,
  onSubmit,
}: ReasonFormProps): ReactNode {
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const form = useSubmitForm({
    schema: reasonFormSchema,
    defaultValues: { reason: '' },
    async onSubmit({ reason }) {
      await onSubmit(reason);
      showSuccess(successMessage);
      navigation.goBack();
    },
  });
  return (
    <FormScreen form={form} submitLabel={actionLabel} submitVariant="destructive">
      <TitleBlock title={`${actionLabel}?`} subtitle={formatUnitName(unitLabel)} />
      <TextField control={form.control} name="reason" label="Reason" hint={hint} />
      <Footnote>{explanation}</Footnote>
    </FormScreen>
  );
}

export function WithdrawCollectionStepScreen({ route }: ScreenProps<'WithdrawCollectionStep'>): ReactNode {
  const { step, unitLabel } = route.params;
  const withdrawStep = useEndpointMutation(endpoints.withdrawCollectionStep);
  const name = COLLECTION_STEP_NAMES[step.kind];
  const isReferral = step.kind === 'referral';
  const consequence = isReferral
    ? 'Tell the attorney yourself.'
    : 'An owner who got the letter is told to disregard it.';
  return (
    <ReasonForm
      actionLabel={`Withdraw the ${name}`}
      unitLabel={unitLabel}
      hint={isReferral ? 'Only the board sees it.' : OWNER_HINT}
      explanation={`The account goes back one step. ${consequence}`}
      successMessage={`The ${name} is withdrawn.`}
      onSubmit={(reason) => withdrawStep({ stepId: step.id, reason })}
    />
  );
}

export function CancelPaymentPlanScreen({ route }: ScreenProps<'CancelPaymentPlan'>): ReactNode {
  const { planId, unitLabel } = route.params;
  const cancelPlan = useEndpointMutation(endpoints.cancelPaymentPlan);
  return (
    <ReasonForm
      actionLabel="Cancel the plan"
      unitLabel={unitLabel}
      hint={OWNER_HINT}
      explanation="Do this for a mistake, or when the owner agrees. Payments stay on the ledger, and later dues can get late fees again. You can resume this plan or start another."
      successMessage="The plan is canceled."
      onSubmit={(reason) => cancelPlan({ planId, reason })}
    />
  );
}
