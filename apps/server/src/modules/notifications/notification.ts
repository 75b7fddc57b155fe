import type { NotificationKind } from '@hoa/contract';
import type { EmailContent } from '../../email/render-email';

/** Resolved when the job runs, so a member who was removed in the meantime receives nothing. */
export type Audience =
  | { type: 'board' }
  | { type: 'community' }
  | { type: 'ownership'; ownershipId: string }
  | { type: 'residents'; residentIds: string[] }
  | { type: 'users'; userIds: string[] };

export interface Notification {
  communityId: string;
  /** Decides which preferences apply and who in `audience` gets the e-mail. */
  kind: NotificationKind;
  refId: string;
  audience: Audience;
  /** The author of the change, who needs no notification of it. */
  excludedUserId?: string | null;
  /** Shown on a lock screen: it must hold no amount owed and no violation details. */
  push?: { title: string; body: string };
  /** Without an `action`, the e-mail gets a link that opens the record in the app. */
  email?: EmailContent & { attachments?: { fileName: string; filePath: string }[] };
}
