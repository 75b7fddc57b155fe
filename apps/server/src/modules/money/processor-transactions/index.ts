export { postProcessorHistory } from './postings';
export { findProcessorSummary, selectUnreviewedTransactions } from './queries';
export { runProcessorSyncJob } from './sync-job';
