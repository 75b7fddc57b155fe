import type { ApplicationDetail, ApplicationOutcome, ApplicationStepAction } from '@hoa/contract';
import { ApplicationDecisionScreen } from '../../features/property/applications/ApplicationDecisionScreen';
import { ApplicationEditorScreen } from '../../features/property/applications/ApplicationEditorScreen';
import { ApplicationScreen } from '../../features/property/applications/ApplicationScreen';
import { ApplicationStepScreen } from '../../features/property/applications/ApplicationStepScreen';
import { STEP_WORDINGS } from '../../features/property/applications/step-wordings';
import { UnitApplicationsScreen } from '../../features/property/applications/UnitApplicationsScreen';
import { getFormOptions } from '../form-options';
import { Stack } from '../stack';

export type ApplicationRoutes = {
  Application: { applicationId: string };
  UnitApplications: { unitId: string; unitLabel: string };
  /** Without `applicationId`, creates one. */
  ApplicationEditor: { applicationId?: string; unitId?: string } | undefined;
  ApplicationStep: { application: ApplicationDetail; action: ApplicationStepAction };
  /** Corrects the decision of an application that is not open. */
  ApplicationDecision: { application: ApplicationDetail; outcome: ApplicationOutcome };
};

export const applicationScreens = (
  <>
    <Stack.Screen name="Application" component={ApplicationScreen} options={{ title: 'Application' }} />
    <Stack.Screen
      name="UnitApplications"
      component={UnitApplicationsScreen}
      options={{ title: 'Applications' }}
    />
    <Stack.Screen
      name="ApplicationEditor"
      component={ApplicationEditorScreen}
      options={({ route }) =>
        getFormOptions(route.params?.applicationId ? 'Edit application' : 'New application')
      }
    />
    <Stack.Screen
      name="ApplicationStep"
      component={ApplicationStepScreen}
      options={({ route }) => getFormOptions(STEP_WORDINGS[route.params.action].screenTitle)}
    />
    <Stack.Screen
      name="ApplicationDecision"
      component={ApplicationDecisionScreen}
      options={getFormOptions('Decision')}
    />
  </>
);
