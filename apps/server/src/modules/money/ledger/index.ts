export { allocateOpenCredits, selectCreditForDueCharges } from './allocations';
export {
  getBalanceCents,
  getOverdueTotals,
  listMonthlyCollections,
  listOverdueOwnerships,
  selectBalanceCents,
  selectBalanceStatus,
  selectCreditCents,
  selectOverdueCharges,
  selectOwnershipBalances,
} from './balances';
export { notifyOfCharges } from './charge-notifications';
export {
  auditReversal,
  moveLedgerEntry,
  reinstatePayment,
  reversePayment,
  voidAndAuditEntry,
  voidLedgerEntries,
  type NewReversal,
} from './corrections';
export {
  getLedgerEntry,
  hasOutstandingAmount,
  isMovablePayment,
  LEDGER_ENTRY_COLUMNS,
  listChargesDueAfter,
  listOpenCharges,
  listRelatedEntries,
  lockOwnershipOfEntry,
  selectBilledPeriods,
  selectOpenCharges,
  toLedgerEntry,
  type LaterCharge,
  type OpenChargeRow,
  type StoredLedgerEntry,
} from './entries';
export {
  markPeriodsBillable,
  setBulkChargeId,
  setChargeDueDate,
  restoreCharges,
  type EntryMove,
} from './entry-writes';
export { listLedgerItems, selectVoidedByName } from './history';
export { forecastLateFees } from './late-fee-forecast';
export { listLateFeeDecisions, recordLateFeeChange } from './late-fee-inputs';
export {
  extendGracePeriods,
  restartGracePeriod,
  scheduleFeeReviewsSince,
  selectDuesToReview,
} from './late-fee-reviews';
export { applyLateFees, getPendingLateFeeCents, getVoidedLateFeeCents } from './late-fees';
export { buildReversalNotification } from './notifications';
export { activePlanTerms, bankruptcyDate, findBankruptcyDate, selectIsOnHold } from './plans-and-holds';
export {
  postCharges,
  postCredits,
  postPayment,
  type NewCharge,
  type NewCredit,
  type NewPayment,
} from './posting';
export { measureLedgerChange, previewLedgerChange, startLedgerMeasurement } from './previews';
export { markChargesProcessing, unmarkProcessingCharges } from './processing-charges';
export { reallocateMoney } from './reallocation';
