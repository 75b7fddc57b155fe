import { DailyReportScreen } from '../../features/governance/daily-reports/DailyReportScreen';
import { DailyReportsScreen } from '../../features/governance/daily-reports/DailyReportsScreen';
import { Stack } from '../stack';

export type DailyReportRoutes = {
  DailyReport: { reportId: string };
  DailyReports: undefined;
};

export const dailyReportScreens = (
  <>
    <Stack.Screen name="DailyReport" component={DailyReportScreen} options={{ title: 'Daily report' }} />
    <Stack.Screen name="DailyReports" component={DailyReportsScreen} options={{ title: 'Daily reports' }} />
  </>
);
