import { endpoints, formatCents, type LedgerEntry } from '@hoa/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useEndpointQuery } from '../../../api/hooks';
import { AmountScreenSkeleton, VoidBanner } from '../../../components/details/AmountHeading';
import { QueryScreen } from '../../../components/screens/QueryScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { Banner, RowGroup, Section } from '../../../ui';
import { EntryAccountingRow } from './EntryAccountingRow';
import { EntryActions } from './EntryActions';
import { EntryDetails } from './EntryDetails';
import { EntryHeading } from './EntryHeading';
import { EntryRow } from './EntryRow';

interface LinkedEntriesProps {
  title: string;
  links: { entry: LedgerEntry; amountCents?: number }[];
}

function LinkedEntries({ title, links }: LinkedEntriesProps): ReactNode {
  const navigation = useNavigation();
  if (links.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <RowGroup>
        {links.map(({ entry, amountCents }) => (
          <EntryRow
            key={entry.id}
            entry={entry}
            amountCents={amountCents}
            onPress={() => navigation.dispatch(StackActions.push('LedgerEntry', { entryId: entry.id }))}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function LedgerEntryScreen({ route }: ScreenProps<'LedgerEntry'>): ReactNode {
  const query = useEndpointQuery(endpoints.getLedgerEntry, route.params);
  return (
    <QueryScreen query={query} subject="this entry" skeleton={<AmountScreenSkeleton />}>
      {(entry) => (
        <>
          <EntryHeading entry={entry} />
          {entry.voiding && <VoidBanner {...entry.voiding} />}
          {entry.pendingRefundCents > 0 && (
            <Banner
              tone="info"
              title={`A ${formatCents(entry.pendingRefundCents)} refund is being sent.`}
              message="The payment service hasn't confirmed it yet. The balance updates when it does."
            />
          )}
          <EntryDetails entry={entry} />
          {entry.accounting && (
            <RowGroup>
              <EntryAccountingRow entry={entry} />
            </RowGroup>
          )}
          <LinkedEntries
            title={entry.kind === 'charge' ? 'Paid by' : 'What it paid'}
            links={entry.allocations}
          />
          <LinkedEntries
            title="Related"
            links={entry.relatedEntries.map((related) => ({ entry: related }))}
          />
          <EntryActions entry={entry} />
        </>
      )}
    </QueryScreen>
  );
}
