import { COLLECTION_STEP_NAMES, endpoints } from '@hoa/contract';
import type { ReactNode } from 'react';
import { useEndpointMutation } from '../../../api/hooks';
import type { ScreenProps } from '../../../navigation/stack';
import { ReasonForm } from './ReasonForm';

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
      hint={isReferral ? 'Only the board sees it.' : undefined}
      explanation={`The account goes back one step. ${consequence}`}
      successMessage={`The ${name} is withdrawn.`}
      onSubmit={(reason) => withdrawStep({ stepId: step.id, reason })}
    />
  );
}
