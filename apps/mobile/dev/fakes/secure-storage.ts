import type { KeyValueStorage, SecureStorage } from '../../src/interfaces/storage';

export function wrapAsSecureStorage(storage: KeyValueStorage): SecureStorage {
  return {
    getItem: (key) => Promise.resolve(storage.getItem(key)),
    setItem: (key, value) => Promise.resolve(storage.setItem(key, value)),
    removeItem: (key) => Promise.resolve(storage.removeItem(key)),
  };
}
