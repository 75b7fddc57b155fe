import {
  AUDIT_CATEGORIES,
  AUDIT_CATEGORY_LABELS,
  countDaysBetween,
  endpoints,
  formatDate,
  getCalendarDate,
  type AuditCategory,
  type CalendarDate,
} from '@hoa/contract';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState, type ReactNode } from 'react';
import { useEndpointPages } from '../../../api/hooks';
import { ListScreen } from '../../../components/screens/ListScreen';
import { NoMatches } from '../../../components/screens/NoMatches';
import { useMembership } from '../../../session/contexts';
import { EmptyState, FilterChips, SearchField } from '../../../ui';
import { AuditEventRow } from './AuditEventRow';

function formatDayTitle(date: CalendarDate, today: CalendarDate): string {
  if (date === today) {
    return 'Today';
  }
  if (countDaysBetween(date, today) === 1) {
    return 'Yesterday';
  }
  const isCurrentYear = formatDate(date, 'year') === formatDate(today, 'year');
  return formatDate(date, isCurrentYear ? 'weekday' : 'medium');
}

type CategoryFilter = AuditCategory | 'all';

const FILTER_OPTIONS: { value: CategoryFilter; label: string }[] = [
  { value: 'all', label: 'All' },
  ...AUDIT_CATEGORIES.map((value) => ({ value, label: AUDIT_CATEGORY_LABELS[value] })),
];

export function ActivityScreen(): ReactNode {
  const { timeZone, today } = useMembership();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<CategoryFilter>('all');
  const category = filter === 'all' ? undefined : filter;
  const query = useEndpointPages(endpoints.listAuditEvents, { search, category });
  const emptyState = (
    <EmptyState
      icon={ScrollText}
      title={
        category ? `No changes to ${AUDIT_CATEGORY_LABELS[category].toLowerCase()} yet.` : 'No activity yet.'
      }
      message="Each change shows up here with who made it and when. Nobody can edit or erase this list."
    />
  );
  return (
    <ListScreen
      query={query}
      subject="the activity"
      toolbar={
        <>
          <SearchField label="Name, unit or amount" onSearch={setSearch} />
          <FilterChips options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
        </>
      }
      renderItem={(event) => <AuditEventRow event={event} />}
      getSectionTitle={({ createdAt }) => formatDayTitle(getCalendarDate(createdAt, timeZone), today)}
      emptyState={search === '' ? emptyState : <NoMatches search={search} />}
    />
  );
}
