export { runDuesJob } from './dues-job';
export { runLateFeeJob } from './late-fee-job';
export { buildDuesCharge, postDuesForPeriod } from './posting';
export { duesRoutes } from './routes';
