import { formatCount } from '../text';

/** The `data.kind` of a push. The comment on each kind names the record that `data.refId` identifies. */
export const NOTIFICATION_KINDS = [
  'notice', // letter
  'notice_response', // violation
  'letter_response', // letter that is not about a violation
  'request', // request whose status changed
  'new_request', // request
  'comment', // request
  'application', // architectural application
  'application_update', // architectural application
  'daily_report', // daily report
  'month_closed', // closed month
  'month_reopened', // closed month
  'held_emails', // community
  'join', // unit
  'join_decision', // community
  'access_granted', // community
  'access_revoked', // community, whose stored data the phone deletes on receipt
  'dues', // unit
  'reminder', // unit
  'receipt', // ledger entry
  'payment_problem', // unit
  'payment_reversal', // ledger entry of the payment
  'autopay', // unit
  'plan_behind', // payment plan
  'announcement', // announcement
  'event', // event
  'ballot', // election
  'meeting', // meeting
  'invitation', // community
  'final_statement', // unit
  'new_link', // unit
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

/** The app creates these Android channels, and the server names one in every push. */
export const ANDROID_CHANNEL_IDS = { audible: 'default', silent: 'silent' };

/** The dues and autopay jobs send these just after midnight, so their pushes make no sound. */
export const SILENT_NOTIFICATION_KINDS: NotificationKind[] = [
  'dues',
  'receipt',
  'payment_problem',
  'autopay',
  'held_emails',
];

/** Why nobody in a unit gets a notification. */
export const UNREACHABLE_REASONS = ['no_address', 'unsubscribed'] as const;
export type UnreachableReason = (typeof UNREACHABLE_REASONS)[number];

export const UNREACHABLE_REASON_LABELS: Record<UnreachableReason, string> = {
  no_address: 'No e-mail address',
  unsubscribed: 'Unsubscribed',
};

export function isUnreachableReason(status: string): status is UnreachableReason {
  return UNREACHABLE_REASONS.some((reason) => reason === status);
}

export const NOTIFICATION_CHANNELS = ['push', 'email'] as const;
export type NotificationChannel = (typeof NOTIFICATION_CHANNELS)[number];

/**
 * `held` means that an e-mail is past the community's daily limit, `sent` that the mail or push service accepted
 * the message, and `failed` that it will not be retried.
 */
export const DELIVERY_STATUSES = ['held', 'sending', 'sent', 'failed'] as const;
export type DeliveryStatus = (typeof DELIVERY_STATUSES)[number];

/** `dailyLimit` is null once the limit has ended. */
export function describeEmailLimit({
  dailyLimit,
  reachedMemberLimit,
}: Record<'dailyLimit' | 'reachedMemberLimit', number | null>): string {
  if (dailyLimit === null) {
    return 'Your community has no daily limit on e-mails.';
  }
  const limitText = `To prevent spam, your community can send ${formatCount(dailyLimit, 'e-mail')} a day to people who aren't on the app.`;
  return reachedMemberLimit === null
    ? limitText
    : `${limitText} Members who haven't verified their address count too, after the first ${formatCount(reachedMemberLimit, 'e-mail')} to them.`;
}

/** `opt_out` is on until the recipient turns it off; `opt_in` is off until they turn it on. */
type DeliveryRule = 'always' | 'opt_out' | 'opt_in' | 'never';

interface NotificationPolicy extends Record<NotificationChannel, DeliveryRule> {
  isBoardOnly?: true;
  /** A tenant never receives the kind, and so has no toggle for it. */
  isOwnerOnly?: true;
}

/** Decides who in a notification's audience receives it on each channel. */
export const NOTIFICATION_POLICIES: Record<NotificationKind, NotificationPolicy> = {
  notice: { push: 'opt_out', email: 'always' },
  notice_response: { push: 'opt_out', email: 'opt_out', isBoardOnly: true },
  letter_response: { push: 'opt_out', email: 'opt_out', isBoardOnly: true },
  request: { push: 'opt_out', email: 'never' },
  new_request: { push: 'opt_out', email: 'never', isBoardOnly: true },
  comment: { push: 'opt_out', email: 'never' },
  application: { push: 'opt_out', email: 'opt_out', isBoardOnly: true },
  application_update: { push: 'opt_out', email: 'always', isOwnerOnly: true },
  daily_report: { push: 'opt_out', email: 'opt_in', isBoardOnly: true },
  month_closed: { push: 'opt_out', email: 'opt_out', isBoardOnly: true },
  month_reopened: { push: 'always', email: 'always', isBoardOnly: true },
  held_emails: { push: 'always', email: 'always', isBoardOnly: true },
  join: { push: 'opt_out', email: 'opt_out', isBoardOnly: true },
  join_decision: { push: 'always', email: 'always' },
  access_granted: { push: 'always', email: 'always' },
  access_revoked: { push: 'always', email: 'always' },
  dues: { push: 'opt_out', email: 'opt_out', isOwnerOnly: true },
  reminder: { push: 'opt_out', email: 'opt_out', isOwnerOnly: true },
  receipt: { push: 'opt_out', email: 'always', isOwnerOnly: true },
  payment_problem: { push: 'opt_out', email: 'always', isOwnerOnly: true },
  payment_reversal: { push: 'opt_out', email: 'always', isOwnerOnly: true },
  autopay: { push: 'opt_out', email: 'always', isOwnerOnly: true },
  plan_behind: { push: 'opt_out', email: 'opt_out', isBoardOnly: true },
  announcement: { push: 'opt_out', email: 'opt_out' },
  event: { push: 'opt_out', email: 'opt_out' },
  ballot: { push: 'opt_out', email: 'always', isOwnerOnly: true },
  meeting: { push: 'opt_out', email: 'always', isOwnerOnly: true },
  invitation: { push: 'never', email: 'always' },
  final_statement: { push: 'never', email: 'always', isOwnerOnly: true },
  new_link: { push: 'never', email: 'always', isOwnerOnly: true },
};

/** Plural noun phrases: each is the title of a toggle, and completes "Unsubscribe from". */
export const NOTIFICATION_KIND_LABELS: Record<NotificationKind, string> = {
  notice: 'Notices',
  notice_response: 'Responses to notices',
  letter_response: 'Responses to other letters',
  request: 'Request updates',
  new_request: 'New requests',
  comment: 'Comments on requests',
  application: "Owners' applications",
  application_update: 'Application updates',
  daily_report: 'Daily reports',
  month_closed: "Treasurer's reports",
  month_reopened: 'Reopened months',
  held_emails: 'E-mails on hold',
  join: 'New members',
  join_decision: 'Your requests to join',
  access_granted: 'New roles',
  access_revoked: 'Changes to your access',
  dues: 'Bills and charges',
  reminder: 'Payment reminders',
  receipt: 'Receipts',
  payment_problem: 'Payment problems',
  payment_reversal: 'Refunds and returns',
  autopay: 'Autopay changes',
  plan_behind: 'Late payment plans',
  announcement: 'Announcements',
  event: 'Event changes',
  ballot: 'Votes',
  meeting: 'Proxies and meeting changes',
  invitation: 'Invitations',
  final_statement: 'Final statements',
  new_link: 'New links',
};

export function isNotificationOptional(kind: NotificationKind, channel: NotificationChannel): boolean {
  const rule = NOTIFICATION_POLICIES[kind][channel];
  return rule === 'opt_out' || rule === 'opt_in';
}

/** `preference` is the recipient's stored choice, or undefined when they have made none. */
export function isNotificationEnabled(
  kind: NotificationKind,
  channel: NotificationChannel,
  preference: boolean | undefined,
): boolean {
  const rule = NOTIFICATION_POLICIES[kind][channel];
  return isNotificationOptional(kind, channel) ? (preference ?? rule === 'opt_out') : rule === 'always';
}
