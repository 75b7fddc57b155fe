import { formatUnitName, type Membership } from '@hoa/contract';
import type { ReactNode } from 'react';
import { useAppDispatch } from '../../api/store';
import { useMembership } from '../../session/contexts';
import { setSelection } from '../../session/selection';
import { FilterChips } from '../../ui';

interface UnitSwitcherProps {
  units: Membership['units'];
  selectedUnitId: string;
}

/** Selects one of the user's own units for the whole app. With a single unit, it shows nothing. */
export function UnitSwitcher({ units, selectedUnitId }: UnitSwitcherProps): ReactNode {
  const dispatch = useAppDispatch();
  const { communityId } = useMembership();
  if (units.length < 2) {
    return null;
  }
  return (
    <FilterChips
      options={units.map(({ id, label }) => ({ value: id, label: formatUnitName(label) }))}
      value={selectedUnitId}
      onChange={(unitId) => dispatch(setSelection({ communityId, unitId }))}
    />
  );
}
