import { endpoints, formatNames, formatUnitName } from '@hoa/contract';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useEndpointPages } from '../../../api/hooks';
import { ListScreen } from '../../../components/screens/ListScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { Avatar, Badge, EmptyState, Row, SkeletonDetail, TitleBlock } from '../../../ui';
import { describeAttendance } from './attendance-text';

export function EventRsvpsScreen({ route }: ScreenProps<'EventRsvps'>): ReactNode {
  const query = useEndpointPages(endpoints.listRsvps, { eventId: route.params.eventId });
  return (
    <ListScreen
      query={query}
      subject="who's going"
      renderSummary={({ event }) => <TitleBlock title={event.title} subtitle={describeAttendance(event)} />}
      getSectionTitle={({ answer }) => (answer === 'yes' ? 'Going' : "Can't go")}
      renderItem={({ name, unitLabels, answer, headCount }) => (
        <Row
          title={name}
          subtitle={formatNames(unitLabels.map(formatUnitName))}
          leading={<Avatar name={name} tone={answer === 'yes' ? 'primary' : 'neutral'} />}
          trailing={headCount > 1 && <Badge label={`${headCount} people`} tone="primary" />}
        />
      )}
      skeleton={<SkeletonDetail />}
      emptyState={
        <EmptyState icon={Users} title="No answers yet." message="Neighbors show up here as they reply." />
      }
    />
  );
}
