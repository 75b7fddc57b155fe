import { accountingScreens, type AccountingRoutes } from './accounting';
import { announcementScreens, type AnnouncementRoutes } from './announcements';
import { applicationScreens, type ApplicationRoutes } from './applications';
import { activityScreens, type ActivityRoutes } from './audit-log';
import { bankFileScreens, type BankFileRoutes } from './bank-files';
import { bankRecordScreens, type BankRecordRoutes } from './bank-records';
import { budgetScreens, type BudgetRoutes } from './budgets';
import { closedMonthScreens, type ClosedMonthRoutes } from './closed-months';
import { communityScreens, type CommunityRoutes } from './communities';
import { dailyReportScreens, type DailyReportRoutes } from './daily-reports';
import { dashboardScreens, type DashboardRoutes } from './dashboards';
import { debtCollectionScreens, type DebtCollectionRoutes } from './debt-collections';
import { deadlineScreens, type DeadlineRoutes } from './deadlines';
import { documentScreens, type DocumentRoutes } from './documents';
import { billingScreens, type BillingRoutes } from './dues';
import { electionScreens, type ElectionRoutes } from './elections';
import { eventScreens, type EventRoutes } from './events';
import { financialReportScreens, type FinancialReportRoutes } from './financial-reports';
import { ledgerScreens, type LedgerRoutes } from './ledger';
import { letterScreens, type LetterRoutes } from './letters';
import { meetingScreens, type MeetingRoutes } from './meetings';
import { memberScreens, type MemberRoutes } from './members';
import { notificationScreens, type NotificationRoutes } from './notifications';
import { paymentScreens, type PaymentRoutes } from './payments';
import { reminderScreens, type ReminderRoutes } from './reminders';
import { requestScreens, type RequestRoutes } from './requests';
import { resaleStatementScreens, type ResaleStatementRoutes } from './resale-statements';
import { rosterImportScreens, type RosterImportRoutes } from './roster-import';
import { specialAssessmentScreens, type SpecialAssessmentRoutes } from './special-assessments';
import { reportScreens, type ReportRoutes } from './statements';
import { unitTransferScreens, type UnitTransferRoutes } from './unit-transfers';
import { unitScreens, type UnitRoutes } from './units';
import { violationScreens, type ViolationRoutes } from './violations';

export type MembershipRoutes = AccountingRoutes &
  ActivityRoutes &
  AnnouncementRoutes &
  ApplicationRoutes &
  BankFileRoutes &
  BankRecordRoutes &
  BillingRoutes &
  ClosedMonthRoutes &
  BudgetRoutes &
  CommunityRoutes &
  DailyReportRoutes &
  DashboardRoutes &
  DebtCollectionRoutes &
  DeadlineRoutes &
  DocumentRoutes &
  ElectionRoutes &
  EventRoutes &
  FinancialReportRoutes &
  LedgerRoutes &
  LetterRoutes &
  MeetingRoutes &
  MemberRoutes &
  NotificationRoutes &
  PaymentRoutes &
  ReminderRoutes &
  ReportRoutes &
  RequestRoutes &
  ResaleStatementRoutes &
  RosterImportRoutes &
  SpecialAssessmentRoutes &
  UnitTransferRoutes &
  UnitRoutes &
  ViolationRoutes;

/** The screens that need an active membership. */
export const membershipScreens = (
  <>
    {accountingScreens}
    {activityScreens}
    {announcementScreens}
    {applicationScreens}
    {bankFileScreens}
    {bankRecordScreens}
    {billingScreens}
    {budgetScreens}
    {closedMonthScreens}
    {communityScreens}
    {dailyReportScreens}
    {dashboardScreens}
    {debtCollectionScreens}
    {deadlineScreens}
    {documentScreens}
    {electionScreens}
    {eventScreens}
    {financialReportScreens}
    {ledgerScreens}
    {letterScreens}
    {meetingScreens}
    {memberScreens}
    {notificationScreens}
    {paymentScreens}
    {reminderScreens}
    {reportScreens}
    {requestScreens}
    {resaleStatementScreens}
    {rosterImportScreens}
    {specialAssessmentScreens}
    {unitTransferScreens}
    {unitScreens}
    {violationScreens}
  </>
);
