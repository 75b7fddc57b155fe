import { endpoints, formatUnitName, type Autopay } from '@hoa/contract';
import { useState } from 'react';
import { useEndpointCall, useEndpointMutation } from '../../../api/hooks';
import { useAction, type AsyncAction } from '../../../components/actions/use-action';
import { useAnnounceResult, useFeedback } from '../../../components/actions/use-feedback';
import { useServices } from '../../../services';
import { usePaymentSheet } from './use-payment-sheet';

type AutopayAction = AsyncAction<[Autopay]>;

interface AutopayActions {
  saveMethodAction: AutopayAction;
  disableAction: AutopayAction;
  /** The processor's reason for refusing the last card or bank account. */
  declineMessage: string | null;
}

export function useAutopayActions(unitId: string): AutopayActions {
  const { dialogs } = useServices();
  const announceResult = useAnnounceResult();
  const { showSuccess } = useFeedback();
  const presentSheet = usePaymentSheet();
  const createSetup = useEndpointCall(endpoints.createAutopaySetup);
  const enableAutopay = useEndpointMutation(endpoints.enableAutopay);
  const disableAutopay = useEndpointMutation(endpoints.disableAutopay);
  const [declineMessage, setDeclineMessage] = useState<string | null>(null);

  // A separate action, so that Retry does not ask for the card or bank account again.
  const enableAction = useAction(async (setupRef: string, successMessage: string) => {
    await enableAutopay({ unitId, setupRef });
    showSuccess(successMessage);
  });

  const setupAction = useAction(async ({ enrollment, consentText }: Autopay) => {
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
      announceResult('error', result.message);
      setDeclineMessage(result.message);
    } else if (result.status === 'completed') {
      enableAction.run(setupRef, enrollment === null ? 'Autopay turned on.' : 'Payment method changed.');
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

  const saveMethodAction = {
    run: setupAction.run,
    isRunning: setupAction.isRunning || enableAction.isRunning,
  };
  return { saveMethodAction, disableAction, declineMessage };
}
