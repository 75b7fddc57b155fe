import type { CalendarMonth, ClosedMonth } from '@hoa/contract';
import { ClosedMonthScreen } from '../../features/money/closed-months/ClosedMonthScreen';
import { ClosedMonthsScreen } from '../../features/money/closed-months/ClosedMonthsScreen';
import { CloseMonthScreen } from '../../features/money/closed-months/CloseMonthScreen';
import { OwnerReportsScreen } from '../../features/money/closed-months/OwnerReportsScreen';
import { ReopenMonthScreen } from '../../features/money/closed-months/ReopenMonthScreen';
import { ReviewMonthScreen } from '../../features/money/closed-months/ReviewMonthScreen';
import { getFormOptions } from '../form-options';
import { Stack } from '../stack';

export type ClosedMonthRoutes = {
  CloseMonth: undefined;
  ClosedMonths: undefined;
  ClosedMonth: { closedMonthId: string };
  ReviewMonth: { closedMonth: ClosedMonth };
  ReopenMonth: { closedMonthId: string; month: CalendarMonth };
  OwnerReports: undefined;
};

export const closedMonthScreens = (
  <>
    <Stack.Screen name="CloseMonth" component={CloseMonthScreen} options={{ title: 'Close the month' }} />
    <Stack.Screen
      name="ClosedMonths"
      component={ClosedMonthsScreen}
      options={{ title: "Treasurer's reports" }}
    />
    <Stack.Screen name="ClosedMonth" component={ClosedMonthScreen} />
    <Stack.Screen name="ReviewMonth" component={ReviewMonthScreen} options={getFormOptions('Second look')} />
    <Stack.Screen
      name="ReopenMonth"
      component={ReopenMonthScreen}
      options={getFormOptions('Reopen a month')}
    />
    <Stack.Screen name="OwnerReports" component={OwnerReportsScreen} options={{ title: 'Where dues go' }} />
  </>
);
