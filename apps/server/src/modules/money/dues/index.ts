export { postBulkCharge } from './bulk-charge-records';
export { postScheduledDues, runDuesJob } from './dues-job';
export { runLateFeeJob } from './late-fee-job';
export { buildDuesCharge, listDuesInPeriod, postDuesRun, postMissedDues, type DuesCharge } from './posting';
export { voidPayment } from './voiding';
