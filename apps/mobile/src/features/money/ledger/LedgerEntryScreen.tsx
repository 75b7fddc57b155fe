import {
  endpoints,
  formatCents,
  formatInstant,
  type LedgerEntry,
  type LedgerEntryDetail,
} from '@hoa/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useEndpointQuery } from '../../../api/hooks';
import { QueryScreen } from '../../../components/screens/QueryScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { useMembership } from '../../../session/contexts';
import { Banner, RowGroup, Section, sizes, SkeletonBlock, SkeletonRows, spacing, VStack } from '../../../ui';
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

function VoidBanner({ voidedAt, authorName, reason }: NonNullable<LedgerEntryDetail['voiding']>): ReactNode {
  const date = formatInstant(voidedAt, useMembership().timeZone, 'medium');
  return <Banner tone="neutral" icon={Ban} title={`Voided by ${authorName} on ${date}`} message={reason} />;
}

function EntrySkeleton(): ReactNode {
  return (
    <>
      <VStack gap="md" align="center" style={{ paddingVertical: spacing.md }}>
        <SkeletonBlock width="30%" height={spacing.lg} />
        <SkeletonBlock width="50%" height={sizes.tile} radius="tile" />
        <SkeletonBlock width="20%" height={spacing.lg} />
      </VStack>
      <SkeletonRows rowCount={4} />
    </>
  );
}

export function LedgerEntryScreen({ route }: ScreenProps<'LedgerEntry'>): ReactNode {
  const query = useEndpointQuery(endpoints.getLedgerEntry, route.params);
  return (
    <QueryScreen query={query} subject="this entry" skeleton={<EntrySkeleton />}>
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
