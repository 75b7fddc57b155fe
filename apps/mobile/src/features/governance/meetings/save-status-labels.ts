import type { SaveStatus } from '../../../outbox/minutes-drafts';

export const SAVE_STATUS_LABELS: Record<SaveStatus, string> = {
  saved: 'Saved',
  saving: 'Saving…',
  queued: 'Not sent yet',
  rejected: 'Not saved',
};
