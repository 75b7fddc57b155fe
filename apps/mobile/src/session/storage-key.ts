/** The suffix is the format version of the stored `Session`. */
export const SESSION_STORAGE_KEY = 'session.v1';

/**
 * Is set in the key-value storage while the stored session must not be used. That is so after a sign-out that could
 * not delete it, and in a new installation: deleting an iOS app deletes its files, but not its keychain entries.
 */
export const STALE_SESSION_STORAGE_KEY = 'is-session-stale';
