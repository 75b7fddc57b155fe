import { getRandomBytes } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { createMMKV, deleteMMKV, existsMMKV } from 'react-native-mmkv';
import type { KeyValueStorage, SecureStorage } from '../interfaces/storage';
import { STALE_SESSION_STORAGE_KEY } from '../session/storage-key';

const STORAGE_ID = 'hoa-board';
const ENCRYPTION_KEY_NAME = 'storage-encryption-key';
const PROBE_KEY_NAME = 'keystore-probe';
/** 24 bytes are 32 base64 characters, the longest key that MMKV accepts. */
const ENCRYPTION_KEY_BYTE_COUNT = 24;
/** A token refresh can finish after the user has locked the phone. */
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const secureStorage: SecureStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
};

function findEncryptionKey(): string | null {
  try {
    return SecureStore.getItem(ENCRYPTION_KEY_NAME, KEYCHAIN_OPTIONS);
  } catch {
    return null;
  }
}

/** Deletes the storage too, because nothing can decrypt it without its key. */
function replaceEncryptionKey(): string {
  deleteMMKV(STORAGE_ID);
  const encryptionKey = btoa(String.fromCharCode(...getRandomBytes(ENCRYPTION_KEY_BYTE_COUNT)));
  SecureStore.setItem(ENCRYPTION_KEY_NAME, encryptionKey, KEYCHAIN_OPTIONS);
  return encryptionKey;
}

/**
 * The storage can hold unsent work, so its key counts as lost only if it stays unreadable while another entry can be
 * written and read. Returns null when the whole keystore is unavailable.
 */
function recoverEncryptionKey(): string | null {
  try {
    SecureStore.setItem(PROBE_KEY_NAME, 'true', KEYCHAIN_OPTIONS);
    SecureStore.getItem(PROBE_KEY_NAME, KEYCHAIN_OPTIONS);
    return findEncryptionKey() ?? replaceEncryptionKey();
  } catch {
    return null;
  }
}

function createEncryptedStorage(encryptionKey: string): KeyValueStorage {
  const storage = createMMKV({ id: STORAGE_ID, encryptionKey, encryptionType: 'AES-256' });
  return {
    getItem: (key) => storage.getString(key) ?? null,
    setItem: (key, value) => storage.set(key, value),
    removeItem: (key) => storage.remove(key),
  };
}

function createMemoryStorage(): KeyValueStorage {
  const entries = new Map<string, string>();
  return {
    getItem: (key) => entries.get(key) ?? null,
    setItem: (key, value) => void entries.set(key, value),
    removeItem: (key) => void entries.delete(key),
  };
}

/** Without the keystore, entries last until the app exits, and the encrypted file is left for a later launch. */
export function createKeyValueStorage(): KeyValueStorage {
  const encryptionKey = findEncryptionKey() ?? recoverEncryptionKey();
  const isNewStorage = encryptionKey === null || !existsMMKV(STORAGE_ID);
  const storage = encryptionKey === null ? createMemoryStorage() : createEncryptedStorage(encryptionKey);
  if (isNewStorage) {
    storage.setItem(STALE_SESSION_STORAGE_KEY, 'true');
  }
  return storage;
}
