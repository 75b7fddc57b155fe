import {
  describeAssessmentProgress,
  endpoints,
  formatCount,
  formatRecentDate,
  getAssessmentStatus,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Hammer from 'lucide-react-native/icons/hammer';
import type { ReactNode } from 'react';
import { useEndpointQuery } from '../../api/hooks';
import { useMembership } from '../../session/contexts';
import { IconTile, Row, RowGroup } from '../../ui';

/** The dues changes and special assessments that are still ahead. Without any, it renders nothing. */
export function PlannedBilling(): ReactNode {
  const { navigate } = useNavigation();
  const { today } = useMembership();
  const changes = useEndpointQuery(endpoints.listDuesChanges, {}).data?.items ?? [];
  const assessmentPage = useEndpointQuery(endpoints.listSpecialAssessments, { filter: 'upcoming' }).data;
  const assessments =
    assessmentPage?.items.filter((assessment) => getAssessmentStatus(assessment) === 'open') ?? [];
  if (changes.length === 0 && assessments.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      {changes.map(({ id, effectiveDate, unitCount }) => (
        <Row
          key={id}
          leading={<IconTile icon={CalendarClock} tone="info" />}
          title={`New dues from ${formatRecentDate(effectiveDate, today)}`}
          subtitle={`For ${formatCount(unitCount, 'unit')}`}
          onPress={() => navigate('DuesChange', { duesChangeId: id })}
        />
      ))}
      {assessments.map((assessment) => (
        <Row
          key={assessment.id}
          leading={<IconTile icon={Hammer} tone="info" />}
          title={assessment.memo}
          subtitle={describeAssessmentProgress(assessment)}
          onPress={() => navigate('SpecialAssessment', { specialAssessmentId: assessment.id })}
        />
      ))}
    </RowGroup>
  );
}
