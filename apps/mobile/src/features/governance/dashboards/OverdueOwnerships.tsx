import type { BoardDashboard } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { getOverdueTone, OverdueAmount } from '../../../components/units/UnitBalance';
import { UnitRow } from '../../../components/units/UnitRow';
import { buildSeeAllAction, RowSection } from './RowSection';
import { useBoardTabs } from './use-board-tabs';

export function OverdueOwnerships({
  overdue: { accountCount, accounts },
}: Pick<BoardDashboard, 'overdue'>): ReactNode {
  const navigation = useNavigation();
  const { openOverdueUnits } = useBoardTabs();
  return (
    <RowSection
      title="Overdue accounts"
      action={buildSeeAllAction({ count: accountCount, items: accounts }, openOverdueUnits)}
      emptyMessage="Nobody is overdue."
    >
      {accounts.map(
        ({ ownershipId, unitId, unitLabel, ownerNames, isFormerOwner, overdueCents, daysOverdue }) => (
          <UnitRow
            key={ownershipId}
            label={unitLabel}
            ownerNames={ownerNames}
            detail={isFormerOwner ? 'Former owner' : undefined}
            tone={getOverdueTone(daysOverdue)}
            trailing={<OverdueAmount overdueCents={overdueCents} daysOverdue={daysOverdue} />}
            onPress={() =>
              navigation.navigate('Ledger', isFormerOwner ? { unitId, ownershipId } : { unitId })
            }
          />
        ),
      )}
    </RowSection>
  );
}
