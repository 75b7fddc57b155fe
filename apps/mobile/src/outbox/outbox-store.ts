import type { Services } from '../interfaces/services';
import { isPhotoItem, outboxItemSchema, type OutboxItem } from './items';
import { mergeById } from './merge-by-id';
import { createStoredList } from './stored-list';

/** A release that increments this must move the items of the previous key: they exist nowhere else. */
const OUTBOX_FORMAT_VERSION = 1;

/** One user's unsent items, oldest first. */
export interface OutboxStore {
  getItems: () => OutboxItem[];
  subscribe: (onChange: () => void) => () => void;
  addItems: (items: OutboxItem[]) => void;
  setRejection: (itemId: string, rejectionMessage: string | undefined) => void;
  /** Also deletes the photo files of the removed items. */
  removeItems: (shouldRemove: (item: OutboxItem) => boolean) => void;
}

export function createOutboxStore({ keyValueStorage, outboxFiles }: Services, userId: string): OutboxStore {
  const storageKey = `outbox.v${OUTBOX_FORMAT_VERSION}.${userId}`;
  const items = createStoredList<OutboxItem>(keyValueStorage, storageKey, outboxItemSchema);

  return {
    getItems: items.getValue,
    subscribe: items.subscribe,
    addItems: (newItems) => items.setValue(mergeById(items.getValue(), newItems)),
    setRejection: (itemId, rejectionMessage) =>
      items.setValue(
        items.getValue().map((item) => (item.id === itemId ? { ...item, rejectionMessage } : item)),
      ),
    removeItems(shouldRemove) {
      const removedItems = items.getValue().filter(shouldRemove);
      items.setValue(items.getValue().filter((item) => !shouldRemove(item)));
      removedItems.filter(isPhotoItem).forEach((item) => outboxFiles.deleteFile(item.fileName));
    },
  };
}
