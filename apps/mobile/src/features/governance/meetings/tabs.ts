import { isOwnerMeeting, type Meeting } from '@hoa/contract';
import type { ReactElement } from 'react';
import type { RefreshControlProps } from 'react-native';

export type TabName = 'agenda' | 'minutes' | 'motions' | 'attendees' | 'checkIn' | 'votes';

export function listTabs(meeting: Meeting): { value: TabName; label: string; count?: number }[] {
  if (isOwnerMeeting(meeting)) {
    return [
      { value: 'agenda', label: 'Agenda' },
      { value: 'checkIn', label: 'Check-in' },
      { value: 'votes', label: 'Votes' },
      { value: 'minutes', label: 'Minutes' },
    ];
  }
  return [
    { value: 'agenda', label: 'Agenda' },
    { value: 'minutes', label: 'Minutes' },
    { value: 'motions', label: 'Motions', count: meeting.motions.length || undefined },
    { value: 'attendees', label: 'Present', count: meeting.attendees.length || undefined },
  ];
}

/** Returns `selectedName` if `meeting` has that tab. On the day of an owners' meeting, the default is Check-in. */
export function getTabName(meeting: Meeting, selectedName: TabName | undefined, isToday: boolean): TabName {
  const defaultName = isToday && meeting.rollId !== null ? 'checkIn' : 'agenda';
  return listTabs(meeting).find(({ value }) => value === selectedName)?.value ?? defaultName;
}

/** The parts that every tab shares. A tab renders them in its own list or scroll view. */
export interface TabLayout {
  header: ReactElement;
  footer: ReactElement;
  refreshControl: ReactElement<RefreshControlProps>;
}

export interface TabProps {
  meeting: Meeting;
  layout: TabLayout;
}
