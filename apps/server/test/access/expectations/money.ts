import { allowCallers, BOARD, OWNER, OWNER_AND_BOARD } from './audiences';

const reason = 'Entered twice';
const amountCents = 1000;

const buildDateRange = ({ today }) => ({ startDate: '2027-01-01', endDate: today });
const buildOwnershipFields = ({ ownershipId }) => ({ ownershipId });
const buildStatementFields = (records) => ({ ...buildDateRange(records), ...buildOwnershipFields(records) });
const buildBulkDuesChange = ({ unitId }) => ({
  selection: { type: 'units', unitIds: [unitId] },
  change: { type: 'increase', basisPoints: 500 },
  effectiveDate: '2028-01-01',
  note: 'Insurance went up.',
});
const buildSpecialAssessment = ({ unitId, today }) => ({
  selection: { type: 'units', unitIds: [unitId] },
  memo: 'New roof',
  totalCents: amountCents,
  allocationMethod: 'equal',
  dueDates: [today, '2028-01-01'],
  isForReserves: true,
  note: 'The bids are under Documents.',
});
const buildBulkCharge = ({ unitId, today }) => ({
  selection: { type: 'units', unitIds: [unitId] },
  type: 'special_assessment',
  memo: 'New roof',
  amountCents,
  dueDate: today,
});

function buildMoveFields({ checkId, neighborUnitId, neighborOwnershipId }) {
  return { entryId: checkId, unitId: neighborUnitId, ownershipId: neighborOwnershipId };
}

