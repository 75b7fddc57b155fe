import { REQUEST_REOPEN_DAYS, type RequestFilter } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useMembership } from '../../../session/contexts';
import { EmptyState } from '../../../ui';

const OPEN_MESSAGES_BY_ROLE = {
  board: "When a neighbor reports a problem, you'll see it here.",
  resident: 'Something broken? Tell the board.',
};

export function NoRequests({ filter }: { filter: RequestFilter }): ReactNode {
  const navigation = useNavigation();
  const { role } = useMembership();
  switch (filter) {
    case 'open':
      return (
        <EmptyState
          icon={Wrench}
          title="No open requests."
          message={OPEN_MESSAGES_BY_ROLE[role]}
          action={{ label: 'Report a problem', icon: Plus, onPress: () => navigation.navigate('NewRequest') }}
        />
      );
    case 'resolved':
      return (
        <EmptyState
          icon={CircleCheck}
          tone="neutral"
          title="No resolved requests."
          message={`A fixed request stays here for ${REQUEST_REOPEN_DAYS} days, and then it closes.`}
        />
      );
    case 'closed':
      return (
        <EmptyState
          icon={Archive}
          tone="neutral"
          title="No closed requests."
          message="Finished, declined and withdrawn requests are kept here."
        />
      );
  }
}
