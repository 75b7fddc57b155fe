import {
  endpoints,
  formatBankDescription,
  formatCount,
  formatRecentDate,
  type BankLine,
  type BankResolution,
  type BankSuggestion,
  type BankTransaction,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Link2 from 'lucide-react-native/icons/link-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCacheUpdate, useEndpointMutation } from '../../../api/hooks';
import { SignedAmount } from '../../../components/accounting/bank-rows';
import { JOURNAL_RECORD_ICONS } from '../../../components/accounting/journal-records';
import { useAction, type AsyncAction } from '../../../components/actions/use-action';
import { useAnnounceResult } from '../../../components/actions/use-feedback';
import { useIsOnline } from '../../../services';
import { useMembership } from '../../../session/contexts';
import {
  Button,
  ButtonRow,
  Card,
  HStack,
  Icon,
  radii,
  spacing,
  Text,
  useColors,
  useIsLargeText,
  VStack,
  type ButtonProps,
  type IconGlyph,
} from '../../../ui';
import { AdaptiveStack } from '../../../ui/AdaptiveStack';

const MAX_INLINE_DESCRIPTION_LENGTH = 30;
const SUGGESTION_ICONS: Record<BankResolution['kind'], IconGlyph> = {
  ...JOURNAL_RECORD_ICONS,
  match: Link2,
  owner_payment: JOURNAL_RECORD_ICONS.ledger_entry,
};

/** Accepts the suggestions of `lines` as they are shown, and takes those lines off the review. */
export function useAcceptAction(bankAccountId: string, lines: BankTransaction[]): AsyncAction {
  const acceptSuggestions = useEndpointMutation(endpoints.acceptBankSuggestions);
  const updateReview = useCacheUpdate(endpoints.getBankReview);
  const announceResult = useAnnounceResult();
  return useAction(async () => {
    const suggestions = lines.map(({ id, suggestion }) => ({
      bankTransactionId: id,
      previewHash: suggestion?.previewHash,
    }));
    await acceptSuggestions({ bankAccountId, suggestions });
    updateReview({ bankAccountId }, (review) => {
      const transactions = review.transactions.filter(({ id }) => lines.every((line) => line.id !== id));
      const removedCount = review.transactions.length - transactions.length;
      return { ...review, transactions, unmatchedCount: review.unmatchedCount - removedCount };
    });
    announceResult('success', `${formatCount(lines.length, 'line')} done.`);
  });
}

/** The bank's description, date and amount. A long description gets the whole width. */
export function BankLineHeading({ line }: { line: BankLine }): ReactNode {
  const { today } = useMembership();
  const description = formatBankDescription(line);
  const isInline = description.length <= MAX_INLINE_DESCRIPTION_LENGTH;
  const title = <Text weight="medium">{description}</Text>;
  return (
    <VStack accessible>
      {!isInline && title}
      <AdaptiveStack gap="sm" align="flex-start" justify="space-between">
        <VStack style={styles.description}>
          {isInline && title}
          <Text variant="caption" color="textMuted">
            {formatRecentDate(line.postedOn, today)}
          </Text>
        </VStack>
        <SignedAmount amountCents={line.amountCents} />
      </AdaptiveStack>
    </VStack>
  );
}

function SuggestionLabel({ suggestion }: { suggestion: BankSuggestion }): ReactNode {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  return (
    <HStack gap="sm" style={[styles.suggestion, { backgroundColor: colors.primarySoft }]}>
      {!isLargeText && <Icon glyph={SUGGESTION_ICONS[suggestion.resolution.kind]} color="primary" />}
      <Text variant="caption" weight="semibold" color="primary">
        {suggestion.label}
      </Text>
    </HStack>
  );
}

export function ReviewCard({ line }: { line: BankTransaction }): ReactNode {
  const { navigate } = useNavigation();
  const isOnline = useIsOnline();
  const acceptAction = useAcceptAction(line.bankAccountId, [line]);
  const openEditor = (): void => navigate('BankLineEditor', { bankTransactionId: line.id });
  const getLabels = (label: string): Pick<ButtonProps, 'label' | 'accessibilityLabel'> => ({
    label,
    accessibilityLabel: `${label} ${formatBankDescription(line)}`,
  });
  return (
    <Card style={styles.card}>
      <BankLineHeading line={line} />
      {line.suggestion === null ? (
        <Button {...getLabels('What was this for?')} variant="secondary" onPress={openEditor} />
      ) : (
        <>
          <SuggestionLabel suggestion={line.suggestion} />
          <ButtonRow>
            <Button {...getLabels('Change')} variant="neutral" onPress={openEditor} />
            <Button
              {...getLabels("That's right")}
              isDisabled={!isOnline}
              isLoading={acceptAction.isRunning}
              onPress={acceptAction.run}
            />
          </ButtonRow>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  description: { flexShrink: 1, maxWidth: '100%' },
  suggestion: { borderRadius: radii.tile, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
