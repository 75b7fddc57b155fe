export { paymentRoutes } from './routes';
export { runPaymentReconciliationJob } from './reconciliation-job';
