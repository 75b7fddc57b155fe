import { formatNumber } from '@hoa/contract';
import { useState, type ReactElement, type ReactNode } from 'react';
import { RowGroup, TextButton } from '../../ui';

const ROWS_PER_STEP = 50;

interface SteppedRowsProps<Item> {
  items: Item[];
  rowsPerStep?: number;
  /** The row must have a `key`. */
  renderRow: (item: Item) => ReactElement;
}

/** A scroll view cannot hold a virtualized list, so this adds its rows in steps. */
export function SteppedRows<Item>({
  items,
  rowsPerStep = ROWS_PER_STEP,
  renderRow,
}: SteppedRowsProps<Item>): ReactNode {
  const [rowCount, setRowCount] = useState(rowsPerStep);
  const hiddenCount = items.length - rowCount;
  return (
    <>
      <RowGroup>{items.slice(0, rowCount).map(renderRow)}</RowGroup>
      {hiddenCount > 0 && (
        <TextButton
          label={`Show more (${formatNumber(hiddenCount)} left)`}
          onPress={() => setRowCount(rowCount + rowsPerStep)}
        />
      )}
    </>
  );
}
