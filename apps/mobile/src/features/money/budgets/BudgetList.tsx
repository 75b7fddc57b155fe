import { formatFiscalMonths, getBudgetTitle, getFiscalYear, type BudgetSummary } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useMembership } from '../../../session/contexts';
import { Badge, EmptyState, IconTile, Row, RowGroup, Section } from '../../../ui';
import { BUDGET_STATUS_BADGES } from './budget-text';

export function NoBudgetState({ fiscalYear }: { fiscalYear: number }): ReactNode {
  const { navigate } = useNavigation();
  return (
    <EmptyState
      icon={ChartPie}
      title={`No budget for ${fiscalYear} yet.`}
      message="Start from what you've been spending, and see what dues should be."
      action={{
        label: `Start the ${getBudgetTitle(fiscalYear)}`,
        variant: 'primary',
        onPress: () => navigate('BudgetEditor', { fiscalYear }),
      }}
    />
  );
}

export function FiscalYearRow(): ReactNode {
  const { navigate } = useNavigation();
  return (
    <Row
      title="Fiscal year"
      subtitle={formatFiscalMonths(useMembership().fiscalYearStartMonth)}
      leading={<IconTile icon={CalendarRange} />}
      onPress={() => navigate('FiscalYear')}
    />
  );
}

/** Every saved budget, and the way to start next year's. */
export function BudgetList({ budgets }: { budgets: BudgetSummary[] }): ReactNode {
  const { navigate } = useNavigation();
  const { today, fiscalYearStartMonth } = useMembership();
  const nextYear = getFiscalYear(today, fiscalYearStartMonth) + 1;
  return (
    <Section title="Budgets">
      <RowGroup>
        {!budgets.some(({ fiscalYear }) => fiscalYear === nextYear) && (
          <Row
            title={`Start the ${getBudgetTitle(nextYear)}`}
            subtitle="From the last twelve months"
            leading={<IconTile icon={Plus} tone="primary" />}
            onPress={() => navigate('BudgetEditor', { fiscalYear: nextYear })}
          />
        )}
        {budgets.map(({ fiscalYear, status }) => (
          <Row
            key={fiscalYear}
            title={getBudgetTitle(fiscalYear)}
            leading={<IconTile icon={ChartPie} tone="primary" />}
            trailing={<Badge {...BUDGET_STATUS_BADGES[status]} />}
            onPress={() => navigate('Budget', { fiscalYear })}
          />
        ))}
        <FiscalYearRow />
      </RowGroup>
    </Section>
  );
}
