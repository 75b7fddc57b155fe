import {
  countDaysBetween,
  formatBalance,
  formatCents,
  formatCount,
  formatNames,
  formatShare,
  type CalendarDate,
  type ResidentType,
  type RosterPreview,
  type RosterUnit,
  type RowMessage,
} from '@hoa/contract';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactNode } from 'react';
import { CellList } from '../../../components/screens/CellList';
import { buildListCells, ListCellView } from '../../../components/screens/ListCell';
import { UnitRow } from '../../../components/units/UnitRow';
import { useMembership } from '../../../session/contexts';
import { FilterChips, IconTile, Row, RowValue, VStack } from '../../../ui';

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

function describeBalance({ openingBalanceCents, openingCharges }: RosterUnit, today: CalendarDate): string {
  const balance = formatBalance(openingBalanceCents);
  const [oldestCharge] = openingCharges;
  if (oldestCharge === undefined) {
    return balance;
  }
  const daysOverdue = countDaysBetween(oldestCharge.dueDate, today);
  const qualifier = openingCharges.length > 1 ? 'some of it ' : '';
  return daysOverdue > 0
    ? `Owes ${balance}, ${qualifier}${formatCount(daysOverdue, 'day')} late`
    : `Owes ${balance}`;
}

function listNames({ residents }: RosterUnit, residentType: ResidentType): string[] {
  return residents.filter((resident) => resident.residentType === residentType).map(({ name }) => name);
}

function ImportedUnitRow({ unit }: { unit: RosterUnit }): ReactNode {
  const { today } = useMembership();
  const tenantNames = listNames(unit, 'tenant');
  const details = [
    !unit.isNew && 'Already here',
    unit.assessmentShare !== null && `Share of ${formatShare(unit.assessmentShare)}`,
    tenantNames.length > 0 && `Rented to ${formatNames(tenantNames)}`,
    unit.shouldPostBalance && describeBalance(unit, today),
  ];
  return (
    <UnitRow
      label={unit.label}
      ownerNames={listNames(unit, 'owner')}
      detail={details.filter(Boolean).join('\n')}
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
