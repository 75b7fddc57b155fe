import type { NotificationKind } from '@hoa/contract';
import type { EmailContent } from '../../../email/render-email';
import type { LinkTarget } from '../links';

/**
 * Resolved when the job runs, so a member who was removed in the meantime receives nothing.
 * An ownership's audience is its owners: a tenant is reached through `community`, `residents` or `users`.
 */
export type Audience =
  /** People who are no longer on the roster. */
  | { type: 'addresses'; emails: string[] }
  | { type: 'board' }
  | { type: 'community' }
  | { type: 'ownership'; ownershipId: string }
  | { type: 'ownerships'; ownershipIds: string[] }
  | { type: 'residents'; residentIds: string[] }
  | { type: 'users'; userIds: string[] };

/** Without an `action`, a recipient who is on the app gets a link that opens the record. */
export interface NotificationEmail extends Omit<EmailContent, 'secondaryAction' | 'unsubscribe'> {
  /** Becomes the e-mail's button. It is signed when the e-mail is sent, so no job holds its token. */
  link?: { label: string; target: LinkTarget };
  attachments?: { fileName: string; filePath: string }[];
  /** This queue gets an `EmailRejection` for each address that the mail server permanently refuses. */
  rejectionQueueName?: string;
}

export interface EmailRejection {
  refId: string;
  address: string;
}

export interface Notification {
  /** The key of its deliveries. Notifications with the same `id` are delivered once. Defaults to a new UUID. */
  id?: string;
  communityId: string;
  /** Its row in `NOTIFICATION_POLICIES` decides who in `audience` gets the push and the e-mail. */
  kind: NotificationKind;
  refId: string;
  audience: Audience;
  /** The author of the change, who needs no notification of it. */
  excludedUserId?: string | null;
  /** Shown on a lock screen: it must hold no amount owed and no violation details. */
  push?: { title: string; body: string };
  email?: NotificationEmail;
}

export interface IdentifiedNotification extends Notification {
  id: string;
}
