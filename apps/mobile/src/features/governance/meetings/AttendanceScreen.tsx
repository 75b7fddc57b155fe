import {
  endpoints,
  formatNumber,
  formatUnitName,
  hasAttendee,
  isBoardMember,
  joinDetails,
  type Person,
  type PersonFilter,
} from '@hoa/contract';
import { useState, type ReactNode } from 'react';
import { useEndpointPages, useEndpointQuery } from '../../../api/hooks';
import { OfflineNote } from '../../../components/actions/OnlineButton';
import { ListScreen } from '../../../components/screens/ListScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { Button, FilterChips, RowGroup, SearchField, SelectionRow } from '../../../ui';
import { useAttendance } from './use-attendance';

const FILTER_OPTIONS = [
  { value: 'board', label: 'Board' },
  { value: 'all', label: 'Everyone' },
] as const;

function describePerson({ unit, member }: Person): string {
  return joinDetails([isBoardMember(member) && 'Board', unit && formatUnitName(unit.label)]);
}

export function AttendanceScreen({ navigation, route }: ScreenProps<'Attendance'>): ReactNode {
  const { meetingId } = route.params;
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<PersonFilter>('board');
  const savedAttendees = useEndpointQuery(endpoints.getMeeting, { meetingId }).data?.attendees ?? [];
  const query = useEndpointPages(endpoints.listPeople, { search, filter: search === '' ? filter : 'all' });
  const { attendees, setAttendance } = useAttendance(meetingId, savedAttendees);

  function renderCheckbox(name: string, subtitle: string): ReactNode {
    const isPresent = hasAttendee(attendees, name);
    return (
      <SelectionRow
        role="checkbox"
        title={name}
        subtitle={subtitle}
        isSelected={isPresent}
        onPress={() => setAttendance({ name, isPresent: !isPresent })}
      />
    );
  }

  function renderGuestOption({ items }: { items: Person[] }): ReactNode {
    const listedNames = items.map((person) => person.name);
    const isGuest = search !== '' && !hasAttendee(listedNames, search);
    return isGuest && <RowGroup>{renderCheckbox(search, 'As a guest')}</RowGroup>;
  }

  return (
    <ListScreen
      query={query}
      subject="the member list"
      toolbar={
        <>
          <SearchField label="Search or add a guest" onSearch={setSearch} />
          {search === '' && <FilterChips options={FILTER_OPTIONS} value={filter} onChange={setFilter} />}
        </>
      }
      renderSummary={renderGuestOption}
      renderItem={(person) => renderCheckbox(person.name, describePerson(person))}
      emptyState={null}
      footer={
        <>
          <OfflineNote>Connect to the internet to take attendance.</OfflineNote>
          <Button
            label={attendees.length === 0 ? 'Done' : `Done · ${formatNumber(attendees.length)} present`}
            onPress={() => navigation.goBack()}
          />
        </>
      }
    />
  );
}
