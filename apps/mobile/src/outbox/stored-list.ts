import * as v from 'valibot';
import type { KeyValueStorage } from '../interfaces/storage';
import { createObservable, type Observable } from '../observable';

/** A list that persists under `storageKey`. `setValue` writes to disk before it notifies a listener. */
export function createStoredList<Item>(
  storage: KeyValueStorage,
  storageKey: string,
  itemSchema: v.GenericSchema<unknown, Item>,
): Observable<Item[]> {
  const result = v.safeParse(
    v.pipe(v.string(), v.parseJson(), v.array(itemSchema)),
    storage.getItem(storageKey),
  );
  const list = createObservable(result.success ? result.output : []);
  return {
    ...list,
    setValue(items) {
      if (items.length === 0) {
        storage.removeItem(storageKey);
      } else {
        storage.setItem(storageKey, JSON.stringify(items));
      }
      list.setValue(items);
    },
  };
}
