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
  listEarlyPostedDues,
  listPendingBills,
  listSentBillIds,
  selectPendingBill,
  type PendingBill,
} from './queries';
