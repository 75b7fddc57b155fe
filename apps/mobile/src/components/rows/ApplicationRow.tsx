import {
  APPLICATION_STATUS_LABELS,
  canViewBoardRecords,
  formatDate,
  formatRecentDate,
  formatUnitName,
  getStepLabel,
  isApplicationOpen,
  joinDetails,
  type ApplicationStatus,
  type ApplicationSummary,
  type CalendarDate,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import type { ReactNode } from 'react';
import { useMembership } from '../../session/contexts';
import { IconTile, Row, Text, type BadgeProps, type Tone } from '../../ui';
import { NEXT_STEP_TONES } from '../details/ProcessStatus';
import { BadgeRow } from './BadgeRow';

const STATUS_TONES: Record<ApplicationStatus, Tone> = {
  in_review: 'info',
  reconsidering: 'info',
  approved: 'primary',
  denied: 'danger',
  withdrawn: 'neutral',
  closed: 'neutral',
};

export function getApplicationBadge(status: ApplicationStatus): BadgeProps {
  return { label: APPLICATION_STATUS_LABELS[status], tone: STATUS_TONES[status] };
}

function describeDecision(
  { status, decidedOn, conditions }: ApplicationSummary,
  today: CalendarDate,
): string {
  if (decidedOn === null || status === 'closed') {
    return status === 'closed' ? 'The home was sold' : 'Not decided';
  }
  return joinDetails([formatRecentDate(decidedOn, today), conditions !== '' && 'with conditions']);
}

interface ApplicationRowProps {
  application: ApplicationSummary;
  /** For a list whose heading names the unit. */
  isUnitHidden?: boolean;
}

export function ApplicationRow({ application, isUnitHidden = false }: ApplicationRowProps): ReactNode {
  const { id: applicationId, title, status, conditions, nextStep } = application;
  const navigation = useNavigation();
  const membership = useMembership();
  const { units, today } = membership;
  const hasSeveralUnits = canViewBoardRecords(membership) || units.length > 1;
  const unitName = hasSeveralUnits && !isUnitHidden && formatUnitName(application.unitLabel);

  if (application.isEarlierApproval) {
    const approval = `Approved ${formatDate(application.decidedOn ?? today, 'medium')}`;
    return (
      <Row
        title={title}
        subtitle={`${joinDetails([unitName, 'From before you bought'])}\n${approval}`}
        leading={<IconTile icon={PencilRuler} tone="primary" />}
      >
        {conditions !== '' && <Text selectable variant="caption">{`Conditions: ${conditions}`}</Text>}
      </Row>
    );
  }
  const pendingStep = isApplicationOpen(status) || nextStep?.status !== 'waiting' ? nextStep : null;
  const badge = getApplicationBadge(status);
  return (
    <BadgeRow
      icon={PencilRuler}
      title={title}
      subtitle={joinDetails([
        unitName,
        pendingStep ? getStepLabel(pendingStep) : describeDecision(application, today),
      ])}
      badge={
        pendingStep && isApplicationOpen(status)
          ? { ...badge, tone: NEXT_STEP_TONES[pendingStep.status] }
          : badge
      }
      onPress={() => navigation.navigate('Application', { applicationId })}
    />
  );
}
