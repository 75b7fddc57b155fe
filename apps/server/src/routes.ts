import type { Route } from './http/route';
import { announcementRoutes } from './modules/announcements';
import { auditLogRoutes } from './modules/audit-log';
import { authRoutes } from './modules/auth';
import { autopayRoutes } from './modules/autopay';
import { communityRoutes, unitRoutes } from './modules/communities';
import { dailyReportRoutes } from './modules/daily-reports';
import { dashboardRoutes } from './modules/dashboards';
import { documentRoutes } from './modules/documents';
import { duesRoutes } from './modules/dues';
import { emailChangeRoutes } from './modules/email-changes';
import { eventRoutes } from './modules/events';
import { exportRoutes } from './modules/exports';
import { joinRequestRoutes } from './modules/join-requests';
import { ledgerRoutes } from './modules/ledger';
import { meetingRoutes } from './modules/meetings';
import { memberRemovalRoutes } from './modules/member-removal';
import { notificationRoutes } from './modules/notifications';
import { paymentMoveRoutes } from './modules/payment-moves';
import { registerWebhookRoute } from './modules/payment-webhooks';
import { paymentRoutes } from './modules/payments';
import { reminderRoutes } from './modules/reminders';
import { requestRoutes } from './modules/requests';
import { rosterImportRoutes } from './modules/roster-import';
import { statementRoutes } from './modules/statements';
import { unitAccountRoutes } from './modules/unit-accounts';
import { unitRemovalRoutes } from './modules/unit-removal';
import { unitTransferRoutes } from './modules/unit-transfers';
import { violationRoutes } from './modules/violations';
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
  ...memberRemovalRoutes,
  ...notificationRoutes,
  ...paymentRoutes,
  ...paymentMoveRoutes,
  registerWebhookRoute,
  ...reminderRoutes,
  ...requestRoutes,
  ...rosterImportRoutes,
  ...statementRoutes,
  ...unitRoutes,
  ...unitAccountRoutes,
  ...unitRemovalRoutes,
  ...unitTransferRoutes,
  ...violationRoutes,
];
