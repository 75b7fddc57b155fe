import {
  endpoints,
  formatCents,
  formatCount,
  formatMonth,
  formatRecentDate,
  formatUndepositedTitle,
  getFirstOpenMonth,
  hasMonthEnded,
  type BankAccount,
  type BankOverview,
  type CalendarMonth,
  type UndepositedSummary,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import CreditCard from 'lucide-react-native/icons/credit-card';
import FileDown from 'lucide-react-native/icons/file-down';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { useEndpointQuery } from '../../../api/hooks';
import { useMembership } from '../../../session/contexts';
import { IconTile, Row, RowGroup, RowValue, Section } from '../../../ui';

function DepositTask({ undeposited }: { undeposited: UndepositedSummary }): ReactNode {
  const navigation = useNavigation();
  const { today } = useMembership();
  const date = formatRecentDate(undeposited.oldestReceivedOn, today);
  return (
    <Row
      title={formatUndepositedTitle(undeposited)}
      subtitle={undeposited.paymentCount === 1 ? `From ${date}` : `Oldest from ${date}`}
      leading={<IconTile icon={Banknote} />}
      trailing={<RowValue value={formatCents(undeposited.totalCents)} />}
      onPress={() => navigation.navigate('DepositEditor')}
    />
  );
}

function PriorTotalsTask(): ReactNode {
  const navigation = useNavigation();
  return (
    <Row
      title="Add the year's totals so far"
      subtitle="So that reports cover the whole year"
      leading={<IconTile icon={CalendarRange} />}
      onPress={() => navigation.navigate('PriorTotals')}
    />
  );
}

function ClosingTask({ month }: { month: CalendarMonth }): ReactNode {
  const navigation = useNavigation();
  return (
    <Row
      title={`Close ${formatMonth(month)}`}
      subtitle="Start with the bank's file"
      leading={<IconTile icon={FileDown} tone="warning" />}
      onPress={() => navigation.navigate('CloseMonth')}
    />
  );
}

function ProcessorTask({ reviewCount }: { reviewCount: number }): ReactNode {
  const navigation = useNavigation();
  return (
    <Row
      title={`${formatCount(reviewCount, 'Stripe item')} to review`}
      subtitle="Not in your books yet"
      leading={<IconTile icon={CreditCard} tone="warning" />}
      onPress={() => navigation.navigate('ProcessorActivity', { filter: 'needs_review' })}
    />
  );
}

function ReviewTask({
  bankAccount,
  unmatchedCount,
}: {
  bankAccount: BankAccount;
  unmatchedCount: number;
}): ReactNode {
  const navigation = useNavigation();
  return (
    <Row
      title={`${formatCount(unmatchedCount, 'line')} to review`}
      subtitle={`From the bank's file for ${bankAccount.name}`}
      leading={<IconTile icon={ListChecks} tone="warning" />}
      onPress={() => navigation.navigate('BankReview', { bankAccountId: bankAccount.id })}
    />
  );
}

export function BankTasks({
  overview: { startDate, closedThrough, bankAccounts, undeposited, processor, needsPriorTotals },
}: {
  overview: BankOverview;
}): ReactNode {
  const { today } = useMembership();
  const openMonth = startDate && getFirstOpenMonth({ startDate, closedThrough });
  const statuses = useEndpointQuery(endpoints.getReconciliationStatuses, {}).data?.statuses;
  const reviewTasks = bankAccounts.map((bankAccount) => {
    const unmatchedCount = statuses?.find(
      ({ bankAccountId }) => bankAccountId === bankAccount.id,
    )?.unmatchedCount;
    return (
      unmatchedCount && (
        <ReviewTask key={bankAccount.id} bankAccount={bankAccount} unmatchedCount={unmatchedCount} />
      )
    );
  });
  const tasks = [
    openMonth && hasMonthEnded(openMonth, today) && <ClosingTask key="closing" month={openMonth} />,
    ...reviewTasks,
    undeposited && <DepositTask key="deposit" undeposited={undeposited} />,
    processor?.reviewCount && <ProcessorTask key="processor" reviewCount={processor.reviewCount} />,
    needsPriorTotals && <PriorTotalsTask key="totals" />,
  ].filter(Boolean);
  if (tasks.length === 0) {
    return null;
  }
  return (
    <Section title="To do">
      <RowGroup>{tasks}</RowGroup>
    </Section>
  );
}
