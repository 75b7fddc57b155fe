import {
  formatCents,
  formatCount,
  formatRecentDate,
  sumCents,
  type LedgerEntry,
  type Unit,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { UnitBalance, UnitRow } from '../../components/UnitRow';
import { UnitSearchScreen } from '../../components/UnitSearchScreen';
import { useMembership } from '../../session/contexts';
import { Banner, Button, TitleBlock } from '../../ui';

interface PayerListProps {
  /** The payments recorded since the screen was opened. */
  payments: LedgerEntry[];
  onSelect: (unit: Unit) => void;
}

function formatTotal(payments: LedgerEntry[]): string {
  return formatCents(sumCents(payments.map((payment) => payment.amountCents)));
}

export function PayerList({ payments, onSelect }: PayerListProps): ReactNode {
  const navigation = useNavigation();
  const { today } = useMembership();
  const hasPayments = payments.length > 0;

  function describeLastPayment(unit: Unit): string {
    const unitPayments = payments.filter((payment) => payment.unitId === unit.id);
    if (unitPayments.length > 0) {
      return `${formatTotal(unitPayments)} just now`;
    }
    return unit.lastPaidOn === null
      ? 'No payments yet'
      : `Last paid ${formatRecentDate(unit.lastPaidOn, today)}`;
  }

  return (
    <UnitSearchScreen
      sort="overdue"
      header={
        <>
          {hasPayments && (
            <Banner
              tone="primary"
              icon={CircleCheck}
              title={`${formatCount(payments.length, 'payment')} recorded · ${formatTotal(payments)}`}
            />
          )}
          <TitleBlock title={hasPayments ? "Who's next?" : 'Who paid?'} />
        </>
      }
      renderUnit={(unit) => (
        <UnitRow
          label={unit.label}
          ownerNames={unit.residents.map((resident) => resident.name)}
          detail={describeLastPayment(unit)}
          trailing={<UnitBalance balanceCents={unit.balanceCents} daysOverdue={unit.daysOverdue} />}
          onPress={() => onSelect(unit)}
        />
      )}
      footer={hasPayments && <Button label="Done" onPress={() => navigation.goBack()} />}
    />
  );
}
