import {
  endpoints,
  formatCents,
  formatCount,
  getDebtCollectionNextStep,
  getDebtCollectionStage,
  getStepLabel,
  joinDetails,
  type DebtCollection,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useEndpointPages } from '../../../api/hooks';
import { ListScreen } from '../../../components/screens/ListScreen';
import { UnitRow } from '../../../components/units/UnitRow';
import { EmptyState, RowValue, SkeletonDetail, TitleBlock } from '../../../ui';
import { STAGE_BADGES } from './collection-appearance';

function isStepDue(collection: DebtCollection): boolean {
  return getDebtCollectionNextStep(collection, 'board')?.status === 'due';
}

function DebtCollectionRow({ collection }: { collection: DebtCollection }): ReactNode {
  const { unitId, ownershipId, overdueCents, daysOverdue } = collection;
  const navigation = useNavigation();
  const stage = getDebtCollectionStage(collection);
  const step = getDebtCollectionNextStep(collection, 'board');
  const { label, tone } = STAGE_BADGES[stage];
  return (
    <UnitRow
      label={collection.unitLabel}
      ownerNames={collection.ownerNames}
      detail={joinDetails([collection.isFormerOwner && 'Former owner', step && getStepLabel(step)])}
      tone={tone}
      trailing={
        <RowValue
          value={formatCents(overdueCents)}
          caption={stage === 'overdue' ? `${formatCount(daysOverdue, 'day')} late` : label}
        />
      }
      onPress={() => navigation.navigate('DebtCollection', { unitId, ownershipId })}
    />
  );
}

export function DebtCollectionsScreen(): ReactNode {
  const query = useEndpointPages(endpoints.listDebtCollections, {});
  return (
    <ListScreen
      query={query}
      subject="overdue accounts"
      renderSummary={({ summary: { ownershipCount, dueStepCount, overdueCents } }) =>
        ownershipCount > 0 && (
          <TitleBlock
            title={`${formatCents(overdueCents)} overdue`}
            subtitle={joinDetails([
              formatCount(ownershipCount, 'account'),
              dueStepCount > 0 && `${formatCount(dueStepCount, 'needs', 'need')} you`,
            ])}
          />
        )
      }
      renderItem={(collection) => <DebtCollectionRow collection={collection} />}
      getSectionTitle={(collection) => (isStepDue(collection) ? 'Needs you' : 'Waiting')}
      emptyState={
        <EmptyState
          icon={CircleCheck}
          title="Nobody is overdue."
          message="An account that falls behind shows up here, with its next step."
        />
      }
      skeleton={<SkeletonDetail />}
    />
  );
}
