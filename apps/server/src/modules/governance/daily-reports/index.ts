export { runDailyReportJob } from './daily-report-job';
export { getOpenRecords, type OpenRecords } from './open-records';
export { findLatestReport } from './queries';
