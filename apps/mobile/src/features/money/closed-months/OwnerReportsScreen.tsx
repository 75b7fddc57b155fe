import {
  endpoints,
  formatCents,
  formatDate,
  formatMonth,
  getMonthRange,
  getTreasurerReportTitle,
  type OwnerReport,
} from '@hoa/contract';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useEndpointPages } from '../../../api/hooks';
import { FileRow } from '../../../components/files/FileRow';
import { useOpenFile } from '../../../components/files/use-remote-file';
import { ReportSkeleton } from '../../../components/reports/ReportSkeleton';
import { ReportTotal } from '../../../components/reports/ReportTotal';
import { ListScreen } from '../../../components/screens/ListScreen';
import { Card, DetailRow, EmptyState, RowGroup, Section } from '../../../ui';

function LatestMonth({ report: { month, figures } }: { report: OwnerReport }): ReactNode {
  const { bank, income, expenses, transfers } = figures;
  return (
    <>
      <RowGroup>
        <Card>
          <ReportTotal
            label={`In the bank on ${formatDate(getMonthRange(month).endDate, 'long')}`}
            amountCents={bank.totalCents}
            caption={
              bank.reserveCents > 0
                ? `${formatCents(bank.reserveCents)} of it is saved for big repairs`
                : 'For everyday bills'
            }
          />
        </Card>
      </RowGroup>
      <Section title={`In ${formatMonth(month)}`}>
        <RowGroup>
          <DetailRow label="Income" value={formatCents(income.totalCents)} />
          <DetailRow label="Spent" value={formatCents(expenses.totalCents)} />
          {transfers.reserveCents > 0 && (
            <DetailRow label="Moved to reserves" value={formatCents(transfers.reserveCents)} />
          )}
        </RowGroup>
      </Section>
    </>
  );
}

function OwnerReportRow({ report: { month, reviewerName, pdfUrl } }: { report: OwnerReport }): ReactNode {
  return (
    <FileRow
      icon={FileText}
      title={formatMonth(month, 'monthYear')}
      subtitle={reviewerName === null ? 'Not reviewed yet' : `Reviewed by ${reviewerName}`}
      file={{ url: pdfUrl, title: getTreasurerReportTitle(month, 'owners'), extension: 'pdf' }}
      action={useOpenFile()}
    />
  );
}

export function OwnerReportsScreen(): ReactNode {
  const query = useEndpointPages(endpoints.listOwnerReports, {});
  return (
    <ListScreen
      query={query}
      subject="the reports"
      skeleton={<ReportSkeleton />}
      renderSummary={({ items: [latestReport] }) => latestReport && <LatestMonth report={latestReport} />}
      getSectionTitle={() => 'Reports'}
      renderItem={(report) => <OwnerReportRow key={report.id} report={report} />}
      emptyState={
        <EmptyState
          icon={FileText}
          title="No reports yet."
          message="The treasurer's report shows up here each month."
        />
      }
    />
  );
}
