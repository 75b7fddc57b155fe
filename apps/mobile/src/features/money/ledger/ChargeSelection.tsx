import {
  formatCents,
  formatRecentDate,
  isPayableWithoutSelection,
  type OfflinePaymentProposal,
  type OpenCharge,
} from '@hoa/contract';
import { useState, type ReactNode } from 'react';
import { toggleId } from '../../../components/forms/toggled-ids';
import { Footnote, RowGroup, RowValue, Section, SelectionRow, TextButton } from '../../../ui';

const LATER_CHARGE_TEXTS = {
  question: 'Is it for a later charge?',
  note: 'A later charge is paid early only if you check it.',
};

const BANKRUPTCY_TEXTS = {
  question: 'Did the payer name a charge?',
  note: 'Check a charge from before the bankruptcy only if the payer asked for it.',
};

interface ChargeSelectionProps {
  proposal: OfflinePaymentProposal;
  selectedChargeIds: string[];
  onChange: (chargeIds: string[]) => void;
}

/** Returns the charges that a payment pays only if it selects them. */
export function listOptionalCharges({
  openCharges,
  bankruptcyDate,
  today,
}: OfflinePaymentProposal): OpenCharge[] {
  return openCharges.filter((charge) => !isPayableWithoutSelection(charge, today, bankruptcyDate));
}

/** Asks about each optional charge, and on request lets the user put any other charge first. */
export function ChargeSelection({ proposal, selectedChargeIds, onChange }: ChargeSelectionProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const { openCharges, bankruptcyDate, today } = proposal;
  const optionalCharges = listOptionalCharges(proposal);
  const listedCharges = isExpanded ? openCharges : optionalCharges;
  const { question, note } = bankruptcyDate === null ? LATER_CHARGE_TEXTS : BANKRUPTCY_TEXTS;
  const canExpand = openCharges.length > 1 && listedCharges.length < openCharges.length;
  const expandList = (): void => setIsExpanded(true);
  if (listedCharges.length === 0) {
    return canExpand && <TextButton label="Choose what it pays first" onPress={expandList} />;
  }
  return (
    <Section
      title={isExpanded ? 'Pay these first' : question}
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
      {optionalCharges.length > 0 && <Footnote>{note}</Footnote>}
    </Section>
  );
}
