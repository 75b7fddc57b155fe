import type { Unit } from '@hoa/contract';
import type { ReactNode } from 'react';
import { listOwnerNames } from './unit-text';
import { getOverdueTone, UnitBalance } from './UnitBalance';
import { UnitRow } from './UnitRow';

interface UnitAccountRowProps {
  unit: Unit;
  detail: string;
  onPress: () => void;
}

export function UnitAccountRow({ unit, detail, onPress }: UnitAccountRowProps): ReactNode {
  return (
    <UnitRow
      label={unit.label}
      ownerNames={listOwnerNames(unit)}
      detail={detail}
      tone={getOverdueTone(unit.daysOverdue)}
      trailing={<UnitBalance balanceCents={unit.balanceCents} daysOverdue={unit.daysOverdue} />}
      onPress={onPress}
    />
  );
}
