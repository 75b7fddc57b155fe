import { canManageCommunity, endpoints, formatDate, type Ledger } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { useEndpointPages } from '../../../api/hooks';
import { OwnershipTitle } from '../../../components/units/OwnershipTitle';
import type { ScreenProps } from '../../../navigation/stack';
import { useMembership } from '../../../session/contexts';
import { Banner, Button, HeaderButton, HeaderRight, SkeletonBlock, spacing } from '../../../ui';
import { BalanceSummary } from './BalanceSummary';
import { LedgerLinks } from './LedgerLinks';
import { LedgerList } from './LedgerList';
import { UpcomingCharges } from './UpcomingCharges';

function TitleSkeleton(): ReactNode {
  return (
    <>
      <SkeletonBlock width="30%" height={spacing.xxl} />
      <SkeletonBlock width="50%" height={spacing.lg} />
    </>
  );
}

function PrimaryAction({
  unitId,
  ledger: { ownershipId, archivedOn },
}: {
  unitId: string;
  ledger: Ledger;
}): ReactNode {
  const { navigate } = useNavigation();
  return archivedOn === null ? (
    <Button label="Record payment" onPress={() => navigate('RecordPayment', { unitId, ownershipId })} />
  ) : (
    <Button
      label="Restore this unit"
      variant="secondary"
      onPress={() => navigate('RestoreUnit', { unitId })}
    />
  );
}

export function LedgerScreen({ navigation, route }: ScreenProps<'Ledger'>): ReactNode {
  const { unitId } = route.params;
  const canManage = canManageCommunity(useMembership());
  const query = useEndpointPages(endpoints.getLedger, route.params);
  return (
    <>
      {canManage && query.data && (
        <HeaderRight>
          <HeaderButton label="Unit details" onPress={() => navigation.navigate('Unit', { unitId })} />
        </HeaderRight>
      )}
      <LedgerList
        query={query}
        header={query.status === 'loading' && <TitleSkeleton />}
        renderSummary={(ledger) => (
          <>
            <OwnershipTitle ownership={ledger} />
            {ledger.archivedOn !== null && (
              <Banner
                tone="neutral"
                icon={Archive}
                title={`Archived ${formatDate(ledger.archivedOn, 'medium')}`}
                message="Restore it to change its ledger."
              />
            )}
            <BalanceSummary unitId={unitId} ledger={ledger} />
            <LedgerLinks unitId={unitId} ledger={ledger} />
            <UpcomingCharges ledger={ledger} />
          </>
        )}
        footer={canManage && query.data && <PrimaryAction unitId={unitId} ledger={query.data[0]} />}
      />
    </>
  );
}
