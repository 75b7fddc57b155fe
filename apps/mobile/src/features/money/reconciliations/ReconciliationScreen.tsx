import {
  endpoints,
  formatCents,
  formatDate,
  formatInstant,
  formatSignedCents,
  joinDetails,
  type BookItem,
  type Reconciliation,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useEndpointMutation, useEndpointQuery } from '../../../api/hooks';
import { getBookItemRowProps } from '../../../components/accounting/bank-rows';
import { useOpenJournalRecord } from '../../../components/accounting/journal-records';
import { ActionList } from '../../../components/actions/ActionList';
import { useDeletion } from '../../../components/actions/DeleteButton';
import { AmountHeading, AmountScreenSkeleton } from '../../../components/details/AmountHeading';
import { AttachmentList } from '../../../components/files/attachments';
import { SteppedRows } from '../../../components/rows/SteppedRows';
import { QueryScreen } from '../../../components/screens/QueryScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { useMembership } from '../../../session/contexts';
import { DetailRow, Footnote, Row, RowGroup, Section } from '../../../ui';

function ItemSection({ title, items }: { title: string; items: BookItem[] }): ReactNode {
  const { today } = useMembership();
  const openRecord = useOpenJournalRecord();
  if (items.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <SteppedRows
        items={items}
        renderRow={(item) => (
          <Row key={item.id} onPress={() => openRecord(item)} {...getBookItemRowProps(item, today)} />
        )}
      />
    </Section>
  );
}

function ReconciliationActions({ reconciliation }: { reconciliation: Reconciliation }): ReactNode {
  const { navigate } = useNavigation();
  const undoReconciliation = useEndpointMutation(endpoints.undoReconciliation);
  const { id, bankAccountName, statementDate, attachments, lockMessage } = reconciliation;
  const removedParts = attachments.length > 0 ? 'Its ticks and its attached statement are' : 'Its ticks are';
  const undoAction = useDeletion({
    title: `Undo ${formatDate(statementDate, 'short')} for ${bankAccountName}?`,
    message: `${removedParts} removed. Your records and their matches stay.`,
    confirmLabel: 'Undo',
    successMessage: 'The reconciliation is undone.',
    deleteRecord: () => undoReconciliation({ reconciliationId: id }),
  });
  const attachItem = {
    label: attachments.length > 0 ? 'Change the statement' : 'Attach the statement',
    icon: Paperclip,
    onPress: () => navigate('ReconciliationEditor', { reconciliation }),
  };
  const undoItem = {
    label: 'Undo this reconciliation',
    icon: Undo2,
    isDestructive: true,
    onPress: undoAction.run,
  };
  return (
    <>
      <ActionList actions={lockMessage === null ? [attachItem, undoItem] : [attachItem]} />
      {lockMessage !== null && <Footnote icon={Lock}>{lockMessage}</Footnote>}
    </>
  );
}

function ReconciliationContent({ reconciliation }: { reconciliation: Reconciliation }): ReactNode {
  const { timeZone } = useMembership();
  const { statementBalanceCents, bookBalanceCents, outstandingItems } = reconciliation;
  return (
    <>
      <AmountHeading
        title={reconciliation.bankAccountName}
        amountCents={statementBalanceCents}
        subtitle={`At the bank on ${formatDate(reconciliation.statementDate, 'medium')}`}
        badge={{
          label: reconciliation.isConfirmedUnchanged ? 'Confirmed unchanged' : 'Matches your records',
          tone: 'primary',
          icon: Check,
        }}
      />
      <RowGroup>
        {outstandingItems.length > 0 && (
          <DetailRow
            label="Not at the bank yet"
            value={formatSignedCents(bookBalanceCents - statementBalanceCents)}
          />
        )}
        {outstandingItems.length > 0 && (
          <DetailRow label="In your books" value={formatCents(bookBalanceCents)} />
        )}
        <DetailRow
          label="Checked by"
          value={joinDetails([
            reconciliation.authorName,
            formatInstant(reconciliation.createdAt, timeZone, 'short'),
          ])}
        />
      </RowGroup>
      <AttachmentList attachments={reconciliation.attachments} />
      <ReconciliationActions reconciliation={reconciliation} />
      <ItemSection title="Not at the bank yet" items={outstandingItems} />
      <ItemSection title="On the statement" items={reconciliation.clearedItems} />
    </>
  );
}

export function ReconciliationScreen({ route }: ScreenProps<'Reconciliation'>): ReactNode {
  const query = useEndpointQuery(endpoints.getReconciliation, route.params);
  return (
    <QueryScreen query={query} subject="this reconciliation" skeleton={<AmountScreenSkeleton />}>
      {(reconciliation) => <ReconciliationContent reconciliation={reconciliation} />}
    </QueryScreen>
  );
}
