import {
  addCalendarDays,
  endpoints,
  formatDate,
  getMonthStart,
  getYearStart,
  type BalanceSheet,
  type CalendarDate,
} from '@hoa/contract';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useEndpointQuery } from '../../../api/hooks';
import { useEndpointPath } from '../../../components/files/use-remote-file';
import { DateField } from '../../../components/forms/DateField';
import { ReportFileButtons } from '../../../components/reports/ReportFileButtons';
import { ReportSkeleton } from '../../../components/reports/ReportSkeleton';
import { ReportTotal } from '../../../components/reports/ReportTotal';
import { QueryScreen } from '../../../components/screens/QueryScreen';
import { useMembership } from '../../../session/contexts';
import { Card, FilterChips, SegmentedControl } from '../../../ui';
import { FUND_CHOICES, StatementSections, type FundChoice } from './StatementSections';

const DATE_OPTIONS = [
  { value: 'today', label: 'Today' },
  { value: 'last_month', label: 'Last month' },
  { value: 'last_year', label: 'Last year' },
  { value: 'custom', label: 'Custom' },
] as const;
type DateChoice = (typeof DATE_OPTIONS)[number]['value'];

export function BalanceSheetScreen(): ReactNode {
  const { today, fiscalYearStartMonth } = useMembership();
  const [dateChoice, setDateChoice] = useState<DateChoice>('today');
  const [fundChoice, setFundChoice] = useState<FundChoice>('total');
  const { control } = useForm({ defaultValues: { date: today } });
  const dates: Record<DateChoice, CalendarDate> = {
    today,
    last_month: addCalendarDays(getMonthStart(today), -1),
    last_year: addCalendarDays(getYearStart(today, fiscalYearStartMonth), -1),
    custom: useWatch({ control, name: 'date' }),
  };
  const date = dates[dateChoice];
  const query = useEndpointQuery(endpoints.getBalanceSheet, { date });
  const pdfUrl = useEndpointPath(endpoints.downloadBalanceSheetPdf, { date });
  const csvUrl = useEndpointPath(endpoints.downloadBalanceSheetCsv, { date });
  const header = (
    <>
      <FilterChips options={DATE_OPTIONS} value={dateChoice} onChange={setDateChoice} />
      {dateChoice === 'custom' && (
        <DateField control={control} name="date" label="At the end of" maximumDate={today} />
      )}
      <SegmentedControl options={FUND_CHOICES} value={fundChoice} onChange={setFundChoice} />
    </>
  );

  function getFundBalanceCents({ operatingFundCents, reserveFundCents }: BalanceSheet): number {
    const amounts = {
      operating: operatingFundCents,
      reserve: reserveFundCents,
      total: operatingFundCents + reserveFundCents,
    };
    return amounts[fundChoice];
  }

  return (
    <QueryScreen
      query={query}
      subject="the balance sheet"
      header={header}
      skeleton={<ReportSkeleton summary="total" />}
      renderFooter={() => (
        <ReportFileButtons title={`Balance sheet ${date}`} pdfUrl={pdfUrl} csvUrl={csvUrl} />
      )}
    >
      {(balanceSheet) => (
        <>
          <Card>
            <ReportTotal
              label="What the association has"
              amountCents={getFundBalanceCents(balanceSheet)}
              caption={`On ${formatDate(date, 'long')}`}
            />
          </Card>
          <StatementSections statement={balanceSheet} fundChoice={fundChoice} />
        </>
      )}
    </QueryScreen>
  );
}
