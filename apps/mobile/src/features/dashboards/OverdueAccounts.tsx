import type { BoardDashboard } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { getOverdueTone, UnitBalance, UnitRow } from '../../components/UnitRow';
import { IconTile, Row, RowGroup, Section } from '../../ui';

export function OverdueAccounts({ overdue }: Pick<BoardDashboard, 'overdue'>): ReactNode {
  const navigation = useNavigation();
  const seeAllAction = {
    label: `See all ${overdue.accountCount}`,
    onPress: () => navigation.navigate('Tabs', { screen: 'UnitsTab', params: { filter: 'overdue' } }),
  };
  return (
    <Section
      title="Overdue accounts"
      action={overdue.accountCount > overdue.accounts.length ? seeAllAction : undefined}
    >
      <RowGroup>
        {overdue.accountCount === 0 && (
          <Row leading={<IconTile icon={CircleCheck} tone="primary" />} title="Nobody is overdue." />
        )}
        {overdue.accounts.map(
          ({ ownershipId, unitId, unitLabel, ownerNames, isFormerOwner, overdueCents, daysOverdue }) => (
            <UnitRow
              key={ownershipId}
              label={unitLabel}
              ownerNames={ownerNames}
              detail={isFormerOwner ? 'Former owner' : undefined}
              tone={getOverdueTone(daysOverdue)}
              trailing={<UnitBalance balanceCents={overdueCents} daysOverdue={daysOverdue} />}
              onPress={() =>
                navigation.navigate('Ledger', isFormerOwner ? { unitId, ownershipId } : { unitId })
              }
            />
          ),
        )}
      </RowGroup>
    </Section>
  );
}
