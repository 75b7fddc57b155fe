import { endpoints, formatCents, getReopenedCents, type LedgerEntry } from '@hoa/contract';
import type { ReactNode } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { ChoiceField, type ChoiceOption } from '../../ui';
import { getPreviewDisabledReason } from './LedgerPreviewSections';
import { useLedgerPreview, type LedgerPreviewState } from './use-ledger-preview';

const STILL_OWED_OPTIONS: ChoiceOption<boolean>[] = [
  { value: true, label: 'Yes, the charges stand' },
  { value: false, label: 'No, they were overcharged' },
];

interface RefundPreview {
  state: LedgerPreviewState;
  /** The part of the refund that had paid charges. Only that part raises the question whether it is still owed. */
  reopenedCents: number;
  /** The request fields that make the refund what was previewed. */
  previewedFields: { isStillOwed: boolean; previewHash: string | undefined };
  disabledReason: string | undefined;
}

export function useRefundPreview(
  entry: LedgerEntry,
  { amountCents = 0, isStillOwed: answer }: { amountCents?: number; isStillOwed?: boolean },
): RefundPreview {
  const isRefundable = amountCents <= entry.amountCents - entry.reversedCents;
  const reopenedCents = isRefundable ? getReopenedCents(entry, amountCents) : 0;
  const isUnanswered = reopenedCents > 0 && answer === undefined;
  const isStillOwed = reopenedCents === 0 || answer !== false;
  const state = useLedgerPreview(endpoints.previewReversal, {
    entryId: entry.id,
    type: 'refund',
    amountCents,
    isStillOwed,
  });
  return {
    state: isUnanswered ? { status: 'unavailable' } : state,
    reopenedCents,
    previewedFields: { isStillOwed, previewHash: state.preview?.previewHash },
    disabledReason: isUnanswered ? 'Say whether the owner still owes it.' : getPreviewDisabledReason(state),
  };
}

interface RefundQuestionProps<Values extends FieldValues> {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPathByValue<Values, ChoiceOption['value'] | null | undefined>;
  refund: RefundPreview;
}

/** Asks whether the refunded money is still owed, if any of it had paid charges. */
export function RefundQuestion<Values extends FieldValues>({
  refund,
  ...fieldProps
}: RefundQuestionProps<Values>): ReactNode {
  if (refund.reopenedCents > 0) {
    return (
      <ChoiceField
        {...fieldProps}
        label={`Does the owner still owe the ${formatCents(refund.reopenedCents)} that went to charges?`}
        hint="If they paid twice, choose Yes. Their other payment then covers the charges."
        options={STILL_OWED_OPTIONS}
        columnCount={1}
      />
    );
  }
  return null;
}
