import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';
import { getErrorMessage, isRetryableError } from '../../api/errors';
import { useServices } from '../../services';
import { useSetToast } from '../../ui';

/** Returns a function that shows `message` about a denied permission, with a link to the system settings. */
export function useDenialToast(): (message: string) => void {
  const { links } = useServices();
  const setToast = useSetToast();
  const action = { label: 'Open Settings', onPress: () => void links.openSettings() };
  return (message) => setToast({ message, action });
}

type AnnounceResult = (type: 'success' | 'error', message: string) => void;

/** Returns a stable function that plays a haptic and reads `message` out, for a result that the screen itself shows. */
export function useAnnounceResult(): AnnounceResult {
  const { haptics } = useServices();
  return useCallback(
    (type, message) => {
      haptics.playFeedback(type);
      AccessibilityInfo.announceForAccessibility(message);
    },
    [haptics],
  );
}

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
