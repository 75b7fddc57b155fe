import { endpoints, UNREACHABLE_REASON_LABELS, type UnreachedUnit } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useEndpointPages } from '../../../api/hooks';
import { ListScreen } from '../../../components/screens/ListScreen';
import { UnitRow } from '../../../components/units/UnitRow';
import type { ScreenProps } from '../../../navigation/stack';
import { EmptyState, Footnote } from '../../../ui';

const REASON_LABELS = { ...UNREACHABLE_REASON_LABELS, failed: "Couldn't be delivered" };

export function UnreachedUnitRow({ unit }: { unit: UnreachedUnit }): ReactNode {
  const navigation = useNavigation();
  return (
    <UnitRow
      label={unit.label}
      ownerNames={unit.ownerNames}
      detail={REASON_LABELS[unit.reason]}
      tone="warning"
      onPress={() => navigation.navigate('Unit', { unitId: unit.id })}
    />
  );
}

export function UnreachedUnitsScreen({ route }: ScreenProps<'UnreachedUnits'>): ReactNode {
  const query = useEndpointPages(endpoints.listUnreachedUnits, route.params);
  return (
    <ListScreen
      query={query}
      subject="these units"
      renderSummary={({ items }) =>
        items.length > 0 && (
          <Footnote>
            To mail them a copy, edit the announcement and turn on “Also on paper”. Open a unit to add an
            e-mail address for next time.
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
