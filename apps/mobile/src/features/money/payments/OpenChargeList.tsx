import { formatCents, listPayableCharges, type Checkout } from '@hoa/contract';
import { memo, type ReactNode } from 'react';
import { DetailRow, RowGroup, Section } from '../../../ui';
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
  return (
    <Section title="Open charges">
      <RowGroup>
        {listPayableCharges(checkout).map((charge) => (
          <OpenChargeRow
            key={charge.id}
            charge={charge}
            today={checkout.today}
            isSelected={!deselectedIds.includes(charge.id)}
            onPress={() => onToggle(charge.id)}
          />
        ))}
        <DetailRow label="Total" value={formatCents(selectedCents)} isTotal />
      </RowGroup>
    </Section>
  );
});
