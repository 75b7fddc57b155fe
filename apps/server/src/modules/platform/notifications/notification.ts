import type { CalendarDate, NotificationKind } from '@hoa/contract';
import type { EmailContent } from '../../../email/render-email';
import type { JobPriority, JobScheduling } from '../../../jobs/job-queue';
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
  /** This queue gets an `EmailRelease` whenever the daily limit releases the e-mail to more addresses. */
  releaseQueueName?: string;
  /** For a message with a link that the board must not get, as a reply that quotes it would give them. */
  hasNoReplyTo?: true;
}

export interface EmailRejection {
  /** Undefined in a job that was queued before deliveries were recorded. */
  notificationId?: string;
  communityId: string;
  refId: string;
  address: string;
}

export interface EmailRelease {
  notificationId: string;
  communityId: string;
  releasedOn: CalendarDate;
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
  /** The daily e-mail limit neither holds nor counts it. Only for an e-mail that the board cannot cause at will. */
  isExemptFromLimit?: boolean;
}

export interface IdentifiedNotification extends Notification {
  id: string;
}

const PRIORITY_BY_KIND: Record<NotificationKind, JobPriority> = {
  receipt: 'high',
  payment_problem: 'high',
  payment_reversal: 'high',
  join_decision: 'high',
  access_granted: 'high',
  access_revoked: 'high',
  new_link: 'high',
  notice: 'normal',
  notice_response: 'normal',
  letter_response: 'normal',
  ballot: 'normal',
  meeting: 'normal',
  final_statement: 'normal',
  autopay: 'normal',
  plan_behind: 'normal',
  request: 'normal',
  new_request: 'normal',
  comment: 'normal',
  application: 'normal',
  application_update: 'normal',
  join: 'normal',
  month_closed: 'normal',
  month_reopened: 'normal',
  held_emails: 'normal',
  announcement: 'bulk',
  event: 'bulk',
  invitation: 'bulk',
  dues: 'bulk',
  reminder: 'bulk',
  daily_report: 'bulk',
};

export function scheduleByKind({
  communityId,
  kind,
}: Pick<Notification, 'communityId' | 'kind'>): Required<JobScheduling> {
  return { groupId: communityId, priority: PRIORITY_BY_KIND[kind] };
}
