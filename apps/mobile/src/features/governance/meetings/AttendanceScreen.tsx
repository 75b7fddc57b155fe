import {
  formatNumber,
  formatUnitName,
  hasAttendee,
  isBoardMember,
  joinDetails,
  personNameField,
  type Person,
  type PersonFilter,
} from '@hoa/contract';
import { useState, type ReactNode } from 'react';
import * as v from 'valibot';
import { ListScreen } from '../../../components/screens/ListScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { Button, FilterChips, RowGroup, SearchField, SelectionRow } from '../../../ui';
import { useMeeting, useMeetingChangeQueue } from './use-meeting';
import { useRoster } from './use-roster';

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
  const attendees = useMeeting(meetingId).data?.attendees ?? [];
  const query = useRoster(search === '' ? filter : 'all', search);
  const enqueueChange = useMeetingChangeQueue(meetingId);
  const listedNames = query.data?.[0].items.map((person) => person.name) ?? [];
  const isGuest = v.is(personNameField, search) && !hasAttendee(listedNames, search);

  function renderCheckbox(name: string, subtitle: string): ReactNode {
    const isPresent = hasAttendee(attendees, name);
    return (
      <SelectionRow
        role="checkbox"
        title={name}
        subtitle={subtitle}
        isSelected={isPresent}
        onPress={() => enqueueChange({ type: 'attendance', name, isPresent: !isPresent })}
      />
    );
  }

  return (
    <ListScreen
      query={query}
      subject="the member list"
      toolbar={
        <>
          <SearchField label="Search or add a guest" onSearch={setSearch} />
          {search === '' && <FilterChips options={FILTER_OPTIONS} value={filter} onChange={setFilter} />}
          {isGuest && <RowGroup>{renderCheckbox(search, 'As a guest')}</RowGroup>}
        </>
      }
      renderItem={(person) => renderCheckbox(person.name, describePerson(person))}
      emptyState={null}
      footer={
        <Button
          label={attendees.length === 0 ? 'Done' : `Done · ${formatNumber(attendees.length)} present`}
          onPress={() => navigation.goBack()}
        />
      }
    />
  );
}
