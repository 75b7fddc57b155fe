import { formatDate, type Ledger } from '@hoa/contract';
import Receipt from 'lucide-react-native/icons/receipt';
import type { ReactNode } from 'react';
import type { PagedQuery } from '../../api/hooks';
import { ListScreen } from '../../components/screens/ListScreen';
import { EmptyState, SkeletonBlock, SkeletonRows, spacing } from '../../ui';
import { LedgerRow } from './LedgerRow';

const SUMMARY_HEIGHT = 132;

interface LedgerListProps {
  query: PagedQuery<Ledger>;
  subject?: string;
  header: ReactNode;
  renderSummary: (ledger: Ledger) => ReactNode;
  footer?: ReactNode;
}

export function LedgerList(props: LedgerListProps): ReactNode {
  return (
    <ListScreen
      subject="the ledger"
      {...props}
      getSectionTitle={(entry) => formatDate(entry.postedOn, 'monthYear')}
      renderItem={(entry) => <LedgerRow entry={entry} />}
      emptyState={
        <EmptyState
          icon={Receipt}
          title="No charges or payments yet."
          message="Dues show up here once posted."
        />
      }
      skeleton={
        <>
          <SkeletonBlock height={SUMMARY_HEIGHT} />
          <SkeletonBlock width="35%" height={spacing.xl} />
          <SkeletonRows />
        </>
      }
    />
  );
}
