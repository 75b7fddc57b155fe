import { endpoints } from '@hoa/contract';
import * as SecureStore from 'expo-secure-store';
import { createMMKV, deleteMMKV, existsMMKV } from 'react-native-mmkv';
import { createKeyValueStorage, secureStorage } from '../../src/adapters/storage';
import { createSessionManager } from '../../src/session/session-manager';
import { buildSession } from '../support/builders';
import { createFakeServer } from '../support/fake-server';
import { createFakeServices } from '../support/fake-services';

jest.mock('expo-crypto', () => ({ getRandomBytes: jest.requireActual('node:crypto').randomBytes }));
jest.mock('expo-secure-store');
jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(),
  deleteMMKV: jest.fn(),
  existsMMKV: jest.fn(),
}));

const ENCRYPTION_KEY_NAME = 'storage-encryption-key';

/** Throws for each entry name that `isFailing` matches. */
function mockKeystore() {
  const keystore = { entries: new Map(), isFailing: jest.fn(() => false) };
  function getEntries(name) {
    if (keystore.isFailing(name)) {
      throw new Error(`Keystore operation failed: name=${name}`);
    }
    return keystore.entries;
  }
  SecureStore.getItem.mockImplementation((name) => getEntries(name).get(name) ?? null);
  SecureStore.setItem.mockImplementation((name, value) => getEntries(name).set(name, value));
  SecureStore.getItemAsync.mockImplementation(async (name) => SecureStore.getItem(name));
  SecureStore.setItemAsync.mockImplementation(async (name, value) => SecureStore.setItem(name, value));
  SecureStore.deleteItemAsync.mockImplementation(async (name) => getEntries(name).delete(name));
  return keystore;
}

function mockStorageFiles() {
  const files = new Map();
  existsMMKV.mockImplementation((id) => files.has(id));
  deleteMMKV.mockImplementation((id) => files.delete(id));
  createMMKV.mockImplementation(({ id, encryptionKey }) => {
    const file = files.get(id) ?? { encryptionKey, entries: new Map() };
    if (file.encryptionKey !== encryptionKey) {
      throw new Error(`Storage opened with the wrong encryption key: id=${id}`);
    }
    files.set(id, file);
    return {
      getString: (key) => file.entries.get(key),
      set: (key, value) => file.entries.set(key, value),
      remove: (key) => file.entries.delete(key),
    };
  });
  return files;
}

/** A phone as version 1.0 leaves it: signed in, with an unsent draft. */
function createPhone() {
  const keystore = mockKeystore();
  const files = mockStorageFiles();
  const server = createFakeServer();
  keystore.entries.set(ENCRYPTION_KEY_NAME, 'key-1').set('session.v1', JSON.stringify(buildSession()));
  files.set('hoa-board', { encryptionKey: 'key-1', entries: new Map([['draft', 'Gate is stuck']]) });
  server.setResponse(endpoints.signOut);
  return { keystore, files, server };
}

async function simulateLaunch({ server }) {
  const services = { ...createFakeServices(server), secureStorage, keyValueStorage: createKeyValueStorage() };
  const sessionManager = createSessionManager(services);
  await sessionManager.restoreSession();
  return { ...services, sessionManager, sessionStatus: sessionManager.getState().status };
}

describe('an upgrade', () => {
  test('keeps the session', async () => {
    const { sessionStatus } = await simulateLaunch(createPhone());

    expect(sessionStatus).toBe('signed_in');
  });

  test('keeps unsent work', async () => {
    const { keyValueStorage } = await simulateLaunch(createPhone());

    expect(keyValueStorage.getItem('draft')).toBe('Gate is stuck');
  });
});

