import {
  formatDate,
  getMonthRange,
  type CalendarMonth,
  type Fund,
  type LineGroup,
  type MonthFigures,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FigureRow, SurplusRow } from '../../../components/reports/FigureRow';
import { RowGroup, Section } from '../../../ui';

interface MonthFigureRowsProps {
  month: CalendarMonth;
  figures: MonthFigures;
}

function pickFund(figures: MonthFigures, fund: Fund): Record<keyof MonthFigures, number> {
  const key = `${fund}Cents` as const;
  const { income, expenses, transfers, leftOver, bank } = figures;
  return {
    income: income[key],
    expenses: expenses[key],
    transfers: transfers[key],
    leftOver: leftOver[key],
    bank: bank[key],
  };
}

function useLineOpener(month: CalendarMonth, fund: Fund): (title: string, group: LineGroup) => void {
  const { navigate } = useNavigation();
  return (title, group) =>
    navigate('ReportLines', { title, filter: { ...getMonthRange(month), group, fund } });
}

/** The operating fund's month. Each figure opens its records. */
export function MonthFigureRows({ month, figures }: MonthFigureRowsProps): ReactNode {
  const openLines = useLineOpener(month, 'operating');
  const { income, expenses, transfers, leftOver } = pickFund(figures, 'operating');
  return (
    <RowGroup>
      <FigureRow label="Income" amountCents={income} onPress={() => openLines('Income', 'income')} />
      <FigureRow label="Spent" amountCents={expenses} onPress={() => openLines('Spent', 'expenses')} />
      {transfers !== 0 && (
        <FigureRow
          label={transfers < 0 ? 'Moved to reserves' : 'Moved from reserves'}
          amountCents={Math.abs(transfers)}
          onPress={() => openLines('Moved between funds', 'transfers')}
        />
      )}
      <SurplusRow amountCents={leftOver} onPress={() => openLines('Left over', 'left_over')} />
    </RowGroup>
  );
}

/** Renders nothing for an association without reserves. */
export function ReserveFigureSection({ month, figures }: MonthFigureRowsProps): ReactNode {
  const { navigate } = useNavigation();
  const openLines = useLineOpener(month, 'reserve');
  const { endDate } = getMonthRange(month);
  const { income, expenses, bank } = pickFund(figures, 'reserve');
  if (income === 0 && expenses === 0 && bank === 0) {
    return null;
  }
  return (
    <Section title="Reserves">
      <RowGroup>
        {income !== 0 && (
          <FigureRow label="Earned" amountCents={income} onPress={() => openLines('Earned', 'income')} />
        )}
        {expenses !== 0 && (
          <FigureRow
            label="Paid from reserves"
            amountCents={expenses}
            onPress={() => openLines('Paid from reserves', 'expenses')}
          />
        )}
        <FigureRow
          label={`In the bank, ${formatDate(endDate, 'short')}`}
          amountCents={bank}
          isTotal
          onPress={() =>
            navigate('ReportLines', {
              title: 'Reserves',
              filter: { endDate, group: 'fund_balance', fund: 'reserve' },
            })
          }
        />
      </RowGroup>
    </Section>
  );
}
