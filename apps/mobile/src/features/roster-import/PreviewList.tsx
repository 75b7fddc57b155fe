import {
  formatBalance,
  formatCents,
  joinDetails,
  type RosterPreview,
  type RosterUnit,
  type RowMessage,
} from '@hoa/contract';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactNode } from 'react';
import { CellList } from '../../components/screens/CellList';
import { buildListCells, ListCellView } from '../../components/screens/ListCell';
import { UnitRow } from '../../components/UnitRow';
import { FilterChips, IconTile, Row, RowValue, VStack } from '../../ui';

const LIST_NAMES = ['errors', 'units', 'warnings', 'skippedRows'] as const;
type ListName = (typeof LIST_NAMES)[number];

const LIST_LABELS: Record<ListName, string> = {
  errors: 'To fix',
  units: 'Units',
  warnings: 'To check',
  skippedRows: 'Skipped',
};

const MESSAGE_TILES: Partial<Record<ListName, ReactNode>> = {
  errors: <IconTile icon={CircleAlert} tone="danger" />,
  warnings: <IconTile icon={Info} tone="warning" />,
  skippedRows: <IconTile icon={CircleMinus} />,
};

function ImportedUnitRow({ unit }: { unit: RosterUnit }): ReactNode {
  const balance = formatBalance(unit.openingBalanceCents);
  const balanceDetail = unit.openingBalanceCents > 0 ? `Owes ${balance}` : balance;
  return (
    <UnitRow
      label={unit.label}
      ownerNames={unit.residents.map(({ name }) => name)}
      detail={joinDetails([!unit.isNew && 'Already here', unit.shouldPostBalance && balanceDetail])}
      trailing={<RowValue value={formatCents(unit.duesCents)} caption="dues" />}
    />
  );
}

/** The rows of `preview`, one list at a time, under `children`. */
export function PreviewList({
  preview,
  children,
}: {
  preview: RosterPreview;
  children: ReactNode;
}): ReactNode {
  const [selectedName, setSelectedName] = useState<ListName>();
  const listNames = LIST_NAMES.filter((name) => preview[name].length > 0);
  const listName = listNames.find((name) => name === selectedName) ?? listNames[0] ?? 'units';
  const options = listNames.map((value) => ({
    value,
    label: LIST_LABELS[value],
    count: preview[value].length,
  }));
  return (
    <CellList
      data={buildListCells<RosterUnit | RowMessage>(preview[listName])}
      getItemType={() => listName}
      renderItem={({ item: cell }) => (
        <ListCellView cell={cell} layout="rows">
          {'label' in cell.item ? (
            <ImportedUnitRow unit={cell.item} />
          ) : (
            <Row
              leading={MESSAGE_TILES[listName]}
              title={`Row ${cell.item.rowNumber}`}
              subtitle={cell.item.message}
            />
          )}
        </ListCellView>
      )}
      header={
        <VStack gap="lg">
          {children}
          {options.length > 1 && (
            <FilterChips options={options} value={listName} onChange={setSelectedName} />
          )}
        </VStack>
      }
    />
  );
}
