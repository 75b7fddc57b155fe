import {
  addCalendarMonths,
  ALL_MONTHS,
  endpoints,
  formatDate,
  formatMonth,
  toCalendarMonth,
  type BudgetReportRequest,
  type CalendarDate,
  type EndpointResponse,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import { useState, type ReactNode } from 'react';
import { useEndpointQuery } from '../../../api/hooks';
import { ReportSkeleton } from '../../../components/reports/ReportSkeleton';
import { QueryScreen } from '../../../components/screens/QueryScreen';
import { useLastDefined } from '../../../components/screens/use-last-defined';
import { useMembership } from '../../../session/contexts';
import { ActionMenu, EmptyState, HStack, RowGroup, ScrollScreen, TabHeader } from '../../../ui';
import { BudgetComparison, hasYearEnded } from './BudgetComparison';
import { BudgetList, FiscalYearRow, NoBudgetState } from './BudgetList';

type BudgetOverview = EndpointResponse<typeof endpoints.getBudgetReport>;

/** Returns the months of the report's year that the books have, newest first, and then the other years. */
function listPeriods(
  report: BudgetOverview,
  today: CalendarDate,
): { label: string; request: BudgetReportRequest }[] {
  const { fiscalYear, startDate, accountingStartDate, budgets } = report;
  const months = ALL_MONTHS.map((_month, index) => addCalendarMonths(startDate, index))
    .filter((monthStart) => monthStart >= accountingStartDate && monthStart <= today)
    .map(toCalendarMonth)
    .reverse()
    .map((endMonth) => ({ label: `Through ${formatMonth(endMonth)}`, request: { fiscalYear, endMonth } }));
  const endedYears = budgets
    .filter((budget) => budget.endDate < today && budget.fiscalYear !== fiscalYear)
    .map((budget) => ({ label: `All of ${budget.fiscalYear}`, request: { fiscalYear: budget.fiscalYear } }));
  return [
    ...(hasYearEnded(report, today) ? [{ label: 'This year', request: {} }] : []),
    ...(report.status === 'new' ? [] : months),
    ...endedYears,
  ];
}

function PeriodMenu({
  report,
  onSelect,
}: {
  report: BudgetOverview;
  onSelect: (request: BudgetReportRequest) => void;
}): ReactNode {
  const periods = listPeriods(report, useMembership().today);
  if (periods.length === 0) {
    return null;
  }
  return (
    <ActionMenu
      icon={CalendarRange}
      label="Choose the dates"
      actions={periods.map(({ label, request }) => ({
        label,
        icon: CalendarRange,
        onPress: () => onSelect(request),
      }))}
    />
  );
}

interface BudgetSectionProps {
  sectionControl: ReactNode;
  /** Adds a record to the books. */
  createMenu: ReactNode;
}

function BudgetReportSection({ sectionControl, createMenu }: BudgetSectionProps): ReactNode {
  const { communityName } = useMembership();
  const [request, setRequest] = useState<BudgetReportRequest>({});
  const query = useEndpointQuery(endpoints.getBudgetReport, request);
  // The menu stays while other dates load, or fail to, so that there is a way back.
  const menuReport = useLastDefined(query.data);
  const caption =
    query.data === undefined || query.data.status === 'new'
      ? communityName
      : `${query.data.fiscalYear} · through ${formatDate(query.data.endDate, 'month')}`;
  const header = (
    <>
      <TabHeader
        caption={caption}
        title="Money"
        action={
          <HStack gap="xs">
            {menuReport && <PeriodMenu report={menuReport} onSelect={setRequest} />}
            {createMenu}
          </HStack>
        }
      />
      {sectionControl}
    </>
  );
  return (
    <QueryScreen query={query} subject="the budget" header={header} skeleton={<ReportSkeleton />}>
      {(report) => (
        <>
          {report.status === 'new' ? (
            <NoBudgetState fiscalYear={report.fiscalYear} />
          ) : (
            <BudgetComparison report={report} />
          )}
          <BudgetList budgets={report.budgets} />
        </>
      )}
    </QueryScreen>
  );
}

export function BudgetSection(props: BudgetSectionProps): ReactNode {
  const navigation = useNavigation();
  const { communityName, hasAccounting } = useMembership();
  if (hasAccounting) {
    return <BudgetReportSection {...props} />;
  }
  return (
    <ScrollScreen>
      <TabHeader caption={communityName} title="Money" />
      {props.sectionControl}
      <EmptyState
        icon={ChartPie}
        title="A budget starts with your books."
        message="Set up accounting, then plan the year and let it set each home's dues."
        action={{
          label: 'Set up accounting',
          variant: 'primary',
          onPress: () => navigation.navigate('AccountingSetup'),
        }}
      />
      <RowGroup>
        <FiscalYearRow />
      </RowGroup>
    </ScrollScreen>
  );
}
