import {
  endpoints,
  formatDate,
  formatInstant,
  formatNumber,
  getCalendarDate,
  type DailyReport,
  type DailyReportItemKind,
} from '@hoa/contract';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { useEndpointPages } from '../../../api/hooks';
import { ReportHeadline } from '../../../components/daily-reports/ReportHeadline';
import { ReportItemRow } from '../../../components/daily-reports/ReportItemRow';
import { DashboardSkeleton } from '../../../components/screens/DashboardSkeleton';
import { ListScreen } from '../../../components/screens/ListScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { useMembership } from '../../../session/contexts';
import {
  Card,
  EmptyState,
  HeaderButton,
  HeaderRight,
  HStack,
  ProgressBar,
  RowGroup,
  Text,
} from '../../../ui';
import { RebuildButton } from './RebuildButton';

const SECTION_TITLES: Record<DailyReportItemKind, string> = {
  meeting: "Owners' meetings",
  election: 'Votes to finish',
  hearing: 'Hearings',
  fix_reported: 'Reported as fixed',
  cure_passed: 'Fix-by date passed',
  application: 'Applications to decide',
  overdue_account: 'Overdue accounts',
  old_request: 'Requests open over a week',
  notice_to_mail: 'Notices to mail',
  letters_to_mail: 'Other mail',
  undeposited_payments: 'To take to the bank',
  join_request: 'Waiting to join',
  month_to_close: 'Month to close',
  report_to_review: 'Report to review',
  processor_review: 'From Stripe',
  deadline_passed: 'Late deadlines',
  deadline_due: 'Deadlines coming up',
  cure_due: 'Fix-by date coming up',
  new_request: 'New requests',
  event: 'Events in the next week',
};

function ReportSummary({ report }: { report: DailyReport }): ReactNode {
  const { timeZone } = useMembership();
  const { itemCount, pendingCount, updatedAt } = report;
  const timeStyle = getCalendarDate(updatedAt, timeZone) === report.date ? 'time' : 'shortDateTime';
  const doneCount = itemCount - pendingCount;
  return (
    <RowGroup>
      <ReportHeadline report={report} caption={formatDate(report.date, 'full')} />
      <Card>
        <HStack gap="sm" justify="space-between" canWrap>
          <Text variant="caption" color="textMuted">
            As of {formatInstant(updatedAt, timeZone, timeStyle)}
          </Text>
          {itemCount > 0 && (
            <Text variant="caption" color="textMuted">
              {formatNumber(doneCount)} of {formatNumber(itemCount)} done
            </Text>
          )}
        </HStack>
        {itemCount > 0 && <ProgressBar label="Items done" fraction={doneCount / itemCount} />}
      </Card>
    </RowGroup>
  );
}

export function DailyReportScreen({ navigation, route }: ScreenProps<'DailyReport'>): ReactNode {
  const { today } = useMembership();
  const query = useEndpointPages(endpoints.getDailyReport, route.params);
  const report = query.data?.[0];
  return (
    <>
      <HeaderRight>
        <HeaderButton
          label="Earlier"
          onPress={() => navigation.navigate('DailyReports', undefined, { pop: true })}
        />
      </HeaderRight>
      <ListScreen
        query={query}
        subject="the daily report"
        skeleton={<DashboardSkeleton />}
        renderSummary={(firstPage) => <ReportSummary report={firstPage} />}
        renderItem={(item) => <ReportItemRow item={item} />}
        getSectionTitle={(item) => SECTION_TITLES[item.kind]}
        emptyState={
          <EmptyState
            icon={Sun}
            title="Nothing to report."
            message="Requests, deadlines, late accounts and events will show up here."
          />
        }
        footer={report && <RebuildButton label={report.date < today ? undefined : 'Refresh'} />}
      />
    </>
  );
}
