export {
  getBalanceCents,
  getOverdueTotals,
  listMonthlyCollections,
  listOverdueAccounts,
  selectAccountBalances,
  selectBalanceCents,
  selectOverdueCharges,
} from './balances';
export { notifyOfCharges } from './charge-notifications';
export { reversePayment, voidLedgerEntry } from './corrections';
export {
  getLedgerEntry,
  hasOutstandingAmount,
  LEDGER_ENTRY_COLUMNS,
  listOpenCharges,
  selectBilledPeriods,
  toLedgerEntry,
} from './entries';
export { getLedgerEntryDetail, listLedgerItems, selectVoidedByName } from './history';
export { restartGracePeriod } from './late-fee-reviews';
export { postCharges, postCredits, postPayment, type NewCharge } from './posting';
export { ledgerRoutes } from './routes';
export { auditReversal, voidAndAuditEntry } from './service';
export { getVoidedLateFeeCents, voidLateFeesForTimelyPayment } from './timely-payments';
