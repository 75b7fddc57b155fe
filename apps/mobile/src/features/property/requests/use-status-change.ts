import {
  canManageCommunity,
  endpoints,
  isRequestTransitionPermitted,
  REQUEST_REOPEN_DAYS,
  REQUEST_TRANSITIONS,
  type RequestAction,
  type RequestActionWithReason,
  type RequestDetail,
  type RequestTransition,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import { useCacheUpdate, useEndpointMutation } from '../../../api/hooks';
import { useConfirmedAction } from '../../../components/actions/use-action';
import { useFeedback } from '../../../components/actions/use-feedback';
import type { Confirmation } from '../../../interfaces/dialogs';
import { useMembership } from '../../../session/contexts';

export const STATUS_OFFLINE_REASON = 'Connect to the internet to change the status.';

const SUCCESS_MESSAGES = {
  start: 'Marked as in progress.',
  resolve: 'Marked as resolved.',
  reopen: 'Reopened. The board will take another look.',
  confirm: 'Closed. Thanks for confirming.',
  withdraw: 'Your request was withdrawn.',
};

function getConfirmation(action: RequestAction, title: string): Confirmation | undefined {
  switch (action) {
    case 'resolve':
      return {
        title: 'Mark as resolved?',
        message: `“${title}” will close in ${REQUEST_REOPEN_DAYS} days, unless someone reopens it.`,
        confirmLabel: 'Mark resolved',
      };
    case 'withdraw':
      return {
        title: 'Withdraw this request?',
        message: `“${title}” will be closed. Only the board can reopen it.`,
        confirmLabel: 'Withdraw',
        isDestructive: true,
      };
    default:
      return undefined;
  }
}

/** Returns the transition by which the user may apply `action` to `request`, if there is one. */
function usePermittedTransition(
  request: RequestDetail,
  action: RequestAction,
): RequestTransition | undefined {
  const { status, isMine, isRequester } = request;
  const caller = { isBoard: canManageCommunity(useMembership()), isCreator: isMine, isRequester };
  return REQUEST_TRANSITIONS.find(
    (transition) => transition.action === action && isRequestTransitionPermitted(transition, status, caller),
  );
}

/** Returns a function that opens the form of `action`, or undefined when the user may not apply it. */
export function useReasonForm(
  request: RequestDetail,
  action: RequestActionWithReason,
): (() => void) | undefined {
  const navigation = useNavigation();
  const transition = usePermittedTransition(request, action);
  return (
    transition && (() => navigation.navigate('RequestReason', { request, action, status: transition.to }))
  );
}

/** Returns the props of a button that applies `action`, or undefined when the user may not. */
export function useStatusChange(
  request: RequestDetail,
  action: keyof typeof SUCCESS_MESSAGES,
): { onPress: () => void; isLoading: boolean } | undefined {
  const { showSuccess } = useFeedback();
  const changeStatus = useEndpointMutation(endpoints.changeRequestStatus);
  const updateCachedRequest = useCacheUpdate(endpoints.getRequest);
  const transition = usePermittedTransition(request, action);
  const confirmation = getConfirmation(action, request.title);
  const { run, isRunning } = useConfirmedAction(confirmation, async ({ to: status }: RequestTransition) => {
    const changedRequest = await changeStatus({ requestId: request.id, status, action });
    updateCachedRequest({ requestId: request.id }, () => changedRequest);
    showSuccess(SUCCESS_MESSAGES[action]);
  });
  return transition && { onPress: () => run(transition), isLoading: isRunning };
}
