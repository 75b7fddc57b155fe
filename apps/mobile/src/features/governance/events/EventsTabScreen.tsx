import type { ReactNode } from 'react';
import { useMembership } from '../../../session/contexts';
import { TabHeader } from '../../../ui';
import { EventList } from './EventList';

export function EventsTabScreen(): ReactNode {
  const { communityName } = useMembership();
  return <EventList header={<TabHeader caption={communityName} title="Events" />} />;
}
