import { announcementEndpoints } from './governance/announcements';
import { dailyReportEndpoints } from './governance/daily-reports';
import { dashboardEndpoints } from './governance/dashboards';
import { deadlineEndpoints } from './governance/deadlines';
import { documentEndpoints } from './governance/documents';
import { ballotEndpoints } from './governance/elections/ballots';
import { electionEndpoints } from './governance/elections/elections';
import { eventEndpoints } from './governance/events';
import { meetingNoticeEndpoints } from './governance/meeting-notices';
import { agendaItemEndpoints } from './governance/meetings/agenda-items';
import { meetingEndpoints } from './governance/meetings/meetings';
import { minutesEndpoints } from './governance/meetings/minutes';
import { motionEndpoints } from './governance/meetings/motions';
import { proxyEndpoints } from './governance/proxies';
import { voterRollEndpoints } from './governance/voter-rolls';
import { accountingSetupEndpoints } from './money/accounting-setup';
import { autopayEndpoints } from './money/autopay';
import { bankAccountEndpoints } from './money/bank-accounts';
import { bankImportEndpoints } from './money/bank-imports';
import { bankTransactionEndpoints } from './money/bank-transactions';
import { bankTransferEndpoints } from './money/bank-transfers';
import { budgetAdoptionEndpoints } from './money/budgets/adoption';
import { budgetEndpoints } from './money/budgets/budgets';
import { ownerBudgetEndpoints } from './money/budgets/owner-view';
import { budgetReportEndpoints } from './money/budgets/report';
import { closedMonthEndpoints } from './money/closed-months';
import { debtCollectionEndpoints } from './money/debt-collections/debt-collections';
import { paymentPlanEndpoints } from './money/debt-collections/payment-plans';
import { depositEndpoints } from './money/deposits';
import { bulkBillingEndpoints } from './money/dues/bulk-billing';
import { duesEndpoints } from './money/dues/dues';
import { duesChangeEndpoints } from './money/dues/dues-changes';
import { expenseEndpoints } from './money/expenses';
import { financialReportEndpoints } from './money/financial-reports';
import { glAccountEndpoints } from './money/gl-accounts';
import { ledgerEndpoints } from './money/ledger';
import { otherIncomeEndpoints } from './money/other-income';
import { payLinkEndpoints } from './money/pay-links';
import { paymentMoveEndpoints } from './money/payment-moves';
import { offlinePaymentEndpoints } from './money/payments/offline-payments';
import { onlinePaymentEndpoints } from './money/payments/online-payments';
import { processorTransactionEndpoints } from './money/processor-transactions';
import { reconciliationEndpoints } from './money/reconciliations';
import { reminderEndpoints } from './money/reminders';
import { resaleStatementEndpoints } from './money/resale-statements';
import { shareEndpoints } from './money/shares';
import { specialAssessmentEndpoints } from './money/special-assessments';
import { statementEndpoints } from './money/statements';
import { vendorEndpoints } from './money/vendors';
import { yearEndEndpoints } from './money/year-end';
import { authEndpoints } from './people/auth';
import { communityEndpoints } from './people/communities';
import { emailChangeEndpoints } from './people/email-changes';
import { joinRequestEndpoints } from './people/join-requests';
import { archivingEndpoints } from './people/members/archiving';
import { boardEndpoints } from './people/members/board';
import { memberEndpoints } from './people/members/members';
import { rosterImportEndpoints } from './people/roster-import';
import { unitNoteEndpoints } from './people/unit-notes';
import { unitRemovalEndpoints } from './people/unit-removal';
import { unitTransferEndpoints } from './people/unit-transfers';
import { unitEndpoints } from './people/units';
import { attachmentEndpoints } from './platform/attachments';
import { auditLogEndpoints } from './platform/audit-log';
import { exportEndpoints } from './platform/exports';
import { letterEndpoints } from './platform/letters/letters';
import { mailingEndpoints } from './platform/letters/mailings';
import { letterSettingsEndpoints } from './platform/letters/settings';
import { notificationEndpoints } from './platform/notifications';
import { applicationEndpoints } from './property/applications';
import { requestEndpoints } from './property/requests';
import { hearingEndpoints } from './property/violations/hearings';
import { noticeEndpoints } from './property/violations/notices';
import { ownerViolationEndpoints } from './property/violations/owner-view';
import { violationEndpoints } from './property/violations/violations';

/** Every endpoint of the API, by operation name. */
export const endpoints = {
  ...accountingSetupEndpoints,
  ...announcementEndpoints,
  ...applicationEndpoints,
  ...attachmentEndpoints,
  ...auditLogEndpoints,
  ...authEndpoints,
  ...autopayEndpoints,
  ...ballotEndpoints,
  ...bankAccountEndpoints,
  ...bankImportEndpoints,
  ...bankTransactionEndpoints,
  ...bankTransferEndpoints,
  ...boardEndpoints,
  ...bulkBillingEndpoints,
  ...budgetAdoptionEndpoints,
  ...budgetEndpoints,
  ...budgetReportEndpoints,
  ...closedMonthEndpoints,
  ...communityEndpoints,
  ...dailyReportEndpoints,
  ...dashboardEndpoints,
  ...debtCollectionEndpoints,
  ...paymentPlanEndpoints,
  ...deadlineEndpoints,
  ...depositEndpoints,
  ...documentEndpoints,
  ...duesChangeEndpoints,
  ...duesEndpoints,
  ...electionEndpoints,
  ...emailChangeEndpoints,
  ...eventEndpoints,
  ...expenseEndpoints,
  ...exportEndpoints,
  ...financialReportEndpoints,
  ...glAccountEndpoints,
  ...joinRequestEndpoints,
  ...ledgerEndpoints,
  ...letterEndpoints,
  ...letterSettingsEndpoints,
  ...mailingEndpoints,
  ...meetingEndpoints,
  ...agendaItemEndpoints,
  ...motionEndpoints,
  ...minutesEndpoints,
  ...meetingNoticeEndpoints,
  ...memberEndpoints,
  ...archivingEndpoints,
  ...noticeEndpoints,
  ...hearingEndpoints,
  ...ownerViolationEndpoints,
  ...notificationEndpoints,
  ...offlinePaymentEndpoints,
  ...onlinePaymentEndpoints,
  ...otherIncomeEndpoints,
  ...ownerBudgetEndpoints,
  ...payLinkEndpoints,
  ...paymentMoveEndpoints,
  ...processorTransactionEndpoints,
  ...proxyEndpoints,
  ...reconciliationEndpoints,
  ...reminderEndpoints,
  ...requestEndpoints,
  ...resaleStatementEndpoints,
  ...rosterImportEndpoints,
  ...shareEndpoints,
  ...specialAssessmentEndpoints,
  ...statementEndpoints,
  ...unitNoteEndpoints,
  ...unitRemovalEndpoints,
  ...unitTransferEndpoints,
  ...unitEndpoints,
  ...vendorEndpoints,
  ...yearEndEndpoints,
  ...violationEndpoints,
  ...voterRollEndpoints,
};
