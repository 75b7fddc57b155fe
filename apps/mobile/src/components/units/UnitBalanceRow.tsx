import type { Unit } from '@hoa/contract';
import type { ReactNode } from 'react';
import { listOwnerNames } from './unit-text';
import { describeWholeBalance, getOverdueTone, UnitBalance } from './UnitBalance';
import { UnitRow } from './UnitRow';

interface UnitBalanceRowProps {
  unit: Unit;
  detail: string | undefined;
  onPress: () => void;
}

export function UnitBalanceRow({ unit, detail, onPress }: UnitBalanceRowProps): ReactNode {
  return (
    <UnitRow
      label={unit.label}
      ownerNames={listOwnerNames(unit)}
      detail={[detail, describeWholeBalance(unit)].filter(Boolean).join('\n')}
      tone={getOverdueTone(unit.daysOverdue)}
      trailing={<UnitBalance status={unit} />}
      onPress={onPress}
    />
  );
}
