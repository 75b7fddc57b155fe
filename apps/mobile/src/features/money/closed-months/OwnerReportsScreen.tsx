import {
  endpoints,
  formatCents,
  formatDate,
  formatMonth,
  getBudgetTitle,
  getMonthRange,
  getTreasurerReportTitle,
  type OwnerBudgets,
  type OwnerReport,
} from '@hoa/contract';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useEndpointPages, useEndpointQuery, type PagedQuery } from '../../../api/hooks';
import { hasData } from '../../../api/query-state';
import { FileRow } from '../../../components/files/FileRow';
import { useOpenFile } from '../../../components/files/use-remote-file';
import { ReportSkeleton } from '../../../components/reports/ReportSkeleton';
import { ReportTotal } from '../../../components/reports/ReportTotal';
import { ListScreen } from '../../../components/screens/ListScreen';
import { QueryGate } from '../../../components/screens/QueryScreen';
import { Card, DetailRow, EmptyState, Footnote, RowGroup, Section } from '../../../ui';
import { ClosedMonthTiles } from './ClosedMonthTiles';
import { DuesBreakdownCard } from './DuesBreakdownCard';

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

function BudgetFileRow({ fiscalYear, adoptedOn, pdfUrl }: OwnerBudgets['adoptedBudgets'][number]): ReactNode {
  const title = getBudgetTitle(fiscalYear);
  return (
    <FileRow
      icon={ChartPie}
      title={title}
      subtitle={`Adopted ${formatDate(adoptedOn, 'medium')}`}
      file={{ url: pdfUrl, title, extension: 'pdf' }}
      action={useOpenFile()}
    />
  );
}

function BudgetFiles({ budgets }: { budgets: OwnerBudgets['adoptedBudgets'] }): ReactNode {
  return (
    <RowGroup>
      {budgets.map((budget) => (
        <BudgetFileRow key={budget.fiscalYear} {...budget} />
      ))}
    </RowGroup>
  );
}

interface OwnerReportListProps extends OwnerBudgets {
  query: PagedQuery<{ items: OwnerReport[] }>;
}

function OwnerReportList({ query, breakdown, adoptedBudgets }: OwnerReportListProps): ReactNode {
  const earlierBudgets = adoptedBudgets.filter(
    ({ fiscalYear }) => breakdown !== null && fiscalYear < breakdown.fiscalYear,
  );

  function renderSummary({ items: [latestReport] }: { items: OwnerReport[] }): ReactNode {
    if (breakdown === null) {
      return latestReport && <LatestMonth report={latestReport} />;
    }
    return (
      <>
        <DuesBreakdownCard breakdown={breakdown} />
        {latestReport && <ClosedMonthTiles report={latestReport} spending={breakdown.spending} />}
        <BudgetFiles budgets={adoptedBudgets.filter((budget) => !earlierBudgets.includes(budget))} />
      </>
    );
  }

  return (
    <ListScreen
      query={query}
      subject="the reports"
      skeleton={<ReportSkeleton />}
      renderSummary={renderSummary}
      getSectionTitle={() => 'Reports'}
      renderItem={(report) => <OwnerReportRow key={report.id} report={report} />}
      listFooter={
        hasData(query) &&
        earlierBudgets.length > 0 && (
          <Section title="Earlier budgets">
            <BudgetFiles budgets={earlierBudgets} />
          </Section>
        )
      }
      emptyState={
        breakdown === null ? (
          <EmptyState
            icon={FileText}
            title="No reports yet."
            message="The budget and the treasurer's monthly reports show up here."
          />
        ) : (
          <Footnote align="center">{"The treasurer's report shows up here each month."}</Footnote>
        )
      }
    />
  );
}

export function OwnerReportsScreen(): ReactNode {
  const budgetsQuery = useEndpointQuery(endpoints.getOwnerBudgets, {});
  const reportsQuery = useEndpointPages(endpoints.listOwnerReports, {});

  async function refreshQueries(): Promise<void> {
    await Promise.all([budgetsQuery.refresh(), reportsQuery.refresh()]);
  }

  return (
    <QueryGate query={budgetsQuery} subject="the reports" skeleton={<ReportSkeleton />}>
      {(budgets) => <OwnerReportList query={{ ...reportsQuery, refresh: refreshQueries }} {...budgets} />}
    </QueryGate>
  );
}
