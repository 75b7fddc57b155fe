export { acceptsOnlinePayments, getActiveAccountRef } from './accounts';
export { hasAutopayAttempt, selectProcessingPaymentCents } from './attempts';
export { collectDues, type DuesCollection } from './dues-collection';
export { enqueueReceipt } from './receipts';
export { runPaymentReconciliationJob } from './reconciliation-job';
export { paymentRoutes } from './routes';
