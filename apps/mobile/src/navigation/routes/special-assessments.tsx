import { CancelAssessmentScreen } from '../../features/money/special-assessments/CancelAssessmentScreen';
import { NewAssessmentScreen } from '../../features/money/special-assessments/NewAssessmentScreen';
import { SpecialAssessmentScreen } from '../../features/money/special-assessments/SpecialAssessmentScreen';
import { SpecialAssessmentsScreen } from '../../features/money/special-assessments/SpecialAssessmentsScreen';
import { getFormOptions } from '../form-options';
import { Stack } from '../stack';

export type SpecialAssessmentRoutes = {
  SpecialAssessments: undefined;
  SpecialAssessment: { specialAssessmentId: string };
  NewAssessment: undefined;
  CancelAssessment: { specialAssessmentId: string };
};

export const specialAssessmentScreens = (
  <>
    <Stack.Screen
      name="SpecialAssessments"
      component={SpecialAssessmentsScreen}
      options={{ title: 'Special assessments' }}
    />
    <Stack.Screen
      name="SpecialAssessment"
      component={SpecialAssessmentScreen}
      options={{ title: 'Assessment' }}
    />
    <Stack.Screen
      name="NewAssessment"
      component={NewAssessmentScreen}
      options={getFormOptions('New assessment')}
    />
    <Stack.Screen
      name="CancelAssessment"
      component={CancelAssessmentScreen}
      options={getFormOptions('Assessment')}
    />
  </>
);
