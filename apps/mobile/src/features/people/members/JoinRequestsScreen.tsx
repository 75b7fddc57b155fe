import { endpoints } from '@hoa/contract';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import type { ReactNode } from 'react';
import { useEndpointPages } from '../../../api/hooks';
import { ListScreen } from '../../../components/screens/ListScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { EmptyState, Footnote, SkeletonRows } from '../../../ui';
import { JoinRequestCard } from './JoinRequestCard';

export function JoinRequestsScreen({ navigation }: ScreenProps<'JoinRequests'>): ReactNode {
  const query = useEndpointPages(endpoints.listJoinRequests, {});
  return (
    <ListScreen
      query={query}
      subject="the requests to join"
      layout="cards"
      skeleton={<SkeletonRows rowCount={3} />}
      renderSummary={({ items }) =>
        items.length > 0 && (
          <Footnote>
            Whoever you approve as an owner can see the balance, requests and notices of that home.
          </Footnote>
        )
      }
      renderItem={(joinRequest) => <JoinRequestCard key={joinRequest.id} joinRequest={joinRequest} />}
      emptyState={
        <EmptyState
          icon={UserRoundCheck}
          title="Nobody is waiting to join."
          message="We'll tell you when someone asks."
          action={{ label: 'Invite neighbors', onPress: () => navigation.navigate('Invite') }}
        />
      }
    />
  );
}
