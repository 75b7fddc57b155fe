import { canManageCommunity, endpoints } from '@hoa/contract';
import type { ReactNode } from 'react';
import { useEndpointPages } from '../../api/hooks';
import { OwnershipTitle } from '../../components/OwnershipTitle';
import type { ScreenProps } from '../../navigation/stack';
import { useMembership } from '../../session/contexts';
import { Button, SkeletonBlock, spacing } from '../../ui';
import { BalanceSummary } from './BalanceSummary';
import { LedgerLinks } from './LedgerLinks';
import { LedgerList } from './LedgerList';

function TitleSkeleton(): ReactNode {
  return (
    <>
      <SkeletonBlock width="30%" height={spacing.xxl} />
      <SkeletonBlock width="50%" height={spacing.lg} />
    </>
  );
}

export function LedgerScreen({ navigation, route }: ScreenProps<'Ledger'>): ReactNode {
  const { unitId } = route.params;
  const canManage = canManageCommunity(useMembership());
  const query = useEndpointPages(endpoints.getLedger, route.params);
  const ownershipId = query.data?.[0].ownershipId;
  const openPaymentForm = (): void => navigation.navigate('RecordPayment', { unitId, ownershipId });
  return (
    <LedgerList
      query={query}
      header={query.status === 'loading' && <TitleSkeleton />}
      renderSummary={(ledger) => (
        <>
          <OwnershipTitle ownership={ledger} />
          <BalanceSummary unitId={unitId} ledger={ledger} />
          <LedgerLinks unitId={unitId} ledger={ledger} />
        </>
      )}
      footer={canManage && query.data && <Button label="Record payment" onPress={openPaymentForm} />}
    />
  );
}
