import { formatCents, formatCount, sumCents, type LedgerEntry, type Unit } from '@hoa/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { DoneButton } from '../../../components/actions/DoneButton';
import { describeLastPayment } from '../../../components/units/unit-text';
import { UnitBalanceRow } from '../../../components/units/UnitBalanceRow';
import { UnitSearchScreen } from '../../../components/units/UnitSearchScreen';
import { useMembership } from '../../../session/contexts';
import { Banner, Button, ButtonRow, TitleBlock } from '../../../ui';

export interface Payer {
  unitId: string;
  ownershipId: string;
}

interface PayerListProps {
  /** The payments recorded since the screen was opened. */
  payments: LedgerEntry[];
  /** Sets the date that each payment of the batch starts with. */
  dateField: ReactNode;
  onSelect: (payer: Payer) => void;
}

function formatTotal(payments: LedgerEntry[]): string {
  return formatCents(sumCents(payments.map((payment) => payment.amountCents)));
}

function BatchFooter({ payments }: { payments: LedgerEntry[] }): ReactNode {
  const navigation = useNavigation();
  const { hasAccounting } = useMembership();
  const openDeposit = (): void =>
    navigation.dispatch(StackActions.replace('DepositEditor', { template: { payments } }));
  return (
    <ButtonRow>
      {hasAccounting && <Button label="Record the deposit" variant="secondary" onPress={openDeposit} />}
      <DoneButton />
    </ButtonRow>
  );
}

export function PayerList({ payments, dateField, onSelect }: PayerListProps): ReactNode {
  const { today } = useMembership();
  const hasPayments = payments.length > 0;

  function describePayments(unit: Unit): string {
    const unitPayments = payments.filter((payment) => payment.ownershipId === unit.ownershipId);
    return unitPayments.length > 0
      ? `Paid ${formatTotal(unitPayments)} just now`
      : describeLastPayment(unit, today);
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
          {dateField}
        </>
      }
      renderUnit={(unit) => (
        <UnitBalanceRow
          unit={unit}
          detail={describePayments(unit)}
          onPress={() => onSelect({ unitId: unit.id, ownershipId: unit.ownershipId })}
        />
      )}
      onSelectFormerOwner={({ id, unitId }) => onSelect({ unitId, ownershipId: id })}
      footer={hasPayments && <BatchFooter payments={payments} />}
    />
  );
}
