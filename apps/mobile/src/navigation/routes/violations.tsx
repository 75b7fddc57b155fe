import type { SavedRule, ViolationOutcome } from '@hoa/contract';
import { AddFineScreen } from '../../features/property/violations/AddFineScreen';
import { NoticePreviewScreen } from '../../features/property/violations/NoticePreviewScreen';
import { SavedRuleEditorScreen } from '../../features/property/violations/SavedRuleEditorScreen';
import { SavedRulesScreen } from '../../features/property/violations/SavedRulesScreen';
import { ViolationEditorScreen } from '../../features/property/violations/ViolationEditorScreen';
import {
  OUTCOME_TEXTS,
  ViolationOutcomeScreen,
} from '../../features/property/violations/ViolationOutcomeScreen';
import { ViolationScreen } from '../../features/property/violations/ViolationScreen';
import { getFormOptions } from '../form-options';
import { Stack } from '../stack';

export type ViolationRoutes = {
  Violation: { violationId: string };
  ViolationEditor: { violationId: string } | undefined;
  ViolationOutcome: { violationId: string; outcome: ViolationOutcome };
  AddFine: { violationId: string };
  NoticePreview: { violationId: string };
  SavedRules: undefined;
  SavedRuleEditor: { rule: SavedRule } | undefined;
};

export const violationScreens = (
  <>
    <Stack.Screen name="Violation" component={ViolationScreen} options={{ title: 'Violation' }} />
    <Stack.Screen
      name="ViolationEditor"
      component={ViolationEditorScreen}
      options={({ route }) => getFormOptions(route.params ? 'Edit violation' : 'Log a violation')}
    />
    <Stack.Screen
      name="ViolationOutcome"
      component={ViolationOutcomeScreen}
      options={({ route }) => getFormOptions(OUTCOME_TEXTS[route.params.outcome].action)}
    />
    <Stack.Screen name="AddFine" component={AddFineScreen} options={getFormOptions('Add a fine')} />
    <Stack.Screen name="NoticePreview" component={NoticePreviewScreen} options={{ title: 'Preview' }} />
    <Stack.Screen name="SavedRules" component={SavedRulesScreen} options={{ title: 'Saved rules' }} />
    <Stack.Screen
      name="SavedRuleEditor"
      component={SavedRuleEditorScreen}
      options={({ route }) => getFormOptions(route.params ? 'Edit rule' : 'New rule')}
    />
  </>
);
