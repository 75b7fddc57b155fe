import { endpoints } from '@hoa/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useEndpointQuery } from '../../../api/hooks';
import { QueryScreen } from '../../../components/screens/QueryScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { listPendingJoins } from '../../../session/pending-joins';
import { EmptyState } from '../../../ui';
import { DeclinedJoins, PendingJoins } from './PendingJoins';

/** The waiting screen of a user who is already a member somewhere. */
export function PendingJoinsScreen({ navigation }: ScreenProps<'PendingJoins'>): ReactNode {
  const query = useEndpointQuery(endpoints.getMe, {});
  return (
    <QueryScreen query={query} subject="your requests">
      {(currentUser) => (
        <>
          <DeclinedJoins />
          {listPendingJoins(currentUser).length > 0 ? (
            <PendingJoins />
          ) : (
            <EmptyState
              icon={CircleCheck}
              title="No requests are waiting."
              message="Homes that a board has approved are in Settings."
              action={{ label: 'See my homes', onPress: () => navigation.popTo('Settings') }}
            />
          )}
        </>
      )}
    </QueryScreen>
  );
}
