import {
  endpoints,
  formatCount,
  formatInstant,
  formatNumber,
  type BankImport,
  type BankReview,
} from '@hoa/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileDown from 'lucide-react-native/icons/file-down';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { toSinglePageQuery, useEndpointMutation, useEndpointQuery } from '../../../api/hooks';
import { ProgressCard } from '../../../components/accounting/ProgressCard';
import { OnlineButton } from '../../../components/actions/OnlineButton';
import { useConfirmedAction, type AsyncAction } from '../../../components/actions/use-action';
import { useFeedback } from '../../../components/actions/use-feedback';
import { ListScreen } from '../../../components/screens/ListScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { useMembership } from '../../../session/contexts';
import {
  ActionMenu,
  Button,
  EmptyState,
  HeaderRight,
  HStack,
  sizes,
  SkeletonBlock,
  spacing,
  Text,
  TextButton,
} from '../../../ui';
import { ReviewCard, useAcceptAction } from './ReviewCard';

interface ReviewProps {
  bankAccountId: string;
  review: BankReview;
}

function useUndoImport(
  bankAccountId: string,
  { id, addedCount, createdRecordCount, authorName, createdAt }: BankImport,
): AsyncAction {
  const { timeZone } = useMembership();
  const { showSuccess } = useFeedback();
  const undoImport = useEndpointMutation(endpoints.undoBankImport);
  const removal = `This removes the ${formatCount(addedCount, 'line')} that ${authorName} imported on ${formatInstant(createdAt, timeZone, 'short')}`;
  const voiding =
    createdRecordCount > 0
      ? `, and voids ${formatCount(createdRecordCount, 'record')} added from that file`
      : '';
  const confirmation = {
    title: 'Undo the last import?',
    message: `${removal}${voiding}.`,
    confirmLabel: 'Undo import',
    isDestructive: true,
  };
  return useConfirmedAction(confirmation, async () => {
    await undoImport({ bankAccountId, bankImportId: id });
    showSuccess('The import is undone.');
  });
}

function ReviewMenu({
  bankAccountId,
  latestImport,
}: {
  bankAccountId: string;
  latestImport: BankImport;
}): ReactNode {
  const { navigate } = useNavigation();
  const undoAction = useUndoImport(bankAccountId, latestImport);
  const actions = [
    {
      label: 'Import another file',
      icon: FileDown,
      onPress: () => navigate('BankImport', { bankAccountId }),
    },
    {
      label: 'See finished lines',
      icon: CircleCheck,
      onPress: () => navigate('BankLines', { bankAccountId }),
    },
    { label: 'Undo the last import', icon: Undo2, isDestructive: true, onPress: undoAction.run },
  ];
  return (
    <HeaderRight>
      <ActionMenu icon={Ellipsis} label="Bank files" actions={actions} />
    </HeaderRight>
  );
}

function ReviewProgress({ bankAccountId, review: { totalCount, unmatchedCount } }: ReviewProps): ReactNode {
  const { navigate } = useNavigation();
  const doneCount = totalCount - unmatchedCount;
  const progressText = `${formatNumber(doneCount)} of ${formatNumber(totalCount)} done`;
  return (
    <ProgressCard
      title={`${formatNumber(unmatchedCount)} left to review`}
      fraction={doneCount / totalCount}
      progressText={progressText}
    >
      {doneCount > 0 && (
        <HStack canWrap justify="space-between" style={styles.linkLine}>
          <Text variant="caption" color="textMuted">
            The rest are taken care of.
          </Text>
          <TextButton label="See them" onPress={() => navigate('BankLines', { bankAccountId })} />
        </HStack>
      )}
    </ProgressCard>
  );
}

function NothingToReview({ bankAccountId, review: { totalCount } }: ReviewProps): ReactNode {
  const { navigate } = useNavigation();
  if (totalCount === 0) {
    return (
      <EmptyState
        icon={FileDown}
        title="Nothing to review."
        message="New lines from the bank's file wait here until you say what they were."
        action={{ label: "Import the bank's file", onPress: () => navigate('BankImport', { bankAccountId }) }}
      />
    );
  }
  return (
    <EmptyState
      icon={CircleCheck}
      title={totalCount === 1 ? 'That line is done.' : `All ${formatNumber(totalCount)} lines are done.`}
      message="Next, check that the balance matches the bank's."
      action={{ label: 'See them', onPress: () => navigate('BankLines', { bankAccountId }) }}
    />
  );
}

/** Lines after the statement's date can stay unreviewed, so reconciling is offered once no suggestion is left. */
function ReviewFooter({ bankAccountId, review }: ReviewProps): ReactNode {
  const navigation = useNavigation();
  const suggestedLines = review.transactions.filter(({ suggestion }) => suggestion !== null);
  const acceptAction = useAcceptAction(bankAccountId, suggestedLines);
  if (suggestedLines.length === 0) {
    return (
      <Button
        label="Check the balance"
        variant={review.unmatchedCount === 0 ? 'primary' : 'neutral'}
        onPress={() => navigation.dispatch(StackActions.popTo('Reconcile', { bankAccountId }))}
      />
    );
  }
  return (
    <OnlineButton
      label={`Accept ${formatCount(suggestedLines.length, 'suggestion')}`}
      offlineReason="Connect to the internet to accept."
      isLoading={acceptAction.isRunning}
      onPress={acceptAction.run}
    />
  );
}

function ReviewSkeleton(): ReactNode {
  return [1.5, 3, 3].map((rowCount, index) => <SkeletonBlock key={index} height={rowCount * sizes.row} />);
}

export function BankReviewScreen({ navigation, route }: ScreenProps<'BankReview'>): ReactNode {
  const { bankAccountId } = route.params;
  const query = useEndpointQuery(endpoints.getBankReview, { bankAccountId });
  const review = query.data;
  const title = review?.bankAccountName ?? 'Review';
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);
  return (
    <>
      {review?.latestImport && (
        <ReviewMenu bankAccountId={bankAccountId} latestImport={review.latestImport} />
      )}
      <ListScreen
        query={toSinglePageQuery(query, review?.transactions ?? [])}
        subject="the bank's lines"
        layout="cards"
        skeleton={<ReviewSkeleton />}
        renderSummary={() =>
          review &&
          review.unmatchedCount > 0 && <ReviewProgress bankAccountId={bankAccountId} review={review} />
        }
        renderItem={(line) => <ReviewCard key={line.id} line={line} />}
        emptyState={review && <NothingToReview bankAccountId={bankAccountId} review={review} />}
        footer={review && <ReviewFooter bankAccountId={bankAccountId} review={review} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The link's touch target extends into the card's gap and padding.
  linkLine: { columnGap: spacing.md, marginTop: -spacing.xs, marginBottom: -spacing.md },
});
