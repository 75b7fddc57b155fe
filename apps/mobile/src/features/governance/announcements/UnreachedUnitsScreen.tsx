import { endpoints } from '@hoa/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useEndpointPages } from '../../../api/hooks';
import { ListScreen } from '../../../components/screens/ListScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { EmptyState, Footnote } from '../../../ui';
import { UnreachedUnitRow } from './UnreachedUnitRow';

export function UnreachedUnitsScreen({ route }: ScreenProps<'UnreachedUnits'>): ReactNode {
  const query = useEndpointPages(endpoints.listUnreachedUnits, route.params);
  return (
    <ListScreen
      query={query}
      subject="these units"
      renderSummary={({ items }) =>
        items.length > 0 && (
          <Footnote>
            These owners may need a paper copy. Open a unit to add an e-mail address for next time.
          </Footnote>
        )
      }
      renderItem={(unit) => <UnreachedUnitRow unit={unit} />}
      emptyState={
        <EmptyState icon={CircleCheck} title="It went to every unit." message="Nobody needs a paper copy." />
      }
    />
  );
}
