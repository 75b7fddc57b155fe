export { findAdoptedBudgetReport } from './report';
export { buildBudgetReportBlocks } from './report-files';
