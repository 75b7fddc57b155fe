import {
  endpoints,
  formatCents,
  formatCount,
  isUnreachableReason,
  type ReminderSummary,
} from '@hoa/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useEndpointPages } from '../../../api/hooks';
import { DeliveryPoller } from '../../../components/details/DeliveryStatus';
import { ListScreen } from '../../../components/screens/ListScreen';
import { EmptyState, Footnote, SkeletonDetail, TitleBlock } from '../../../ui';
import { RemindAllButton } from './RemindAllButton';
import { ReminderRow } from './ReminderRow';

const AUTOMATIC_REMINDER_NOTE = 'Owners are reminded automatically five days before a late fee.';

function OverdueSummary({ summary }: { summary: ReminderSummary }): ReactNode {
  const { accountCount, overdueCents, unreachableCount } = summary;
  const unitsText = formatCount(accountCount, 'unit');
  return (
    <>
      <TitleBlock
        title={`${formatCents(overdueCents)} overdue`}
        subtitle={unreachableCount > 0 ? `${unitsText} · ${unreachableCount} can't be reached` : unitsText}
      />
      <Footnote>{AUTOMATIC_REMINDER_NOTE}</Footnote>
    </>
  );
}

export function RemindersScreen(): ReactNode {
  const query = useEndpointPages(endpoints.listReminderAccounts, {});
  const readyCount = query.data?.[0].summary.readyCount ?? 0;
  const isSending = query.data?.some(({ items }) =>
    items.some((candidate) => candidate.deliveryStatus === 'sending'),
  );
  return (
    <>
      {isSending && <DeliveryPoller onPoll={query.refresh} />}
      <ListScreen
        query={query}
        subject="overdue units"
        renderSummary={({ summary }) => summary.accountCount > 0 && <OverdueSummary summary={summary} />}
        // The key keeps a recycled cell from showing another row's progress.
        renderItem={(candidate) => <ReminderRow key={candidate.id} candidate={candidate} />}
        getSectionTitle={({ status }) => (isUnreachableReason(status) ? "Can't be reached" : 'Overdue units')}
        emptyState={
          <EmptyState icon={CircleCheck} title="Nobody is overdue." message={AUTOMATIC_REMINDER_NOTE} />
        }
        skeleton={<SkeletonDetail />}
        footer={readyCount > 0 && <RemindAllButton readyCount={readyCount} />}
      />
    </>
  );
}
