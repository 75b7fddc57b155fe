export { postBulkCharge } from './bulk-charge-records';
export { listSelectedOwnerships, runBulkOperation } from './bulk-operations';
export { postScheduledDues, runDuesJob } from './dues-job';
export { runLateFeeJob } from './late-fee-job';
export { assertOwnCharges, describeDuplicateCheck } from './offline-payments';
export { buildDuesCharge, listDuesInPeriod, postDuesRun, postMissedDues, type DuesCharge } from './posting';
export { duesRoutes } from './routes';
