import { endpoints, formatCount } from '@hoa/contract';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactNode } from 'react';
import { useEndpointMutation } from '../../api/hooks';
import type { Confirmation } from '../../interfaces/dialogs';
import { useServices } from '../../services';
import type { ButtonProps } from '../../ui';
import { OnlineButton } from '../actions/OnlineButton';
import { useConfirmedAction } from '../actions/use-action';
import { useFeedback } from '../actions/use-feedback';

interface SendInvitationsButtonProps extends Pick<ButtonProps, 'label' | 'variant'> {
  /** Omit to invite everyone who is not on the app. */
  residentIds?: string[];
  confirmation?: Confirmation;
  /** Takes the place of the toast that reports the result. */
  onSuccess?: (invitationCount: number) => void;
}

export function SendInvitationsButton({
  residentIds,
  confirmation,
  onSuccess,
  ...buttonProps
}: SendInvitationsButtonProps): ReactNode {
  const { generateId } = useServices();
  // Kept until a request succeeds, so that a retry e-mails nobody twice.
  const [id, setId] = useState(generateId);
  const { showSuccess } = useFeedback();
  const sendInvitations = useEndpointMutation(endpoints.sendInvitations);
  const sendAction = useConfirmedAction(confirmation, async () => {
    const { sentCount } = await sendInvitations({ id, residentIds });
    setId(generateId());
    if (onSuccess === undefined) {
      showSuccess(`Sending ${formatCount(sentCount, 'invitation')}.`);
    } else {
      onSuccess(sentCount);
    }
  });
  return (
    <OnlineButton
      icon={Send}
      offlineReason="Connect to the internet to send invitations."
      isLoading={sendAction.isRunning}
      onPress={sendAction.run}
      {...buttonProps}
    />
  );
}
