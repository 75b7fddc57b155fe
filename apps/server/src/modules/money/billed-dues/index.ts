export {
  findBilledDues,
  getPayableLedger,
  listPayableLedgers,
  postBilledDuesPaidBy,
  toBilledDues,
} from './early-payment';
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
