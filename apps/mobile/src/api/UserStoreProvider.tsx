import { useEffect, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import type { Driver } from 'redux-remember';
import { subscribeToReconnect } from '../reconnect';
import { useServices } from '../services';
import { useSessionManager, useUserSession } from '../session/contexts';
import { invalidateQueries } from './invalidation';
import { deleteOutdatedCaches, getSliceKey } from './persistence';
import { createUserStore, useAppSelector } from './store';

function RehydrationGate({ children }: { children: ReactNode }): ReactNode {
  return useAppSelector((state) => state.isRehydrated) ? children : null;
}

export function UserStoreProvider({ children }: { children: ReactNode }): ReactNode {
  const { keyValueStorage, networkMonitor, fileTransfer } = useServices();
  const { isCurrentSession } = useSessionManager();
  const session = useUserSession();
  const { userId } = session;
  const [store] = useState(() => {
    const driver: Driver = {
      getItem: (sliceName) => keyValueStorage.getItem(getSliceKey(userId, sliceName)),
      setItem(sliceName, value: string) {
        // A response that arrives after sign-out must not write the cache again.
        if (isCurrentSession(session)) {
          keyValueStorage.setItem(getSliceKey(userId, sliceName), value);
        }
      },
    };
    return createUserStore(session, driver, fileTransfer);
  });

  useEffect(() => deleteOutdatedCaches(keyValueStorage, userId), [keyValueStorage, userId]);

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
