import {
  endpoints,
  formatCents,
  formatDate,
  type OwnerBalance,
  type OwnerBalanceFilter,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useEndpointPages } from '../../../api/hooks';
import { ReportSkeleton } from '../../../components/reports/ReportSkeleton';
import { ReportTotal } from '../../../components/reports/ReportTotal';
import { ListScreen } from '../../../components/screens/ListScreen';
import { UnitRow } from '../../../components/units/UnitRow';
import type { ScreenProps } from '../../../navigation/stack';
import { Card, EmptyState, Row, RowValue } from '../../../ui';

const TEXTS: Record<OwnerBalanceFilter['balanceType'], { label: string; emptyTitle: string }> = {
  receivable: { label: 'Owed by owners', emptyTitle: 'Nobody owed anything.' },
  prepaid: { label: 'Prepaid by owners', emptyTitle: 'Nobody had paid ahead.' },
};

function OwnerRow({ owner }: { owner: OwnerBalance }): ReactNode {
  const { navigate } = useNavigation();
  const { id, unitId, unitLabel, isFormerOwner } = owner;
  const trailing = <RowValue value={formatCents(owner.amountCents)} />;
  if (unitId === null) {
    return <Row title={unitLabel} trailing={trailing} />;
  }
  return (
    <UnitRow
      label={unitLabel}
      ownerNames={owner.ownerNames}
      detail={isFormerOwner ? 'Former owner' : undefined}
      trailing={trailing}
      onPress={() => navigate('Ledger', { unitId, ownershipId: isFormerOwner ? id : undefined })}
    />
  );
}

export function OwnerBalancesScreen({ route: { params } }: ScreenProps<'OwnerBalances'>): ReactNode {
  const query = useEndpointPages(endpoints.listOwnerBalances, params);
  const { label, emptyTitle } = TEXTS[params.balanceType];
  return (
    <ListScreen
      query={query}
      subject="the owners"
      skeleton={<ReportSkeleton summary="total" />}
      renderSummary={({ totalCents }) => (
        <Card>
          <ReportTotal
            label={label}
            amountCents={totalCents}
            caption={`On ${formatDate(params.date, 'long')}`}
          />
        </Card>
      )}
      renderItem={(owner) => <OwnerRow owner={owner} />}
      emptyState={<EmptyState icon={CircleCheck} title={emptyTitle} />}
    />
  );
}
