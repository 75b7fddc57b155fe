import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { cache } from '../../api/cache';
import { useAppDispatch } from '../../api/store';
import { useIsOnline } from '../../services';
import { EmptyState, ScrollScreen } from '../../ui';

/** Replaces every open screen after an error during rendering. */
export function AppErrorScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();

  function retryRendering(): void {
    // A cached response that cannot be rendered would fail again before it is refreshed.
    if (isOnline) {
      dispatch(cache.util.resetApiState());
    }
    onRetry();
  }

  return (
    <ScrollScreen>
      <EmptyState
        icon={TriangleAlert}
        tone="danger"
        title="Something went wrong."
        message="Everything you saved or sent is safe."
        action={{ label: 'Retry', icon: RotateCw, onPress: retryRendering }}
      />
    </ScrollScreen>
  );
}
