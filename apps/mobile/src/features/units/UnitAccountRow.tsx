import type { CalendarDate, Unit } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { describeLastPayment, listResidentNames } from '../../components/unit-text';
import { getOverdueTone, UnitBalance } from '../../components/UnitBalance';
import { UnitRow } from '../../components/UnitRow';
import { useMembership } from '../../session/contexts';

function describeActivity(unit: Unit, today: CalendarDate): string {
  if (unit.isAutopayEnrolled) {
    return 'Autopay';
  }
  if (unit.residents.length > 0 && unit.residents.every((resident) => resident.membershipId === null)) {
    return 'Not on the app yet';
  }
  return describeLastPayment(unit, today);
}

export function UnitAccountRow({ unit }: { unit: Unit }): ReactNode {
  const navigation = useNavigation();
  const { today } = useMembership();
  return (
    <UnitRow
      label={unit.label}
      ownerNames={listResidentNames(unit)}
      detail={describeActivity(unit, today)}
      tone={getOverdueTone(unit.daysOverdue)}
      trailing={<UnitBalance balanceCents={unit.balanceCents} daysOverdue={unit.daysOverdue} />}
      onPress={() => navigation.navigate('Ledger', { unitId: unit.id })}
    />
  );
}
