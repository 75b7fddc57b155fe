import { ReportsScreen } from '../../features/money/statements/ReportsScreen';
import { StatementScreen } from '../../features/money/statements/StatementScreen';
import { Stack } from '../stack';

export type ReportRoutes = {
  Reports: { reportName: 'aging' | 'payments' } | undefined;
  Statement: { unitId: string; ownershipId?: string };
};

export const reportScreens = (
  <>
    <Stack.Screen name="Reports" component={ReportsScreen} options={{ title: 'Reports' }} />
    <Stack.Screen name="Statement" component={StatementScreen} options={{ title: 'Statement' }} />
  </>
);
