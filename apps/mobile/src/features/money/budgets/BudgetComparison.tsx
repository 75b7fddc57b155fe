import {
  BUDGET_REPORT_NAME,
  countMonthsBetween,
  endpoints,
  formatCents,
  formatCentsCompact,
  formatDate,
  formatWholeDollars,
  getReportFileTitle,
  MONTHS_PER_YEAR,
  sumCents,
  toCalendarMonth,
  type BudgetReport,
  type CalendarDate,
  type CategoryType,
  type LineFilter,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useEndpointPath } from '../../../components/files/use-remote-file';
import { FigureRow, SurplusRow } from '../../../components/reports/FigureRow';
import { ReportFileButtons } from '../../../components/reports/ReportFileButtons';
import { useMembership } from '../../../session/contexts';
import {
  Badge,
  Banner,
  Card,
  Footnote,
  HStack,
  Row,
  RowGroup,
  RowValue,
  Section,
  Text,
  TotalText,
  VStack,
} from '../../../ui';
import { BudgetBar, BudgetProgressRow, getVariance } from './BudgetProgress';
import { useContributionOpener, useRecordOpener } from './use-record-opener';

interface ReportProps {
  report: BudgetReport;
}

export function hasYearEnded({ startDate }: BudgetReport, today: CalendarDate): boolean {
  return countMonthsBetween(startDate, today) >= MONTHS_PER_YEAR;
}

function describePlan({ budgetCents, annualBudgetCents }: BudgetReport['expenses']): string {
  const annualAmount = formatWholeDollars(annualBudgetCents);
  return budgetCents === annualBudgetCents
    ? `${annualAmount} planned for the year`
    : `${formatWholeDollars(budgetCents)} planned so far, ${annualAmount} for the year`;
}

function SpendingCard({ report }: ReportProps): ReactNode {
  const openContributions = useContributionOpener(report);
  const { today } = useMembership();
  const { expenses, reserveContribution } = report;
  const variance = getVariance(expenses, 'limit');
  return (
    <RowGroup>
      <Card accessible>
        <HStack canWrap justify="space-between" align="flex-start" gap="sm">
          <VStack style={styles.headline}>
            <Text variant="caption" color="textMuted">
              {hasYearEnded(report, today) ? `Spent in ${report.fiscalYear}` : 'Spent this year'}
            </Text>
            <TotalText variant="largeTitle" numberOfLines={1} adjustsFontSizeToFit>
              {formatWholeDollars(expenses.actualCents)}
            </TotalText>
          </VStack>
          <Badge {...variance} />
        </HStack>
        <BudgetBar figures={expenses} color={variance.tone} />
        <Text variant="caption" color="textMuted">
          {describePlan(expenses)}
        </Text>
      </Card>
      {(reserveContribution.annualBudgetCents !== 0 || reserveContribution.actualCents !== 0) && (
        <BudgetProgressRow
          title="Moved to reserves"
          figures={reserveContribution}
          goal="target"
          onPress={openContributions}
        />
      )}
    </RowGroup>
  );
}

function CategoryRows({ report, type }: ReportProps & { type: CategoryType }): ReactNode {
  const openRecords = useRecordOpener(report);
  const rows = report.rows.filter((row) => row.type === type);
  if (rows.length === 0) {
    return <Footnote>Nothing planned, and nothing so far.</Footnote>;
  }
  return (
    <RowGroup>
      {rows.map(({ glAccountId, name, reserveAssessmentCents, ...figures }) => (
        <BudgetProgressRow
          key={glAccountId}
          title={name}
          figures={figures}
          goal={type === 'expense' ? 'limit' : 'target'}
          onPress={() => openRecords(name, { glAccountId }, { reserveAssessmentCents })}
        />
      ))}
    </RowGroup>
  );
}

function ResultSection({ report }: ReportProps): ReactNode {
  const openRecords = useRecordOpener(report);
  const openContributions = useContributionOpener(report);
  return (
    <Section title="So far">
      <RowGroup>
        <FigureRow
          label="Income"
          amountCents={report.income.actualCents}
          onPress={() =>
            openRecords(
              'Income',
              { group: 'income' },
              {
                reserveAssessmentCents: sumCents(
                  report.reserveAssessments.map(({ incomeCents }) => incomeCents),
                ),
              },
            )
          }
        />
        <FigureRow
          label="Spent"
          amountCents={report.expenses.actualCents}
          onPress={() => openRecords('Spent', { group: 'expenses' })}
        />
        <FigureRow
          label="Moved to reserves"
          amountCents={report.reserveContribution.actualCents}
          onPress={openContributions}
        />
        <SurplusRow amountCents={report.leftOver.actualCents} hasChevronSpace />
      </RowGroup>
      <Footnote>{"Money moved to reserves isn't spending: the association still has it."}</Footnote>
    </Section>
  );
}

