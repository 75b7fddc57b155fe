import { canManageCommunity } from '@hoa/contract';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../navigation/stack';
import { useMembership } from '../../../session/contexts';
import { HeaderRight, IconButton } from '../../../ui';
import { EventList } from './EventList';

export function EventsScreen({ navigation }: ScreenProps<'Events'>): ReactNode {
  const canManage = canManageCommunity(useMembership());
  return (
    <>
      {canManage && (
        <HeaderRight>
          <IconButton icon={Plus} label="New event" onPress={() => navigation.navigate('EventEditor')} />
        </HeaderRight>
      )}
      <EventList />
    </>
  );
}
