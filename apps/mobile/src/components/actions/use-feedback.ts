import { getErrorMessage, isRetryableError } from '../../api/errors';
import { useServices } from '../../services';
import { useSetToast } from '../../ui';

interface Feedback {
  showSuccess: (message: string) => void;
  /** Offers Retry when `onRetry` is given and the error is temporary. Returns a function that dismisses the toast. */
  showError: (error: unknown, onRetry?: () => void) => () => void;
}

/** Reports a result with a toast, a haptic and a screen reader announcement. */
export function useFeedback(): Feedback {
  const { haptics } = useServices();
  const setToast = useSetToast();
  return {
    showSuccess(message) {
      haptics.playFeedback('success');
      setToast({ message });
    },
    showError(error, onRetry) {
      haptics.playFeedback('error');
      const action = onRetry && isRetryableError(error) ? { label: 'Retry', onPress: onRetry } : undefined;
      const toast = { message: getErrorMessage(error), action };
      setToast(toast);
      return () => setToast((currentToast) => (currentToast === toast ? null : currentToast));
    },
  };
}
