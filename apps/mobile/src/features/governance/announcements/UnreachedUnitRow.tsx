import { UNREACHABLE_REASON_LABELS, type UnreachedUnit } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { UnitRow } from '../../../components/units/UnitRow';

const REASON_LABELS = { ...UNREACHABLE_REASON_LABELS, failed: "Couldn't be delivered" };

export function UnreachedUnitRow({ unit }: { unit: UnreachedUnit }): ReactNode {
  const navigation = useNavigation();
  return (
    <UnitRow
      label={unit.label}
      ownerNames={unit.ownerNames}
      detail={REASON_LABELS[unit.reason]}
      tone="warning"
      onPress={() => navigation.navigate('Unit', { unitId: unit.id })}
    />
  );
}
