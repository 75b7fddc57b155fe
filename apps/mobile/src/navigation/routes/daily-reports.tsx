import { DailyReportScreen } from '../../features/daily-reports/DailyReportScreen';
import { Stack } from '../stack';

export type DailyReportRoutes = {
  DailyReport: { reportId: string } | undefined;
};

export const dailyReportScreens = (
  <>
    <Stack.Screen name="DailyReport" component={DailyReportScreen} options={{ title: 'Daily report' }} />
  </>
);
