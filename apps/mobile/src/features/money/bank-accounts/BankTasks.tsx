import {
  formatCents,
  formatRecentDate,
  formatUndepositedTitle,
  type BankOverview,
  type UndepositedSummary,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type { ReactNode } from 'react';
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

export function BankTasks({
  overview: { undeposited, needsPriorTotals },
}: {
  overview: BankOverview;
}): ReactNode {
  const tasks = [
    undeposited && <DepositTask key="deposit" undeposited={undeposited} />,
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
