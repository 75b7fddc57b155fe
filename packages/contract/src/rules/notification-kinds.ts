/** The `data.kind` of a push. The comment on each kind names the record that `data.refId` identifies. */
export const NOTIFICATION_KINDS = [
  'notice', // notice
  'notice_response', // violation
  'request', // request whose status changed
  'new_request', // request
  'comment', // request
  'daily_report', // daily report
  'join', // unit
  'join_decision', // community
  'dues', // unit
  'reminder', // unit
  'receipt', // ledger entry
  'payment_problem', // unit
  'autopay', // unit
  'announcement', // announcement
  'event', // event
  'invitation', // community
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];
