import type { UnitNote } from '@hoa/contract';
import { AddUnitsScreen } from '../../features/people/units/AddUnitsScreen';
import { FormerOwnerScreen } from '../../features/people/units/FormerOwnerScreen';
import { LinkUnitScreen } from '../../features/people/units/LinkUnitScreen';
import { RemoveUnitScreen } from '../../features/people/units/RemoveUnitScreen';
import { ResidentEditorScreen } from '../../features/people/units/ResidentEditorScreen';
import { RestoreUnitScreen } from '../../features/people/units/RestoreUnitScreen';
import { UnitEditorScreen } from '../../features/people/units/UnitEditorScreen';
import { UnitNoteEditorScreen } from '../../features/people/units/UnitNoteEditorScreen';
import { UnitScreen } from '../../features/people/units/UnitScreen';
import { getFormOptions } from '../form-options';
import { Stack } from '../stack';

export type UnitRoutes = {
  AddUnits: undefined;
  FormerOwner: { unitId: string; ownershipId: string };
  Unit: { unitId: string };
  UnitEditor: { unitId: string };
  RemoveUnit: { unitId: string };
  RestoreUnit: { unitId: string };
  ResidentEditor: { unitId: string; residentId?: string };
  UnitNoteEditor: { unitId: string; ownershipId?: string; note?: UnitNote };
  LinkUnit: { unitId: string; label: string } | undefined;
};

export const unitScreens = (
  <>
    <Stack.Screen name="AddUnits" component={AddUnitsScreen} options={getFormOptions('Add units')} />
    <Stack.Screen name="FormerOwner" component={FormerOwnerScreen} options={{ title: 'Former owner' }} />
    <Stack.Screen name="Unit" component={UnitScreen} options={{ title: 'Unit' }} />
    <Stack.Screen name="UnitEditor" component={UnitEditorScreen} options={getFormOptions('Edit unit')} />
    <Stack.Screen name="RemoveUnit" component={RemoveUnitScreen} options={getFormOptions('Remove unit')} />
    <Stack.Screen name="RestoreUnit" component={RestoreUnitScreen} options={getFormOptions('Restore unit')} />
    <Stack.Screen
      name="ResidentEditor"
      component={ResidentEditorScreen}
      options={({ route }) => getFormOptions(route.params.residentId ? 'Edit resident' : 'Add a resident')}
    />
    <Stack.Screen
      name="UnitNoteEditor"
      component={UnitNoteEditorScreen}
      options={({ route }) => getFormOptions(route.params.note ? 'Edit note' : 'Add a note')}
    />
    <Stack.Screen name="LinkUnit" component={LinkUnitScreen} options={getFormOptions('Link my unit')} />
  </>
);
