import { endpoints } from '@hoa/contract';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useEndpointPages } from '../../../api/hooks';
import { ListScreen } from '../../../components/screens/ListScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { EmptyState, TitleBlock } from '../../../ui';
import { BulkChargeRow } from './BulkChargeRow';

export function BulkChargesScreen({ navigation }: ScreenProps<'BulkCharges'>): ReactNode {
  const query = useEndpointPages(endpoints.listBulkCharges, {});
  return (
    <ListScreen
      query={query}
      subject="what was posted"
      renderSummary={({ items }) =>
        items.length > 0 && (
          <TitleBlock
            title="What was posted by mistake?"
            subtitle="Choose it to void it for every unit. For just one unit, open its ledger."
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
