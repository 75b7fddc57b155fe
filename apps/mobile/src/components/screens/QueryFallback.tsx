import { NO_ACCESS_MESSAGE } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import type { UnavailableStatus } from '../../api/query-state';
import { EmptyState, VStack } from '../../ui';

interface QueryFallbackProps {
  query: { status: UnavailableStatus; refresh: () => Promise<void> };
  /** Completes "Couldn't load …", such as "your dues". */
  subject: string;
  skeleton: ReactNode;
}

/** What every screen shows while its query has no data. */
export function QueryFallback({ query, subject, skeleton }: QueryFallbackProps): ReactNode {
  const navigation = useNavigation();
  const retryAction = { label: 'Retry', icon: RotateCw, onPress: () => void query.refresh() };
  const exitAction = navigation.canGoBack()
    ? { label: 'Go back', onPress: () => navigation.goBack() }
    : retryAction;

  switch (query.status) {
    case 'loading':
      return (
        <VStack accessible role="progressbar" aria-label="Loading" gap="md">
          {skeleton}
        </VStack>
      );
    case 'offline':
      return (
        <EmptyState
          icon={CloudOff}
          tone="warning"
          title="Offline"
          message={`Connect to the internet to see ${subject}.`}
        />
      );
    case 'error':
      return (
        <EmptyState
          icon={TriangleAlert}
          tone="danger"
          title={`Couldn't load ${subject}.`}
          message="Nothing is lost. Try again in a moment."
          action={retryAction}
        />
      );
    case 'forbidden':
      return (
        <EmptyState
          icon={Lock}
          tone="neutral"
          title={NO_ACCESS_MESSAGE}
          message="If you think you should, ask your board."
          action={exitAction}
        />
      );
    case 'not_found':
      return (
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title="We couldn't find that."
          message="It may have been removed."
          action={exitAction}
        />
      );
  }
}
