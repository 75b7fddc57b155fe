import {
  formatBalance,
  formatCents,
  formatRecentDate,
  planAllocations,
  type OfflinePaymentProposal,
  type OpenCharge,
} from '@hoa/contract';
import { useState, type ReactNode } from 'react';
import { toggleId } from '../../components/toggled-ids';
import { DetailRow, Row, RowGroup, RowValue, Section, SelectionRow } from '../../ui';
import { EntryTile } from './EntryTile';

interface AllocationPreviewProps {
  proposal: OfflinePaymentProposal;
  /** The value of an amount field, which is null or NaN while its text is not an amount. */
  amountCents: number | null | undefined;
  selectedChargeIds?: string[];
  /** Without it, the user cannot choose which charges come first. */
  onSelectionChange?: (chargeIds: string[]) => void;
}

function AllocatedAmount({
  charge,
  amountCents = 0,
}: {
  charge: OpenCharge;
  amountCents?: number;
}): ReactNode {
  const remainingCents = charge.outstandingCents - amountCents;
  return (
    <RowValue
      value={formatCents(amountCents)}
      color={amountCents > 0 ? 'text' : 'textMuted'}
      caption={remainingCents > 0 ? `${formatCents(remainingCents)} left` : 'in full'}
    />
  );
}

/** Shows which open charges an amount will pay, by the rule that the server applies. */
export function AllocationPreview({
  proposal: { openCharges, balanceCents, today },
  amountCents,
  selectedChargeIds = [],
  onSelectionChange,
}: AllocationPreviewProps): ReactNode {
  const [isSelecting, setIsSelecting] = useState(false);
  if (!amountCents) {
    return (
      <RowGroup>
        <DetailRow label="Balance now" value={formatBalance(balanceCents)} />
      </RowGroup>
    );
  }
  const plan = planAllocations({ amountCents, charges: openCharges, today, selectedChargeIds });
  const describeDueDate = (charge: OpenCharge): string => `Due ${formatRecentDate(charge.dueDate, today)}`;
  const selectAction = {
    label: isSelecting ? 'Done' : 'Choose',
    onPress: () => setIsSelecting(!isSelecting),
  };

  const selectionRows = openCharges.map((charge) => (
    <SelectionRow
      key={charge.id}
      role="checkbox"
      title={charge.title}
      subtitle={describeDueDate(charge)}
      trailing={
        <AllocatedAmount
          charge={charge}
          amountCents={plan.find((part) => part.charge === charge)?.amountCents}
        />
      }
      isSelected={selectedChargeIds.includes(charge.id)}
      onPress={() => onSelectionChange?.(toggleId(selectedChargeIds, charge.id))}
    />
  ));
  const planRows = plan.map((part) => (
    <Row
      key={part.charge.id}
      leading={<EntryTile entry={part.charge} />}
      title={part.charge.title}
      subtitle={describeDueDate(part.charge)}
      trailing={<AllocatedAmount {...part} />}
    />
  ));
  return (
    <Section
      title={isSelecting ? 'Pay these first' : 'What it pays'}
      action={onSelectionChange && openCharges.length > 1 ? selectAction : undefined}
    >
      <RowGroup>
        {isSelecting ? selectionRows : planRows}
        {openCharges.length === 0 && (
          <Row title="Nothing is owed" subtitle="It is kept as credit for the next dues." />
        )}
        <DetailRow label="Balance after this" value={formatBalance(balanceCents - amountCents)} isTotal />
      </RowGroup>
    </Section>
  );
}
