import {
  endpoints,
  formatCents,
  formatDate,
  formatMonth,
  getMonthRange,
  type ClosedMonthSummary,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useEndpointPages, useEndpointQuery } from '../../../api/hooks';
import { hasData } from '../../../api/query-state';
import { BadgeRow } from '../../../components/rows/BadgeRow';
import { ListScreen } from '../../../components/screens/ListScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { Button, EmptyState } from '../../../ui';

function ClosedMonthRow({ closedMonth }: { closedMonth: ClosedMonthSummary }): ReactNode {
  const { navigate } = useNavigation();
  const { id, month, figures, review } = closedMonth;
  return (
    <BadgeRow
      icon={FileText}
      title={formatMonth(month)}
      subtitle={`${formatCents(figures.bank.totalCents)} in the bank`}
      badge={review === null ? { label: 'Not reviewed', tone: 'warning' } : undefined}
      onPress={() => navigate('ClosedMonth', { closedMonthId: id })}
    />
  );
}

export function ClosedMonthsScreen({ navigation }: ScreenProps<'ClosedMonths'>): ReactNode {
  const query = useEndpointPages(endpoints.listClosedMonths, {});
  const openMonth = useEndpointQuery(endpoints.getOpenMonth, {}).data;
  return (
    <ListScreen
      query={query}
      subject="the reports"
      getSectionTitle={({ month }) => formatDate(getMonthRange(month).startDate, 'year')}
      renderItem={(closedMonth) => <ClosedMonthRow closedMonth={closedMonth} />}
      emptyState={
        <EmptyState
          icon={FileText}
          title="No reports yet."
          message="When a month ends, check it against the bank and close it. That makes its report."
        />
      }
      footer={
        hasData(query) &&
        openMonth?.hasEnded && (
          <Button
            label={`Close ${formatMonth(openMonth.month)}`}
            onPress={() => navigation.navigate('CloseMonth')}
          />
        )
      }
    />
  );
}
