import {
  endpoints,
  formatCents,
  formatDate,
  formatDateRange,
  formatPaymentMethod,
  FUND_LABELS,
  joinDetails,
  type LineFilter,
  type ReportLine,
} from '@hoa/contract';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { useEndpointPages } from '../../../api/hooks';
import { useOpenJournalRecord } from '../../../components/accounting/journal-records';
import { ReportSkeleton } from '../../../components/reports/ReportSkeleton';
import { ReportTotal } from '../../../components/reports/ReportTotal';
import { ListScreen } from '../../../components/screens/ListScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { Card, DetailRow, EmptyState, Row, RowGroup, RowValue } from '../../../ui';

function describeFilter({ startDate, endDate, fund }: LineFilter): string {
  const dates =
    startDate === undefined
      ? `Through ${formatDate(endDate, 'medium')}`
      : formatDateRange({ startDate, endDate });
  return joinDetails([dates, fund && FUND_LABELS[fund]]);
}

function LineRow({ line }: { line: ReportLine }): ReactNode {
  const openRecord = useOpenJournalRecord();
  const { postedOn, checkNumber } = line;
  return (
    <Row
      title={line.title}
      subtitle={joinDetails([
        line.isReversal && 'Taken back',
        formatDate(postedOn, 'short'),
        checkNumber !== null && formatPaymentMethod('check', checkNumber),
        line.detail,
      ])}
      trailing={<RowValue value={formatCents(line.amountCents)} />}
      onPress={() => openRecord(line)}
    />
  );
}

export function ReportLinesScreen({ route }: ScreenProps<'ReportLines'>): ReactNode {
  const { title, filter, openingCents = 0, reserveAssessmentCents = 0 } = route.params;
  const query = useEndpointPages(endpoints.listReportLines, filter);
  return (
    <ListScreen
      query={query}
      subject="the records"
      skeleton={<ReportSkeleton summary="total" />}
      renderSummary={({ totalCents }) => (
        <RowGroup>
          <Card>
            <ReportTotal
              label={title}
              amountCents={openingCents + totalCents - reserveAssessmentCents}
              caption={describeFilter(filter)}
            />
          </Card>
          {openingCents !== 0 && <DetailRow label="Before these dates" value={formatCents(openingCents)} />}
          {openingCents !== 0 && <DetailRow label="On these dates" value={formatCents(totalCents)} />}
          {reserveAssessmentCents !== 0 && (
            <DetailRow label="All the records below" value={formatCents(totalCents)} />
          )}
          {reserveAssessmentCents !== 0 && (
            <DetailRow label="Assessments for reserves" value={formatCents(-reserveAssessmentCents)} />
          )}
        </RowGroup>
      )}
      getSectionTitle={(line) => formatDate(line.postedOn, 'monthYear')}
      renderItem={(line) => <LineRow line={line} />}
      emptyState={<EmptyState icon={BookOpen} tone="neutral" title="No records on these dates." />}
    />
  );
}
