import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/stack';
import { useMembership } from '../../session/contexts';
import { HeaderRight, IconButton } from '../../ui';
import { EventList } from './EventList';

export function EventsScreen({ navigation }: ScreenProps<'Events'>): ReactNode {
  const isBoard = useMembership().role === 'board';
  return (
    <>
      {isBoard && (
        <HeaderRight>
          <IconButton icon={Plus} label="New event" onPress={() => navigation.navigate('EventEditor')} />
        </HeaderRight>
      )}
      <EventList />
    </>
  );
}
