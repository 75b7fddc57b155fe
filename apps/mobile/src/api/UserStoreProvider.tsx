import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';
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

  useEffect(() => {
    function refreshIfOnline(): void {
      if (networkMonitor.isOnline()) {
        store.dispatch(invalidateQueries());
      }
    }
    const unsubscribeFromNetwork = networkMonitor.subscribe(refreshIfOnline);
    const appStateSubscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && refreshIfOnline(),
    );
    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  }, [networkMonitor, store]);

  return (
    <Provider store={store}>
      <RehydrationGate>{children}</RehydrationGate>
    </Provider>
  );
}
