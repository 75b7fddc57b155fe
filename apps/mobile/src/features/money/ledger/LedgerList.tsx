import {
  countDaysBetween,
  formatDate,
  type Ledger,
  type LedgerItem,
  type UnsettledPayment,
} from '@hoa/contract';
import Receipt from 'lucide-react-native/icons/receipt';
import type { ReactNode } from 'react';
import type { PagedQuery } from '../../../api/hooks';
import { hasData } from '../../../api/query-state';
import { ListScreen } from '../../../components/screens/ListScreen';
import { EmptyState, SkeletonBlock, SkeletonRows, spacing } from '../../../ui';
import { LedgerRow } from './LedgerRow';
import { UnsettledPaymentRow } from './UnsettledPaymentRow';

const SUMMARY_HEIGHT = 132;

interface LedgerListProps {
  query: PagedQuery<Ledger>;
  subject?: string;
  header: ReactNode;
  renderSummary: (ledger: Ledger) => ReactNode;
  footer?: ReactNode;
}

/** Merges the unsettled payments into the entries by date. Older ones wait for the page that reaches their date. */
function listLedgerRows(pages: [Ledger, ...Ledger[]]): (LedgerItem | UnsettledPayment)[] {
  const entries = pages.flatMap((page) => page.items);
  const hasEveryPage = pages.some((page) => page.nextCursor === null);
  const payments = pages[0].unsettledPayments.filter(
    (payment) => hasEveryPage || entries.some((entry) => entry.postedOn <= payment.postedOn),
  );
  return [...payments, ...entries].sort((first, second) => countDaysBetween(first.postedOn, second.postedOn));
}

/** Returns `query` with a single page, which holds the rows of all of its pages. */
function toRowQuery(
  query: PagedQuery<Ledger>,
): PagedQuery<{ ledger: Ledger; items: (LedgerItem | UnsettledPayment)[] }> {
  return hasData(query)
    ? { ...query, data: [{ ledger: query.data[0], items: listLedgerRows(query.data) }] }
    : query;
}

export function LedgerList({ query, renderSummary, ...props }: LedgerListProps): ReactNode {
  return (
    <ListScreen
      subject="the ledger"
      {...props}
      query={toRowQuery(query)}
      renderSummary={({ ledger }) => renderSummary(ledger)}
      getSectionTitle={(row) => formatDate(row.postedOn, 'monthYear')}
      renderItem={(row) =>
        'kind' in row ? <LedgerRow entry={row} /> : <UnsettledPaymentRow payment={row} />
      }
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