function ReserveSection({ report }: ReportProps): ReactNode {
  const { navigate } = useNavigation();
  const openRecords = useRecordOpener(report);
  const { reserveAssessments, reserveFund } = report;
  const figures: { label: string; amountCents: number; filter: Partial<LineFilter> }[] = [
    {
      label: 'Earned by reserves',
      amountCents: reserveFund.incomeCents,
      filter: { group: 'income', fund: 'reserve' },
    },
    {
      label: 'Paid from reserves',
      amountCents: reserveFund.expenseCents,
      filter: { group: 'expenses', fund: 'reserve' },
    },
    {
      label: 'Taken out of reserves',
      amountCents: report.reserveWithdrawalCents,
      filter: { group: 'transfers', isReserveWithdrawal: true },
    },
    {
      label: `In reserves, ${formatDate(report.endDate, 'short')}`,
      amountCents: reserveFund.balanceCents,
      filter: { group: 'fund_balance', fund: 'reserve', startDate: undefined },
    },
  ];
  const shownFigures = figures.filter(({ amountCents }) => amountCents !== 0);
  if (reserveAssessments.length + shownFigures.length === 0) {
    return null;
  }
  return (
    <Section title="Outside the budget">
      <RowGroup>
        {reserveAssessments.map(({ id, memo, incomeCents, movedCents, remainingCents }) => (
          <Row
            key={id}
            title={memo}
            subtitle={`${formatWholeDollars(movedCents)} moved to reserves`}
            trailing={<RowValue value={formatCents(incomeCents)} caption="assessed" />}
            onPress={() => navigate('SpecialAssessment', { specialAssessmentId: id })}
          >
            {remainingCents > 0 && (
              <Text variant="caption" weight="semibold" color="warning">
                {`${formatCentsCompact(remainingCents)} still to move`}
              </Text>
            )}
          </Row>
        ))}
        {shownFigures.map(({ label, amountCents, filter }) => (
          <FigureRow
            key={label}
            label={label}
            amountCents={amountCents}
            onPress={() => openRecords(label, filter)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

/** Budget against actual. Each amount opens its records. */
export function BudgetComparison({ report }: ReportProps): ReactNode {
  const { navigate } = useNavigation();
  const { today } = useMembership();
  const { fiscalYear, status } = report;
  const request = { fiscalYear, endMonth: toCalendarMonth(report.endDate) };
  const pdfUrl = useEndpointPath(endpoints.downloadBudgetReportPdf, request);
  const csvUrl = useEndpointPath(endpoints.downloadBudgetReportCsv, request);

  function editBudget(): void {
    if (status === 'adopted') {
      navigate('UndoAdoption', { fiscalYear, shouldEdit: true });
    } else {
      navigate('BudgetEditor', { fiscalYear });
    }
  }

  return (
    <>
      {status === 'draft' && (
        <Banner
          tone="warning"
          title="This budget is a draft."
          message="Owners see it once you adopt it."
          action={{ label: 'Review', onPress: () => navigate('Budget', { fiscalYear }) }}
        />
      )}
      {report.hasMissingMonths && (
        <Banner
          tone="info"
          title={`Your books start in ${formatDate(report.accountingStartDate, 'month')}.`}
          message="Without the earlier totals, every amount looks too low."
          action={
            hasYearEnded(report, today)
              ? undefined
              : { label: 'Add them', onPress: () => navigate('PriorTotals') }
          }
        />
      )}
      <SpendingCard report={report} />
      <Section title="Spending" action={{ label: 'Edit budget', onPress: editBudget }}>
        <CategoryRows report={report} type="expense" />
      </Section>
      <Section title="Income">
        <CategoryRows report={report} type="income" />
      </Section>
      <ResultSection report={report} />
      <ReserveSection report={report} />
      <ReportFileButtons
        title={getReportFileTitle(BUDGET_REPORT_NAME, report)}
        pdfUrl={pdfUrl}
        csvUrl={csvUrl}
      />
    </>
  );
}

const styles = StyleSheet.create({ headline: { maxWidth: '100%' } });
