import {
  addCalendarMonths,
  formatDate,
  getMonthStart,
  getOpeningDate,
  type AccountingProposal,
  type CalendarDate,
} from '@hoa/contract';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { hasData, type Query } from '../../../api/query-state';
import { getPaymentRowProps } from '../../../components/accounting/bank-rows';
import { BankChecklist } from '../../../components/accounting/BankChecklist';
import { InlinePickerField, type PickerProps } from '../../../components/forms/InlinePickerField';
import { QueryFallback } from '../../../components/screens/QueryFallback';
import { useMembership } from '../../../session/contexts';
import {
  Footnote,
  RowGroup,
  Section,
  SelectionRow,
  SkeletonRows,
  type ControlledFieldProps,
} from '../../../ui';

const OFFERED_MONTH_COUNT = 36;

export function formatMonthStart(monthStart: CalendarDate): string {
  return formatDate(monthStart, 'monthYear');
}

function MonthList({ value, onSelect }: PickerProps<CalendarDate>): ReactNode {
  const currentMonth = getMonthStart(useMembership().today);
  const months = Array.from({ length: OFFERED_MONTH_COUNT }, (_, age) =>
    addCalendarMonths(currentMonth, -age),
  );
  return (
    <RowGroup>
      {months.map((month) => (
        <SelectionRow
          key={month}
          role="radio"
          title={formatMonthStart(month)}
          isSelected={month === value}
          onPress={() => onSelect(month)}
        />
      ))}
    </RowGroup>
  );
}

export function FirstMonthField<Values extends FieldValues>(
  props: Omit<ControlledFieldProps<Values, CalendarDate>, 'label'>,
): ReactNode {
  return (
    <InlinePickerField<Values, CalendarDate>
      label="First month"
      icon={ChevronDown}
      formatValue={formatMonthStart}
      Picker={MonthList}
      {...props}
    />
  );
}

interface OpeningPaymentsProps {
  query: Query<AccountingProposal>;
  startDate: CalendarDate;
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

/** Asks which of the payments from just before `startDate` were not yet on the statement. */
export function OpeningPayments({ query, startDate, ...selection }: OpeningPaymentsProps): ReactNode {
  if (!hasData(query)) {
    return <QueryFallback query={query} subject="recent payments" skeleton={<SkeletonRows rowCount={2} />} />;
  }
  const payments = query.data.recentPayments.filter(({ depositId }) => depositId === null);
  if (payments.length === 0) {
    return null;
  }
  return (
    <Section title="Payments you received">
      <Footnote>{`Tick any that hadn't reached the bank by ${formatDate(getOpeningDate(startDate), 'short')}. They'll wait for a deposit.`}</Footnote>
      <BankChecklist items={payments} getRowProps={getPaymentRowProps} {...selection} />
    </Section>
  );
}
