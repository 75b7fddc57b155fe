import { ViolationScreen } from '../../features/violations/ViolationScreen';
import { ViolationEditorScreen } from '../../features/violations/ViolationEditorScreen';
import { getFormOptions } from '../form-options';
import { Stack } from '../stack';

export type ViolationRoutes = {
  Violation: { violationId: string };
  ViolationEditor: { violationId: string } | undefined;
};

export const violationScreens = (
  <>
    <Stack.Screen name="Violation" component={ViolationScreen} options={{ title: 'Violation' }} />
    <Stack.Screen
      name="ViolationEditor"
      component={ViolationEditorScreen}
      options={getFormOptions('Violation')}
    />
  </>
);
