import type { Meeting } from '@hoa/contract';
import type { ReactElement } from 'react';
import type { RefreshControlProps } from 'react-native';

export type TabName = 'agenda' | 'minutes' | 'motions' | 'attendees';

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
