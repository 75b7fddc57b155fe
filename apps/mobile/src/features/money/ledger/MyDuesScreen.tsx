import { endpoints, formatUnitName } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactNode } from 'react';
import { useEndpointPages } from '../../../api/hooks';
import { NoUnitState } from '../../../components/units/NoUnitState';
import { UnitSwitcher } from '../../../components/units/UnitSwitcher';
import { useMembership } from '../../../session/contexts';
import { listOwnedUnits } from '../../../session/selection';
import { Button, IconButton, ScrollScreen, TabHeader, useIsLargeText } from '../../../ui';
import { BalanceSummary } from './BalanceSummary';
import { LedgerList } from './LedgerList';
import { UpcomingCharges } from './UpcomingCharges';

function StatementButton({ unitId }: { unitId: string }): ReactNode {
  const navigation = useNavigation();
  const action = {
    label: 'Statement',
    icon: FileDown,
    onPress: () => navigation.navigate('Statement', { unitId }),
  };
  return useIsLargeText() ? (
    <IconButton {...action} />
  ) : (
    <Button variant="surface" shape="pill" {...action} />
  );
}

function OwnLedger({ unitId, label }: { unitId: string; label: string }): ReactNode {
  const query = useEndpointPages(endpoints.getLedger, { unitId });
  const ownedUnits = listOwnedUnits(useMembership());
  return (
    <LedgerList
      query={query}
      subject="your dues"
      header={
        <>
          <TabHeader
            caption={formatUnitName(label)}
            title="Dues"
            action={<StatementButton unitId={unitId} />}
          />
          <UnitSwitcher units={ownedUnits} selectedUnitId={unitId} />
        </>
      }
      renderSummary={(ledger) => (
        <>
          <BalanceSummary unitId={unitId} ledger={ledger} />
          <UpcomingCharges ledger={ledger} />
        </>
      )}
    />
  );
}

export function MyDuesScreen(): ReactNode {
  const membership = useMembership();
  const ownedUnits = listOwnedUnits(membership);
  const unit = ownedUnits.find(({ id }) => id === membership.unit?.id) ?? ownedUnits[0];
  if (unit === undefined) {
    return (
      <ScrollScreen>
        <TabHeader caption={membership.communityName} title="Dues" />
        <NoUnitState />
      </ScrollScreen>
    );
  }
  return <OwnLedger unitId={unit.id} label={unit.label} />;
}
