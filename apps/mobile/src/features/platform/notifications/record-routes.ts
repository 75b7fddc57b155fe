import type { PushData } from '@hoa/contract';
import type { StackRoute } from '../../../navigation/link-action';

/** Returns the screen that shows the record, or null when the record is the community itself. */
export function getRecordRoute({ kind, refId }: PushData): StackRoute | null {
  switch (kind) {
    case 'notice':
    case 'letter_response':
      return { name: 'Letter', params: { letterId: refId } };
    case 'notice_response':
      return { name: 'Violation', params: { violationId: refId } };
    case 'request':
    case 'new_request':
    case 'comment':
      return { name: 'Request', params: { requestId: refId } };
    case 'application':
    case 'application_update':
      return { name: 'Application', params: { applicationId: refId } };
    case 'daily_report':
      return { name: 'DailyReport', params: { reportId: refId } };
    case 'month_closed':
    case 'month_reopened':
      return { name: 'ClosedMonth', params: { closedMonthId: refId } };
    case 'held_emails':
      return { name: 'HeldEmails', params: undefined };
    case 'join':
      return { name: 'Members', params: undefined };
    case 'dues':
    case 'reminder':
    case 'payment_problem':
      return { name: 'Ledger', params: { unitId: refId } };
    case 'payment_reversal':
      return { name: 'LedgerEntry', params: { entryId: refId } };
    case 'receipt':
      return { name: 'Receipt', params: { entryId: refId } };
    case 'autopay':
      return { name: 'Autopay', params: { unitId: refId } };
    case 'plan_behind':
      return { name: 'PaymentPlan', params: { planId: refId } };
    case 'announcement':
      return { name: 'Announcement', params: { announcementId: refId } };
    case 'event':
      return { name: 'Event', params: { eventId: refId } };
    case 'ballot':
      return { name: 'Election', params: { electionId: refId } };
    case 'meeting':
      return { name: 'Proxy', params: { meetingId: refId } };
    case 'join_decision':
    case 'access_granted':
    case 'access_revoked':
    case 'invitation':
    case 'final_statement':
    case 'new_link':
      return null;
  }
}
