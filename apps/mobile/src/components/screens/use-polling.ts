import { useEffect } from 'react';

/** Calls a query's `refresh` every `intervalMs` while the caller is mounted. */
export function usePolling(refresh: () => Promise<void>, intervalMs: number): void {
  useEffect(() => {
    const timer = setInterval(() => void refresh(), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs, refresh]);
}
