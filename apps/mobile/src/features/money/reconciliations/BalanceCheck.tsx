import {
  formatCents,
  formatRecentDate,
  formatSignedCents,
  getClearedBalanceCents,
  getDifferenceCents,
  listLikelyCauses,
  sumCents,
  type LikelyCause,
  type ReconciliationProposal,
  type StatementEntry,
} from '@hoa/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useMembership } from '../../../session/contexts';
import { Banner, DetailRow, RowGroup, Section, VStack, type Action } from '../../../ui';

interface BalanceCheckProps {
  bankAccountId: string;
  proposal: ReconciliationProposal;
  clearedLineIds: string[];
  /** Null until the user has typed an amount. */
  statementBalanceCents: number | null;
}

function useCauseActions(bankAccountId: string): Partial<Record<LikelyCause['kind'], Action>> {
  const navigation = useNavigation();
  return {
    unmatched_lines: {
      label: 'Review',
      onPress: () => navigation.dispatch(StackActions.popTo('BankReview', { bankAccountId })),
    },
    excluded_line: {
      label: 'See it',
      onPress: () =>
        navigation.dispatch(StackActions.replace('BankLines', { bankAccountId, status: 'excluded' })),
    },
    opening_balance: { label: 'Change', onPress: () => navigation.navigate('StartingBalances') },
  };
}

function LikelyCauses({
  bankAccountId,
  proposal,
  entry,
}: {
  bankAccountId: string;
  proposal: ReconciliationProposal;
  entry: StatementEntry;
}): ReactNode {
  const { navigate } = useNavigation();
  const differenceCents = getDifferenceCents(proposal, entry);
  const { statementDate } = proposal;

  function addMissingRecord(): void {
    if (differenceCents > 0) {
      navigate('OtherIncomeEditor', {
        template: { bankAccountId, receivedOn: statementDate, amountCents: differenceCents },
      });
    } else {
      const lines = [{ glAccountId: '', name: '', amountCents: -differenceCents }];
      navigate('ExpenseEditor', {
        template: { bankAccountId, paidOn: statementDate, paymentMethod: 'bank', lines },
      });
    }
  }

  const actions = {
    ...useCauseActions(bankAccountId),
    missing_record: { label: 'Add it', onPress: addMissingRecord },
  };
  return (
    <Section title={`Off by ${formatCents(Math.abs(differenceCents))}`}>
      {listLikelyCauses(proposal, entry).map(({ kind, message }) => (
        <Banner key={message} tone="warning" icon={Search} title={message} action={actions[kind]} />
      ))}
    </Section>
  );
}

/** Leads from the previous statement to the cleared balance, and explains a difference from the statement's. */
export function BalanceCheck({
  bankAccountId,
  proposal,
  clearedLineIds,
  statementBalanceCents,
}: BalanceCheckProps): ReactNode {
  const { today } = useMembership();
  const { previous, items } = proposal;
  const balanceCents = getClearedBalanceCents(proposal, clearedLineIds);
  const selectedIds = new Set(clearedLineIds);
  const clearedItems = items.filter(({ id, isMatched }) => isMatched || selectedIds.has(id));
  const moneyInCents = sumCents(clearedItems.map(({ amountCents }) => Math.max(amountCents, 0)));
  return (
    <VStack gap="sm">
      <RowGroup>
        <DetailRow
          label={`Balance on ${formatRecentDate(previous.date, today)}`}
          value={formatCents(previous.balanceCents)}
        />
        <DetailRow label="Money in" value={formatSignedCents(moneyInCents)} />
        <DetailRow
          label="Money out"
          value={formatSignedCents(balanceCents - previous.balanceCents - moneyInCents)}
        />
        <DetailRow label="Your records" value={formatCents(balanceCents)} isTotal />
      </RowGroup>

      {statementBalanceCents !== null && statementBalanceCents !== balanceCents && (
        <LikelyCauses
          bankAccountId={bankAccountId}
          proposal={proposal}
          entry={{ statementBalanceCents, clearedLineIds }}
        />
      )}
    </VStack>
  );
}
