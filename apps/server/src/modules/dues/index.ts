export { runBulkOperation } from './bulk-operations';
export { postScheduledDues, runDuesJob } from './dues-job';
export { runLateFeeJob } from './late-fee-job';
export { buildDuesCharge, listDuesInPeriod, postDuesForPeriod } from './posting';
export { duesRoutes } from './routes';
