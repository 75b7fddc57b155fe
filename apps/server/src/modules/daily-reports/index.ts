export { dailyReportRoutes } from './routes';
export { runDailyReportJob } from './daily-report-job';
