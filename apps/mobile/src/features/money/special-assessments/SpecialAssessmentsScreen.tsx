import {
  describeAssessmentProgress,
  endpoints,
  getAssessmentStatus,
  type SpecialAssessment,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Hammer from 'lucide-react-native/icons/hammer';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useEndpointPages } from '../../../api/hooks';
import { ListScreen } from '../../../components/screens/ListScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { Button, EmptyState, IconTile, Row } from '../../../ui';
import { describeDueDates } from './assessment-text';

function AssessmentRow({ assessment }: { assessment: SpecialAssessment }): ReactNode {
  const navigation = useNavigation();
  const isCanceled = getAssessmentStatus(assessment) === 'canceled';
  return (
    <Row
      leading={isCanceled ? <IconTile icon={Ban} /> : <IconTile icon={Hammer} tone="primary" />}
      title={assessment.memo}
      subtitle={`${isCanceled ? 'Canceled' : describeAssessmentProgress(assessment)}\n${describeDueDates(assessment.dueDates)}`}
      onPress={() => navigation.navigate('SpecialAssessment', { specialAssessmentId: assessment.id })}
    />
  );
}

export function SpecialAssessmentsScreen({ navigation }: ScreenProps<'SpecialAssessments'>): ReactNode {
  const query = useEndpointPages(endpoints.listSpecialAssessments, {});
  return (
    <ListScreen
      query={query}
      subject="the assessments"
      renderItem={(assessment) => <AssessmentRow assessment={assessment} />}
      emptyState={
        <EmptyState
          icon={Hammer}
          title="No special assessments."
          message="Split a big cost among the homes, in one payment or several."
        />
      }
      footer={
        query.data && (
          <Button label="New assessment" icon={Plus} onPress={() => navigation.navigate('NewAssessment')} />
        )
      }
    />
  );
}
