import {
  endpoints,
  formatBankDescription,
  formatCents,
  formatDate,
  joinDetails,
  type BankTransaction,
} from '@hoa/contract';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useEndpointMutation, useEndpointPages } from '../../../api/hooks';
import { JOURNAL_RECORD_ICONS, useOpenJournalRecord } from '../../../components/accounting/journal-records';
import { useAction, useConfirmedAction } from '../../../components/actions/use-action';
import { useFeedback } from '../../../components/actions/use-feedback';
import { ListScreen } from '../../../components/screens/ListScreen';
import type { ScreenProps } from '../../../navigation/stack';
import {
  ActionMenu,
  Button,
  EmptyState,
  HStack,
  SegmentedControl,
  spacing,
  Text,
  VStack,
  type MenuAction,
} from '../../../ui';
import { BankLineHeading } from './ReviewCard';

const STATUS_OPTIONS = [
  { value: 'matched', label: 'Matched' },
  { value: 'excluded', label: 'Left out' },
] as const;

const EMPTY_STATES = {
  matched: {
    icon: CircleCheck,
    title: 'Nothing is matched yet.',
    message: 'Lines that agree with your records will be listed here.',
  },
  excluded: {
    icon: Ban,
    title: 'Nothing is left out.',
    message: "A line that doesn't belong in your books can be left out when you review it.",
  },
};

type Match = NonNullable<BankTransaction['match']>;

function MatchMenu({ line, match }: { line: BankTransaction; match: Match }): ReactNode {
  const { showSuccess } = useFeedback();
  const openRecord = useOpenJournalRecord();
  const undoMatch = useEndpointMutation(endpoints.undoBankMatch);

  async function returnToReview(shouldVoidRecord: boolean): Promise<void> {
    await undoMatch({ bankMatchId: match.id, shouldVoidRecord });
    showSuccess('That line is back in the review.');
  }

  const unmatchAction = useAction(() => returnToReview(false));
  const voidAction = useConfirmedAction(
    {
      title: 'Void what was added?',
      message: `This voids the ${formatCents(Math.abs(line.amountCents))} that was recorded for “${formatBankDescription(line)}”.`,
      confirmLabel: 'Void it',
      isDestructive: true,
    },
    () => returnToReview(true),
  );
  const actions: MenuAction[] = [
    ...match.records.map((record) => ({
      label: `Open ${joinDetails([record.title, formatDate(record.occurredOn, 'short'), match.records.length > 1 && formatCents(record.amountCents)])}`,
      icon: JOURNAL_RECORD_ICONS[record.recordType],
      onPress: () => openRecord(record),
    })),
    { label: 'Undo the match, keep the record', icon: Unlink, onPress: unmatchAction.run },
  ];
  const voidItem = {
    label: 'Undo and void the record',
    icon: Ban,
    isDestructive: true,
    onPress: voidAction.run,
  };
  return (
    <ActionMenu
      icon={Ellipsis}
      label={formatBankDescription(line)}
      actions={match.isRecordCreated ? [...actions, voidItem] : actions}
    />
  );
}

function RestoreButton({ line }: { line: BankTransaction }): ReactNode {
  const { showSuccess } = useFeedback();
  const restoreTransaction = useEndpointMutation(endpoints.restoreBankTransaction);
  const { run, isRunning } = useAction(async () => {
    await restoreTransaction({ bankTransactionId: line.id });
    showSuccess('That line is back in the review.');
  });
  return (
    <Button
      label="Put back"
      accessibilityLabel={`Put back ${formatBankDescription(line)}`}
      variant="secondary"
      shape="pill"
      isLoading={isRunning}
      onPress={run}
    />
  );
}

function ReviewedLine({ line }: { line: BankTransaction }): ReactNode {
  const { match } = line;
  const recordTexts = match?.records.map(({ title, detail }) => joinDetails([title, detail]));
  return (
    <VStack style={styles.row}>
      <BankLineHeading line={line} />
      <HStack gap="sm" justify="space-between">
        <Text variant="caption" weight="semibold" color={match ? 'primary' : 'textMuted'}>
          {recordTexts?.join('\n') ?? 'Not in your books'}
        </Text>
        {match ? <MatchMenu line={line} match={match} /> : <RestoreButton line={line} />}
      </HStack>
    </VStack>
  );
}

export function BankLinesScreen({ route }: ScreenProps<'BankLines'>): ReactNode {
  const { bankAccountId } = route.params;
  const [status, setStatus] = useState(route.params.status ?? 'matched');
  const query = useEndpointPages(endpoints.listBankTransactions, { bankAccountId, status });
  return (
    <ListScreen
      query={query}
      subject="the bank's lines"
      toolbar={<SegmentedControl options={STATUS_OPTIONS} value={status} onChange={setStatus} />}
      getSectionTitle={(line) => formatDate(line.postedOn, 'monthYear')}
      renderItem={(line) => <ReviewedLine key={line.id} line={line} />}
      emptyState={<EmptyState {...EMPTY_STATES[status]} />}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
});
