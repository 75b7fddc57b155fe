import type { CalendarDate } from '@hoa/contract';
import type { ReactNode } from 'react';
import { useMembership } from '../../session/contexts';
import { SelectionRow } from '../../ui';
import { toggleId } from '../forms/toggled-ids';
import { SteppedRows } from '../rows/SteppedRows';
import type { BankRowProps } from './bank-rows';

interface BankChecklistProps<Item> {
  items: Item[];
  getRowProps: (item: Item, today: CalendarDate) => BankRowProps;
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
  rowsPerStep?: number;
}

/** Selects any number of payments, records or bank transactions. */
export function BankChecklist<Item extends { id: string }>({
  items,
  getRowProps,
  selectedIds,
  onChange,
  rowsPerStep,
}: BankChecklistProps<Item>): ReactNode {
  const { today } = useMembership();
  return (
    <SteppedRows
      items={items}
      rowsPerStep={rowsPerStep}
      renderRow={(item) => (
        <SelectionRow
          key={item.id}
          role="checkbox"
          isSelected={selectedIds.includes(item.id)}
          onPress={() => onChange(toggleId(selectedIds, item.id))}
          {...getRowProps(item, today)}
        />
      )}
    />
  );
}
