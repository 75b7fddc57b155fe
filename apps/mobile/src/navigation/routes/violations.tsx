import type { SavedRule, ViolationOutcome } from '@hoa/contract';
import { AddFineScreen } from '../../features/property/violations/AddFineScreen';
import { HearingDecisionScreen } from '../../features/property/violations/HearingDecisionScreen';
import { NoticePreviewScreen } from '../../features/property/violations/NoticePreviewScreen';
import { ReportFixScreen } from '../../features/property/violations/ReportFixScreen';
import { RequestHearingScreen } from '../../features/property/violations/RequestHearingScreen';
import { SavedRuleEditorScreen } from '../../features/property/violations/SavedRuleEditorScreen';
import { SavedRulesScreen } from '../../features/property/violations/SavedRulesScreen';
import { ScheduleHearingScreen } from '../../features/property/violations/ScheduleHearingScreen';
import { ViolationEditorScreen } from '../../features/property/violations/ViolationEditorScreen';
import {
  OUTCOME_WORDINGS,
  ViolationOutcomeScreen,
} from '../../features/property/violations/ViolationOutcomeScreen';
import {
  REASON_WORDINGS,
  ViolationReasonScreen,
} from '../../features/property/violations/ViolationReasonScreen';
import { ViolationScreen } from '../../features/property/violations/ViolationScreen';
import { getFormOptions } from '../form-options';
import { Stack } from '../stack';

interface ViolationHeading {
  category: string;
  unitLabel: string;
}

export type ViolationRoutes = {
  Violation: { violationId: string };
  ViolationEditor: { violationId: string } | undefined;
  ViolationOutcome: { violationId: string; outcome: ViolationOutcome };
  AddFine: { violationId: string };
  RequestHearing: ViolationHeading & { noticeId: string; isRecordedByBoard?: boolean };
  ScheduleHearing: { violationId: string; isMove?: boolean };
  HearingDecision: { violationId: string; hearingId: string };
  ReportFix: ViolationHeading & { letterId: string };
  /** `recordId` identifies the hearing or the report of a fix. */
  ViolationReason: ViolationHeading & { action: keyof typeof REASON_WORDINGS; recordId: string };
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
      options={({ route }) => getFormOptions(OUTCOME_WORDINGS[route.params.outcome].action)}
    />
    <Stack.Screen name="AddFine" component={AddFineScreen} options={getFormOptions('Add a fine')} />
    <Stack.Screen
      name="RequestHearing"
      component={RequestHearingScreen}
      options={getFormOptions('Hearing request')}
    />
    <Stack.Screen
      name="ScheduleHearing"
      component={ScheduleHearingScreen}
      options={({ route }) => getFormOptions(route.params.isMove ? 'Move hearing' : 'Set a hearing')}
    />
    <Stack.Screen
      name="HearingDecision"
      component={HearingDecisionScreen}
      options={getFormOptions('Decision')}
    />
    <Stack.Screen name="ReportFix" component={ReportFixScreen} options={getFormOptions('I fixed it')} />
    <Stack.Screen
      name="ViolationReason"
      component={ViolationReasonScreen}
      options={({ route }) => getFormOptions(REASON_WORDINGS[route.params.action].screenTitle)}
    />
    <Stack.Screen name="NoticePreview" component={NoticePreviewScreen} options={{ title: 'Preview' }} />
    <Stack.Screen name="SavedRules" component={SavedRulesScreen} options={{ title: 'Saved rules' }} />
    <Stack.Screen
      name="SavedRuleEditor"
      component={SavedRuleEditorScreen}
      options={({ route }) => getFormOptions(route.params ? 'Edit rule' : 'New rule')}
    />
  </>
);
