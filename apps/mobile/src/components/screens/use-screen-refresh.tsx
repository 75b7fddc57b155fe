import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import type { Query } from '../../api/query-state';
import { useColors, useSetToast } from '../../ui';

/** A query is briefly stale between a reconnect or focus and the start of its refetch. */
const STALE_TOAST_DELAY_MS = 150;

/** Offers Retry when a refresh of `query` fails, and returns pull to refresh. */
export function useScreenRefresh(
  { status, refresh }: Query<unknown>,
  subject: string,
): ReactElement<RefreshControlProps> {
  const colors = useColors();
  const isFocused = useIsFocused();
  const setToast = useSetToast();
  const [isPulling, setIsPulling] = useState(false);

  useEffect(() => {
    if (status !== 'stale' || !isFocused) {
      return;
    }
    const toast = {
      message: `Couldn't refresh ${subject}.`,
      action: { label: 'Retry', onPress: () => void refresh() },
    };
    const timer = setTimeout(() => setToast(toast), STALE_TOAST_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setToast((currentToast) => (currentToast === toast ? null : currentToast));
    };
  }, [isFocused, refresh, setToast, status, subject]);

  function handlePull(): void {
    setIsPulling(true);
    void refresh().then(() => setIsPulling(false));
  }

  return (
    <RefreshControl
      refreshing={isPulling}
      onRefresh={handlePull}
      tintColor={colors.textMuted}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
