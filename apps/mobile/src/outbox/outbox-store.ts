import * as v from 'valibot';
import type { Services } from '../interfaces/services';
import type { KeyValueStorage } from '../interfaces/storage';
import { createObservable } from '../observable';
import { isAttachmentItem, mergeById, outboxItemSchema, type OutboxItem } from './items';
import { listVersion1Keys, version1ItemSchema } from './version-1';

/** A release that increments this must move the items of the previous key: they exist nowhere else. */
const OUTBOX_FORMAT_VERSION = 2;

/** One user's unsent items, oldest first. A change is on disk before a listener hears of it. */
export interface OutboxStore {
  getItems: () => OutboxItem[];
  subscribe: (onChange: () => void) => () => void;
  addItems: (items: OutboxItem[]) => void;
  replaceItem: (itemId: string, newItem: OutboxItem) => void;
  /** Also deletes the files of the removed items. */
  removeItems: (shouldRemove: (item: OutboxItem) => boolean) => void;
}

function readItems(
  storage: KeyValueStorage,
  storageKey: string,
  itemSchema: v.GenericSchema<unknown, OutboxItem>,
): OutboxItem[] {
  const result = v.safeParse(
    v.pipe(v.string(), v.parseJson(), v.array(itemSchema)),
    storage.getItem(storageKey),
  );
  return result.success ? result.output : [];
}

export function createOutboxStore({ keyValueStorage, outboxFiles }: Services, userId: string): OutboxStore {
  const storageKey = `outbox.v${OUTBOX_FORMAT_VERSION}.${userId}`;
  const {
    getValue: getItems,
    setValue,
    subscribe,
  } = createObservable(readItems(keyValueStorage, storageKey, outboxItemSchema));

  function saveItems(items: OutboxItem[]): void {
    if (items.length === 0) {
      keyValueStorage.removeItem(storageKey);
    } else {
      keyValueStorage.setItem(storageKey, JSON.stringify(items));
    }
    setValue(items);
  }

  function addItems(newItems: OutboxItem[]): void {
    saveItems(mergeById(getItems(), newItems));
  }

  for (const oldKey of listVersion1Keys(userId)) {
    addItems(readItems(keyValueStorage, oldKey, version1ItemSchema));
    keyValueStorage.removeItem(oldKey);
  }

  return {
    getItems,
    subscribe,
    addItems,
    replaceItem: (itemId, newItem) =>
      saveItems(getItems().map((item) => (item.id === itemId ? newItem : item))),
    removeItems(shouldRemove) {
      const removedItems = getItems().filter(shouldRemove);
      saveItems(getItems().filter((item) => !shouldRemove(item)));
      removedItems.filter(isAttachmentItem).forEach((item) => outboxFiles.deleteFile(item.fileName));
    },
  };
}
