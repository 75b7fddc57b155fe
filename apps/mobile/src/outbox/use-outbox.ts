import { createContext, useSyncExternalStore } from 'react';
import { useRequiredContext } from '../ui';
import { getParentRecord, type OutboxItem } from './items';
import type { OutboxSender, SenderState } from './outbox-sender';
import type { OutboxStore } from './outbox-store';

export interface Outbox {
  store: OutboxStore;
  sender: OutboxSender;
}

interface OutboxActions {
  enqueueItems: (items: OutboxItem[]) => void;
  retryItem: (itemId: string) => void;
  /** Discarding a request also discards its photos and comments. */
  discardItem: (itemId: string) => void;
  discardAllItems: () => void;
}

export const OutboxContext = createContext<Outbox | null>(null);

function useOutbox(): Outbox {
  return useRequiredContext(OutboxContext, 'OutboxProvider');
}

/** Returns the user's unsent items in every community, oldest first. */
export function useOutboxItems(): OutboxItem[] {
  const { store } = useOutbox();
  return useSyncExternalStore(store.subscribe, store.getItems);
}

/** Returns the unsent items of a request or violation, including a request itself while it is queued. */
export function useUnsentItems(recordId: string | undefined): OutboxItem[] {
  return useOutboxItems().filter((item) => getParentRecord(item).id === recordId);
}

export function useSenderState(): SenderState {
  const { sender } = useOutbox();
  return useSyncExternalStore(sender.subscribe, sender.getState);
}

export function useOutboxActions(): OutboxActions {
  const { store, sender } = useOutbox();
  return {
    enqueueItems(items) {
      store.addItems(items);
      sender.flushQueue();
    },
    retryItem(itemId) {
      store.setRejection(itemId, undefined);
      sender.flushQueue();
    },
    discardItem: (itemId) =>
      store.removeItems((item) => item.id === itemId || getParentRecord(item).id === itemId),
    discardAllItems: () => store.removeItems(() => true),
  };
}
