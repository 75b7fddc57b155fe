import { useEffect, useState, type ReactNode } from 'react';
import { invalidateQueries } from '../api/invalidation';
import { useAppDispatch } from '../api/store';
import { useFeedback } from '../components/use-feedback';
import { subscribeToReconnect } from '../reconnect';
import { useServices } from '../services';
import { useUserSession } from '../session/contexts';
import { createOutboxSender, type SendItem } from './outbox-sender';
import { createOutboxStore } from './outbox-store';
import { sendItem } from './send-item';
import { OutboxContext, type Outbox } from './use-outbox';

/** Sends the signed-in user's items at launch, on reconnect and on a return to the foreground. */
export function OutboxProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const session = useUserSession();
  const dispatch = useAppDispatch();
  const { showSuccess } = useFeedback();
  const { networkMonitor } = services;

  const [outbox] = useState((): Outbox => {
    const sendAndRefresh: SendItem = async (item, onProgress) => {
      await sendItem({ services, session, dispatch }, item, onProgress);
      dispatch(invalidateQueries());
      if (item.type === 'request') {
        showSuccess('Your request was sent.');
      }
    };
    const store = createOutboxStore(services, session.userId);
    return { store, sender: createOutboxSender(store, sendAndRefresh, networkMonitor.isOnline) };
  });

  useEffect(() => {
    const { sender } = outbox;
    const unsubscribe = subscribeToReconnect(networkMonitor, sender.flushQueue);
    sender.start();
    return () => {
      sender.stop();
      unsubscribe();
    };
  }, [networkMonitor, outbox]);

  return <OutboxContext value={outbox}>{children}</OutboxContext>;
}
