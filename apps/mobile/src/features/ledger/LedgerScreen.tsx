import { endpoints, type Ledger } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useEndpointPages } from '../../api/hooks';
import { OwnershipTitle } from '../../components/OwnershipTitle';
import type { ScreenProps } from '../../navigation/stack';
import { useMembership } from '../../session/contexts';
import { Button, ButtonRow } from '../../ui';
import { BalanceSummary } from './BalanceSummary';
import { LedgerLinks } from './LedgerLinks';
import { LedgerList } from './LedgerList';

function BoardActions({ unitId, ledger }: { unitId: string; ledger: Ledger }): ReactNode {
  const navigation = useNavigation();
  return (
    <ButtonRow>
      {ledger.closedOn === null && (
        <Button
          label="Add charge"
          variant="secondary"
          onPress={() => navigation.navigate('AddCharge', { unitId })}
        />
      )}
      <Button
        label="Record payment"
        onPress={() => navigation.navigate('RecordPayment', { unitId, ownershipId: ledger.ownershipId })}
      />
    </ButtonRow>
  );
}

export function LedgerScreen({ route }: ScreenProps<'Ledger'>): ReactNode {
  const { unitId, ownershipId } = route.params;
  const isBoard = useMembership().role === 'board';
  const query = useEndpointPages(endpoints.getLedger, { unitId, ownershipId });
  return (
    <LedgerList
      query={query}
      renderSummary={(ledger) => (
        <>
          <OwnershipTitle ownership={ledger} />
          <BalanceSummary unitId={unitId} ledger={ledger} />
          <LedgerLinks unitId={unitId} ownershipId={ownershipId} ledger={ledger} />
        </>
      )}
      footer={isBoard && query.data && <BoardActions unitId={unitId} ledger={query.data[0]} />}
    />
  );
}
