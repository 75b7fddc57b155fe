import { AddUnitsScreen } from '../../features/units/AddUnitsScreen';
import { LinkUnitScreen } from '../../features/units/LinkUnitScreen';
import { UnitScreen } from '../../features/units/UnitScreen';
import { getFormOptions } from '../form-options';
import { Stack } from '../stack';

export type UnitRoutes = {
  AddUnits: undefined;
  Unit: { unitId: string };
  LinkUnit: undefined;
};

export const unitScreens = (
  <>
    <Stack.Screen name="AddUnits" component={AddUnitsScreen} options={getFormOptions('Add units')} />
    <Stack.Screen name="Unit" component={UnitScreen} options={{ title: 'Unit' }} />
    <Stack.Screen name="LinkUnit" component={LinkUnitScreen} options={getFormOptions('Link my unit')} />
  </>
);
