import { endpoints, formatCount, formatNumber, type EndpointResponse } from '@hoa/contract';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactNode } from 'react';
import { useEndpointMutation } from '../../api/hooks';
import type { Confirmation } from '../../interfaces/dialogs';
import { useServices } from '../../services';
import type { ButtonProps } from '../../ui';
import { OnlineButton } from '../actions/OnlineButton';
import { useConfirmedAction } from '../actions/use-action';
import { useFeedback } from '../actions/use-feedback';

export type InvitationResult = EndpointResponse<typeof endpoints.sendInvitations>;

export function describeInvitations({ sentCount, heldCount }: InvitationResult): string {
  if (heldCount === 0) {
    return `Sending ${formatCount(sentCount, 'invitation')}`;
  }
  return heldCount === sentCount
    ? `${formatCount(heldCount, 'invitation is', 'invitations are')} on hold`
    : `Sending ${formatCount(sentCount - heldCount, 'invitation')}, with ${formatNumber(heldCount)} on hold`;
}

interface SendInvitationsButtonProps extends Pick<ButtonProps, 'label' | 'variant'> {
  /** Omit to invite everyone who is not on the app. */
  residentIds?: string[];
  confirmation?: Confirmation;
  /** Takes the place of the toast that reports the result. */
  onSuccess?: (result: InvitationResult) => void;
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
    const result = await sendInvitations({ id, residentIds });
    setId(generateId());
    if (onSuccess === undefined) {
      showSuccess(`${describeInvitations(result)}.${result.heldCount > 0 ? ' Open Today to see why.' : ''}`);
    } else {
      onSuccess(result);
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
