import type { Route } from './http/route';
import { announcementRoutes } from './modules/announcements/routes';
import { auditLogRoutes } from './modules/audit-log/routes';
import { authRoutes } from './modules/auth/routes';
import { autopayRoutes } from './modules/autopay/routes';
import { communityRoutes } from './modules/communities/routes';
import { dailyReportRoutes } from './modules/daily-reports/routes';
import { dashboardRoutes } from './modules/dashboards/routes';
import { documentRoutes } from './modules/documents/routes';
import { duesRoutes } from './modules/dues/routes';
import { emailChangeRoutes } from './modules/email-changes/routes';
import { eventRoutes } from './modules/events/routes';
import { exportRoutes } from './modules/exports/routes';
import { joinRequestRoutes } from './modules/join-requests/routes';
import { ledgerRoutes } from './modules/ledger/routes';
import { meetingRoutes } from './modules/meetings/routes';
import { memberRoutes } from './modules/members/routes';
import { notificationRoutes } from './modules/notifications/routes';
import { paymentMoveRoutes } from './modules/payment-moves/routes';
import { registerWebhookRoute } from './modules/payment-webhooks/routes';
import { paymentRoutes } from './modules/payments/routes';
import { reminderRoutes } from './modules/reminders/routes';
import { requestRoutes } from './modules/requests/routes';
import { rosterImportRoutes } from './modules/roster-import/routes';
import { statementRoutes } from './modules/statements/routes';
import { unitNoteRoutes } from './modules/unit-notes/routes';
import { unitRemovalRoutes } from './modules/unit-removal/routes';
import { unitTransferRoutes } from './modules/unit-transfers/routes';
import { unitRoutes } from './modules/units/routes';
import { violationRoutes } from './modules/violations/routes';
import { appLinkPage } from './pages/app-link-page';
import { privacyPage } from './pages/privacy-page';
import { registerAppAssociations, registerPageAssets } from './pages/static-files';

export const routes: Route[] = [
  appLinkPage,
  privacyPage,
  registerAppAssociations,
  registerPageAssets,
  ...announcementRoutes,
  ...auditLogRoutes,
  ...authRoutes,
  ...autopayRoutes,
  ...communityRoutes,
  ...dailyReportRoutes,
  ...dashboardRoutes,
  ...documentRoutes,
  ...duesRoutes,
  ...emailChangeRoutes,
  ...eventRoutes,
  ...exportRoutes,
  ...joinRequestRoutes,
  ...ledgerRoutes,
  ...meetingRoutes,
  ...memberRoutes,
  ...notificationRoutes,
  ...paymentRoutes,
  ...paymentMoveRoutes,
  registerWebhookRoute,
  ...reminderRoutes,
  ...requestRoutes,
  ...rosterImportRoutes,
  ...statementRoutes,
  ...unitNoteRoutes,
  ...unitRoutes,
  ...unitRemovalRoutes,
  ...unitTransferRoutes,
  ...violationRoutes,
];
