export {
  createProcessorActor,
  isConclusiveAttempt,
  movePaymentWithAttempt,
  selectProcessingPaymentCents,
} from './attempts';
export { debitSavedMethod, recordRejectedDebit, type NewDebit } from './debits';
export { createHostedPayment, findHostedPaymentResult, type HostedPaymentResult } from './hosted-payments';
export { assertOwnCharges, describeDuplicateCheck, insertOfflinePayment } from './offline-payments';
export {
  findProcessorAccount,
  getActiveProcessorAccount,
  getPaymentProcessor,
  refreshProcessorAccount,
} from './processor-accounts';
export { issueReceipt } from './receipts';
export { reconcilePaymentEvent, runPaymentReconciliationJob } from './reconciliation-job';
export { recoverMissingPayments } from './recovery';
export { getBalanceOverview, listUnsettledPayments } from './unsettled-payments';
