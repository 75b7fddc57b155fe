import {
  formatCents,
  formatCentsCompact,
  formatCount,
  formatRecentDate,
  type CalendarDate,
  type Unit,
  type UnitFilter,
  type UnitSummary,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactNode } from 'react';
import { PlannedBilling } from '../../../components/billing/PlannedBilling';
import { ListScreen } from '../../../components/screens/ListScreen';
import { useLastDefined } from '../../../components/screens/use-last-defined';
import { FormerOwnerMatches } from '../../../components/units/FormerOwnerMatches';
import { describeLastPayment } from '../../../components/units/unit-text';
import { describeWholeBalance } from '../../../components/units/UnitBalance';
import { UnitBalanceRow } from '../../../components/units/UnitBalanceRow';
import { useUnitSearch } from '../../../components/units/use-unit-search';
import { useMembership } from '../../../session/contexts';
import { FilterChips, IconTile, Row, RowGroup, TabHeader, TextButton } from '../../../ui';
import { DuesMenu } from './DuesMenu';
import { FormerOwnersRow } from './FormerOwnersRow';
import { FILTER_LABELS, NoUnits } from './NoUnits';

const ACTIVE_UNIT_FILTERS: UnitFilter[] = ['all', 'overdue', 'paid_up', 'credit'];
const ARCHIVE_FILTERS: UnitFilter[] = ['all', 'archived'];

function describeSummary({ counts, overdueCents }: UnitSummary): string {
  const overdueText = overdueCents > 0 ? formatCentsCompact(overdueCents) : 'nothing';
  return `${formatCount(counts.all, 'unit')} · ${overdueText} overdue`;
}

/** Returns undefined when the row's second line is better used for the whole balance. */
function describeActivity(unit: Unit, today: CalendarDate): string | undefined {
  if (unit.archivedOn !== null) {
    return `Archived ${formatRecentDate(unit.archivedOn, today)}`;
  }
  if (unit.processingPaymentCents > 0) {
    return `${formatCents(unit.processingPaymentCents)} on its way`;
  }
  if (describeWholeBalance(unit) !== undefined) {
    return undefined;
  }
  if (unit.isAutopayEnrolled) {
    return 'Autopay';
  }
  if (unit.residents.length > 0 && unit.residents.every((resident) => resident.membershipId === null)) {
    return 'Not on the app yet';
  }
  return describeLastPayment(unit, today);
}

function CollectionsRow(): ReactNode {
  const navigation = useNavigation();
  return (
    <RowGroup>
      <Row
        title="Collections and plans"
        subtitle="The next step for each account"
        leading={<IconTile icon={ListChecks} tone="primary" />}
        onPress={() => navigation.navigate('DebtCollections')}
      />
    </RowGroup>
  );
}

interface UnitsSectionProps {
  sectionControl: ReactNode;
  initialFilter?: UnitFilter;
}

export function UnitsSection({ sectionControl, initialFilter = 'all' }: UnitsSectionProps): ReactNode {
  const navigation = useNavigation();
  const { communityName, today } = useMembership();
  const [filter, setFilter] = useState(initialFilter);
  const { search, searchField, query } = useUnitSearch({ filter, sort: 'overdue' });
  const formerOwnerships = filter === 'all' ? (query.data?.[0].formerOwnerships ?? []) : [];
  const summary = useLastDefined(query.data?.[0].summary);
  const hasNoUnits = summary?.counts.all === 0 && filter !== 'archived';
  const showsArchiveLink = filter === 'all' && Boolean(query.data?.[0].summary.counts.archived);
  const showsAllOverdueUnits = search === '' && (filter === 'all' || filter === 'overdue');
  const filterOptions = (filter === 'archived' ? ARCHIVE_FILTERS : ACTIVE_UNIT_FILTERS).map((value) => ({
    value,
    label: FILTER_LABELS[value],
    count: summary?.counts[value],
  }));

  return (
    <ListScreen
      query={query}
      subject="the units"
      header={
        <>
          <TabHeader
            caption={summary && !hasNoUnits ? describeSummary(summary) : communityName}
            title="Money"
            action={<DuesMenu />}
          />
          {sectionControl}
        </>
      }
      toolbar={
        !hasNoUnits && (
          <>
            {searchField}
            <FilterChips options={filterOptions} value={filter} onChange={setFilter} />
            {filter === 'overdue' && Boolean(summary?.counts.overdue) && <CollectionsRow />}
          </>
        )
      }
      renderSummary={(page) =>
        showsAllOverdueUnits ? (
          <>
            {filter === 'all' && <PlannedBilling />}
            <FormerOwnersRow overdueCents={page.summary.formerOwnerOverdueCents} />
          </>
        ) : (
          <FormerOwnerMatches
            ownerships={formerOwnerships}
            hasUnits={page.items.length > 0}
            onSelect={({ id, unitId }) => navigation.navigate('Ledger', { unitId, ownershipId: id })}
          />
        )
      }
      renderItem={(unit) => (
        <UnitBalanceRow
          unit={unit}
          detail={describeActivity(unit, today)}
          onPress={() => navigation.navigate('Ledger', { unitId: unit.id })}
        />
      )}
      listFooter={
        showsArchiveLink && <TextButton label="See archived units" onPress={() => setFilter('archived')} />
      }
      emptyState={
        formerOwnerships.length === 0 && (
          <NoUnits
            filter={hasNoUnits ? 'all' : filter}
            search={search}
            onClearFilter={() => setFilter('all')}
          />
        )
      }
    />
  );
}
