import { COLLECTION_STEP_NAMES, endpoints } from '@hoa/contract';
import Mail from 'lucide-react-native/icons/mail';
import Scale from 'lucide-react-native/icons/scale';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useEndpointMutation } from '../../../api/hooks';
import type { IconRow } from '../../../components/rows/IconRows';
import type { ScreenProps } from '../../../navigation/stack';
import { ReasonForm } from './ReasonForm';

function listConsequences(isReferral: boolean): IconRow[] {
  return [
    { icon: Undo2, title: 'The account goes back a step', subtitle: 'What is owed stays the same' },
    isReferral
      ? { icon: Scale, title: 'Tell the attorney yourself', subtitle: 'The app sends them nothing' }
      : { icon: Mail, title: 'Its deadline no longer applies', subtitle: 'An owner who got it is told' },
  ];
}

export function WithdrawCollectionStepScreen({ route }: ScreenProps<'WithdrawCollectionStep'>): ReactNode {
  const { step, unitLabel } = route.params;
  const withdrawStep = useEndpointMutation(endpoints.withdrawCollectionStep);
  const name = COLLECTION_STEP_NAMES[step.kind];
  const isReferral = step.kind === 'referral';
  return (
    <ReasonForm
      actionLabel={`Withdraw the ${name}`}
      unitLabel={unitLabel}
      hint={isReferral ? 'Only the board sees it.' : undefined}
      consequences={listConsequences(isReferral)}
      successMessage={`The ${name} is withdrawn.`}
      onSubmit={(reason) => withdrawStep({ stepId: step.id, reason })}
    />
  );
}
