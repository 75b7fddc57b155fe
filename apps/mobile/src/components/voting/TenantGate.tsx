import {
  endpoints,
  formatUnitName,
  joinDetails,
  RESIDENT_TYPE_LABELS,
  type Resident,
  type Unit,
} from '@hoa/contract';
import House from 'lucide-react-native/icons/house';
import type { ReactNode } from 'react';
import { useCacheUpdate, useEndpointMutation, useEndpointQuery } from '../../api/hooks';
import { hasData } from '../../api/query-state';
import { EmptyState, Row, SkeletonRows, SwitchRow, TitleBlock } from '../../ui';
import { OnlineButton } from '../actions/OnlineButton';
import { useAction } from '../actions/use-action';
import { useFeedback } from '../actions/use-feedback';
import { ListScreen } from '../screens/ListScreen';
import { NoMatches } from '../screens/NoMatches';
import { QueryGate } from '../screens/QueryScreen';
import { useUnitSearch } from '../units/use-unit-search';

function ResidentTypeRow({ unit, resident }: { unit: Unit; resident: Resident }): ReactNode {
  const { id: residentId, name, revision: baseRevision } = resident;
  const { showSuccess, showError } = useFeedback();
  const updateResident = useEndpointMutation(endpoints.updateResident);

  function saveType(isTenant: boolean): void {
    updateResident({ residentId, name, baseRevision, residentType: isTenant ? 'tenant' : 'owner' })
      .then(() => showSuccess(`${name} is now ${isTenant ? 'a tenant' : 'an owner'}.`))
      .catch(showError);
  }

  return (
    <SwitchRow
      title={name}
      subtitle={joinDetails([formatUnitName(unit.label), RESIDENT_TYPE_LABELS[resident.residentType]])}
      value={resident.residentType === 'tenant'}
      onChange={saveType}
    />
  );
}

function UnitResidents({ unit }: { unit: Unit }): ReactNode {
  if (unit.residents.length === 0) {
    return <Row title="Nobody listed" titleColor="textMuted" subtitle={formatUnitName(unit.label)} />;
  }
  return unit.residents.map((resident) => (
    <ResidentTypeRow key={resident.id} unit={unit} resident={resident} />
  ));
}

function TenantReview(): ReactNode {
  const { search, searchField, query } = useUnitSearch({});
  const confirmTenants = useEndpointMutation(endpoints.confirmTenants);
  const updateCachedRules = useCacheUpdate(endpoints.getVotingRules);
  const confirmAction = useAction(async () => {
    await confirmTenants({});
    updateCachedRules({}, (rules) => ({ ...rules, isTenantListConfirmed: true }));
  });
  return (
    <ListScreen
      query={query}
      subject="the residents"
      header={
        <TitleBlock
          title="First, who is a tenant?"
          subtitle="Everyone listed as an owner gets the home's ballot. Switch on anyone who rents."
        />
      }
      toolbar={searchField}
      renderItem={(unit) => <UnitResidents unit={unit} />}
      emptyState={
        search === '' ? (
          <EmptyState icon={House} title="There are no homes yet." />
        ) : (
          <NoMatches search={search} />
        )
      }
      footer={
        hasData(query) && (
          <OnlineButton
            label="This list is right"
            offlineReason="Connect to the internet to continue."
            isLoading={confirmAction.isRunning}
            onPress={confirmAction.run}
          />
        )
      }
    />
  );
}

/** For a screen that makes a voter roll. Before the community's first, the board confirms who is a tenant. */
export function TenantGate({ children }: { children: ReactNode }): ReactNode {
  const query = useEndpointQuery(endpoints.getVotingRules, {});
  return (
    <QueryGate query={query} subject="the voter list" skeleton={<SkeletonRows />}>
      {({ isTenantListConfirmed }) => (isTenantListConfirmed ? children : <TenantReview />)}
    </QueryGate>
  );
}
