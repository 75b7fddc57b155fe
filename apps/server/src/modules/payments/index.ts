export {
  acceptsOnlinePayments,
  findProcessorAccount,
  getActiveProcessorAccount,
  getPaymentProcessor,
  refreshProcessorAccount,
} from './accounts';
export {
  createProcessorActor,
  isConclusiveAttempt,
  movePaymentWithAttempt,
  selectProcessingPaymentCents,
} from './attempts';
export { debitSavedMethod, recordRejectedDebit, type NewDebit } from './debits';
export { issueReceipt } from './receipts';
export { reconcilePaymentEvent, runPaymentReconciliationJob } from './reconciliation-job';
export { recoverMissingPayments } from './recovery';
export { paymentRoutes } from './routes';
export { listUnsettledPayments } from './unsettled-payments';
