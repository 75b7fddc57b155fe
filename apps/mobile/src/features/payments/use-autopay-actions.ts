import { endpoints, formatUnitName, type Autopay } from '@hoa/contract';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useEndpointCall, useEndpointMutation } from '../../api/hooks';
import { useAction, type AsyncAction } from '../../components/use-action';
import { useFeedback } from '../../components/use-feedback';
import { useServices } from '../../services';
import { usePaymentSheet } from './use-payment-sheet';

type AutopayAction = AsyncAction<[Autopay]>;

interface AutopayActions {
  saveMethodAction: AutopayAction;
  disableAction: AutopayAction;
  /** The processor's reason for refusing the last card or bank account. */
  declineMessage: string | null;
}

export function useAutopayActions(unitId: string): AutopayActions {
  const { dialogs, haptics } = useServices();
  const { showSuccess } = useFeedback();
  const presentSheet = usePaymentSheet();
  const createSetup = useEndpointCall(endpoints.createAutopaySetup);
  const enableAutopay = useEndpointMutation(endpoints.enableAutopay);
  const disableAutopay = useEndpointMutation(endpoints.disableAutopay);
  const [declineMessage, setDeclineMessage] = useState<string | null>(null);

  const saveMethodAction = useAction(async ({ enrollment, consentText }: Autopay) => {
    // While autopay is on, the screen shows the earlier consent, so a new method asks for the current one.
    const consent = {
      title: 'Use another card or bank account?',
      message: consentText,
      confirmLabel: 'Agree',
    };
    if (enrollment !== null && !(await dialogs.requestConfirmation(consent))) {
      return;
    }
    setDeclineMessage(null);
    const { setupRef, ...credentials } = await createSetup({ unitId });
    const result = await presentSheet({ type: 'setup' }, credentials);
    if (result.status === 'failed') {
      haptics.playFeedback('error');
      AccessibilityInfo.announceForAccessibility(result.message);
      setDeclineMessage(result.message);
    } else if (result.status === 'completed') {
      await enableAutopay({ unitId, setupRef });
      showSuccess(enrollment === null ? 'Autopay turned on.' : 'Payment method changed.');
    }
  });

  const disableAction = useAction(async ({ unitLabel }: Autopay) => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Turn off autopay?',
      message: `Dues for ${formatUnitName(unitLabel)} will no longer be paid automatically. A payment that has already started will finish.`,
      confirmLabel: 'Turn off',
      isDestructive: true,
    });
    if (isConfirmed) {
      await disableAutopay({ unitId });
      showSuccess('Autopay turned off.');
    }
  });

  return { saveMethodAction, disableAction, declineMessage };
}
