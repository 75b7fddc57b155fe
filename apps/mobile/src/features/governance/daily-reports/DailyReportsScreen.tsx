import {
  ALL_CLEAR_MESSAGE,
  DAILY_REPORT_TIME,
  endpoints,
  formatCount,
  formatDate,
  formatTimeOfDay,
  type DailyReportSummary,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactNode } from 'react';
import { useEndpointPages } from '../../../api/hooks';
import { ListScreen } from '../../../components/screens/ListScreen';
import { useMembership } from '../../../session/contexts';
import { EmptyState, IconTile, Row } from '../../../ui';
import { RebuildButton } from './RebuildButton';

function ReportRow({ report: { id, date, itemCount } }: { report: DailyReportSummary }): ReactNode {
  const navigation = useNavigation();
  const isToday = date === useMembership().today;
  return (
    <Row
      title={isToday ? 'Today' : formatDate(date, 'weekday')}
      subtitle={itemCount === 0 ? ALL_CLEAR_MESSAGE : formatCount(itemCount, 'item')}
      leading={<IconTile icon={Sunrise} tone={isToday ? 'primary' : 'neutral'} />}
      onPress={() => navigation.navigate('DailyReport', { reportId: id })}
    />
  );
}

export function DailyReportsScreen(): ReactNode {
  const query = useEndpointPages(endpoints.listDailyReports, {});
  return (
    <ListScreen
      query={query}
      subject="the daily reports"
      renderItem={(report) => <ReportRow report={report} />}
      getSectionTitle={(report) => formatDate(report.date, 'monthYear')}
      emptyState={
        <EmptyState
          icon={Sunrise}
          title="No reports yet."
          message={`Every morning at ${formatTimeOfDay(DAILY_REPORT_TIME)}, the board gets a list of what needs attention.`}
        />
      }
      footer={query.data?.[0].items.length === 0 && <RebuildButton />}
    />
  );
}
