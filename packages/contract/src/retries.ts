/** Marks a create whose fields differ from an earlier, unconfirmed attempt with the same `id`. */
export const EDITED_RETRY_HEADER = 'edited-retry';

/** The error code for a request with `EDITED_RETRY_HEADER` whose earlier attempt had committed. */
export const ALREADY_SAVED_CODE = 'already_saved';
