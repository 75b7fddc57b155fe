import { camelCase } from 'es-toolkit';
import { expect, test } from 'vitest';
import { CSV_EXPORTS } from '../../../src/modules/platform/exports';
import { createTestServer } from '../../support';

/** Each community-owned table that has no CSV file of its own, with the reason. */
const TABLES_WITHOUT_CSV = {
  announcementDeliveries: 'Joined into Announcements.csv',
  dailyReportItems: 'Joined into Daily reports.csv',
  files: 'Exported as the files themselves',
  letterPhotos: "Contained in the letter's PDF",
  letterMailings: 'Joined into Mailings.csv',
  notices: 'Joined into Notices.csv',
  refundRequests: 'A completed refund is a reversal in Ledger.csv',
  receipts: 'Each repeats a payment in Ledger.csv',
  autopayExceptions: 'Prevents duplicate e-mails',
  paymentAccounts: 'Holds only a processor reference and its status',
  paymentSettings: 'The activity log has each change of the payment methods',
  closedMonths: "Each has a treasurer's report, which Closed months.csv lists",
  processorSyncs: "How far the processor's activity has been read",
  notificationDeliveries: 'The mail and push log; Announcements.csv has its totals',
  heldNotifications: 'E-mails that wait for the daily limit',
  emailLimitExemptions: 'Marks a community without a daily e-mail limit',
  notificationPreferences: "Each person's private settings",
  letterReads: "Unread badges; the violation's history has the read event",
  joinOutcomes: 'Explains a late decision; Activity has each decision',
  memberRemovals: 'Holds only hashes of e-mail addresses',
  bulkCharges: 'Each groups entries of Ledger.csv, which has its id',
  bankImports: 'The activity log has each import',
  bankMatches: 'Joined into Lines from the bank.csv',
  clearedLines: 'Joined into Journal.csv',
  journalEntries: 'Joined into Journal.csv',
  monthlyTotals: 'Sums of Journal.csv',
  receivableTotals: 'Sums of Journal.csv',
  duesChanges: 'Joined into Dues changes.csv',
  assessmentInstallments: 'Joined into Assessment installments.csv',
  bulkOperations: 'Idempotency keys',
  communityCounters: 'The next receipt and notice numbers',
  lateFeePauses: 'The activity log has each change of the late fee',
  lateFeeReminders: 'Prevents duplicate reminders',
  latestReminders: 'Prevents duplicate reminders',
  linkRevocations: 'Ends old pay and letter links',
  holderCheckIns: 'Joined into Voter lists.csv',
  proxies: 'Joined into Voter lists.csv',
  voterRolls: 'Joined into Voter lists.csv',
  meetingNotices: 'Each notice is exported as its letters',
  tenantConfirmations: 'The activity log has the confirmation',
  setupDismissals: 'Hides the setup checklist',
};

test('every community-owned table is exported or listed with a reason', async () => {
  const { context } = await createTestServer();
  const tables = await context.database.introspection.getTables();

  const ownedTableNames = tables
    .filter(({ columns }) => columns.some((column) => column.name === 'community_id'))
    .map((table) => camelCase(table.name));

  const coveredTableNames = [...CSV_EXPORTS.map(({ table }) => table), ...Object.keys(TABLES_WITHOUT_CSV)];
  expect([...new Set(coveredTableNames)].sort()).toEqual(['communities', ...ownedTableNames].sort());
});
