import { RosterImportScreen } from '../../features/people/roster-import/RosterImportScreen';
import { getFormOptions } from '../form-options';
import { Stack } from '../stack';

export type RosterImportRoutes = {
  RosterImport: undefined;
};

export const rosterImportScreens = (
  <Stack.Screen name="RosterImport" component={RosterImportScreen} options={getFormOptions('Import')} />
);
