import { useEffect, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { subscribeToReconnect } from '../reconnect';
import { useServices } from '../services';
import { useSessionManager, useUserSession } from '../session/contexts';
import { invalidateQueries } from './invalidation';
import { createUserStore, useAppSelector } from './store';

function RehydrationGate({ children }: { children: ReactNode }): ReactNode {
  return useAppSelector((state) => state.isRehydrated) ? children : null;
}

export function UserStoreProvider({ children }: { children: ReactNode }): ReactNode {
  const { keyValueStorage, networkMonitor } = useServices();
  const { isCurrentSession } = useSessionManager();
  const session = useUserSession();
  const [store] = useState(() =>
    createUserStore(session, {
      getItem: (key) => keyValueStorage.getItem(key),
      setItem(key, value: string) {
        // A response that arrives after sign-out must not write the cache again.
        if (isCurrentSession(session)) {
          keyValueStorage.setItem(key, value);
        }
      },
    }),
  );

  useEffect(
    () => subscribeToReconnect(networkMonitor, () => store.dispatch(invalidateQueries())),
    [networkMonitor, store],
  );

  return (
    <Provider store={store}>
      <RehydrationGate>{children}</RehydrationGate>
    </Provider>
  );
}
