import { endpoints } from '@hoa/contract';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useEndpointMutation } from '../../../api/hooks';
import type { IconRow } from '../../../components/rows/IconRows';
import type { ScreenProps } from '../../../navigation/stack';
import { ReasonForm } from './ReasonForm';

const CONSEQUENCES: IconRow[] = [
  { icon: Wallet, title: 'Payments so far still count', subtitle: 'They stay on the ledger' },
  { icon: AlarmClock, title: 'Late fees can start again', subtitle: 'On later dues' },
  { icon: CirclePlay, title: 'You can resume the plan', subtitle: 'Or start another with new terms' },
];

export function CancelPaymentPlanScreen({ route }: ScreenProps<'CancelPaymentPlan'>): ReactNode {
  const { planId, unitLabel } = route.params;
  const cancelPlan = useEndpointMutation(endpoints.cancelPaymentPlan);
  return (
    <ReasonForm
      actionLabel="Cancel the plan"
      unitLabel={unitLabel}
      consequences={CONSEQUENCES}
      successMessage="The plan is canceled."
      onSubmit={(reason) => cancelPlan({ planId, reason })}
    />
  );
}
