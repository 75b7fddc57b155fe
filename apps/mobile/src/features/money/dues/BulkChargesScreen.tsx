import { endpoints } from '@hoa/contract';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useEndpointPages } from '../../../api/hooks';
import { ListScreen } from '../../../components/screens/ListScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { EmptyState, SkeletonDetail, TitleBlock } from '../../../ui';
import { BulkChargeRow } from './BulkChargeRow';

export function BulkChargesScreen({ navigation }: ScreenProps<'BulkCharges'>): ReactNode {
  const query = useEndpointPages(endpoints.listBulkCharges, {});
  return (
    <ListScreen
      query={query}
      subject="what was posted"
      skeleton={<SkeletonDetail />}
      renderSummary={({ items }) =>
        items.length > 0 && (
          <TitleBlock
            title="What was posted by mistake?"
            subtitle="It comes off every unit. To fix just one, open that unit's ledger."
          />
        )
      }
      renderItem={(bulkCharge) => (
        <BulkChargeRow
          bulkCharge={bulkCharge}
          onPress={() => navigation.navigate('VoidBulkCharge', { bulkChargeId: bulkCharge.id })}
        />
      )}
      emptyState={
        <EmptyState
          icon={Undo2}
          title="Nothing to undo."
          message="Dues, charges to many units and imported balances appear here once they are posted."
        />
      }
    />
  );
}
