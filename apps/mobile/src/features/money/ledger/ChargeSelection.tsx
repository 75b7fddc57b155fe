import {
  formatCents,
  formatRecentDate,
  isPayableWithoutSelection,
  type OfflinePaymentProposal,
} from '@hoa/contract';
import { useState, type ReactNode } from 'react';
import { toggleId } from '../../../components/forms/toggled-ids';
import { Footnote, RowGroup, RowValue, Section, SelectionRow, TextButton } from '../../../ui';

interface ChargeSelectionProps {
  proposal: OfflinePaymentProposal;
  selectedChargeIds: string[];
  onChange: (chargeIds: string[]) => void;
}

/** Asks about each charge that is not due yet, and on request lets the user put any other charge first. */
export function ChargeSelection({
  proposal: { openCharges, today },
  selectedChargeIds,
  onChange,
}: ChargeSelectionProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const futureCharges = openCharges.filter((charge) => !isPayableWithoutSelection(charge, today));
  const listedCharges = isExpanded ? openCharges : futureCharges;
  const canExpand = openCharges.length > 1 && listedCharges.length < openCharges.length;
  const expandList = (): void => setIsExpanded(true);
  if (listedCharges.length === 0) {
    return canExpand && <TextButton label="Choose what it pays first" onPress={expandList} />;
  }
  return (
    <Section
      title={isExpanded ? 'Pay these first' : 'Is it for a later charge?'}
      action={canExpand ? { label: 'See all', onPress: expandList } : undefined}
    >
      <RowGroup>
        {listedCharges.map((charge) => (
          <SelectionRow
            key={charge.id}
            role="checkbox"
            title={charge.title}
            subtitle={`Due ${formatRecentDate(charge.dueDate, today)}`}
            trailing={<RowValue value={formatCents(charge.outstandingCents)} />}
            isSelected={selectedChargeIds.includes(charge.id)}
            onPress={() => onChange(toggleId(selectedChargeIds, charge.id))}
          />
        ))}
      </RowGroup>
      {futureCharges.length > 0 && <Footnote>A later charge is paid early only if you check it.</Footnote>}
    </Section>
  );
}
