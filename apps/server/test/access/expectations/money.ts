import { allow, BOARD, OWNER, OWNER_AND_BOARD } from './audiences';

const reason = 'Entered twice';
const amountCents = 1000;

const buildDateRange = ({ today }) => ({ startDate: '2027-01-01', endDate: today });
const buildOwnershipFields = ({ ownershipId }) => ({ ownershipId });
const buildStatementFields = (records) => ({ ...buildDateRange(records), ...buildOwnershipFields(records) });

export const moneyExpectations = {
  getLedger: allow(OWNER_AND_BOARD, ({ formerOwnershipId }) => ({ ownershipId: formerOwnershipId })),
  getLedgerEntry: allow(OWNER_AND_BOARD),
  createCredit: allow(BOARD, ({ ownershipId }) => ({ ownershipId, amountCents, reason })),
  voidLedgerEntry: allow(BOARD, ({ chargeId }) => ({ entryId: chargeId, reason, shouldVoidLateFee: true })),
  reversePayment: allow(BOARD, ({ checkId }) => ({
    entryId: checkId,
    reason,
    amountCents,
    bankFeeCents: 1200,
  })),

  getDuesProposal: allow(BOARD),
  createCharge: allow(BOARD, ({ today }) => ({ type: 'dues', amountCents, dueDate: today, memo: 'March' })),
  getOfflinePaymentProposal: allow(BOARD, buildOwnershipFields),
  recordOfflinePayment: allow(BOARD, ({ ownershipId, chargeId, today }) => ({
    ownershipId,
    amountCents,
    receivedOn: today,
    paymentMethod: 'check',
    checkNumber: '1042',
    memo: 'March',
    chargeIds: [chargeId],
  })),
  getBillingSettings: allow(BOARD),
  updateBillingSettings: allow(BOARD, () => ({
    dueDay: 5,
    billingPeriodMonths: 3,
    lateFeeCents: 3000,
    gracePeriodDays: 10,
    shouldProrateDues: true,
  })),
  createBulkDuesChange: allow(BOARD, ({ unitId }) => ({
    selection: { type: 'units', unitIds: [unitId] },
    change: { type: 'increase', basisPoints: 500 },
  })),
  createBulkCharge: allow(BOARD, ({ unitId, today }) => ({
    selection: { type: 'units', unitIds: [unitId] },
    memo: 'New roof',
    amountCents,
    dueDate: today,
  })),

  getCheckout: allow(OWNER_AND_BOARD),
  createPayment: allow(OWNER_AND_BOARD, ({ chargeId }) => ({ chargeIds: [chargeId], amountCents })),
  confirmPayment: allow(OWNER_AND_BOARD),
  getReceiptPdf: allow(OWNER_AND_BOARD),
  refundPayment: allow(BOARD, ({ chargeId }) => ({ amountCents, reason, voidChargeIds: [chargeId] })),
  getPaymentAccount: allow(BOARD),
  createOnboardingLink: allow(BOARD),

  getAutopay: allow(OWNER_AND_BOARD),
  createAutopaySetup: allow(OWNER),
  enableAutopay: allow(OWNER, ({ setupRef }) => ({ setupRef })),
  disableAutopay: allow(OWNER_AND_BOARD),

  listReminderAccounts: allow(BOARD),
  remindAllUnits: allow(BOARD),
  remindUnit: allow(BOARD, buildOwnershipFields),

  getStatement: allow(OWNER_AND_BOARD, buildStatementFields),
  downloadStatement: allow(OWNER_AND_BOARD, buildStatementFields),
  downloadOwingStatements: allow(BOARD),
  getAgingReport: allow(BOARD),
  downloadAgingReport: allow(BOARD),
  getPaymentReport: allow(BOARD, buildDateRange),
  downloadPaymentReport: allow(BOARD, (records) => ({ ...buildDateRange(records), paymentMethod: 'check' })),
};
