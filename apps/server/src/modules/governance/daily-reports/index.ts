export { runDailyReportJob } from './daily-report-job';
export { findLatestReport } from './queries';
