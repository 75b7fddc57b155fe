import { createContext, useSyncExternalStore } from 'react';
import type { Services } from './interfaces/services';
import { useRequiredContext } from './ui';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function useIsOnline(): boolean {
  const { networkMonitor } = useServices();
  return useSyncExternalStore(networkMonitor.subscribe, networkMonitor.isOnline);
}
