import { formatUnitName, isSearchMatch, type Invite } from '@hoa/contract';
import House from 'lucide-react-native/icons/house';
import { useState, type ReactNode } from 'react';
import { DoneButton } from '../../../components/actions/DoneButton';
import { OnlineButton } from '../../../components/actions/OnlineButton';
import { useAction } from '../../../components/actions/use-action';
import { CellList } from '../../../components/screens/CellList';
import { buildListCells, ListCellView } from '../../../components/screens/ListCell';
import { NoMatches } from '../../../components/screens/NoMatches';
import {
  EmptyState,
  Footnote,
  Screen,
  ScrollScreen,
  SearchField,
  SelectionRow,
  TitleBlock,
} from '../../../ui';
import type { AcceptedInvite } from './InviteCodeForm';
import { useJoinUnit } from './use-join-unit';

export function UnitPicker({ invite }: { invite: AcceptedInvite }): ReactNode {
  const [search, setSearch] = useState('');
  const [selectedUnit, setSelectedUnit] = useState<Invite['units'][number]>();
  const joinAction = useAction(useJoinUnit(invite));
  const units = invite.units.filter(({ label }) => isSearchMatch(formatUnitName(label), search));

  if (invite.units.length === 0) {
    return (
      <ScrollScreen footer={<DoneButton />}>
        <EmptyState
          icon={House}
          title={`${invite.communityName} has no units yet.`}
          message="Ask your board to add yours, then use the same code again."
        />
      </ScrollScreen>
    );
  }

  const footer = (
    <OnlineButton
      label={selectedUnit ? `Join ${formatUnitName(selectedUnit.label)}` : 'Choose your home'}
      offlineReason="Connect to the internet to join."
      isDisabled={selectedUnit === undefined}
      isLoading={joinAction.isRunning}
      onPress={() => selectedUnit && joinAction.run(selectedUnit.id)}
    />
  );
  return (
    <Screen footer={footer}>
      <CellList
        data={buildListCells(units)}
        keyExtractor={(cell) => cell.item.id}
        renderItem={({ item: cell }) => (
          <ListCellView cell={cell} layout="rows">
            <SelectionRow
              role="radio"
              title={formatUnitName(cell.item.label)}
              isSelected={cell.item.id === selectedUnit?.id}
              onPress={() => setSelectedUnit(cell.item)}
            />
          </ListCellView>
        )}
        header={
          <>
            <TitleBlock title="Which home is yours?" subtitle={invite.communityName} />
            <SearchField label="Search units" onSearch={setSearch} />
            {units.length === 0 && <NoMatches search={search} />}
          </>
        }
        ListFooterComponent={<Footnote align="center">Not on the list? Ask your board to add it.</Footnote>}
      />
    </Screen>
  );
}
