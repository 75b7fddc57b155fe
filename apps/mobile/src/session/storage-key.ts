/** The suffix is the format version of the stored `Session`. */
export const SESSION_STORAGE_KEY = 'session.v1';
