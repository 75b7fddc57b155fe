import type { Membership } from '@hoa/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CurrentUser, CurrentMembership } from './contexts';

interface Selection {
  communityId?: string;
  unitId?: string;
}

const initialState: Selection = {};

/** The community and unit that the user has chosen to view. */
export const selectionSlice = createSlice({
  name: 'selection',
  initialState,
  reducers: {
    setSelection: (_state, action: PayloadAction<Selection>) => action.payload,
  },
});

export const { setSelection } = selectionSlice.actions;

/** Leaves out the units that the member rents. */
export function listOwnedUnits({ units }: Membership): Membership['units'] {
  return units.filter(({ residentType }) => residentType === 'owner');
}

/** Falls back to the first active membership and its first unit when `selection` names neither. */
export function getCurrentMembership(
  currentUser: CurrentUser,
  selection: Selection,
): CurrentMembership | null {
  const memberships = currentUser.memberships.filter(({ status }) => status === 'active');
  const membership =
    memberships.find(({ communityId }) => communityId === selection.communityId) ?? memberships[0];
  if (membership === undefined) {
    return null;
  }
  return {
    ...membership,
    unit: membership.units.find(({ id }) => id === selection.unitId) ?? membership.units[0],
  };
}
