import { endpoints, formatCents, formatUnitName, type LedgerEntryDetail, type Unit } from '@hoa/contract';
import { useState, type ReactNode } from 'react';
import { useEndpointQuery } from '../../../api/hooks';
import { QueryGate } from '../../../components/screens/QueryScreen';
import { describeLastPayment, listOwnerNames } from '../../../components/units/unit-text';
import { UnitBalanceRow } from '../../../components/units/UnitBalanceRow';
import { UnitRow } from '../../../components/units/UnitRow';
import { UnitSearchScreen } from '../../../components/units/UnitSearchScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { useMembership } from '../../../session/contexts';
import { TitleBlock } from '../../../ui';
import { MovePaymentForm } from './MovePaymentForm';
import type { Payer } from './PayerList';

function TargetList({
  payment,
  onSelect,
}: {
  payment: LedgerEntryDetail;
  onSelect: (payer: Payer) => void;
}): ReactNode {
  const { today } = useMembership();

  function renderUnit(unit: Unit): ReactNode {
    const { id: unitId, ownershipId } = unit;
    if (ownershipId === payment.ownershipId) {
      return (
        <UnitRow label={unit.label} ownerNames={listOwnerNames(unit)} detail="The payment is here now" />
      );
    }
    return (
      <UnitBalanceRow
        unit={unit}
        detail={describeLastPayment(unit, today)}
        onPress={() => onSelect({ unitId, ownershipId })}
      />
    );
  }

  return (
    <UnitSearchScreen
      sort="overdue"
      header={
        <TitleBlock
          title="Whose payment is it?"
          subtitle={`${formatCents(payment.amountCents)}, now on ${formatUnitName(payment.unitLabel)}`}
        />
      }
      renderUnit={renderUnit}
      onSelectFormerOwner={({ id, unitId }) => onSelect({ unitId, ownershipId: id })}
    />
  );
}

function MovePaymentSteps({ payment }: { payment: LedgerEntryDetail }): ReactNode {
  const [target, setTarget] = useState<Payer>();
  const query = useEndpointQuery(endpoints.getOfflinePaymentProposal, target ?? null);
  if (target === undefined) {
    return <TargetList payment={payment} onSelect={setTarget} />;
  }
  return (
    <QueryGate query={query} subject="this unit">
      {(proposal) => (
        <MovePaymentForm
          payment={payment}
          target={target}
          proposal={proposal}
          onChangeUnit={() => setTarget(undefined)}
        />
      )}
    </QueryGate>
  );
}

export function MovePaymentScreen({ route }: ScreenProps<'MovePayment'>): ReactNode {
  const query = useEndpointQuery(endpoints.getLedgerEntry, route.params);
  return (
    <QueryGate query={query} subject="this payment">
      {(payment) => <MovePaymentSteps payment={payment} />}
    </QueryGate>
  );
}