describe('a reinstall that leaves the keychain', () => {
  function createReinstalledPhone() {
    const phone = createPhone();
    phone.files.clear();
    return phone;
  }

  test('starts signed out', async () => {
    const { sessionStatus } = await simulateLaunch(createReinstalledPhone());

    expect(sessionStatus).toBe('signed_out');
  });

  test("revokes the previous user's session, which stops their pushes", async () => {
    const phone = createReinstalledPhone();

    await simulateLaunch(phone);

    expect(phone.server.getRequests(endpoints.signOut)).toEqual([
      { refreshToken: buildSession().refreshToken },
    ]);
  });

  test('starts signed out after a first launch that exited before it read the session', async () => {
    const phone = createReinstalledPhone();
    createKeyValueStorage();

    const { sessionStatus } = await simulateLaunch(phone);

    expect(sessionStatus).toBe('signed_out');
  });

  test('keeps the next sign-in across a restart', async () => {
    const phone = createReinstalledPhone();
    const { sessionManager } = await simulateLaunch(phone);
    await sessionManager.startSession(buildSession());

    const { sessionStatus } = await simulateLaunch(phone);

    expect(sessionStatus).toBe('signed_in');
  });
});

describe('an unavailable keystore', () => {
  function createFailingPhone() {
    const phone = createPhone();
    phone.keystore.isFailing.mockReturnValue(true);
    return phone;
  }

  test('starts the app signed out', async () => {
    const { sessionStatus } = await simulateLaunch(createFailingPhone());

    expect(sessionStatus).toBe('signed_out');
  });

  test('does not prevent a sign-in', async () => {
    const { sessionManager } = await simulateLaunch(createFailingPhone());

    await sessionManager.startSession(buildSession());

    expect(sessionManager.getState().status).toBe('signed_in');
  });

  test('does not prevent sign-out from deleting the downloads', async () => {
    const phone = createPhone();
    const { sessionManager, fileTransfer } = await simulateLaunch(phone);
    const clearDownloads = jest.spyOn(fileTransfer, 'clearDownloads');
    phone.keystore.isFailing.mockReturnValue(true);

    await sessionManager.signOut();

    expect(clearDownloads).toHaveBeenCalledTimes(1);
  });

  async function signOutDuringFailure(phone) {
    const { sessionManager } = await simulateLaunch(phone);
    phone.keystore.isFailing.mockReturnValue(true);
    await sessionManager.signOut();
    return sessionManager;
  }

  test('does not undo a sign-out once it recovers', async () => {
    const phone = createPhone();
    await signOutDuringFailure(phone);
    phone.keystore.isFailing.mockReturnValue(false);

    const { sessionStatus } = await simulateLaunch(phone);

    expect(sessionStatus).toBe('signed_out');
  });

  test("does not give the next user the previous user's session once it recovers", async () => {
    const phone = createPhone();
    const sessionManager = await signOutDuringFailure(phone);
    await sessionManager.startSession(buildSession({ id: 'user-2' }));
    phone.keystore.isFailing.mockReturnValue(false);

    const { sessionStatus } = await simulateLaunch(phone);

    expect(sessionStatus).toBe('signed_out');
  });

  test('leaves unsent work for the launch after it recovers', async () => {
    const phone = createFailingPhone();
    await simulateLaunch(phone);
    phone.keystore.isFailing.mockReturnValue(false);

    const { keyValueStorage } = await simulateLaunch(phone);

    expect(keyValueStorage.getItem('draft')).toBe('Gate is stuck');
  });
});

test('one failed read of the encryption key loses no unsent work', async () => {
  const phone = createPhone();
  phone.keystore.isFailing.mockReturnValueOnce(true);

  const { keyValueStorage } = await simulateLaunch(phone);

  expect(keyValueStorage.getItem('draft')).toBe('Gate is stuck');
});

describe('a lost encryption key', () => {
  function createPhoneWithoutKey() {
    const phone = createPhone();
    phone.keystore.entries.delete(ENCRYPTION_KEY_NAME);
    return phone;
  }

  test('signs the user out', async () => {
    const { sessionStatus } = await simulateLaunch(createPhoneWithoutKey());

    expect(sessionStatus).toBe('signed_out');
  });

  test('is replaced, so that new work survives a restart', async () => {
    const phone = createPhoneWithoutKey();
    const firstLaunch = await simulateLaunch(phone);
    firstLaunch.keyValueStorage.setItem('draft', 'Fence is down');

    const { keyValueStorage } = await simulateLaunch(phone);

    expect(keyValueStorage.getItem('draft')).toBe('Fence is down');
  });
});
