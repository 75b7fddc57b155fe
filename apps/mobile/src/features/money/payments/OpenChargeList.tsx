import { formatCents, formatDate, listCheckoutItems, type Checkout } from '@hoa/contract';
import { memo, type ReactNode } from 'react';
import { DetailRow, Footnote, RowGroup, Section } from '../../../ui';
import { OpenChargeRow } from './OpenChargeRow';

interface OpenChargeListProps {
  checkout: Checkout;
  deselectedIds: string[];
  selectedCents: number;
  onToggle: (chargeId: string) => void;
}

/** Memoized, because its parent renders on every keystroke in the amount field. */
export const OpenChargeList = memo(function OpenChargeList({
  checkout,
  deselectedIds,
  selectedCents,
  onToggle,
}: OpenChargeListProps): ReactNode {
  const items = listCheckoutItems(checkout);
  return (
    <Section title={checkout.planItems === null ? 'Open charges' : 'Dues and plan payments'}>
      <RowGroup>
        {items.map((charge) => (
          <OpenChargeRow
            key={charge.id}
            charge={charge}
            today={checkout.today}
            isSelected={!deselectedIds.includes(charge.id)}
            onPress={() => onToggle(charge.id)}
          />
        ))}
        {items.length > 1 && <DetailRow label="Total" value={formatCents(selectedCents)} isTotal />}
      </RowGroup>
      {checkout.bankruptcyDate !== null && (
        <Footnote>
          {`A charge from before ${formatDate(checkout.bankruptcyDate, 'medium')} is paid only if you check it.`}
        </Footnote>
      )}
    </Section>
  );
});
