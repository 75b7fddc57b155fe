import { endpoints, formatInstant, joinDetails } from '@hoa/contract';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import { useEndpointPages } from '../../../api/hooks';
import { ListScreen } from '../../../components/screens/ListScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { useMembership } from '../../../session/contexts';
import { EmptyState, Row } from '../../../ui';

export function ElectionRecordsScreen({ route }: ScreenProps<'ElectionRecords'>): ReactNode {
  const { timeZone } = useMembership();
  const query = useEndpointPages(endpoints.listElectionRecords, route.params);
  return (
    <ListScreen
      query={query}
      subject="the entries"
      getSectionTitle={({ createdAt }) => formatInstant(createdAt, timeZone, 'long')}
      renderItem={({ summary, authorName, createdAt }) => (
        <Row
          title={summary}
          subtitle={joinDetails([authorName, formatInstant(createdAt, timeZone, 'time')])}
        />
      )}
      emptyState={
        <EmptyState
          icon={ScrollText}
          title="No paper entries or corrections."
          message="Whatever the board enters for a home, or changes on the voter list, shows up here."
        />
      }
    />
  );
}
