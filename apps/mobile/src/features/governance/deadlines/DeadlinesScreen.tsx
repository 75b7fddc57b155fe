import {
  canManageCommunity,
  endpoints,
  formatDate,
  type CalendarDate,
  type Deadline,
  type DeadlineStatus,
} from '@hoa/contract';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useEndpointPages } from '../../../api/hooks';
import { ListScreen } from '../../../components/screens/ListScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { useMembership } from '../../../session/contexts';
import { EmptyState, FilterChips, HeaderRight, IconButton, TextButton } from '../../../ui';
import { DeadlineRow } from './DeadlineRow';
import { UsualDeadlineOffer } from './UsualDeadlinesScreen';

const STATUS_OPTIONS = [
  { value: 'open', label: 'To do' },
  { value: 'completed', label: 'Done' },
] as const;

const EMPTY_STATES: Record<DeadlineStatus, { title: string; message: string }> = {
  open: { title: 'Everything is done.', message: 'Tap + to add a deadline.' },
  completed: {
    title: 'Nothing is marked as done yet.',
    message: 'What you finish is kept here for the next board.',
  },
};

function getSectionTitle({ dueOn, completedOn }: Deadline, today: CalendarDate): string {
  if (completedOn !== null) {
    return `Done in ${formatDate(completedOn, 'year')}`;
  }
  return dueOn < today ? 'Late' : formatDate(dueOn, 'year');
}

export function DeadlinesScreen({ navigation }: ScreenProps<'Deadlines'>): ReactNode {
  const membership = useMembership();
  const [status, setStatus] = useState<DeadlineStatus>('open');
  const query = useEndpointPages(endpoints.listDeadlines, { status });
  return (
    <>
      {canManageCommunity(membership) && (
        <HeaderRight>
          <IconButton
            icon={Plus}
            label="New deadline"
            onPress={() => navigation.navigate('DeadlineEditor')}
          />
        </HeaderRight>
      )}
      {query.data?.[0].hasDeadlines === false ? (
        <UsualDeadlineOffer title="No deadlines yet." onAdded={() => setStatus('open')} />
      ) : (
        <ListScreen
          query={query}
          subject="the deadlines"
          toolbar={<FilterChips options={STATUS_OPTIONS} value={status} onChange={setStatus} />}
          renderItem={(deadline) => <DeadlineRow deadline={deadline} />}
          getSectionTitle={(deadline) => getSectionTitle(deadline, membership.today)}
          listFooter={
            status === 'open' &&
            query.data && (
              <TextButton
                label="See the usual deadlines"
                onPress={() => navigation.navigate('UsualDeadlines')}
              />
            )
          }
          emptyState={<EmptyState icon={CalendarCheck} {...EMPTY_STATES[status]} />}
        />
      )}
    </>
  );
}
