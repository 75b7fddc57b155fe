import {
  ALL_CLEAR_MESSAGE,
  DAILY_REPORT_TIME,
  formatCount,
  formatInstant,
  formatTimeOfDay,
  type BoardDashboard,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { ReportHeadline } from '../../../components/daily-reports/ReportHeadline';
import { ReportItemRow } from '../../../components/daily-reports/ReportItemRow';
import { useMembership } from '../../../session/contexts';
import { IconTile, Row, RowGroup, Text, TextButton, Touchable } from '../../../ui';
import { hasOpenItems, needsAttention } from './board-totals';
import { EMPTY_DASHBOARD_MESSAGE } from './RowSection';
import { useBoardTabs } from './use-board-tabs';

interface MessageCardProps {
  title: string;
  subtitle?: string;
  caption: string;
  onPress: () => void;
}

function MessageCard({ caption, ...rowProps }: MessageCardProps): ReactNode {
  return (
    <RowGroup>
      <Row leading={<IconTile icon={Sun} tone="primary" />} {...rowProps}>
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      </Row>
    </RowGroup>
  );
}

export function DailyReportCard({ dashboard }: { dashboard: BoardDashboard }): ReactNode {
  const { dailyReport: report, openRequestCounts } = dashboard;
  const navigation = useNavigation();
  const { timeZone } = useMembership();
  const { openRequests } = useBoardTabs();
  if (report === null) {
    return (
      <MessageCard
        title={hasOpenItems(dashboard) ? 'No report yet.' : ALL_CLEAR_MESSAGE}
        caption={`Your daily report arrives at ${formatTimeOfDay(DAILY_REPORT_TIME)}.`}
        onPress={() => navigation.navigate('DailyReports')}
      />
    );
  }

  const caption = `Daily report · ${formatInstant(report.updatedAt, timeZone, 'time')}`;
  const openReport = (): void => navigation.navigate('DailyReport', { reportId: report.id });
  // The report omits a request from its second day to its seventh, even if nobody has answered it.
  if (report.itemCount === 0 && openRequestCounts.submitted > 0) {
    return (
      <MessageCard
        title="Nothing new today."
        subtitle={`${formatCount(openRequestCounts.submitted, 'request is', 'requests are')} still waiting.`}
        caption={caption}
        onPress={openRequests}
      />
    );
  }
  if (report.itemCount === 0) {
    return (
      <MessageCard
        title={ALL_CLEAR_MESSAGE}
        subtitle={needsAttention(dashboard) ? undefined : EMPTY_DASHBOARD_MESSAGE}
        caption={caption}
        onPress={openReport}
      />
    );
  }
  return (
    <RowGroup>
      <Touchable onPress={openReport}>
        <ReportHeadline report={report} caption={caption} />
      </Touchable>
      {report.items.map((item) => (
        <ReportItemRow key={item.id} item={item} />
      ))}
      <TextButton label="See the full report" onPress={openReport} />
    </RowGroup>
  );
}
