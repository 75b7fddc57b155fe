import type { Route } from './http/route';
import { announcementRoutes } from './modules/governance/announcements/routes';
import { dailyReportRoutes } from './modules/governance/daily-reports/routes';
import { dashboardRoutes } from './modules/governance/dashboards/routes';
import { deadlineRoutes } from './modules/governance/deadlines/routes';
import { documentRoutes } from './modules/governance/documents/routes';
import { electionRoutes } from './modules/governance/elections/routes';
import { eventRoutes } from './modules/governance/events/routes';
import { meetingNoticeRoutes } from './modules/governance/meeting-notices/routes';
import { meetingRoutes } from './modules/governance/meetings/routes';
import { proxyRoutes } from './modules/governance/proxies/routes';
import { voterRollRoutes } from './modules/governance/voter-rolls/routes';
import { accountingSetupRoutes } from './modules/money/accounting-setup/routes';
import { autopayRoutes } from './modules/money/autopay/routes';
import { bankAccountRoutes } from './modules/money/bank-accounts/routes';
import { bankImportRoutes } from './modules/money/bank-imports/routes';
import { bankTransactionRoutes } from './modules/money/bank-transactions/routes';
import { bankTransferRoutes } from './modules/money/bank-transfers/routes';
import { budgetRoutes } from './modules/money/budgets/routes';
import { closedMonthRoutes } from './modules/money/closed-months/routes';
import { debtCollectionRoutes } from './modules/money/debt-collections/routes';
import { depositRoutes } from './modules/money/deposits/routes';
import { duesRoutes } from './modules/money/dues/routes';
import { expenseRoutes } from './modules/money/expenses/routes';
import { financialReportRoutes } from './modules/money/financial-reports/routes';
import { glAccountRoutes } from './modules/money/gl-accounts/routes';
import { ledgerRoutes } from './modules/money/ledger/routes';
import { otherIncomeRoutes } from './modules/money/other-income/routes';
import { payLinkRoutes } from './modules/money/pay-links/routes';
import { paymentMoveRoutes } from './modules/money/payment-moves/routes';
import { registerWebhookRoute } from './modules/money/payment-webhooks/routes';
import { paymentRoutes } from './modules/money/payments/routes';
import { processorTransactionRoutes } from './modules/money/processor-transactions/routes';
import { reconciliationRoutes } from './modules/money/reconciliations/routes';
import { reminderRoutes } from './modules/money/reminders/routes';
import { resaleStatementRoutes } from './modules/money/resale-statements/routes';
import { shareRoutes } from './modules/money/shares/routes';
import { specialAssessmentRoutes } from './modules/money/special-assessments/routes';
import { statementRoutes } from './modules/money/statements/routes';
import { vendorRoutes } from './modules/money/vendors/routes';
import { yearEndRoutes } from './modules/money/year-end/routes';
import { authRoutes } from './modules/people/auth/routes';
import { communityRoutes } from './modules/people/communities/routes';
import { emailChangeRoutes } from './modules/people/email-changes/routes';
import { joinRequestRoutes } from './modules/people/join-requests/routes';
import { memberRoutes } from './modules/people/members/routes';
import { rosterImportRoutes } from './modules/people/roster-import/routes';
import { unitNoteRoutes } from './modules/people/unit-notes/routes';
import { unitRemovalRoutes } from './modules/people/unit-removal/routes';
import { unitTransferRoutes } from './modules/people/unit-transfers/routes';
import { unitRoutes } from './modules/people/units/routes';
import { attachmentRoutes } from './modules/platform/attachments/routes';
import { auditLogRoutes } from './modules/platform/audit-log/routes';
import { exportRoutes } from './modules/platform/exports/routes';
import { letterRoutes } from './modules/platform/letters/routes';
import { linkRoutes } from './modules/platform/links/routes';
import { notificationRoutes } from './modules/platform/notifications/routes';
import { applicationRoutes } from './modules/property/applications/routes';
import { requestRoutes } from './modules/property/requests/routes';
import { violationRoutes } from './modules/property/violations/routes';
import { appLinkPage } from './pages/app-link-page';
import { privacyPage } from './pages/privacy-page';
import { registerAppAssociations, registerPageAssets } from './pages/static-files';

export const routes: Route[] = [
  appLinkPage,
  privacyPage,
  registerAppAssociations,
  registerPageAssets,
  ...accountingSetupRoutes,
  ...announcementRoutes,
  ...applicationRoutes,
  ...attachmentRoutes,
  ...auditLogRoutes,
  ...authRoutes,
  ...autopayRoutes,
  ...bankAccountRoutes,
  ...bankImportRoutes,
  ...bankTransactionRoutes,
  ...bankTransferRoutes,
  ...budgetRoutes,
  ...closedMonthRoutes,
  ...communityRoutes,
  ...dailyReportRoutes,
  ...dashboardRoutes,
  ...debtCollectionRoutes,
  ...deadlineRoutes,
  ...depositRoutes,
  ...documentRoutes,
  ...duesRoutes,
  ...electionRoutes,
  ...emailChangeRoutes,
  ...eventRoutes,
  ...expenseRoutes,
  ...exportRoutes,
  ...financialReportRoutes,
  ...glAccountRoutes,
  ...joinRequestRoutes,
  ...ledgerRoutes,
  ...letterRoutes,
  ...linkRoutes,
  ...meetingNoticeRoutes,
  ...meetingRoutes,
  ...memberRoutes,
  ...notificationRoutes,
  ...otherIncomeRoutes,
  ...payLinkRoutes,
  ...paymentRoutes,
  ...paymentMoveRoutes,
  registerWebhookRoute,
  ...processorTransactionRoutes,
  ...proxyRoutes,
  ...reconciliationRoutes,
  ...reminderRoutes,
  ...requestRoutes,
  ...resaleStatementRoutes,
  ...rosterImportRoutes,
  ...shareRoutes,
  ...specialAssessmentRoutes,
  ...statementRoutes,
  ...unitNoteRoutes,
  ...unitRoutes,
  ...unitRemovalRoutes,
  ...unitTransferRoutes,
  ...vendorRoutes,
  ...yearEndRoutes,
  ...violationRoutes,
  ...voterRollRoutes,
];
