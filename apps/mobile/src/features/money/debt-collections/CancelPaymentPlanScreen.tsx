import { endpoints } from '@hoa/contract';
import type { ReactNode } from 'react';
import { useEndpointMutation } from '../../../api/hooks';
import type { ScreenProps } from '../../../navigation/stack';
import { ReasonForm } from './ReasonForm';

export function CancelPaymentPlanScreen({ route }: ScreenProps<'CancelPaymentPlan'>): ReactNode {
  const { planId, unitLabel } = route.params;
  const cancelPlan = useEndpointMutation(endpoints.cancelPaymentPlan);
  return (
    <ReasonForm
      actionLabel="Cancel the plan"
      unitLabel={unitLabel}
      explanation="Do this for a mistake, or when the owner agrees. Payments stay on the ledger, and later dues can get late fees again. You can resume this plan or start another."
      successMessage="The plan is canceled."
      onSubmit={(reason) => cancelPlan({ planId, reason })}
    />
  );
}
