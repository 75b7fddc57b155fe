import { endpoints, formatDateRange, getReportFileTitle, type IncomeStatement } from '@hoa/contract';
import { useState, type ReactNode } from 'react';
import { useEndpointQuery } from '../../../api/hooks';
import { useEndpointPath } from '../../../components/files/use-remote-file';
import { PeriodPicker } from '../../../components/reports/PeriodPicker';
import { ReportFileButtons } from '../../../components/reports/ReportFileButtons';
import { ReportSkeleton } from '../../../components/reports/ReportSkeleton';
import { ReportTotal } from '../../../components/reports/ReportTotal';
import { usePeriod } from '../../../components/reports/use-period';
import { QueryScreen } from '../../../components/screens/QueryScreen';
import { useMembership } from '../../../session/contexts';
import { Card, Footnote, SegmentedControl } from '../../../ui';
import { FUND_CHOICES, StatementSections, type FundChoice } from './StatementSections';

function SurplusCard({
  statement,
  fundChoice,
}: {
  statement: IncomeStatement;
  fundChoice: FundChoice;
}): ReactNode {
  const surplus = statement.sections
    .flatMap(({ rows }) => rows)
    .find((row) => row.lineFilter?.group === 'surplus');
  const surplusCents = surplus?.[`${fundChoice}Cents`] ?? 0;
  return (
    <Card>
      <ReportTotal
        label={surplusCents < 0 ? 'Spent beyond income' : 'Left after expenses'}
        amountCents={Math.abs(surplusCents)}
        caption={formatDateRange(statement)}
      />
    </Card>
  );
}

export function IncomeStatementScreen(): ReactNode {
  const period = usePeriod('this_year', useMembership().fiscalYearStartMonth);
  const [fundChoice, setFundChoice] = useState<FundChoice>('total');
  const query = useEndpointQuery(endpoints.getIncomeStatement, period.range);
  const pdfUrl = useEndpointPath(endpoints.downloadIncomeStatementPdf, period.range);
  const csvUrl = useEndpointPath(endpoints.downloadIncomeStatementCsv, period.range);
  const header = (
    <>
      <PeriodPicker
        period={period}
        names={['this_year', 'last_year', 'this_month', 'last_month', 'custom']}
      />
      <SegmentedControl options={FUND_CHOICES} value={fundChoice} onChange={setFundChoice} />
    </>
  );
  return (
    <QueryScreen
      query={query}
      subject="the income statement"
      header={header}
      skeleton={<ReportSkeleton summary="total" />}
      renderFooter={(statement) => (
        <ReportFileButtons
          title={getReportFileTitle('Income statement', statement)}
          pdfUrl={pdfUrl}
          csvUrl={csvUrl}
        />
      )}
    >
      {(statement) => (
        <>
          <SurplusCard statement={statement} fundChoice={fundChoice} />
          <StatementSections statement={statement} fundChoice={fundChoice} />
          <Footnote>
            Dues count as income when they are due, paid or not. Expenses count when they are paid.
          </Footnote>
        </>
      )}
    </QueryScreen>
  );
}
