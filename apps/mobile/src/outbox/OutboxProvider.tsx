import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { invalidateQueries } from '../api/invalidation';
import { useAppDispatch } from '../api/store';
import { useFeedback } from '../components/actions/use-feedback';
import { useServices } from '../services';
import { useUserSession } from '../session/contexts';
import { useSetToast } from '../ui';
import { isMeetingItem, isRejected } from './items';
import { createOutboxSender } from './outbox-sender';
import { createOutboxStore } from './outbox-store';
import { reportRejection, sendItem } from './send-item';
import { OutboxContext, type Outbox } from './use-outbox';

/** Sends the signed-in user's items at launch, on reconnect, and as the app leaves or returns to the foreground. */
export function OutboxProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const session = useUserSession();
  const dispatch = useAppDispatch();
  const { showSuccess } = useFeedback();
  const setToast = useSetToast();
  const { networkMonitor } = services;

  const [outbox] = useState((): Outbox => {
    const store = createOutboxStore(services, session.userId);
    // A meeting's refused items are sent again at each launch, so that their toast leads to them again.
    for (const item of store.getItems().filter(isMeetingItem).filter(isRejected)) {
      store.replaceItem(item.id, { ...item, rejection: undefined });
    }
    const context = { services, session, dispatch, store, showSuccess, setToast };
    const sender = createOutboxSender(store, {
      async sendItem(item, onProgress) {
        await sendItem(context, item, onProgress);
        if (item.type !== 'minutes') {
          dispatch(invalidateQueries());
        }
      },
      onRejection: (item, errorCode) => reportRejection(context, item, errorCode),
      isOnline: networkMonitor.isOnline,
    });
    return { store, sender };
  });

  useEffect(() => {
    const { sender } = outbox;
    const unsubscribeFromNetwork = networkMonitor.subscribe(sender.flushQueues);
    const appStateSubscription = AppState.addEventListener('change', sender.flushQueues);
    sender.start();
    return () => {
      sender.stop();
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  }, [networkMonitor, outbox]);

  return <OutboxContext value={outbox}>{children}</OutboxContext>;
}
