import {
  endpoints,
  findRequestTransition,
  isBoardMember,
  REQUEST_REOPEN_DAYS,
  REQUEST_STATUSES,
  type RequestDetail,
  type RequestEvent,
  type RequestTransition,
} from '@hoa/contract';
import { useCacheUpdate, useEndpointMutation } from '../../api/hooks';
import { useConfirmedAction } from '../../components/use-action';
import { useFeedback } from '../../components/use-feedback';
import type { Confirmation } from '../../interfaces/dialogs';
import { useMembership } from '../../session/contexts';

export const STATUS_OFFLINE_REASON = 'Connect to the internet to change the status.';

const SUCCESS_MESSAGES = {
  start: 'Marked as in progress.',
  resolve: 'Marked as resolved.',
  reopen: 'Reopened. The board will take another look.',
  confirm: 'Closed. Thanks for confirming.',
  withdraw: 'Your request was withdrawn.',
};

function getConfirmation(event: RequestEvent, title: string): Confirmation | undefined {
  switch (event) {
    case 'resolve':
      return {
        title: 'Mark as resolved?',
        message: `Whoever reported “${title}” will have ${REQUEST_REOPEN_DAYS} days to reopen it.`,
        confirmLabel: 'Mark resolved',
      };
    case 'withdraw':
      return {
        title: 'Withdraw this request?',
        message: `“${title}” will be closed and can't be reopened.`,
        confirmLabel: 'Withdraw',
        isDestructive: true,
      };
    default:
      return undefined;
  }
}

/** Returns the transition by which the user may apply `event` to `request`, if there is one. */
export function usePermittedTransition(
  request: RequestDetail,
  event: RequestEvent,
): RequestTransition | undefined {
  const caller = { isBoard: isBoardMember(useMembership()), isCreator: request.isMine };
  const transitions = REQUEST_STATUSES.map((status) => findRequestTransition(request.status, status, caller));
  return transitions.find((transition) => transition?.event === event);
}

/** Returns the props of a button that applies `event`, or undefined when the user may not. */
export function useStatusChange(
  request: RequestDetail,
  event: keyof typeof SUCCESS_MESSAGES,
): { onPress: () => void; isLoading: boolean } | undefined {
  const { showSuccess } = useFeedback();
  const changeStatus = useEndpointMutation(endpoints.changeRequestStatus);
  const updateCachedRequest = useCacheUpdate(endpoints.getRequest);
  const transition = usePermittedTransition(request, event);
  const confirmation = getConfirmation(event, request.title);
  const { run, isRunning } = useConfirmedAction(confirmation, async ({ to: status }: RequestTransition) => {
    const changedRequest = await changeStatus({ requestId: request.id, status });
    updateCachedRequest({ requestId: request.id }, () => changedRequest);
    showSuccess(SUCCESS_MESSAGES[event]);
  });
  return transition && { onPress: () => run(transition), isLoading: isRunning };
}
