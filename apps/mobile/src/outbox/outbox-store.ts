import * as v from 'valibot';
import type { Services } from '../interfaces/services';
import { createObservable } from '../observable';
import { outboxItemSchema, type OutboxItem } from './items';
import { mergeById } from './merge-by-id';

/** A release that increments this must move the items of the previous key: they exist nowhere else. */
const OUTBOX_FORMAT_VERSION = 1;

const storedItemsSchema = v.fallback(v.pipe(v.string(), v.parseJson(), v.array(outboxItemSchema)), []);

/** One user's unsent items, oldest first. Every change is on disk before a listener hears of it. */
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
  const items = createObservable<OutboxItem[]>(
    v.parse(storedItemsSchema, keyValueStorage.getItem(storageKey)),
  );

  function saveItems(newItems: OutboxItem[]): void {
    if (newItems.length === 0) {
      keyValueStorage.removeItem(storageKey);
    } else {
      keyValueStorage.setItem(storageKey, JSON.stringify(newItems));
    }
    items.setValue(newItems);
  }

  return {
    getItems: items.getValue,
    subscribe: items.subscribe,
    addItems: (newItems) => saveItems(mergeById(items.getValue(), newItems)),
    setRejection: (itemId, rejectionMessage) =>
      saveItems(items.getValue().map((item) => (item.id === itemId ? { ...item, rejectionMessage } : item))),
    removeItems(shouldRemove) {
      const removedItems = items.getValue().filter(shouldRemove);
      saveItems(items.getValue().filter((item) => !shouldRemove(item)));
      removedItems
        .filter((item) => item.type === 'photo')
        .forEach((item) => outboxFiles.deleteFile(item.fileName));
    },
  };
}
