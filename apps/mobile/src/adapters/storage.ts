import { getRandomBytes } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStorage, SecureStorage } from '../interfaces/storage';

const ENCRYPTION_KEY_NAME = 'storage-encryption-key';
/** 24 bytes are 32 base64 characters, the longest key that MMKV accepts. */
const ENCRYPTION_KEY_BYTE_COUNT = 24;
/** A token refresh can finish after the user has locked the phone. */
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const secureStorage: SecureStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
};

function createEncryptionKey(): string {
  const encryptionKey = btoa(String.fromCharCode(...getRandomBytes(ENCRYPTION_KEY_BYTE_COUNT)));
  SecureStore.setItem(ENCRYPTION_KEY_NAME, encryptionKey, KEYCHAIN_OPTIONS);
  return encryptionKey;
}

export function createKeyValueStorage(): KeyValueStorage {
  const encryptionKey = SecureStore.getItem(ENCRYPTION_KEY_NAME, KEYCHAIN_OPTIONS) ?? createEncryptionKey();
  const storage = createMMKV({ id: 'hoa-board', encryptionKey, encryptionType: 'AES-256' });
  return {
    getItem: (key) => storage.getString(key) ?? null,
    setItem: (key, value) => storage.set(key, value),
    removeItem: (key) => storage.remove(key),
  };
}
