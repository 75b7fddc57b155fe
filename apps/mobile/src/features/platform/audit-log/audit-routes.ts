import type { AuditEvent } from '@hoa/contract';
import type { StackRoute } from '../../../navigation/link-action';

/** Returns the screen that shows the record of an event. */
export function getAuditRoute({ type, id, unit }: NonNullable<AuditEvent['record']>): StackRoute | null {
  const routes: Record<typeof type, StackRoute | null> = {
    announcement: { name: 'Announcement', params: { announcementId: id } },
    application: { name: 'Application', params: { applicationId: id } },
    bank_account: { name: 'BankAccount', params: { bankAccountId: id } },
    bank_transfer: { name: 'BankTransfer', params: { bankTransferId: id } },
    billing_settings: { name: 'BillingSettings', params: undefined },
    board: { name: 'Board', params: undefined },
    budget: { name: 'Budget', params: { fiscalYear: Number(id) } },
    bulk_charges: { name: 'BulkCharges', params: undefined },
    closed_month: { name: 'ClosedMonth', params: { closedMonthId: id } },
    community: { name: 'Community', params: undefined },
    deadline: { name: 'Deadline', params: { deadlineId: id } },
    debt_collection: unit && { name: 'DebtCollection', params: { unitId: unit.id, ownershipId: id } },
    deposit: { name: 'Deposit', params: { depositId: id } },
    document: { name: 'Document', params: { documentId: id } },
    dues_change: { name: 'DuesChange', params: { duesChangeId: id } },
    election: { name: 'Election', params: { electionId: id } },
    expense: { name: 'Expense', params: { expenseId: id } },
    gl_accounts: { name: 'Categories', params: undefined },
    ledger: unit && { name: 'Ledger', params: { unitId: unit.id, ownershipId: id } },
    ledger_entry: { name: 'LedgerEntry', params: { entryId: id } },
    letter: { name: 'Letter', params: { letterId: id } },
    letter_wordings: { name: 'LetterKinds', params: undefined },
    mailings: { name: 'Mailings', params: undefined },
    meeting: { name: 'Meeting', params: { meetingId: id } },
    members: { name: 'Members', params: undefined },
    online_payments: { name: 'OnlinePayments', params: undefined },
    other_income: { name: 'OtherIncome', params: { otherIncomeId: id } },
    payment_plan: { name: 'PaymentPlan', params: { planId: id } },
    processor_transaction: { name: 'ProcessorTransaction', params: { processorTransactionId: id } },
    reconciliation: { name: 'Reconciliation', params: { reconciliationId: id } },
    resale_statements: unit && {
      name: 'ResaleStatements',
      params: { unitId: unit.id, unitLabel: unit.label },
    },
    saved_rules: { name: 'SavedRules', params: undefined },
    special_assessment: { name: 'SpecialAssessment', params: { specialAssessmentId: id } },
    starting_balances: { name: 'StartingBalances', params: undefined },
    state_limits: { name: 'StateLimits', params: undefined },
    unit: { name: 'Unit', params: { unitId: id } },
    vendor: { name: 'Vendor', params: { vendorId: id } },
    violation: { name: 'Violation', params: { violationId: id } },
  };
  return routes[type];
}