export const moneyExpectations = {
  getLedger: allowCallers(OWNER_AND_BOARD, ({ formerOwnershipId }) => ({ ownershipId: formerOwnershipId })),
  getLedgerEntry: allowCallers(OWNER_AND_BOARD),
  createCredit: allowCallers(BOARD, ({ ownershipId }) => ({ ownershipId, amountCents, reason })),
  voidLedgerEntry: allowCallers(BOARD, ({ chargeId }) => ({
    entryId: chargeId,
    reason,
    shouldVoidLateFee: true,
    shouldForgivePeriod: true,
  })),
  previewCredit: allowCallers(BOARD, ({ ownershipId }) => ({ ownershipId, amountCents })),
  previewVoid: allowCallers(BOARD, ({ chargeId }) => ({
    entryId: chargeId,
    shouldVoidLateFee: true,
    shouldForgivePeriod: true,
  })),
  previewReversal: allowCallers(BOARD, ({ checkId }) => ({
    entryId: checkId,
    type: 'refund',
    amountCents,
    bankFeeCents: 1200,
    isStillOwed: false,
  })),
  reversePayment: allowCallers(BOARD, ({ checkId, bankAccountId, today }) => ({
    entryId: checkId,
    bankAccountId,
    bankDate: today,
    reason,
    amountCents,
    bankFeeCents: 1200,
    isStillOwed: false,
    refund: { paymentMethod: 'check', checkNumber: '2210' },
  })),

  previewPaymentMove: allowCallers(BOARD, buildMoveFields),
  movePayment: allowCallers(BOARD, (records) => ({ ...buildMoveFields(records), memo: 'March', reason })),

  listDuesChanges: allowCallers(BOARD),
  getDuesChange: allowCallers(BOARD),
  cancelDuesChange: allowCallers(BOARD, () => ({ reason })),

  previewSpecialAssessment: allowCallers(BOARD, buildSpecialAssessment),
  createSpecialAssessment: allowCallers(BOARD, buildSpecialAssessment),
  listSpecialAssessments: allowCallers(BOARD, () => ({ filter: 'upcoming' })),
  getSpecialAssessment: allowCallers(BOARD),
  updateSpecialAssessment: allowCallers(BOARD, () => ({ isForReserves: true })),
  previewAssessmentCancellation: allowCallers(BOARD, () => ({ shouldVoidPosted: true })),
  cancelSpecialAssessment: allowCallers(BOARD, () => ({ reason, shouldVoidPosted: true })),

  getDuesProposal: allowCallers(BOARD),
  createCharge: allowCallers(BOARD, ({ today, ownershipId, glAccountId }) => ({
    ownershipId,
    glAccountId,
    type: 'dues',
    amountCents,
    dueDate: today,
    memo: 'March',
  })),
  previewCharge: allowCallers(BOARD, ({ today, ownershipId }) => ({
    ownershipId,
    type: 'dues',
    amountCents,
    dueDate: today,
    memo: 'March',
  })),
  previewOfflinePayment: allowCallers(BOARD, ({ ownershipId, chargeId, today }) => ({
    ownershipId,
    amountCents,
    receivedOn: today,
    chargeIds: [chargeId],
  })),
  getOfflinePaymentProposal: allowCallers(BOARD, buildOwnershipFields),
  recordOfflinePayment: allowCallers(BOARD, ({ ownershipId, chargeId, today }) => ({
    ownershipId,
    amountCents,
    receivedOn: today,
    paymentMethod: 'check',
    checkNumber: '1042',
    shouldAllowDuplicate: false,
    memo: 'March',
    chargeIds: [chargeId],
  })),
  getBillingSettings: allowCallers(BOARD),
  updateBillingSettings: allowCallers(BOARD, () => ({
    dueDay: 5,
    billingPeriodMonths: 3,
    lateFeeCents: 3000,
    gracePeriodDays: 10,
    shouldProrateDues: true,
  })),
  previewBulkDuesChange: allowCallers(BOARD, buildBulkDuesChange),
  createBulkDuesChange: allowCallers(BOARD, buildBulkDuesChange),
  previewBulkCharge: allowCallers(BOARD, buildBulkCharge),
  createBulkCharge: allowCallers(BOARD, buildBulkCharge),
  listBulkCharges: allowCallers(BOARD),
  getBulkCharge: allowCallers(BOARD),
  previewBulkVoid: allowCallers(BOARD, () => ({ shouldForgivePeriod: false })),
  voidBulkCharge: allowCallers(BOARD, () => ({ reason, shouldForgivePeriod: false })),

  getCheckout: allowCallers(OWNER_AND_BOARD),
  createPayment: allowCallers(OWNER_AND_BOARD, ({ chargeId }) => ({
    chargeIds: [chargeId],
    amountCents,
    shouldReplaceOtherPayment: true,
  })),
  confirmPayment: allowCallers(OWNER_AND_BOARD),
  getReceipt: allowCallers(OWNER_AND_BOARD),
  getReceiptPdf: allowCallers(OWNER_AND_BOARD),
  refundPayment: allowCallers(BOARD, ({ chargeId }) => ({
    amountCents,
    reason,
    voidChargeIds: [chargeId],
    isStillOwed: false,
  })),
  getPaymentAccount: allowCallers(BOARD),
  createOnboardingLink: allowCallers(BOARD),
  setPaymentMethods: allowCallers(BOARD, () => ({ paymentMethods: ['card'] })),
  getPayLink: allowCallers(BOARD, buildOwnershipFields),
  resetLinks: allowCallers(BOARD, buildOwnershipFields),

  getAutopay: allowCallers(OWNER_AND_BOARD),
  createAutopaySetup: allowCallers(OWNER),
  enableAutopay: allowCallers(OWNER, ({ setupRef }) => ({ setupRef })),
  disableAutopay: allowCallers(OWNER_AND_BOARD),

  listReminderAccounts: allowCallers(BOARD),
  remindAllUnits: allowCallers(BOARD),
  remindUnit: allowCallers(BOARD, buildOwnershipFields),

  getStatement: allowCallers(OWNER_AND_BOARD, buildStatementFields),
  downloadStatement: allowCallers(OWNER_AND_BOARD, buildStatementFields),
  countPaperStatements: allowCallers(BOARD),
  downloadOwingStatements: allowCallers(BOARD, () => ({ isPaperOnly: false, isOneSided: false })),
  getAgingReport: allowCallers(BOARD),
  downloadAgingReport: allowCallers(BOARD),
  getPaymentReport: allowCallers(BOARD, buildDateRange),
  downloadPaymentReport: allowCallers(BOARD, (records) => ({
    ...buildDateRange(records),
    paymentMethod: 'check',
  })),
};
