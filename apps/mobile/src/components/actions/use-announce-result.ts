import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useServices } from '../../services';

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
