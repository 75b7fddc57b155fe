import {
  endpoints,
  formatCents,
  formatCount,
  formatDate,
  joinDetails,
  type ChangedUnit,
  type DuesChangeDetail,
  type DuesChangeRecord,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useEndpointPages } from '../../../api/hooks';
import { ListScreen } from '../../../components/screens/ListScreen';
import { UnitRow } from '../../../components/units/UnitRow';
import type { ScreenProps } from '../../../navigation/stack';
import {
  Badge,
  Banner,
  Button,
  Card,
  RowValue,
  SkeletonDetail,
  Text,
  TitleBlock,
  type BadgeProps,
} from '../../../ui';

const STATUS_BADGES: Record<DuesChangeRecord['status'], BadgeProps> = {
  scheduled: { label: 'Scheduled', tone: 'info' },
  applied: { label: 'Started', tone: 'primary' },
  canceled: { label: 'Canceled' },
};

function DuesChangeSummary({ change }: { change: DuesChangeDetail }): ReactNode {
  const { status, note } = change;
  return (
    <>
      <TitleBlock
        title="New dues"
        subtitle={joinDetails([
          `From ${formatDate(change.effectiveDate, 'long')}`,
          formatCount(change.unitCount, 'unit'),
        ])}
        badge={<Badge {...STATUS_BADGES[status]} />}
      />
      {status === 'canceled' && (
        <Banner tone="neutral" icon={Ban} title="This change won't happen." message={change.cancelReason} />
      )}
      {note !== '' && (
        <Card>
          <Text variant="caption" color="textMuted">
            In the letter to owners
          </Text>
          <Text selectable>{note}</Text>
        </Card>
      )}
    </>
  );
}

function ChangedUnitRow({ unit, isCanceled }: { unit: ChangedUnit; isCanceled: boolean }): ReactNode {
  const navigation = useNavigation();
  const { duesCents, previousDuesCents, isReplaced } = unit;
  const isVoid = isCanceled || isReplaced;
  return (
    <UnitRow
      label={unit.label}
      ownerNames={unit.ownerNames}
      detail={isReplaced ? 'Has a newer change' : undefined}
      trailing={
        <RowValue
          value={formatCents(duesCents)}
          caption={duesCents === previousDuesCents ? 'no change' : `was ${formatCents(previousDuesCents)}`}
          color={isVoid ? 'textMuted' : 'text'}
          isStruckThrough={isVoid}
        />
      }
      onPress={() => navigation.navigate('Unit', { unitId: unit.id })}
    />
  );
}

export function DuesChangeScreen({ navigation, route }: ScreenProps<'DuesChange'>): ReactNode {
  const query = useEndpointPages(endpoints.getDuesChange, route.params);
  const change = query.data?.[0];
  return (
    <ListScreen
      query={query}
      subject="this change"
      skeleton={<SkeletonDetail />}
      renderSummary={(firstPage) => <DuesChangeSummary change={firstPage} />}
      renderItem={(unit) => <ChangedUnitRow unit={unit} isCanceled={change?.status === 'canceled'} />}
      emptyState={null}
      footer={
        change?.status === 'scheduled' && (
          <Button
            label="Cancel this change"
            variant="danger"
            onPress={() => navigation.navigate('CancelDuesChange', { change })}
          />
        )
      }
    />
  );
}
