import { announcementEndpoints } from './announcements';
import { auditLogEndpoints } from './audit-log';
import { authEndpoints } from './auth';
import { autopayEndpoints } from './autopay';
import { bulkBillingEndpoints } from './bulk-billing';
import { communityEndpoints } from './communities';
import { dailyReportEndpoints } from './daily-reports';
import { dashboardEndpoints } from './dashboards';
import { documentEndpoints } from './documents';
import { duesEndpoints } from './dues';
import { emailChangeEndpoints } from './email-changes';
import { eventEndpoints } from './events';
import { exportEndpoints } from './exports';
import { joinRequestEndpoints } from './join-requests';
import { ledgerEndpoints } from './ledger';
import { meetingEndpoints } from './meetings';
import { memberRemovalEndpoints } from './member-removal';
import { memberEndpoints } from './members';
import { noticeEndpoints } from './notices';
import { notificationEndpoints } from './notifications';
import { paymentMoveEndpoints } from './payment-moves';
import { paymentEndpoints } from './payments';
import { reminderEndpoints } from './reminders';
import { requestEndpoints } from './requests';
import { rosterImportEndpoints } from './roster-import';
import { statementEndpoints } from './statements';
import { unitNoteEndpoints } from './unit-notes';
import { unitRemovalEndpoints } from './unit-removal';
import { unitTransferEndpoints } from './unit-transfers';
import { unitEndpoints } from './units';
import { violationEndpoints } from './violations';

/** Every endpoint of the API, by operation name. */
export const endpoints = {
  ...announcementEndpoints,
  ...auditLogEndpoints,
  ...authEndpoints,
  ...autopayEndpoints,
  ...bulkBillingEndpoints,
  ...communityEndpoints,
  ...dailyReportEndpoints,
  ...dashboardEndpoints,
  ...documentEndpoints,
  ...duesEndpoints,
  ...emailChangeEndpoints,
  ...eventEndpoints,
  ...exportEndpoints,
  ...joinRequestEndpoints,
  ...ledgerEndpoints,
  ...meetingEndpoints,
  ...memberEndpoints,
  ...memberRemovalEndpoints,
  ...noticeEndpoints,
  ...notificationEndpoints,
  ...paymentEndpoints,
  ...paymentMoveEndpoints,
  ...reminderEndpoints,
  ...requestEndpoints,
  ...rosterImportEndpoints,
  ...statementEndpoints,
  ...unitNoteEndpoints,
  ...unitRemovalEndpoints,
  ...unitTransferEndpoints,
  ...unitEndpoints,
  ...violationEndpoints,
};
