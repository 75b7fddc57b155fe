export { findBilledDues, postBilledDuesPaidBy, toBilledDues } from './early-payment';
export {
  getManualLedger,
  getPayableLedger,
  isAutopayActive,
  listPayableLedgers,
  selectPayableLedger,
  toManualLedger,
  type PayableLedgerRow,
} from './payable-ledgers';
export {
  findBilledPeriod,
  findUnpostedBill,
  insertBills,
  listBilledChargeIds,
  listEarlyPostedDues,
  listPendingBills,
  selectPendingBill,
  type PendingBill,
} from './queries';
