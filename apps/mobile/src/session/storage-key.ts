/** The suffix is the format version of the stored `Session`. */
export const SESSION_STORAGE_KEY = 'session.v1';

/**
 * Is set in a new key-value storage until the first sign-in. A session found meanwhile belongs to an earlier
 * installation: deleting an iOS app deletes its files, but not its keychain entries.
 */
export const STALE_SESSION_STORAGE_KEY = 'is-session-stale';
