import { announcementEndpoints } from './announcements';
import { auditLogEndpoints } from './audit-log';
import { authEndpoints } from './auth';
import { autopayEndpoints } from './autopay';
import { communityEndpoints } from './communities';
import { dailyReportEndpoints } from './daily-reports';
import { dashboardEndpoints } from './dashboards';
import { documentEndpoints } from './documents';
import { bulkBillingEndpoints } from './dues/bulk-billing';
import { duesEndpoints } from './dues/dues';
import { emailChangeEndpoints } from './email-changes';
import { eventEndpoints } from './events';
import { exportEndpoints } from './exports';
import { joinRequestEndpoints } from './join-requests';
import { ledgerEndpoints } from './ledger';
import { meetingEndpoints } from './meetings';
import { archivingEndpoints } from './members/archiving';
import { memberEndpoints } from './members/members';
import { notificationEndpoints } from './notifications';
import { paymentMoveEndpoints } from './payment-moves';
import { offlinePaymentEndpoints } from './payments/offline-payments';
import { onlinePaymentEndpoints } from './payments/online-payments';
import { reminderEndpoints } from './reminders';
import { requestEndpoints } from './requests';
import { rosterImportEndpoints } from './roster-import';
import { statementEndpoints } from './statements';
import { unitNoteEndpoints } from './unit-notes';
import { unitRemovalEndpoints } from './unit-removal';
import { unitTransferEndpoints } from './unit-transfers';
import { unitEndpoints } from './units';
import { noticeEndpoints } from './violations/notices';
import { violationEndpoints } from './violations/violations';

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
  ...archivingEndpoints,
  ...noticeEndpoints,
  ...notificationEndpoints,
  ...offlinePaymentEndpoints,
  ...onlinePaymentEndpoints,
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
